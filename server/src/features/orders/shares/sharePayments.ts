import { randomUUID } from 'node:crypto';
import type { DeskAmount } from '@padel/core/contract/orders.ts';
import { computeShares, findSeatShare, getDeskAmount } from '@padel/core/domain/billing/shares.ts';
import type { Transaction } from '../../../context.ts';
import type { CardPayment } from '../../../events.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { recordPayment, recordReturn } from '../../ledger/transfers.ts';
import { lockActingUser } from '../../users/locks.ts';
import { hasOrderId, lockOrderIds, publishOrderUpdate } from '../orderRows.ts';
import { getSharedOrder, isShareHolder, type SharedOrder } from './readShares.ts';
import { notifyAboutShare } from './shareReturns.ts';
import { completeShare, storeShare } from './writeShares.ts';

export async function lockSharedOrder(
  transaction: Transaction,
  orderId: string,
): Promise<SharedOrder> {
  await lockOrderIds(transaction, hasOrderId(orderId));
  return getSharedOrder(transaction.db, orderId);
}

/** Locks the user and the order, and returns what they can pay of their share. The booker's has no `shareId`. */
export async function lockOwnShare(transaction: Transaction, userId: string, orderId: string) {
  await lockActingUser(transaction, userId);
  const order = await lockSharedOrder(transaction, orderId);
  if (order.userId !== userId && !isShareHolder(order, userId))
    throw createNotFoundError('orderId');
  const share = findSeatShare(computeShares(order, transaction.now), userId);
  if (!share?.unpaidTetri) throw new ApiError('nothing_due');
  if (share.payableTetri === 0) throw new ApiError('share_not_payable');
  const shareId = share.isBooker ? null : await storeShare(transaction, order, share);
  return { order, shareId, dueTetri: share.payableTetri };
}

/** Follows a payment of a share in the app. The booker is told once all of it is paid. */
export async function completeOwnShare(
  transaction: Transaction,
  order: SharedOrder,
  payerId: string,
): Promise<void> {
  if (!order.seating || !(await completeShare(transaction, order.id, payerId, payerId))) return;
  const booker = { userId: order.userId, matchId: order.seating.matchId };
  await notifyAboutShare(transaction, order, booker, {
    type: 'matches.sharePaid',
    actorId: payerId,
  });
}

/** Enters the capture of another player's share, and refunds it in full unless that much is still payable. */
export async function enterCapturedShare(
  transaction: Transaction,
  { id: paymentId, orderId, payerId, shareId, amountTetri }: CardPayment,
): Promise<void> {
  const order = await lockSharedOrder(transaction, orderId);
  const share = computeShares(order, transaction.now).find(({ id }) => id === shareId);
  const payment = {
    paymentId,
    payerId,
    shareId,
    amountTetri,
    method: 'card',
    receivedBy: 'operator',
  } as const;
  const fullReturn = await recordPayment(transaction, order, payment, payerId);
  publishOrderUpdate(transaction, order);
  if (share && amountTetri <= share.payableTetri) {
    await completeOwnShare(transaction, order, payerId);
    return;
  }
  await recordReturn(transaction, order, fullReturn, null);
  for (const holder of order.shares.filter(({ id }) => id === shareId))
    await notifyAboutShare(transaction, order, holder, {
      type: 'bookings.paymentNotDue',
      params: { refundTetri: amountTetri },
    });
}

/** Records at the desk all that is unpaid of one share of the locked order, and returns that amount. */
export async function takeShare(
  transaction: Transaction,
  orderId: string,
  { occupantId, method }: Pick<DeskAmount, 'method'> & { occupantId: string },
  actorId: string,
): Promise<number> {
  const order = await getSharedOrder(transaction.db, orderId);
  const share = findSeatShare(computeShares(order, transaction.now), occupantId);
  if (share?.unpaidTetri === 0) throw new ApiError('share_already_paid');
  const amountTetri = share && getDeskAmount(share);
  if (!share || !amountTetri) throw new ApiError('share_not_payable');
  const shareId = share.isBooker ? null : await storeShare(transaction, order, share);
  const payment = {
    paymentId: randomUUID(),
    payerId: null,
    shareId,
    amountTetri,
    method,
    receivedBy: 'club',
  } as const;
  await recordPayment(transaction, order, payment, actorId);
  if (shareId) await completeShare(transaction, orderId, occupantId, actorId);
  return amountTetri;
}
