import { MAX_RATING_MILLI, MAX_UNVERIFIED_RATING_MILLI, MIN_RATING_MILLI } from './ratingScale.ts';

type Verification = Readonly<{
  /** Null if the verification gave the player their first rating in the sport. */
  beforeMilli: number | null;
  afterMilli: number;
  wasVerified: boolean;
}>;

/** Removes the change that `verification` made, and keeps the changes of the matches since. */
export function computeRatingAfterUndo(
  currentMilli: number,
  { beforeMilli, afterMilli, wasVerified }: Verification,
): number {
  const changeMilli = afterMilli - (beforeMilli ?? afterMilli);
  const maxMilli = wasVerified ? MAX_RATING_MILLI : MAX_UNVERIFIED_RATING_MILLI;
  return Math.max(MIN_RATING_MILLI, Math.min(maxMilli, currentMilli - changeMilli));
}
