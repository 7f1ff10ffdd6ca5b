import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { TFunction } from 'i18next';

export function formatClassTitle(t: TFunction, { title }: { title: string }): string {
  return title || t('classes.class');
}

export function formatVacancies(
  t: TFunction,
  { studentCount, maxStudents, ownEnrollmentId }: ClassDetails['weeks'][number],
): string {
  if (ownEnrollmentId) return t('classes.joined');
  const count = maxStudents - studentCount;
  return count > 0 ? t('classes.spotsLeft', { count }) : t('classes.full');
}
