import { isFuture } from '../time.ts';
import {
  buildSeatFact,
  changeMatch,
  pickFillableMatch,
  pickFreeSeatIndex,
  pickUpcomingMatch,
  takeSeat,
} from './matches.ts';
import { changeOrder } from './orders.ts';

const findGuest = ({ seats }) => seats.find(({ userId }) => !userId);

export const guestOperations = {
  seatGuest: {
    weight: 1.2,
    pickTarget: (simulation) =>
      pickFillableMatch(simulation, ({ bookingId }) => bookingId) ?? pickFillableMatch(simulation),
    executeOperation: (simulation, match) => {
      const seatIndex = pickFreeSeatIndex(simulation, match);
      const guestName = `Guest ${simulation.getNextIndex()}`;
      return changeMatch(simulation, match, {
        routeKey: 'PUT /matches/:matchId/seats/:seatIndex/guest',
        params: { seatIndex },
        body: { guestName },
        listFacts: () => [buildSeatFact(match, { displayName: guestName }, seatIndex)],
      });
    },
  },
  removeGuest: {
    weight: 0.3,
    pickTarget: (simulation) => pickUpcomingMatch(simulation, findGuest),
    executeOperation: (simulation, match) => {
      const guest = findGuest(match);
      return changeMatch(simulation, match, {
        routeKey: 'DELETE /matches/:matchId/seats/:seatIndex/guest',
        params: { seatIndex: guest.seatIndex },
        body: { expected: { occupantId: guest.occupantId } },
        // The request does nothing if the guest has moved to another seat.
        listFacts: ({ seats = [] }) =>
          seats.some(({ occupantId }) => occupantId === guest.occupantId)
            ? []
            : [buildSeatFact(match, guest, null)],
      });
    },
  },
  takeGuestSeat: {
    weight: 0.5,
    cases: ['seat lost to a player'],
    pickTarget: (simulation) =>
      simulation.matches.pickItem(
        (match) =>
          match.status !== 'cancelled' &&
          match.visibility === 'private' &&
          !match.result &&
          findGuest(match) &&
          !isFuture(simulation, match.startsAt),
      ),
    executeOperation: (simulation, match) =>
      takeSeat(simulation, match, simulation.players.pickItem(), findGuest(match).seatIndex),
  },
  takeGuestShareAtDesk: {
    weight: 0.6,
    cases: ['share of a guest'],
    pickTarget: (simulation) =>
      pickUpcomingMatch(
        simulation,
        (match) =>
          findGuest(match) &&
          simulation.orders.getItem(match.bookingId)?.priceTetri >= match.seatCount,
      ),
    executeOperation: (simulation, match) => {
      const order = simulation.orders.getItem(match.bookingId);
      const amountTetri = Math.floor(order.priceTetri / match.seatCount);
      return changeOrder(simulation, order, 'club', {
        routeKey: 'POST /clubs/:clubId/orders/:orderId/desk-payments',
        body: { amountTetri, method: 'cash', occupantIds: [findGuest(match).occupantId] },
        listFacts: () => [['transfer', `${order.id} payment club cash`, amountTetri]],
      });
    },
  },
};
