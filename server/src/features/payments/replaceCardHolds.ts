import type { ReplacingSlot } from '@padel/core/domain/cancellation.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Bind, prepareQuery } from '../../database/prepareQuery.ts';

const selectUnpaidCheckout = prepareQuery((db, bind: Bind<{ userId: string }>) =>
  db
    .selectFrom('payments')
    .select('userId')
    .where('userId', '=', bind('userId'))
    .where('status', '<>', sql.lit('paid'))
    .limit(sql.lit(1)),
);

/** Ends the locked user's card holds that conflict with `slot`, which they reserve without a card. */
export async function replaceCardHolds(
  transaction: Transaction,
  userId: string,
  slot: ReplacingSlot,
): Promise<void> {
  // Every hold has an unpaid checkout, so one statement usually rules out holds of every kind.
  const { rows } = await selectUnpaidCheckout(transaction.db, { userId });
  if (rows.length > 0) await transaction.emitEvent('holdsSuperseded', { userId, slot });
}
