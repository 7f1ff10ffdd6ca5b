import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../sendWrite.ts';
import { isFuture, pickStart } from '../time.ts';
import { storeCheckout } from './payments.ts';

/** Returns a random slot, or one on which a known booking starts. */
export function pickSlot(simulation, club = simulation.clubs.pickItem()) {
  const { bookings, random } = simulation;
  const rival =
    random.pickBoolean(0.2) &&
    bookings.pickItem(
      ({ clubId, startsAt }) => clubId === club.id && isFuture(simulation, startsAt),
    );
  return {
    clubId: club.id,
    courtId: rival ? rival.court.id : random.pickItem(club.courtIds),
    startsAt: rival ? new Date(rival.startsAt) : pickStart(simulation, 0, 12),
    durationMinutes: random.pickItem([60, 60, 90, 120]),
  };
}

export function listBookingFacts(id, creator, { courtId, startsAt, durationMinutes }) {
  return [
    ['booking', id, creator.id],
    ['bookingCourt', id, courtId],
    ['bookingStart', id, startsAt.getTime()],
    ['bookingDuration', id, durationMinutes],
  ];
}

export function pickUpcomingBooking(simulation, predicate = (_booking) => true) {
  return simulation.bookings.pickItem(
    (booking) =>
      booking.status === 'confirmed' &&
      predicate(booking) &&
      isFuture(simulation, booking.startsAt),
  );
}

const defineBooking = (paymentMethod, weight) => ({
  weight,
  pickTarget: ({ players }) => players.pickItem(),
  execute: (simulation, actor) => {
    const { clubId, ...slot } = pickSlot(simulation);
    const expectedPriceTetri = (HOURLY_RATE_TETRI * slot.durationMinutes) / 60;
    return sendWrite(simulation, {
      actor,
      routeKey: 'POST /bookings',
      body: { ...slot, paymentMethod, expectedPriceTetri },
      listFacts: ({ id }) => listBookingFacts(id, actor, slot),
      onSuccess: (booking) => {
        simulation.bookings.storeItem({ ...booking, clubId, customer: actor });
        storeCheckout(simulation, booking.payment, booking.holdExpiresAt, () =>
          simulation.bookings.updateItem({ id: booking.id, status: 'confirmed' }),
        );
      },
    });
  },
});

export const bookingOperations = {
  bookByCash: defineBooking('cash', 5),
  bookByCard: defineBooking('card', 9),
  cancelBooking: {
    weight: 3,
    pickTarget: ({ bookings }) => bookings.pickItem(({ status }) => status !== 'cancelled'),
    execute: (simulation, { id: bookingId, customer }) =>
      sendWrite(simulation, {
        actor: customer,
        routeKey: 'POST /bookings/:bookingId/cancellation',
        params: { bookingId },
        listFacts: () => [['bookingCancelled', bookingId]],
        onSuccess: simulation.bookings.deleteItem,
      }),
  },
};
