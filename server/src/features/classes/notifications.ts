import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import type { Transaction } from '../../context.ts';
import type { CancellationAmounts, OrderCancellation, OrderRow } from '../../orderHandlers.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { selectOrders } from '../orders/orderRows.ts';
import { hasSeatIn } from './seats.ts';

/** Notifies the coach and the confirmed students of the class `order`, each with a link to their own screen. */
export async function notifyClass(
  transaction: Transaction,
  order: OrderRow,
  message: SubjectMessage,
): Promise<void> {
  const enrollments = await selectOrders(transaction.db)
    .where(hasSeatIn(order.id))
    .where('orders.status', '=', 'confirmed')
    .execute();
  for (const recipient of [{ ...order, userId: order.coachId }, ...enrollments])
    await notifyCustomer(transaction, recipient, message);
}

/** To the coach, a student's enrollments in one class are one subject, however often they enroll again. */
export const buildStudentSubject = (classId: string, { customerId }: OrderRow) =>
  `class:${classId}:${customerId}`;

export function notifyCoachOfStudent(
  transaction: Transaction,
  classId: string,
  enrollment: OrderRow,
  message: SubjectMessage,
): Promise<void> {
  const path = getOrderPath({ kind: 'class', id: classId });
  const subject = buildStudentSubject(classId, enrollment);
  return notifyAboutSubject(
    transaction,
    [enrollment.coachId],
    { ...enrollment, path },
    { ...message, subject },
  );
}

type CancelledOrder = OrderRow & OrderCancellation & CancellationAmounts;

async function announceCancellations(
  transaction: Transaction,
  orders: CancelledOrder[],
): Promise<void> {
  // A court block looks for each order's own message, to learn whom staff must call.
  const groups = Map.groupBy(orders, ({ id, reason, userId, clubId, coachId }) =>
    reason === 'club' ? id : [userId, clubId, coachId].join(),
  );
  for (const group of groups.values()) {
    const [first] = group;
    if (!first) continue;
    const sumField = (name: keyof CancellationAmounts) =>
      group.reduce((totalTetri, order) => totalTetri + order[name], 0);
    const singleType =
      first.reason === 'below_minimum' ? 'lessons.classBelowMinimum' : 'lessons.classCancelled';
    await notifyCustomer(transaction, first, {
      type: group.length > 1 ? 'lessons.classesCancelled' : singleType,
      actorId: first.actorId,
      params: {
        classCount: group.length,
        cardReturnTetri: sumField('refundTetri'),
        creditReturnTetri: sumField('creditReturnTetri'),
        balanceTetri: sumField('balanceTetri'),
      },
    });
  }
}

/** Tells `userId` that the order's class is cancelled, in one message for a coach's classes at one club. */
export function announceClassCancellation(transaction: Transaction, order: CancelledOrder): void {
  transaction.deferItem(announceCancellations, order);
}

export type MovedEnrollment = OrderRow & { previousStartsAt: string };

/** Tells each student of their moved classes, in one message. */
export async function announceClassMoves(
  transaction: Transaction,
  enrollments: readonly MovedEnrollment[],
): Promise<void> {
  for (const group of Map.groupBy(enrollments, ({ userId }) => userId).values()) {
    const [first] = group.toSorted((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
    if (!first) continue;
    await notifyCustomer(transaction, first, {
      type: group.length > 1 ? 'lessons.classesMoved' : 'lessons.classMoved',
      actorId: first.coachId,
      params: { classCount: group.length, previousStartsAt: first.previousStartsAt },
    });
  }
}
