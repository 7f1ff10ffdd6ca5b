import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../requests.ts';
import { isFuture, pickStart } from '../time.ts';
import { storeCheckout } from './cardPayments.ts';
import { storeOrder } from './orders.ts';

export const isConfirmedBooking = ({ kind, status }) =>
  kind === 'booking' && status === 'confirmed';

/** Returns a random slot, or one on which a known booking starts. */
export function pickSlot(simulation, club = simulation.clubs.pickItem()) {
  const { orders, random } = simulation;
  const conflictingBooking =
    random.pickBoolean(0.2) &&
    orders.pickItem(
      ({ kind, clubId, startsAt }) =>
        kind === 'booking' && clubId === club.id && isFuture(simulation, startsAt),
    );
  return {
    clubId: club.id,
    courtId: conflictingBooking ? conflictingBooking.court.id : random.pickItem(club.courtIds),
    startsAt: conflictingBooking
      ? new Date(conflictingBooking.startsAt)
      : pickStart(simulation, 0, 12),
    durationMinutes: random.pickItem([60, 60, 90, 120]),
  };
}

export function listBookingFacts(id, creator, { courtId, startsAt, durationMinutes }) {
  return [
    ['booking', id, creator.id],
    ['bookingCourt', id, courtId],
    ['orderStart', id, startsAt.getTime()],
    ['bookingDuration', id, durationMinutes],
  ];
}

export function pickUpcomingBooking(simulation, predicate = (_booking) => true) {
  return simulation.orders.pickItem(
    (order) =>
      isConfirmedBooking(order) && predicate(order) && isFuture(simulation, order.startsAt),
  );
}

const defineBooking = (paymentMethod, weight) => ({
  weight,
  cases: ['booking placed in the app'],
  pickTarget: ({ players }) => players.pickItem(),
  executeOperation: (simulation, actor) => {
    const { clubId, ...slot } = pickSlot(simulation);
    const expectedPriceTetri = (HOURLY_RATE_TETRI * slot.durationMinutes) / 60;
    return sendWrite(simulation, {
      actor,
      routeKey: 'POST /bookings',
      body: { ...slot, paymentMethod, expectedPriceTetri },
      listFacts: ({ id }) => listBookingFacts(id, actor, slot),
      onSuccess: (booking) => {
        storeOrder(simulation, { ...booking, kind: 'booking', clubId, customer: actor });
        storeCheckout(simulation, booking);
      },
    });
  },
});

export const bookingOperations = {
  bookByCash: defineBooking('cash', 5),
  bookCourtByCard: defineBooking('card', 9),
};
