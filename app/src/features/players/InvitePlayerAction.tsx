import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Match } from '@padel/core/contract/matchViews.ts';
import {
  findPlayerSeat,
  getDefaultSeatCount,
  isMatchUpcoming,
} from '@padel/core/domain/matches.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';
import { Notice } from '../../ui/feedback/Notice';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { StatusText } from '../../ui/StatusText';
import { useFormat } from '../../ui/useFormat';
import { ShareMatchButton } from '../matches/invitations/ShareMatchButton';
import { useAttachableBookings } from '../matches/useAttachableBookings';
import { useBookingMatch } from '../matches/useBookingMatch';
import { useCurrentMatches } from '../matches/useCurrentMatches';

type InviteeProps = { inviteeId: string; onClose: () => void };
type MatchOptionProps = { match: Match; inviteeId: string; isCoPlayer: boolean };

function MatchOption({ match, inviteeId, isCoPlayer }: MatchOptionProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { sendRequest } = useApiMutation('POST /matches/:matchId/invitations');
  const { id: matchId, club, sport, seats, seatCount, invitees } = match;
  const isInvited = invitees.some(({ id }) => id === inviteeId);
  const sendInvitation = () =>
    sendRequest({ params: { matchId }, body: { inviteeIds: [inviteeId] } });
  return (
    <ListRow
      icon={UsersRound}
      label={formatDayAndTime(match.startsAt)}
      description={joinDetails(
        club.name,
        t(`sports.${sport}`),
        t('matches.seatsLeft', { count: seatCount - seats.length }),
      )}
      badge={isInvited && <StatusText color="success" label={t('players.invitationSent')} />}
      trailing={!isCoPlayer && <ShareMatchButton match={match} />}
      isStrong
      onPress={isCoPlayer && !isInvited ? sendInvitation : undefined}
    />
  );
}

/** Makes a private match on a booking that has none, with the invitation. */
function BookingOption({ booking, inviteeId, onClose }: InviteeProps & { booking: Booking }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { refusal, createPrivateMatch } = useBookingMatch(booking);
  const { sport } = booking.court;
  if (refusal) return null;

  async function createMatch() {
    const seatCount = getDefaultSeatCount(sport);
    if (await createPrivateMatch({ seatCount, inviteeIds: [inviteeId] })) onClose();
  }
  return (
    <ListRow
      icon={LayoutGrid}
      label={formatDayAndTime(booking.startsAt)}
      description={joinDetails(booking.club.name, t(`sports.${sport}`), t('matches.myBooking'))}
      isStrong
      onPress={createMatch}
    />
  );
}

/** Someone who is not yet a co-player gets no invitation, only a match's link. */
function InvitationOptions({ inviteeId, onClose }: InviteeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const now = new Date(useNow());
  const coPlayers = useApiList('GET /me/co-players', {}, { shouldLoadAll: true });
  const matches = useCurrentMatches();
  const bookings = useAttachableBookings();
  if (!coPlayers.data || !matches || !bookings)
    return <QueryPlaceholder query={coPlayers} cardCount={1} />;

  const isCoPlayer = coPlayers.data.items.some(({ id }) => id === inviteeId);
  const hasSeatToOffer = (match: Match) =>
    match.organiserId === userId &&
    match.status === 'open' &&
    isMatchUpcoming(match, now) &&
    !findPlayerSeat(match.seats, inviteeId);

  function openMatchForm() {
    onClose();
    navigation.navigate('CreateMatch', isCoPlayer ? { inviteeId } : {});
  }
  return (
    <>
      {!isCoPlayer && <Notice message={t('players.linkOnly')} />}
      <ListCard>
        {matches.filter(hasSeatToOffer).map((match) => (
          <MatchOption key={match.id} match={match} inviteeId={inviteeId} isCoPlayer={isCoPlayer} />
        ))}
        {isCoPlayer &&
          bookings.map((booking) => (
            <BookingOption
              key={booking.id}
              booking={booking}
              inviteeId={inviteeId}
              onClose={onClose}
            />
          ))}
        <ListRow
          icon={Plus}
          color="primary"
          label={t('matches.newMatch')}
          isStrong
          onPress={openMatchForm}
        />
      </ListCard>
    </>
  );
}

export function InvitePlayerAction({ inviteeId }: { inviteeId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PrimaryAction
        icon={UserRoundPlus}
        label={t('invitations.invite')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('players.chooseMatch')} onClose={closeSheet}>
          <InvitationOptions inviteeId={inviteeId} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
