import type { Payment } from '../contract/payments.ts';

/** Returns the amount that was captured and is not being refunded, in tetri. */
export function getCardPaidTetri({ payment }: { payment: Payment | null }): number {
  return payment?.status === 'paid' ? payment.amountTetri : 0;
}
