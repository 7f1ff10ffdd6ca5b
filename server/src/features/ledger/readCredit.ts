import { type RawBuilder, sql } from 'kysely';
import type { Operand } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';

/** Needs `customers`. Staff may have mistyped the number under which the credit was bought. */
export const NEEDS_LINK_CONFIRMATION = sql<boolean>`(credit_tetri > 0
  and customers.user_id is not null and credit_user_id is distinct from customers.user_id)`;

/** Needs `customers`. */
export const HAS_CREDIT_ENTRIES = sql<boolean>`exists (
  select from credit_entries where customer_id = customers.id)`;

/** Needs `orders`. */
export const PURCHASE_BONUS = sql<number>`coalesce(case orders.kind when 'credit_purchase' then (
  select amount_tetri from credit_entries where order_id = orders.id and kind = 'bonus') end, 0)`;

/** Selects what the account can spend of its credit at the club. */
export function selectSpendableCredit(
  clubId: Operand<string>,
  userId: Operand<string>,
): RawBuilder<number> {
  return sql`coalesce((select credit_tetri from customers
    where user_id = ${userId} and owner_id = ${clubId} and credit_user_id = user_id), 0)`;
}

/** Returns the account's linked records that have credit. */
export function listOwnCredits(db: Database, userId: string) {
  return db
    .selectFrom('customers')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['customers.id as customerId', 'clubs.id as clubId', 'clubs.name as clubName'])
    .select(['creditTetri', NEEDS_LINK_CONFIRMATION.as('needsLinkConfirmation')])
    .where('userId', '=', userId)
    .where('creditTetri', '>', 0)
    .orderBy('clubs.name')
    .execute();
}
