import type { Match } from '@padel/core/contract/matchViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import {
  findPlayerSeat,
  getSubmittedResultAction,
  type ResultAction,
} from '@padel/core/domain/matches.ts';
import { areScoresEqual, type MatchScore } from '@padel/core/domain/matchScore.ts';
import { hasTeamA } from '@padel/core/domain/matchTeams.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { processRows } from '../../../processRows.ts';
import { changeMatch } from '../changeMatch.ts';
import { type LockedMatch, lockMatch } from '../matchState.ts';
import { notifyTeams } from '../notifyParticipants.ts';
import type { Viewer } from '../readMatches.ts';
import { applyResult } from './applyResult.ts';
import type { StoredResult } from './submitResult.ts';

type SeenResult = RouteBody<'POST /matches/:matchId/result/confirmation'>;

/** Applies `score` to the locked `match`, and tells each team the score from its own side. */
export async function finalizeResult(
  transaction: Transaction,
  match: LockedMatch,
  score: MatchScore,
  actorId: string | null,
  type: NotificationType = 'matches.resultConfirmed',
): Promise<void> {
  await notifyTeams(transaction, match, { type, actorId, score });
  await applyResult(transaction, match, score, actorId);
}

/** Returns the result if the action of `userId` is one of `allowedActions`, and it is still the one that they saw. */
export function getResultToAnswer(
  { seats, result }: LockedMatch,
  userId: string,
  { teamA, ...seenScore }: SeenResult,
  allowedActions: readonly ResultAction[],
): StoredResult {
  if (!findPlayerSeat(seats, userId)) throw new ApiError('forbidden');
  if (!result) throw new ApiError('result_not_reported');
  if (!allowedActions.includes(getSubmittedResultAction(seats, result.reportedBy, userId)))
    throw new ApiError('opponent_answer_required');
  if (result.status === 'voided') throw new ApiError('match_cancelled');
  if (!areScoresEqual(result, { ...result, ...seenScore }) || (teamA && !hasTeamA(seats, teamA)))
    throw new ApiError('result_changed');
  return result;
}

export function confirmResult(
  context: Context,
  user: Viewer,
  matchId: string,
  seenResult: SeenResult,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    const result = getResultToAnswer(match, user.id, seenResult, ['answer']);
    if (result.status === 'disputed') throw new ApiError('result_disputed');
    if (result.status === 'pending') await finalizeResult(transaction, match, result, user.id);
  });
}

export async function confirmOverdueResults(context: Context, now: Date): Promise<void> {
  const results = await context.db
    .selectFrom('matchResults')
    .select('matchId as id')
    .where('status', '=', sql.lit('pending'))
    .where('autoConfirmsAt', '<=', now)
    .orderBy('autoConfirmsAt')
    .execute();
  await processRows(context, results, ({ id: matchId }) =>
    runTransaction(context, async (transaction) => {
      const match = await lockMatch(transaction, matchId);
      if (match.result?.status === 'pending' && match.result.autoConfirmsAt <= now)
        await finalizeResult(transaction, match, match.result, null);
    }),
  );
}
