import type { Match } from '@padel/core/contract/matches.ts';
import { findPlayerSeat } from '@padel/core/domain/match.ts';
import { useApiMutation } from '../../api/useApiMutation';
import { useIneligibility } from '../../components/LevelRequirement';
import { useUserId } from '../../state/session';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';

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
