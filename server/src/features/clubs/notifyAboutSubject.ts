import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import type { NotificationContent } from '../../database/tables/notifications.ts';
import { notifyUsers, type NotificationRequest } from '../notifications/notifyUsers.ts';
import { getClub } from './clubSnapshots.ts';

/** The translation of `type` can use `clubName`, `startsAt` and the given `params`. */
export type SubjectMessage = Pick<NotificationRequest, 'type'> &
  Partial<
    Pick<NotificationRequest, 'actorId' | 'informedUserId' | 'subject'> &
      Pick<NotificationContent, 'params'>
  >;

/** Notifies `userIds` about an order, a match or a tournament, whose screen is at `path`. */
export async function notifyAboutSubject(
  transaction: Transaction,
  userIds: readonly (string | null)[],
  { clubId, startsAt, path }: { clubId: string; startsAt: Date; path: string },
  { type, actorId = null, informedUserId, params, subject }: SubjectMessage,
): Promise<void> {
  const club = await getClub(transaction.db, clubId);
  await notifyUsers(transaction, userIds, {
    type,
    actorId,
    informedUserId,
    path,
    subject,
    club,
    params: { startsAt: formatTimestamp(startsAt, club.timeZone), ...params },
  });
}
