import { FORMAT_RULES } from '@padel/core/domain/tournaments/formats.ts';
import { filterByRound, hasScore } from '@padel/core/domain/tournaments/games.ts';
import { findLastScoredRound } from '@padel/core/domain/tournaments/rounds.ts';
import {
  findScoreViolation,
  findScoringRestriction,
} from '@padel/core/domain/tournaments/scoring.ts';
import { computeStandings } from '@padel/core/domain/tournaments/standings.ts';
import type { Transaction } from '../../../context.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../../http/ApiError.ts';
import { updateEntry } from '../entries/entries.ts';
import { findUserEntry } from '../entries/entryRows.ts';
import type { FormatHandler, PlayedTournament, ScoreWrite } from '../FormatHandler.ts';
import type { TournamentRow } from '../tournamentState.ts';
import { publishNextRound } from './rounds.ts';

async function storeScore({ db }: Transaction, tournament: TournamentRow, write: ScoreWrite) {
  const { gameId, authorId, scoreA, scoreB } = write;
  if (scoreA === null || scoreB === null || write.sets || write.isWalkover)
    throw createValidationError(
      'scoreA',
      `and scoreB must be numbers, without sets or isWalkover, in ${tournament.format}`,
    );
  const game = await db
    .selectFrom('tournamentGames')
    .select(['roundNumber', 'teamA', 'teamB', 'scoreA', 'scoreB', 'isScoredByOrganiser'])
    .where('id', '=', gameId)
    .$narrowType<{ teamA: string[]; teamB: string[] }>()
    .executeTakeFirstOrThrow(() => createNotFoundError('gameId'));
  const isOrganiser = authorId === tournament.organiserId;
  const entryId = (await findUserEntry(db, tournament.id, authorId))?.id;
  const refusal =
    findScoringRestriction(tournament, game, { isOrganiser, entryId }) ??
    findScoreViolation({ scoreA, scoreB }, tournament);
  if (refusal) throw new ApiError(refusal, { pointsPerGame: tournament.pointsPerGame });
  await db
    .updateTable('tournamentGames')
    .set({ scoreA, scoreB, isScoredByOrganiser: isOrganiser })
    .where('id', '=', gameId)
    .execute();
}

function listUnscoredGames({ games }: PlayedTournament, roundNumber: number) {
  return filterByRound(games, roundNumber).filter((game): boolean => !hasScore(game));
}

export const roundHandler: FormatHandler = {
  publishRound: publishNextRound,
  storeScore,
  excludePlayer: async (transaction, tournament, { id: entryId, userId: actorId }) => {
    if (FORMAT_RULES[tournament.format].allowsByes)
      await updateEntry(transaction, tournament, { entryId, actorId }, { isAbsent: true });
  },
  recordUnscoredGames: ({ recordEffect }, tournament) => {
    const lastRoundNumber = findLastScoredRound(tournament);
    const gameCount = listUnscoredGames(tournament, lastRoundNumber).length;
    if (gameCount > 0) recordEffect({ type: 'gamesUnscored', params: { gameCount } });
    if (lastRoundNumber < tournament.currentRound)
      recordEffect({ type: 'roundDiscarded', params: { roundNumber: tournament.currentRound } });
  },
  findPlayingTeam: (tournament, entry) =>
    listUnscoredGames(tournament, tournament.currentRound)
      .flatMap(({ teamA, teamB }) => [teamA, teamB])
      .find((team) => team.includes(entry.id)),
  deriveResults: ({ entries, games, byes, pointsPerGame }) => {
    const entryIds = entries.map(({ id }) => id);
    const standings = computeStandings({ entryIds, games, byes }, pointsPerGame);
    return { standings, teams: [], teamGames: [] };
  },
};
