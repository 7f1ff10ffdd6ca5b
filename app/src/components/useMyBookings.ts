import type { Booking } from '@padel/core/contract/bookings.ts';
import type { Lesson } from '@padel/core/contract/lessons.ts';
import { type ListQuery, type Page, useApiList } from '../api/useApiList';
import { useUserId } from '../state/session';

export type MyBooking = Booking | Lesson;
type Period = 'upcoming' | 'past';

export function isLesson(item: MyBooking): item is Lesson {
  return 'coach' in item;
}

/** Ends at the last item of a page that has a successor, since an unloaded item may come next. */
function mergePages(pages: readonly Page<MyBooking>[], period: Period): Page<MyBooking> {
  const direction = period === 'upcoming' ? 1 : -1;
  const items = pages
    .flatMap((page) => page.items)
    .sort(
      (first, second) => direction * (Date.parse(first.startsAt) - Date.parse(second.startsAt)),
    );
  const partialPages = pages.filter(({ nextCursor }) => nextCursor);
  const lastIndex = Math.min(
    ...partialPages.map((page) => items.findIndex((item) => item === page.items.at(-1))),
  );
  return { items: items.slice(0, lastIndex + 1), nextCursor: partialPages[0]?.nextCursor ?? null };
}

/** The player's court bookings and lessons as one list. `data` stays undefined without a session. */
export function useMyBookings(period: Period): ListQuery<Page<MyBooking>> {
  const input = useUserId() ? { query: { period } } : null;
  const bookings = useApiList('GET /bookings', input);
  const lessons = useApiList('GET /lessons', input);
  return {
    data: bookings.data && lessons.data && mergePages([bookings.data, lessons.data], period),
    error: bookings.error ?? lessons.error,
    refetchData: () => Promise.all([bookings.refetchData(), lessons.refetchData()]),
    loadMore: () => {
      bookings.loadMore();
      lessons.loadMore();
    },
  };
}
