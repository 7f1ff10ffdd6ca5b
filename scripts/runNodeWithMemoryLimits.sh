#!/bin/sh
# Runs Node with the settings that keep a server process under 300 MB.
# The trim threshold makes glibc return freed memory, such as a processed photo's, to the system.
MALLOC_TRIM_THRESHOLD_=524288 exec node --max-semi-space-size=8 --max-old-space-size=224 "$@"
