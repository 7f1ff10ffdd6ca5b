import { randomUUID } from 'node:crypto';
import { changeTournament } from './tournaments.ts';

const hasScore = ({ scoreA }) => scoreA !== null;

function canStartRound({ status, entries, maxPlayers, games, currentRound, roundCount }) {
  return status === 'open'
    ? entries.length === maxPlayers
    : status === 'running' && currentRound < roundCount && games.every(hasScore);
}

function pickUnscoredRound({ tournaments }, predicate = (_tournament) => true) {
  return tournaments.pickItem((tournament) => {
    const { status, games, teamGames, currentRound } = tournament;
    const roundGames = games.filter(({ roundNumber }) => roundNumber === currentRound);
    return (
      status === 'running' && ![...roundGames, ...teamGames].some(hasScore) && predicate(tournament)
    );
  });
}

function canFinish({ status, currentRound, teamGames }) {
  return status === 'running' && (currentRound > 1 || teamGames.slice(-1).some(hasScore));
}

export const roundOperations = {
  startRound: {
    weight: 2.5,
    pickTarget: ({ tournaments }) => tournaments.pickItem(canStartRound),
    executeOperation: (simulation, tournament) => {
      const roundNumber = tournament.currentRound + 1;
      return changeTournament(simulation, tournament, {
        routeKey: 'PUT /tournaments/:tournamentId/rounds/:roundNumber',
        params: { roundNumber },
        listFacts: () => [['round', `${tournament.id} ${roundNumber}`]],
      });
    },
  },
  scoreGame: {
    weight: 4,
    pickTarget: ({ tournaments }) =>
      tournaments.pickItem(({ status, games }) => status === 'running' && games.length > 0),
    executeOperation: (simulation, tournament) => {
      const { accounts, random } = simulation;
      const { games, entries, organiser, pointsPerGame } = tournament;
      const game = games.find((candidate) => !hasScore(candidate)) ?? random.pickItem(games);
      const playerId = entries.find(({ id }) => id === game.teamA[0])?.userId;
      const scoreA = random.pickInteger(0, pointsPerGame);
      const operationId = randomUUID();
      return changeTournament(simulation, tournament, {
        actor: accounts.getItem(playerId && random.pickBoolean() ? playerId : organiser.id),
        routeKey: 'PUT /tournaments/:tournamentId/games/:gameId/score',
        params: { gameId: game.id },
        body: { scoreA, scoreB: pointsPerGame - scoreA, operationId },
        listFacts: () => [
          ['gameScore', game.id, scoreA],
          ['scoreEdit', operationId, 1],
        ],
      });
    },
  },
  undoRound: {
    weight: 0.5,
    pickTarget: pickUnscoredRound,
    executeOperation: (simulation, tournament) =>
      changeTournament(simulation, tournament, {
        routeKey: 'DELETE /tournaments/:tournamentId/rounds/:roundNumber',
        params: { roundNumber: tournament.currentRound },
        listFacts: () => [['round', `${tournament.id} ${tournament.currentRound}`, null]],
      }),
  },
  redrawRound: {
    weight: 0.5,
    pickTarget: (simulation) => pickUnscoredRound(simulation, ({ games }) => games.length > 0),
    executeOperation: async (simulation, tournament) => {
      const entry = simulation.random.pickItem(tournament.entries);
      await changeTournament(simulation, tournament, {
        routeKey: 'PATCH /tournaments/:tournamentId/entries/:entryId',
        params: { entryId: entry.id },
        body: { isAbsent: !entry.isAbsent },
        listFacts: () => [],
      });
      return changeTournament(simulation, tournament, {
        routeKey: 'PUT /tournaments/:tournamentId/rounds/:roundNumber/draw',
        params: { roundNumber: tournament.currentRound },
        listFacts: () => [],
      });
    },
  },
  finishTournament: {
    weight: 0.6,
    pickTarget: ({ tournaments }) => tournaments.pickItem(canFinish),
    executeOperation: (simulation, tournament) =>
      changeTournament(simulation, tournament, {
        routeKey: 'POST /tournaments/:tournamentId/completion',
        listFacts: () => [['tournamentStatus', tournament.id, 'finished']],
      }),
  },
};
