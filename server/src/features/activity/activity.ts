import type { ActivityItem } from '@padel/core/contract/activity.ts';
import type { RouteResponse } from '@padel/core/contract/types.ts';
import { ACTIVITY_ACTIONS } from '@padel/core/domain/orderEvents.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { fetchPage, type PageRequest, type RowRange } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { HAS_CLUB_CHARGE } from '../ledger/readLedger.ts';
import {
  selectOrderReference,
  type StoredOrderReference,
  toOrderReference,
} from '../orders/orderReferences.ts';

type ActivityRow = Omit<ActivityItem, 'createdAt' | 'order'> & {
  createdAt: Date;
  order: StoredOrderReference;
  isCancelled: boolean;
  unreadCount: number;
};

type ActivityParams = RowRange & Pick<Staff, 'clubId' | 'userId'> & { now: Date };

// One transaction's events of one action and customer make one item, as do those of an import.
// The upper bound on `created_at` only lowers the row estimate, so that the generic plan is used.
const selectActivity = prepareQuery((db, bindParameter: ParameterBinder<ActivityParams>) => {
  const itemKey = sql`transaction_id, events.created_at, action,
    case when action <> 'imported' then customer_id end`;
  return sql<ActivityRow>`
    with items as (
      select distinct on (${itemKey}) order_id, action, params, events.created_at,
        max(events.id) over item as id, sum(order_count) over item as order_count,
        status = 'cancelled' as is_cancelled,
        actor_id is distinct from ${bindParameter('userId')} and coalesce(max(events.id) over item > (
          select last_read_event_id from club_staff
          where club_id = ${bindParameter('clubId')} and user_id = ${bindParameter('userId')}), false) as is_unread
      from order_events as events join orders on orders.id = order_id
      where events.club_id = ${bindParameter('clubId')}
        and events.created_at > ${bindParameter('now')}::timestamptz - interval '24 hours'
        and events.created_at < ${bindParameter('now')}::timestamptz + interval '24 hours'
        and ${isAnyOf('action', ACTIVITY_ACTIONS)} and ${HAS_CLUB_CHARGE}
      window item as (partition by ${itemKey})
      order by ${itemKey}, starts_at)
    select id, action, created_at, order_count, is_cancelled, is_unread,
      count(*) filter (where is_unread) over () as unread_count,
      nullif(params ->> 'from', params ->> 'to') as previous_starts_at,
      nullif(params ->> 'fromCourtName', params ->> 'toCourtName') as previous_court_name,
      ${selectOrderReference('orderId')} as order
    from items order by id desc limit ${bindParameter('limit')} offset ${bindParameter('offset')}`;
});

function toActivityItem(club: Club, { order, isCancelled, ...row }: ActivityRow): ActivityItem {
  const date = getBusinessDate(club, new Date(order.startsAt));
  return {
    ...row,
    createdAt: formatTimestamp(row.createdAt, club.timeZone),
    order: { ...toOrderReference(club, order), date, isCancelled },
  };
}

/** An administrator who is not on the club's staff has nothing unread. */
export async function listActivity(
  { db, clock }: Context,
  { clubId, userId }: Staff,
  page: PageRequest,
): Promise<RouteResponse<'GET /clubs/:clubId/activity'>> {
  const club = await getClub(db, clubId);
  const params = { clubId, userId, now: clock.getTime() };
  const { items, nextCursor } = await fetchPage(
    page,
    async (range) => (await selectActivity(db, { ...params, ...range })).rows,
  );
  return {
    items: items.map((row) => toActivityItem(club, row)),
    nextCursor,
    unreadCount: items[0]?.unreadCount ?? 0,
  };
}

export async function markActivityRead(
  context: Context,
  { clubId, userId }: Staff,
  lastReadEventId: number,
): Promise<void> {
  await runTransaction(context, ({ db }) =>
    db
      .updateTable('clubStaff')
      .set({ lastReadEventId })
      .where((eb) => eb.and({ clubId, userId }))
      .where('lastReadEventId', '<', lastReadEventId)
      .execute(),
  );
}
