import type { Transaction } from '../../context.ts';
import { notifyAboutEvent, type EventMessage } from '../clubs/notifyAboutEvent.ts';
import { listEntries } from './entryRows.ts';
import type { TournamentRow } from './tournamentState.ts';

export function notifyPlayers(
  transaction: Transaction,
  tournament: TournamentRow,
  players: readonly { userId: string | null }[],
  message: EventMessage,
): Promise<void> {
  const userIds = players.map(({ userId }) => userId);
  const path = `/tournaments/${tournament.id}`;
  return notifyAboutEvent(transaction, userIds, { ...tournament, path }, message);
}

/** Notifies the organiser, the entries and the waitlist. */
export async function notifyParticipants(
  transaction: Transaction,
  tournament: TournamentRow,
  message: EventMessage,
): Promise<void> {
  const { entries, waitlist } = await listEntries(transaction.db, tournament.id);
  const participants = [{ userId: tournament.organiserId }, ...entries, ...waitlist];
  await notifyPlayers(transaction, tournament, participants, message);
}
