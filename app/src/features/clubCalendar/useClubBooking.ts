import { useApiQuery } from '../../api/useApiQuery';

/** Follows a booking live. A null `bookingId` disables the query. */
export function useClubBooking(clubId: string, bookingId: string | null) {
  return useApiQuery(
    'GET /clubs/:clubId/bookings/:bookingId',
    bookingId ? { params: { clubId, bookingId } } : null,
  );
}
