import { clampRating } from './ratingScale.ts';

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
  return clampRating(currentMilli - changeMilli, wasVerified);
}
