import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import type { Transaction } from '../../context.ts';
import type { OrderHandler, OrderRow } from '../../orderHandlers.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { removeCandidates } from '../invitations/candidates.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { findClosedError, getClassId, getClassRow, lockClass } from './classRows.ts';
import { markClassChanged } from './markClassChanged.ts';
import { buildStudentSubject, notifyCoachOfStudent } from './notifications.ts';
import { claimSeat, deferVacancyCheck, toJoinableClass } from './seats.ts';

const CONFIRMED_STATE = { status: 'confirmed', holdExpiresAt: null } as const;

export async function announceEnrollment(
  transaction: Transaction,
  classId: string,
  enrollment: OrderRow,
): Promise<void> {
  const { userId } = enrollment;
  markClassChanged(transaction, { ...enrollment, id: classId });
  if (userId)
    await removeCandidates(transaction, toJoinableClass({ ...enrollment, id: classId }), userId);
  // The actor is never notified, so a coach is not told of a student whom they have added.
  const actorId = enrollment.bookerId ?? enrollment.coachId;
  await notifyCoachOfStudent(transaction, classId, enrollment, {
    type: 'lessons.classJoined',
    actorId,
  });
}

export const enrollmentOrderHandler: OrderHandler = {
  async lockResources(transaction, { id }) {
    await lockClass(transaction, await getClassId(transaction.db, id));
  },

  // A stored cancellation of the class has already cancelled the hold.
  async confirmReservation(transaction, { id }) {
    const { isBelowMinimum } = await getClassRow(transaction, await getClassId(transaction.db, id));
    return isBelowMinimum ? undefined : CONFIRMED_STATE;
  },

  async restoreReservation(transaction, { id, clubId, customerId, startsAt }) {
    const { db, now } = transaction;
    const classRow = await getClassRow(transaction, await getClassId(db, id));
    if (findClosedError(classRow, now) || (await getClub(db, clubId)).status !== 'active')
      return undefined;
    // The class has moved since the hold ended, so the payer has not agreed to its time.
    if (classRow.startsAt.getTime() !== startsAt.getTime()) return undefined;
    const seatIndex = await claimSeat(transaction, classRow, customerId);
    if (typeof seatIndex !== 'number') return undefined;
    await db.updateTable('enrollments').set({ seatIndex }).where('id', '=', id).execute();
    return CONFIRMED_STATE;
  },

  // Freeing a seat cannot overfill the class, so this needs no lock on it.
  async releaseReservation(transaction, order, { actorId }) {
    const { db } = transaction;
    const classId = await getClassId(db, order.id);
    await deferVacancyCheck(transaction, { ...order, id: classId }, actorId ?? order.userId);
    await db
      .updateTable('enrollments')
      .set({ seatIndex: null })
      .where('id', '=', order.id)
      .execute();
    await discardHeldNotifications(transaction, getOrderPath(order));
  },

  async announceSubmission(transaction, order, { isRestored }) {
    if (isRestored)
      await notifyCustomer(transaction, order, { type: 'lessons.classPaymentReceived' });
    await announceEnrollment(transaction, await getClassId(transaction.db, order.id), order);
  },

  async announceCancellation(transaction, order, { reason, actorId, refundTetri, balanceTetri }) {
    if (!order.submittedAt) return;
    const classId = await getClassId(transaction.db, order.id);
    if (actorId === order.coachId)
      await discardHeldNotifications(transaction, buildStudentSubject(classId, order));
    else
      await notifyCoachOfStudent(transaction, classId, order, {
        type: 'lessons.classLeft',
        actorId,
      });
    if (reason === 'player') return;
    const params = { cardReturnTetri: refundTetri, balanceTetri };
    await notifyCustomer(transaction, order, { type: 'lessons.removedFromClass', actorId, params });
  },
};
