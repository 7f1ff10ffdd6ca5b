import type { RouteBody } from '@padel/core/contract/types.ts';
import { createTimeSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import {
  countSpots,
  FORMAT_RULES,
  getFixedSettings,
  getTeamSize,
} from '@padel/core/domain/tournaments/formats.ts';
import { countTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { isExemptFromLimits } from '../orders/bookerStanding.ts';
import { assertValidSetup } from './assertValidSetup.ts';
import { bookCourts, getCourtCosts, resolveCourts } from './courts/courtBookings.ts';
import { settleUnusedBookings } from './courts/unusedBookings.ts';
import { recordByes } from './effects.ts';
import { listEntries } from './entries/entryRows.ts';
import { promoteWaitlist, removeOverlappingEntries } from './entries/removeEntries.ts';
import { announceChange } from './notifications.ts';
import { splitPairs } from './teams/partners.ts';
import {
  assertStatus,
  hasChanged,
  type TournamentChange,
  type TournamentRow,
} from './tournamentState.ts';

const SCHEDULE_COLUMNS = ['courtIds', 'startsAt', 'endsAt'] as const;
const COLUMNS_FIXED_AT_START = [
  ...SCHEDULE_COLUMNS,
  'format',
  'maxPlayers',
  'pointsPerGame',
  'teamSize',
  'groupCount',
  'qualifiersPerGroup',
  'hasThirdPlaceGame',
  'gameLength',
] as const;

function assertChangeIsAllowed(change: TournamentChange, now: Date): void {
  const { currentTournament, updatedTournament } = change;
  assertStatus(currentTournament, 'open', 'running');
  if (hasChanged(change, COLUMNS_FIXED_AT_START)) assertStatus(currentTournament, 'open');
  if (hasChanged(change, SCHEDULE_COLUMNS) && currentTournament.startsAt <= now)
    throw new ApiError('booking_started');
  if (updatedTournament.sport !== currentTournament.sport)
    throw createValidationError('courtIds', `must be ${currentTournament.sport} courts`);
  if (updatedTournament.roundCount < currentTournament.currentRound)
    throw createValidationError(
      'roundCount',
      `must be at least currentRound (${currentTournament.currentRound})`,
    );
}

async function assertEntriesFit({ db }: Transaction, tournament: TournamentRow): Promise<void> {
  const entryCount = countTeams((await listEntries(db, tournament.id)).entries);
  if (countSpots(tournament) < entryCount)
    throw new ApiError('tournament_capacity_too_low', { field: 'maxPlayers', entryCount });
}

async function rebookCourts(
  transaction: Transaction,
  request: Parameters<typeof bookCourts>[1],
): Promise<void> {
  const getPrice = async () =>
    (await getCourtCosts(transaction.db, request.tournamentId)).courtPriceTetri;
  const previousPriceTetri = await getPrice();
  await bookCourts(transaction, request);
  const priceTetri = await getPrice();
  if (priceTetri !== previousPriceTetri)
    transaction.recordEffect({
      type: 'tournamentRepriced',
      params: { previousPriceTetri, priceTetri },
    });
}

/** Applies the new settings to the entries, and notifies their players. */
async function updateEntries(transaction: Transaction, change: TournamentChange): Promise<void> {
  const { db, recordEffect } = transaction;
  const { updatedTournament: tournament } = change;
  if (hasChanged(change, ['startsAt', 'endsAt']))
    await removeOverlappingEntries(transaction, tournament);
  const { entries, waitlist } = await listEntries(db, tournament.id);
  const paidCount = [...entries, ...waitlist].filter(({ hasPaid }) => hasPaid).length;
  if (paidCount > 0 && hasChanged(change, ['entryFeeTetri']))
    recordEffect({ type: 'entryFeeChanged', params: { paidCount } });
  const absentEntries = FORMAT_RULES[tournament.format].allowsByes
    ? []
    : entries.filter(({ isAbsent }) => isAbsent);
  for (const { id, displayName: name } of absentEntries) {
    await db
      .updateTable('tournamentEntries')
      .set({ isAbsent: false })
      .where('id', '=', id)
      .execute();
    recordEffect({ type: 'absenceCleared', params: { name } });
  }
  await announceChange(transaction, change);
  await promoteWaitlist(transaction, tournament, tournament.organiserId);
}

/** The caller has locked the courts of `club` that the tournament will have. */
export async function updateTournament(
  transaction: Transaction,
  currentTournament: TournamentRow,
  club: Club,
  request: RouteBody<'PATCH /tournaments/:tournamentId'>,
): Promise<void> {
  const { db } = transaction;
  const { id: tournamentId, organiserId, seed, ...currentValues } = currentTournament;
  const {
    durationMinutes,
    expected,
    expectedPriceTetri,
    cancelsUnusedBookings = false,
    ...settings
  } = request;
  const currentMinutes = getDurationMinutes(currentTournament);
  const courts = settings.courtIds && resolveCourts(club, settings.courtIds);
  assertUnchanged({ ...currentValues, durationMinutes: currentMinutes }, { ...request, ...courts });

  const span = createTimeSpan(
    settings.startsAt ?? currentTournament.startsAt,
    durationMinutes ?? currentMinutes,
  );
  const fixedSettings = getFixedSettings({ ...currentTournament, ...settings });
  const columns = { ...settings, ...fixedSettings, ...span, ...courts };
  const updatedTournament = { ...currentTournament, ...columns };
  const change = { currentTournament, updatedTournament };
  const isExempt = await isExemptFromLimits(db, club.id, organiserId);
  assertChangeIsAllowed(change, transaction.now);
  assertValidSetup(updatedTournament, isExempt);
  if (getTeamSize(updatedTournament) < getTeamSize(currentTournament))
    await splitPairs(transaction, updatedTournament);
  await assertEntriesFit(transaction, updatedTournament);
  await db.updateTable('tournaments').set(columns).where('id', '=', tournamentId).execute();
  recordByes(transaction, updatedTournament, currentTournament);

  if (hasChanged(change, SCHEDULE_COLUMNS)) {
    const { courtIds } = updatedTournament;
    const booking = { club, span, organiserId, isExempt, tournamentId, courtIds };
    await settleUnusedBookings(transaction, currentTournament, { cancelsUnusedBookings }, () =>
      rebookCourts(transaction, { ...booking, expectedPriceTetri }),
    );
  }
  await updateEntries(transaction, change);
  transaction.publishUpdate(`club:${club.id}`);
}
