import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import { findMoveProblem } from '@padel/core/domain/bookingMoves.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addToCalendar } from '../../api/addToCalendar';
import { SlotSummary } from '../../components/SlotSummary';
import { openDirections } from '../../platform/links';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { ActionBar } from '../../ui/layout/ActionBar';
import { createStyles } from '../../ui/theme';
import { OrderPayment } from '../orders/OrderCard';

/** One card with a confirmed booking's time, place, money and most frequent actions. */
export function BookingTicket({ booking, order }: { booking: Booking; order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const moveProblem = findMoveProblem(booking, new Date(useNow()));
  const { id: bookingId, club, court } = booking;
  const actions = [
    { icon: Navigation, label: t('courts.directions'), onPress: () => openDirections(club) },
    {
      icon: CalendarPlus,
      label: t('bookings.addToCalendar'),
      onPress: () =>
        addToCalendar(
          'GET /bookings/:bookingId/calendar-event',
          { params: { bookingId } },
          'booking.ics',
        ),
    },
    // At the limit, the next screen says so.
    (!moveProblem || moveProblem === 'move_limit_reached') && {
      icon: Clock,
      label: t('bookingMoves.title'),
      onPress: () => navigation.navigate('MoveBooking', { bookingId }),
    },
  ];
  return (
    <SlotSummary
      startsAt={order.startsAt}
      endsAt={order.endsAt}
      venue={joinDetails(club.name, court.name, t(`sports.${court.sport}`))}
      photoId={booking.clubPhotoId}
      footer={
        <View style={styles.sections}>
          <View style={styles.payment}>
            <OrderPayment order={order} />
          </View>
          <ActionBar actions={actions} />
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  // Reaches the edges of the card.
  sections: { margin: -16, marginTop: 8 },
  payment: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
