import type { Payment } from '@padel/core/contract/payments.ts';
import { openCheckout } from '../../platform/links';
import { getTelegramClient } from '../../platform/telegram';

/** Opens a new hold's checkout. Telegram opens links only from a tap, so there the hold's button does. */
export async function startCheckout(payment: Payment | null): Promise<void> {
  if (payment?.checkoutUrl && !getTelegramClient()) await openCheckout(payment.checkoutUrl);
}
