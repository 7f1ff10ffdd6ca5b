import type { RowIssue } from '../../contract/clubImport.ts';
import {
  countDaysBetween,
  createTimeSpan,
  getDurationMinutes,
  MINUTES_PER_DAY,
  type TimeSpan,
} from '../dates.ts';
import { GRID_STEP_MINUTES, LATEST_CLOSING_MINUTE } from '../openingHours.ts';
import { MAX_STAFF_BOOKING_MINUTES } from '../staffBookings.ts';
import { resolveInstant } from '../timeZones.ts';
import type { DateOrder, ImportField } from './fields.ts';
import { parseDate } from './parseDate.ts';
import { parseDuration, parseTime, splitDateAndTime } from './parseTime.ts';
import type { ImportRecord } from './readRecord.ts';

export function describeUnreadableField(record: ImportRecord, field: ImportField): RowIssue {
  return { code: record[field] ? 'invalid' : 'missing', field, value: record[field] };
}

/** Returns the end in minutes from the midnight of `date`. */
function parseEndMinute(text: string, date: string, startMinute: number, dateOrder: DateOrder) {
  const parts = splitDateAndTime(text);
  const minute = parseTime(parts?.time ?? text);
  if (minute === undefined) return undefined;
  if (parts) {
    const endDate = parseDate(parts.date, dateOrder);
    return endDate ? countDaysBetween(date, endDate) * MINUTES_PER_DAY + minute : undefined;
  }
  // 23:00 to 01:00 passes midnight, whereas 18:00 to 17:00 is a typing error.
  const nextDayMinute = minute + MINUTES_PER_DAY;
  const latestEnd = Math.max(LATEST_CLOSING_MINUTE, startMinute + MINUTES_PER_DAY / 2);
  return minute <= startMinute && nextDayMinute <= latestEnd ? nextDayMinute : minute;
}

/** Reads the date, the start, and the end or else the duration of `record`. */
export function readTimeSpan(
  record: ImportRecord,
  dateOrder: DateOrder,
  timeZone: string,
): TimeSpan | RowIssue {
  const date = parseDate(record.date, dateOrder);
  if (!date) return describeUnreadableField(record, 'date');
  const startMinute = parseTime(record.startTime);
  if (startMinute === undefined) return describeUnreadableField(record, 'startTime');
  if (startMinute % GRID_STEP_MINUTES !== 0)
    return { code: 'offGrid', field: 'startTime', value: record.startTime };

  const field = record.duration && !record.endTime ? 'duration' : 'endTime';
  const value = record[field];
  const minutes =
    field === 'duration'
      ? parseDuration(value)
      : parseEndMinute(value, date, startMinute, dateOrder);
  if (minutes === undefined) return describeUnreadableField(record, field);
  if (minutes % GRID_STEP_MINUTES !== 0) return { code: 'offGrid', field, value };

  const startsAt = resolveInstant(date, startMinute, timeZone);
  const span =
    field === 'duration'
      ? createTimeSpan(startsAt, minutes)
      : { startsAt, endsAt: resolveInstant(date, minutes, timeZone) };
  const durationMinutes = getDurationMinutes(span);
  return durationMinutes > 0 && durationMinutes <= MAX_STAFF_BOOKING_MINUTES
    ? span
    : { code: 'invalidDuration', field, value };
}
