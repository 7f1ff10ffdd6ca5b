// What an organiser does to other players' entries.
import { changeTournament } from './tournaments.ts';

/** In a knockout, a guest partner would leave with the player. */
function pickOtherEntry({ tournaments, random }) {
  const tournament = tournaments.pickItem(
    ({ status, format }) => status === 'open' && format !== 'groups_knockout',
  );
  const entry = tournament && random.pickItem(tournament.entries);
  return entry?.userId && entry.userId !== tournament.organiser.id && { ...tournament, entry };
}

export const entryChangeOperations = {
  removeEntry: {
    weight: 0.2,
    cases: ['an entry removed by someone else'],
    pickTarget: pickOtherEntry,
    executeOperation: (simulation, { entry, ...tournament }) =>
      changeTournament(simulation, tournament, {
        routeKey: 'DELETE /tournaments/:tournamentId/entries/:entryId',
        params: { entryId: entry.id },
        listFacts: () => [['entry', `${tournament.id} ${entry.userId}`, null]],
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
