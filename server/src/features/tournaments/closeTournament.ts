import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { findLastScoredRound } from '@padel/core/domain/tournaments/rounds.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { OrderCancellation } from '../../orderHandlers.ts';
import { processRows } from '../../processRows.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { getCourtCosts, releaseCourts, unlinkBookings } from './courts/courtBookings.ts';
import { settleUnusedBookings } from './courts/unusedBookings.ts';
import { recordPaidFees } from './effects.ts';
import { listEntries } from './entries/entryRows.ts';
import { getFormatHandler } from './formatHandlers.ts';
import { getTournamentHistory } from './history.ts';
import { IS_ACTIVE } from './listTournaments.ts';
import { getEntrySubject, notifyParticipants } from './notifications.ts';
import { deleteLaterRounds } from './rounds/rounds.ts';
import { endInvitations } from './teams/invitationRows.ts';
import { assertStatus, lockTournament, type TournamentRow } from './tournamentState.ts';

/** Like a booking, court time that has begun stays booked. */
async function closeTournament(
  transaction: Transaction,
  tournament: TournamentRow,
  columns: { status: 'finished' | 'cancelled'; currentRound?: number },
  cancellation: OrderCancellation,
): Promise<void> {
  const { db, now } = transaction;
  const { id, startsAt } = tournament;
  await db.updateTable('tournaments').set(columns).where('id', '=', id).execute();
  if (columns.status === 'cancelled') {
    const entryCount = (await listEntries(db, id)).entries.length;
    await recordSubjectEffect(transaction, tournament, 'tournamentCancelled', { entryCount });
  }
  if (now < startsAt) await releaseCourts(transaction, id, cancellation);
  else await unlinkBookings(transaction, id, now);
  await discardHeldNotifications(transaction, getEntrySubject(tournament), {});
  await endInvitations(transaction, tournament);
}

/** A last round without any score is discarded. */
export async function finishTournament(
  transaction: Transaction,
  tournament: TournamentRow,
  cancellation: OrderCancellation = { reason: 'player', actorId: tournament.organiserId },
): Promise<void> {
  const { db } = transaction;
  if (tournament.status === 'finished') return;
  assertStatus(tournament, 'running');
  const history = await getTournamentHistory(db, tournament.id);
  const currentRound = findLastScoredRound(history);
  if (currentRound === 0) throw new ApiError('tournament_has_no_scores');
  getFormatHandler(tournament).recordUnscoredGames(transaction, { ...tournament, ...history });

  await deleteLaterRounds(transaction, tournament.id, currentRound);
  await closeTournament(
    transaction,
    tournament,
    { status: 'finished', currentRound },
    cancellation,
  );
  await notifyParticipants(transaction, tournament, {
    type: 'tournaments.finished',
    actorId: cancellation.actorId,
  });
  await db
    .deleteFrom('tournamentEntries')
    .where((eb) => eb.and({ tournamentId: tournament.id, isWaitlisted: true }))
    .execute();
}

export async function cancelOwnTournament(
  transaction: Transaction,
  tournament: TournamentRow,
): Promise<void> {
  const { db, now, recordEffect } = transaction;
  const { id, status, startsAt, organiserId: actorId } = tournament;
  if (status === 'cancelled') return;
  assertStatus(tournament, 'open', 'running');
  await settleUnusedBookings(transaction, tournament, { cancelsUnusedBookings: false }, () =>
    closeTournament(
      transaction,
      tournament,
      { status: 'cancelled' },
      { reason: 'player', actorId },
    ),
  );
  const { courtOrderIds, courtDueTetri: dueTetri } = await getCourtCosts(db, id);
  if (now >= startsAt && courtOrderIds.length > 0)
    recordEffect({ type: 'startedCourtsKept', params: { dueTetri } });
  const { entries, waitlist } = await listEntries(db, id);
  recordPaidFees(transaction, tournament, [...entries, ...waitlist]);
  await notifyParticipants(transaction, tournament, { type: 'tournaments.cancelled', actorId });
}

/** Always frees the courts. A finished tournament keeps its results, and only its organiser is told. */
export async function revokeTournamentCourts(
  transaction: Transaction,
  tournamentId: string,
  actorId: string | null,
): Promise<void> {
  const tournament = await lockTournament(transaction, tournamentId);
  const cancellation = { reason: 'club', actorId } as const;
  const amounts = await releaseCourts(transaction, tournamentId, cancellation);
  if (!isActive(tournament)) {
    if (!amounts) return;
    return notifyParticipants(transaction, tournament, {
      type: amounts.refundTetri > 0 ? 'bookings.cancelledWithRefund' : 'bookings.cancelledByClub',
      actorId,
      params: amounts,
      players: [{ userId: tournament.organiserId }],
    });
  }
  await closeTournament(transaction, tournament, { status: 'cancelled' }, cancellation);
  const type = 'tournaments.cancelledByClub';
  await notifyParticipants(transaction, tournament, {
    type,
    actorId,
    forOrganiser: { type: amounts?.refundTetri ? `${type}WithRefund` : type, params: amounts },
  });
}

/** Finishes a tournament that its organiser will not close. One without a score is cancelled, with a notification of `type`. */
export async function closeWithoutOrganiser(
  transaction: Transaction,
  tournament: TournamentRow,
  { type, ...cancellation }: OrderCancellation & { type: NotificationType },
): Promise<void> {
  const history = await getTournamentHistory(transaction.db, tournament.id);
  if (findLastScoredRound(history) > 0)
    return finishTournament(transaction, tournament, cancellation);
  await closeTournament(transaction, tournament, { status: 'cancelled' }, cancellation);
  await notifyParticipants(transaction, tournament, { type, actorId: cancellation.actorId });
}

/** Closes the tournaments that are still active a day after their end. */
export async function closeAbandonedTournaments(context: Context, now: Date): Promise<void> {
  const abandonedTournaments = await context.db
    .selectFrom('tournaments')
    .select('id')
    .where(IS_ACTIVE)
    .where('endsAt', '<=', addMinutes(now, -MINUTES_PER_DAY))
    .execute();
  const closure = { type: 'tournaments.notHeld', reason: 'player', actorId: null } as const;
  await processRows(context, abandonedTournaments, ({ id }) =>
    runTransaction(context, async (transaction) => {
      const tournament = await lockTournament(transaction, id);
      if (isActive(tournament)) await closeWithoutOrganiser(transaction, tournament, closure);
    }),
  );
}
