import { isRestorable } from '@padel/core/domain/cancellation.ts';
import type { Transaction } from '../../context.ts';
import type { CancellationAmounts, OrderCancellation, OrderRow } from '../../orderHandlers.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';

/** To the coach, a student's lessons with one start are one subject, however often it is booked again. */
function getCoachSubject({ coachId, customerId, startsAt }: OrderRow): string {
  return `lesson:${coachId}:${customerId}:${startsAt.toISOString()}`;
}

/** Sends nothing about a lesson that never reached the coach. */
export async function notifyCoach(
  transaction: Transaction,
  order: OrderRow,
  message: SubjectMessage,
): Promise<void> {
  if (!order.submittedAt) return;
  const path = `/coach/lessons/${order.id}`;
  const subject = getCoachSubject(order);
  await notifyAboutSubject(
    transaction,
    [order.coachId],
    { ...order, path },
    { ...message, subject },
  );
}

export function announceLesson(transaction: Transaction, order: OrderRow): Promise<void> {
  const type = order.status === 'requested' ? 'lessons.requested' : 'lessons.booked';
  return notifyCoach(transaction, order, { type, actorId: order.userId });
}

export async function announceLessonCancellation(
  transaction: Transaction,
  order: OrderRow,
  { reason, actorId, ...params }: OrderCancellation & CancellationAmounts,
): Promise<void> {
  if (reason === 'player')
    return notifyCoach(transaction, order, { type: 'lessons.cancelledByStudent', actorId });
  if (reason === 'hold_replaced' || isRestorable({ cancellationReason: reason })) return;
  const type =
    reason === 'declined' || reason === 'request_expired'
      ? 'lessons.notAccepted'
      : 'lessons.cancelled';
  await notifyCustomer(transaction, order, {
    type: params.refundTetri > 0 ? `${type}WithRefund` : type,
    actorId,
    params,
  });
  if (reason === 'club' || reason === 'account_suspended')
    await notifyCoach(transaction, order, { type, actorId });
  else if (reason === 'request_expired')
    await notifyCoach(transaction, order, { type: 'lessons.requestExpired' });
  else if (order.submittedAt)
    await discardHeldNotifications(transaction, getCoachSubject(order), {});
}
