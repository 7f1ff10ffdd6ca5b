import { setTimeout } from 'node:timers/promises';
import { listViolations, STATE_CHECKS } from './checker/index.ts';
import { crashServer, terminateBackends } from './faults.ts';
import { OPERATIONS } from './operations/index.ts';

export const CLIENT_COUNT = 16;
/** How often an operation is of the same kind as the one started before it. */
const REPEAT_PROBABILITY = 0.25;
const POLL_INTERVAL_MS = 100;
/** These refusals tell a client that another write has ended the target. */
const ENDED_TARGET_CODES = new Set(['match_cancelled', 'tournament_cancelled', 'match_not_played']);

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

/** Runs `operationCount` random operations concurrently, with `outageCount` outages and `checkCount` checks. */
export async function runOperations(simulation, { operationCount, outageCount, checkCount }) {
  const { client, random, runSummary, signal } = simulation;
  let startedCount = 0;
  let operation;

  async function runClient() {
    while (startedCount < operationCount) {
      if (!operation || !random.pickBoolean(REPEAT_PROBABILITY))
        operation = random.pickWeighted(OPERATIONS);
      const target = operation.pickTarget(simulation);
      if (!target) continue;
      startedCount += 1;
      await runOperation(simulation, operation, target);
    }
  }

  /** Runs `action` at `runCount` evenly spaced points of the run. */
  async function runPeriodically(runCount, action) {
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      while (startedCount < (operationCount * (runIndex + 0.5)) / runCount)
        await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
      await action(runIndex);
    }
  }

  const tasks = [
    ...Array.from({ length: CLIENT_COUNT }, runClient),
    // One sequence, because a server that loses its connection during startup exits.
    runPeriodically(outageCount, (runIndex) =>
      runIndex % 3 === 1 ? crashServer(simulation) : terminateBackends(simulation),
    ),
    runPeriodically(checkCount, async () =>
      (await listViolations(client, STATE_CHECKS)).forEach(runSummary.addFailure),
    ),
  ];
  await Promise.all(tasks.map((task) => task.catch(simulation.abortRun)));
  signal.throwIfAborted();
}
