import type { Match } from '@padel/core/contract/matches.ts';
import { findPlayerSeat, isUpcomingStatus } from '@padel/core/domain/matches.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubInfoRow } from '../../components/ClubInfoRow';
import { DirectionsRow } from '../../components/DirectionsRow';
import { openExternalUrl } from '../../platform/links';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Stack } from '../../ui/layout/Layout';
import { DetailRow, ListCard, ListRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { AttachCourtSheet } from './AttachCourtSheet';
import { MatchNotesSheet } from './MatchNotes';

export function MatchInfo({ match }: { match: Match }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const [openSheet, setOpenSheet] = useState<'court' | 'notes'>();
  const { club, court, bookingId, description, chatUrl, organiserId } = match;
  const isOrganiser = useUserId() === organiserId;
  const isEditable = isOrganiser && isUpcomingStatus(match.status);
  const organiserSeat = findPlayerSeat(match.seats, organiserId);
  const sheetProps = { match, onClose: () => setOpenSheet(undefined) };
  return (
    <ListCard>
      {organiserSeat || description ? (
        <Stack gap={8} padding={12}>
          {organiserSeat && (
            <DetailRow label={t('matches.organiser')} value={formatName(organiserSeat)} />
          )}
          {description ? <Text>{description}</Text> : null}
        </Stack>
      ) : null}
      {isEditable && !bookingId && club.kind === 'managed' && (
        <ListRow
          icon={CalendarPlus}
          color="primary"
          label={t('matches.addCourt')}
          isStrong
          onPress={() => setOpenSheet('court')}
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
      {isEditable && (
        <ListRow
          icon={Pencil}
          label={t('matches.editNotes')}
          onPress={() => setOpenSheet('notes')}
        />
      )}
      {openSheet === 'court' && <AttachCourtSheet {...sheetProps} />}
      {openSheet === 'notes' && <MatchNotesSheet {...sheetProps} />}
    </ListCard>
  );
}
