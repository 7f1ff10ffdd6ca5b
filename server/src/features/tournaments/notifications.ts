import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Transaction } from '../../context.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { listEntries } from './entryRows.ts';
import type { TournamentRow } from './tournamentState.ts';

/** The translation of `type` can use `clubName`, `startsAt` and the given `params`. */
type Message = {
  type: NotificationType;
  actorId: string | null;
  params?: Record<string, string | number>;
};

export async function notifyPlayers(
  transaction: Transaction,
  { id, clubId, startsAt }: TournamentRow,
  players: readonly { userId: string | null }[],
  { params, ...message }: Message,
): Promise<void> {
  const club = await getClub(transaction.db, clubId);
  const userIds = players.map(({ userId }) => userId);
  await notifyUsers(transaction, userIds, {
    ...message,
    path: `/tournaments/${id}`,
    params: { clubName: club.name, startsAt: formatTimestamp(startsAt, club.timeZone), ...params },
  });
}

/** Notifies the organiser, the entries and the waitlist. */
export async function notifyParticipants(
  transaction: Transaction,
  tournament: TournamentRow,
  message: Message,
): Promise<void> {
  const { entries, waitlist } = await listEntries(transaction.db, tournament.id);
  const participants = [{ userId: tournament.organiserId }, ...entries, ...waitlist];
  await notifyPlayers(transaction, tournament, participants, message);
}
