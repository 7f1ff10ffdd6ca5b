import { isMuted, type NotificationPriority } from '@padel/core/domain/notificationPolicies.ts';
import type { BatchJob, Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { MAX_PUSH_BATCH_SIZE } from '../../ports.ts';
import { processRows } from '../../processRows.ts';
import { fallBackToBot } from './botMessages.ts';
import { type Delivery, listDeliveries, recordDeliveryStatus } from './deliveryStatus.ts';
import { insertPushReceipts } from './pushReceipts.ts';
import { getPushTokensByUserId, recordPushFailure } from './pushTokens.ts';
import { renderMessage } from './renderNotification.ts';
import { type OutgoingPush, sendPushes } from './sendPushes.ts';

type Payload = { notificationId: number };

/** A notification counts as accepted if the push to any of its recipient's devices is. */
async function deliverNotificationsByPush(
  context: Context,
  pushes: readonly OutgoingPush[],
): Promise<void> {
  if (pushes.length === 0) return;
  const results = await sendPushes(context, pushes);
  const acceptedResults = results.filter((result) => result.status === 'accepted');
  const acceptedDeliveries = new Set(acceptedResults.map(({ delivery }) => delivery));
  const failedDeliveries = new Set(pushes.map(({ delivery }) => delivery)).difference(
    acceptedDeliveries,
  );
  await runTransaction(context, async (transaction) => {
    for (const result of results)
      if ('errorCode' in result) await recordPushFailure(transaction, result.token, result);
    await insertPushReceipts(
      transaction,
      acceptedResults.map(({ receiptId, token, delivery }) => ({
        receiptId,
        token,
        notificationId: delivery.id,
      })),
    );
    await recordDeliveryStatus(transaction, [...acceptedDeliveries], 'push_accepted');
    await fallBackToBot(context, transaction, [...failedDeliveries], 'failed');
  });
}

/** Processes the muted notifications and those with no push token first, so that they wait for no push. */
async function deliverNotifications(context: Context, payloads: readonly Payload[]): Promise<void> {
  const notificationIds = payloads.map(({ notificationId }) => notificationId);
  const deliveries = await listDeliveries(context.db, notificationIds, 'pending');
  const tokensByUserId = await getPushTokensByUserId(
    context,
    deliveries.map(({ userId }) => userId),
  );
  function chooseRoute({ type, userId, mutedCategories }: Delivery) {
    if (isMuted(type, mutedCategories)) return 'muted';
    return tokensByUserId.has(userId) ? 'push' : 'bot';
  }
  const { muted = [], bot = [], push = [] } = Object.groupBy(deliveries, chooseRoute);
  if (push.length < deliveries.length) {
    await runTransaction(context, async (transaction) => {
      await recordDeliveryStatus(transaction, muted, 'muted');
      await fallBackToBot(context, transaction, bot, 'no_channel');
    });
  }

  const pushes: OutgoingPush[] = [];
  // A notification that cannot be rendered fails the job after the others are sent.
  await processRows(context, push, (delivery) => {
    const message = renderMessage(delivery);
    for (const token of tokensByUserId.get(delivery.userId) ?? [])
      pushes.push({ delivery, token, message });
  }).finally(() => deliverNotificationsByPush(context, pushes));
}

/** The job's own retry follows a crash or a database failure. `sendPushes` retries the provider. */
function defineDeliveryJob(name: string, concurrency: number): BatchJob<Payload> {
  const batchSize = MAX_PUSH_BATCH_SIZE;
  return { name, concurrency, batchSize, retryLimit: 1, batchHandler: deliverNotifications };
}

export const DELIVERY_JOBS: Record<NotificationPriority, BatchJob<Payload>> = {
  high: defineDeliveryJob('deliverNotification', 64),
  normal: defineDeliveryJob('deliverNormalPriorityNotification', 8),
  // One batch at a time leaves most of the push service's rate limit to the other priorities.
  low: defineDeliveryJob('deliverLowPriorityNotification', 1),
};
