import type { ScoreEdit } from '@padel/core/contract/tournamentViews.ts';
import type { Score } from '@padel/core/domain/tournaments/games.ts';
import {
  findScoreViolation,
  findScoringRestriction,
} from '@padel/core/domain/tournaments/scoring.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import {
  formatCreationTimes,
  type Page,
  type PageRequest,
  selectPage,
} from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { findUserEntry } from './entryRows.ts';
import type { TournamentRow } from './tournamentState.ts';

type ScoreWrite = Score & { gameId: string; operationId: string; authorId: string };

export async function writeScore(
  { db, now }: Transaction,
  tournament: TournamentRow,
  write: ScoreWrite,
): Promise<void> {
  const { gameId, operationId, authorId, scoreA, scoreB } = write;
  const game = await db
    .selectFrom('tournamentGames')
    .select(['roundNumber', 'teamA', 'teamB', 'scoreA', 'scoreB', 'isScoredByOrganiser'])
    .where((eb) => eb.and({ id: gameId, tournamentId: tournament.id }))
    .executeTakeFirstOrThrow(() => createNotFoundError('gameId'));
  // The log entry comes first, so that a replay succeeds even after its author lost the right to
  // write. A refusal below rolls it back.
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('tournamentScoreEdits')
    .values({ gameId, operationId, authorId, scoreA, scoreB, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return;

  const isOrganiser = authorId === tournament.organiserId;
  const entryId = (await findUserEntry(db, tournament.id, authorId))?.id;
  const refusal =
    findScoringRestriction(tournament, game, { isOrganiser, entryId }) ??
    findScoreViolation(write, tournament);
  if (refusal) throw new ApiError(refusal, { pointsPerGame: tournament.pointsPerGame });
  const limit = ACCOUNT_LIMITS.scoreEditsPerGame;
  const editCount = sql<number>`(
    select count(*) from tournament_score_edits where game_id = ${gameId} and author_id = ${authorId})`;
  // A game's first score, which is the usual write, needs no count.
  if (game.scoreA !== null && (await selectValue(db, editCount)) > limit)
    throw new ApiError('score_edit_limit_reached', { limit });
  await db
    .updateTable('tournamentGames')
    .set({ scoreA, scoreB, isScoredByOrganiser: isOrganiser })
    .where('id', '=', gameId)
    .execute();
}

export async function listScoreEdits(
  db: Database,
  tournamentId: string,
  pageRequest: PageRequest,
): Promise<Page<ScoreEdit>> {
  const { timeZone } = await db
    .selectFrom('tournaments')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select('timeZone')
    .where('tournaments.id', '=', tournamentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('tournamentId'));
  const page = await selectPage(
    db
      .selectFrom('tournamentScoreEdits as edits')
      .innerJoin('tournamentGames', 'tournamentGames.id', 'gameId')
      .innerJoin('courts', 'courts.id', 'courtId')
      .innerJoin('users', 'users.id', 'authorId')
      .select(['edits.id', 'gameId', 'roundNumber', 'edits.scoreA', 'edits.scoreB'])
      .select(['edits.createdAt', 'courts.name as courtName', 'displayName as authorName'])
      .where('tournamentId', '=', tournamentId)
      .orderBy('edits.id', 'desc'),
    pageRequest,
  );
  return formatCreationTimes(page, timeZone);
}
