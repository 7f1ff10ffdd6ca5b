// Imported by each test runner's configuration. Its workers and the processes that they fork then
// strip and compile each module once.
import { join } from 'node:path';

process.env.NODE_COMPILE_CACHE ??= join(import.meta.dirname, '../node_modules/.cache/node');
