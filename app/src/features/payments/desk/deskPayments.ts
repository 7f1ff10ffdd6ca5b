import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';

export type PayableEntry = BookingEntry | EventEntry;

/** Returns the route that records a desk payment for `entry`, and its path parameters. */
export function getDeskPaymentRoute(clubId: string, { kind, id }: PayableEntry) {
  const routeKey =
    kind === 'booking'
      ? 'POST /clubs/:clubId/bookings/:bookingId/desk-payments'
      : 'POST /clubs/:clubId/reservations/:ownerId/desk-payments';
  return { routeKey, params: { clubId, bookingId: id, ownerId: id } } as const;
}
