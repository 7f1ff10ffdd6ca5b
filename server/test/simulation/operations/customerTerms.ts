// A club bans a player or gives them a discount, and the player then acts there.
import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../requests.ts';
import { SUCCESS } from '../runSummary.ts';
import { bookingOperations, listBookingFacts, pickSlot } from './bookings.ts';
import { frontDeskOperations, sendStaffWrite } from './frontDesk.ts';
import { lessonOperations } from './lessons.ts';
import { matchOperations } from './matches.ts';
import { storeOrder } from './orders.ts';
import { tournamentOperations } from './tournaments.ts';

const BAN_CODES = ['banned_from_club', 'customer_banned'];
const FACT_NAMES = { isBanned: 'customerBanned', discountPercent: 'customerDiscount' };

/** Returns a view of `simulation` in which every operation picks one player, and one club and its events. */
function pickCustomerScope(simulation) {
  const { clubs, players, matches, tournaments } = simulation;
  const [club, player] = [clubs.pickItem(), players.pickItem()];
  const filterByClub = (pool) => ({
    ...pool,
    pickItem: (predicate) => pool.pickItem((item) => item.club.id === club.id && predicate(item)),
  });
  return {
    ...simulation,
    clubs: { ...clubs, pickItem: () => club },
    players: { ...players, pickItem: () => player },
    matches: filterByClub(matches),
    tournaments: filterByClub(tournaments),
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

async function grantDiscount(scope) {
  const discountPercent = scope.random.pickInteger(1, 99);
  await editCustomer(scope, 'discountPercent', discountPercent);
  return discountPercent;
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
    await editCustomer(scope, 'isBanned', true);
    const outcome = await operation.executeOperation(scope, target);
    if (outcome === SUCCESS) return 'admitted';
    return BAN_CODES.includes(outcome) ? SUCCESS : outcome;
  },
});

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
    executeOperation: async (_, scope) => {
      const paidPercent = 100 - (await grantDiscount(scope));
      const actor = scope.players.pickItem();
      const { clubId, ...slot } = pickSlot(scope);
      const expectedPriceTetri =
        (HOURLY_RATE_TETRI * slot.durationMinutes * paidPercent) / 60 / 100;
      return sendWrite(scope, {
        actor,
        routeKey: 'POST /bookings',
        body: { ...slot, paymentMethod: 'cash', expectedPriceTetri },
        listFacts: ({ id }) => listBookingFacts(id, actor, slot),
        onSuccess: (booking) =>
          storeOrder(scope, { ...booking, kind: 'booking', clubId, customer: actor }),
      });
    },
  },
  bookWithDiscountAtDesk: {
    weight: 0.3,
    cases: ['discount applied at the desk'],
    pickTarget: pickCustomerScope,
    executeOperation: async (_, scope) => {
      await grantDiscount(scope);
      return frontDeskOperations.bookAtDesk.executeOperation(scope, scope.players.pickItem());
    },
  },
};
