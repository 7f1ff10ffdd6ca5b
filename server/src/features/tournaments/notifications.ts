import type { Transaction } from '../../context.ts';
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
