import type { Match } from '@padel/core/contract/matchViews.ts';
import { useApiList } from '../../api/useApiList';

/** Returns the player's matches that are still to be played or scored. */
export function useCurrentMatches(): Match[] | undefined {
  return useApiList('GET /me/matches', {}, { shouldLoadAll: true }).data?.items;
}
