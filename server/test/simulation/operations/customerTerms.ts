// A club bans a player or gives them a discount, and the player then acts there.
import { HOURLY_RATE_TETRI } from '../population.ts';
import { filterPool } from '../random.ts';
import { sendWrite } from '../requests.ts';
import { SUCCESS } from '../runSummary.ts';
import { bookingOperations, listBookingFacts, pickSlot } from './bookings.ts';
import { frontDeskOperations, sendStaffWrite } from './frontDesk.ts';
import { lessonOperations } from './lessons.ts';
import { matchOperations } from './matches.ts';
import { storeOrder } from './orders.ts';
import { tournamentOperations } from './tournaments.ts';

/** Most bans and discounts are taken back. In a long run they would refuse most bookings. */
const RETENTION_PROBABILITY = 0.15;
const BAN_CODES = ['banned_from_club', 'customer_banned'];
const FACT_NAMES = { isBanned: 'customerBanned', discountPercent: 'customerDiscount' };

/** Returns a view of `simulation` in which every operation picks one player, and one club and its events. */
function pickCustomerScope(simulation) {
  const { clubs, players, matches, tournaments } = simulation;
  const [club, player] = [clubs.pickItem(), players.pickItem()];
  const isAtClub = (item) => item.club.id === club.id;
  return {
    ...simulation,
    clubs: { ...clubs, pickItem: () => club },
    players: { ...players, pickItem: () => player },
    matches: filterPool(matches, isAtClub),
    tournaments: filterPool(tournaments, isAtClub),
  };
}

async function editCustomer(scope, field, value) {
  const clubId = scope.clubs.pickItem().id;
  const { displayName: name, phone } = scope.players.pickItem();
  let customerId;
  await sendStaffWrite(scope, clubId, {
    routeKey: 'POST /clubs/:clubId/customers',
    body: { name, phone },
    listFacts: () => [],
    onSuccess: ({ id }) => (customerId = id),
  });
  await sendStaffWrite(scope, clubId, {
    routeKey: 'PATCH /clubs/:clubId/customers/:customerId',
    params: { customerId },
    body: { [field]: value },
    listFacts: () => [[FACT_NAMES[field], customerId, value]],
  });
}

/** Runs `action` while `field` of the scope's customer has `value`, which `defaultValue` then usually replaces. */
async function runWithTerm(scope, { field, value, defaultValue }, action) {
  await editCustomer(scope, field, value);
  const outcome = await action(value);
  if (!scope.random.pickBoolean(RETENTION_PROBABILITY))
    await editCustomer(scope, field, defaultValue);
  return outcome;
}

function runWithDiscount(scope, action) {
  const value = scope.random.pickInteger(1, 99);
  return runWithTerm(scope, { field: 'discountPercent', value, defaultValue: 0 }, action);
}

/** Succeeds if the ban refuses `operation`. A concurrent request may lift it, so only the checker judges an admission. */
const defineBannedAttempt = (operation) => ({
  weight: 0.15,
  pickTarget: (simulation) => {
    const scope = pickCustomerScope(simulation);
    const target = operation.pickTarget(scope);
    return target && { scope, target };
  },
  executeOperation: async (_, { scope, target }) => {
    const ban = { field: 'isBanned', value: true, defaultValue: false };
    const outcome = await runWithTerm(scope, ban, () => operation.executeOperation(scope, target));
    if (outcome === SUCCESS) return 'admitted';
    return BAN_CODES.includes(outcome) ? SUCCESS : outcome;
  },
});

function bookWithDiscount(scope, discountPercent) {
  const actor = scope.players.pickItem();
  const { clubId, ...slot } = pickSlot(scope);
  const expectedPriceTetri =
    (HOURLY_RATE_TETRI * slot.durationMinutes * (100 - discountPercent)) / 60 / 100;
  return sendWrite(scope, {
    actor,
    routeKey: 'POST /bookings',
    body: { ...slot, paymentMethod: 'cash', expectedPriceTetri },
    listFacts: ({ id }) => listBookingFacts(id, actor, slot),
    onSuccess: (booking) =>
      storeOrder(scope, { ...booking, kind: 'booking', clubId, customer: actor }),
  });
}

export const customerTermOperations = {
  bookWhileBanned: defineBannedAttempt(bookingOperations.bookByCash),
  bookBannedAtDesk: defineBannedAttempt(frontDeskOperations.bookAtDesk),
  bookLessonWhileBanned: defineBannedAttempt(lessonOperations.bookLessonByCash),
  enterBannedStudent: defineBannedAttempt(lessonOperations.enterLesson),
  joinMatchWhileBanned: defineBannedAttempt(matchOperations.joinMatch),
  enterWhileBanned: defineBannedAttempt(tournamentOperations.joinTournament),
  bookWithDiscount: {
    weight: 0.3,
    cases: ['discount applied in the app'],
    pickTarget: pickCustomerScope,
    executeOperation: (_, scope) =>
      runWithDiscount(scope, (discountPercent) => bookWithDiscount(scope, discountPercent)),
  },
  bookWithDiscountAtDesk: {
    weight: 0.3,
    cases: ['discount applied at the desk'],
    pickTarget: pickCustomerScope,
    executeOperation: (_, scope) =>
      runWithDiscount(scope, () =>
        frontDeskOperations.bookAtDesk.executeOperation(scope, scope.players.pickItem()),
      ),
  },
};
