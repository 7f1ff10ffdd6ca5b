import type { Interval } from '@padel/core/domain/intervals.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { BOOKING_DURATIONS_MINUTES } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { isOccupying } from '../reservations/readReservations.ts';

/** The latest end of a slot, in minutes from its business date's midnight. */
const LATEST_SLOT_END_MINUTE = LATEST_CLOSING_MINUTE + Math.max(...BOOKING_DURATIONS_MINUTES);

/** Maps a court id to the [start, end] of each reservation, in epoch seconds. */
type ReservedTime = Record<string, [number, number][]> | null;

/** Selects active clubs with the time reserved on `date`, which defaults to each club's today. */
export function selectClubsWithReservedTime(db: Database, date: string | undefined, now: Date) {
  const localDate = sql<string>`coalesce(${date ?? null}::date, (${now}::timestamptz at time zone clubs.time_zone)::date)`;
  const startsAt = sql<Date>`(${localDate}::timestamp at time zone clubs.time_zone)`;
  const endsAt = sql<Date>`(${startsAt} + make_interval(mins => ${sql.lit(LATEST_SLOT_END_MINUTE)}))`;
  const reservedTime = sql<ReservedTime>`(
    select json_object_agg(courts.id, array(
      select array[date_part('epoch', starts_at)::bigint, date_part('epoch', ends_at)::bigint]
      from reservations where court_id = courts.id and ${isOccupying(startsAt, endsAt, now)}))
    from courts where club_id = clubs.id)`;
  return db
    .selectFrom('clubs')
    .select(['id as clubId', 'revision', reservedTime.as('reservedTime')])
    .where('status', '=', sql.lit('active'));
}

/** Returns the reserved intervals of `courtId`, in epoch minutes. */
export function getReservedIntervals(reservedTime: ReservedTime, courtId: string): Interval[] {
  return (reservedTime?.[courtId] ?? []).map(([start, end]) => ({
    start: start / 60,
    end: end / 60,
  }));
}
