import type { Match } from '@padel/core/contract/matchViews.ts';
import type { Context, Transaction } from '../../context.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { lockActingUser } from '../users/locks.ts';
import { type LockedMatch, lockMatchWithOrder } from './matchState.ts';
import { getMatch, type Viewer } from './readMatches.ts';

type MatchChange = (transaction: Transaction, match: LockedMatch) => Promise<void>;

/** Runs `applyChange` under the locks of `user`, the booking's order and the match. */
export async function runMatchTransaction(
  context: Context,
  user: Viewer,
  matchId: string,
  applyChange: MatchChange,
  idempotency?: IdempotentRequest,
): Promise<void> {
  await runIdempotentWrite(context, idempotency, async (transaction) => {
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
  idempotency?: IdempotentRequest,
): Promise<Match> {
  await runMatchTransaction(context, user, matchId, applyChange, idempotency);
  return getMatch(context, user, matchId);
}
