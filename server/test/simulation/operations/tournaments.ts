import { sendWrite } from '../requests.ts';
import { pickStart } from '../time.ts';
import { pickUpcomingBooking } from './bookings.ts';
import { storeOrder } from './orders.ts';

export function changeTournament(simulation, tournament, { params, ...write }) {
  return sendWrite(simulation, {
    actor: simulation.accounts.getItem(tournament.organiser.id),
    params: { tournamentId: tournament.id, ...params },
    onSuccess: simulation.tournaments.updateItem,
    ...write,
  });
}

function pickOpenTournament({ tournaments }) {
  return tournaments.pickItem(({ status }) => status === 'open');
}

/** `settings` has at least the club, the courts and the start. */
export function createTournament(simulation, actor, settings) {
  const format = simulation.random.pickItem(['americano', 'mexicano']);
  return sendWrite(simulation, {
    actor,
    routeKey: 'POST /tournaments',
    body: {
      format,
      ...settings,
      durationMinutes: 90,
      maxPlayers: 8,
      pointsPerGame: 21,
      roundCount: 3,
    },
    listFacts: ({ id }) => [['tournament', id, actor.id]],
    onSuccess: (tournament) => {
      simulation.tournaments.storeItem(tournament);
      const { id, startsAt, endsAt, courtPriceTetri: dueTetri } = tournament;
      const order = { id, startsAt, endsAt, dueTetri, clubId: settings.clubId, customer: actor };
      // A tournament that fits into its organiser's bookings has no order.
      if (dueTetri > 0)
        storeOrder(simulation, { ...order, kind: 'tournament', status: 'confirmed' });
    },
  });
}

/** A guest has no `userId`, and a unique name. An `entryCount` of null is no entry. */
export function buildEntryFact(tournament, player, entryCount = 1) {
  return ['entry', `${tournament.id} ${player.userId ?? player.displayName}`, entryCount];
}

export function joinTournament(simulation, tournament, actor, body?) {
  return changeTournament(simulation, tournament, {
    actor,
    routeKey: 'POST /tournaments/:tournamentId/entries',
    body,
    listFacts: () => [buildEntryFact(tournament, { userId: actor.id })],
  });
}

export function enterGuest(simulation, tournament, teamId?) {
  const guestName = `Guest ${simulation.getNextIndex()}`;
  return changeTournament(simulation, tournament, {
    routeKey: 'POST /tournaments/:tournamentId/guests',
    body: { guestName, teamId },
    listFacts: () => [buildEntryFact(tournament, { displayName: guestName })],
  });
}

export function moveTournament(simulation, tournament, startsAt = pickStart(simulation, 8, 16)) {
  return changeTournament(simulation, tournament, {
    routeKey: 'PATCH /tournaments/:tournamentId',
    body: { startsAt },
    listFacts: () => [['tournamentStart', tournament.id, startsAt.getTime()]],
  });
}

export const tournamentOperations = {
  createTournament: {
    weight: 0.8,
    cases: ['tournament placed in the app'],
    pickTarget: ({ clubs }) => clubs.pickItem(),
    executeOperation: (simulation, { id: clubId, courtIds }) =>
      createTournament(simulation, simulation.players.pickItem(), {
        clubId,
        courtIds: courtIds.slice(0, 2),
        startsAt: pickStart(simulation, 8, 16),
      }),
  },
  linkBooking: {
    weight: 0.4,
    pickTarget: pickUpcomingBooking,
    executeOperation: (simulation, { customer, clubId, court, startsAt }) =>
      createTournament(simulation, customer, { clubId, courtIds: [court.id], startsAt }),
  },
  moveTournament: { weight: 0.4, pickTarget: pickOpenTournament, executeOperation: moveTournament },
  cancelTournament: {
    weight: 0.2,
    cases: ['tournament cancelled early by the customer'],
    pickTarget: pickOpenTournament,
    executeOperation: (simulation, tournament) =>
      changeTournament(simulation, tournament, {
        routeKey: 'POST /tournaments/:tournamentId/cancellation',
        listFacts: () => [['tournamentStatus', tournament.id, 'cancelled']],
      }),
  },
  joinTournament: {
    weight: 7,
    pickTarget: pickOpenTournament,
    executeOperation: (simulation, tournament) =>
      joinTournament(simulation, tournament, simulation.players.pickItem()),
  },
  enterGuest: { weight: 1.5, pickTarget: pickOpenTournament, executeOperation: enterGuest },
  leaveTournament: {
    weight: 1,
    pickTarget: (simulation) => {
      const tournament = pickOpenTournament(simulation);
      const entry =
        tournament && simulation.random.pickItem([...tournament.entries, ...tournament.waitlist]);
      return entry?.userId && { ...tournament, entry };
    },
    executeOperation: (simulation, { entry, ...tournament }) =>
      changeTournament(simulation, tournament, {
        actor: simulation.accounts.getItem(entry.userId),
        routeKey: 'DELETE /tournaments/:tournamentId/entries/:entryId',
        params: { entryId: entry.id },
        listFacts: () => [buildEntryFact(tournament, entry, null)],
      }),
  },
};
