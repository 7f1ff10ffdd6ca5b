import { addMinutes } from './dates.ts';

export const LESSON_KINDS = ['private_lesson', 'play_hour'] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

/** A database constraint enforces it, so a query can bound its range of start times. */
export const MAX_LESSON_MINUTES = 120;

/** A coach has this long to answer a request. */
export const REQUEST_TIMEOUT_HOURS = 24;

export function computeRequestExpiry(requestedAt: Date, startsAt: Date): Date {
  const timeoutAt = addMinutes(requestedAt, REQUEST_TIMEOUT_HOURS * 60);
  return timeoutAt < startsAt ? timeoutAt : startsAt;
}

export const MAX_EXTRA_STUDENTS = 3;

/** Returns the coach's part of a lesson's price, in tetri. */
export function computeCoachPrice(
  lessonType: Readonly<{ priceTetri: number; extraStudentPriceTetri: number | null }>,
  extraStudentCount: number,
): number {
  return lessonType.priceTetri + extraStudentCount * (lessonType.extraStudentPriceTetri ?? 0);
}
