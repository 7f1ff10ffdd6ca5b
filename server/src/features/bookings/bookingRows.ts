import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { hasOrderId, lockOrderIds, selectOrders } from '../orders/orderRows.ts';

export const BOOKING_COLUMNS = ['courtId', 'bookings.note', 'seriesId', 'tournamentId'] as const;

export function selectBookings(db: Database) {
  return selectOrders(db)
    .innerJoin('bookings', 'bookings.id', 'orders.id')
    .select([...BOOKING_COLUMNS, 'moveCount']);
}

export function getBookingRow(db: Database, bookingId: string) {
  return selectBookings(db)
    .where(hasOrderId(bookingId))
    .executeTakeFirstOrThrow(() => createNotFoundError('bookingId'));
}

export type BookingRow = Awaited<ReturnType<typeof getBookingRow>>;

export function countRemainingMoves({
  bookerId,
  moveCount,
}: Pick<BookingRow, 'bookerId' | 'moveCount'>): number | null {
  return bookerId ? Math.max(0, ACCOUNT_LIMITS.movesPerBooking - moveCount) : null;
}

export async function lockBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<BookingRow> {
  await lockOrderIds(transaction, hasOrderId(bookingId));
  return getBookingRow(transaction.db, bookingId);
}
