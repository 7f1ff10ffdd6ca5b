import type { Interval } from '@padel/core/domain/intervals.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { GAP_MARGIN_MINUTES } from '@padel/core/domain/slotOffers.ts';
import { BOOKING_DURATIONS_MINUTES } from '@padel/core/enums.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { ParameterBinder } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { isOccupying } from '../reservations/readReservations.ts';

/** The latest end of a slot, in minutes from its business date's midnight. */
const LATEST_SLOT_END_MINUTE = LATEST_CLOSING_MINUTE + Math.max(...BOOKING_DURATIONS_MINUTES);

/** A null `date` is each club's today. */
export type DayParams = { date: string | null; now: Date };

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

/** Selects active clubs with the time reserved on `date`, for `parseReservedTime`. */
export function selectClubsWithReservedTime(
  db: Database,
  bindParameter: ParameterBinder<DayParams>,
) {
  const today = sql`(${bindParameter('now')}::timestamptz at time zone clubs.time_zone)::date`;
  const resolveMinute = (minute: number) =>
    sql<Date>`(midnight + make_interval(mins => ${sql.lit(minute)}))`;
  const startsAt = resolveMinute(-GAP_MARGIN_MINUTES);
  const endsAt = resolveMinute(LATEST_SLOT_END_MINUTE + GAP_MARGIN_MINUTES);
  const bounds = selectReservedBounds(isOccupying(startsAt, endsAt, bindParameter('now')));
  const reservedTime = sql<string | null>`(
    select string_agg('["' || courts.id || '",' || ${bounds} || ']', ',')
    from courts,
      timezone(clubs.time_zone, coalesce(${bindParameter('date')}::date, ${today})::timestamp) as midnight
    where club_id = clubs.id)`;
  return db
    .selectFrom('clubs')
    .select(['id as clubId', 'revision', reservedTime.as('reservedTime')])
    .where('status', '=', sql.lit('active'));
}

/** Returns a function from a court id to its reserved intervals, in epoch minutes. */
export function parseReservedTime(entries: string | null): (courtId: string) => Interval[] {
  const boundsByCourtId = new Map(JSON.parse(`[${entries ?? ''}]`) as [string, number[]][]);
  return (courtId) => toIntervals(boundsByCourtId.get(courtId) ?? []);
}
