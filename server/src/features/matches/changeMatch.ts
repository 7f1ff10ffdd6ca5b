import type { Match } from '@padel/core/contract/matches.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { lockActingUser } from '../users/locks.ts';
import {
  assertOrganiser,
  assertUpcoming,
  type LockedMatch,
  lockMatch,
  updateMatch,
} from './matchState.ts';
import { getMatch, type Viewer } from './readMatches.ts';

/** Runs `applyChange` under the locks of `user` and the match, and returns the changed match. */
export async function changeMatch(
  context: Context,
  user: Viewer,
  matchId: string,
  applyChange: (transaction: Transaction, match: LockedMatch) => Promise<void>,
): Promise<Match> {
  await runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, user.id);
    await applyChange(transaction, await lockMatch(transaction, matchId));
  });
  return getMatch(context, user, matchId);
}

export function updateMatchNotes(
  context: Context,
  user: Viewer,
  matchId: string,
  notes: RouteBody<'PATCH /matches/:matchId'>,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    assertUpcoming(match, transaction.now);
    if (Object.keys(notes).length > 0) await updateMatch(transaction, matchId, notes);
  });
}
