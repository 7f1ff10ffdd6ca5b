import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Match } from '@padel/core/contract/matches.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { ListRow } from '../../ui/layout/List';
import { useAttachableBookings, useBookingMatch, useCurrentMatches } from './useCurrentMatches';

function needsBooking(match: Match, booking: Booking): boolean {
  return (
    !match.bookingId &&
    match.sport === booking.court.sport &&
    Date.parse(match.startsAt) < Date.parse(booking.endsAt) &&
    Date.parse(booking.startsAt) < Date.parse(match.endsAt)
  );
}

/** Opens the booking's match, attaches the booking to the player's match at that time, or creates one. */
export function BookingMatchRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const bookingId = booking.id;
  const attachedMatch = useBookingMatch(bookingId);
  const isAttachable = useAttachableBookings()?.some(({ id }) => id === bookingId);
  const unbookedMatch = useCurrentMatches()?.find(
    (match) => match.organiserId === userId && needsBooking(match, booking),
  );
  const openMatch = ({ id }: Match) => navigation.navigate('Match', { matchId: id }, { pop: true });
  const attachment = useApiMutation('PUT /matches/:matchId/booking', { onSuccess: openMatch });

  const rowProps = { icon: UsersRound, color: 'primary', isStrong: true } as const;
  if (attachedMatch)
    return (
      <ListRow
        {...rowProps}
        label={t('matches.openMatch')}
        onPress={() => openMatch(attachedMatch)}
      />
    );
  if (!isAttachable) return null;
  return unbookedMatch ? (
    <ListRow
      {...rowProps}
      label={t('matches.useForMatch')}
      description={joinDetails(
        unbookedMatch.club.name,
        t('common.dateAndTime', { timestamp: unbookedMatch.startsAt }),
      )}
      onPress={() =>
        attachment.sendRequest({ params: { matchId: unbookedMatch.id }, body: { bookingId } })
      }
    />
  ) : (
    <ListRow
      {...rowProps}
      label={t('matches.turnIntoMatch')}
      description={t('matches.turnIntoMatchHint')}
      onPress={() => navigation.navigate('CreateMatch', { bookingId })}
    />
  );
}
