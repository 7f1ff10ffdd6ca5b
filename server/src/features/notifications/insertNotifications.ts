import { NOTIFICATION_POLICIES } from '@padel/core/domain/notificationPolicies.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf, toJsonb } from '../../database/expressions.ts';
import type { NotificationContent } from '../../database/tables/notifications.ts';
import { DELIVERY_JOBS } from './deliverNotifications.ts';

/** Skips deleted accounts and, unless the type is essential, those who have blocked `actorId`. */
export async function insertNotifications(
  transaction: Transaction,
  userIds: readonly string[],
  { type, params, path }: NotificationContent,
  actorId: string | null,
): Promise<void> {
  if (userIds.length === 0) return;
  const { isEssential, priority } = NOTIFICATION_POLICIES[type];
  const notifications = await transaction.db
    .insertInto('notifications')
    .columns(['userId', 'type', 'params', 'path', 'actorId', 'createdAt'])
    .expression(
      sql`select id, ${type}, ${toJsonb(params)}, ${path}, ${actorId}, ${transaction.now}
          from users where ${isAnyOf('id', userIds)} and deleted_at is null
            and (${isEssential} or not exists (
              select from user_blocks where blocker_id = users.id and blocked_id = ${actorId}))`,
    )
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of notifications) {
    await transaction.enqueueJob(DELIVERY_JOBS[priority], { notificationId: id });
    transaction.publishUpdate(`user:${userId}`);
  }
}
