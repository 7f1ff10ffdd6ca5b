import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runSimulation } from './runSimulation.ts';
import { formatRunSummary } from './runSummary.ts';

/** In a much longer run, the clients' sessions would expire. */
const MAX_OPERATION_COUNT = 100_000;
const TIMEOUT_MS = 120 * 60_000;
const OPERATIONS_PER_OUTAGE = 1667;
const OPERATIONS_PER_CHECK = 2000;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    operations: { type: 'string', default: String(MAX_OPERATION_COUNT) },
  },
});
for (const [name, value] of Object.entries(values))
  if (!/^\d+$/.test(value)) throw new Error(`--${name} must be an integer, received "${value}"`);
const operationCount = Number(values.operations);
if (operationCount > MAX_OPERATION_COUNT)
  throw new Error(
    `--operations must be at most ${MAX_OPERATION_COUNT}, received ${operationCount}`,
  );

const interruption = new AbortController();
process.on('SIGINT', () => interruption.abort()).on('SIGTERM', () => interruption.abort());

console.log(`Running ${operationCount} operations with seed ${values.seed}\n`);
await using resources = new AsyncDisposableStack();
const { runSummary } = await runSimulation(resources, {
  seed: Number(values.seed),
  operationCount,
  outageCount: Math.ceil(operationCount / OPERATIONS_PER_OUTAGE),
  checkCount: Math.ceil(operationCount / OPERATIONS_PER_CHECK),
  signal: AbortSignal.any([interruption.signal, AbortSignal.timeout(TIMEOUT_MS)]),
});
console.log(`${formatRunSummary(runSummary)}\n\nDuration: ${Math.round(process.uptime())} s`);
if (Object.keys(runSummary.failureCounts).length > 0) process.exitCode = 1;
