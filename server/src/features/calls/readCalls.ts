import type { Call } from '@padel/core/contract/calls.ts';
import type { RouteResponse } from '@padel/core/contract/types.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { selectOrderReference, toOrderReference } from '../orders/orderReferences.ts';

/** Staff stop waiting for a message that is still pending after this long. */
const MAX_SENDING_MINUTES = 5;

const TOPIC = sql<Call['topic']>`coalesce((select outcome from revoked_reservations
  where block_id = calls.block_id and owner_id = calls.order_id), 'announcement')`;

/** A cancellation supersedes the earlier calls about its order. */
const IS_CURRENT = sql<boolean>`(${TOPIC} = 'cancelled'
  or (select status <> 'cancelled' from orders where id = calls.order_id))`;

/** The number comes from the club's own linked record, never from the account. */
const CONTACT = sql`json_build_object('name', display_name, 'phone', (select phone from customers
  where owner_id = calls.club_id and user_id = call_recipients.user_id))`;

export function selectCallRecipients(db: Database) {
  return db
    .selectFrom('calls')
    .innerJoin('callRecipients', 'callId', 'calls.id')
    .leftJoin('notifications', 'notifications.id', 'notificationId');
}

/** For a row of `selectCallRecipients`. */
export function selectContactState(now: Date): RawBuilder<'reached' | 'sending' | 'unreached'> {
  return sql`case
    when delivery_status in ('push_accepted', 'bot_sent') then 'reached'
    when delivery_status in ('pending', 'bot_pending')
      and notifications.created_at > ${addMinutes(now, -MAX_SENDING_MINUTES)} then 'sending'
    else 'unreached' end`;
}

export async function listCalls(
  { db, clock }: Context,
  clubId: string,
  page: PageRequest,
): Promise<RouteResponse<'GET /clubs/:clubId/calls'>> {
  const now = clock.getTime();
  const club = await getClub(db, clubId);
  const calls = selectCallRecipients(db)
    .leftJoin('users', 'users.id', 'callRecipients.userId')
    .select([
      'calls.id',
      selectOrderReference('calls.orderId').as('order'),
      TOPIC.as('topic'),
      sql<string>`coalesce((select reason from court_blocks where id = block_id),
        (select text from announcements where id = announcement_id))`.as('text'),
      sql<boolean>`not bool_or(is_customer)`.as('isCustomerReached'),
      sql<Call['others']>`coalesce(json_agg(${CONTACT} order by display_name)
        filter (where not is_customer and display_name is not null), '[]')`.as('others'),
      sql<boolean>`called_by is not null`.as('isCalled'),
      sql<number>`count(*) filter (where called_by is null) over ()`.as('uncalledCount'),
    ])
    .where('clubId', '=', clubId)
    .where('endsAt', '>', now)
    .where(selectContactState(now), '=', 'unreached')
    .where(IS_CURRENT)
    .groupBy('calls.id')
    .orderBy('isCalled')
    .orderBy('endsAt')
    .orderBy('calls.id');
  const { items, nextCursor } = await selectPage(calls, page);
  return {
    items: items.map((call) => ({ ...call, order: toOrderReference(club, call.order) })),
    nextCursor,
    uncalledCount: items[0]?.uncalledCount ?? 0,
  };
}
