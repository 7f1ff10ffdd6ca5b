import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { ALL_CHECKS, listPendingWork, listViolations, storeObservations } from './checker/index.ts';
import { coverOperations } from './coverOperations.ts';
import { createSimulation } from './createSimulation.ts';
import { startProviderFaults, stopProviderFaults } from './faults.ts';
import { readAllGrids } from './operations/grids.ts';
import { OPERATIONS } from './operations/index.ts';
import { readOrder } from './operations/orders.ts';
import { readCoachBalances, readPayoutBalances } from './operations/payouts.ts';
import { insertPopulation } from './population.ts';
import { CLIENT_COUNT, runOperations } from './runOperations.ts';
import { createRunSummary, formatRunSummary } from './runSummary.ts';
import { advanceTimeAndRunJobs } from './time.ts';

const MAX_DRAIN_STEPS = 100;

/** Expires the bank's unpaid orders, and moves the clock until the periodic jobs have no work. */
async function drainPendingWork(simulation) {
  const { client, clock, mocks, runSummary } = simulation;
  let pendingWork;
  for (let stepCount = 0; stepCount < MAX_DRAIN_STEPS; stepCount += 1) {
    for (const { status, paymentId } of mocks.bank.listOrders()) {
      if (status === 'created')
        await mocks.bank.finalizeOrder(paymentId, { status: 'rejected', callbackCount: 0 });
    }
    await advanceTimeAndRunJobs(simulation, stepCount === 0 ? 2 * MINUTES_PER_DAY : 60);
    pendingWork = await listPendingWork(client, clock.getTime());
    if (pendingWork.length === 0) return;
  }
  runSummary.addFailure(`pending after ${MAX_DRAIN_STEPS} runs of the jobs: ${pendingWork.join()}`);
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

async function runPhases(simulation, options) {
  const { client, cluster, mocks, runSummary, writes } = simulation;
  await insertPopulation(simulation);
  startProviderFaults(simulation);
  await runOperations(simulation, options);
  stopProviderFaults(simulation);
  await advanceTimeAndRunJobs(simulation, 0);
  await readAllGrids(simulation);
  await drainPendingWork(simulation);
  await coverOperations(simulation);
  await drainPendingWork(simulation);
  const responses = await readFinalResponses(simulation);
  await cluster.killProcesses();

  await storeObservations(client, { ...responses, writes, bankOrders: mocks.bank.listOrders() });
  (await listViolations(client, ALL_CHECKS)).forEach(runSummary.addFailure);
}

/**
 * `options` are those of `runOperations`. Returns `runSummary` and the checker's database client, which
 * is open until `resources` is disposed. Rejects with the summary so far once `signal` aborts.
 */
export async function runSimulation(resources, { databaseUrl, seed, signal, ...options }) {
  const runSummary = createRunSummary(OPERATIONS.map(({ name }) => name));
  const simulation = await createSimulation(resources, { databaseUrl, seed, signal, runSummary });
  await runPhases(simulation, options).catch((cause) => {
    throw new Error(`The simulation did not finish.\n${formatRunSummary(runSummary)}`, { cause });
  });
  return { runSummary, client: simulation.client };
}
