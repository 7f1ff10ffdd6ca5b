// A conditional read, like HTTP's with an ETag: the statement hashes a club's reservations of one
// date into a fingerprint, and returns them only if this process does not have that fingerprint.
import type { Interval } from '@padel/core/domain/intervals.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { GAP_MARGIN_MINUTES } from '@padel/core/domain/slotOffers.ts';
import { BOOKING_DURATIONS_MINUTES } from '@padel/core/enums.ts';
import { type SelectQueryBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { isOccupying } from '../reservations/readReservations.ts';

/** The latest end of a slot, in minutes from its business date's midnight. */
const LATEST_SLOT_END_MINUTE = LATEST_CLOSING_MINUTE + Math.max(...BOOKING_DURATIONS_MINUTES);

/** 64 bits. Each hash seeds the next one, so two rows that exchange their courts change the result. */
const FINGERPRINT = sql`coalesce(bit_xor(interval_hash_extended(ends_at - starts_at,
  interval_hash_extended(starts_at - 'epoch'::timestamptz, uuid_hash_extended(court_id, 0)))), 0)::text`;

/** A null `date` is each club's today. */
type DayParams = { date: string | null; now: Date };
type ConditionalParams = DayParams & { knownFingerprints: readonly string[] };

/** The time that is reserved at a club on one date. `intervalsJson` is parsed only when needed. */
export type ReservedTime = Readonly<{ fingerprint: string; intervalsJson: string }>;

/** Returns a court's reserved intervals, in epoch minutes. */
export type IntervalReader = (courtId: string) => Interval[];

/** Each entry has the `intervalsJson` of a query's latest rows, by fingerprint. Sizes are in bytes. */
const knownIntervalsByParams = new LRUCache<string, Map<string, string>>({
  maxSize: 6_000_000,
  sizeCalculation: (jsonByFingerprint) =>
    jsonByFingerprint.values().reduce((size, json) => size + json.length + 100, 500),
});

/** A lateral subquery on a row of `clubs`. `intervalsJson` is empty for a known fingerprint. */
function selectReservedTime(bindParameter: ParameterBinder<ConditionalParams>) {
  const now = bindParameter('now');
  const today = sql`(${now}::timestamptz at time zone clubs.time_zone)::date`;
  const date = sql`coalesce(${bindParameter('date')}::date, ${today})`;
  const midnight = sql`timezone(clubs.time_zone, ${date}::timestamp) as midnight`;
  const resolveMinute = (minute: number) =>
    sql<Date>`(midnight + make_interval(mins => ${sql.lit(minute)}))`;
  const isOnDate = isOccupying(
    resolveMinute(-GAP_MARGIN_MINUTES),
    resolveMinute(LATEST_SLOT_END_MINUTE + GAP_MARGIN_MINUTES),
    now,
  );
  const knownFingerprints = bindParameter('knownFingerprints');
  const intervalsJson = sql`
    select coalesce(json_object_agg(courts.id, array(
      select array[date_part('epoch', starts_at) / 60, date_part('epoch', ends_at) / 60]::integer[]
      from reservations where court_id = courts.id and ${isOnDate} order by starts_at)), '{}')::text
    from ${midnight}, courts where courts.club_id = clubs.id`;
  return sql<ReservedTime>`(
    select ${FINGERPRINT} as fingerprint,
      case when ${FINGERPRINT} = any(${knownFingerprints}::text[]) then ''
        else (${intervalsJson}) end as intervals_json
    from ${midnight}, courts join reservations on court_id = courts.id
    where courts.club_id = clubs.id and ${isOnDate})`.as('reservedTime');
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
    const knownIntervals = knownIntervalsByParams.get(key) ?? new Map<string, string>();
    const knownFingerprints = [...knownIntervals.keys()];
    const { rows } = await runQuery(db, { ...params, knownFingerprints });
    const latestIntervals = new Map<string, string>();
    const clubRows = rows.map((row) => {
      const { fingerprint } = row;
      const intervalsJson = knownIntervals.get(fingerprint) ?? row.intervalsJson;
      latestIntervals.set(fingerprint, intervalsJson);
      return { ...row, reservedTime: { fingerprint, intervalsJson } };
    });
    if (rows.some((row) => row.intervalsJson)) knownIntervalsByParams.set(key, latestIntervals);
    return clubRows;
  };
}

export function parseReservedTime({ intervalsJson }: ReservedTime): IntervalReader {
  const boundsByCourtId = JSON.parse(intervalsJson) as Record<string, [number, number][]>;
  return (courtId) => (boundsByCourtId[courtId] ?? []).map(([start, end]) => ({ start, end }));
}
