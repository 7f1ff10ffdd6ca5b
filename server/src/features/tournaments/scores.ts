import type { ScoreEdit } from '@padel/core/contract/tournamentViews.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { toJsonb } from '../../database/expressions.ts';
import {
  formatCreationTimes,
  type Page,
  type PageRequest,
  selectPage,
} from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { ScoreWrite } from './FormatHandler.ts';
import { getFormatHandler } from './formatHandlers.ts';
import type { TournamentRow } from './tournamentState.ts';

export async function writeScore(
  transaction: Transaction,
  tournament: TournamentRow,
  write: ScoreWrite,
): Promise<void> {
  const { db, now } = transaction;
  const { expectedSeeds: seeds, playedGames, sets, ...edit } = write;
  const editCount = sql<number>`(
    select count(*) from tournament_score_edits
    where game_id = ${edit.gameId} and author_id = ${edit.authorId})`;
  const game = await db
    .selectFrom('tournamentGames')
    .select(editCount.as('editCount'))
    .where((eb) => eb.and({ id: edit.gameId, tournamentId: tournament.id }))
    .executeTakeFirstOrThrow(() => createNotFoundError('gameId'));
  // The log entry comes first, so that a replay succeeds even after its author lost the right to
  // write. A refusal below rolls it back.
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('tournamentScoreEdits')
    .values({ ...edit, seeds, sets: sets && toJsonb(sets), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return;

  await getFormatHandler(tournament).storeScore(transaction, tournament, write);
  const limit = ACCOUNT_LIMITS.scoreEditsPerGame;
  if (game.editCount >= limit) throw new ApiError('score_edit_limit_reached', { limit });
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
      .leftJoin('courts', 'courts.id', 'courtId')
      .innerJoin('users', 'users.id', 'authorId')
      .select(['edits.id', 'gameId', 'roundNumber', 'stage', 'seeds', 'edits.createdAt'])
      .select(['edits.scoreA', 'edits.scoreB', 'edits.sets', 'edits.isWalkover'])
      .select([sql<string>`coalesce(courts.name, '')`.as('courtName'), 'displayName as authorName'])
      .where('tournamentId', '=', tournamentId)
      .orderBy('edits.id', 'desc'),
    pageRequest,
  );
  return formatCreationTimes(page, timeZone);
}
