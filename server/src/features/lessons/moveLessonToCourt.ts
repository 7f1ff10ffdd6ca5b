import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { buildMoveEvent, logOrderEvent } from '../orders/orderEvents.ts';
import { publishOrderUpdate } from '../orders/orderRows.ts';
import { replaceReservations } from '../reservations/writeReservations.ts';
import { getLessonRow } from './lessonState.ts';
import { notifyCoach } from './notifications.ts';

/** The lesson keeps its time and its price, and a request its expiry. */
export async function moveLessonToCourt(
  transaction: Transaction,
  order: OrderRow,
  { courtId, actorId }: { courtId: string; actorId: string },
): Promise<void> {
  const { db } = transaction;
  const club = await getClub(db, order.clubId);
  const lesson = await getLessonRow(db, order.id);
  await replaceReservations(transaction, order.id, actorId, (span) => ({ ...span, courtId }));
  await db.updateTable('lessons').set({ courtId }).where('id', '=', order.id).execute();
  logOrderEvent(transaction, order, actorId, buildMoveEvent(club, lesson, { ...lesson, courtId }));
  publishOrderUpdate(transaction, order);

  const courtName = getCourt(club, courtId).name;
  const message = { type: 'lessons.movedByClub', actorId, params: { courtName } } as const;
  await notifyCustomer(transaction, order, message);
  await notifyCoach(transaction, order, message);
}
