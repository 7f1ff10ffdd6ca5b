import type { RouteBody } from '@padel/core/contract/types.ts';
import { orderTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';
import type { Transaction } from '../../../context.ts';
import type { Database } from '../../../database/schema.ts';
import { createValidationError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { getTournamentHistory } from '../history.ts';
import { assertStatus, type TournamentRow } from '../tournamentState.ts';

/** Returns the teams that have a spot, in the order in which a start would seed them. */
export async function listSeededTeamIds(db: Database, { id, sport }: TournamentRow) {
  const entries = await db
    .selectFrom('tournamentEntries as entries')
    .leftJoin('ratings', (join) =>
      join.onRef('ratings.userId', '=', 'entries.userId').on('sport', '=', sport),
    )
    .select(['teamId', 'ratingMilli'])
    .where((eb) => eb.and({ tournamentId: id, isWaitlisted: false }))
    .orderBy('joinOrder')
    .orderBy('seatIndex')
    .execute();
  const arrangedIds = (await getTournamentHistory(db, id)).teams.map((team) => team.id);
  return orderTeams(entries, arrangedIds);
}

export async function storeSeeds(
  { db }: Transaction,
  tournamentId: string,
  teamIds: readonly string[],
): Promise<void> {
  await db.deleteFrom('tournamentSeeds').where('tournamentId', '=', tournamentId).execute();
  const rows = teamIds.map((teamId, index) => ({ tournamentId, teamId, seed: index + 1 }));
  if (rows.length > 0) await db.insertInto('tournamentSeeds').values(rows).execute();
}

export async function arrangeSeeds(
  transaction: Transaction,
  tournament: TournamentRow,
  request: RouteBody<'PUT /tournaments/:tournamentId/seeds'>,
): Promise<void> {
  assertStatus(tournament, 'open');
  const teamIds = await listSeededTeamIds(transaction.db, tournament);
  assertUnchanged({ teamIds }, request);
  if (request.teamIds.toSorted().join() !== teamIds.toSorted().join())
    throw createValidationError('teamIds', 'must name each team that has a spot, once');
  await storeSeeds(transaction, tournament.id, request.teamIds);
}
