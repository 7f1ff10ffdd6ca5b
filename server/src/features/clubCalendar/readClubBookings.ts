import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { toOrderState } from '../orders/orderState.ts';
import { listBookingHistory } from './bookingHistory.ts';
import { type ClubBookingRow, getClubBookingRow, toBookingEntry } from './bookingRows.ts';
import { findBookingSeries } from './seriesWeeks.ts';

const selectAttendance = prepareQuery(
  (db, bindParameter: ParameterBinder<{ id: string; customerId: string; now: Date }>) =>
    db
      .selectFrom('orders')
      .select(({ fn }) => [
        fn.countAll<number>().as('bookingCount'),
        fn.countAll<number>().filterWhere('isNoShow', '=', true).as('noShowCount'),
      ])
      .where((eb) =>
        eb.and({ customerId: bindParameter('customerId'), kind: 'booking', status: 'confirmed' }),
      )
      .where('id', '<>', bindParameter('id'))
      .where('startsAt', '<=', bindParameter('now')),
);

/** Counts the customer's other bookings that have started. A record that has no number may be a one-time visitor's. */
async function countAttendance(
  db: Database,
  { id, customerId, customerPhone }: ClubBookingRow,
  now: Date,
): Promise<ClubBookingDetails['attendance']> {
  const [attendance] = (await selectAttendance(db, { id, customerId, now })).rows;
  if (!attendance) throw new Error('selectAttendance must return one row');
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
