import type { ClubReport, DailyRevenue, Period } from '@padel/core/contract/clubData.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { fromEpochMinute, type TimeSpan } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { computeOccupancy, type CourtUsage } from '@padel/core/domain/occupancy.ts';
import { getBusinessDayInterval } from '@padel/core/domain/schedule.ts';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { isOccupying } from '../reservations/readReservations.ts';
import { listPeriodDates, resolvePeriod } from './period.ts';

function parseIntervals(json: string): Interval[] {
  return (JSON.parse(json) as [number, number][]).map(([start, end]) => ({ start, end }));
}

async function readCourtUsage(
  db: Database,
  courtId: string,
  { startsAt, endsAt }: TimeSpan,
  now: Date,
): Promise<CourtUsage> {
  // Text, because the camel case plugin would copy every element of a parsed JSON value.
  const selectBounds = (condition: Expression<unknown>) => sql<string>`to_json(array(
    select array[date_part('epoch', starts_at) / 60, date_part('epoch', ends_at) / 60]::int[]
    from reservations
    where court_id = ${courtId} and ${isOccupying(startsAt, endsAt, now)} and ${condition}
    order by starts_at))::text`;
  // Each subquery reads only an index, whereas selecting `kind` would read the table.
  const { reserved, blocked } = await db
    .selectNoFrom([
      selectBounds(sql`true`).as('reserved'),
      selectBounds(sql`kind = 'block'`).as('blocked'),
    ])
    .executeTakeFirstOrThrow();
  return { reserved: parseIntervals(reserved), blocked: parseIntervals(blocked) };
}

async function readRevenue(
  db: Database,
  club: Club,
  dates: readonly string[],
  { startsAt, endsAt }: TimeSpan,
): Promise<DailyRevenue[]> {
  const dayEnds = dates.map((date) => fromEpochMinute(getBusinessDayInterval(club, date).end));
  const totals = await db
    .selectFrom('revenueEntries')
    .select((eb) => [
      sql<number>`width_bucket(occurred_at, ${dayEnds}::timestamptz[])`.as('dateIndex'),
      'method',
      eb.fn.sum<number>('amountTetri').as('amountTetri'),
    ])
    .where('clubId', '=', club.id)
    .where('occurredAt', '>=', startsAt)
    .where('occurredAt', '<', endsAt)
    .groupBy(['dateIndex', 'method'])
    .execute();
  const totalsByDateIndex = Map.groupBy(totals, ({ dateIndex }) => dateIndex);
  return dates.map((date, dateIndex) => {
    const amountsTetri = { card: 0, cash: 0, terminal: 0, transfer: 0 };
    for (const { method, amountTetri } of totalsByDateIndex.get(dateIndex) ?? [])
      amountsTetri[method] = amountTetri;
    return { date, amountsTetri };
  });
}

export async function getClubReport(
  { db, clock }: Context,
  clubId: string,
  period: Period,
): Promise<ClubReport> {
  const dates = listPeriodDates(period);
  const club = await getClub(db, clubId);
  const span = resolvePeriod(club, period);
  const now = clock.getTime();
  const courts: CourtUsage[] = [];
  for (const { id } of listOpenCourts(club)) courts.push(await readCourtUsage(db, id, span, now));
  return {
    revenue: await readRevenue(db, club, dates, span),
    occupancy: computeOccupancy(club, dates, courts),
  };
}
