import { setTimeout } from 'node:timers/promises';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { checkHistory, checkState, countFinalState, hasPendingWork } from './checker/index.ts';
import { createSimulation } from './createSimulation.ts';
import {
  crashServer,
  startProviderFaults,
  stopProviderFaults,
  terminateBackends,
} from './faults.ts';
import { OPERATIONS } from './operations/index.ts';
import { insertPopulation } from './population.ts';
import { createReport } from './report.ts';
import { advanceTime } from './time.ts';

const CLIENT_COUNT = 16;
/** How often an operation is of the same kind as the one started before it. */
const REPEAT_PROBABILITY = 0.25;
/** A run continues by at most this many operations until every kind has succeeded. */
const MAX_EXTRA_OPERATIONS = 5000;
const POLL_INTERVAL_MS = 100;
const MAX_SETTLEMENT_STEPS = 1000;
/** These refusals tell a client that another write has ended the target. */
const ENDED_TARGET_CODES = new Set([
  'booking_not_confirmed',
  'lesson_request_closed',
  'match_cancelled',
  'tournament_cancelled',
  'match_not_played',
]);

async function runOperations(simulation, options) {
  const { client, random, report, signal, bookings, lessons, matches, tournaments } = simulation;
  const { operationCount } = options;
  let startedCount = 0;
  let operation;

  const isComplete = () =>
    startedCount >= operationCount + MAX_EXTRA_OPERATIONS ||
    (startedCount >= operationCount && report.listUnsuccessfulOperations().length === 0);

  async function runClient() {
    while (!isComplete() && !signal.aborted) {
      if (!operation || !random.pickBoolean(REPEAT_PROBABILITY))
        operation = random.pickWeighted(OPERATIONS);
      const { name, pickTarget, execute } = operation;
      const target = pickTarget(simulation);
      if (!target) continue;
      startedCount += 1;
      const outcome = await execute(simulation, target);
      report.countOutcome(name, outcome);
      if (ENDED_TARGET_CODES.has(outcome))
        for (const pool of [bookings, lessons, matches, tournaments]) pool.deleteItem(target);
    }
  }

  /** Runs `action` at `runCount` evenly spaced points of the run. */
  async function runPeriodically(runCount, action) {
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      const isDue = () => startedCount >= (operationCount * (runIndex + 0.5)) / runCount;
      while (!isDue()) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
      await action(runIndex);
    }
  }

  const tasks = [
    ...Array.from({ length: CLIENT_COUNT }, runClient),
    // One sequence, because a server that loses its connection during startup exits.
    runPeriodically(options.outageCount, (runIndex) =>
      runIndex % 3 === 1 ? crashServer(simulation) : terminateBackends(simulation),
    ),
    runPeriodically(options.checkCount, async () =>
      (await checkState(client)).forEach(report.addFailure),
    ),
  ];
  await Promise.all(tasks.map((task) => task.catch(simulation.abortRun)));
  signal.throwIfAborted();
}

/** Expires the bank's unpaid orders, and moves the clock until the periodic jobs have no work. */
async function settlePendingWork(simulation) {
  const { client, mocks, report, signal } = simulation;
  for (const { status, paymentId } of mocks.bank.listOrders()) {
    if (status === 'created')
      await mocks.bank.settleOrder(paymentId, { status: 'rejected', callbackCount: 0 });
  }
  for (let stepCount = 0; await hasPendingWork(client); stepCount += 1) {
    if (stepCount === MAX_SETTLEMENT_STEPS)
      return report.addFailure('a hold, request, payment, refund or result stays pending');
    advanceTime(simulation, stepCount === 0 ? 2 * MINUTES_PER_DAY : 60);
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/**
 * Runs `operationCount` operations, with `outageCount` outages and `checkCount` intermediate
 * checks, and returns the report. Rejects once `signal` aborts.
 */
export async function runSimulation({ seed, signal, ...options }) {
  await using resources = new AsyncDisposableStack();
  const report = createReport(OPERATIONS.map(({ name }) => name));
  const simulation = await createSimulation(resources, { seed, signal, report });
  const { client, mocks, writes } = simulation;
  await insertPopulation(simulation);

  startProviderFaults(simulation);
  await runOperations(simulation, options);
  stopProviderFaults(simulation);
  await settlePendingWork(simulation);

  for (const name of report.listUnsuccessfulOperations())
    report.addFailure(`${name} never succeeded`);
  (await checkState(client)).forEach(report.addFailure);
  (await checkHistory(client, writes, mocks.bank.listOrders())).forEach(report.addFailure);
  return { ...report, stateCounts: await countFinalState(client) };
}
