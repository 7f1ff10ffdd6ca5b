import {
  MAX_DAILY_MESSAGES_PER_ACTOR,
  NOTIFICATION_POLICIES,
} from '@padel/core/domain/notificationPolicies.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf, toJsonb } from '../../database/expressions.ts';
import type { NotificationContent } from '../../database/tables/notifications.ts';
import { isCreatedInLastDay } from '../users/dailyLimits.ts';
import { DELIVERY_JOBS } from './deliverNotifications.ts';

/** Bounds the rows that a rate limit reads per recipient. */
const RECENT_NOTIFICATION_COUNT = 200;

/** Selects the initial delivery status for the row of `users` in scope. */
function selectRateLimitedStatus(actorId: string | null, now: Date) {
  return sql`(
    select case when count(*) < ${MAX_DAILY_MESSAGES_PER_ACTOR} then 'pending' else 'muted' end
    from (
      select actor_id, created_at from notifications where user_id = users.id
      order by id desc limit ${RECENT_NOTIFICATION_COUNT}) as recent_notifications
    where actor_id = ${actorId} and ${isCreatedInLastDay(now)})`;
}

/** Skips deleted accounts and, unless the type is essential, those who have blocked `actorId`. */
export async function insertNotifications(
  transaction: Transaction,
  userIds: readonly string[],
  { type, params, path }: NotificationContent,
  actorId: string | null,
): Promise<void> {
  if (userIds.length === 0) return;
  const { isEssential, isRateLimited, priority } = NOTIFICATION_POLICIES[type];
  const status = isRateLimited ? selectRateLimitedStatus(actorId, transaction.now) : sql`'pending'`;
  const notifications = await transaction.db
    .insertInto('notifications')
    .columns(['userId', 'type', 'params', 'path', 'actorId', 'createdAt', 'deliveryStatus'])
    .expression(
      sql`select id, ${type}, ${toJsonb(params)}, ${path}, ${actorId}, ${transaction.now}, ${status}
          from users where ${isAnyOf('id', userIds)} and deleted_at is null
            and (${isEssential} or not exists (
              select from user_blocks where blocker_id = users.id and blocked_id = ${actorId}))`,
    )
    .returning(['id', 'userId', 'deliveryStatus'])
    .execute();
  for (const { id, userId, deliveryStatus } of notifications) {
    if (deliveryStatus === 'pending')
      transaction.enqueueJob(DELIVERY_JOBS[priority], { notificationId: id });
    transaction.publishUpdate(`user:${userId}`);
  }
}
