import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { getVisibleInterval } from '@padel/core/domain/calendarDay.ts';
import { isCourtInService } from '@padel/core/domain/courtService.ts';
import { fromEpochInterval, toEpochInterval } from '@padel/core/domain/dates.ts';
import { doIntervalsOverlap } from '@padel/core/domain/intervals.ts';
import { computeBookedPercent } from '@padel/core/domain/occupancy.ts';
import { listGridMinutes } from '@padel/core/domain/openingHours.ts';
import {
  getBusinessDate,
  getBusinessDayInterval,
  resolveOpenIntervals,
} from '@padel/core/domain/schedule.ts';
import { formatEpochMinute } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { sumDebtsByCustomer } from '../customers/readCustomers.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { type Reservation, toCalendarEntries } from './calendarEntries.ts';

/** Joins the rows into which a long court block was split. `reservations` is sorted by start. */
function joinAdjacentRows(reservations: readonly Reservation[]): Reservation[] {
  const joinedReservations: Reservation[] = [];
  const lastIndexByCourtId = new Map<string, number>();
  for (const row of reservations) {
    const lastIndex = lastIndexByCourtId.get(row.courtId) ?? -1;
    const lastReservation = joinedReservations[lastIndex];
    if (lastReservation?.ownerId === row.ownerId && lastReservation.endsAt >= row.startsAt)
      joinedReservations[lastIndex] = { ...lastReservation, endsAt: row.endsAt };
    else lastIndexByCourtId.set(row.courtId, joinedReservations.push(row) - 1);
  }
  return joinedReservations;
}

/** Sums what the desk can expect for the entries that start at or after `dayStart`. */
function sumAmountsDue(entries: readonly CalendarEntry[], dayStart: Date): number {
  const expectedEntries = entries
    .filter((entry) => entry.kind !== 'block')
    .filter(({ startsAt }) => Date.parse(startsAt) >= dayStart.getTime());
  // Each entry of a tournament repeats its whole balance.
  const dueById = new Map(expectedEntries.map(({ id, dueTetri }) => [id, dueTetri]));
  return [...dueById.values()].reduce((totalTetri, dueTetri) => totalTetri + dueTetri, 0);
}

export async function getCalendarDay(
  { db, clock }: Context,
  clubId: string,
  requestedDate: string | undefined,
): Promise<CalendarDay> {
  const now = clock.getTime();
  const club = await getClub(db, clubId);
  const currentDate = getBusinessDate(club, now);
  const date = requestedDate ?? currentDate;
  const dayInterval = getBusinessDayInterval(club, date);
  const daySpan = fromEpochInterval(dayInterval);
  const courtIds = club.courts.map(({ id }) => id);
  const reservedIntervals = joinAdjacentRows(
    await listReservations(db, courtIds, daySpan, now),
  ).map((row) => ({ ...row, ...toEpochInterval(row), isCourtBlock: row.kind === 'block' }));

  const openIntervals = resolveOpenIntervals(club, date);
  const visibleInterval = getVisibleInterval(dayInterval, openIntervals, reservedIntervals);
  const visibleRows = reservedIntervals.filter((row) => doIntervalsOverlap(row, visibleInterval));
  const entries = await toCalendarEntries(db, club, visibleRows, now);
  const customerIds = entries.flatMap((entry) =>
    entry.kind === 'block' ? [] : (entry.customerId ?? []),
  );
  return {
    clubId,
    clubKind: club.kind,
    date,
    currentDate,
    rows: listGridMinutes(visibleInterval).map((minute) => ({
      startsAt: formatEpochMinute(minute, club.timeZone),
      isOpen: openIntervals.some(({ start, end }) => start <= minute && minute < end),
    })),
    courts: club.courts.filter(
      (court) =>
        !court.isArchived ||
        isCourtInService(court, date) ||
        entries.some(({ courtId }) => courtId === court.id),
    ),
    entries,
    unpaidTetriByCustomerId: await sumDebtsByCustomer(db, customerIds, now),
    summary: {
      bookedPercent: computeBookedPercent(club, date, reservedIntervals),
      dueTetri: sumAmountsDue(entries, daySpan.startsAt),
    },
  };
}
