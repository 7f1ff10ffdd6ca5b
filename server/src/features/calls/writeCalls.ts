import { randomUUID } from 'node:crypto';
import type { Context, Transaction } from '../../context.ts';
import { defineBulkInsert, executeInserts } from '../../database/bulkInsert.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { DomainEvents } from '../../events.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import type { Participant } from './participants.ts';

const buildCallInsert = defineBulkInsert('calls', [
  'id',
  'clubId',
  'orderId',
  'blockId',
  'announcementId',
  'endsAt',
  'createdAt',
]);

const buildRecipientInsert = defineBulkInsert('callRecipients', [
  'callId',
  'isCustomer',
  'userId',
  'notificationId',
]);

const buildRecipientKey = ({ userId, path }: Pick<Participant, 'userId' | 'path'>) =>
  `${userId} ${path}`;

/** Stores a call for each order of `participants`, with the notifications that this transaction has sent to their `path`. */
export async function storeCalls(
  { db, now }: Transaction,
  { clubId, userId: actorId }: Staff,
  cause: { blockId: string } | { announcementId: string },
  participants: readonly Participant[],
): Promise<void> {
  const userIds = participants.flatMap(({ userId }) => userId ?? []);
  const notifications = await db
    .selectFrom('notifications')
    .select(['id', 'userId', 'path'])
    .where(isAnyOf('userId', userIds))
    .where((eb) => eb.and({ actorId, createdAt: now }))
    .orderBy('id')
    .execute();
  const notificationIdByKey = new Map(notifications.map((row) => [buildRecipientKey(row), row.id]));

  const otherParticipants = participants.filter(({ userId }) => userId !== actorId);
  const groups = [...Map.groupBy(otherParticipants, ({ orderId }) => orderId).values()];
  const calls = groups.flatMap((group) =>
    group
      .slice(0, 1)
      .map((order) => ({ ...order, ...cause, id: randomUUID(), clubId, createdAt: now, group })),
  );
  const recipients = calls.flatMap(({ id: callId, group }) =>
    group.map((participant) => ({
      ...participant,
      callId,
      notificationId: notificationIdByKey.get(buildRecipientKey(participant)),
    })),
  );
  await executeInserts(db, [buildCallInsert(calls), buildRecipientInsert(recipients)]);
}

export function setCalled(
  context: Context,
  staff: Staff,
  callId: string,
  isCalled: boolean,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    await transaction.db
      .updateTable('calls')
      .set({ calledBy: isCalled ? staff.userId : null })
      .where((eb) => eb.and({ id: callId, clubId: staff.clubId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('callId'));
  });
}

export async function publishCallUpdates(
  { db, publishUpdate }: Transaction,
  { notificationIds }: DomainEvents['deliveryStatusChanged'],
): Promise<void> {
  const clubs = await db
    .selectFrom('callRecipients')
    .innerJoin('calls', 'calls.id', 'callId')
    .select('clubId')
    .distinct()
    .where(isAnyOf('notificationId', notificationIds))
    .execute();
  for (const { clubId } of clubs) publishUpdate(`club:${clubId}`);
}
