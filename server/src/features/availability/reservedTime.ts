// A query selects a date's fingerprint, and this module returns the reserved time that has it.
import type { Interval } from '@padel/core/domain/intervals.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import { NO_RESERVED_TIME, readReservedTime, type ReservedTime } from './dayReservations.ts';

type DayVersion = Readonly<{ clubId: string; fingerprint: string | null }>;

/** About 10 MB. An entry's own size is that of 10 intervals. */
const reservedTimeByVersion = new LRUCache<string, ReservedTime>({
  maxSize: 150_000,
  sizeCalculation: ({ intervalCount }) => intervalCount + 10,
});

const pendingReadByKey = new Map<string, ReturnType<typeof readReservedTime>>();

function findReservedTime({ clubId, fingerprint }: DayVersion): ReservedTime | undefined {
  return fingerprint ? reservedTimeByVersion.get(`${clubId} ${fingerprint}`) : NO_RESERVED_TIME;
}

/** Stores each club's rows under their own fingerprint, which may be newer than the caller's. */
async function readIntoCache({ db, clock }: Context, clubIds: readonly string[], date: string) {
  const getClubValue = await readReservedTime(db, { clubIds, date, now: clock.getTime() });
  for (const clubId of clubIds) {
    const reservedTime = getClubValue(clubId);
    reservedTimeByVersion.set(`${clubId} ${reservedTime.fingerprint}`, reservedTime);
  }
  return getClubValue;
}

/** Concurrent calls for the same clubs share one read, or two if a write commits meanwhile. */
async function loadReservedTime(context: Context, versions: readonly DayVersion[], date: string) {
  const clubIds = versions.map(({ clubId }) => clubId);
  const key = [date, ...clubIds].join();
  // A read that began before this call may be older than `versions`. The next one cannot be.
  const getEarlierValue = await pendingReadByKey.get(key)?.catch(() => undefined);
  if (
    getEarlierValue &&
    versions.every(({ clubId, fingerprint }) => getEarlierValue(clubId).fingerprint === fingerprint)
  )
    return getEarlierValue;

  const read =
    pendingReadByKey.get(key) ??
    readIntoCache(context, clubIds, date).finally(() => pendingReadByKey.delete(key));
  pendingReadByKey.set(key, read);
  return read;
}

/** Returns the club's reserved time on `date` that has the fingerprint of `version`, or a newer one. */
export async function getReservedTime(
  context: Context,
  version: DayVersion,
  date: string,
): Promise<ReservedTime> {
  return (
    findReservedTime(version) ?? (await loadReservedTime(context, [version], date))(version.clubId)
  );
}

/** Adds the result of `getReservedTime` to each row, with one read for all that are not cached. */
export async function attachReservedTime<Row extends DayVersion>(
  context: Context,
  rows: readonly Row[],
  date: string,
): Promise<(Row & { reservedTime: ReservedTime })[]> {
  const cachedValues = rows.map(findReservedTime);
  const missingRows = rows.filter((_, index) => !cachedValues[index]);
  const getLoadedValue =
    missingRows.length > 0
      ? await loadReservedTime(context, missingRows, date)
      : () => NO_RESERVED_TIME;
  return rows.map((row, index) => ({
    ...row,
    reservedTime: cachedValues[index] ?? getLoadedValue(row.clubId),
  }));
}

/**
 * A subquery on `courts`: the JSON text of a flat array with the start and end, in epoch minutes, of
 * each reservation that matches `condition`. Rows or parsed JSON would cost several times as much.
 */
export function selectReservedBounds(condition: Expression<SqlBool>): RawBuilder<string> {
  return sql`('[' || array_to_string(array(
    select array[date_part('epoch', starts_at) / 60, date_part('epoch', ends_at) / 60]::int[]
    from reservations where court_id = courts.id and ${condition} order by starts_at), ',') || ']')`;
}

/** Converts the array of `selectReservedBounds`. */
export function toIntervals(bounds: readonly number[]): Interval[] {
  const intervals = [];
  for (let index = 0; index < bounds.length; index += 2)
    intervals.push({ start: bounds[index], end: bounds[index + 1] } as Interval);
  return intervals;
}
