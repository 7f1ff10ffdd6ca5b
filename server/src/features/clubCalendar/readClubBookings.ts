import type { ClubBooking, ClubBookingDetails } from '@padel/core/contract/clubBookings.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { selectPage, type Page } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { matchesNameOrPhone } from '../users/readUsers.ts';
import { listBookingHistory } from './bookingHistory.ts';
import {
  getBookingRow,
  selectBookingRows,
  toClubBooking,
  type ClubBookingRow,
} from './bookingRows.ts';

/** Counts a player's own bookings, or those typed under one number, and never mixes the two. */
async function countAttendance(
  db: Database,
  { id, clubId, userId, customerPhone }: ClubBookingRow,
  now: Date,
): Promise<ClubBookingDetails['attendance']> {
  if (!userId && !customerPhone) return null;
  return db
    .selectFrom('bookings')
    .select(({ fn }) => [
      fn.countAll<number>().as('bookingCount'),
      fn.countAll<number>().filterWhere('isNoShow', '=', true).as('noShowCount'),
    ])
    .where((eb) => eb.and(userId ? { clubId, userId } : { clubId, customerPhone }))
    .where('id', '<>', id)
    .where('status', '=', 'confirmed')
    .where('startsAt', '<=', now)
    .executeTakeFirstOrThrow();
}

export async function getClubBooking(
  { db, clock }: Context,
  clubId: string,
  bookingId: string,
): Promise<ClubBookingDetails> {
  const now = clock.getTime();
  const club = await getClub(db, clubId);
  const row = await getBookingRow(db, clubId, bookingId);
  return {
    ...toClubBooking(row, club, now),
    attendance: await countAttendance(db, row, now),
    history: await listBookingHistory(db, club, bookingId),
  };
}

function matchesCustomer(text: string): RawBuilder<SqlBool> {
  const matchesAccount = matchesNameOrPhone('displayName', 'phone', text);
  return sql`(user_id = any(array(select id from users where ${matchesAccount}))
    or user_id is null and ${matchesNameOrPhone('customerName', 'customerPhone', text)})`;
}

export async function searchClubBookings(
  { db, clock }: Context,
  clubId: string,
  query: RouteQuery<'GET /clubs/:clubId/bookings'>,
): Promise<Page<ClubBooking>> {
  const now = clock.getTime();
  const club = await getClub(db, clubId);
  const { items, nextCursor } = await selectPage(
    selectBookingRows(db)
      .where('clubId', '=', clubId)
      .where(matchesCustomer(query.customer))
      .orderBy(sql`case when ends_at > ${now} then starts_at end`)
      .orderBy('startsAt', 'desc')
      .orderBy('bookings.id'),
    query,
  );
  return { items: items.map((row) => toClubBooking(row, club, now)), nextCursor };
}
