import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { findStartRefusal, listUnusedCourts } from '@padel/core/domain/tournaments/formats.ts';
import type { Transaction } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { type Club, getClub, getCourt } from '../../clubs/clubSnapshots.ts';
import { recordSubjectEffect } from '../../clubs/recordSubjectEffect.ts';
import {
  type ChangeRequest,
  changeTournamentAsOrganiser,
  changeTournamentCourts,
} from '../changeTournament.ts';
import { computeReduction, reduceCourts } from '../courts/courtWithdrawal.ts';
import { settleUnusedBookings } from '../courts/unusedBookings.ts';
import { listEntries } from '../entries/entryRows.ts';
import { getFormatHandler } from '../formatHandlers.ts';
import { assertStatus, type TournamentRow } from '../tournamentState.ts';

const EARLY_START_MINUTES = 60;

/** Also lowers the capacity to `entryCount`, so that an undone start leaves a valid setup. Returns the updated row. */
async function releaseUnusedCourts(
  transaction: Transaction,
  tournament: TournamentRow,
  club: Club,
  { unusedIds, entryCount }: { unusedIds: readonly string[]; entryCount: number },
): Promise<TournamentRow> {
  const { db, now, recordEffect } = transaction;
  const { id, courtIds, organiserId, startsAt } = tournament;
  if (startsAt <= now) throw new ApiError('booking_started');
  const remainingCourtIds = courtIds.filter((courtId) => !unusedIds.includes(courtId));
  const reductionTetri = await computeReduction(transaction, club, tournament, unusedIds);
  if (reductionTetri > 0) recordEffect({ type: 'courtPriceReduced', params: { reductionTetri } });
  await settleUnusedBookings(transaction, tournament, { cancelsUnusedBookings: true }, () =>
    reduceCourts(transaction, { tournament, remainingCourtIds, reductionTetri }, organiserId),
  );
  await db
    .updateTable('tournaments')
    .set({ maxPlayers: entryCount })
    .where('id', '=', id)
    .execute();
  return { ...tournament, courtIds: remainingCourtIds, maxPlayers: entryCount };
}

/** Records how the start differs from the plan. With `lockedClub`, it releases the unused courts. Returns the updated row. */
async function prepareStart(
  transaction: Transaction,
  tournament: TournamentRow,
  lockedClub?: Club,
): Promise<TournamentRow> {
  const { db, now, recordEffect } = transaction;
  const { maxPlayers, courtIds } = tournament;
  const { entries } = await listEntries(db, tournament.id);
  const entryCount = entries.length;
  const refusal = findStartRefusal(tournament, entries);
  if (refusal) throw new ApiError(refusal.code, refusal.details);
  if (tournament.startsAt > addMinutes(now, EARLY_START_MINUTES))
    await recordSubjectEffect(transaction, tournament, 'tournamentStartsEarly');
  if (entryCount < maxPlayers)
    recordEffect({ type: 'tournamentStartsUnfilled', params: { entryCount, maxPlayers } });

  const unusedIds = listUnusedCourts(tournament, courtIds, entries);
  if (unusedIds.length === 0) return tournament;
  const club = await getClub(db, tournament.clubId);
  const courtNames = unusedIds.map((courtId) => getCourt(club, courtId).name).join(', ');
  recordEffect({
    type: lockedClub ? 'unusedCourtsReleased' : 'unusedCourtsKept',
    params: { courtNames },
  });
  if (!lockedClub) return tournament;
  return releaseUnusedCourts(transaction, tournament, lockedClub, { unusedIds, entryCount });
}

/** Publishes `roundNumber`, unless it is published already. */
export function startRound(
  request: ChangeRequest,
  { roundNumber, releasesUnusedCourts }: { roundNumber: number; releasesUnusedCourts?: boolean },
): Promise<Tournament> {
  async function publishRound(
    transaction: Transaction,
    tournament: TournamentRow,
    lockedClub?: Club,
  ) {
    const { currentRound, roundCount } = tournament;
    if (roundNumber <= currentRound) return;
    assertStatus(tournament, 'open', 'running');
    if (roundNumber > Math.min(currentRound + 1, roundCount))
      throw new ApiError('round_not_next', { field: 'roundNumber', currentRound, roundCount });
    await getFormatHandler(tournament).publishRound(
      transaction,
      roundNumber === 1 ? await prepareStart(transaction, tournament, lockedClub) : tournament,
    );
  }
  return releasesUnusedCourts
    ? changeTournamentCourts(request, undefined, publishRound)
    : changeTournamentAsOrganiser(request, publishRound);
}
