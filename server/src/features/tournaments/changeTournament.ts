import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import type { Context, Transaction } from '../../context.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { runIdempotentWrite, type IdempotentRequest } from '../../http/idempotency.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { lockActingUser } from '../users/locks.ts';
import { getTournament } from './getTournament.ts';
import {
  assertOrganiser,
  lockTournament,
  lockTournamentScores,
  selectTournament,
  type TournamentRow,
} from './tournamentState.ts';

export type ChangeRequest = {
  context: Context;
  user: { id: string };
  params: { tournamentId: string };
  idempotency?: IdempotentRequest;
};
type Change = (transaction: Transaction, tournament: TournamentRow) => Promise<unknown>;

async function runWrite(
  { context, user, params, idempotency }: ChangeRequest,
  applyWrite: (transaction: Transaction) => Promise<unknown>,
): Promise<Tournament> {
  await context.admissionQueue.runInTurn('tournament', params.tournamentId, () =>
    runIdempotentWrite(context, idempotency, async (transaction) => {
      await lockActingUser(transaction, user.id);
      await applyWrite(transaction);
    }),
  );
  return getTournament(context.db, params.tournamentId, user.id);
}

/** Runs `applyChange` under the user's and the tournament's locks, and returns the new state. */
export function changeTournament(request: ChangeRequest, applyChange: Change): Promise<Tournament> {
  return runWrite(request, async (transaction) =>
    applyChange(transaction, await lockTournament(transaction, request.params.tournamentId)),
  );
}

/** Like `changeTournament`, but no list refetches. */
export function changeTournamentScores(
  request: ChangeRequest,
  applyChange: Change,
): Promise<Tournament> {
  return runWrite(request, async (transaction) =>
    applyChange(transaction, await lockTournamentScores(transaction, request.params.tournamentId)),
  );
}

export function changeTournamentAsOrganiser(
  request: ChangeRequest,
  applyChange: Change,
): Promise<Tournament> {
  return changeTournament(request, (transaction, tournament) => {
    assertOrganiser(tournament, request.user.id);
    return applyChange(transaction, tournament);
  });
}

/** Like `changeTournamentAsOrganiser`, and also locks `courtIds`, by default the tournament's. */
export function changeTournamentCourts(
  request: ChangeRequest,
  courtIds: readonly string[] | undefined,
  applyChange: (
    transaction: Transaction,
    tournament: TournamentRow,
    club: Club,
  ) => Promise<unknown>,
): Promise<Tournament> {
  const { tournamentId } = request.params;
  return runWrite(request, async (transaction) => {
    // Only the organiser adds courts, so under their lock this read covers the tournament's.
    const tournament = await selectTournament(transaction.db, tournamentId).executeTakeFirstOrThrow(
      () => createNotFoundError('tournamentId'),
    );
    assertOrganiser(tournament, request.user.id);
    const club = await lockCourts(transaction, courtIds ?? tournament.courtIds, tournament.clubId);
    await applyChange(transaction, await lockTournament(transaction, tournamentId), club);
  });
}
