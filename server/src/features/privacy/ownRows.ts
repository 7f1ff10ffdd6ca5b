// Conditions that deletion, its preview and the export share.
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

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

/** Matches the rows that the account made, and those that staff or a coach made under its number. */
export function hasCustomer(
  table: 'bookings' | 'lessons',
  { id, phone }: Account,
): RawBuilder<SqlBool> {
  return sql`(${sql.table(table)}.user_id = ${id} or customer_phone = ${phone})`;
}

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
