import type { CashPayment, TaughtLesson } from '@padel/core/contract/lessons.ts';
import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { lockActingCoach } from '../coaches/locks.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { isPayableTo, publishOrderUpdate, updateOrder } from '../orders/orderRows.ts';
import type { PayeeActor } from '../orders/payeeActions.ts';
import { setCoachCash, setStudentNoShow } from './coachOrderChanges.ts';
import { extendLessonCourt } from './lessonCourts.ts';
import { getLessonRow, lockLessonOrder } from './lessonState.ts';
import { getTaughtLesson } from './readLessons.ts';

type LessonReference = { coachId: string; lessonId: string };

async function changeTaughtLesson(
  context: Context,
  { coachId, lessonId }: LessonReference,
  applyChange: (transaction: Transaction, order: OrderRow, coach: PayeeActor) => Promise<unknown>,
): Promise<TaughtLesson> {
  await runTransaction(context, async (transaction) => {
    await lockActingCoach(transaction, coachId);
    const order = await lockLessonOrder(transaction, lessonId, isPayableTo('coach', coachId));
    await applyChange(transaction, order, { payee: 'coach', actorId: coachId });
    publishOrderUpdate(transaction, order);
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

export function setCashPayment(
  context: Context,
  reference: LessonReference,
  payment: CashPayment,
): Promise<TaughtLesson> {
  return changeTaughtLesson(context, reference, (transaction, order, coach) =>
    setCoachCash(transaction, order, coach, payment),
  );
}

export function setLessonNoShow(
  context: Context,
  reference: LessonReference,
  isNoShow: boolean,
): Promise<TaughtLesson> {
  return changeTaughtLesson(context, reference, (transaction, order, coach) =>
    setStudentNoShow(transaction, order, coach, isNoShow),
  );
}
