import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Transaction } from '../../context.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { listParticipantIds, type LockedMatch } from './matchState.ts';

type MatchNotification = {
  type: NotificationType;
  actorId: string | null;
  /** The default is every participant. */
  recipientIds?: readonly (string | null)[];
  params?: Record<string, string | number>;
};

/** The translation of `type` can use `clubName`, `startsAt` and the given `params`. */
export async function notifyParticipants(
  transaction: Transaction,
  match: LockedMatch,
  { type, actorId, recipientIds = listParticipantIds(match), params }: MatchNotification,
): Promise<void> {
  const club = await getClub(transaction.db, match.clubId);
  await notifyUsers(transaction, recipientIds, {
    type,
    actorId,
    path: `/matches/${match.id}`,
    params: {
      clubName: club.name,
      startsAt: formatTimestamp(match.startsAt, club.timeZone),
      ...params,
    },
  });
}
