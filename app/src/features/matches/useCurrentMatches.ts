import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Match } from '@padel/core/contract/matchViews.ts';
import { useApiList } from '../../api/useApiList';
import { useNow } from '../../state/serverTime';

/** Returns the player's matches that are still to be played or scored. */
export function useCurrentMatches(): Match[] | undefined {
  return useApiList('GET /me/matches', {}, { shouldLoadAll: true }).data?.items;
}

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
