import type { RowIssue } from '../../contract/clubImport.ts';
import {
  addDays,
  countDaysBetween,
  createTimeSpan,
  getDurationMinutes,
  MINUTES_PER_DAY,
  type TimeSpan,
  toEpochInterval,
} from '../dates.ts';
import { doIntervalsOverlap } from '../intervals.ts';
import { GRID_STEP_MINUTES, LATEST_CLOSING_MINUTE } from '../openingHours.ts';
import { MAX_STAFF_BOOKING_MINUTES } from '../staffBookings.ts';
import { resolveInstant } from '../timeZones.ts';
import type { BusinessDay, DayResolver } from './businessDays.ts';
import type { ImportField } from './fields.ts';
import { parseDuration, parseTime, splitDateAndTime } from './parseTime.ts';
import { describeField, describeUnreadableField, type ImportRecord } from './records.ts';

/** A longer booking gets a warning, since 12:00 to 1:30 may be on the 12-hour clock. */
const MAX_USUAL_MINUTES = 360;

type DateReader = (text: string) => string | undefined;
export type TimeContext = Readonly<{
  timeZone: string;
  readDate: DateReader;
  resolveDay: DayResolver;
}>;

/** Returns the end in minutes from the midnight of `date`. */
function parseEndMinute(
  text: string,
  date: string | undefined,
  startMinute: number,
  readDate: DateReader,
) {
  const parts = splitDateAndTime(text);
  const minute = parseTime(parts?.time ?? text);
  if (minute === undefined) return undefined;
  if (parts) {
    const endDate = readDate(parts.date);
    return endDate
      ? countDaysBetween(date ?? endDate, endDate) * MINUTES_PER_DAY + minute
      : undefined;
  }
  // 23:00 to 01:00 passes midnight, whereas 18:00 to 17:00 is a typing error.
  const nextDayMinute = minute + MINUTES_PER_DAY;
  const latestEnd = Math.max(LATEST_CLOSING_MINUTE, startMinute + MINUTES_PER_DAY / 2);
  return minute <= startMinute && nextDayMinute <= latestEnd ? nextDayMinute : minute;
}

function listSpanWarnings(
  span: TimeSpan,
  date: string,
  { businessDate, openIntervals }: BusinessDay,
): RowIssue[] {
  const interval = toEpochInterval(span);
  const warnings: RowIssue[] = [];
  // A club may write either date for the night between them.
  if (addDays(businessDate, 1) === date)
    warnings.push({ code: 'afterMidnight', value: businessDate });
  if (getDurationMinutes(span) > MAX_USUAL_MINUTES)
    warnings.push({ code: 'longDuration', value: String(MAX_USUAL_MINUTES / 60) });
  if (!openIntervals.some((openInterval) => doIntervalsOverlap(openInterval, interval)))
    warnings.push({ code: 'clubClosed' });
  return warnings;
}

/** Reads the date, the start, and the end or else the duration. Returns `undefined` after adding an error to `issues`. */
export function readTimeSpan(
  record: ImportRecord,
  { timeZone, readDate, resolveDay }: TimeContext,
  issues: RowIssue[],
): TimeSpan | undefined {
  function checkMinutes(field: ImportField, minutes: number | undefined): number | undefined {
    if (minutes === undefined) issues.push(describeUnreadableField(record, field));
    else if (minutes % GRID_STEP_MINUTES !== 0)
      issues.push(describeField('offGrid', record, field));
    else return minutes;
    return undefined;
  }
  const date = readDate(record.date);
  if (!date)
    issues.push(
      record.cellName ? { code: 'undatedGrid' } : describeUnreadableField(record, 'date'),
    );
  const startMinute = checkMinutes('startTime', parseTime(record.startTime));
  const endField = record.duration && !record.endTime ? 'duration' : 'endTime';
  const minutes = checkMinutes(
    endField,
    endField === 'duration'
      ? parseDuration(record.duration)
      : parseEndMinute(record.endTime, date, startMinute ?? 0, readDate),
  );
  if (!date || startMinute === undefined || minutes === undefined) return undefined;

  const startsAt = resolveInstant(date, startMinute, timeZone);
  const span =
    endField === 'duration'
      ? createTimeSpan(startsAt, minutes)
      : { startsAt, endsAt: resolveInstant(date, minutes, timeZone) };
  const durationMinutes = getDurationMinutes(span);
  if (durationMinutes <= 0 || durationMinutes > MAX_STAFF_BOOKING_MINUTES) {
    issues.push(describeField('invalidDuration', record, endField));
    return undefined;
  }
  issues.push(...listSpanWarnings(span, date, resolveDay(startsAt)));
  return span;
}
