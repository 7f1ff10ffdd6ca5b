import type { BookingSeries } from '@padel/core/contract/clubCalendarBookings.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { getExtensionDate, MAX_UPCOMING_SERIES_WEEKS } from '@padel/core/domain/weeklySeries.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { QueryContext, Transaction } from '../../context.ts';
import { countMatchingRows } from '../../database/expressions.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockOrderIds } from '../orders/orderRows.ts';
import { type ClubBookingRow, getClubBookingRow, selectClubBookings } from './bookingRows.ts';

function isInSeries(seriesId: string | Expression<string | null>): RawBuilder<SqlBool> {
  return sql`orders.id = any(array(select id from bookings where series_id = ${seriesId}))`;
}

function isUpcoming(now: Date): RawBuilder<SqlBool> {
  return sql`orders.status = 'confirmed' and orders.starts_at > ${now}`;
}

/** Returns the weeks on which an action on `booking` works, earliest first. Every series action uses this. */
export async function listWeeksInScope(
  { db, now }: QueryContext,
  booking: ClubBookingRow,
  scope: SeriesScope = 'single',
): Promise<ClubBookingRow[]> {
  if (scope === 'single' || !booking.seriesId) return [booking];
  return selectClubBookings(db)
    .where(isInSeries(booking.seriesId))
    .where(isUpcoming(now))
    .where('orders.startsAt', '>=', booking.startsAt)
    .orderBy('orders.startsAt')
    .execute();
}

/** Locks the booking together with its weeks in `scope`, so that all are locked in id order. */
export async function lockWeeksInScope(
  transaction: Transaction,
  clubId: string,
  bookingId: string,
  scope: SeriesScope = 'single',
): Promise<{ booking: ClubBookingRow; weeks: ClubBookingRow[] }> {
  const seriesId = sql<string | null>`(select series_id from bookings where id = ${bookingId})`;
  const weekIds =
    scope === 'single'
      ? sql`'{}'::uuid[]`
      : sql`array(select id from orders where ${isInSeries(seriesId)} and ${isUpcoming(transaction.now)})`;
  await lockOrderIds(
    transaction,
    sql`club_id = ${clubId} and id = any(${bookingId}::uuid || ${weekIds})`,
  );
  const booking = await getClubBookingRow(transaction.db, clubId, bookingId);
  return { booking, weeks: await listWeeksInScope(transaction, booking, scope) };
}

function getSeriesExtent({ db, now }: QueryContext, clubId: string, seriesId: string) {
  return db
    .selectFrom('orders')
    .select(countMatchingRows(isUpcoming(now)).as('upcomingCount'))
    .select(sql<Date | null>`max(starts_at) filter (where status = 'confirmed')`.as('lastStartsAt'))
    .where(isInSeries(seriesId))
    .where('clubId', '=', clubId)
    .groupBy('clubId')
    .executeTakeFirstOrThrow(() => createNotFoundError('seriesId'));
}

export async function assertSeriesCanGrow(
  queryContext: QueryContext,
  clubId: string,
  seriesId: string,
  addedWeekCount: number,
): Promise<void> {
  const { upcomingCount } = await getSeriesExtent(queryContext, clubId, seriesId);
  if (upcomingCount + addedWeekCount > MAX_UPCOMING_SERIES_WEEKS)
    throw new ApiError('series_too_long', { maxWeeks: MAX_UPCOMING_SERIES_WEEKS });
}

export async function findBookingSeries(
  queryContext: QueryContext,
  club: Club,
  booking: ClubBookingRow,
): Promise<BookingSeries | null> {
  if (!booking.seriesId) return null;
  const getDate = (instant: Date) => getBusinessDate(club, instant);
  const weeks = await listWeeksInScope(queryContext, booking, 'following');
  const { lastStartsAt } = await getSeriesExtent(queryContext, club.id, booking.seriesId);
  return {
    weeks: weeks.map((week) => ({
      ...week,
      ...formatTimeSpan(week, club.timeZone),
      date: getDate(week.startsAt),
    })),
    extensionDate: getExtensionDate(
      getDate(booking.startsAt),
      getDate(lastStartsAt ?? booking.startsAt),
      getDate(queryContext.now),
    ),
  };
}
