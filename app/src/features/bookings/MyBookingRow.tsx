import { joinDetails } from '@padel/core/i18n/format.ts';
import { isEnrollment, isLesson, type MyBooking } from '../../components/useMyBookings';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { EnrollmentRow } from '../classes/EnrollmentRow';
import { LessonRow } from '../lessons/LessonRow';
import { OrderRow } from '../orders/OrderRow';

export function MyBookingRow({ item }: { item: MyBooking }) {
  const navigation = useAppNavigation();
  if (isLesson(item)) return <LessonRow lesson={item} />;
  if (isEnrollment(item)) return <EnrollmentRow enrollment={item} />;
  return (
    <OrderRow
      order={item}
      description={joinDetails(item.club.name, item.court.name)}
      onPress={() => navigation.navigate('Booking', { bookingId: item.id })}
    />
  );
}
