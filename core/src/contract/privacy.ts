import { type } from 'arktype';
import type { RouteTable } from './route.ts';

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
  /** Card payments that are kept, because their free cancellation has ended. */
  forfeitedTetri: 'number',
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
