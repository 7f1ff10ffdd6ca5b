// The two statements on a club's reservations of one date. Both compute the same fingerprint: a
// 64-bit hash of the rows that occupy the date at the time `now`, so an expiring hold changes it too.
import { type CourtSpan, toEpochInterval } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { GAP_MARGIN_MINUTES } from '@padel/core/domain/slotOffers.ts';
import { BOOKING_DURATIONS_MINUTES } from '@padel/core/enums.ts';
import { type RawBuilder, sql } from 'kysely';
import { isAnyId } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { isOccupying } from '../reservations/readReservations.ts';

/** The latest end of a slot, in minutes from its business date's midnight. */
const LATEST_SLOT_END_MINUTE = LATEST_CLOSING_MINUTE + Math.max(...BOOKING_DURATIONS_MINUTES);

/** Each hash seeds the next one, so two rows that exchange their courts change the aggregate. */
const FINGERPRINT = sql`bit_xor(interval_hash_extended(ends_at - starts_at,
  interval_hash_extended(starts_at - 'epoch'::timestamptz, uuid_hash_extended(court_id, 0))))`;

/** A null `date` is each club's today. */
export type DayParams = { date: string | null; now: Date };

/** The time that is reserved at one club on one date. Intervals are in epoch minutes. */
export type ReservedTime = Readonly<{
  fingerprint: string | null;
  intervalCount: number;
  getIntervals: (courtId: string) => readonly Interval[];
}>;

/** Returns the `from` and `where` clauses of a subquery on a row of `clubs`. */
function buildDayClauses(bindParameter: ParameterBinder<DayParams>): RawBuilder<unknown> {
  const today = sql`(${bindParameter('now')}::timestamptz at time zone clubs.time_zone)::date`;
  const date = sql`coalesce(${bindParameter('date')}::date, ${today})`;
  const resolveMinute = (minute: number) =>
    sql<Date>`(midnight + make_interval(mins => ${sql.lit(minute)}))`;
  const startsAt = resolveMinute(-GAP_MARGIN_MINUTES);
  const endsAt = resolveMinute(LATEST_SLOT_END_MINUTE + GAP_MARGIN_MINUTES);
  return sql`from timezone(clubs.time_zone, ${date}::timestamp) as midnight,
      courts join reservations on court_id = courts.id
    where courts.club_id = clubs.id and ${isOccupying(startsAt, endsAt, bindParameter('now'))}`;
}

/** A subquery on a row of `clubs`. It is null for a date with no reservation. */
export function selectFingerprint(bindParameter: ParameterBinder<DayParams>) {
  const clauses = buildDayClauses(bindParameter);
  return sql<string | null>`(select ${FINGERPRINT}::text ${clauses})`.as('fingerprint');
}

/** Selects active clubs, for `attachClubs` and `attachReservedTime`. */
export function selectClubVersions(db: Database, bindParameter: ParameterBinder<DayParams>) {
  return db
    .selectFrom('clubs')
    .select(['id as clubId', 'revision', selectFingerprint(bindParameter)])
    .where('status', '=', sql.lit('active'));
}

type ReservationRow = CourtSpan & { fingerprint: string };

const selectReservations = prepareQuery(
  (db, bindParameter: ParameterBinder<DayParams & { clubIds: readonly string[] }>) => {
    const reservations = sql<ReservationRow>`(
      select court_id, starts_at, ends_at, (${FINGERPRINT} over ())::text as fingerprint
      ${buildDayClauses(bindParameter)})`;
    return db
      .selectFrom('clubs')
      .crossJoinLateral(reservations.as('dayReservations'))
      .select(['id as clubId', 'courtId', 'startsAt', 'endsAt', 'fingerprint'])
      .where(isAnyId('id', bindParameter('clubIds')));
  },
);

function toReservedTime(rows: readonly ReservationRow[]): ReservedTime {
  const intervalsByCourtId = new Map<string, Interval[]>();
  for (const [courtId, courtRows] of Map.groupBy(rows, (row) => row.courtId))
    intervalsByCourtId.set(courtId, courtRows.map(toEpochInterval));
  return {
    fingerprint: rows[0]?.fingerprint ?? null,
    intervalCount: rows.length,
    getIntervals: (courtId) => intervalsByCourtId.get(courtId) ?? [],
  };
}

export const NO_RESERVED_TIME = toReservedTime([]);

/** Returns a function from each of `clubIds` to its reserved time. It uses no cache. */
export async function readReservedTime(
  db: Database,
  params: DayParams & { clubIds: readonly string[] },
): Promise<(clubId: string) => ReservedTime> {
  const { rows } = await selectReservations(db, params);
  const reservedTimeByClubId = new Map<string, ReservedTime>();
  for (const [clubId, clubRows] of Map.groupBy(rows, (row) => row.clubId))
    reservedTimeByClubId.set(clubId, toReservedTime(clubRows));
  return (clubId) => reservedTimeByClubId.get(clubId) ?? NO_RESERVED_TIME;
}
