import type { BookingHistoryEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Transaction } from '../../context.ts';
import { toJsonb } from '../../database/expressions.ts';

export type BookingChange = Pick<BookingHistoryEntry, 'action'> &
  Partial<Pick<BookingHistoryEntry, 'params'>>;

export async function logBookingChange(
  { db, now }: Transaction,
  bookingId: string,
  actorId: string,
  { action, params = {} }: BookingChange,
): Promise<void> {
  await db
    .insertInto('bookingChanges')
    .values({ bookingId, actorId, action, params: toJsonb(params), createdAt: now })
    .execute();
}
