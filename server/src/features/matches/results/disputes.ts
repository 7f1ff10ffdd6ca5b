import type { DisputeResolution, Match } from '@padel/core/contract/matchViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { canDecideDispute } from '@padel/core/domain/matches.ts';
import { areScoresEqual, type MatchScore } from '@padel/core/domain/matchScore.ts';
import type { AdminAction } from '@padel/core/i18n/catalog.ts';
import type { Context } from '../../../context.ts';
import { ApiError, createValidationError } from '../../../http/ApiError.ts';
import { logAdminAction } from '../../adminLog/logAdminAction.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { listAdminIds } from '../../users/administrators.ts';
import { cancelMatch } from '../cancelMatch.ts';
import { changeMatch } from '../changeMatch.ts';
import { updateMatch } from '../matchState.ts';
import { notifyParticipants } from '../notifyParticipants.ts';
import type { Viewer } from '../readMatches.ts';
import { finalizeResult, getResultToAnswer } from './confirmResult.ts';
import { assertPending, assertValidScore, correctTeams } from './submitResult.ts';

type ResolutionRequest = RouteBody<'PUT /admin/disputes/:matchId/resolution'>;

const ADMIN_ACTIONS: Record<DisputeResolution, AdminAction> = {
  upheld: 'resultUpheld',
  corrected: 'resultCorrected',
  voided: 'resultVoided',
};

export function disputeResult(
  context: Context,
  user: Viewer,
  matchId: string,
  { reason, ...seenResult }: RouteBody<'POST /matches/:matchId/result/dispute'>,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    const result = getResultToAnswer(match, user.id, seenResult, ['answer', 'dispute']);
    if (result.status === 'disputed') return;
    assertPending(result, transaction.now);
    await transaction.db
      .updateTable('matchResults')
      .set({ status: 'disputed', disputedBy: user.id, disputeReason: reason })
      .where('matchId', '=', matchId)
      .execute();
    await updateMatch(transaction, matchId, { status: 'disputed' });
    await notifyParticipants(transaction, match, {
      type: 'matches.resultDisputed',
      actorId: user.id,
    });
    await notifyUsers(transaction, await listAdminIds(transaction.db), {
      type: 'matches.disputeOpened',
      params: {},
      path: '/admin?section=disputes',
      actorId: user.id,
    });
  });
}

function getCorrectedScore({ sets, isLastSetUnfinished = false }: ResolutionRequest): MatchScore {
  if (!sets) throw createValidationError('sets', 'is required if resolution is "corrected"');
  const score = { sets, isLastSetUnfinished };
  assertValidScore(score);
  return score;
}

export function resolveDispute(
  context: Context,
  admin: Viewer,
  matchId: string,
  request: ResolutionRequest,
): Promise<Match> {
  const { resolution } = request;
  return changeMatch(context, admin, matchId, async (transaction, match) => {
    const { result } = match;
    if (!result) throw new ApiError('dispute_not_open');
    const score = resolution === 'corrected' ? getCorrectedScore(request) : result;
    if (result.resolution === resolution && areScoresEqual(result, score)) return;
    if (result.status !== 'disputed') throw new ApiError('dispute_not_open');
    if (!canDecideDispute(match, admin.id, (await listAdminIds(transaction.db)).length))
      throw new ApiError('own_dispute');

    await transaction.db
      .updateTable('matchResults')
      .set({ resolution, status: resolution === 'voided' ? 'voided' : 'confirmed' })
      .where('matchId', '=', matchId)
      .execute();
    await logAdminAction(transaction, {
      adminId: admin.id,
      action: ADMIN_ACTIONS[resolution],
      targetKind: 'match',
      targetId: matchId,
    });
    if (resolution === 'voided') return cancelMatch(transaction, match, 'result_voided', admin.id);
    if (resolution === 'upheld')
      return finalizeResult(transaction, match, score, admin.id, 'matches.resultUpheld');
    const correctedMatch = await correctTeams(transaction, match, request.teamA);
    return finalizeResult(transaction, correctedMatch, score, admin.id, 'matches.resultCorrected');
  });
}
