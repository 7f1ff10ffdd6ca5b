import type { Order } from '@padel/core/contract/orderViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { CARD_HOLD_MINUTES } from '@padel/core/domain/cancellation.ts';
import { addMinutes, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { deriveOrderStatus, findExpiryReason } from '@padel/core/domain/orders.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { CardPayment } from '../../events.ts';
import { ApiError, assertNoRefusal } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { recordPayment, recordReturn } from '../ledger/transfers.ts';
import {
  hasOpenCheckout,
  insertPendingPayment,
  openCheckout,
  requirePaymentProvider,
} from '../payments/checkout.ts';
import { findMethodChangeRefusal } from './bookerStanding.ts';
import { cancelOrderIfExpired, cancelOrder } from './cancelOrder.ts';
import { getOrder } from './getOrder.ts';
import { lockOrderForPayment, lockOwnOrder, restoreHold, submitHold } from './holds.ts';
import { notifyCustomer } from './notifyCustomer.ts';
import {
  getOrderRow,
  hasOrderId,
  lockOrders,
  publishOrderUpdate,
  updateOrder,
} from './orderRows.ts';
import { getSharedOrder } from './shares/readShares.ts';
import { enterCapturedShare, lockOwnShare } from './shares/sharePayments.ts';

export type PaymentRequest = RouteBody<'POST /orders/:orderId/payments'> & { orderId: string };

/** The bank opens no shorter checkout. A payment after the hold's end restores it or is refunded. */
const MIN_CHECKOUT_MINUTES = 3;

/** Applies the clock and a capture to the state of the locked `order`. */
async function advancePaidOrder(transaction: Transaction, order: OrderRow): Promise<void> {
  if (order.submittedAt) {
    await cancelOrderIfExpired(transaction, order);
    return;
  }
  if (await submitHold(transaction, order)) return;
  if (order.status === 'held')
    await cancelOrder(transaction, order, { reason: 'hold_expired', actorId: null });
  await restoreHold(transaction, await getOrderRow(transaction.db, order.id));
}

/** Enters the customer's captured payment in the ledger, and refunds it in full unless that much is still due. */
async function confirmPaidOrder(
  transaction: Transaction,
  { id: paymentId, orderId, payerId, amountTetri }: CardPayment,
): Promise<void> {
  const { db } = transaction;
  await advancePaidOrder(
    transaction,
    await lockOrderForPayment(transaction, await getOrderRow(db, orderId)),
  );
  const order = await getOrderRow(db, orderId);
  const payment = {
    paymentId,
    payerId,
    amountTetri,
    method: 'card',
    receivedBy: 'operator',
  } as const;
  const fullReturn = await recordPayment(transaction, order, payment, payerId);
  publishOrderUpdate(transaction, order);
  if (amountTetri <= order.dueTetri) return;

  await recordReturn(transaction, order, fullReturn, null);
  await notifyCustomer(
    transaction,
    { ...order, userId: payerId },
    {
      type: order.submittedAt ? 'bookings.paymentNotDue' : 'bookings.latePaymentRefunded',
      params: { refundTetri: amountTetri },
    },
  );
}

export function enterCapturedPayment(
  transaction: Transaction,
  payment: CardPayment,
): Promise<void> {
  return (payment.shareId ? enterCapturedShare : confirmPaidOrder)(transaction, payment);
}

/** Ends a hold whose first checkout never opened: its booker got an error, and does not know of it. */
export async function releaseUnopenedHold(
  transaction: Transaction,
  { id, orderId }: CardPayment,
): Promise<void> {
  const isOnlyPayment = sql`not exists (select from payments where order_id = orders.id and id <> ${id})`;
  const [hold] = await lockOrders(
    transaction,
    sql`${hasOrderId(orderId)} and status = 'held' and ${isOnlyPayment}`,
  );
  if (hold) await cancelOrder(transaction, hold, { reason: 'payment_failed', actorId: null });
}

async function lockAmountDue(transaction: Transaction, userId: string, orderId: string) {
  const { now } = transaction;
  const order = await lockOwnOrder(transaction, userId, orderId);
  if (!order.submittedAt && deriveOrderStatus(order, now).status !== 'held')
    throw new ApiError('hold_ended');
  if (order.dueTetri <= 0 || findExpiryReason(order, now)) throw new ApiError('nothing_due');
  return { order, shareId: null, dueTetri: order.dueTetri };
}

/** Opens a checkout for the amount due or the caller's share. It neither extends a running hold nor replaces another. */
export async function payByCard(
  context: Context,
  user: SessionUser,
  { orderId, scope, expectedAmountTetri }: PaymentRequest,
  idempotency?: IdempotentRequest,
): Promise<Order> {
  requirePaymentProvider(context);
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    const { now } = transaction;
    const lockScope = scope === 'share' ? lockOwnShare : lockAmountDue;
    const { order, shareId, dueTetri } = await lockScope(transaction, user.id, orderId);
    if (dueTetri !== expectedAmountTetri) throw new ApiError('amount_due_changed', { dueTetri });

    const payment = { orderId, shareId, payerId: user.id, amountTetri: dueTetri };
    if (await hasOpenCheckout(transaction, payment)) return;
    const holdEnd = order.status === 'held' && order.holdExpiresAt;
    const remainingMinutes = holdEnd
      ? getDurationMinutes({ startsAt: now, endsAt: holdEnd })
      : CARD_HOLD_MINUTES;
    const expiresAt = addMinutes(now, Math.max(MIN_CHECKOUT_MINUTES, remainingMinutes));
    await insertPendingPayment(transaction, { ...payment, expiresAt });
    publishOrderUpdate(transaction, order);
  });
  const seating = scope === 'share' ? (await getSharedOrder(context.db, orderId)).seating : null;
  if (scope === 'all') await openCheckout(context, orderId, user.language);
  if (seating)
    await openCheckout(context, orderId, user.language, {
      payerId: user.id,
      matchId: seating.matchId,
    });
  return getOrder(context, user, orderId);
}

/** Submits the locked card hold of `userId` with another `paymentMethod`. */
export async function submitHoldWithoutCard(
  transaction: Transaction,
  hold: OrderRow,
  userId: string,
  paymentMethod: 'cash' | 'credit',
): Promise<void> {
  const club = await getActiveClub(transaction.db, hold.clubId);
  assertNoRefusal(
    await findMethodChangeRefusal(transaction, club, hold, { userId, paymentMethod }),
  );
  await updateOrder(transaction, hold, { paymentMethod });
  if (!(await submitHold(transaction, hold))) throw new ApiError('hold_ended');
}

/** Replaces the card hold with payment at the club. An order that is already submitted is left unchanged. */
export async function confirmOrderWithoutCard(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<Order> {
  await runTransaction(context, async (transaction) => {
    const order = await lockOwnOrder(transaction, user.id, orderId);
    if (!order.submittedAt) await submitHoldWithoutCard(transaction, order, user.id, 'cash');
  });
  return getOrder(context, user, orderId);
}
