import type { ClubReport, DailyRevenue, RevenueMethod } from '@padel/core/contract/clubReports.ts';
import { REVENUE_SOURCES, type RevenueSource } from '@padel/core/domain/billing/sources.ts';
import { DESK_PAYMENT_METHODS } from '@padel/core/enums.ts';

export const REVENUE_METHODS: readonly RevenueMethod[] = ['card', ...DESK_PAYMENT_METHODS];

/** `previousReport` is undefined until it has loaded. */
export type ComparedReports = { report: ClubReport; previousReport: ClubReport | undefined };

export function getDayTotal({ amountsTetri }: DailyRevenue): number {
  return REVENUE_METHODS.reduce((sumTetri, method) => sumTetri + amountsTetri[method], 0);
}

/** Returns the period's revenue in tetri, or the part of it that `getAmountTetri` selects. */
export function sumRevenue({ revenue }: ClubReport, getAmountTetri = getDayTotal): number {
  return revenue.reduce((sumTetri, day) => sumTetri + getAmountTetri(day), 0);
}

/** `percent` is undefined if `cells` have no available time. */
export function sumOccupancy(cells: ClubReport['occupancy']) {
  const bookedMinutes = cells.reduce((sum, cell) => sum + cell.bookedMinutes, 0);
  const availableMinutes = cells.reduce((sum, cell) => sum + cell.availableMinutes, 0);
  const percent = availableMinutes > 0 ? (bookedMinutes * 100) / availableMinutes : undefined;
  return { bookedMinutes, availableMinutes, percent };
}

/** Omits what the club did not use in either period. */
export function listUsedSources({ report, previousReport }: ComparedReports): RevenueSource[] {
  const days = [...report.revenue, ...(previousReport?.revenue ?? [])];
  return REVENUE_SOURCES.filter(
    (source) => source === 'courts' || days.some((day) => day.sourceAmountsTetri[source] !== 0),
  );
}
