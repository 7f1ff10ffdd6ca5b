import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { dropDatabase, getDatabaseName } from '../../dev/databases.ts';
import { createTestDatabase } from '../support/testDatabase.ts';
import { runSimulation } from './runSimulation.ts';
import { formatRunSummary } from './runSummary.ts';

/** The clients keep every write in memory until the final checks. */
const MAX_OPERATION_COUNT = 100_000;
/** For the scenarios and the final checks. It only ends a run that hangs. */
const COMPLETION_TIMEOUT_MS = 60 * MINUTE_MS;
const OPERATIONS_PER_OUTAGE_SERIES = 10_000;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    operations: { type: 'string', default: String(MAX_OPERATION_COUNT) },
    minutes: { type: 'string', default: '120' },
  },
});
for (const [name, value] of Object.entries(values))
  if (!/^\d+$/.test(value)) throw new Error(`--${name} must be an integer, received "${value}"`);
const durationMs = Number(values.minutes) * MINUTE_MS;
const operationCount = Number(values.operations);
if (operationCount > MAX_OPERATION_COUNT)
  throw new Error(
    `--operations must be at most ${MAX_OPERATION_COUNT}, received ${operationCount}`,
  );

const interruption = new AbortController();
process.on('SIGINT', () => interruption.abort()).on('SIGTERM', () => interruption.abort());

const formatDuration = () => `${Math.round(process.uptime())} s`;

async function runSoak(databaseUrl) {
  await using resources = new AsyncDisposableStack();
  const { runSummary } = await runSimulation(resources, {
    databaseUrl,
    seed: Number(values.seed),
    operationCount,
    outageSeriesCount: Math.ceil(operationCount / OPERATIONS_PER_OUTAGE_SERIES),
    signal: AbortSignal.any([
      interruption.signal,
      AbortSignal.timeout(durationMs + COMPLETION_TIMEOUT_MS),
    ]),
    stopSignal: AbortSignal.timeout(durationMs),
    onProgress: (startedCount, failures) =>
      console.log(
        [`${startedCount} operations after ${formatDuration()}`, ...failures].join('\n  '),
      ),
  });
  return runSummary;
}

const databaseUrl = await createTestDatabase();
console.log(`Running ${operationCount} operations with seed ${values.seed}`);
console.log(`The database ${getDatabaseName(databaseUrl)} is dropped only if the run passes\n`);
const runSummary = await runSoak(databaseUrl);
console.log(`\n${formatRunSummary(runSummary)}\n\nDuration: ${formatDuration()}`);
if (Object.keys(runSummary.failureCounts).length > 0) process.exitCode = 1;
else await dropDatabase(databaseUrl);
