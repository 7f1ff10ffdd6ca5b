import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import type { Transaction } from '../../context.ts';
import type { OrderCancellation, OrderHandler, OrderRow } from '../../orderHandlers.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { removeCandidates } from '../invitations/candidates.ts';
import { releaseCoachTime } from '../lessons/coachTime.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { cancelOrder, cancelOrderIfExpired } from '../orders/cancelOrder.ts';
import { buildMoveEvent, logOrderEvent } from '../orders/orderEvents.ts';
import { lockOrders } from '../orders/orderRows.ts';
import { replaceReservations } from '../reservations/writeReservations.ts';
import { getClassRow } from './classRows.ts';
import { markClassChanged } from './markClassChanged.ts';
import { announceClassCancellation, buildStudentSubject, notifyClass } from './notifications.ts';
import { hasSeatIn, toJoinableClass } from './seats.ts';

async function cancelEnrollments(
  transaction: Transaction,
  classId: string,
  { reason: classReason, actorId }: OrderCancellation,
): Promise<void> {
  // The customer of a class's order is its coach.
  const reason = classReason === 'player' ? 'coach' : classReason;
  for (const enrollment of await lockOrders(transaction, hasSeatIn(classId))) {
    if (await cancelOrderIfExpired(transaction, enrollment)) continue;
    const amounts = await cancelOrder(transaction, enrollment, { reason, actorId, isSilent: true });
    await discardHeldNotifications(transaction, buildStudentSubject(classId, enrollment));
    if (amounts)
      announceClassCancellation(transaction, { ...enrollment, ...amounts, reason, actorId });
  }
}

async function assignCourt(
  transaction: Transaction,
  order: OrderRow,
  { courtId, actorId }: { courtId: string; actorId: string },
): Promise<void> {
  const { db } = transaction;
  await db.updateTable('classes').set({ courtId }).where('id', '=', order.id).execute();
  markClassChanged(transaction, order);
  const courtName = getCourt(await getClub(db, order.clubId), courtId).name;
  await notifyClass(transaction, order, {
    type: 'lessons.classCourtChanged',
    actorId,
    params: { courtName },
  });
}

/** Whatever cancels a class's order, such as a court block or the coach's removal, cancels the class. */
export const classOrderHandler: OrderHandler = {
  async releaseReservation(transaction, order, cancellation) {
    markClassChanged(transaction, order);
    await releaseCoachTime(transaction, order);
    await cancelEnrollments(transaction, order.id, cancellation);
    await removeCandidates(transaction, toJoinableClass(order));
    await discardHeldNotifications(transaction, getOrderPath(order));
  },

  announceCancellation(transaction, order, cancellation) {
    // `cancelOrder` itself tells a coach for whom staff have cancelled.
    if (cancellation.reason !== 'player')
      announceClassCancellation(transaction, { ...order, ...cancellation, userId: order.coachId });
    return Promise.resolve();
  },

  async moveToCourt(transaction, order, change) {
    const { courtId, actorId } = change;
    const club = await getClub(transaction.db, order.clubId);
    const source = await getClassRow(transaction, order.id);
    logOrderEvent(
      transaction,
      order,
      actorId,
      buildMoveEvent(club, source, { ...source, courtId }),
    );
    await replaceReservations(transaction, order.id, actorId, (span) => ({ ...span, courtId }));
    await assignCourt(transaction, order, change);
  },

  assignCourt,
};
