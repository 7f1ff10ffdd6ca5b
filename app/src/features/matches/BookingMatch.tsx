import type { Booking } from '@padel/core/contract/bookings.ts';
import { computeSeatShare, getDefaultSeatCount } from '@padel/core/domain/matches.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Globe from 'lucide-react-native/icons/globe';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { LimitNotice } from '../../components/LimitNotice';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { LineupCard } from './invitations/LineupCard';
// The parts of a confirmed booking's screen that concern its match. They are a chunk of their own.
import { useUsualLineup } from './invitations/useUsualLineup';
import { useBookingMatch } from './useBookingMatch';

/** Offers the usual group and the city's players until the start, and afterwards opens the match. */
export function BookingMatchSection({
  booking,
  isUpcoming,
}: {
  booking: Booking;
  isUpcoming: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { attachedMatch, refusal, isPending, openMatch, createPrivateMatch } =
    useBookingMatch(booking);
  const lineup = useUsualLineup(booking.court.sport, booking.startsAt);
  if (attachedMatch && !isUpcoming) {
    return (
      <ListCard>
        <ListRow
          icon={UsersRound}
          color="primary"
          isStrong
          label={t('matches.openMatch')}
          onPress={() => openMatch(attachedMatch)}
        />
      </ListCard>
    );
  }
  if (attachedMatch || refusal || !isUpcoming) return null;
  return (
    <>
      {lineup && (
        <LineupCard
          lineup={lineup}
          isPending={isPending}
          onInvite={(inviteeIds) => createPrivateMatch({ seatCount: lineup.seatCount, inviteeIds })}
        />
      )}
      <ListCard>
        <ListRow
          icon={Globe}
          label={t('matches.findPlayers')}
          description={t('matches.findPlayersHint')}
          onPress={() => navigation.navigate('CreateMatch', { bookingId: booking.id })}
        />
      </ListCard>
    </>
  );
}

/** Opens the booking's match, attaches the booking to the player's match at that time, or creates one. */
export function BookingMatchFooter({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const {
    attachedMatch,
    unbookedMatch,
    refusal,
    isPending,
    openMatch,
    attachBooking,
    createPrivateMatch,
  } = useBookingMatch(booking);
  if (attachedMatch) {
    return (
      <PrimaryAction
        icon={UsersRound}
        label={t('matches.openMatch')}
        isAvailableOffline
        onPress={() => openMatch(attachedMatch)}
      />
    );
  }
  if (unbookedMatch) {
    const { club, startsAt } = unbookedMatch;
    return (
      <>
        <Text color="textMuted" isCentered>
          {joinDetails(club.name, t('common.dateAndTime', { timestamp: startsAt }))}
        </Text>
        <PrimaryAction
          label={t('matches.useForMatch')}
          isPending={isPending}
          onPress={() => attachBooking(unbookedMatch)}
        />
      </>
    );
  }
  const seatCount = getDefaultSeatCount(booking.court.sport);
  const shareTetri = computeSeatShare(booking.priceTetri, seatCount);
  return (
    <>
      {refusal ? (
        <LimitNotice refusal={refusal} />
      ) : (
        <Text variant="caption" color="textMuted" isCentered>
          {t(`invitations.shareOf${seatCount}`, { shareTetri })}
        </Text>
      )}
      <PrimaryAction
        icon={UserRoundPlus}
        label={t('invitations.inviteFriends')}
        refusal={refusal}
        isPending={isPending}
        onPress={() => createPrivateMatch({ seatCount })}
      />
    </>
  );
}
