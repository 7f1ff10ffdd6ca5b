import { allowsByes, isActive } from '@padel/core/domain/tournaments/setup.ts';
import type { Transaction } from '../../context.ts';
import { cancelOwnTournament } from './closeTournament.ts';
import { removeEntry, updateEntry } from './entries.ts';
import { findUserEntry } from './entryRows.ts';
import { involvesUser, IS_ACTIVE } from './listTournaments.ts';
import { lockTournament, type TournamentRow } from './tournamentState.ts';

async function withdrawFromTournament(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  if (tournament.organiserId === userId) return cancelOwnTournament(transaction, tournament);
  const entry = await findUserEntry(transaction.db, tournament.id, userId);
  if (!entry) return;
  if (tournament.status === 'open' || entry.isWaitlisted)
    await removeEntry(transaction, tournament, entry.id, userId);
  else if (allowsByes(tournament.format))
    await updateEntry(transaction, tournament, entry.id, { isAbsent: true });
}

/**
 * Cancels the tournaments that `userId` organises and frees their entries.
 * An entry that has begun to play stays in the standings. Call it before cancelling their bookings.
 */
export async function withdrawFromTournaments(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const tournaments = await transaction.db
    .selectFrom('tournaments')
    .select('id')
    .where(IS_ACTIVE)
    .where(involvesUser(userId))
    .orderBy('id')
    .execute();
  for (const { id } of tournaments) {
    const tournament = await lockTournament(transaction, id);
    if (isActive(tournament)) await withdrawFromTournament(transaction, tournament, userId);
  }
}
