import { addMinutes } from '@padel/core/domain/dates.ts';
import { sendWrite } from '../requests.ts';
import { isFuture, pickStart } from '../time.ts';
import { pickUpcomingBooking } from './bookings.ts';

export function changeMatch(simulation, match, { params, ...write }) {
  return sendWrite(simulation, {
    actor: simulation.accounts.getItem(match.organiserId),
    params: { matchId: match.id, ...params },
    onSuccess: simulation.matches.updateItem,
    ...write,
  });
}

export const listSeatIndexes = ({ seatCount }) => (seatCount === 2 ? [0, 2] : [0, 1, 2, 3]);

export const listPlayerSeats = ({ seats }) => seats.filter(({ userId }) => userId);

export function pickFreeSeatIndex({ random }, match) {
  const isFree = (index) => match.seats.every(({ seatIndex }) => seatIndex !== index);
  return random.pickItem(listSeatIndexes(match).filter(isFree));
}

/** A guest has no `userId`, and a unique name. A `seatIndex` of null is no seat. */
export function buildSeatFact(match, occupant, seatIndex) {
  return ['seat', `${match.id} ${occupant.userId ?? occupant.displayName}`, seatIndex];
}

export function takeSeat(simulation, match, actor, seatIndex) {
  return changeMatch(simulation, match, {
    actor,
    routeKey: 'PUT /matches/:matchId/seats/:seatIndex',
    params: { seatIndex },
    listFacts: () => [buildSeatFact(match, { userId: actor.id }, seatIndex)],
  });
}

export function removePlayer(simulation, match, userId, actorId = userId) {
  return changeMatch(simulation, match, {
    actor: simulation.accounts.getItem(actorId),
    routeKey: 'DELETE /matches/:matchId/players/:userId',
    params: { userId },
    listFacts: () => [buildSeatFact(match, { userId }, null)],
  });
}

export function pickUpcomingMatch(simulation, predicate = (_match) => true) {
  return simulation.matches.pickItem(
    (match) =>
      match.status !== 'cancelled' && predicate(match) && isFuture(simulation, match.startsAt),
  );
}

/** A match with a booking can be filled for a day after its end. */
export function pickFillableMatch(simulation, predicate = (_match) => true) {
  const getDeadline = ({ bookingId, startsAt, endsAt }) =>
    bookingId ? addMinutes(new Date(endsAt), 24 * 60) : startsAt;
  return simulation.matches.pickItem(
    (match) =>
      match.status === 'open' && predicate(match) && isFuture(simulation, getDeadline(match)),
  );
}

function createMatch(simulation, organiser, venue) {
  const matchType = simulation.random.pickBoolean(0.85) ? 'competitive' : 'friendly';
  const visibility = simulation.random.pickBoolean(0.4) ? 'private' : 'open';
  const seatCount = simulation.random.pickBoolean(0.3) ? 2 : 4;
  return sendWrite(simulation, {
    actor: organiser,
    routeKey: 'POST /matches',
    body: {
      ...venue,
      matchType,
      visibility,
      seatCount,
      minRatingMilli: 1000,
      maxRatingMilli: 7000,
    },
    listFacts: ({ id }) => [
      ['match', id, organiser.id],
      ['seat', `${id} ${organiser.id}`, 0],
    ],
    onSuccess: simulation.matches.storeItem,
  });
}

export const matchOperations = {
  createMatch: {
    weight: 2,
    pickTarget: ({ players }) => players.pickItem(),
    executeOperation: (simulation, organiser) =>
      createMatch(simulation, organiser, {
        clubId: simulation.clubs.pickItem().id,
        sport: 'padel',
        startsAt: pickStart(simulation, 1, 4),
        durationMinutes: 60,
      }),
  },
  createMatchOnBooking: {
    weight: 1,
    pickTarget: pickUpcomingBooking,
    executeOperation: (simulation, { id, customer }) =>
      createMatch(simulation, customer, { bookingId: id }),
  },
  attachBooking: {
    weight: 0.5,
    pickTarget: (simulation) => {
      const match = pickUpcomingMatch(simulation, ({ bookingId }) => !bookingId);
      const booking = pickUpcomingBooking(
        simulation,
        ({ customer }) => customer.id === match?.organiserId,
      );
      return booking && { match, bookingId: booking.id };
    },
    executeOperation: (simulation, { match, bookingId }) =>
      changeMatch(simulation, match, {
        routeKey: 'PUT /matches/:matchId/booking',
        body: { bookingId },
        listFacts: () => [['matchBooking', match.id, bookingId]],
      }),
  },
  joinMatch: {
    weight: 15,
    cases: ['singles match filled', 'private match joined'],
    pickTarget: (simulation) =>
      pickFillableMatch(
        simulation,
        (match) => match.visibility === 'private' || isFuture(simulation, match.startsAt),
      ),
    executeOperation: (simulation, match) =>
      takeSeat(
        simulation,
        match,
        simulation.players.pickItem(),
        pickFreeSeatIndex(simulation, match),
      ),
  },
  leaveMatch: {
    weight: 1,
    pickTarget: (simulation) =>
      pickUpcomingMatch(simulation, (match) => listPlayerSeats(match).length > 0),
    executeOperation: (simulation, match) => {
      const { random } = simulation;
      const { userId } = random.pickItem(listPlayerSeats(match));
      return removePlayer(simulation, match, userId, random.pickItem([userId, match.organiserId]));
    },
  },
  cancelMatch: {
    weight: 0.25,
    pickTarget: pickUpcomingMatch,
    executeOperation: (simulation, match) =>
      changeMatch(simulation, match, {
        routeKey: 'POST /matches/:matchId/cancellation',
        listFacts: () => [['matchCancelled', match.id]],
      }),
  },
};
