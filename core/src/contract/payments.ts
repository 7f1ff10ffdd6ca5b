import { type } from 'arktype';
import type { ErrorTable } from './route.ts';

export const Payment = type({
  id: 'string',
  status: "'pending' | 'paid' | 'failed' | 'refund_pending' | 'refunded'",
  amountTetri: 'number',
  /** Set while the payment is pending. */
  checkoutUrl: 'string | null',
});
export type Payment = typeof Payment.infer;

export const paymentErrors = {
  price_changed: 409,
  card_payments_disabled: 422,
  card_payment_unavailable: 503,
} as const satisfies ErrorTable;
