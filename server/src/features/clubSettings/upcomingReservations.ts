import type { ReservationOutsideHours } from '@padel/core/contract/clubSettings.ts';
import { addDays, type TimeSpan, toEpochInterval } from '@padel/core/domain/dates.ts';
import { type Interval, subtractIntervals } from '@padel/core/domain/intervals.ts';
import { getBusinessDate, resolveOpenIntervals } from '@padel/core/domain/schedule.ts';
import { formatTimeSpan, getLocalDate } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Page, PageRequest } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { type Club, type Court, getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { isOccupying } from '../reservations/readReservations.ts';

/** Selects the bookings, lessons and tournaments on `courts` that have not ended. */
function selectUpcomingReservations(db: Database, courts: readonly Court[], now: Date) {
  const courtIds = courts.map(({ id }) => id);
  return db
    .selectFrom('reservations')
    .select(['kind', 'ownerId', 'courtId', 'startsAt', 'endsAt'])
    .where(isAnyOf('courtId', courtIds))
    .where(isOccupying(now, sql`'infinity'`, now))
    .where('kind', '<>', 'block')
    .$narrowType<Pick<ReservationOutsideHours, 'kind'>>();
}

/** Locks `courts`, so that the result holds until the commit. */
export async function hasUpcomingReservations(
  transaction: Transaction,
  courts: readonly Court[],
): Promise<boolean> {
  if (courts.length === 0) return false;
  const courtIds = courts.map(({ id }) => id);
  await lockCourts(transaction, courtIds);
  const { db, now } = transaction;
  return Boolean(await selectUpcomingReservations(db, courts, now).limit(1).executeTakeFirst());
}

function filterOutsideHours<Row extends TimeSpan & { courtId: string }>(
  club: Club,
  reservations: readonly Row[],
): Row[] {
  const openIntervalsByDate = new Map<string, Interval[]>();
  return reservations.filter((reservation) => {
    if (getCourt(club, reservation.courtId).isArchived) return true;
    const date = getLocalDate(reservation.startsAt, club.timeZone);
    // A reservation can start in the previous business date and end in the next.
    const openIntervals =
      openIntervalsByDate.get(date) ??
      [-1, 0, 1].flatMap((dayOffset) => resolveOpenIntervals(club, addDays(date, dayOffset)));
    openIntervalsByDate.set(date, openIntervals);
    return subtractIntervals(toEpochInterval(reservation), openIntervals).length > 0;
  });
}

async function getCustomerNames(db: Database, bookingIds: readonly string[]) {
  const rows = await db
    .selectFrom('bookings')
    .leftJoin('users', 'users.id', 'bookings.userId')
    .select(['bookings.id', 'customerName', 'displayName'])
    .where(isAnyOf('bookings.id', bookingIds))
    .execute();
  return new Map(rows.map((row) => [row.id, row.customerName ?? row.displayName]));
}

export async function listReservationsOutsideHours(
  { db, clock }: Context,
  clubId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<ReservationOutsideHours> & { totalCount: number }> {
  const club = await getClub(db, clubId);
  const reservations = filterOutsideHours(
    club,
    await selectUpcomingReservations(db, club.courts, clock.getTime())
      .orderBy('startsAt')
      .orderBy('courtId')
      .execute(),
  );
  const endIndex = Number(cursor ?? 0) + limit;
  const rows = reservations.slice(endIndex - limit, endIndex);
  const ownerIds = rows.map(({ ownerId }) => ownerId);
  const customerNames = await getCustomerNames(db, ownerIds);
  return {
    items: rows.map(({ kind, ownerId, courtId, startsAt, endsAt }) => {
      const court = getCourt(club, courtId);
      return {
        kind,
        ownerId,
        courtName: court.name,
        isCourtArchived: court.isArchived,
        businessDate: getBusinessDate(club, startsAt),
        ...formatTimeSpan({ startsAt, endsAt }, club.timeZone),
        customerName: customerNames.get(ownerId) ?? null,
      };
    }),
    nextCursor: endIndex < reservations.length ? String(endIndex) : null,
    totalCount: reservations.length,
  };
}
