import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import type { Database } from '../../../database/schema.ts';
import { lockPlayerSchedules } from '../../commitments/lockPlayerSchedules.ts';
import { IS_ACTIVE } from '../listTournaments.ts';

/** Returns the entries of `userIds` in the tournaments that have not ended. A waitlisted one counts, since it is promoted unasked. */
export async function listUpcomingEntries(db: Database, userIds: readonly string[], now: Date) {
  const entries = await db
    .selectFrom('tournamentEntries')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['userId', 'tournamentId', 'startsAt', 'endsAt', 'timeZone'])
    .where(isAnyOf('userId', userIds))
    .where(IS_ACTIVE)
    .where('endsAt', '>', now)
    .execute();
  return entries.map((entry) => ({ ...entry, ...formatTimeSpan(entry, entry.timeZone) }));
}

export async function lockUpcomingEntries(transaction: Transaction, userIds: readonly string[]) {
  await lockPlayerSchedules(transaction, userIds);
  return listUpcomingEntries(transaction.db, userIds, transaction.now);
}
