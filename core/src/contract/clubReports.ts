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
  }).array(),
});
export type ClubReport = typeof ClubReport.infer;
export type DailyRevenue = ClubReport['revenue'][number];
export type RevenueMethod = keyof DailyRevenue['amountsTetri'];

export const clubReportRoutes = {
  'GET /clubs/:clubId/report': {
    summary: 'Occupancy by weekday and hour, and revenue by date and method, for up to 366 days',
    query: Period,
    response: ClubReport,
  },
} as const satisfies RouteTable;
