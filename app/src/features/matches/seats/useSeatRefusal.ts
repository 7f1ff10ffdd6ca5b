import {
  findMatchCreationRefusal,
  findSeatRefusal,
  type ScheduledMatch,
} from '@padel/core/domain/commitments.ts';
import { useCommitments } from '../../../components/useCommitments';
import { useNow } from '../../../state/serverTime';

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
