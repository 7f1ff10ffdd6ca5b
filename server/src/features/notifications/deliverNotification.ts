import type { Context, Job } from '../../context.ts';
import type { NotificationMessage } from '../../ports.ts';
import { insertPushReceipt } from './pushReceipts.ts';
import { deletePushToken, listPushTokens } from './pushTokens.ts';
import { renderNotification } from './renderNotification.ts';

/** Returns whether any device accepted the message. Rejects only if a retry could not repeat it. */
async function sendPush(
  context: Context,
  userId: string,
  message: NotificationMessage,
): Promise<boolean> {
  const { pushNotifier } = context;
  if (!pushNotifier) return false;
  const tokens = await listPushTokens(context, userId);
  const results = await Promise.allSettled(
    tokens.map(async (token) => {
      const { status, receiptId } = await pushNotifier.sendMessage(token, message);
      if (receiptId) await insertPushReceipt(context, token, receiptId);
      if (status === 'unreachable') await deletePushToken(context, token);
      return status;
    }),
  );
  if (results.some((result) => result.status === 'fulfilled' && result.value === 'sent'))
    return true;
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return false;
}

/** Sends an inbox entry by push or else by the Telegram bot, unless its category is muted. */
export const deliverNotificationJob: Job<{ notificationId: number }> = {
  name: 'deliverNotification',
  retryLimit: 1,
  handler: async (context, { notificationId }) => {
    const notification = await context.db
      .selectFrom('notifications')
      .innerJoin('users as recipient', 'recipient.id', 'notifications.userId')
      .leftJoin('users as actor', 'actor.id', 'notifications.actorId')
      .select(['userId', 'type', 'params', 'path', 'actor.displayName as actorName'])
      .select(['recipient.language', 'recipient.telegramId', 'recipient.mutedCategories'])
      .where('notifications.id', '=', notificationId)
      .executeTakeFirst();
    if (!notification) return;
    const { userId, type, path, language, telegramId, mutedCategories } = notification;
    if (mutedCategories.some((category) => type.startsWith(`${category}.`))) return;

    const message = { ...renderNotification(notification, language), path, language };
    if (await sendPush(context, userId, message)) return;
    if (telegramId) await context.telegramNotifier?.sendMessage(telegramId, message);
  },
};
