import type { DeskAmount, DeskPayment } from '@padel/core/contract/orders.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import { type PaymentSource, returnsAutomatically } from '@padel/core/domain/billing/ledger.ts';
import { DESK_PAYMENT_METHODS } from '@padel/core/enums.ts';
import { sumReturnsByRoute } from '@padel/core/i18n/cancellations.ts';
import type { TFunction } from 'i18next';
import type { PayerSelection } from './usePayerSelection';

export const DESK_TRANSFER_ROUTES = {
  payment: 'POST /clubs/:clubId/orders/:orderId/desk-payments',
  return: 'POST /clubs/:clubId/orders/:orderId/desk-returns',
} as const;

/** The amount that the desk takes or returns in one press, by one method. */
export type DeskTransfer =
  | (DeskPayment & { direction: 'payment'; occupantIds?: string[] })
  | (DeskAmount & { direction: 'return' });

export function describeDeskTransfer(
  t: TFunction,
  { direction, method, amountTetri }: DeskTransfer,
): string {
  return direction === 'payment'
    ? t(`desk.payment.${method}`, { amountTetri })
    : t(`desk.return.${method}`, { amountTetri });
}

/** Returns the ways in which a customer with `creditTetri` can pay at the desk. */
export function listPaymentMethods(creditTetri = 0): readonly DeskPayment['method'][] {
  return creditTetri > 0 ? [...DESK_PAYMENT_METHODS, 'credit'] : DESK_PAYMENT_METHODS;
}

/** Whether the club's staff must hand this money back. */
export function isDeskReturn({
  receivedBy,
  method,
}: Pick<PaymentSource, 'receivedBy' | 'method'>): boolean {
  return receivedBy === 'club' && !returnsAutomatically(method);
}

/** Money returns only by the method that it came by. */
export function listDeskReturns(pendingReturns: Order['pendingReturns']) {
  return sumReturnsByRoute(pendingReturns).flatMap(({ route, amountTetri }) =>
    returnsAutomatically(route) || route === 'coach'
      ? []
      : ({ direction: 'return', method: route, amountTetri } as const),
  );
}

/** What is due, or else `selectedPayment`, can be paid by any method. Credit pays only for the customer. */
export function listDeskTransfers(
  order: Order,
  creditTetri = 0,
  selectedPayment?: PayerSelection['payment'],
): DeskTransfer[] {
  const { status, dueTetri, pendingReturns } = order;
  if (status === 'held') return [];
  if (dueTetri <= 0 && !selectedPayment?.amountTetri) return listDeskReturns(pendingReturns);
  const usableCreditTetri = Math.min(creditTetri, order.creditPayableTetri);
  return listPaymentMethods(usableCreditTetri).map((method) => ({
    direction: 'payment',
    method,
    ...(method === 'credit'
      ? { amountTetri: usableCreditTetri }
      : (selectedPayment ?? { amountTetri: dueTetri })),
  }));
}
