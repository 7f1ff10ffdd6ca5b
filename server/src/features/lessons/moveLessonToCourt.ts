import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { buildMoveEvent, logOrderEvent } from '../orders/orderEvents.ts';
import { publishOrderUpdate } from '../orders/orderRows.ts';
import { replaceReservations } from '../reservations/writeReservations.ts';
import { getLessonRow } from './lessonState.ts';
import { notifyCoach } from './notifications.ts';

type CourtChange = { courtId: string; actorId: string };

async function storeCourt(
  transaction: Transaction,
  order: OrderRow,
  { courtId, actorId }: CourtChange,
  type: 'lessons.movedByClub' | 'lessons.courtAssigned',
): Promise<void> {
  const { db } = transaction;
  await db.updateTable('lessons').set({ courtId }).where('id', '=', order.id).execute();
  publishOrderUpdate(transaction, order);

  const courtName = getCourt(await getClub(db, order.clubId), courtId).name;
  const message = { type, actorId, params: { courtName } };
  await notifyCustomer(transaction, order, message);
  await notifyCoach(transaction, order, message);
}

export function assignLessonCourt(
  transaction: Transaction,
  order: OrderRow,
  change: CourtChange,
): Promise<void> {
  return storeCourt(transaction, order, change, 'lessons.courtAssigned');
}

/** The lesson keeps its time and its price, and a request its expiry. */
export async function moveLessonToCourt(
  transaction: Transaction,
  order: OrderRow,
  change: CourtChange,
): Promise<void> {
  const { courtId, actorId } = change;
  const club = await getClub(transaction.db, order.clubId);
  const lesson = await getLessonRow(transaction.db, order.id);
  logOrderEvent(transaction, order, actorId, buildMoveEvent(club, lesson, { ...lesson, courtId }));
  await replaceReservations(transaction, order.id, actorId, (span) => ({ ...span, courtId }));
  await storeCourt(transaction, order, change, 'lessons.movedByClub');
}
