import type { CancellationExpectations } from '@padel/core/contract/orders.ts';
import {
  type FeeTerms,
  planCancellationCharges,
  planRestorationCharges,
  previewCancellation,
} from '@padel/core/domain/billing/fees.ts';
import {
  returnsAutomatically,
  sumAmounts,
  sumReduction,
} from '@padel/core/domain/billing/ledger.ts';
import { isCustomerMoney } from '@padel/core/domain/billing/payments.ts';
import { isCancellationFree, isRestorable } from '@padel/core/domain/cancellation.ts';
import {
  type CancellationReason,
  findExpiryReason,
  isSaleKind,
} from '@padel/core/domain/orders.ts';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { CancellationAmounts, OrderCancellation, OrderRow } from '../../orderHandlers.ts';
import { withdrawPurchasedCredit } from '../ledger/creditMovements.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { refundOverpayment } from '../ledger/transfers.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { releaseReservations } from '../reservations/writeReservations.ts';
import { buildProductsSubject, notifyCustomer } from './notifyCustomer.ts';
import { logOrderEvent } from './orderEvents.ts';
import { updateOrder } from './orderRows.ts';
import { recordCancellationEffect } from './recordCancellationEffect.ts';
import { releaseShares } from './shares/writeShares.ts';

export function getFeeTerms(order: OrderRow, reason: CancellationReason, now: Date): FeeTerms {
  return { ...order, isFree: reason !== 'player' || isCancellationFree(order, now) };
}

function getCancellationAction({ kind }: OrderRow, { isFree }: FeeTerms) {
  if (isSaleKind(kind)) return 'saleCancelled';
  return isFree ? 'cancelled' : 'cancelledLate';
}

export type CancellationRequest = OrderCancellation &
  CancellationExpectations &
  Readonly<{
    /** Set by a caller that sends one message for several orders. */
    isSilent?: boolean;
  }>;

/**
 * Cancels the locked `order`: frees what it holds, replaces its price with any fee, returns card
 * money and credit, and notifies. Returns `undefined` if it was already cancelled.
 */
export async function cancelOrder(
  transaction: Transaction,
  order: OrderRow,
  request: CancellationRequest,
): Promise<CancellationAmounts | undefined> {
  const { db, now } = transaction;
  const { reason, actorId } = request;
  const cancellation = { cancellationReason: reason, cancelledAt: now, cancelledBy: actorId };
  if (order.status === 'cancelled') {
    // The new reason keeps a late payment from restoring an expired hold.
    if (isRestorable(order)) await updateOrder(transaction, order, cancellation);
    return undefined;
  }

  const ledger = await getLedger(db, order.id);
  const terms = getFeeTerms(order, reason, now);
  const { feeTetri, dueTetri, returns: allReturns } = previewCancellation(ledger, terms);
  const returns = allReturns.filter(isCustomerMoney);
  if (request.isRefundExpected && !terms.isFree) throw new ApiError('free_cancellation_ended');
  if (feeTetri !== (request.expectedFeeTetri ?? feeTetri))
    throw new ApiError('cancellation_fee_changed', { feeTetri });

  // The booker may not see how the other players paid.
  const visibleReturns = actorId === order.userId ? returns : allReturns;
  // A checkout that its own customer abandons was never a booking.
  if (actorId && (order.status !== 'held' || actorId !== order.userId))
    await recordCancellationEffect(
      transaction,
      order,
      { feeTetri, dueTetri, returns: visibleReturns },
      actorId,
    );
  const handler = transaction.orderHandlers[order.kind];
  const shareReturns = await releaseShares(transaction, { ...order, ...ledger }, actorId);
  await updateOrder(transaction, order, {
    ...cancellation,
    status: 'cancelled',
    holdExpiresAt: null,
  });
  const charges = planCancellationCharges(ledger, 'cancellation_fee', terms);
  await addCharges(transaction, order, charges, actorId);
  if (order.submittedAt) {
    const action = getCancellationAction(order, terms);
    logOrderEvent(transaction, order, actorId, { action, reductionTetri: sumReduction(charges) });
  }
  const returnsInPerson = returns.filter(({ method }) => !returnsAutomatically(method));
  const amounts = {
    refundTetri: 0,
    creditReturnTetri: 0,
    ...(returns.length > 0 && (await refundOverpayment(transaction, order, actorId))),
    balanceTetri: dueTetri - sumAmounts(returnsInPerson),
  };
  if (order.kind === 'credit_purchase') await withdrawPurchasedCredit(transaction, order, actorId);
  await releaseReservations(transaction, order.id, actorId);
  await handler?.releaseReservation(transaction, order, { ...request, shareReturns });

  if (ledger.charges.some(({ kind }) => kind === 'product'))
    await discardHeldNotifications(transaction, buildProductsSubject(order.id), {});
  if (!request.isSilent)
    await handler?.announceCancellation(transaction, order, { reason, actorId, ...amounts });
  const isOnCustomerBehalf = reason === 'player' && actorId !== order.userId;
  if (isOnCustomerBehalf && !request.isSilent) {
    const type =
      feeTetri > 0 ? 'bookings.cancelledOnRequestWithFee' : 'bookings.cancelledOnRequest';
    await notifyCustomer(transaction, order, { type, actorId, params: { feeTetri, ...amounts } });
  }
  return amounts;
}

/** Cancels the locked `order` if its hold or request has expired, and returns whether it had. */
export async function cancelOrderIfExpired(
  transaction: Transaction,
  order: OrderRow,
): Promise<boolean> {
  const reason = findExpiryReason(order, transaction.now);
  if (reason) await cancelOrder(transaction, order, { reason, actorId: null });
  return reason !== undefined;
}

/** A no-show costs what a late cancellation does. Removing the mark makes the price due again. Returns the new charges. */
export async function applyNoShow(
  transaction: Transaction,
  order: OrderRow,
  isNoShow: boolean,
  actorId: string,
) {
  if (order.status !== 'confirmed') throw new ApiError('booking_not_confirmed');
  if (order.startsAt > transaction.now) throw new ApiError('booking_not_started');
  const ledger = await getLedger(transaction.db, order.id);
  const charges = isNoShow
    ? planCancellationCharges(ledger, 'no_show_fee', { ...order, isFree: false })
    : planRestorationCharges(ledger);
  await updateOrder(transaction, order, { isNoShow });
  await addCharges(transaction, order, charges, actorId);
  return charges;
}

/** Like `applyNoShow`, but also logs the change in the order's history and the shift. */
export async function setNoShow(
  transaction: Transaction,
  order: OrderRow,
  isNoShow: boolean,
  actorId: string,
): Promise<void> {
  const charges = await applyNoShow(transaction, order, isNoShow, actorId);
  if (isNoShow && !order.isNoShow) {
    const reductionTetri = sumReduction(charges);
    logOrderEvent(transaction, order, actorId, { action: 'noShowMarked', reductionTetri });
  }
  if (!isNoShow && order.isNoShow)
    logOrderEvent(transaction, order, actorId, { action: 'noShowCleared' });
}
