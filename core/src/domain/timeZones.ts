// Conversions that need the time zone database. Only the server imports this module: the app
// prints the wall time of the timestamps that it receives.
import {
  DAY_MS,
  formatAtOffset,
  fromEpochMinute,
  getWallDate,
  MINUTE_MS,
  type TimeSpan,
  toEpochMinute,
} from './dates.ts';

const MAX_CACHED_VALUES = 8000;

type ZoneCache = {
  formatter: Intl.DateTimeFormat;
  offsetByUtcDay: Map<number, number>;
  timestampByEpochMinute: Map<number, string>;
};
const cacheByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = cacheByTimeZone.get(timeZone);
  if (!cache || cache.offsetByUtcDay.size + cache.timestampByEpochMinute.size > MAX_CACHED_VALUES) {
    const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    cache = { formatter, offsetByUtcDay: new Map(), timestampByEpochMinute: new Map() };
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

/** A cached `formatTimestamp`, for the times on the grid that all clubs share. */
export function formatEpochMinute(epochMinute: number, timeZone: string): string {
  const { timestampByEpochMinute } = getZoneCache(timeZone);
  let timestamp = timestampByEpochMinute.get(epochMinute);
  if (timestamp === undefined) {
    timestamp = formatTimestamp(fromEpochMinute(epochMinute), timeZone);
    timestampByEpochMinute.set(epochMinute, timestamp);
  }
  return timestamp;
}

export function formatTimeSpan({ startsAt, endsAt }: TimeSpan, timeZone: string) {
  return {
    startsAt: formatEpochMinute(toEpochMinute(startsAt), timeZone),
    endsAt: formatEpochMinute(toEpochMinute(endsAt), timeZone),
  };
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return getWallDate(formatTimestamp(instant, timeZone));
}

/** Returns `resolveEpochMinute` for one date. */
export function createMinuteResolver(date: string, timeZone: string): (minute: number) => number {
  const cache = getZoneCache(timeZone);
  const midnightMs = Date.parse(date);
  return (minute) => {
    const wallMs = midnightMs + minute * MINUTE_MS;
    const estimatedMs = wallMs - getOffsetAt(cache, wallMs) * MINUTE_MS;
    return wallMs / MINUTE_MS - getOffsetAt(cache, estimatedMs);
  };
}

/** Returns the epoch minute of the wall time `minute` minutes after the midnight of `date`. */
export function resolveEpochMinute(date: string, minute: number, timeZone: string): number {
  return createMinuteResolver(date, timeZone)(minute);
}

/** Returns the instant of the wall time `minute` minutes after the midnight of `date`. */
export function resolveInstant(date: string, minute: number, timeZone: string): Date {
  return fromEpochMinute(resolveEpochMinute(date, minute, timeZone));
}
