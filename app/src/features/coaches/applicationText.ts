import type { CoachApplications } from '@padel/core/contract/coachViews.ts';
import type { TFunction } from 'i18next';

/** A certified coach's later application is named as such, since they stay certified. */
export function describeApplication(
  t: TFunction,
  { isCertified, application: { status } }: CoachApplications,
): string {
  return isCertified && (status === 'pending' || status === 'rejected')
    ? t(`coachApplication.changeStatuses.${status}`)
    : t(`coachApplication.statuses.${status}`);
}
