// Arithmetic that needs no time zone database. A `date` is a `YYYY-MM-DD` string, and a
// `timestamp` is an ISO 8601 string with the club's offset, as the API sends it.
import type { Interval } from './intervals.ts';

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 1440;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

export type TimeSpan = Readonly<{ startsAt: Date; endsAt: Date }>;

export type CourtSpan = TimeSpan & Readonly<{ courtId: string }>;

function formatTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Takes about half the time of `toISOString`. */
function formatUtcDate(instant: Date): string {
  return `${instant.getUTCFullYear()}-${formatTwoDigits(instant.getUTCMonth() + 1)}-${formatTwoDigits(instant.getUTCDate())}`;
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns the dates from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

export function createTimeSpan(startsAt: Date, durationMinutes: number): TimeSpan {
  return { startsAt, endsAt: addMinutes(startsAt, durationMinutes) };
}

export function getDurationMinutes({ startsAt, endsAt }: TimeSpan): number {
  return (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS;
}

export function toEpochMinute(instant: Date): number {
  return instant.getTime() / MINUTE_MS;
}

export function fromEpochMinute(epochMinute: number): Date {
  return new Date(Math.round(epochMinute * MINUTE_MS));
}

export function truncateToMinute(instant: Date): Date {
  return fromEpochMinute(Math.floor(toEpochMinute(instant)));
}

export function toEpochInterval({ startsAt, endsAt }: TimeSpan): Interval {
  return { start: toEpochMinute(startsAt), end: toEpochMinute(endsAt) };
}

export function fromEpochInterval({ start, end }: Interval): TimeSpan {
  return { startsAt: fromEpochMinute(start), endsAt: fromEpochMinute(end) };
}

export function doSpansOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/** Returns the shortest span that contains all of `spans`, which must not be empty. */
export function getEnclosingSpan(spans: readonly TimeSpan[]): TimeSpan {
  return {
    startsAt: new Date(Math.min(...spans.map(({ startsAt }) => startsAt.getTime()))),
    endsAt: new Date(Math.max(...spans.map(({ endsAt }) => endsAt.getTime()))),
  };
}

export function getWallDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function getWallMinute(timestamp: string): number {
  return Number(timestamp.slice(11, 13)) * 60 + Number(timestamp.slice(14, 16));
}

/** Returns `HH:mm`. A `minute` past midnight wraps: 1560 gives `02:00`. */
export function formatMinuteOfDay(minute: number): string {
  return `${formatTwoDigits(Math.floor(minute / 60) % 24)}:${formatTwoDigits(minute % 60)}`;
}

/** Returns `instant` as a timestamp at `utcOffsetMinutes`, in whole seconds. */
export function formatAtOffset(instant: Date, utcOffsetMinutes: number): string {
  const wallTime = addMinutes(instant, utcOffsetMinutes);
  const time = formatMinuteOfDay(wallTime.getUTCHours() * 60 + wallTime.getUTCMinutes());
  const offset = `${utcOffsetMinutes < 0 ? '-' : '+'}${formatMinuteOfDay(Math.abs(utcOffsetMinutes))}`;
  return `${formatUtcDate(wallTime)}T${time}:${formatTwoDigits(wallTime.getUTCSeconds())}${offset}`;
}

/** Returns the timestamp of the wall time `minute` minutes after the midnight of `date`. */
export function buildTimestamp(date: string, minute: number, utcOffsetMinutes: number): string {
  return formatAtOffset(addMinutes(new Date(date), minute - utcOffsetMinutes), utcOffsetMinutes);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}
