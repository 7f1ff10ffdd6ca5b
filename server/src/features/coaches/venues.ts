import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { getDurationMinutes, type TimeSpan, toEpochMinute } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { listLessonStarts, resolveWorkingIntervals } from '@padel/core/domain/lessonSchedule.ts';
import type { OpeningHours } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Transaction } from '../../context.ts';
import { attachClubs, type Club } from '../clubs/clubSnapshots.ts';
import { lockCourts } from '../reservations/lockCourts.ts';

/** A club that has accepted a coach, with the coach's hours there. */
export type Venue = OpeningHours & Readonly<{ club: Club }>;

export function listCourtIds(club: Club, sport: Sport): string[] {
  return listOpenCourts(club).flatMap((court) => (court.sport === sport ? court.id : []));
}

/**
 * Locks the club's courts of `sport`. Returns `undefined` unless the club is active, has such a
 * court and has accepted the coach, whose row the caller has locked.
 */
export async function lockVenue(
  transaction: Transaction,
  { coachId, clubId, sport }: { coachId: string; clubId: string; sport: Sport },
): Promise<Venue | undefined> {
  const rows = await transaction.db
    .selectFrom('coachClubs')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubId', 'revision', 'coachClubs.weeklyHours', 'hoursByDate'])
    .where((eb) => eb.and({ coachId, clubId, isAccepted: true, status: 'active' }))
    .execute();
  const [venue] = await attachClubs(transaction.db, rows);
  const courtIds = venue ? listCourtIds(venue.club, sport) : [];
  if (!venue || courtIds.length === 0) return undefined;
  return { ...venue, club: await lockCourts(transaction, courtIds) };
}

export function getWorkingIntervals(
  { club, weeklyHours, hoursByDate }: Venue,
  date: string,
): Interval[] {
  return resolveWorkingIntervals({ weeklyHours, hoursByDate, timeZone: club.timeZone }, date);
}

export function isWithinWorkingHours(venue: Venue, span: TimeSpan): boolean {
  const workingIntervals = getWorkingIntervals(venue, getBusinessDate(venue.club, span.startsAt));
  const starts = listLessonStarts(workingIntervals, [], getDurationMinutes(span));
  return starts.includes(toEpochMinute(span.startsAt));
}
