import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf, toJsonb } from '../../database/expressions.ts';
import { deliverNotificationJob } from './deliverNotification.ts';

export type NotificationRequest = {
  type: NotificationType;
  /** Values for the translation. Never a person's name, which would outlive their account. */
  params: Record<string, string | number>;
  /** The app path that the notification opens. */
  path: string;
  /** The user who caused it, who is not notified. Translations read their name as `actorName`. */
  actorId: string | null;
};

/** Adds an inbox entry and enqueues one message for each of `userIds`. Nulls are skipped. */
export async function notifyUsers(
  transaction: Transaction,
  userIds: readonly (string | null)[],
  { type, params, path, actorId }: NotificationRequest,
): Promise<void> {
  const { db, now } = transaction;
  const recipientIds = userIds
    .filter((userId) => userId !== null)
    .filter((userId) => userId !== actorId);
  if (recipientIds.length === 0) return;
  const notifications = await db
    .insertInto('notifications')
    .columns(['userId', 'type', 'params', 'path', 'actorId', 'createdAt'])
    .expression(
      sql`select id, ${type}, ${toJsonb(params)}, ${path}, ${actorId}, ${now}
          from users where ${isAnyOf('id', recipientIds)} and deleted_at is null`,
    )
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of notifications) {
    await transaction.enqueueJob(deliverNotificationJob, { notificationId: id });
    transaction.publishUpdate(`user:${userId}`);
  }
}
