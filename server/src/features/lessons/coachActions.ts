import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { ProviderCancellation } from '@padel/core/contract/orders.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { lockActingCoach } from '../coaches/locks.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { isReversible } from '../ledger/transfers.ts';
import { cancelOrder, setNoShow } from '../orders/cancelOrder.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { isPayableTo, publishOrderUpdate, updateOrder } from '../orders/orderRows.ts';
import { correctTransfer, takePayment } from '../orders/payeeActions.ts';
import { extendLessonCourt } from './lessonCourts.ts';
import { getLessonRow, lockLessonOrder } from './lessonState.ts';
import { getTaughtLesson } from './readLessons.ts';

type LessonReference = { coachId: string; lessonId: string };

async function changeTaughtLesson(
  context: Context,
  { coachId, lessonId }: LessonReference,
  applyChange: (transaction: Transaction, order: OrderRow) => Promise<unknown>,
): Promise<TaughtLesson> {
  await runTransaction(context, async (transaction) => {
    await lockActingCoach(transaction, coachId);
    await applyChange(
      transaction,
      await lockLessonOrder(transaction, lessonId, isPayableTo('coach', coachId)),
    );
  });
  return getTaughtLesson(context, coachId, lessonId);
}

export function acceptLesson(context: Context, reference: LessonReference): Promise<TaughtLesson> {
  return changeTaughtLesson(context, reference, async (transaction, order) => {
    if (order.status === 'confirmed') return;
    const isOpen = deriveOrderStatus(order, transaction.now).status === 'requested';
    const lesson = await getLessonRow(transaction.db, order.id);
    if (!isOpen || !(await extendLessonCourt(transaction, lesson, null)))
      throw new ApiError('lesson_request_closed');
    await updateOrder(transaction, order, { status: 'confirmed', holdExpiresAt: null });
    await notifyCustomer(transaction, order, {
      type: 'lessons.confirmed',
      actorId: reference.coachId,
    });
  });
}

export function cancelTaughtLesson(
  context: Context,
  reference: LessonReference,
  { isCustomerRequest, ...expectations }: ProviderCancellation,
): Promise<TaughtLesson> {
  return changeTaughtLesson(context, reference, (transaction, order) => {
    if (deriveOrderStatus(order, transaction.now).status === 'completed')
      throw new ApiError('lesson_finished');
    const coachReason = order.status === 'requested' ? 'declined' : 'coach';
    const reason = isCustomerRequest ? 'player' : coachReason;
    return cancelOrder(transaction, order, { ...expectations, reason, actorId: reference.coachId });
  });
}

/** Records the amount due as cash that the coach has taken, or reverses the cash that they recorded. */
export function setCashPayment(
  context: Context,
  reference: LessonReference,
  { isPaidInCash, expectedAmountTetri }: RouteBody<'PUT /me/coach/lessons/:lessonId/cash-payment'>,
): Promise<TaughtLesson> {
  const coach = { payee: 'coach', actorId: reference.coachId } as const;
  return changeTaughtLesson(context, reference, async (transaction, order) => {
    publishOrderUpdate(transaction, order);
    const { entries } = await getLedger(transaction.db, order.id);
    const ownPayments = entries.filter(
      ({ kind, receivedBy, transferId }) =>
        kind === 'payment' && receivedBy === 'coach' && isReversible(entries, transferId),
    );
    if (!isPaidInCash) {
      for (const { transferId } of ownPayments)
        await correctTransfer(transaction, order, coach, { transferId });
    } else if (order.status === 'confirmed' && order.dueTetri > 0) {
      const { dueTetri } = order;
      if (dueTetri !== (expectedAmountTetri ?? dueTetri))
        throw new ApiError('amount_due_changed', { dueTetri });
      await takePayment(transaction, order, coach, { amountTetri: dueTetri, method: 'cash' });
    } else if (ownPayments.length === 0) throw new ApiError('lesson_not_payable');
  });
}

export function setLessonNoShow(
  context: Context,
  reference: LessonReference,
  isNoShow: boolean,
): Promise<TaughtLesson> {
  const actorId = reference.coachId;
  return changeTaughtLesson(context, reference, async (transaction, order) => {
    if (order.isNoShow === isNoShow) return;
    await setNoShow(transaction, order, isNoShow, actorId);
    const { feeTetri, dueTetri } = computeBalance(await getLedger(transaction.db, order.id));
    if (feeTetri > 0) transaction.recordEffect({ type: 'paymentKept', params: { feeTetri } });
    if (dueTetri > 0) transaction.recordEffect({ type: 'amountDue', params: { dueTetri } });
    await notifyCustomer(transaction, order, {
      type: isNoShow ? 'lessons.markedNoShow' : 'lessons.noShowRemoved',
      actorId,
      params: { balanceTetri: dueTetri },
    });
  });
}
