import { LessonRow } from '../coaches/lessons/LessonRow';
import { BookingRow } from './BookingRow';
import { isLesson, type MyBooking } from './useMyBookings';

export function MyBookingRow({ item }: { item: MyBooking }) {
  return isLesson(item) ? <LessonRow lesson={item} /> : <BookingRow booking={item} />;
}
