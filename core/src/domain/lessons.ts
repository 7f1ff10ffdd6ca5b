import { addMinutes } from './dates.ts';

export const LESSON_KINDS = ['private_lesson', 'play_hour'] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

/** A coach has this long to answer a request. */
export const REQUEST_TIMEOUT_HOURS = 24;

export function computeRequestExpiry(requestedAt: Date, startsAt: Date): Date {
  const timeoutAt = addMinutes(requestedAt, REQUEST_TIMEOUT_HOURS * 60);
  return timeoutAt < startsAt ? timeoutAt : startsAt;
}

/** A student cancels for free until the deadline, and at any time before the coach accepts. */
export function isLessonCancellationFree(
  lesson: Readonly<{ status: string; freeCancellationUntil: Date }>,
  now: Date,
): boolean {
  return lesson.status !== 'confirmed' || now <= lesson.freeCancellationUntil;
}
