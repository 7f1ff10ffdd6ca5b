export const SUCCESS = 'success';
/** The outcome of an operation that reads a list and finds nothing to act on. */
export const NO_TARGET = 'no_target';

const DEADLOCK_MESSAGE = 'retrying a transaction after a deadlock';
/** Matches the errors that the injected faults cause. */
const INJECTED_ERROR =
  /terminating connection|Connection terminated|not queryable|ECONNRESET|EPIPE|Bank of Georgia|Expo/;
/** A busy machine can exceed the fixed timeout for a database connection. The request gets a 503, and is retried. */
const CONNECTION_TIMEOUT = /timeout exceeded when trying to connect|timeout expired/;
/** It can also exceed the short timeout for a provider, which the mail's job then retries. */
const MAIL_TIMEOUT = /SMTP delivery failed \(ETIMEDOUT\)/;
/** `processRows` logs each row's own error, which is judged separately, before it throws this one. */
const ROW_FAILURE_SUMMARY = /^\d+ of \d+ rows failed$/;

function incrementCount(counts, key) {
  counts[key] = (counts[key] ?? 0) + 1;
}

/** Returns the names of the product's functions in `stack`, innermost first. */
function formatCallers(stack) {
  const frames = stack.matchAll(/at (?:async )?(\w+) \(.*\/src\/features\//g);
  return [...new Set(frames.map(([, functionName]) => functionName))].join(' < ');
}

export function createRunSummary(operationNames) {
  const outcomeCountsByOperation = Object.fromEntries(operationNames.map((name) => [name, {}]));
  const faultCounts = {};
  const bankCaseCounts = {};
  let storedCaseCounts = {};
  const scenarioCounts = {};
  const deadlockCounts = {};
  const failureCounts = {};
  const getCaseCounts = () => ({ ...bankCaseCounts, ...storedCaseCounts });
  const countFault = (name) => incrementCount(faultCounts, name);
  const addFailure = (description) => incrementCount(failureCounts, description);
  return {
    outcomeCountsByOperation,
    faultCounts,
    getCaseCounts,
    scenarioCounts,
    deadlockCounts,
    failureCounts,
    countFault,
    addFailure,
    countScenarios: (name) => incrementCount(scenarioCounts, name),
    countOutcome: (name, outcome) => incrementCount(outcomeCountsByOperation[name], outcome),
    countBankCase: (name) => incrementCount(bankCaseCounts, name),
    setStoredCaseCounts: (counts) => void (storedCaseCounts = counts),
    /** Describes what an operation has yet to cover. */
    listGaps: ({ name, cases = [] as string[] }) => [
      ...(outcomeCountsByOperation[name][SUCCESS] ? [] : [`${name} never succeeded`]),
      ...cases
        .filter((item) => !getCaseCounts()[item])
        .map((item) => `${name} never reached "${item}"`),
    ],
    addLogEntry: ({ msg: message, err, error = err }) => {
      if (message === DEADLOCK_MESSAGE) incrementCount(deadlockCounts, formatCallers(error.stack));
      else if (CONNECTION_TIMEOUT.test(error?.stack)) countFault('database connection timed out');
      else if (MAIL_TIMEOUT.test(error?.message)) countFault('mail timed out');
      else if (
        error &&
        !INJECTED_ERROR.test(error.stack) &&
        !ROW_FAILURE_SUMMARY.test(error.message)
      )
        addFailure(`${message}: ${error.stack.split('\n')[0]} in ${formatCallers(error.stack)}`);
    },
  };
}

const sumCounts = (counts) =>
  Object.values<number>(counts).reduce(
    (totalCount, occurrenceCount) => totalCount + occurrenceCount,
    0,
  );
const sortCounts = (counts) => Object.entries(counts).sort((first, second) => second[1] - first[1]);
const formatCount = (occurrenceCount) => String(occurrenceCount).padStart(8);

function formatSection(title, counts) {
  const lines = sortCounts(counts).map(
    ([name, occurrenceCount]) => `${formatCount(occurrenceCount)}  ${name}`,
  );
  return [title, ...lines].join('\n');
}

function formatOperation([name, { [SUCCESS]: successCount = 0, ...refusalCounts }]) {
  const refusals = sortCounts(refusalCounts).map((entry) => entry.join(' '));
  return `${formatCount(successCount)}${formatCount(sumCounts(refusalCounts))}  ${name.padEnd(24)}${refusals.join(', ')}`;
}

export function formatRunSummary(runSummary) {
  const { outcomeCountsByOperation, deadlockCounts, failureCounts } = runSummary;
  const operationCount = sumCounts(Object.values(outcomeCountsByOperation).map(sumCounts));
  return [
    [
      `Operations: ${operationCount} (succeeded, refused)`,
      ...Object.entries(outcomeCountsByOperation).map(formatOperation),
    ].join('\n'),
    formatSection('Faults and retries', runSummary.faultCounts),
    formatSection('Cases', runSummary.getCaseCounts()),
    formatSection('Rounds of scenarios', runSummary.scenarioCounts),
    formatSection(`Deadlock retries: ${sumCounts(deadlockCounts)}`, deadlockCounts),
    formatSection(`Failures: ${sumCounts(failureCounts)}`, failureCounts),
  ].join('\n\n');
}
