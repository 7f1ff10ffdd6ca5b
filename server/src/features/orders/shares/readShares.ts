import { computeShares, findSeatShare, type Seating } from '@padel/core/domain/billing/shares.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { type InferResult, sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../../database/prepareQuery.ts';
import type { Database } from '../../../database/schema.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import { LEDGER_SELECTIONS } from '../../ledger/readLedger.ts';
import { selectOrders } from '../orderRows.ts';

/**
 * All that an order knows of its match. It needs `orders` in its query. Every change of the match's
 * seats holds the order's lock.
 */
export const SEATING = sql<Seating | null>`(
  select json_build_object('matchId', matches.id, 'seatCount', matches.seat_count, 'seats', (
    select coalesce(json_agg(seat order by seat_index), '[]') from (
      select seat_index, coalesce(match_seats.user_id, guest_id) as occupant_id, match_seats.user_id,
        coalesce(guest_name, display_name) as display_name, photo_id, free_leave_until
      from match_seats left join users on users.id = match_seats.user_id
      where match_id = matches.id) as seat))
  from matches where booking_id = orders.id and matches.status <> 'cancelled')`;

/** Selects what `computeShares` needs. */
export function selectSharedOrders(db: Database) {
  return selectOrders(db).select([...LEDGER_SELECTIONS, SEATING.as('seating')]);
}

export type SharedOrder = InferResult<ReturnType<typeof selectSharedOrders>>[number];

const selectSharedOrder = prepareQuery((db, bindParameter: ParameterBinder<{ orderId: string }>) =>
  selectSharedOrders(db).where('orders.id', '=', bindParameter('orderId')),
);

export async function getSharedOrder(db: Database, orderId: string): Promise<SharedOrder> {
  const [order] = (await selectSharedOrder(db, { orderId })).rows;
  if (!order) throw createNotFoundError('orderId');
  return order;
}

/** Whether `userId` has a seat in the order's match, or has had a share of it. */
export function isShareHolder(
  { seating, shares }: Pick<SharedOrder, 'seating' | 'shares'>,
  userId: string,
): boolean {
  return [...(seating?.seats ?? []), ...shares].some((holder) => holder.userId === userId);
}

const selectSeatedOrders = prepareQuery(
  (db, bindParameter: ParameterBinder<{ userId: string; now: Date }>) => {
    // No booking lasts more than a day, which bounds the index range.
    const bookingIds = sql`array(
      select booking_id from match_seats join matches on matches.id = match_id
      where match_seats.user_id = ${bindParameter('userId')} and match_status <> 'cancelled'
        and match_seats.starts_at > ${bindParameter('now')}::timestamptz - interval '24 hours')`;
    return selectSharedOrders(db)
      .innerJoin('clubs', 'clubs.id', 'orders.clubId')
      .select(['clubs.name as clubName', 'clubs.timeZone'])
      .where(sql<boolean>`orders.id = any(${bookingIds})`)
      .where('bookerId', 'is distinct from', bindParameter('userId'))
      .where('orders.endsAt', '>', bindParameter('now'))
      .orderBy('orders.startsAt');
  },
);

/** Returns the shares of other people's bookings that `userId` has not paid and can pay, soonest first. */
export async function listUnpaidShares(db: Database, userId: string, now: Date) {
  const { rows: orders } = await selectSeatedOrders(db, { userId, now });
  return orders.flatMap((order) => {
    const { id: orderId, clubName, seating } = order;
    const share = findSeatShare(computeShares(order, now), userId);
    if (!seating || !share?.payableTetri || share.isBooker) return [];
    const startsAt = formatTimestamp(order.startsAt, order.timeZone);
    return {
      orderId,
      clubName,
      startsAt,
      matchId: seating.matchId,
      amountTetri: share.payableTetri,
    };
  });
}
