import { type RawBuilder, sql, type SqlBool } from 'kysely';
// Conditions that deletion, its preview and the export share.
import type { Operand } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { IS_SALE } from '../ledger/readLedger.ts';
import { belongsToUser } from '../orders/orderRows.ts';

export type PreviewParams = { userId: string; now: Date };

const selectAccount = prepareQuery((db, bindParameter: ParameterBinder<{ userId: string }>) =>
  db
    .selectFrom('users')
    .leftJoin('coaches', 'coaches.userId', 'users.id')
    .select(['id', 'phone', 'photoId', 'isAdmin'])
    .select((eb) => eb('coaches.userId', 'is not', null).as('isCoach'))
    .where('id', '=', bindParameter('userId')),
);

export async function getAccount(db: Database, userId: string) {
  const [account] = (await selectAccount(db, { userId })).rows;
  if (!account) throw createNotFoundError('userId');
  return account;
}

export type Account = Awaited<ReturnType<typeof getAccount>>;

export function selectOwnShares(db: Database, userId: Operand<string>) {
  return db.selectFrom('shares').where('shares.userId', '=', userId);
}

/** Matches the rows of `ledger_entries` that pay or return the account's shares. */
export function isOwnShareEntry(userId: string): RawBuilder<SqlBool> {
  return sql`(order_id = any(array(select order_id from shares where user_id = ${userId}))
    and share_id in (select id from shares where user_id = ${userId}))`;
}

/** Matches the account's holds and requests, and its confirmed bookings and lessons that have not started. */
export function isCancellable(userId: Operand<string>, now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`${belongsToUser(userId)} and orders.kind <> 'tournament' and not ${IS_SALE}
    and orders.status <> 'cancelled' and (orders.status <> 'confirmed' or starts_at > ${now})`;
}
