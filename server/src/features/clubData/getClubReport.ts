import type { ClubReport, DailyRevenue, Period } from '@padel/core/contract/clubData.ts';
import { fromEpochMinute, type TimeSpan } from '@padel/core/domain/dates.ts';
import { computeOccupancy, type CourtUsage } from '@padel/core/domain/occupancy.ts';
import { getBusinessDayInterval } from '@padel/core/domain/schedule.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { type Club, getClub, listOpenCourts } from '../clubs/clubSnapshots.ts';
import { isOccupying } from '../reservations/readReservations.ts';
import { listPeriodDates, resolvePeriod } from './period.ts';

async function readCourtUsage(
  db: Database,
  courtId: string,
  { startsAt, endsAt }: TimeSpan,
  now: Date,
): Promise<CourtUsage> {
  const intervals = db
    .selectFrom('reservations')
    .select([
      sql<number>`(date_part('epoch', starts_at) / 60)::integer`.as('start'),
      sql<number>`(date_part('epoch', ends_at) / 60)::integer`.as('end'),
    ])
    .where('courtId', '=', courtId)
    .where(isOccupying(startsAt, endsAt, now))
    .orderBy('startsAt');
  // Selecting `kind` in one statement would read the table instead of only its indexes.
  return {
    reserved: await intervals.execute(),
    blocked: await intervals.where('kind', '=', sql.lit('block')).execute(),
  };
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
  context: Context,
  clubId: string,
  period: Period,
): Promise<ClubReport> {
  const dates = listPeriodDates(period);
  const club = await getClub(context.db, clubId);
  const span = resolvePeriod(club, period);
  const now = context.clock.getTime();
  // One snapshot keeps each court's blocks a subset of its reservations.
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const courts: CourtUsage[] = [];
      for (const { id } of listOpenCourts(club))
        courts.push(await readCourtUsage(db, id, span, now));
      return {
        revenue: await readRevenue(db, club, dates, span),
        occupancy: computeOccupancy(club, dates, courts),
      };
    });
}
