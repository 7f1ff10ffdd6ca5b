import type { Booking } from '@padel/core/contract/bookings.ts';
import { getRepeatStart } from '@padel/core/domain/orders.ts';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { ListCard, ListRow } from '../../ui/layout/List';

export function BookingActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { club, court } = booking;
  const startsAt = getRepeatStart(booking, nowMs);
  return (
    <ListCard>
      <ListRow
        icon={Repeat}
        label={t('bookings.bookAgain')}
        description={t('common.dateAndTime', { timestamp: startsAt })}
        onPress={() =>
          navigation.push('ConfirmBooking', {
            courtId: court.id,
            startsAt,
            duration: String(booking.durationMinutes),
          })
        }
      />
      <ListRow
        icon={LayoutGrid}
        label={t('bookings.openClub')}
        onPress={() => navigation.navigate('Club', { clubId: club.id })}
      />
    </ListCard>
  );
}
