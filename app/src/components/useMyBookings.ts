import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Enrollment } from '@padel/core/contract/classes.ts';
import type { Lesson } from '@padel/core/contract/lessons.ts';
import { mergeLists } from '../api/mergeLists';
import { type ListQuery, type Page, useApiList } from '../api/useApiList';
import { useUserId } from '../state/session';

export type MyBooking = Booking | Lesson | Enrollment;

export function isLesson(item: MyBooking): item is Lesson {
  return 'lessonTypeId' in item;
}

export function isEnrollment(item: MyBooking): item is Enrollment {
  return 'classId' in item;
}

/** The player's court bookings, lessons and spots in classes as one list. `data` stays undefined without a session. */
export function useMyBookings(period: 'upcoming' | 'past'): ListQuery<Page<MyBooking>> {
  const input = useUserId() ? { query: { period } } : null;
  const bookings = useApiList('GET /bookings', input);
  const lessons = useApiList('GET /lessons', input);
  const enrollments = useApiList('GET /enrollments', input);
  return mergeLists<MyBooking>([bookings, lessons, enrollments], period);
}
