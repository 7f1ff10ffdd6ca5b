import { listCourtsInPlay } from '@padel/core/domain/tournaments/courtsInPlay.ts';
import { countRequiredCourts } from '@padel/core/domain/tournaments/formats.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { listEntries } from './entries/entryRows.ts';
import { getFormatHandler } from './formatHandlers.ts';
import { assertStatus, incrementUndoCount, type TournamentRow } from './tournamentState.ts';

/** Changes only where games are played, not the booking. A court that is already in the requested state is left unchanged. */
export async function setCourtPaused(
  transaction: Transaction,
  tournament: TournamentRow,
  { courtId, isPaused }: { courtId: string; isPaused: boolean },
): Promise<void> {
  const { db } = transaction;
  assertStatus(tournament, 'running');
  if (!tournament.courtIds.includes(courtId)) throw createNotFoundError('courtId');
  if (tournament.pausedCourtIds.includes(courtId) === isPaused) return;

  const otherIds = tournament.pausedCourtIds.filter((id) => id !== courtId);
  const pausedCourtIds = isPaused ? [...otherIds, courtId] : otherIds;
  const updatedTournament = { ...tournament, pausedCourtIds };
  const { entries } = await listEntries(db, tournament.id);
  const courtCount = countRequiredCourts(tournament, entries);
  if (listCourtsInPlay(updatedTournament).length < courtCount)
    throw new ApiError('tournament_court_required', { courtCount });
  if (!isPaused) await incrementUndoCount(transaction, tournament);

  await db
    .updateTable('tournaments')
    .set({ pausedCourtIds })
    .where('id', '=', tournament.id)
    .execute();
  await getFormatHandler(tournament).reassignCourts?.(transaction, updatedTournament);
}
