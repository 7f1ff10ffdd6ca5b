// Conditions that deletion, its preview and the export share.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { hasCustomer } from '../bookings/readBookings.ts';

export function getAccount(db: Database, userId: string) {
  return db
    .selectFrom('users')
    .leftJoin('coaches', 'coaches.userId', 'users.id')
    .select(['id', 'phone', 'photoId', 'isAdmin'])
    .select((eb) => eb('coaches.userId', 'is not', null).as('isCoach'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('userId'));
}

export type Account = Awaited<ReturnType<typeof getAccount>>;

/** Matches the account's holds and requests, and its confirmed rows that have not started. */
export function isCancellable(
  table: 'bookings' | 'lessons',
  account: Account,
  now: Date,
): RawBuilder<SqlBool> {
  const status = sql.ref(`${table}.status`);
  return sql`${hasCustomer(table, account)}
    and ${status} <> 'cancelled' and (${status} <> 'confirmed' or starts_at > ${now})`;
}
