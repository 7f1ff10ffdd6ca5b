import { isDeepStrictEqual } from 'node:util';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { createTimeSpan, getDurationMinutes } from '@padel/core/domain/dates.ts';
import { allowsByes } from '@padel/core/domain/tournaments/setup.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import { isExemptFromLimits } from '../orders/bookerStanding.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { lockActingUser } from '../users/locks.ts';
import { assertValidSetup } from './assertValidSetup.ts';
import { bookCourts, resolveCourts } from './courtBookings.ts';
import { promoteWaitlist } from './entries.ts';
import { listEntries } from './entryRows.ts';
import { notifyParticipants } from './notifications.ts';
import {
  assertOrganiser,
  assertStatus,
  lockTournament,
  selectTournament,
  type TournamentRow,
} from './tournamentState.ts';

const SCHEDULE_COLUMNS = ['courtIds', 'startsAt', 'endsAt'] as const;
const COLUMNS_FIXED_AT_START = [
  ...SCHEDULE_COLUMNS,
  'format',
  'maxPlayers',
  'pointsPerGame',
] as const;

type Change = Readonly<{ currentTournament: TournamentRow; updatedTournament: TournamentRow }>;

function hasChanged(
  { currentTournament, updatedTournament }: Change,
  columns: readonly (keyof TournamentRow)[],
): boolean {
  return columns.some(
    (column) => !isDeepStrictEqual(currentTournament[column], updatedTournament[column]),
  );
}

async function assertChangeIsAllowed({ db, now }: Transaction, change: Change): Promise<void> {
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
  const entryCount = (await listEntries(db, currentTournament.id)).entries.length;
  if (updatedTournament.maxPlayers < entryCount)
    throw new ApiError('tournament_capacity_too_low', { field: 'maxPlayers', entryCount });
}

export async function updateTournament(
  transaction: Transaction,
  organiserId: string,
  tournamentId: string,
  {
    durationMinutes,
    expectedPriceTetri,
    ...settings
  }: RouteBody<'PATCH /tournaments/:tournamentId'>,
): Promise<void> {
  const { db } = transaction;
  // Only the organiser changes the courts, so under their lock the unlocked read stays valid.
  await lockActingUser(transaction, organiserId);
  const unlockedTournament = await selectTournament(db, tournamentId).executeTakeFirstOrThrow(() =>
    createNotFoundError('tournamentId'),
  );
  assertOrganiser(unlockedTournament, organiserId);
  const club = await lockCourts(
    transaction,
    settings.courtIds ?? unlockedTournament.courtIds,
    unlockedTournament.clubId,
  );
  const currentTournament = await lockTournament(transaction, tournamentId);

  const span = createTimeSpan(
    settings.startsAt ?? currentTournament.startsAt,
    durationMinutes ?? getDurationMinutes(currentTournament),
  );
  const courts = settings.courtIds && resolveCourts(club, settings.courtIds);
  const columns = { ...settings, ...span, ...courts };
  const updatedTournament = { ...currentTournament, ...columns };
  const isExempt = await isExemptFromLimits(db, club.id, organiserId);
  await assertChangeIsAllowed(transaction, { currentTournament, updatedTournament });
  assertValidSetup(updatedTournament, isExempt);
  await db.updateTable('tournaments').set(columns).where('id', '=', tournamentId).execute();

  if (hasChanged({ currentTournament, updatedTournament }, SCHEDULE_COLUMNS)) {
    await bookCourts(transaction, {
      club,
      span,
      organiserId,
      isExempt,
      tournamentId,
      courtIds: updatedTournament.courtIds,
      expectedPriceTetri,
    });
  }
  if (hasChanged({ currentTournament, updatedTournament }, ['startsAt']))
    await notifyParticipants(transaction, updatedTournament, {
      type: 'tournaments.moved',
      actorId: organiserId,
    });
  if (!allowsByes(updatedTournament.format)) {
    await db
      .updateTable('tournamentEntries')
      .set({ isAbsent: false })
      .where('tournamentId', '=', tournamentId)
      .execute();
  }
  await promoteWaitlist(transaction, updatedTournament, organiserId);
  transaction.publishUpdate(`club:${club.id}`);
}
