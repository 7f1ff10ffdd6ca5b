import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Match } from '@padel/core/contract/matchViews.ts';
import type { SeatCount } from '@padel/core/domain/matches.ts';
import { NO_LEVEL_LIMITS } from '@padel/core/domain/ratingScale.ts';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { useCreationRefusal } from './seats/useSeatRefusal';
import { useCurrentMatches } from './useCurrentMatches';

const PRIVATE_TERMS = { ...NO_LEVEL_LIMITS, matchType: 'friendly', visibility: 'private' } as const;

type BookedCourt = Pick<Booking, 'id' | 'startsAt' | 'endsAt'> & {
  court: Pick<Booking['court'], 'sport'>;
};

function needsBooking(match: Match, booking: BookedCourt): boolean {
  return (
    !match.bookingId &&
    match.sport === booking.court.sport &&
    Date.parse(match.startsAt) < Date.parse(booking.endsAt) &&
    Date.parse(booking.startsAt) < Date.parse(match.endsAt)
  );
}

/** Returns the match of `booking`, and the writes that give it one and then open it. */
export function useBookingMatch(booking: BookedCourt) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { id: bookingId, startsAt, endsAt } = booking;
  const matches = useCurrentMatches()?.filter(({ organiserId }) => organiserId === userId) ?? [];
  const openMatch = ({ id }: Match) => navigation.navigate('Match', { matchId: id }, { pop: true });
  const creation = useApiMutation('POST /matches', { onSuccess: openMatch });
  const attachment = useApiMutation('PUT /matches/:matchId/booking', { onSuccess: openMatch });
  return {
    attachedMatch: matches.find((match) => match.bookingId === bookingId),
    /** The player's match at the booking's time, which has no court yet. */
    unbookedMatch: matches.find((match) => needsBooking(match, booking)),
    refusal: useCreationRefusal({ ...PRIVATE_TERMS, startsAt, endsAt }),
    isPending: creation.isPending || attachment.isPending,
    openMatch,
    createPrivateMatch: (options: { seatCount: SeatCount; inviteeIds?: string[] }) =>
      creation.sendRequest({ body: { ...PRIVATE_TERMS, ...options, bookingId } }),
    attachBooking: ({ id: matchId }: Match) =>
      attachment.sendRequest({ params: { matchId }, body: { bookingId } }),
  };
}
