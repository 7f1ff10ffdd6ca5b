import type { DeskAmount, Order } from '@padel/core/contract/orders.ts';
import { DESK_PAYMENT_METHODS } from '@padel/core/enums.ts';
import { sumReturnsByRoute } from '../../../components/orderText';

export const SETTLEMENT_ROUTES = {
  payment: 'POST /clubs/:clubId/orders/:orderId/desk-payments',
  return: 'POST /clubs/:clubId/orders/:orderId/desk-returns',
} as const;

/** The largest amount that the desk can take or return by one method. */
export type Settlement = DeskAmount & { direction: keyof typeof SETTLEMENT_ROUTES };

/** What is due can be paid by any method. Money returns only by the method that it came by. */
export function listSettlements({ status, dueTetri, pendingReturns }: Order): Settlement[] {
  if (status === 'held') return [];
  if (dueTetri > 0)
    return DESK_PAYMENT_METHODS.map((method) => ({
      direction: 'payment',
      method,
      amountTetri: dueTetri,
    }));
  return sumReturnsByRoute(pendingReturns).flatMap(({ route, amountTetri }) =>
    route === 'card' || route === 'coach'
      ? []
      : { direction: 'return', method: route, amountTetri },
  );
}
