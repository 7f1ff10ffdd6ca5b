import { canUndoRound, isDrawOutdated } from '@padel/core/domain/tournaments/rounds.ts';
import type { Transaction } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { listEntries } from '../entries/entryRows.ts';
import { getTournamentHistory } from '../history.ts';
import { notifyParticipants } from '../notifications.ts';
import { assertStatus, incrementUndoCount, type TournamentRow } from '../tournamentState.ts';
import { deleteLaterRounds, publishNextRound } from './rounds.ts';

/** Deletes the published `roundNumber`, and returns the updated row. */
async function retractRound(
  transaction: Transaction,
  tournament: TournamentRow,
  roundNumber: number,
): Promise<TournamentRow> {
  const { db } = transaction;
  const { id, currentRound } = tournament;
  assertStatus(tournament, 'running');
  const history = await getTournamentHistory(db, id);
  if (roundNumber < currentRound || !canUndoRound({ ...tournament, ...history }))
    throw new ApiError('round_has_scores');
  await incrementUndoCount(transaction, tournament);

  const columns = {
    status: roundNumber === 1 ? 'open' : 'running',
    currentRound: roundNumber - 1,
  } as const;
  await deleteLaterRounds(transaction, id, columns.currentRound);
  await db.updateTable('tournaments').set(columns).where('id', '=', id).execute();
  return { ...tournament, ...columns };
}

/** A round that is not published is left unchanged. */
export async function undoRound(
  transaction: Transaction,
  tournament: TournamentRow,
  roundNumber: number,
): Promise<void> {
  if (roundNumber > tournament.currentRound) return;
  await retractRound(transaction, tournament, roundNumber);
  // An open tournament can change its courts, so it has no paused ones.
  if (roundNumber === 1) {
    await transaction.db
      .updateTable('tournaments')
      .set({ pausedCourtIds: [] })
      .where('id', '=', tournament.id)
      .execute();
  }
  await notifyParticipants(transaction, tournament, {
    type: roundNumber === 1 ? 'tournaments.startUndone' : 'tournaments.roundUndone',
    actorId: tournament.organiserId,
    params: { roundNumber },
  });
}

/** A round whose draw is not outdated is left unchanged. */
export async function redrawRound(
  transaction: Transaction,
  tournament: TournamentRow,
  roundNumber: number,
): Promise<void> {
  if (roundNumber > tournament.currentRound) return;
  const { entries } = await listEntries(transaction.db, tournament.id);
  const history = await getTournamentHistory(transaction.db, tournament.id);
  if (isDrawOutdated({ ...tournament, ...history }, entries))
    await publishNextRound(transaction, await retractRound(transaction, tournament, roundNumber));
}
