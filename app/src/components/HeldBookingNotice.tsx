import { joinDetails } from '@padel/core/i18n/format.ts';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { Notice } from '../ui/feedback/Notice';
import { Touchable } from '../ui/Touchable';
import { isEnrollment, isLesson, type MyBooking, useMyBookings } from './useMyBookings';

/** Links to the player's unfinished checkout, whose slot the lists show as taken. */
export function HeldBookingNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hold = useMyBookings('upcoming').data?.items.find(({ status }) => status === 'held');

  function openOrder(item: MyBooking) {
    if (isLesson(item)) navigation.navigate('Lesson', { lessonId: item.id });
    else if (isEnrollment(item)) navigation.navigate('Enrollment', { enrollmentId: item.id });
    else navigation.navigate('Booking', { bookingId: item.id });
  }
  return (
    hold && (
      <Touchable onPress={() => openOrder(hold)}>
        <Notice
          tone="warning"
          icon={Timer}
          title={t('bookings.finishBooking')}
          message={joinDetails(
            hold.club.name,
            t('common.dateAndTime', { timestamp: hold.startsAt }),
          )}
        />
      </Touchable>
    )
  );
}
