import type { Payment } from '@padel/core/contract/payments.ts';
import { type RawBuilder, sql } from 'kysely';

/** A subquery for the payment of the booking or lesson whose id is in `subjectColumn`. */
export function selectPayment(subjectColumn: string): RawBuilder<Payment | null> {
  return sql`(
    select json_build_object(
      'id', payments.id,
      'amountTetri', payments.amount_tetri,
      'checkoutUrl', case when payments.status = 'pending' then payments.checkout_url end,
      'status', case
        when refunds.completed_at is not null then 'refunded'
        when refunds.payment_id is not null then 'refund_pending'
        else payments.status
      end)
    from payments left join refunds on refunds.payment_id = payments.id
    where payments.subject_id = ${sql.ref(subjectColumn)})`;
}
