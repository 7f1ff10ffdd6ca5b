// A player whom the organiser removed can enter again only once the organiser has invited them back.
import type { Transaction } from '../../../context.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import { notifyParticipants } from '../notifications.ts';
import type { TournamentRow } from '../tournamentState.ts';
import { assertTakesEntries } from './entries.ts';

async function setRemovedUsers({ db }: Transaction, id: string, removedUserIds: string[]) {
  await db.updateTable('tournaments').set({ removedUserIds }).where('id', '=', id).execute();
}

export async function storeRemovals(
  transaction: Transaction,
  { id, removedUserIds }: TournamentRow,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length > 0) await setRemovedUsers(transaction, id, [...removedUserIds, ...userIds]);
}

export async function inviteRemovedPlayer(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  const { id, removedUserIds, organiserId: actorId } = tournament;
  if (!removedUserIds.includes(userId)) throw createNotFoundError('userId');
  assertTakesEntries(tournament, transaction.now);
  const remainingIds = removedUserIds.filter((removedId) => removedId !== userId);
  await setRemovedUsers(transaction, id, remainingIds);
  const message = { type: 'tournaments.invitedBack', actorId, players: [{ userId }] } as const;
  await notifyParticipants(transaction, tournament, message);
}
