import { randomUUID } from 'node:crypto';
import { pickStart } from '../time.ts';
import { changeTournament, createTournament, enterGuest, joinTournament } from './tournaments.ts';

const pickKnockout = ({ tournaments }, expectedStatus) =>
  tournaments.pickItem(
    ({ format, status }) => format === 'groups_knockout' && status === expectedStatus,
  );

function pickOpenSeat(simulation) {
  const tournament = pickKnockout(simulation, 'open');
  const teams = Map.groupBy(tournament?.entries ?? [], ({ teamId }) => teamId).values();
  const entry = simulation.random.pickItem([...teams].filter(({ length }) => length === 1))?.[0];
  return entry && { ...tournament, entry };
}

export const teamOperations = {
  createKnockout: {
    weight: 0.4,
    pickTarget: ({ clubs }) => clubs.pickItem(),
    executeOperation: (simulation, { id: clubId, courtIds }) =>
      createTournament(simulation, simulation.players.pickItem(), {
        clubId,
        courtIds: courtIds.slice(0, simulation.random.pickInteger(1, 2)),
        startsAt: pickStart(simulation, 8, 16),
        format: 'groups_knockout',
        groupCount: simulation.random.pickInteger(0, 1),
      }),
  },
  joinTeam: {
    weight: 2,
    pickTarget: pickOpenSeat,
    executeOperation: (simulation, { entry: { teamId }, ...tournament }) =>
      joinTournament(simulation, tournament, simulation.players.pickItem(), { teamId }),
  },
  completeTeamWithGuest: {
    weight: 2,
    pickTarget: pickOpenSeat,
    executeOperation: (simulation, { entry, ...tournament }) =>
      enterGuest(simulation, tournament, entry.teamId),
  },
  scoreTeamGame: {
    weight: 2.5,
    pickTarget: (simulation) => {
      const tournament = pickKnockout(simulation, 'running');
      const games = tournament?.teamGames.filter(({ seedA, seedB }) => seedA && seedB) ?? [];
      return games.length > 0 && { ...tournament, game: simulation.random.pickItem(games) };
    },
    executeOperation: (simulation, { game, ...tournament }) => {
      const { random } = simulation;
      const scores = [tournament.pointsPerGame, random.pickInteger(0, 20)];
      const [scoreA, scoreB] = random.pickBoolean() ? scores : scores.toReversed();
      const operationId = randomUUID();
      return changeTournament(simulation, tournament, {
        routeKey: 'PUT /tournaments/:tournamentId/games/:gameId/score',
        params: { gameId: game.id },
        body: { scoreA, scoreB, operationId, expectedSeeds: [game.seedA, game.seedB] },
        listFacts: () => [
          ['gameScore', game.id, scoreA],
          ['scoreEdit', operationId, 1],
          ['gameTeams', game.id, `${game.seedA} ${game.seedB}`],
        ],
      });
    },
  },
  withdrawTeam: {
    weight: 0.3,
    pickTarget: (simulation) => pickKnockout(simulation, 'running'),
    executeOperation: (simulation, tournament) => {
      const { id: teamId, withdrawal } = simulation.random.pickItem(tournament.teams);
      return changeTournament(simulation, tournament, {
        routeKey: `${withdrawal ? 'DELETE' : 'PUT'} /tournaments/:tournamentId/teams/:teamId/withdrawal`,
        params: { teamId },
        listFacts: () => [],
      });
    },
  },
};
