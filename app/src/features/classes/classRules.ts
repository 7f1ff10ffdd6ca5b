import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { TFunction } from 'i18next';

export function isClassOpen({ status, startsAt }: ClassDetails, nowMs: number): boolean {
  return status === 'confirmed' && Date.parse(startsAt) > nowMs;
}

export function hasLaterWeeks({ weeks, startsAt }: ClassDetails): boolean {
  return weeks.some((week) => Date.parse(week.startsAt) > Date.parse(startsAt));
}

/** Returns `undefined` unless the class is below a minimum that has yet to be checked. */
export function describeMinimum(
  t: TFunction,
  { minStudents, minimumCheckAt, students }: ClassDetails,
) {
  if (!minimumCheckAt || students.length >= minStudents) return undefined;
  return t('classes.minimum', { minStudents, minimumCheckAt });
}
