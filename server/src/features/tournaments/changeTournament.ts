import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import type { Context, Transaction } from '../../context.ts';
import { runIdempotentWrite, type IdempotentRequest } from '../../http/idempotency.ts';
import { lockActingUser } from '../users/locks.ts';
import { getTournament } from './getTournament.ts';
import { assertOrganiser, lockTournament, type TournamentRow } from './tournamentState.ts';

type ChangeRequest = {
  context: Context;
  user: { id: string };
  params: { tournamentId: string };
  idempotency?: IdempotentRequest;
};
type Change = (transaction: Transaction, tournament: TournamentRow) => Promise<unknown>;

/** Runs `applyChange` under the user's and the tournament's locks, and returns the new state. */
export async function changeTournament(
  { context, user, params: { tournamentId }, idempotency }: ChangeRequest,
  applyChange: Change,
): Promise<Tournament> {
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    await lockActingUser(transaction, user.id);
    await applyChange(transaction, await lockTournament(transaction, tournamentId));
  });
  return getTournament(context.db, tournamentId, user.id);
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
