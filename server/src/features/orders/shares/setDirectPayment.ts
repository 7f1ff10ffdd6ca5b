import type { Order } from '@padel/core/contract/orderViews.ts';
import { computeShares, findSeatShare } from '@padel/core/domain/billing/shares.ts';
import type { Context } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import type { SessionUser } from '../../../http/defineRoute.ts';
import { lockActingUser } from '../../users/locks.ts';
import { getOrder } from '../getOrder.ts';
import { lockSharedOrder } from './sharePayments.ts';
import { notifyAboutShare } from './shareReturns.ts';
import { completeShare, storeShare, updateShares } from './writeShares.ts';

/** Records that a player paid the booker, who then owes the club that share. */
export async function setDirectPayment(
  context: Context,
  user: SessionUser,
  { orderId, occupantId }: { orderId: string; occupantId: string },
  isPaidDirectly: boolean,
): Promise<Order> {
  await runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, user.id);
    const order = await lockSharedOrder(transaction, orderId);
    if (order.userId !== user.id) throw createNotFoundError('orderId');
    const share = findSeatShare(computeShares(order, transaction.now), occupantId);
    if (!order.seating || !share || share.isBooker) throw createNotFoundError('occupantId');
    if (share.isPaidDirectly === isPaidDirectly) return;
    if (isPaidDirectly && share.unpaidTetri === 0) throw new ApiError('share_already_paid');

    await updateShares(transaction, order, [await storeShare(transaction, order, share)], {
      isPaidDirectly,
    });
    await completeShare(transaction, orderId, occupantId, user.id);
    const holder = { userId: share.userId, matchId: order.seating.matchId };
    const type = isPaidDirectly ? 'matches.shareMarkedPaid' : 'matches.shareMarkedUnpaid';
    await notifyAboutShare(transaction, order, holder, { type, actorId: user.id });
  });
  return getOrder(context, user, orderId);
}
