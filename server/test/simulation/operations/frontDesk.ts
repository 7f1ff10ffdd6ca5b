import { sendWrite } from '../requests.ts';
import { isFuture } from '../time.ts';
import { isConfirmedBooking, listBookingFacts, pickSlot, pickUpcomingBooking } from './bookings.ts';
import { changeOrder, pickManager, pickOrder, storeOrder } from './orders.ts';

const MAX_TYPED_PRICE_TETRI = 10_000;

export function sendStaffWrite(simulation, clubId, { params, ...write }) {
  const actor = pickManager(simulation, clubId);
  return sendWrite(simulation, { actor, params: { clubId, ...params }, ...write });
}

function editBooking(simulation, booking, body, facts) {
  return changeOrder(simulation, booking, 'club', {
    routeKey: 'PATCH /clubs/:clubId/bookings/:bookingId',
    body,
    listFacts: () => Object.entries(facts).map(([name, value]) => [name, booking.id, value]),
    onSuccess: ({ id, court, durationMinutes }) =>
      simulation.orders.updateItem({ id, court, durationMinutes }),
  });
}

export function pickTypedPrice({ random }) {
  return random.pickBoolean(0.1) ? 0 : random.pickInteger(1, MAX_TYPED_PRICE_TETRI);
}

const defineBooking = (weekCount, weight, cases) => ({
  weight,
  cases,
  pickTarget: ({ players }) => players.pickItem(),
  executeOperation: (simulation, customer) => {
    const { random } = simulation;
    const { clubId, ...slot } = pickSlot(simulation);
    const actor = pickManager(simulation, clubId);
    const customerPhone = random.pickBoolean(0.8) ? customer.phone : null;
    const priceTetri = random.pickBoolean(0.2) ? pickTypedPrice(simulation) : undefined;
    return sendStaffWrite(simulation, clubId, {
      actor,
      routeKey: 'POST /clubs/:clubId/bookings',
      body: { ...slot, weekCount, priceTetri, customerName: customer.displayName, customerPhone },
      listFacts: ({ id }) => [
        ...listBookingFacts(id, actor, slot),
        ['weekCount', id, weekCount],
        ...(priceTetri === undefined ? [] : [['typedPrice', id, priceTetri]]),
      ],
      onSuccess: (booking) =>
        storeOrder(simulation, {
          ...booking,
          clubId,
          customer,
          mayNeedLink: customerPhone !== null,
        }),
    });
  },
});

const defineDurationChange = (addedMinutes, weight, cases) => ({
  weight,
  cases,
  pickTarget: (simulation) =>
    pickOrder(
      simulation,
      (order) => isConfirmedBooking(order) && order.durationMinutes + addedMinutes > 0,
    ),
  executeOperation: (simulation, booking) => {
    const durationMinutes = booking.durationMinutes + addedMinutes;
    return editBooking(
      simulation,
      booking,
      { durationMinutes },
      { bookingDuration: durationMinutes },
    );
  },
});

export const frontDeskOperations = {
  bookAtDesk: defineBooking(1, 2, ['booking entered for a customer']),
  bookSeries: defineBooking(3, 0.5, ['booking in a series']),
  moveBooking: {
    weight: 2.5,
    pickTarget: pickUpcomingBooking,
    executeOperation: (simulation, booking) => {
      const { courtId, startsAt } = pickSlot(simulation, simulation.clubs.getItem(booking.clubId));
      const facts = { bookingCourt: courtId, orderStart: startsAt.getTime(), bookingMoved: true };
      return editBooking(simulation, booking, { courtId, startsAt }, facts);
    },
  },
  extendBooking: defineDurationChange(30, 1.5, ['extension for the club']),
  shortenBooking: defineDurationChange(-30, 1.5, [
    'shortening for the club',
    'extension for the club, taken off',
  ]),
  typePrice: {
    weight: 1,
    cases: ['adjustment for the club', 'adjustment for the club, taken off'],
    pickTarget: (simulation) =>
      pickOrder(
        simulation,
        ({ kind, status }) => kind === 'booking' && ['confirmed', 'completed'].includes(status),
      ),
    executeOperation: (simulation, booking) => {
      const priceTetri = pickTypedPrice(simulation);
      return editBooking(simulation, booking, { priceTetri }, { typedPrice: priceTetri });
    },
  },
  // Each reduction after the end is one more partial refund of the same payment.
  reducePastPrice: {
    weight: 0.6,
    cases: [
      'card payment with several refunds',
      ...['completed', 'pending', 'rejected'].map((outcome) => `partial refund ${outcome}`),
    ],
    pickTarget: (simulation) =>
      simulation.orders.pickItem(
        ({ kind, status, endsAt, priceTetri, transfers }) =>
          kind === 'booking' &&
          status !== 'cancelled' &&
          !isFuture(simulation, endsAt) &&
          priceTetri > 0 &&
          transfers.some(({ method }) => method === 'card'),
      ),
    executeOperation: (simulation, booking) => {
      const priceTetri = Math.floor(booking.priceTetri * 0.8);
      return editBooking(simulation, booking, { priceTetri }, { typedPrice: priceTetri });
    },
  },
};
