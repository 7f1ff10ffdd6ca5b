import type { ClubReport, DailyRevenue } from '@padel/core/contract/clubReports.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import { REVENUE_SOURCES } from '@padel/core/domain/billing/sources.ts';
import { computeOccupancy } from '@padel/core/domain/occupancy.ts';
import type { Context } from '../../context.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { listPeriodDates, resolvePeriod } from '../clubs/period.ts';
import { toSourceAmounts } from '../ledger/revenue.ts';
import { type EpochMinuteRow, readReportSums, type RevenueRow } from './readReportSums.ts';

const toInterval = ([start, end]: EpochMinuteRow) => ({ start, end });

function toDailyRevenue(date: string, rows: readonly RevenueRow[] = []): DailyRevenue {
  const amountsTetri = { card: 0, cash: 0, terminal: 0, transfer: 0 };
  const kindAmountsTetri = {
    booking: 0,
    lesson: 0,
    class: 0,
    tournament: 0,
    sale: 0,
    credit_purchase: 0,
  };
  const sourceAmountsTetri = { courts: 0, credit: 0, products: 0, fees: 0 };
  for (const [, method, orderKind, amountTetri, productTetri, feeTetri] of rows) {
    amountsTetri[method] += amountTetri;
    kindAmountsTetri[orderKind] += amountTetri;
    const rowAmountsTetri = toSourceAmounts({ orderKind, amountTetri, productTetri, feeTetri });
    for (const source of REVENUE_SOURCES) sourceAmountsTetri[source] += rowAmountsTetri[source];
  }
  return { date, amountsTetri, kindAmountsTetri, sourceAmountsTetri };
}

export async function getClubReport(
  { db, clock }: Context,
  clubId: string,
  period: Period,
): Promise<ClubReport> {
  const dates = listPeriodDates(period);
  const club = await getClub(db, clubId);
  const { courts, revenueRows, productTetri, feeTetri } = await readReportSums(db, {
    ...period,
    ...resolvePeriod(club, period),
    clubId,
    now: clock.getTime(),
  });
  const rowsByDate = Map.groupBy(revenueRows, ([date]) => date);
  const usages = club.courts.map((court) => {
    const { reservedRows = [], blockedRows = [] } = courts.find(({ id }) => id === court.id) ?? {};
    return {
      court,
      reservedIntervals: reservedRows.map(toInterval),
      blockedIntervals: blockedRows.map(toInterval),
    };
  });
  return {
    revenue: dates.map((date) => toDailyRevenue(date, rowsByDate.get(date))),
    occupancy: computeOccupancy(club, dates, usages),
    chargesTetri: { products: productTetri, fees: feeTetri },
  };
}
