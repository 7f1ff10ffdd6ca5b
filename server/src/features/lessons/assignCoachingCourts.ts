import type { Sport } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { listCourtIds } from '../coaches/venues.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { hasTrait, isInForce, lockOrders } from '../orders/orderRows.ts';
import { reserveCourts } from '../reservations/writeReservations.ts';
import { findFreeCourt } from './lessonCourts.ts';

/** The court has been arranged with the club, so the price stays. The charge shows the order to staff. */
const COURT_CHARGE = { kind: 'court', payee: 'club', amountTetri: 0 } as const;

const ORDER_SPORT = sql<Sport>`coalesce(
  (select sport from lessons where id = orders.id), (select sport from classes where id = orders.id))`;

/** Gives each upcoming lesson and class at the external `club` one of its locked courts. Returns those that get none. */
export async function assignCoachingCourts(transaction: Transaction, club: Club, actorId: string) {
  const { db, now, orderHandlers } = transaction;
  const unassignedOrders = [];
  const orders = await lockOrders(
    transaction,
    sql`club_id = ${club.id} and ${hasTrait('occupiesCoach')} and ends_at > ${now} and ${isInForce(now)}`,
  );
  for (const order of orders) {
    const { kind, sport, name } = await db
      .selectFrom('orders')
      .innerJoin('users', 'users.id', 'coachId')
      .select(['kind', ORDER_SPORT.as('sport'), 'displayName as name'])
      .$narrowType<{ kind: 'lesson' | 'class' }>()
      .where('orders.id', '=', order.id)
      .executeTakeFirstOrThrow();
    const offers = listCourtIds(club, sport).map((courtId) => ({ courtId, courtPriceTetri: 0 }));
    const courtId = (await findFreeCourt(transaction, offers, order))?.courtId;
    if (courtId) {
      await reserveCourts(transaction, club, [{ ...order, kind, ownerId: order.id, courtId }]);
      await addCharges(transaction, order, [COURT_CHARGE], actorId);
      await orderHandlers[kind]?.assignCourt?.(transaction, order, { courtId, actorId });
      const params = { name, courtName: getCourt(club, courtId).name };
      await recordSubjectEffect(transaction, order, `${kind}CourtAssigned`, params);
    } else unassignedOrders.push({ kind, name, startsAt: order.startsAt });
  }
  return unassignedOrders;
}
