import type { ClubReport, DailyRevenue, RevenueMethod } from '@padel/core/contract/clubReports.ts';
import { DESK_PAYMENT_METHODS } from '@padel/core/enums.ts';

export const REVENUE_METHODS: readonly RevenueMethod[] = ['card', ...DESK_PAYMENT_METHODS];

/** Returns the total revenue in tetri. */
export function sumRevenue(days: readonly DailyRevenue[], methods = REVENUE_METHODS): number {
  return days
    .flatMap(({ amountsTetri }) => methods.map((method) => amountsTetri[method]))
    .reduce((sum, amountTetri) => sum + amountTetri, 0);
}

/** `percent` is undefined if `cells` have no available time. */
export function sumOccupancy(cells: ClubReport['occupancy']) {
  const bookedMinutes = cells.reduce((sum, cell) => sum + cell.bookedMinutes, 0);
  const availableMinutes = cells.reduce((sum, cell) => sum + cell.availableMinutes, 0);
  const percent =
    availableMinutes > 0 ? Math.round((bookedMinutes * 100) / availableMinutes) : undefined;
  return { bookedMinutes, percent };
}
