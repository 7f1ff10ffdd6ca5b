// A player's discount is that of the club's record with their verified number. Their first booking
// links that record, so the price that they see before it is already the one that they pay.
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { selectValue } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

type IdOperand = string | Expression<string>;

function hasUserPhone(userId: IdOperand): RawBuilder<SqlBool> {
  return sql`customers.phone = (select phone from users where id = ${userId})`;
}

export function selectPlayerDiscount(clubId: IdOperand, userId: IdOperand): RawBuilder<number> {
  return sql`coalesce((
    select discount_percent from customers where owner_id = ${clubId} and ${hasUserPhone(userId)}), 0)`;
}

export function getPlayerDiscount(db: Database, clubId: string, userId: string): Promise<number> {
  return selectValue(db, selectPlayerDiscount(clubId, userId));
}

const selectDiscounts = prepareQuery((db, bindParameter: ParameterBinder<{ userId: string }>) =>
  db
    .selectFrom('customers')
    .select(['ownerId', 'discountPercent'])
    .where(hasUserPhone(bindParameter('userId'))),
);

/** Returns the player's discounts in percent. An anonymous caller costs no query. */
export async function getDiscountsByClubId(db: Database, userId: string | undefined) {
  const rows = userId ? (await selectDiscounts(db, { userId })).rows : [];
  return new Map(rows.map(({ ownerId, discountPercent }) => [ownerId, discountPercent]));
}

export async function getCustomerDiscount(db: Database, clubId: string, customerId: string) {
  const { discountPercent } = await db
    .selectFrom('customers')
    .select('discountPercent')
    .where((eb) => eb.and({ id: customerId, ownerId: clubId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('customerId'));
  return discountPercent;
}
