import type { BookingEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import type { InferResult } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { BOOKING_COLUMNS } from '../bookings/bookingRows.ts';
import { IS_WRITTEN_OFF, selectReceivedSum } from '../ledger/readLedger.ts';
import { hasOrderId } from '../orders/orderRows.ts';
import { CUSTOMER_COLUMNS, selectOrderStates } from '../orders/orderState.ts';
import { type DeskOrderRow, toDeskOrder } from './deskOrders.ts';

export function selectClubBookings(db: Database) {
  return selectOrderStates(db)
    .innerJoin('bookings', 'bookings.id', 'orders.id')
    .select([
      ...BOOKING_COLUMNS,
      ...CUSTOMER_COLUMNS,
      IS_WRITTEN_OFF.as('isWrittenOff'),
      'customers.discountPercent',
      selectReceivedSum('club').as('deskPaidTetri'),
    ]);
}

export type ClubBookingRow = InferResult<ReturnType<typeof selectClubBookings>>[number];

const selectClubBooking = prepareQuery(
  (db, bindParameter: ParameterBinder<{ clubId: string; bookingId: string }>) =>
    selectClubBookings(db)
      .where(hasOrderId(bindParameter('bookingId')))
      .where('orders.clubId', '=', bindParameter('clubId')),
);

export async function getClubBookingRow(
  db: Database,
  clubId: string,
  bookingId: string,
): Promise<ClubBookingRow> {
  const [row] = (await selectClubBooking(db, { clubId, bookingId })).rows;
  if (!row) throw createNotFoundError('bookingId');
  return row;
}

export function toBookingEntry(
  row: DeskOrderRow & Pick<ClubBookingRow, 'payment' | 'note' | 'seriesId' | 'tournamentId'>,
  now: Date,
): Omit<BookingEntry, 'courtId' | 'startsAt' | 'endsAt'> {
  const { priceTetri, note, seriesId, tournamentId } = row;
  const payment = row.payment && { ...row.payment, checkoutUrl: null };
  return {
    kind: 'booking',
    priceTetri,
    payment,
    note,
    seriesId,
    tournamentId,
    ...toDeskOrder(row, now),
  };
}
