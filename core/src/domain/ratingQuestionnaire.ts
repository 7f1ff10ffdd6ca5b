import type { Sport } from '../enums.ts';
import { MAX_UNVERIFIED_RATING_MILLI, MIN_RATING_MILLI, roundRating } from './ratingScale.ts';

/** The weights sum to 100. */
export const QUESTIONS = [
  { id: 'experience', weight: 20 },
  { id: 'frequency', weight: 10 },
  { id: 'coaching', weight: 8 },
  { id: 'rally', weight: 14 },
  { id: 'serve', weight: 10 },
  { id: 'net', weight: 12 },
  { id: 'tactics', weight: 10 },
  { id: 'competition', weight: 16 },
] as const;

/** Every question has these answers, from the least to the most advanced. */
export const ANSWER_INDEXES = [0, 1, 2, 3] as const;

/** Maps the weighted sum of `answers`, one index per question, linearly to 1.0 through 5.0. */
export function computeInitialRating(answers: readonly number[]): number {
  const weightedSum = QUESTIONS.reduce(
    (sum, { weight }, index) => sum + weight * (answers[index] ?? 0),
    0,
  );
  const fraction = weightedSum / (100 * (ANSWER_INDEXES.length - 1));
  return roundRating(
    MIN_RATING_MILLI + fraction * (MAX_UNVERIFIED_RATING_MILLI - MIN_RATING_MILLI),
  );
}

/** `competitiveSports` are those in which the player sits in a competitive match that is not cancelled. */
export function canRetakeQuestionnaire(
  rating: Readonly<{ sport: Sport; isVerified: boolean; ratedMatchCount: number }>,
  competitiveSports: readonly Sport[],
): boolean {
  return (
    !rating.isVerified && rating.ratedMatchCount === 0 && !competitiveSports.includes(rating.sport)
  );
}
