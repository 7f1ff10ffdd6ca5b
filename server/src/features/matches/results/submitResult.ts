import type { Match } from '@padel/core/contract/matchViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import {
  AUTO_CONFIRMATION_MINUTES,
  deriveMatchState,
  findPlayerSeat,
  findResultSubmissionRefusal,
  findTeamIndex,
} from '@padel/core/domain/matches.ts';
import {
  areScoresEqual,
  findScoreProblem,
  type MatchScore,
} from '@padel/core/domain/matchScore.ts';
import {
  arrangeTeams,
  hasTeamA,
  listSeatsWithNewPartner,
  listTeamAIds,
} from '@padel/core/domain/matchTeams.ts';
import type { Context, Transaction } from '../../../context.ts';
import { toJsonb } from '../../../database/expressions.ts';
import { ApiError, assertNoRefusal } from '../../../http/ApiError.ts';
import { removeCandidates } from '../../invitations/candidates.ts';
import { changeMatch } from '../changeMatch.ts';
import { markMatchChanged } from '../markMatchChanged.ts';
import type { LockedMatch } from '../matchState.ts';
import { notifyTeams, toJoinableMatch } from '../notifyParticipants.ts';
import type { Viewer } from '../readMatches.ts';
import { writeSeatIndexes } from '../seats/writeSeats.ts';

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
  markMatchChanged(transaction, matchId);
}

/** Makes `teamA` team A of the locked, full `match`, and returns the match with its new seats. */
export function correctTeams(
  transaction: Transaction,
  match: LockedMatch,
  teamA: readonly string[] = listTeamAIds(match.seats),
): Promise<LockedMatch> {
  const seats = arrangeTeams(match.seats, teamA);
  if (!seats) throw new ApiError('match_players_changed');
  return writeSeatIndexes(transaction, match, seats);
}

/** Tells the submitter's opponents, who confirm the score, and their partner too if the teams are new. */
function announceScore(
  transaction: Transaction,
  [oldMatch, match]: [LockedMatch, LockedMatch],
  message: { score: MatchScore; actorId: string },
): Promise<void> {
  if (listSeatsWithNewPartner(oldMatch.seats, match.seats).length > 0) {
    const params = { teamA: listTeamAIds(match.seats).join() };
    return notifyTeams(transaction, match, {
      ...message,
      type: 'matches.scoreWithNewTeams',
      params,
    });
  }
  const opponentIndex = findTeamIndex(match.seats, message.actorId) === 0 ? 1 : 0;
  return notifyTeams(transaction, match, { ...message, type: 'matches.scoreToConfirm' }, [
    opponentIndex,
  ]);
}

export function submitResult(
  context: Context,
  user: Viewer,
  matchId: string,
  { teamA, ...score }: RouteBody<'PUT /matches/:matchId/result'>,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    const { result, seats } = match;
    if (!findPlayerSeat(seats, user.id)) throw new ApiError('forbidden');
    assertValidScore(score);
    const { status } = deriveMatchState(match, transaction.now);
    if (status === 'cancelled') throw new ApiError('match_cancelled');
    if (result) {
      if (areScoresEqual(result, score) && (!teamA || hasTeamA(seats, teamA))) return;
      assertPending(result, transaction.now);
      if (result.reportedBy !== user.id) throw new ApiError('result_already_reported');
    } else {
      assertNoRefusal(findResultSubmissionRefusal({ ...match, status }, transaction.now));
      await removeCandidates(transaction, toJoinableMatch(match));
    }
    const correctedMatch = await correctTeams(transaction, match, teamA);
    await writePendingResult(transaction, matchId, score, user.id);
    await announceScore(transaction, [match, correctedMatch], { score, actorId: user.id });
  });
}
