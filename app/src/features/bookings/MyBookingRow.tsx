import { isLesson, type MyBooking } from '../../components/useMyBookings';
import { LessonRow } from '../lessons/LessonRow';
import { BookingRow } from './BookingRow';

export function MyBookingRow({ item }: { item: MyBooking }) {
  return isLesson(item) ? <LessonRow lesson={item} /> : <BookingRow booking={item} />;
}
