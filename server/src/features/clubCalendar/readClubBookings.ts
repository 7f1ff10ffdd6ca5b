import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { toOrderState } from '../orders/orderState.ts';
import { listBookingHistory } from './bookingHistory.ts';
import { type ClubBookingRow, getClubBookingRow, toBookingEntry } from './bookingRows.ts';
import { findBookingSeries } from './seriesWeeks.ts';

/** Counts the customer's other bookings that have started. A record that has no number may be a one-time visitor's. */
async function countAttendance(
  db: Database,
  { id, customerId, customerPhone }: ClubBookingRow,
  now: Date,
): Promise<ClubBookingDetails['attendance']> {
  const attendance = await db
    .selectFrom('orders')
    .select(({ fn }) => [
      fn.countAll<number>().as('bookingCount'),
      fn.countAll<number>().filterWhere('isNoShow', '=', true).as('noShowCount'),
    ])
    .where((eb) => eb.and({ customerId, kind: 'booking', status: 'confirmed' }))
    .where('id', '<>', id)
    .where('startsAt', '<=', now)
    .executeTakeFirstOrThrow();
  return customerPhone || attendance.bookingCount > 0 ? attendance : null;
}

export async function getClubBooking(
  { db, clock }: Context,
  clubId: string,
  bookingId: string,
): Promise<ClubBookingDetails> {
  const now = clock.getTime();
  const club = await getClub(db, clubId);
  const row = await getClubBookingRow(db, clubId, bookingId);
  return {
    ...toOrderState(row, club, now),
    ...toBookingEntry(row, now),
    courtId: row.courtId,
    date: getBusinessDate(club, row.startsAt),
    court: getCourt(club, row.courtId),
    durationMinutes: getDurationMinutes(row),
    attendance: await countAttendance(db, row, now),
    history: await listBookingHistory(db, club, bookingId),
    series: await findBookingSeries({ db, now }, club, row),
  };
}
