import { randomInt } from 'node:crypto';
import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import { getFixedSettings } from '@padel/core/domain/tournaments/formats.ts';
import { DEFAULT_TEAM_SETTINGS } from '@padel/core/domain/tournaments/teams/teamSettings.ts';
import type { Context, Transaction } from '../../context.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { markListChanged } from '../clubs/markListChanged.ts';
import { isExemptFromLimits } from '../orders/bookerStanding.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { lockActingUser } from '../users/locks.ts';
import { assertValidSetup } from './assertValidSetup.ts';
import { bookCourts, resolveCourts } from './courts/courtBookings.ts';
import { recordByes } from './effects.ts';
import { getTournament } from './getTournament.ts';

const SEED_RANGE = 2 ** 30;

type TournamentRequest = RouteBody<'POST /tournaments'>;

async function insertTournament(
  transaction: Transaction,
  tournamentId: string,
  organiserId: string,
  { durationMinutes, expectedPriceTetri, ...settings }: TournamentRequest,
): Promise<void> {
  const { db, now } = transaction;
  await lockActingUser(transaction, organiserId);
  const club = await lockCourts(transaction, settings.courtIds, settings.clubId);
  const isExempt = await isExemptFromLimits(db, club.id, organiserId);
  const span = createTimeSpan(settings.startsAt, durationMinutes);
  const setup = {
    ...DEFAULT_TEAM_SETTINGS,
    ...settings,
    ...getFixedSettings(settings),
    ...span,
    ...resolveCourts(club, settings.courtIds),
  };
  assertValidSetup(setup, isExempt);
  recordByes(transaction, setup);

  await db
    .insertInto('tournaments')
    .values({
      ...setup,
      id: tournamentId,
      organiserId,
      seed: randomInt(SEED_RANGE),
      createdAt: now,
    })
    .execute();
  markListChanged(transaction, 'tournament', club.id);
  await bookCourts(transaction, {
    club,
    span,
    organiserId,
    isExempt,
    tournamentId,
    courtIds: setup.courtIds,
    expectedPriceTetri,
  });
}

export async function createTournament(
  context: Context,
  organiserId: string,
  request: TournamentRequest,
  idempotency?: IdempotentRequest,
): Promise<Tournament> {
  const tournamentId = await runIdempotentWrite(context, idempotency, (transaction, id) =>
    insertTournament(transaction, id, organiserId, request),
  );
  return getTournament(context.db, tournamentId, organiserId);
}
