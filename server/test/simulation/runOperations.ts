import { setTimeout } from 'node:timers/promises';
import { listViolations, STATE_CHECKS } from './checker/index.ts';
import { crashServer, terminateBackends } from './faults.ts';
import { OPERATIONS } from './operations/index.ts';

export const CLIENT_COUNT = 16;
/** How often an operation is of the same kind as the one started before it. */
const REPEAT_PROBABILITY = 0.25;
/** The checks read whole tables, so a count that grew with the run would take quadratic time. */
const CHECK_COUNT = 10;
/** Outages follow each other closely, because the requests after one cost twice as much until code and plans are cached again. */
const OUTAGE_SERIES = [terminateBackends, crashServer, terminateBackends];
const OPERATIONS_BETWEEN_OUTAGES = 40;
const POLL_INTERVAL_MS = 100;
/** These refusals tell a client that another write has ended the target. */
const ENDED_TARGET_CODES = new Set([
  'match_cancelled',
  'match_not_played',
  'tournament_cancelled',
  'tournament_ended',
]);

/** Counts the outcome. An exception is a failure of the run, which continues. */
export async function runOperation(simulation, { name, executeOperation }, target) {
  const { runSummary, signal, matches, tournaments } = simulation;
  try {
    const outcome = await executeOperation(simulation, target);
    runSummary.countOutcome(name, outcome);
    if (ENDED_TARGET_CODES.has(outcome))
      for (const pool of [matches, tournaments]) pool.deleteItem(target);
  } catch (error) {
    if (!signal.aborted) runSummary.addFailure(`${name} threw ${error.stack}`);
  }
  signal.throwIfAborted();
}

/**
 * Runs `operationCount` random operations concurrently, or fewer if `stopSignal` aborts, with
 * `outageSeriesCount` series of outages. After each run of the checks, `onProgress` receives the number of
 * started operations and the failures so far.
 */
export async function runOperations(
  simulation,
  { operationCount, outageSeriesCount, stopSignal, onProgress },
) {
  const { client, random, runSummary, signal } = simulation;
  let startedCount = 0;
  let operation;
  const isRunning = () => startedCount < operationCount && !stopSignal?.aborted;

  async function runClient() {
    while (isRunning()) {
      if (!operation || !random.pickBoolean(REPEAT_PROBABILITY))
        operation = random.pickWeighted(OPERATIONS);
      const target = operation.pickTarget(simulation);
      if (!target) continue;
      startedCount += 1;
      await runOperation(simulation, operation, target);
    }
  }

  async function waitForOperations(expectedCount) {
    while (isRunning() && startedCount < expectedCount)
      await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }

  /** Runs `action` at `runCount` evenly spaced points of the run. */
  async function runPeriodically(runCount, action) {
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      await waitForOperations((operationCount * (runIndex + 0.5)) / runCount);
      if (!stopSignal?.aborted) await action();
    }
  }

  const tasks = [
    ...Array.from({ length: CLIENT_COUNT }, runClient),
    // One sequence, because a server that loses its connection during startup exits.
    runPeriodically(outageSeriesCount, async () => {
      for (const causeOutage of OUTAGE_SERIES) {
        await causeOutage(simulation);
        await waitForOperations(startedCount + OPERATIONS_BETWEEN_OUTAGES);
      }
    }),
    runPeriodically(CHECK_COUNT, async () => {
      (await listViolations(client, STATE_CHECKS)).forEach(runSummary.addFailure);
      onProgress?.(startedCount, Object.keys(runSummary.failureCounts));
    }),
  ];
  await Promise.all(tasks.map((task) => task.catch(simulation.abortRun)));
  signal.throwIfAborted();
}
