import type { Booking } from '@padel/core/contract/bookings.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { formatTimeSpan, formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql, type InferResult, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { selectPage, type Page } from '../../database/pagination.ts';
import { prepareQuery, type Bind } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { attachClubs, getCourt, type Club } from '../clubs/clubSnapshots.ts';
import { selectPayment } from '../payments/paymentView.ts';
import {
  BOOKING_COLUMNS,
  computeAmountDue,
  deriveBookingStatus,
  type BookingRow,
} from './bookingState.ts';

export type Customer = Readonly<{ id: string; phone: string | null }>;

/** A user owns the bookings that they made, and the staff bookings under their phone number. */
export function isOwnBooking(
  booking: Pick<BookingRow, 'userId' | 'customerPhone'>,
  customer: Customer,
): boolean {
  return (
    booking.userId === customer.id ||
    (customer.phone !== null && booking.customerPhone === customer.phone)
  );
}

/** The SQL form of `isOwnBooking`. */
export function hasCustomer(
  table: 'bookings' | 'lessons',
  { id, phone }: Customer,
): RawBuilder<SqlBool> {
  return sql`(${sql.table(table)}.user_id = ${id} or customer_phone = ${phone})`;
}

function selectBookings(db: Database) {
  return db
    .selectFrom('bookings')
    .innerJoin('clubs', 'clubs.id', 'bookings.clubId')
    .select([...BOOKING_COLUMNS, 'clubs.revision', selectPayment('bookings.id').as('payment')]);
}

const selectBookingById = prepareQuery((db, bind: Bind<{ bookingId: string }>) =>
  selectBookings(db).where('bookings.id', '=', bind('bookingId')),
);

export function toBooking(
  row: BookingRow & { club: Club; payment: Booking['payment'] },
  now: Date,
): Booking {
  const { club, payment } = row;
  const state = deriveBookingStatus(row, now);
  const isHeld = state.status === 'held';
  return {
    ...row,
    ...state,
    court: getCourt(club, row.courtId),
    ...formatTimeSpan(row, club.timeZone),
    durationMinutes: getDurationMinutes(row),
    dueTetri: computeAmountDue(row),
    payment: payment && { ...payment, checkoutUrl: isHeld ? payment.checkoutUrl : null },
    holdExpiresAt:
      isHeld && row.holdExpiresAt ? formatTimestamp(row.holdExpiresAt, club.timeZone) : null,
    freeCancellationUntil: formatTimestamp(row.freeCancellationUntil, club.timeZone),
  };
}

async function toBookings(
  { db, clock }: Context,
  rows: InferResult<ReturnType<typeof selectBookings>>,
): Promise<Booking[]> {
  const now = clock.getTime();
  return (await attachClubs(db, rows)).map((row) => toBooking(row, now));
}

export async function getOwnBooking(
  context: Context,
  customer: Customer,
  bookingId: string,
): Promise<Booking> {
  const { rows } = await selectBookingById(context.db, { bookingId });
  const ownRows = rows.filter((row) => isOwnBooking(row, customer));
  const [booking] = await toBookings(context, ownRows);
  if (!booking) throw createNotFoundError('bookingId');
  return booking;
}

export async function listOwnBookings(
  context: Context,
  customer: Customer,
  query: RouteQuery<'GET /bookings'>,
): Promise<Page<Booking>> {
  const now = context.clock.getTime();
  const isUpcoming = sql<SqlBool>`(ends_at > ${now}
    and (bookings.status = 'confirmed' or coalesce(hold_expires_at > ${now}, false)))`;
  const bookings = selectBookings(context.db).where(hasCustomer('bookings', customer));
  const filtered =
    query.period === 'upcoming'
      ? bookings.where(isUpcoming).orderBy('startsAt')
      : bookings.where((eb) => eb.not(isUpcoming)).orderBy('startsAt', 'desc');
  const { items, nextCursor } = await selectPage(filtered.orderBy('bookings.id'), query);
  return { items: await toBookings(context, items), nextCursor };
}
