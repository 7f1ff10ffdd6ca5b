import type { RouteBody } from '@padel/core/contract/types.ts';
import { listDates } from '@padel/core/domain/dates.ts';
import { mergeIntervals } from '@padel/core/domain/intervals.ts';
import {
  omitPastOverrides,
  pickOverrides,
  replaceWeekdayHours,
} from '@padel/core/domain/openingHours.ts';
import { getBusinessDate, recordReplacedHours } from '@padel/core/domain/schedule.ts';
import type { Transaction } from '../../context.ts';
import { isAnyOf, toJsonb } from '../../database/expressions.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { assertSchedulablePeriod } from './scheduleDates.ts';

export async function setWeeklyHours(
  { db, now }: Transaction,
  club: Club,
  { weekdayIndexes, intervals, expected }: RouteBody<'PATCH /clubs/:clubId/weekly-hours'>,
): Promise<void> {
  const weeklyHours = replaceWeekdayHours(
    club.weeklyHours,
    weekdayIndexes,
    mergeIntervals(intervals),
  );
  assertUnchanged(
    { weekdayHours: weekdayIndexes.map((index) => club.weeklyHours[index]) },
    { weekdayHours: weekdayIndexes.map((index) => weeklyHours[index]), expected },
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
  firstDate: string,
  edit: RouteBody<'PUT /clubs/:clubId/hours-overrides/:date'>,
): Promise<void> {
  const { lastDate = firstDate, replacedPeriod, expected } = edit;
  const period = { firstDate, lastDate };
  const businessDate = getBusinessDate(club, now);
  assertSchedulablePeriod('date', period, businessDate);
  const intervals = mergeIntervals(edit.intervals ?? []);
  const dates = edit.intervals ? listDates(firstDate, lastDate) : [];
  const upcomingOverrides = omitPastOverrides(club.hoursByDate, businessDate);
  const replacedOverrides = pickOverrides(upcomingOverrides, [period, replacedPeriod ?? period]);
  assertUnchanged(
    { hoursByDate: replacedOverrides },
    { hoursByDate: Object.fromEntries(dates.map((date) => [date, intervals])), expected },
  );

  await db
    .deleteFrom('hoursOverrides')
    .where('clubId', '=', club.id)
    .where(isAnyOf('date', Object.keys(replacedOverrides)))
    .execute();
  if (dates.length === 0) return;
  await db
    .insertInto('hoursOverrides')
    .values(dates.map((date) => ({ clubId: club.id, date, intervals: toJsonb(intervals) })))
    .execute();
}
