import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { hasScore } from '@padel/core/domain/tournaments/games.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { processRows } from '../../processRows.ts';
import { releaseCourts, unlinkBookings } from './courtBookings.ts';
import { getTournamentHistory } from './history.ts';
import { IS_ACTIVE } from './listTournaments.ts';
import { announceClubCancellation, notifyParticipants } from './notifications.ts';
import { assertStatus, lockTournament, type TournamentRow } from './tournamentState.ts';

/** Like a booking, court time that has begun stays booked. */
async function closeTournament(
  transaction: Transaction,
  { id, startsAt, organiserId }: TournamentRow,
  columns: { status: 'finished' | 'cancelled'; currentRound?: number },
): Promise<void> {
  await transaction.db.updateTable('tournaments').set(columns).where('id', '=', id).execute();
  if (transaction.now < startsAt)
    await releaseCourts(transaction, id, { reason: 'player', actorId: organiserId });
  else await unlinkBookings(transaction, id, transaction.now);
}

async function findLastScoredRound({ db }: Transaction, tournamentId: string) {
  return (await getTournamentHistory(db, tournamentId)).games.findLast(hasScore)?.roundNumber;
}

/** A last round without any score is discarded, so that its byes earn nothing. */
export async function finishTournament(
  transaction: Transaction,
  tournament: TournamentRow,
): Promise<void> {
  const { db } = transaction;
  if (tournament.status === 'finished') return;
  assertStatus(tournament, 'running');
  const currentRound = await findLastScoredRound(transaction, tournament.id);
  if (!currentRound) throw new ApiError('tournament_has_no_scores');
  for (const table of ['tournamentGames', 'tournamentByes'] as const) {
    await db
      .deleteFrom(table)
      .where('tournamentId', '=', tournament.id)
      .where('roundNumber', '>', currentRound)
      .execute();
  }
  await db
    .deleteFrom('tournamentEntries')
    .where((eb) => eb.and({ tournamentId: tournament.id, isWaitlisted: true }))
    .execute();
  await closeTournament(transaction, tournament, { status: 'finished', currentRound });
}

export async function cancelOwnTournament(
  transaction: Transaction,
  tournament: TournamentRow,
): Promise<void> {
  if (tournament.status === 'cancelled') return;
  assertStatus(tournament, 'open', 'running');
  await closeTournament(transaction, tournament, { status: 'cancelled' });
  await notifyParticipants(transaction, tournament, {
    type: 'tournaments.cancelled',
    actorId: tournament.organiserId,
  });
}

/** Always frees the courts. A finished tournament keeps its results. */
export async function revokeTournamentCourts(
  transaction: Transaction,
  tournamentId: string,
  actorId: string | null,
): Promise<void> {
  const tournament = await lockTournament(transaction, tournamentId);
  const amounts = await releaseCourts(transaction, tournamentId, { reason: 'club', actorId });
  if (!isActive(tournament)) return;
  await closeTournament(transaction, tournament, { status: 'cancelled' });
  await announceClubCancellation(transaction, tournament, actorId, amounts);
}

/** A day after its end, a tournament that was left open is finished, or cancelled if it has no score. */
export async function closeAbandonedTournaments(context: Context, now: Date): Promise<void> {
  const abandonedTournaments = await context.db
    .selectFrom('tournaments')
    .select('id')
    .where(IS_ACTIVE)
    .where('endsAt', '<=', addMinutes(now, -MINUTES_PER_DAY))
    .execute();
  await processRows(context, abandonedTournaments, ({ id }) =>
    runTransaction(context, async (transaction) => {
      const tournament = await lockTournament(transaction, id);
      if (!isActive(tournament)) return;
      if (await findLastScoredRound(transaction, id))
        await finishTournament(transaction, tournament);
      else await closeTournament(transaction, tournament, { status: 'cancelled' });
    }),
  );
}
