import type { RevenueMethod } from '@padel/core/contract/clubReports.ts';

export type ClubDataTables = {
  /** The court and time that a booking had in the file from which it was imported. */
  importedSlots: { bookingId: string; courtId: string; startsAt: Date; endsAt: Date };
  /** Written only by triggers on `deskPayments`, `eventPayments`, `payments` and `refunds`. */
  revenueEntries: { clubId: string; method: RevenueMethod; amountTetri: number; occurredAt: Date };
};
