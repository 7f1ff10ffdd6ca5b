import { joinDetails } from '@padel/core/i18n/format.ts';
import { isLesson, type MyBooking } from '../../components/useMyBookings';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { LessonRow } from '../lessons/LessonRow';
import { OrderRow } from '../orders/OrderRow';

export function MyBookingRow({ item }: { item: MyBooking }) {
  const navigation = useAppNavigation();
  if (isLesson(item)) return <LessonRow lesson={item} />;
  return (
    <OrderRow
      order={item}
      description={joinDetails(item.club.name, item.court.name)}
      onPress={() => navigation.navigate('Booking', { bookingId: item.id })}
    />
  );
}
