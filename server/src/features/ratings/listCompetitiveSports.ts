import type { Sport } from '@padel/core/enums.ts';
import { sql, type SqlBool } from 'kysely';
import { isPastSeatingDeadline } from '../../database/matchExpressions.ts';
import type { Database } from '../../database/schema.ts';

/** Returns the sports in which `userId` sits in a competitive match, past or future, that is not cancelled. */
export async function listCompetitiveSports(
  db: Database,
  userId: string,
  now: Date,
): Promise<Sport[]> {
  const rows = await db
    .selectFrom('matchSeats')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select('sport')
    .distinct()
    .where('userId', '=', userId)
    .where('matchType', '=', 'competitive')
    .where(sql<SqlBool>`status <> 'cancelled' and not ${isPastSeatingDeadline(now)}`)
    .execute();
  return rows.map(({ sport }) => sport);
}
