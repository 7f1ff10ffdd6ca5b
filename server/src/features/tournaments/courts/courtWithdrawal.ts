// What becomes of a tournament when the club takes away some of its courts.
import { computeBalance, hasAmount } from '@padel/core/domain/billing/ledger.ts';
import { type CourtSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { findSetupViolation } from '@padel/core/domain/tournaments/formats.ts';
import type { QueryContext, Transaction } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { findCourtPrice } from '../../availability/quoteCourtTime.ts';
import { type Club, getCourt } from '../../clubs/clubSnapshots.ts';
import { recordSubjectEffect } from '../../clubs/recordSubjectEffect.ts';
import { getLedger } from '../../ledger/readLedger.ts';
import { addCharges } from '../../ledger/writeLedger.ts';
import { logReduction } from '../../orders/orderEvents.ts';
import { hasOrderId, lockOrders, publishOrderUpdate } from '../../orders/orderRows.ts';
import { listReservations } from '../../reservations/readReservations.ts';
import { replaceReservations } from '../../reservations/writeReservations.ts';
import { revokeTournamentCourts } from '../closeTournament.ts';
import { notifyParticipants } from '../notifications.ts';
import { selectTournament, type TournamentRow } from '../tournamentState.ts';

export type CourtWithdrawal = Readonly<{
  tournament: TournamentRow;
  lostCourtNames: string[];
  remainingCourtIds: string[];
  isCancelled: boolean;
  reductionTetri: number;
}>;

function canContinue(tournament: TournamentRow, courtCount: number): boolean {
  const setup = { ...tournament, courtCount, durationMinutes: getDurationMinutes(tournament) };
  return courtCount > 0 && !findSetupViolation(setup, true);
}

/** Returns the share of the agreed price that falls on `lostCourtIds`: by list price, or else by time. */
export async function computeReduction(
  { db, now }: QueryContext,
  club: Club,
  tournament: TournamentRow,
  lostCourtIds: readonly string[],
): Promise<number> {
  const reservations = await listReservations(db, tournament.courtIds, tournament, now);
  const ownSpans = reservations.filter(({ ownerId }) => ownerId === tournament.id);
  const lostSpans = ownSpans.filter(({ courtId }) => lostCourtIds.includes(courtId));
  if (lostSpans.length === 0) return 0;
  const getListPrice = (span: CourtSpan) => findCourtPrice(club, span.courtId, span) ?? 0;
  const getWeight = ownSpans.every((span) => getListPrice(span) > 0)
    ? getListPrice
    : getDurationMinutes;
  const sumWeights = (spans: CourtSpan[]) => spans.reduce((sum, span) => sum + getWeight(span), 0);
  const { priceTetri } = computeBalance(await getLedger(db, tournament.id));
  return Math.round((priceTetri * sumWeights(lostSpans)) / sumWeights(ownSpans));
}

/** A tournament uses a court from its start to its end, so it loses each of `courtIds` whole. */
export async function planCourtWithdrawal(
  queryContext: QueryContext,
  club: Club,
  tournamentId: string,
  courtIds: readonly string[],
): Promise<CourtWithdrawal> {
  const tournament = await selectTournament(
    queryContext.db,
    tournamentId,
  ).executeTakeFirstOrThrow();
  const lostCourtIds = tournament.courtIds.filter((courtId) => courtIds.includes(courtId));
  const remainingCourtIds = tournament.courtIds.filter((courtId) => !courtIds.includes(courtId));
  const isCancelled = !canContinue(tournament, remainingCourtIds.length);
  return {
    tournament,
    lostCourtNames: lostCourtIds.map((courtId) => getCourt(club, courtId).name),
    remainingCourtIds,
    isCancelled,
    reductionTetri: isCancelled
      ? 0
      : await computeReduction(queryContext, club, tournament, lostCourtIds),
  };
}

/** A booking that was linked on a lost court becomes an ordinary booking again. */
export async function reduceCourts(
  transaction: Transaction,
  {
    tournament: { id },
    remainingCourtIds: courtIds,
    reductionTetri,
  }: Omit<CourtWithdrawal, 'lostCourtNames' | 'isCancelled'>,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  await db.updateTable('tournaments').set({ courtIds }).where('id', '=', id).execute();
  await db
    .updateTable('bookings')
    .set({ tournamentId: null })
    .where('tournamentId', '=', id)
    .where((eb) => eb.not(isAnyOf('courtId', courtIds)))
    .execute();
  const [order] = await lockOrders(transaction, hasOrderId(id));
  if (!order) return;
  await replaceReservations(transaction, id, actorId, (span) =>
    courtIds.includes(span.courtId) ? span : undefined,
  );
  const adjustment = { kind: 'adjustment', payee: 'club', amountTetri: -reductionTetri } as const;
  await addCharges(transaction, order, [adjustment].filter(hasAmount), actorId);
  logReduction(transaction, order, actorId, { action: 'priceReduced', reductionTetri });
  publishOrderUpdate(transaction, order);
}

/** Applies `withdrawal` to its locked tournament, and notifies. Only the organiser is told the reduction. */
export async function applyCourtWithdrawal(
  transaction: Transaction,
  withdrawal: CourtWithdrawal,
  actorId: string,
): Promise<void> {
  const { tournament, lostCourtNames, reductionTetri } = withdrawal;
  if (withdrawal.isCancelled) return revokeTournamentCourts(transaction, tournament.id, actorId);
  await reduceCourts(transaction, withdrawal, actorId);

  const params = { courtNames: lostCourtNames.join(', ') };
  await recordSubjectEffect(transaction, tournament, 'tournamentCourtsWithdrawn', params);
  const type = 'tournaments.courtsWithdrawn';
  await notifyParticipants(transaction, tournament, {
    type,
    actorId,
    params,
    forOrganiser: {
      type: reductionTetri > 0 ? `${type}WithReduction` : type,
      params: { ...params, reductionTetri },
    },
  });
}
