import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Match } from '@padel/core/contract/matches.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import { findEveningDate } from '@padel/core/domain/openingHours.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { confirmAction } from '../../state/overlays';
import { updatePreferences } from '../../state/preferences';
import { Section } from '../../ui/Layout';
import { ListCard, ListRow } from '../../ui/List';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useAttachableBookings } from './useCurrentMatches';

export function AttachCourtSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const bookings =
    useAttachableBookings()?.filter(({ court }) => court.sport === match.sport) ?? [];
  const attachment = useApiMutation('PUT /matches/:matchId/booking', { onSuccess: onClose });

  async function attachBooking({ id: bookingId, club, startsAt }: Booking) {
    const isSameSlot = club.id === match.club.id && startsAt === match.startsAt;
    const isConfirmed =
      isSameSlot ||
      (await confirmAction({
        title: t('matches.moveTitle'),
        message: t('matches.moveMessage', { clubName: club.name, startsAt }),
        confirmLabel: t('matches.move'),
      }));
    if (isConfirmed) await attachment.send({ params: { matchId: match.id }, body: { bookingId } });
  }

  function openClub() {
    onClose();
    updatePreferences({ sport: match.sport });
    navigation.navigate('Club', {
      clubId: match.club.id,
      date: findEveningDate(match.startsAt) ?? getWallDate(match.startsAt),
      duration: String(match.durationMinutes),
    });
  }
  return (
    <Sheet
      title={t('matches.addCourt')}
      onClose={onClose}
      footer={<PrimaryAction label={t('matches.bookCourt')} onPress={openClub} />}
    >
      <Text color="textMuted">{t('matches.addCourtHint')}</Text>
      {bookings.length > 0 && (
        <Section title={t('bookings.mine')}>
          <ListCard>
            {bookings.map((booking) => (
              <ListRow
                key={booking.id}
                label={formatDayAndTime(booking.startsAt)}
                description={joinDetails(booking.club.name, booking.court.name)}
                isStrong
                onPress={() => attachBooking(booking)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}
