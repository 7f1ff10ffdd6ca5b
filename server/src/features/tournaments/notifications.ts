import type { Transaction } from '../../context.ts';
import type { CancellationAmounts } from '../../orderHandlers.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { listEntries } from './entryRows.ts';
import type { TournamentRow } from './tournamentState.ts';

export function notifyPlayers(
  transaction: Transaction,
  tournament: TournamentRow,
  players: readonly { userId: string | null }[],
  message: SubjectMessage,
): Promise<void> {
  const userIds = players.map(({ userId }) => userId);
  const path = `/tournaments/${tournament.id}`;
  return notifyAboutSubject(transaction, userIds, { ...tournament, path }, message);
}

/** Notifies the organiser, the entries and the waitlist. */
export async function notifyParticipants(
  transaction: Transaction,
  tournament: TournamentRow,
  message: SubjectMessage,
): Promise<void> {
  const { entries, waitlist } = await listEntries(transaction.db, tournament.id);
  const participants = [{ userId: tournament.organiserId }, ...entries, ...waitlist];
  await notifyPlayers(transaction, tournament, participants, message);
}

/** Only the organiser's message states `amounts`. */
export async function announceClubCancellation(
  transaction: Transaction,
  tournament: TournamentRow,
  actorId: string | null,
  amounts: CancellationAmounts | undefined,
): Promise<void> {
  const { id, organiserId } = tournament;
  const { entries, waitlist } = await listEntries(transaction.db, id);
  const players = [...entries, ...waitlist].filter(({ userId }) => userId !== organiserId);
  const type = 'tournaments.cancelledByClub';
  await notifyPlayers(transaction, tournament, players, { type, actorId });
  await notifyPlayers(transaction, tournament, [{ userId: organiserId }], {
    type: amounts?.refundTetri ? `${type}WithRefund` : type,
    actorId,
    params: amounts,
  });
}
