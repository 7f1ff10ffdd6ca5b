import type { Booking } from '@padel/core/contract/bookings.ts';
import { useApiList } from '../../api/useApiList';
import { useNow } from '../../state/serverTime';
import { useCurrentMatches } from './useCurrentMatches';

/** Returns the player's bookings that a match can use, or `undefined` while they load. */
export function useAttachableBookings(): Booking[] | undefined {
  const nowMs = useNow();
  const matches = useCurrentMatches();
  const bookings = useApiList('GET /bookings', { query: { period: 'upcoming' } }).data?.items;
  return (
    matches &&
    bookings?.filter(
      ({ id, status, startsAt, tournamentId }) =>
        status === 'confirmed' &&
        !tournamentId &&
        Date.parse(startsAt) > nowMs &&
        !matches.some(({ bookingId }) => bookingId === id),
    )
  );
}
