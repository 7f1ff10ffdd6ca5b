// Which customers of a court block a message has reached, so that staff call the others.
import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import type { ReservingOrderKind } from '@padel/core/domain/orders.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { DomainEvents } from '../../events.ts';
import { getPushTokensByUserId } from '../notifications/pushTokens.ts';
import type { DisplacedReservation } from './planCourtBlock.ts';

/** Staff stop waiting for a message that is still pending after this long. */
const MAX_SENDING_MINUTES = 5;

export type ContactStateByOrderId = ReadonlyMap<
  string,
  Pick<Displacement, 'needsCall' | 'isSending'>
>;

/** Stores what the court block displaced in this transaction, each with the notification to its customer. */
export async function storeCallList(
  { db, now }: Transaction,
  courtBlockId: string,
  displacements: readonly DisplacedReservation[],
  actorId: string,
): Promise<void> {
  for (const chunk of splitIntoChunks(displacements)) {
    const rows = chunk.map((displacement) => ({ ...displacement, blockId: courtBlockId }));
    await db.insertInto('revokedReservations').values(rows).execute();
  }
  const notificationId = sql<number | null>`(
    select max(notifications.id) from orders
    join customers on customers.id = orders.customer_id
    join notifications on notifications.user_id = customers.user_id
    where orders.id = revoked_reservations.owner_id and path = '/' || orders.kind || 's/' || orders.id
      and actor_id = ${actorId} and notifications.created_at = ${now})`;
  await db
    .updateTable('revokedReservations')
    .set({ notificationId })
    .where('blockId', '=', courtBlockId)
    .execute();
}

export async function getContactStates(
  { db, clock }: Context,
  courtBlockId: string,
): Promise<ContactStateByOrderId> {
  const rows = await db
    .selectFrom('revokedReservations')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .select(['ownerId', 'deliveryStatus', 'createdAt'])
    .where('blockId', '=', courtBlockId)
    .execute();
  return new Map(
    rows.map(({ ownerId, deliveryStatus: status, createdAt }) => {
      const isReached = status === 'push_accepted' || status === 'bot_sent';
      const isSending =
        (status === 'pending' || status === 'bot_pending') &&
        clock.getTime() < addMinutes(createdAt, MAX_SENDING_MINUTES);
      return [ownerId, { isSending, needsCall: !isReached && !isSending }];
    }),
  );
}

/** For a court block's preview: a customer will need a call unless they have a channel that is not muted. */
export async function predictContactStates(
  context: Context,
  orderIds: readonly string[],
): Promise<ContactStateByOrderId> {
  const rows = await context.db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'orders.customerId')
    .innerJoin('users', 'users.id', 'customers.userId')
    .select(['orders.id', 'kind', 'users.id as userId', 'telegramId', 'mutedCategories'])
    .$narrowType<{ kind: ReservingOrderKind }>()
    .where(isAnyOf('orders.id', orderIds))
    .execute();
  const tokensByUserId = await getPushTokensByUserId(
    context,
    rows.map(({ userId }) => userId),
  );
  return new Map(
    rows.map(({ id, kind, userId, telegramId, mutedCategories }) => {
      const hasChannel = tokensByUserId.has(userId) || (context.telegramNotifier && telegramId);
      return [
        id,
        { isSending: false, needsCall: !hasChannel || mutedCategories.includes(`${kind}s`) },
      ];
    }),
  );
}

export async function publishCallListUpdates(
  { db, publishUpdate }: Transaction,
  { notificationIds }: DomainEvents['deliveryStatusChanged'],
): Promise<void> {
  const courtBlocks = await db
    .selectFrom('revokedReservations')
    .innerJoin('courtBlocks', 'courtBlocks.id', 'blockId')
    .select('clubId')
    .distinct()
    .where(isAnyOf('notificationId', notificationIds))
    .execute();
  for (const { clubId } of courtBlocks) publishUpdate(`club:${clubId}`);
}
