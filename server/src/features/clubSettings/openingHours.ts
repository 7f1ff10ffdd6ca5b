import type { RouteBody } from '@padel/core/contract/types.ts';
import { type Interval, mergeIntervals } from '@padel/core/domain/intervals.ts';
import { replaceWeekdayHours } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate, recordReplacedHours } from '@padel/core/domain/schedule.ts';
import type { Transaction } from '../../context.ts';
import { toJsonb } from '../../database/expressions.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { assertSchedulableDate } from './scheduleDates.ts';

export async function setWeeklyHours(
  { db, now }: Transaction,
  club: Club,
  { weekdayIndexes, intervals }: RouteBody<'PATCH /clubs/:clubId/weekly-hours'>,
): Promise<void> {
  const weeklyHours = replaceWeekdayHours(
    club.weeklyHours,
    weekdayIndexes,
    mergeIntervals(intervals),
  );
  // The hours that a club enters before its approval also apply to the past dates that it imports.
  const history = club.status === 'pending' ? [] : recordReplacedHours(club, weeklyHours, now);
  await db
    .updateTable('clubs')
    .set({ weeklyHours: toJsonb(weeklyHours), weeklyHoursHistory: toJsonb(history) })
    .where('id', '=', club.id)
    .execute();
}

export async function setHoursOverride(
  { db, now }: Transaction,
  club: Club,
  date: string,
  openIntervals: readonly Interval[],
): Promise<void> {
  assertSchedulableDate('date', date, getBusinessDate(club, now));
  const intervals = toJsonb(mergeIntervals(openIntervals));
  await db
    .insertInto('hoursOverrides')
    .values({ clubId: club.id, date, intervals })
    .onConflict((conflict) => conflict.columns(['clubId', 'date']).doUpdateSet({ intervals }))
    .execute();
}

export async function deleteHoursOverride(
  { db, now }: Transaction,
  club: Club,
  date: string,
): Promise<void> {
  assertSchedulableDate('date', date, getBusinessDate(club, now));
  await db
    .deleteFrom('hoursOverrides')
    .where((eb) => eb.and({ clubId: club.id, date }))
    .execute();
}
