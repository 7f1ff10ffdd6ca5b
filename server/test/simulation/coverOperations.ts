// Runs the scenarios of the operations that the random phase has not covered, one request at a time.
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { countCases } from './checker/cases.ts';
import { OPERATIONS } from './operations/index.ts';
import { refreshOrder } from './operations/orders.ts';
import { addPlayer } from './population.ts';
import { createPools, RESOURCE_POOL_NAMES } from './random.ts';
import { runOperation } from './runOperations.ts';
import { SCENARIOS } from './scenarios.ts';
import { advanceTimeAndRunJobs } from './time.ts';

/** A case that a scenario reaches one time in ten is missed by one run in seven million. */
const MAX_ROUND_COUNT = 150;
/** Many an operation first picks a random kind of target, of which the scenario may have none. */
const MAX_PICK_COUNT = 50;
/** Before and after the free cancellation of a booking ends. A lesson's ends at midnight. */
const EARLY_HOUR_RANGE = [28, 120];
const LATE_HOUR_RANGE = [2, 3];

const defineClockStep = (field, offsetMinutes) => (scope) => {
  const [game] = [...scope.matches.listItems(), ...scope.orders.listItems()];
  const minuteCount = game ? (Date.parse(game[field]) - scope.clock.getTime()) / MINUTE_MS : 0;
  return advanceTimeAndRunJobs(scope, minuteCount + offsetMinutes);
};

const defineRefundStep = (outcome) => (scope) => {
  scope.mocks.bank.settings.refundOutcome = outcome;
};

/** Does nothing if an earlier step has failed to create a target. */
const defineOperationStep = (operation) => async (scope) => {
  for (let pickCount = 0; pickCount < MAX_PICK_COUNT; pickCount += 1) {
    const target = operation.pickTarget(scope);
    if (target) return runOperation(scope, operation, target);
  }
};

const STEPS = {
  ...Object.fromEntries(OPERATIONS.map((item) => [item.name, defineOperationStep(item)])),
  useLateStarts: (scope) => void (scope.startHourRange = LATE_HOUR_RANGE),
  useNewPlayer: async (scope) => {
    const player = await addPlayer(scope);
    scope.players = { ...scope.players, pickItem: () => player };
  },
  useOtherClub: (scope) => {
    const clubs = scope.clubs.listItems();
    const club = clubs.at(clubs.indexOf(scope.clubs.pickItem()) - 1);
    scope.clubs = { ...scope.clubs, pickItem: () => club };
  },
  passMinute: (scope) => advanceTimeAndRunJobs(scope, 1),
  passQuarterHour: (scope) => advanceTimeAndRunJobs(scope, 15),
  passStart: defineClockStep('startsAt', 30),
  passEnd: defineClockStep('endsAt', 1),
  rejectRefunds: defineRefundStep('rejected'),
  delayRefunds: defineRefundStep('pending'),
  completeRefunds: defineRefundStep('completed'),
};

/** Returns the steps of each scenario of the operation `name`. */
function parseScenarios(name) {
  return [SCENARIOS[name] ?? '*'].flat().map((scenario) =>
    scenario.split(' ').map((stepName) => {
      const step = STEPS[stepName === '*' ? name : stepName];
      if (!step) throw new Error(`A scenario of ${name} has the unknown step "${stepName}"`);
      return step;
    }),
  );
}

const STEP_LISTS_BY_NAME = new Map(OPERATIONS.map(({ name }) => [name, parseScenarios(name)]));

/** The scope has one club and empty pools, so each operation picks what the earlier steps have created. */
async function runScenario(simulation, steps) {
  const { clubs, random } = simulation;
  const club = clubs.pickItem();
  const scope = {
    ...simulation,
    ...createPools(random, RESOURCE_POOL_NAMES),
    clubs: { ...clubs, pickItem: () => club },
    startHourRange: EARLY_HOUR_RANGE,
  };
  for (const runStep of steps) {
    await Promise.all(scope.orders.listItems().map(({ id }) => refreshOrder(scope, id)));
    await runStep(scope);
  }
  STEPS.completeRefunds(scope);
}

/** Adds a failure for each operation that still lacks a success or a case. */
export async function coverOperations(simulation) {
  const { client, runSummary } = simulation;
  for (let roundCount = 0; ; roundCount += 1) {
    runSummary.setStoredCaseCounts(await countCases(client));
    const operations = OPERATIONS.filter((operation) => runSummary.listGaps(operation).length > 0);
    if (operations.length === 0 || roundCount === MAX_ROUND_COUNT)
      return operations.flatMap(runSummary.listGaps).forEach(runSummary.addFailure);
    for (const { name } of operations) {
      runSummary.countScenarios(name);
      for (const steps of STEP_LISTS_BY_NAME.get(name)) await runScenario(simulation, steps);
    }
    await advanceTimeAndRunJobs(simulation, 60);
  }
}
