// Conversions that need the time zone database. Only the server imports this module: the app
// prints the wall time of the timestamps that it receives.
import {
  DAY_MS,
  formatAtOffset,
  fromEpochMinute,
  getWallDate,
  MINUTE_MS,
  type TimeSpan,
} from './dates.ts';

const MAX_CACHED_DAYS = 4000;

type ZoneCache = { formatter: Intl.DateTimeFormat; offsetByUtcDay: Map<number, number> };
const cacheByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = cacheByTimeZone.get(timeZone);
  if (!cache || cache.offsetByUtcDay.size > MAX_CACHED_DAYS) {
    const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    cache = { formatter, offsetByUtcDay: new Map() };
    cacheByTimeZone.set(timeZone, cache);
  }
  return cache;
}

function readOffsetMinutes({ formatter }: ZoneCache, epochMs: number): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(epochMs)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function getOffsetAtUtcMidnight(cache: ZoneCache, utcDay: number): number {
  let offsetMinutes = cache.offsetByUtcDay.get(utcDay);
  if (offsetMinutes === undefined) {
    offsetMinutes = readOffsetMinutes(cache, utcDay * DAY_MS);
    cache.offsetByUtcDay.set(utcDay, offsetMinutes);
  }
  return offsetMinutes;
}

/** Calls `Intl` only for an uncached UTC day, or for one in which the offset changes. */
function getOffsetAt(cache: ZoneCache, epochMs: number): number {
  const utcDay = Math.floor(epochMs / DAY_MS);
  const offsetMinutes = getOffsetAtUtcMidnight(cache, utcDay);
  return offsetMinutes === getOffsetAtUtcMidnight(cache, utcDay + 1)
    ? offsetMinutes
    : readOffsetMinutes(cache, epochMs);
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  return getOffsetAt(getZoneCache(timeZone), instant.getTime());
}

/** Returns `instant` in the API's format, such as `2027-03-01T18:00:00+04:00`. */
export function formatTimestamp(instant: Date, timeZone: string): string {
  return formatAtOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function formatTimeSpan({ startsAt, endsAt }: TimeSpan, timeZone: string) {
  return {
    startsAt: formatTimestamp(startsAt, timeZone),
    endsAt: formatTimestamp(endsAt, timeZone),
  };
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return getWallDate(formatTimestamp(instant, timeZone));
}

/** Returns the epoch minute of the wall time `minute` minutes after the midnight of `date`. */
export function resolveEpochMinute(date: string, minute: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const wallMs = Date.parse(date) + minute * MINUTE_MS;
  const estimatedMs = wallMs - getOffsetAt(cache, wallMs) * MINUTE_MS;
  return wallMs / MINUTE_MS - getOffsetAt(cache, estimatedMs);
}

/** Returns the instant of the wall time `minute` minutes after the midnight of `date`. */
export function resolveInstant(date: string, minute: number, timeZone: string): Date {
  return fromEpochMinute(resolveEpochMinute(date, minute, timeZone));
}
