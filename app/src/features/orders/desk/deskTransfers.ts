import type { DeskAmount, Order } from '@padel/core/contract/orders.ts';
import { returnsAutomatically } from '@padel/core/domain/billing/ledger.ts';
import { DESK_PAYMENT_METHODS } from '@padel/core/enums.ts';
import { sumReturnsByRoute } from '@padel/core/i18n/cancellations.ts';

export const DESK_TRANSFER_ROUTES = {
  payment: 'POST /clubs/:clubId/orders/:orderId/desk-payments',
  return: 'POST /clubs/:clubId/orders/:orderId/desk-returns',
} as const;

/** The largest amount that the desk can take or return by one method. */
export type DeskTransfer = DeskAmount & { direction: keyof typeof DESK_TRANSFER_ROUTES };

/** What is due can be paid by any method. Money returns only by the method that it came by. */
export function listDeskTransfers({ status, dueTetri, pendingReturns }: Order): DeskTransfer[] {
  if (status === 'held') return [];
  if (dueTetri > 0)
    return DESK_PAYMENT_METHODS.map((method) => ({
      direction: 'payment',
      method,
      amountTetri: dueTetri,
    }));
  return sumReturnsByRoute(pendingReturns).flatMap(({ route, amountTetri }) =>
    returnsAutomatically(route) || route === 'coach'
      ? []
      : { direction: 'return', method: route, amountTetri },
  );
}
