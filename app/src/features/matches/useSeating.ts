import type { Match } from '@padel/core/contract/matchViews.ts';
import {
  findMatchCreationRefusal,
  findSeatRefusal,
  type ScheduledMatch,
} from '@padel/core/domain/commitments.ts';
import { findPlayerSeat, isMatchUpcoming } from '@padel/core/domain/matches.ts';
import {
  findAdmissionProblem,
  listAvailableSeatIndexes,
  requiresRating,
} from '@padel/core/domain/matchSeating.ts';
import { NO_LEVEL_LIMITS } from '@padel/core/domain/ratingScale.ts';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../api/RequestError';
import { useApiMutation } from '../../api/useApiMutation';
import { useIneligibility } from '../../components/LevelRequirement';
import { useCommitments } from '../../components/useCommitments';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';

/** Returns why the player's other matches forbid a seat in `match`. */
export function useSeatRefusal(match: (ScheduledMatch & { id?: string }) | undefined) {
  const now = new Date(useNow());
  const seats = useCommitments()?.seats.filter(({ matchId }) => matchId !== match?.id);
  return match && seats && findSeatRefusal(seats, match, now);
}

export function useCreationRefusal(match: ScheduledMatch | undefined) {
  const commitments = useCommitments();
  const seatRefusal = useSeatRefusal(match);
  return commitments && (findMatchCreationRefusal(commitments.organisedMatches) ?? seatRefusal);
}

/** Describes the viewer's place in `match`, and what they can do about its seats now. */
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

export function useSeating(match: Match) {
  const { t } = useTranslation();
  const now = new Date(useNow());
  const options = { onSuccess: () => void requestNotificationPermission() };
  const seating = useApiMutation('PUT /matches/:matchId/seats/:seatIndex', options);
  const joining = useApiMutation('POST /matches/:matchId/players', options);
  const matchId = match.id;
  const consent = isMatchUpcoming(match, now)
    ? undefined
    : {
        title: t('matches.lateSeatTitle'),
        message: t('matches.lateSeatMessage'),
        confirmLabel: t('matches.takeSeat'),
      };
  return {
    isPending: seating.isPending || joining.isPending,
    takeSeat: (seatIndex: number) =>
      seating.sendRequest({ params: { matchId, seatIndex } }, consent),
    takeAnySeat: () => joining.sendRequest({ params: { matchId } }, consent),
  };
}
