import type { Match } from '@padel/core/contract/matches.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { lockActingUser } from '../users/locks.ts';
import { type LockedMatch, lockMatchWithOrder } from './matchState.ts';
import { getMatch, type Viewer } from './readMatches.ts';

type MatchChange = (transaction: Transaction, match: LockedMatch) => Promise<void>;

/** Runs `applyChange` under the locks of `user`, the booking's order and the match. */
export function runMatchTransaction(
  context: Context,
  user: Viewer,
  matchId: string,
  applyChange: MatchChange,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, user.id);
    await applyChange(transaction, await lockMatchWithOrder(transaction, matchId));
  });
}

/** Like `runMatchTransaction`, and returns the changed match. */
export async function changeMatch(
  context: Context,
  user: Viewer,
  matchId: string,
  applyChange: MatchChange,
): Promise<Match> {
  await runMatchTransaction(context, user, matchId, applyChange);
  return getMatch(context, user, matchId);
}
