/** The `application_name` of the server processes' connections. */
export const SERVER_APPLICATION_NAME = 'simulation_server';

const PROVIDER_FAULT_PROBABILITY = 0.04;
const PROVIDER_FAULTS = [
  'timeout',
  'timeoutAfterProcessing',
  'resetAfterProcessing',
  { status: 502, body: 'Bad Gateway' },
];
const REFUND_OUTCOMES = ['completed', 'completed', 'pending', 'rejected'];

export async function crashServer({ cluster, runSummary }) {
  runSummary.countFault('server process killed');
  await cluster.crashOldestProcess();
}

/** Ends every connection of the server processes to the simulation's own database. */
export async function terminateBackends({ client, runSummary }) {
  runSummary.countFault('all database connections terminated');
  await client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [SERVER_APPLICATION_NAME],
  );
}

export function startProviderFaults({ mocks, random, runSummary }) {
  function selectFault(providerName) {
    if (!random.pickBoolean(PROVIDER_FAULT_PROBABILITY)) return undefined;
    const fault = random.pickItem(PROVIDER_FAULTS);
    runSummary.countFault(`${providerName} fault: ${fault.status ?? fault}`);
    return fault;
  }
  mocks.push.setFaultSelector(() => selectFault('push'));
  mocks.bank.settings.onRefund = ({ amountTetri, status }, { capturedTetri }) =>
    runSummary.countBankCase(
      `${amountTetri < capturedTetri ? 'partial' : 'full'} refund ${status}`,
    );
  mocks.bank.setFaultSelector(() => {
    mocks.bank.settings.refundOutcome = random.pickItem(REFUND_OUTCOMES);
    return selectFault('bank');
  });
}

export function stopProviderFaults({ mocks }) {
  mocks.push.setFaultSelector(undefined);
  mocks.bank.setFaultSelector(undefined);
  mocks.bank.settings.refundOutcome = 'completed';
}
