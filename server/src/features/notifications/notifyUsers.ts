import { NOTIFICATION_POLICIES } from '@padel/core/domain/notificationPolicies.ts';
import { type Selectable, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { NotificationContent } from '../../database/tables/notifications.ts';
import { coalesceNotification, discardHeldNotifications } from './coalescing.ts';
import { insertNotifications } from './insertNotifications.ts';
import { admitInvitations } from './invitationLimit.ts';

export type NotificationRequest = Pick<NotificationContent, 'type' | 'path'> & {
  params?: NotificationContent['params'] & { clubName?: never };
  /** The user who caused it, who is not notified. Translations read their name as `actorName`. */
  actorId: string | null;
  /** Is not notified either, because another notification tells them of the same event. */
  informedUserId?: string | null;
  /** Translations read its name as `clubName`. */
  club?: Pick<Selectable<Tables['clubs']>, 'id' | 'name' | 'status'>;
  /** Identifies what the notification is about, where `path` does not. */
  subject?: string;
};

/** Returns those of `userIds` who may read what a pending club typed: administrators and its own staff. */
async function listPendingClubReaders(db: Database, clubId: string, userIds: readonly string[]) {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', userIds))
    .where(
      sql<SqlBool>`(is_admin or id in (select user_id from club_staff where club_id = ${clubId}))`,
    )
    .execute();
  return users.map(({ id }) => id);
}

/**
 * Adds an inbox entry and enqueues one message for each of `userIds`, as far as the type's entry in
 * `NOTIFICATION_POLICIES` allows. A null is a person with no account: only an invitation counts it.
 */
export async function notifyUsers(
  transaction: Transaction,
  userIds: readonly (string | null)[],
  { type, params, path, actorId, informedUserId, club, subject = path }: NotificationRequest,
): Promise<void> {
  const { isCoalesced, supersedes, invitationLimit } = NOTIFICATION_POLICIES[type];
  if (invitationLimit) {
    const invitations = { actorId, club, invitationCount: userIds.length };
    const refusal = await admitInvitations(transaction, invitations);
    if (refusal && invitationLimit === 'refuse') throw refusal;
    if (refusal) return;
  }

  const accountIds = [...new Set(userIds)].filter((userId) => userId !== null);
  const coalescedActorId = isCoalesced ? actorId : null;
  if (supersedes) {
    const filter = { userIds: accountIds, types: supersedes, exceptActorId: coalescedActorId };
    await discardHeldNotifications(transaction, subject, filter);
  }

  const otherIds = accountIds.filter((userId) => userId !== actorId && userId !== informedUserId);
  const recipientIds =
    club?.status === 'pending'
      ? await listPendingClubReaders(transaction.db, club.id, otherIds)
      : otherIds;
  const content = { type, path, params: { ...params, ...(club && { clubName: club.name }) } };
  if (coalescedActorId)
    await coalesceNotification(transaction, recipientIds, content, {
      subject,
      actorId: coalescedActorId,
    });
  else await insertNotifications(transaction, recipientIds, content, actorId);
}
