import type { ReservationOutsideHours } from '@padel/core/contract/clubSettingsViews.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { getBusinessDate, resolveOpenIntervals } from '@padel/core/domain/schedule.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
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

/** Filters in SQL, because almost every upcoming reservation is within the opening hours. */
async function findReservationsOutsideHours(db: Database, club: Club, now: Date) {
  const upcomingReservations = selectUpcomingReservations(db, club.courts, now);
  const startDates = await upcomingReservations
    .clearSelect()
    .select(sql<string>`(starts_at at time zone ${club.timeZone})::date`.as('date'))
    .distinct()
    .execute();
  // A reservation can start in the previous business date and end in the next.
  const dates = new Set(
    startDates.flatMap(({ date }) => [addDays(date, -1), date, addDays(date, 1)]),
  );
  const openRanges = [...dates]
    .flatMap((date) => resolveOpenIntervals(club, date))
    .map(({ start, end }) => `[${start},${end})`);
  const archivedCourtIds = club.courts.filter(({ isArchived }) => isArchived).map(({ id }) => id);
  const isOutsideHours = sql<boolean>`not (${`{${openRanges.join()}}`}::int4multirange @> int4range(
    (date_part('epoch', starts_at) / 60)::int, (date_part('epoch', ends_at) / 60)::int))`;
  return upcomingReservations
    .where((eb) => eb.or([isOutsideHours, isAnyOf('courtId', archivedCourtIds)]))
    .orderBy('startsAt')
    .orderBy('courtId')
    .execute();
}

async function getCustomerNames(db: Database, bookingIds: readonly string[]) {
  if (bookingIds.length === 0) return new Map<string, string | null>();
  const rows = await db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select(['orders.id', 'name'])
    .where(isAnyOf('orders.id', bookingIds))
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function listReservationsOutsideHours(
  { db, clock }: Context,
  clubId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<ReservationOutsideHours> & { totalCount: number }> {
  const club = await getClub(db, clubId);
  const reservations = await findReservationsOutsideHours(db, club, clock.getTime());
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
