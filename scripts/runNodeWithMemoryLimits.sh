#!/bin/sh
# Runs Node with the settings that keep a server process under 300 MB.
# The trim threshold makes glibc return freed memory, such as a processed photo's, to the system.
# With fewer arenas, a thread reuses the memory that the others have freed.
export MALLOC_TRIM_THRESHOLD_=524288 MALLOC_ARENA_MAX=2
# By default, the heap grows by 30% between full garbage collections.
exec node --max-semi-space-size=8 --max-old-space-size=224 --heap-growing-percent=15 "$@"
