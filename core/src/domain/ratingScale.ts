export const MIN_RATING_MILLI = 1000;
export const MAX_UNVERIFIED_RATING_MILLI = 5000;
export const MAX_RATING_MILLI = 7000;

/** Level limits and verified levels are chosen in these steps. */
export const LEVEL_STEP_MILLI = 250;

/** Rounds `ratingMilli` to the two decimals that the app shows. */
export function roundRating(ratingMilli: number): number {
  return Math.round(ratingMilli / 10) * 10;
}

const LEVEL_NAMES = ['beginner', 'improver', 'intermediate', 'advanced', 'expert'] as const;

/** Names the whole point of the rating as shown. From 6.00 on there is one name. */
export function getLevelName(ratingMilli: number) {
  return (
    LEVEL_NAMES[Math.floor((roundRating(ratingMilli) - MIN_RATING_MILLI) / 1000)] ?? 'professional'
  );
}

export function roundToLevelStep(ratingMilli: number): number {
  return Math.round(ratingMilli / LEVEL_STEP_MILLI) * LEVEL_STEP_MILLI;
}

export function clampRating(ratingMilli: number, isVerified: boolean): number {
  const maxRatingMilli = isVerified ? MAX_RATING_MILLI : MAX_UNVERIFIED_RATING_MILLI;
  return Math.max(MIN_RATING_MILLI, Math.min(ratingMilli, maxRatingMilli));
}

export type LevelRequirement = Readonly<{
  minRatingMilli: number;
  maxRatingMilli: number;
  isVerifiedOnly: boolean;
}>;

export const NO_LEVEL_LIMITS: LevelRequirement = {
  minRatingMilli: MIN_RATING_MILLI,
  maxRatingMilli: MAX_RATING_MILLI,
  isVerifiedOnly: false,
};

export function hasLevelRange(range: Omit<LevelRequirement, 'isVerifiedOnly'>): boolean {
  return range.minRatingMilli > MIN_RATING_MILLI || range.maxRatingMilli < MAX_RATING_MILLI;
}

/** Returns the error code that excludes a player with `rating`, or `undefined` if they may join. */
export function findIneligibilityReason(
  rating: Readonly<{ ratingMilli: number; isVerified: boolean }> | undefined,
  { minRatingMilli, maxRatingMilli, isVerifiedOnly }: LevelRequirement,
): 'rating_required' | 'rating_out_of_range' | 'verification_required' | undefined {
  if (!rating) return 'rating_required';
  const shownRatingMilli = roundRating(rating.ratingMilli);
  if (shownRatingMilli < minRatingMilli || shownRatingMilli > maxRatingMilli)
    return 'rating_out_of_range';
  return isVerifiedOnly && !rating.isVerified ? 'verification_required' : undefined;
}
