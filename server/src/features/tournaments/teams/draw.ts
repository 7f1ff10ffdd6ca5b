import { isDeepStrictEqual } from 'node:util';
import type { DrawChange } from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import {
  resolveDraw,
  type ResolvedDraw,
} from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import {
  hasEnteredResult,
  isOnCourt,
  NO_RESULT,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { toJsonb } from '../../../database/expressions.ts';
import type { Database } from '../../../database/schema.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { getTournamentHistory } from '../history.ts';
import type { TournamentRow } from '../tournamentState.ts';
import { announceDraw, type DrawUpdate } from './announceDraw.ts';

/** The tournament must have started. */
export async function getDraw(db: Database, tournament: TournamentRow): Promise<ResolvedDraw> {
  return resolveDraw({ ...tournament, ...(await getTournamentHistory(db, tournament.id)) });
}

/** A withdrawn team's walkover is derived, and so is not among the columns. */
function toColumns(game: TeamGame) {
  const { id, courtId, finishOrder, isScoredByOrganiser } = game;
  const { scoreA, scoreB, sets, isWalkover } = hasEnteredResult(game) ? game : NO_RESULT;
  return { id, courtId, finishOrder, isScoredByOrganiser, scoreA, scoreB, sets, isWalkover };
}

/** A game whose result is cleared is still to be played, by its teams' current players. */
export async function removeGameFromSubstitutions(
  { db }: Transaction,
  tournamentId: string,
  gameId: string,
): Promise<void> {
  await db
    .updateTable('tournamentSubstitutions')
    .set({ teamGameIds: sql`array_remove(team_game_ids, ${gameId})` })
    .where('tournamentId', '=', tournamentId)
    .execute();
}

/** Stores the games that `change` makes of those of `draw`, and notifies. Throws its refusal. */
export async function storeDrawChange(
  transaction: Transaction,
  tournament: TournamentRow,
  { draw, change, ...update }: Omit<DrawUpdate, 'previousDraw'> & { change: DrawChange },
): Promise<ResolvedDraw> {
  if (!change.draw) throw new ApiError(change.refusal);
  const previousRows = draw.teamGames.map(toColumns);
  // A game leaves its court before another one takes it.
  const changedRows = change.draw.teamGames
    .filter((game, index) => !isDeepStrictEqual(toColumns(game), previousRows[index]))
    .sort((first, second) => Number(isOnCourt(first)) - Number(isOnCourt(second)))
    .map(toColumns);
  for (const { id, sets, ...columns } of changedRows) {
    await transaction.db
      .updateTable('tournamentGames')
      .set({ ...columns, sets: sets && toJsonb(sets) })
      .where('id', '=', id)
      .execute();
  }
  await announceDraw(transaction, tournament, { ...update, previousDraw: draw, draw: change.draw });
  return change.draw;
}
