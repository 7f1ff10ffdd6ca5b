import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { type Club, type Court, getCourt } from '../clubs/clubSnapshots.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { listCourtIds } from '../coaches/venues.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { isInForce, lockOrders } from '../orders/orderRows.ts';
import { findFreeCourt, reserveLessonCourt } from './lessonCourts.ts';
import { getLessonRow } from './lessonState.ts';
import { notifyCoach } from './notifications.ts';

/** The student has arranged the court with the club, so the price stays. The charge shows the order to staff. */
const COURT_CHARGE = { kind: 'court', payee: 'club', amountTetri: 0 } as const;

async function assignCourt(
  transaction: Transaction,
  order: OrderRow,
  { id: courtId, name: courtName }: Court,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  await db.updateTable('lessons').set({ courtId }).where('id', '=', order.id).execute();
  await reserveLessonCourt(transaction, { ...order, ...(await getLessonRow(db, order.id)) });
  await addCharges(transaction, order, [COURT_CHARGE], actorId);
  const message = { type: 'lessons.courtAssigned', actorId, params: { courtName } } as const;
  await notifyCustomer(transaction, order, message);
  await notifyCoach(transaction, order, message);
}

/** Gives each upcoming lesson at the external `club` one of its locked courts. Returns those that get none. */
export async function assignLessonCourts(transaction: Transaction, club: Club, actorId: string) {
  const { db, now } = transaction;
  const unassignedLessons: { name: string | null; startsAt: Date }[] = [];
  const orders = await lockOrders(
    transaction,
    sql`club_id = ${club.id} and kind = 'lesson' and ends_at > ${now} and ${isInForce(now)}`,
  );
  for (const order of orders) {
    const { sport, name } = await db
      .selectFrom('lessons')
      .innerJoin('users', 'users.id', 'coachId')
      .select(['sport', 'displayName as name'])
      .where('lessons.id', '=', order.id)
      .executeTakeFirstOrThrow();
    const offers = listCourtIds(club, sport).map((courtId) => ({ courtId, courtPriceTetri: 0 }));
    const courtId = (await findFreeCourt(transaction, offers, order))?.courtId;
    if (courtId) {
      const court = getCourt(club, courtId);
      await assignCourt(transaction, order, court, actorId);
      const params = { name, courtName: court.name };
      await recordSubjectEffect(transaction, order, 'lessonCourtAssigned', params);
    } else unassignedLessons.push({ name, startsAt: order.startsAt });
  }
  return unassignedLessons;
}
