import type { Match } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat, isMatchUpcoming } from '@padel/core/domain/matches.ts';
import {
  findAdmissionProblem,
  listAvailableSeatIndexes,
  requiresRating,
} from '@padel/core/domain/matchSeating.ts';
import { NO_LEVEL_LIMITS } from '@padel/core/domain/ratingScale.ts';
import { RequestError } from '../../api/RequestError';
import { useIneligibility } from '../../components/LevelRequirement';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';

/** Describes the viewer's role in `match`, and what they can do about its seats now. */
export function useMatchRole(match: Match) {
  const userId = useUserId();
  const now = new Date(useNow());
  const isOrganiser = userId === match.organiserId;
  const isSeated = Boolean(findPlayerSeat(match.seats, userId));
  const isUpcoming = isMatchUpcoming(match, now);
  const availableIndexes = listAvailableSeatIndexes(match, now);
  const problem = findAdmissionProblem(match, { ...match, isOrganiser }, now);
  const levelError = useIneligibility({ ...match, ...(isOrganiser && NO_LEVEL_LIMITS) });

  function findIneligibility(): RequestError | undefined {
    if (isSeated) return undefined;
    if (problem) return new RequestError(problem);
    return requiresRating(match) ? levelError : undefined;
  }
  return {
    isOrganiser,
    isSeated,
    isUpcoming,
    availableIndexes,
    /** Whether the viewer is offered a seat, if only with the reason why they cannot take it. */
    isCandidate: !isSeated && (isUpcoming || (!problem && availableIndexes.length > 0)),
    /** The error with which the server would refuse the viewer a seat. */
    ineligibility: findIneligibility(),
  };
}
