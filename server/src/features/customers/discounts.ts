// A player's discount is that of their linked record at the club. An unlinked record shows nothing
// to the account with its number, because staff may have mistyped that number.
import { type RawBuilder, sql } from 'kysely';
import { isAnyOf, type Operand } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { shareReads } from '../../database/shareReads.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

export function selectPlayerDiscount(
  clubId: Operand<string>,
  userId: Operand<string>,
): RawBuilder<number> {
  return sql`coalesce((
    select discount_percent from customers where owner_id = ${clubId} and user_id = ${userId}), 0)`;
}

const selectDiscounts = prepareQuery(
  (db, bindParameter: ParameterBinder<{ userIds: readonly string[] }>) =>
    db
      .selectFrom('customers')
      .select(['userId', 'ownerId', 'discountPercent'])
      .where(isAnyOf('userId', bindParameter('userIds'))),
);

const readDiscounts = shareReads(async (db: Database, _key: null, userIds: readonly string[]) =>
  Map.groupBy((await selectDiscounts(db, { userIds })).rows, ({ userId }) => userId),
);

/** Returns the player's discounts in percent. An anonymous caller costs no query. */
export async function getDiscountsByClubId(db: Database, userId: string | undefined) {
  const rows = userId ? ((await readDiscounts(db, null, userId)).get(userId) ?? []) : [];
  return new Map(rows.map(({ ownerId, discountPercent }) => [ownerId, discountPercent]));
}

export async function getPlayerDiscount(db: Database, clubId: string, userId: string) {
  return (await getDiscountsByClubId(db, userId)).get(clubId) ?? 0;
}

export async function getCustomerDiscount(db: Database, clubId: string, customerId: string) {
  const { discountPercent } = await db
    .selectFrom('customers')
    .select('discountPercent')
    .where((eb) => eb.and({ id: customerId, ownerId: clubId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('customerId'));
  return discountPercent;
}
