import type { Match } from '@padel/core/contract/matches.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import {
  AUTO_CONFIRMATION_MINUTES,
  deriveMatchState,
  findPlayerSeat,
  findResultSubmissionRefusal,
  getTeamIndex,
  listOpponentIds,
} from '@padel/core/domain/matches.ts';
import {
  areScoresEqual,
  findScoreProblem,
  formatScore,
  type MatchScore,
  orientScore,
} from '@padel/core/domain/matchScore.ts';
import type { Context, Transaction } from '../../context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { ApiError, assertNoRefusal } from '../../http/ApiError.ts';
import { changeMatch } from './changeMatch.ts';
import type { LockedMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import type { Viewer } from './readMatches.ts';

export type StoredResult = NonNullable<LockedMatch['result']>;

export function assertValidScore(score: MatchScore): void {
  const problem = findScoreProblem(score);
  if (problem) throw new ApiError(problem.code, { field: 'sets', setNumber: problem.setNumber });
}

/** A result past its deadline counts as confirmed, even if the periodic job has not applied it yet. */
export function assertPending({ status, autoConfirmsAt }: StoredResult, now: Date): void {
  if (status === 'disputed') throw new ApiError('result_disputed');
  if (status === 'voided') throw new ApiError('match_cancelled');
  if (status === 'confirmed' || autoConfirmsAt <= now) throw new ApiError('result_confirmed');
}

/** Stores `score` as the pending result of the locked match, and starts its 48 hours. */
export async function writePendingResult(
  transaction: Transaction,
  matchId: string,
  { sets, isLastSetUnfinished }: MatchScore,
  submitterId: string,
): Promise<void> {
  const autoConfirmsAt = addMinutes(transaction.now, AUTO_CONFIRMATION_MINUTES);
  const values = { sets: toJsonb(sets), isLastSetUnfinished, autoConfirmsAt };
  await transaction.db
    .insertInto('matchResults')
    .values({ ...values, matchId, reportedBy: submitterId })
    .onConflict((conflict) => conflict.column('matchId').doUpdateSet(values))
    .execute();
  transaction.publishUpdate(`match:${matchId}`);
}

export function submitResult(
  context: Context,
  user: Viewer,
  matchId: string,
  score: MatchScore,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    const { result, seats } = match;
    const seat = findPlayerSeat(seats, user.id);
    if (!seat) throw new ApiError('forbidden');
    assertValidScore(score);
    const { status } = deriveMatchState(match, transaction.now);
    if (status === 'cancelled') throw new ApiError('match_cancelled');
    if (result) {
      if (areScoresEqual(result, score)) return;
      assertPending(result, transaction.now);
      if (result.reportedBy !== user.id) throw new ApiError('result_already_reported');
    } else {
      assertNoRefusal(findResultSubmissionRefusal({ ...match, status }, transaction.now));
    }
    await writePendingResult(transaction, matchId, score, user.id);
    await notifyParticipants(transaction, match, {
      type: 'matches.scoreToConfirm',
      actorId: user.id,
      recipientIds: listOpponentIds(seats, user.id),
      params: { score: formatScore(orientScore(score, getTeamIndex(seat.seatIndex))) },
    });
  });
}
