import { clampRating, MIN_RATING_MILLI } from './ratingScale.ts';

type Verification = Readonly<{
  /** Null if the verification gave the player their first rating in the sport, which counts from the minimum. */
  beforeMilli: number | null;
  afterMilli: number;
  wasVerified: boolean;
}>;

/** Removes the change that `verification` made, and keeps the changes of the matches since. */
export function computeRatingAfterUndo(
  currentMilli: number,
  { beforeMilli, afterMilli, wasVerified }: Verification,
): number {
  const changeMilli = afterMilli - (beforeMilli ?? MIN_RATING_MILLI);
  return clampRating(currentMilli - changeMilli, wasVerified);
}
