import {
  NOTIFICATION_POLICIES,
  type NotificationPriority,
} from '@padel/core/domain/notificationPolicies.ts';
import type { Context, Job, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { type Delivery, listDeliveries, recordDeliveryStatus } from './deliveryStatus.ts';
import { renderMessage } from './renderNotification.ts';

const MAX_RATE_LIMIT_DELAYS = 10;

type Payload = { notificationId: number; delayCount: number };

function getBotJob({ type }: Delivery): Job<Payload> {
  return BOT_JOBS[NOTIFICATION_POLICIES[type].priority];
}

/** Repeats a failed request once. A rate-limited message becomes a delayed job, so no worker waits. */
async function sendBotMessage(
  context: Context,
  { notificationId, delayCount }: Payload,
): Promise<void> {
  const { db, logger, telegramNotifier } = context;
  const [delivery] = await listDeliveries(db, [notificationId], 'bot_pending');
  if (!delivery) return;
  const attemptDelivery = async () => {
    if (!delivery.telegramId) return undefined;
    try {
      return await telegramNotifier?.sendMessage(delivery.telegramId, renderMessage(delivery));
    } catch (error) {
      logger.warn({ err: error, notificationId }, 'bot message failed');
      return undefined;
    }
  };
  const result = (await attemptDelivery()) ?? (await attemptDelivery());
  await runTransaction(context, async (transaction) => {
    if (result?.status === 'rate_limited' && delayCount < MAX_RATE_LIMIT_DELAYS) {
      const payload = { notificationId, delayCount: delayCount + 1 };
      const delaySeconds = result.retryAfterSeconds;
      transaction.enqueueJob(getBotJob(delivery), payload, { delaySeconds });
      return;
    }
    const status = result?.status === 'sent' ? 'bot_sent' : 'failed';
    await recordDeliveryStatus(transaction, [delivery], status);
  });
}

export const BOT_JOBS: Record<NotificationPriority, Job<Payload>> = {
  high: { name: 'sendBotMessage', concurrency: 8, retryLimit: 1, handler: sendBotMessage },
  normal: {
    name: 'sendNormalPriorityBotMessage',
    concurrency: 4,
    retryLimit: 1,
    handler: sendBotMessage,
  },
  low: {
    name: 'sendLowPriorityBotMessage',
    concurrency: 1,
    retryLimit: 1,
    handler: sendBotMessage,
  },
};

/** Enqueues a bot message for each of `deliveries` that can have one. The others get `finalStatus`. */
export async function fallBackToBot(
  { telegramNotifier }: Pick<Context, 'telegramNotifier'>,
  transaction: Transaction,
  deliveries: readonly Delivery[],
  finalStatus: 'no_channel' | 'failed',
): Promise<void> {
  const { reachable = [], unreachable = [] } = Object.groupBy(deliveries, ({ telegramId }) =>
    telegramNotifier && telegramId ? 'reachable' : 'unreachable',
  );
  await recordDeliveryStatus(transaction, unreachable, finalStatus);
  await recordDeliveryStatus(transaction, reachable, 'bot_pending');
  for (const delivery of reachable)
    transaction.enqueueJob(getBotJob(delivery), {
      notificationId: delivery.id,
      delayCount: 0,
    });
}
