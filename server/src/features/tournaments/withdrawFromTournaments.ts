import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import type { Transaction } from '../../context.ts';
import type { OrderCancellation } from '../../orderHandlers.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { closeWithoutOrganiser } from './closeTournament.ts';
import { findUserEntry } from './entries/entryRows.ts';
import { announceDeparture, removeEntry } from './entries/removeEntries.ts';
import { getFormatHandler } from './formatHandlers.ts';
import { involvesUser, IS_ACTIVE } from './listTournaments.ts';
import { lockTournament, type TournamentRow } from './tournamentState.ts';

async function withdrawEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  const entry = await findUserEntry(transaction.db, tournament.id, userId);
  if (!entry) return;
  await recordSubjectEffect(transaction, tournament, 'entryWithdrawn');
  if (tournament.status === 'open' || entry.isWaitlisted)
    return removeEntry(transaction, tournament, entry.id, userId);
  await getFormatHandler(tournament).excludePlayer(transaction, tournament, { ...entry, userId });
  await announceDeparture(transaction, tournament, userId);
}

/**
 * Closes the tournaments that `userId` organises and frees their entries.
 * An entry that has begun to play stays in the standings. Call it before cancelling their bookings.
 */
export async function withdrawFromTournaments(
  transaction: Transaction,
  userId: string,
  cancellation: OrderCancellation = { reason: 'player', actorId: userId },
): Promise<void> {
  const tournaments = await transaction.db
    .selectFrom('tournaments')
    .select('id')
    .where(IS_ACTIVE)
    .where(involvesUser(userId))
    .orderBy('id')
    .execute();
  const closure = { ...cancellation, type: 'tournaments.cancelledWithoutOrganiser' } as const;
  for (const { id } of tournaments) {
    const tournament = await lockTournament(transaction, id);
    if (!isActive(tournament)) continue;
    if (tournament.organiserId === userId)
      await closeWithoutOrganiser(transaction, tournament, closure);
    else await withdrawEntry(transaction, tournament, userId);
  }
}
