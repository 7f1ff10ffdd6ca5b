// What an organiser does to the players' entries, their own included.
import { isFuture } from '../time.ts';
import { buildEntryFact, changeTournament, joinTournament, moveTournament } from './tournaments.ts';

function pickOtherEntry({ tournaments, random }) {
  const tournament = tournaments.pickItem(({ status }) => status === 'open');
  const entry = tournament && random.pickItem(tournament.entries);
  return entry?.userId && entry.userId !== tournament.organiser.id && { ...tournament, entry };
}

/** `listSubstitutes` returns players, each with the `body` that names them. */
const defineSubstitution = (listSubstitutes) => ({
  weight: 0.3,
  pickTarget: (simulation) => {
    const { tournaments, random } = simulation;
    const tournament = tournaments.pickItem(
      (item) => item.status === 'running' && listSubstitutes(item, simulation).length > 0,
    );
    const entry = tournament && random.pickItem(tournament.entries);
    // The organiser's stale request to leave would remove their substitute.
    return entry && entry.userId !== tournament.organiser.id && { ...tournament, entry };
  },
  executeOperation: (simulation, { entry, ...tournament }) => {
    const { id: entryId, userId, displayName } = entry;
    const substitute = simulation.random.pickItem(listSubstitutes(tournament, simulation));
    return changeTournament(simulation, tournament, {
      routeKey: 'POST /tournaments/:tournamentId/entries/:entryId/substitutions',
      params: { entryId },
      body: { ...substitute.body, expected: { userId, displayName } },
      listFacts: () => [
        buildEntryFact(tournament, entry, null),
        buildEntryFact(tournament, substitute),
      ],
    });
  },
});

export const entryChangeOperations = {
  substituteGuest: defineSubstitution((_, { getNextIndex }) => {
    const guestName = `Guest ${getNextIndex()}`;
    return [{ displayName: guestName, body: { guestName } }];
  }),
  substituteFromWaitlist: defineSubstitution(({ waitlist }) =>
    waitlist.map((entry) => ({ ...entry, body: { waitlistEntryId: entry.id } })),
  ),
  restoreReplacedPlayer: defineSubstitution(({ substitutions }) =>
    substitutions
      .filter(({ hasReturned }) => !hasReturned)
      .map((player) => ({ ...player, body: { substitutionId: player.id } })),
  ),
  // The organiser enters both tournaments, and their own move then removes them from their own.
  moveOntoOtherTournament: {
    weight: 0.15,
    cases: ['entry lost to an overlap, by its own player'],
    pickTarget: (simulation) => {
      const isUpcoming = ({ status, startsAt }) =>
        status === 'open' && isFuture(simulation, startsAt);
      const tournament = simulation.tournaments.pickItem(isUpcoming);
      const other = simulation.tournaments.pickItem(
        (item) => isUpcoming(item) && item.club.id !== tournament.club.id,
      );
      return other && { ...tournament, other };
    },
    executeOperation: async (simulation, { other, ...tournament }) => {
      const organiser = simulation.accounts.getItem(tournament.organiser.id);
      for (const item of [tournament, other]) await joinTournament(simulation, item, organiser);
      return moveTournament(simulation, tournament, new Date(other.startsAt));
    },
  },
  removeEntry: {
    weight: 0.2,
    cases: ['an entry removed by someone else'],
    pickTarget: pickOtherEntry,
    executeOperation: (simulation, { entry, ...tournament }) =>
      changeTournament(simulation, tournament, {
        routeKey: 'DELETE /tournaments/:tournamentId/entries/:entryId',
        params: { entryId: entry.id },
        listFacts: () => [buildEntryFact(tournament, entry, null)],
      }),
  },
  changeEntryFee: {
    weight: 0.3,
    cases: ['an entry repriced by someone else'],
    pickTarget: pickOtherEntry,
    executeOperation: (simulation, tournament) =>
      changeTournament(simulation, tournament, {
        routeKey: 'PATCH /tournaments/:tournamentId',
        body: { entryFeeTetri: simulation.random.pickInteger(0, 3) * 1000 },
        listFacts: () => [],
      }),
  },
};
