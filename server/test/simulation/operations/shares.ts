import { HOURLY_RATE_TETRI } from '../population.ts';
import { isFuture } from '../time.ts';
import { pickSlot, pickUpcomingBooking } from './bookings.ts';
import { storeCheckout } from './cardPayments.ts';
import { setCredit } from './credit.ts';
import {
  listPlayerSeats,
  pickFreeSeatIndex,
  pickUpcomingMatch,
  removePlayer,
  takeSeat,
} from './matches.ts';
import { changeOrder, refreshOrder } from './orders.ts';
import { DESK_METHODS } from './payeeActions.ts';

/** Picks a seated player of a booked match who, as the clients last saw it, has not paid. */
function pickShare(simulation) {
  const { accounts, orders, random } = simulation;
  const listShares = (match) =>
    listPlayerSeats(match).flatMap(
      ({ userId }) => describeShare(simulation, match, accounts.getItem(userId)) ?? [],
    );
  const match = pickUpcomingMatch(
    simulation,
    (item) =>
      orders.getItem(item.bookingId) &&
      listShares(item).some(({ player }) => player.id !== item.organiserId),
  );
  return match && random.pickItem(listShares(match));
}

function describeShare({ orders }, match, player) {
  const order = orders.getItem(match.bookingId);
  const share = order.shares?.find(
    ({ userId, status }) => userId === player?.id && status === 'active',
  );
  const amountTetri = share?.unpaidTetri ?? Math.floor(order.priceTetri / match.seatCount);
  return player && amountTetri > 0 ? { match, order, player, amountTetri } : undefined;
}

function payShare(simulation, { order, player, amountTetri }, method) {
  return changeOrder(simulation, order, 'customer', {
    actor: player,
    routeKey: 'POST /orders/:orderId/payments',
    body: { method, scope: 'share', expectedAmountTetri: amountTetri },
    listFacts: () =>
      method === 'credit' ? [['transfer', `${order.id} payment club credit`, amountTetri]] : [],
    onSuccess: (updatedOrder) => method === 'card' && storeCheckout(simulation, updatedOrder),
  });
}

const defineMove = (weight, subject, hasMatch) => ({
  weight,
  cases: [`${subject} moved by its booker`],
  pickTarget: (simulation) => {
    const bookingIds = new Set(simulation.matches.listItems().map(({ bookingId }) => bookingId));
    return pickUpcomingBooking(
      simulation,
      ({ id, remainingMoveCount, freeCancellationUntil }) =>
        remainingMoveCount > 0 &&
        bookingIds.has(id) === hasMatch &&
        isFuture(simulation, freeCancellationUntil),
    );
  },
  executeOperation: (simulation, booking) => {
    const { courtId, startsAt, durationMinutes } = pickSlot(
      simulation,
      simulation.clubs.getItem(booking.clubId),
    );
    const expectedPriceTetri = (HOURLY_RATE_TETRI * durationMinutes) / 60;
    const facts = {
      bookingCourt: courtId,
      orderStart: startsAt.getTime(),
      bookingDuration: durationMinutes,
    };
    return changeOrder(simulation, booking, 'customer', {
      routeKey: 'PATCH /bookings/:bookingId',
      body: { courtId, startsAt, durationMinutes, expectedPriceTetri },
      // A move to the booking's own slot keeps its price.
      listFacts: ({ priceTetri = expectedPriceTetri }) =>
        Object.entries({ ...facts, typedPrice: priceTetri }).map(([name, value]) => [
          name,
          booking.id,
          value,
        ]),
      onSuccess: ({ id, court }) => simulation.orders.updateItem({ id, court, durationMinutes }),
    });
  },
});

export const shareOperations = {
  payShareByCard: {
    weight: 4,
    cases: ['payment of a share by card', 'return of a share by card'],
    pickTarget: pickShare,
    executeOperation: (simulation, share) => payShare(simulation, share, 'card'),
  },
  joinAndPayFromCredit: {
    weight: 0.8,
    cases: ['payment of a share by credit'],
    pickTarget: (simulation) => {
      const { orders } = simulation;
      const match = pickUpcomingMatch(
        simulation,
        ({ status, bookingId }) => status === 'open' && orders.getItem(bookingId),
      );
      // A booking in the app has linked its customer's record.
      const booking = orders.pickItem(
        ({ remainingMoveCount, customerId, clubId, customer }) =>
          remainingMoveCount > 0 &&
          customerId &&
          clubId === match?.club.id &&
          customer.id !== match.organiserId,
      );
      const share = booking && describeShare(simulation, match, booking.customer);
      return share && { ...share, customerId: booking.customerId };
    },
    executeOperation: async (simulation, share) => {
      const { match, order, player, customerId, amountTetri } = share;
      await setCredit(simulation, order, { customerId, creditTetri: 2 * amountTetri });
      await takeSeat(simulation, match, player, pickFreeSeatIndex(simulation, match));
      return payShare(simulation, share, 'credit');
    },
  },
  takeShareAtDesk: {
    weight: 1.5,
    cases: ['payment of a share in person', 'return of a share in person'],
    pickTarget: pickShare,
    executeOperation: (simulation, { order, player, amountTetri }) => {
      const method = simulation.random.pickItem(DESK_METHODS);
      return changeOrder(simulation, order, 'club', {
        routeKey: 'POST /clubs/:clubId/orders/:orderId/desk-payments',
        body: { amountTetri, method, occupantIds: [player.id] },
        listFacts: () => [['transfer', `${order.id} payment club ${method}`, amountTetri]],
      });
    },
  },
  setDirectPayment: {
    weight: 1,
    cases: ['share paid directly'],
    pickTarget: pickShare,
    executeOperation: (simulation, { order, player }) =>
      changeOrder(simulation, order, 'customer', {
        routeKey: 'PUT /orders/:orderId/shares/:occupantId',
        params: { occupantId: player.id },
        body: { isPaidDirectly: simulation.random.pickBoolean(0.8) },
        listFacts: () => [],
      }),
  },
  leavePaidSeat: {
    weight: 1,
    cases: ['share retained', 'share released'],
    pickTarget: (simulation) => {
      const findPayer = ({ bookingId }) =>
        simulation.orders
          .getItem(bookingId)
          ?.shares?.find(
            ({ id, userId, status, paidTetri }) =>
              id && userId && status === 'active' && paidTetri > 0,
          );
      const match = pickUpcomingMatch(simulation, findPayer);
      return match && { match, userId: findPayer(match).userId };
    },
    executeOperation: async (simulation, { match, userId }) => {
      const outcome = await removePlayer(simulation, match, userId);
      await refreshOrder(simulation, match.bookingId);
      return outcome;
    },
  },
  moveOwnBooking: defineMove(1, 'booking', false),
  moveOwnMatch: defineMove(0.6, 'match', true),
};
