import type { ClassDetails, ClassSummary } from '@padel/core/contract/classes.ts';
import { hasLevelRange } from '@padel/core/domain/ratingScale.ts';
import type { TFunction } from 'i18next';

export function formatClassTitle(t: TFunction, { title }: { title: string }): string {
  return title || t('classes.class');
}

export function formatClassLevel(
  t: TFunction,
  { minRatingMilli, maxRatingMilli }: ClassSummary,
): string {
  const range = { minRatingMilli, maxRatingMilli };
  return hasLevelRange(range) ? t('level.range', range) : t('level.any');
}

export function formatVacancies(
  t: TFunction,
  { studentCount, maxStudents, ownEnrollmentId }: ClassDetails['weeks'][number],
): string {
  if (ownEnrollmentId) return t('classes.joined');
  const count = maxStudents - studentCount;
  return count > 0 ? t('classes.spotsLeft', { count }) : t('classes.full');
}
