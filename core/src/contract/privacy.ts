import { type } from 'arktype';
import type { RouteTable } from './route.ts';

/** Money that would be open after the deletion, including what its own cancellations cause. */
const OpenAmount = type({
  /** A customer has a `debt` or `credit`, or awaits a `return` in person. The other kinds are a coach's. */
  kind: "'debt' | 'credit' | 'return' | 'payout' | 'owedByClub' | 'owedToClub' | 'owedByStudents' | 'owedToStudents'",
  /** The club or the coach on the other side, if there is one. */
  counterpartyName: 'string | null',
  /** Only a `payout` balance can be negative. */
  amountTetri: 'number',
  /** Identifies the anonymous customer record, or the deleted coach. */
  reference: 'string',
});
export type OpenAmount = typeof OpenAmount.infer;

/** The app reads only `openAmounts` and `isLastAdministrator`. It takes the rest from the deletion's effects. */
export const DeletionPreview = type({
  counts: {
    bookings: 'number',
    lessons: 'number',
    matchSeats: 'number',
    tournamentEntries: 'number',
    organisedMatches: 'number',
    organisedTournaments: 'number',
    taughtLessons: 'number',
  },
  refundTetri: 'number',
  /** Payments that are kept, because their free cancellation has ended. */
  forfeitedTetri: 'number',
  openAmounts: OpenAmount.array(),
  hiddenClubNames: 'string[]',
  isLastAdministrator: 'boolean',
});
export type DeletionPreview = typeof DeletionPreview.infer;

export const privacyRoutes = {
  'GET /me/deletion-preview': {
    summary: "What deleting the caller's account now would cancel, refund and hide",
    response: DeletionPreview,
  },
  'DELETE /me': {
    summary: "Deletes the caller's account and ends its sessions, so a repeated request gets 401",
  },
  'GET /me/export': {
    summary: "The caller's data as one JSON file",
    downloadType: 'application/json',
    isLargeDownload: true,
  },
} as const satisfies RouteTable;
