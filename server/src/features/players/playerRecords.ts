import type { MatchRecord } from '@padel/core/contract/players.ts';
import { getTeamIndex } from '@padel/core/domain/matches.ts';
import { summarizeScore } from '@padel/core/domain/matchScore.ts';
import type { Sport } from '@padel/core/enums.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { DomainEvents } from '../../events.ts';

const BEST_PARTNER_COUNT = 3;

/** Adds a confirmed result to the records of each pair of its players. */
export async function updatePlayerRecords(
  { db }: Transaction,
  { sport, seats, score }: DomainEvents['matchScored'],
): Promise<void> {
  // Concurrent results lock their common rows in the same order.
  const players = seats
    .flatMap(({ userId, seatIndex }) =>
      userId ? { userId, teamIndex: getTeamIndex(seatIndex) } : [],
    )
    .toSorted((first, second) => first.userId.localeCompare(second.userId));
  const rows = players.flatMap(({ userId, teamIndex }) => {
    const { outcome } = summarizeScore(score, teamIndex);
    return players.map((other) => ({
      userId,
      sport,
      otherUserId: other.userId,
      isSameTeam: other.teamIndex === teamIndex,
      matchCount: 1,
      winCount: Number(outcome === 'win'),
      lossCount: Number(outcome === 'loss'),
    }));
  });
  await db
    .insertInto('playerRecords')
    .values(rows)
    .onConflict((conflict) =>
      conflict.constraint('player_records_pkey').doUpdateSet({
        matchCount: sql`player_records.match_count + 1`,
        winCount: sql`player_records.win_count + excluded.win_count`,
        lossCount: sql`player_records.loss_count + excluded.loss_count`,
      }),
    )
    .execute();
}

type RecordOwner = Readonly<{ userId: RawBuilder<string>; sport: RawBuilder<Sport> }>;

/** Selects the results of `userId` with or against `otherUserId`. By default it is their total. */
export function selectRecord(
  { userId, sport }: RecordOwner,
  { otherUserId = userId, isSameTeam = true } = {},
): RawBuilder<MatchRecord> {
  return sql`(
    select json_build_object('matchCount', coalesce(sum(match_count), 0),
      'winCount', coalesce(sum(win_count), 0), 'lossCount', coalesce(sum(loss_count), 0))
    from player_records
    where (user_id, sport, other_user_id, is_same_team) = (${userId}, ${sport}, ${otherUserId}, ${sql.lit(isSameTeam)}))`;
}

export function selectBestPartners(db: Database, { userId, sport }: RecordOwner) {
  return db
    .selectFrom('playerRecords')
    .innerJoin('users', 'users.id', 'otherUserId')
    .select(['id', 'displayName', 'photoId', 'matchCount', 'winCount', 'lossCount'])
    .where(
      sql<SqlBool>`user_id = ${userId} and sport = ${sport} and is_same_team and win_count > 0
        and other_user_id <> user_id and deleted_at is null`,
    )
    .orderBy('winCount', 'desc')
    .orderBy('matchCount')
    .orderBy('otherUserId')
    .limit(sql.lit(BEST_PARTNER_COUNT));
}
