// A conditional read, like HTTP's with an ETag: the statement hashes a club's reservations of one
// date into a fingerprint, and returns them only if this process does not have that fingerprint.
import type { Interval } from '@padel/core/domain/intervals.ts';
import { type SelectQueryBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { DAY_WINDOW } from '../reservations/publishReservations.ts';
import { isOccupying } from '../reservations/readReservations.ts';

/** 64 bits. Each hash seeds the next one, so two rows that exchange their courts change the result. */
const FINGERPRINT = sql`coalesce(bit_xor(interval_hash_extended(ends_at - starts_at,
  interval_hash_extended(starts_at - 'epoch'::timestamptz, uuid_hash_extended(court_id, 0)))), 0)::text`;

/** A null `date` is each club's today. */
type DayParams = { date: string | null; now: Date };
type ConditionalParams = DayParams & { knownFingerprints: readonly string[] };
type ReservedTimeRow = { fingerprint: string; intervalsJson: string };

/** Returns a court's reserved intervals, in epoch minutes. */
export type IntervalReader = (courtId: string) => readonly Interval[];

/** The time that is reserved at a club on one date. */
export type ReservedTime = Readonly<{
  fingerprint: string;
  intervalCount: number;
  getIntervals: IntervalReader;
}>;

/** The values of each query's latest rows, by fingerprint. About 8 MB. The unit is an interval. */
const knownValuesByParams = new LRUCache<string, Map<string, ReservedTime>>({
  maxSize: 150_000,
  sizeCalculation: (valueByFingerprint) =>
    valueByFingerprint.values().reduce((size, { intervalCount }) => size + intervalCount + 10, 10),
});

/** A lateral subquery on a row of `clubs`. `intervalsJson` is empty for a known fingerprint. */
function selectReservedTime(bindParameter: ParameterBinder<ConditionalParams>) {
  const now = bindParameter('now');
  const today = sql`(${now}::timestamptz at time zone clubs.time_zone)::date`;
  const date = sql`coalesce(${bindParameter('date')}::date, ${today})`;
  const midnight = sql`timezone(clubs.time_zone, ${date}::timestamp) as midnight`;
  const resolveMinute = (minute: number) =>
    sql<Date>`(midnight + make_interval(mins => ${sql.lit(minute)}))`;
  const isOnDate = isOccupying(resolveMinute(DAY_WINDOW.start), resolveMinute(DAY_WINDOW.end), now);
  const knownFingerprints = bindParameter('knownFingerprints');
  const intervalsJson = sql`
    select coalesce(json_object_agg(courts.id, array(
      select array[date_part('epoch', starts_at) / 60, date_part('epoch', ends_at) / 60]::integer[]
      from reservations where court_id = courts.id and ${isOnDate} order by starts_at)), '{}')::text
    from ${midnight}, courts where courts.club_id = clubs.id`;
  return sql<ReservedTimeRow>`(
    select ${FINGERPRINT} as fingerprint,
      case when ${FINGERPRINT} = any(${knownFingerprints}::text[]) then ''
        else (${intervalsJson}) end as intervals_json
    from ${midnight}, courts join reservations on court_id = courts.id
    where courts.club_id = clubs.id and ${isOnDate})`.as('reservedTime');
}

function parseReservedTime({ fingerprint, intervalsJson }: ReservedTimeRow): ReservedTime {
  const boundsByCourtId = JSON.parse(intervalsJson) as Record<string, [number, number][]>;
  const intervalsByCourtId = new Map<string, Interval[]>();
  let intervalCount = 0;
  for (const [courtId, bounds] of Object.entries(boundsByCourtId)) {
    if (bounds.length === 0) continue;
    const intervals = bounds.map(([start, end]) => ({ start, end }));
    intervalsByCourtId.set(courtId, intervals);
    intervalCount += intervals.length;
  }
  const getIntervals = (courtId: string) => intervalsByCourtId.get(courtId) ?? [];
  return { fingerprint, intervalCount, getIntervals };
}

/** Like `prepareQuery`, for a query on `clubs`. It adds each club's `reservedTime` on `date`. */
export function prepareDayQuery<Params, Row>(
  selectClubs: (
    db: Database,
    bindParameter: ParameterBinder<Params>,
  ) => SelectQueryBuilder<Tables, 'clubs', Row>,
): (db: Database, params: Params & DayParams) => Promise<(Row & { reservedTime: ReservedTime })[]> {
  const runQuery = prepareQuery((db, bindParameter: ParameterBinder<Params & ConditionalParams>) =>
    selectClubs(db, bindParameter)
      .crossJoinLateral(selectReservedTime(bindParameter))
      .select(['fingerprint', 'intervalsJson']),
  );
  return async (db, params) => {
    const key = JSON.stringify({ ...params, now: undefined });
    const knownValues = knownValuesByParams.get(key) ?? new Map<string, ReservedTime>();
    const { rows } = await runQuery(db, { ...params, knownFingerprints: [...knownValues.keys()] });
    const latestValues = new Map<string, ReservedTime>();
    const clubRows = rows.map((row) => {
      const reservedTime = knownValues.get(row.fingerprint) ?? parseReservedTime(row);
      latestValues.set(row.fingerprint, reservedTime);
      return { ...row, reservedTime };
    });
    if (rows.some((row) => row.intervalsJson)) knownValuesByParams.set(key, latestValues);
    return clubRows;
  };
}
