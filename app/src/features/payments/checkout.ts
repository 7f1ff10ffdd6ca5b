import type { Payment } from '@padel/core/contract/payments.ts';
import { atom, useAtomValue } from 'jotai';
import { openCheckout } from '../../platform/links';
import { getTelegramClient } from '../../platform/telegram';
import { store } from '../../state/store';

/** The order, or the match of the share, whose checkout the user last visited. Its screen reports a pending or failed payment. */
export const checkoutOrderIdAtom = atom<string | null>(null);

type PayableOrder = Readonly<{ id: string; payment: Payment | null }>;

/** Whether the user has visited the checkout of `order`, and the bank has not yet reported its outcome. */
export function useIsCheckingPayment({ id, payment }: PayableOrder): boolean {
  return useAtomValue(checkoutOrderIdAtom) === id && Boolean(payment?.checkoutUrl);
}

export async function openOrderCheckout({ id, payment }: PayableOrder): Promise<void> {
  if (!payment?.checkoutUrl) return;
  store.set(checkoutOrderIdAtom, id);
  await openCheckout(payment.checkoutUrl);
}

/** Opens the checkout that a request has created. Telegram opens links only from a tap, so there a button does. */
export async function startCheckout(order: PayableOrder): Promise<void> {
  if (!getTelegramClient()) await openOrderCheckout(order);
}
