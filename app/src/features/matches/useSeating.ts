import type { Match } from '@padel/core/contract/matches.ts';
import { findSeatRefusal, type ScheduledMatch } from '@padel/core/domain/commitments.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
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

export function useSeating(match: Match) {
  const userId = useUserId();
  const levelError = useIneligibility(match);
  const seating = useApiMutation('PUT /matches/:matchId/seats/:seatIndex', {
    onSuccess: () => void requestNotificationPermission(),
  });
  const isExempt = userId === match.organiserId || findPlayerSeat(match.seats, userId);
  return {
    /** The error with which the server would refuse the player a seat. */
    ineligibility: isExempt ? undefined : levelError,
    isPending: seating.isPending,
    takeSeat: (seatIndex: number) =>
      seating.sendRequest({ params: { matchId: match.id, seatIndex } }),
  };
}
