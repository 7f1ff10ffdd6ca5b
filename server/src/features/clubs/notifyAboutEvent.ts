import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import { notifyUsers, type NotificationRequest } from '../notifications/notifyUsers.ts';
import { getClub } from './clubSnapshots.ts';

/** The translation of `type` can use `clubName`, `startsAt` and the given `params`. */
export type EventMessage = Pick<NotificationRequest, 'type'> &
  Partial<Pick<NotificationRequest, 'actorId' | 'params'>>;

/** Notifies `userIds` about a lesson, match or tournament, whose screen is at `path`. */
export async function notifyAboutEvent(
  transaction: Transaction,
  userIds: readonly (string | null)[],
  { clubId, startsAt, path }: { clubId: string; startsAt: Date; path: string },
  { type, actorId = null, params }: EventMessage,
): Promise<void> {
  const { name: clubName, timeZone } = await getClub(transaction.db, clubId);
  await notifyUsers(transaction, userIds, {
    type,
    actorId,
    path,
    params: { clubName, startsAt: formatTimestamp(startsAt, timeZone), ...params },
  });
}
