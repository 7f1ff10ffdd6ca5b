import type { Booking } from '@padel/core/contract/bookings.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import type { InferResult } from 'kysely';
import type { Context } from '../../context.ts';
import { type Page, selectPage } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { attachClubs, type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { SHARE_RETURN_SUM } from '../ledger/readLedger.ts';
import { belongsToUser, filterByPeriod } from '../orders/orderRows.ts';
import { getCustomerAmounts, selectOrderStates, toOrderState } from '../orders/orderState.ts';
import { countRemainingMoves } from './bookingRows.ts';

function selectBookingViews(db: Database) {
  return selectOrderStates(db)
    .innerJoin('bookings', 'bookings.id', 'orders.id')
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .select([
      'courtId',
      'tournamentId',
      'moveCount',
      'revision',
      SHARE_RETURN_SUM.as('shareReturnTetri'),
    ]);
}

type BookingViewRow = InferResult<ReturnType<typeof selectBookingViews>>[number];

const selectBookingById = prepareQuery(
  (db, bindParameter: ParameterBinder<{ bookingId: string }>) =>
    selectBookingViews(db).where('orders.id', '=', bindParameter('bookingId')),
);

export function toBooking(
  row: Omit<BookingViewRow, 'revision'> & { club: Club },
  now: Date,
): Booking {
  const { club, courtId, tournamentId } = row;
  return {
    ...toOrderState(row, club, now),
    ...getCustomerAmounts(row, now),
    club,
    clubPhotoId: club.photoIds[0] ?? null,
    court: getCourt(club, courtId),
    durationMinutes: getDurationMinutes(row),
    tournamentId,
    remainingMoveCount: countRemainingMoves(row),
  };
}

async function toBookings(
  { db, clock }: Context,
  rows: readonly BookingViewRow[],
): Promise<Booking[]> {
  const now = clock.getTime();
  return (await attachClubs(db, rows)).map((row) => toBooking(row, now));
}

/** Without `ownerId`, the caller has already checked who may see the booking. */
export async function getBooking(
  context: Context,
  bookingId: string,
  ownerId?: string,
): Promise<Booking> {
  const { rows } = await selectBookingById(context.db, { bookingId });
  const [booking] = await toBookings(
    context,
    rows.filter(({ userId }) => ownerId === undefined || userId === ownerId),
  );
  if (!booking) throw createNotFoundError('bookingId');
  return booking;
}

export function getOwnBooking(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  return getBooking(context, bookingId, userId);
}

export async function listOwnBookings(
  context: Context,
  userId: string,
  query: RouteQuery<'GET /bookings'>,
): Promise<Page<Booking>> {
  const bookings = selectBookingViews(context.db).where(belongsToUser(userId));
  const { items, nextCursor } = await selectPage(
    filterByPeriod(bookings, query.period, context.clock.getTime()),
    query,
  );
  return { items: await toBookings(context, items), nextCursor };
}
