import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { type RawBuilder, sql } from 'kysely';
import type { Operand } from '../../database/expressions.ts';

/** The minutes until `payerId` may start another card checkout, or null if they may now. */
export function selectCheckoutWaitMinutes(
  payerId: Operand<string>,
  now: Operand<Date>,
): RawBuilder<number | null> {
  const hourAgo = sql`(${now}::timestamptz - interval '1 hour')`;
  return sql`(select ceil(date_part('epoch', created_at - ${hourAgo}) / 60) from payments
    where payer_id = ${payerId} and created_at > ${hourAgo}
    order by created_at desc offset ${sql.lit(ACCOUNT_LIMITS.checkoutsPerHour - 1)} limit 1)`;
}
