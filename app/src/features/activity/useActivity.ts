import type { ActivityItem } from '@padel/core/contract/activity.ts';
import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { callApi } from '../../api/client';
import { useApiList } from '../../api/useApiList';

const PAGE_SIZE = 20;

export type ActivityProps = {
  day: CalendarDay;
  onOpenOrder: (order: ActivityItem['order']) => void;
};

export function useActivity(clubId: string) {
  const input = { params: { clubId }, query: { limit: PAGE_SIZE } };
  const query = useApiList('GET /clubs/:clubId/activity', input);
  // A customer whose message stays queued joins the list after a timeout.
  const callQuery = useApiList('GET /clubs/:clubId/calls', input, { refreshIntervalMs: MINUTE_MS });
  const unreadCount = query.data?.unreadCount ?? 0;

  /** Marks `item` and all older ones. After a failure they stay unread. */
  function markRead(item = query.data?.items[0]): void {
    if (!item || unreadCount === 0) return;
    callApi('PUT /clubs/:clubId/activity/read-marker', {
      params: { clubId },
      body: { lastReadId: item.id },
    }).then(query.refetchData, () => {});
  }
  return { query, callQuery, unreadCount, markRead };
}

export type Activity = ReturnType<typeof useActivity>;
