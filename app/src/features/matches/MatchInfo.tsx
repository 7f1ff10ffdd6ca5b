import type { Match } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubInfoRow } from '../../components/ClubInfoRow';
import { DirectionsRow } from '../../components/DirectionsRow';
import { openExternalUrl } from '../../platform/links';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Avatar } from '../../ui/Avatar';
import { Stack } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { AttachCourtSheet } from './AttachCourtSheet';
import { useMatchRole } from './useMatchRole';
import { useSeatNames } from './useSeatNames';

export function MatchInfo({ match }: { match: Match }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const [isAddingCourt, setIsAddingCourt] = useState(false);
  const { club, court, bookingId, description, chatUrl, organiser, sport } = match;
  const { isOrganiser, isUpcoming } = useMatchRole(match);
  const { getName } = useSeatNames(match.seats);
  const isOrganiserSeated = Boolean(findPlayerSeat(match.seats, organiser.id));
  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={organiser} />}
        label={isOrganiserSeated ? getName(organiser.id) : formatName(organiser)}
        description={joinDetails(
          t('matches.organiser'),
          !isOrganiserSeated && t('matches.notPlaying'),
        )}
        isStrong
        onPress={() => navigation.push('Player', { userId: organiser.id, sport })}
      />
      {description ? (
        <Stack padding={12}>
          <Text>{description}</Text>
        </Stack>
      ) : null}
      {isOrganiser && isUpcoming && !bookingId && club.kind === 'managed' && (
        <ListRow
          icon={CalendarPlus}
          color="primary"
          label={t('matches.addCourt')}
          isStrong
          onPress={() => setIsAddingCourt(true)}
        />
      )}
      {chatUrl ? (
        <ListRow
          icon={MessageCircle}
          label={t('matches.openChat')}
          onPress={() => openExternalUrl(chatUrl)}
        />
      ) : null}
      <DirectionsRow club={club} courtName={court?.name} />
      <ClubInfoRow club={club} />
      {isOrganiser && bookingId ? (
        <ListRow
          icon={CalendarCheck}
          label={t('bookings.title')}
          onPress={() => navigation.navigate('Booking', { bookingId }, { pop: true })}
        />
      ) : null}
      {isAddingCourt && <AttachCourtSheet match={match} onClose={() => setIsAddingCourt(false)} />}
    </ListCard>
  );
}
