import { type } from 'arktype';
import { Period } from './primitives.ts';
import type { RouteTable } from './route.ts';

const ClubReport = type({
  occupancy: type({
    weekdayIndex: 'number',
    hour: 'number',
    availableMinutes: 'number',
    bookedMinutes: 'number',
  }).array(),
  /** Every date of the period, with the tetri received minus the tetri returned. */
  revenue: type({
    date: 'string',
    amountsTetri: { card: 'number', cash: 'number', terminal: 'number', transfer: 'number' },
    /** The same total, by kind of order. */
    kindAmountsTetri: {
      booking: 'number',
      lesson: 'number',
      class: 'number',
      tournament: 'number',
      sale: 'number',
      credit_purchase: 'number',
    },
    /** The same total, by what the money paid for when it was received. */
    sourceAmountsTetri: { courts: 'number', credit: 'number', products: 'number', fees: 'number' },
  }).array(),
  /** What was charged in the period, paid or not, minus what was taken off or waived in it. */
  chargesTetri: { products: 'number', fees: 'number' },
});
export type ClubReport = typeof ClubReport.infer;
export type DailyRevenue = ClubReport['revenue'][number];
export type RevenueMethod = keyof DailyRevenue['amountsTetri'];

export const clubReportRoutes = {
  'GET /clubs/:clubId/report': {
    summary:
      'Occupancy by weekday and hour, and revenue by date, method and source, for up to 366 days',
    query: Period,
    response: ClubReport,
  },
} as const satisfies RouteTable;
