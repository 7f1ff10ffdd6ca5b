import type { Rating } from '@padel/core/contract/profiles.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useMe } from '../api/account';

export function useOwnRating(sport: Sport): Rating | undefined {
  return useMe().data?.ratings.find((rating) => rating.sport === sport);
}
