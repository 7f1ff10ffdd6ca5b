import type { Payment } from '@padel/core/contract/payments.ts';
import { type Expression, type RawBuilder, sql } from 'kysely';

const PAYMENT_STATUS = sql`coalesce((
  select case
    when bool_or(completed_at is null) then 'refund_pending'
    when sum(refunds.amount_tetri) = payments.amount_tetri then 'refunded' end
  from refunds where payment_id = payments.id), payments.status)`;

type LatestPayment = Payment & { payerId: string; expiresAt: string };

/** Selects the latest card payment of the query's row of `orders` that matches `condition`. */
export function selectLatestPayment(
  condition: Expression<unknown>,
): RawBuilder<LatestPayment | null> {
  return sql`(
    select json_build_object(
      'id', payments.id, 'amountTetri', payments.amount_tetri, 'status', ${PAYMENT_STATUS},
      'checkoutUrl', case when payments.status = 'pending' then checkout_url end,
      'payerId', payer_id, 'expiresAt', expires_at)
    from payments where order_id = orders.id and ${condition} order by sequence_number desc limit 1)`;
}

/** The customer's latest card payment. */
export const LATEST_PAYMENT = selectLatestPayment(sql`share_id is null`);
