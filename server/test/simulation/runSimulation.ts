import { setTimeout } from 'node:timers/promises';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { countCases } from './checker/cases.ts';
import {
  ALL_CHECKS,
  hasPendingWork,
  listViolations,
  STATE_CHECKS,
  storeObservations,
} from './checker/index.ts';
import { createSimulation } from './createSimulation.ts';
import {
  crashServer,
  startProviderFaults,
  stopProviderFaults,
  terminateBackends,
} from './faults.ts';
import { OPERATIONS } from './operations/index.ts';
import { readOrder } from './operations/orders.ts';
import { readCoachBalances, readPayoutBalances } from './operations/payouts.ts';
import { insertPopulation } from './population.ts';
import { createRunSummary } from './runSummary.ts';
import { advanceTime } from './time.ts';

const CLIENT_COUNT = 16;
/** How often an operation is of the same kind as the one started before it. */
const REPEAT_PROBABILITY = 0.25;
/** In a run's second half, an operation gains this weight until it has succeeded in all its cases. */
const UNCOVERED_WEIGHT = 5;
/** A run continues by at most this many operations until every operation is covered. */
const MAX_EXTRA_OPERATIONS = 8000;
const OPERATIONS_PER_COVERAGE_CHECK = 200;
const POLL_INTERVAL_MS = 100;
const MAX_DRAIN_STEPS = 1000;
/** These refusals tell a client that another write has ended the target. */
const ENDED_TARGET_CODES = new Set(['match_cancelled', 'tournament_cancelled', 'match_not_played']);

async function runOperations(simulation, options) {
  const { client, random, runSummary, signal, matches, tournaments } = simulation;
  const { operationCount } = options;
  let operationLimit = operationCount + MAX_EXTRA_OPERATIONS;
  let weightedOperations = OPERATIONS;
  let startedCount = 0;
  let operation;

  async function runClient() {
    while (startedCount < operationLimit && !signal.aborted) {
      if (!operation || !random.pickBoolean(REPEAT_PROBABILITY))
        operation = random.pickWeighted(weightedOperations);
      const { name, pickTarget, executeOperation } = operation;
      const target = pickTarget(simulation);
      if (!target) continue;
      startedCount += 1;
      const outcome = await executeOperation(simulation, target);
      runSummary.countOutcome(name, outcome);
      if (ENDED_TARGET_CODES.has(outcome))
        for (const pool of [matches, tournaments]) pool.deleteItem(target);
    }
  }

  async function waitForOperations(targetOperationCount) {
    while (startedCount < targetOperationCount)
      await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }

  /** Runs `action` at `runCount` evenly spaced points of the run. */
  async function runPeriodically(runCount, action) {
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      await waitForOperations((operationCount * (runIndex + 0.5)) / runCount);
      await action(runIndex);
    }
  }

  async function prioritizeUncoveredOperations() {
    const step = OPERATIONS_PER_COVERAGE_CHECK;
    for (
      let targetOperationCount = operationCount / 2;
      targetOperationCount < operationLimit;
      targetOperationCount = startedCount + step
    ) {
      await waitForOperations(targetOperationCount);
      Object.assign(runSummary.caseCounts, await countCases(client));
      const uncoveredOperations = OPERATIONS.filter((item) => runSummary.listGaps(item).length > 0);
      weightedOperations = [
        ...OPERATIONS,
        ...uncoveredOperations.map((item) => ({ ...item, weight: UNCOVERED_WEIGHT })),
      ];
      if (uncoveredOperations.length > 0) continue;
      operationLimit = operationCount;
      return;
    }
  }

  const tasks = [
    ...Array.from({ length: CLIENT_COUNT }, runClient),
    // One sequence, because a server that loses its connection during startup exits.
    runPeriodically(options.outageCount, (runIndex) =>
      runIndex % 3 === 1 ? crashServer(simulation) : terminateBackends(simulation),
    ),
    runPeriodically(options.checkCount, async () =>
      (await listViolations(client, STATE_CHECKS)).forEach(runSummary.addFailure),
    ),
    prioritizeUncoveredOperations(),
  ];
  await Promise.all(tasks.map((task) => task.catch(simulation.abortRun)));
  signal.throwIfAborted();
}

/** Expires the bank's unpaid orders, and moves the clock until the periodic jobs have no work. */
async function drainPendingWork(simulation) {
  const { client, clock, mocks, runSummary, signal } = simulation;
  for (const { status, paymentId } of mocks.bank.listOrders()) {
    if (status === 'created')
      await mocks.bank.finalizeOrder(paymentId, { status: 'rejected', callbackCount: 0 });
  }
  for (let stepCount = 0; await hasPendingWork(client, clock.getTime()); stepCount += 1) {
    if (stepCount === MAX_DRAIN_STEPS)
      return runSummary.addFailure('a hold, request, payment, refund or result stays pending');
    advanceTime(simulation, stepCount === 0 ? 2 * MINUTES_PER_DAY : 60);
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Reads every order and balance through the API. */
async function readFinalResponses(simulation) {
  const { rows } = await simulation.client.query('select id from orders');
  const unreadRows = rows.values();
  const orders = [];
  async function readOrders() {
    for (const { id } of unreadRows) orders.push(await readOrder(simulation, id));
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, readOrders));
  const balancesByClub = await Promise.all(
    simulation.clubs.listItems().map(({ id }) => readCoachBalances(simulation, id)),
  );
  const payoutBalances = await readPayoutBalances(simulation);
  return { orders, payoutBalances, coachBalances: balancesByClub.flat() };
}

/**
 * Runs `operationCount` operations, with `outageCount` outages and `checkCount` intermediate
 * checks. Returns `runSummary` and the checker's database client, which is open until `resources`
 * is disposed. Rejects once `signal` aborts.
 */
export async function runSimulation(resources, { seed, signal, ...options }) {
  const runSummary = createRunSummary(OPERATIONS.map(({ name }) => name));
  const simulation = await createSimulation(resources, { seed, signal, runSummary });
  const { client, cluster, mocks, writes } = simulation;
  await insertPopulation(simulation);

  startProviderFaults(simulation);
  await runOperations(simulation, options);
  stopProviderFaults(simulation);
  await drainPendingWork(simulation);
  const responses = await readFinalResponses(simulation);
  await cluster.killProcesses();

  await storeObservations(client, { ...responses, writes, bankOrders: mocks.bank.listOrders() });
  Object.assign(runSummary.caseCounts, await countCases(client));
  OPERATIONS.flatMap(runSummary.listGaps).forEach(runSummary.addFailure);
  (await listViolations(client, ALL_CHECKS)).forEach(runSummary.addFailure);
  return { runSummary, client };
}
