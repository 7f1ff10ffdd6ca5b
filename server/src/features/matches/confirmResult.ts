import type { Match } from '@padel/core/contract/matches.ts';
import {
  findPlayerSeat,
  getSubmittedResultAction,
  getTeamIndex,
  type ResultAction,
  TEAM_INDEXES,
} from '@padel/core/domain/matches.ts';
import {
  areScoresEqual,
  formatScore,
  type MatchScore,
  orientScore,
} from '@padel/core/domain/matchScore.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { processRows } from '../../processRows.ts';
import { applyResult } from './applyResult.ts';
import { changeMatch } from './changeMatch.ts';
import { type LockedMatch, lockMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import type { Viewer } from './readMatches.ts';
import type { StoredResult } from './submitResult.ts';

/** Applies `score` to the locked `match`, and tells each team the score from its own side. */
export async function finalizeResult(
  transaction: Transaction,
  match: LockedMatch,
  score: MatchScore,
  actorId: string | null,
): Promise<void> {
  for (const teamIndex of TEAM_INDEXES) {
    const team = match.seats.filter(({ seatIndex }) => getTeamIndex(seatIndex) === teamIndex);
    await notifyParticipants(transaction, match, {
      type: 'matches.resultConfirmed',
      actorId,
      recipientIds: team.map(({ userId }) => userId),
      params: { score: formatScore(orientScore(score, teamIndex)) },
    });
  }
  await applyResult(transaction, match, score, actorId);
}

/** Returns the result if the action of `userId` is one of `allowedActions`, and it still agrees with `seenScore`. */
export function getResultToAnswer(
  { seats, result }: LockedMatch,
  userId: string,
  seenScore: Partial<MatchScore>,
  allowedActions: readonly ResultAction[],
): StoredResult {
  if (!findPlayerSeat(seats, userId)) throw new ApiError('forbidden');
  if (!result) throw new ApiError('result_not_reported');
  if (!allowedActions.includes(getSubmittedResultAction(seats, result.reportedBy, userId)))
    throw new ApiError('opponent_answer_required');
  if (result.status === 'voided') throw new ApiError('match_cancelled');
  if (!areScoresEqual(result, { ...result, ...seenScore })) throw new ApiError('result_changed');
  return result;
}

export function confirmResult(
  context: Context,
  user: Viewer,
  matchId: string,
  seenScore: Partial<MatchScore>,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    const result = getResultToAnswer(match, user.id, seenScore, ['answer']);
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
