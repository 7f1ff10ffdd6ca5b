import type { CoachClub } from '@padel/core/contract/coachViews.ts';

/** Returns the clubs at which a coach can enter a lesson or a class, which needs no published hours. */
export function listTeachingClubs(clubs: readonly CoachClub[]): CoachClub[] {
  return clubs.filter(
    ({ unbookableReason }) => !unbookableReason || unbookableReason === 'no_hours',
  );
}
