import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import type { RandomGenerator } from '@padel/core/domain/random.ts';
import type { Club } from '../../src/features/clubs/clubSnapshots.ts';
import type { Staff } from '../../src/http/defineRoute.ts';
import type { seedAccounts } from './accounts.ts';

/** What each feature's seed builds on. */
export type DemoData = Awaited<ReturnType<typeof seedAccounts>> & {
  /** Today's date in Tbilisi. */
  today: string;
  /** Blue Ridge Padel, which has nothing reserved after tomorrow. */
  referenceClub: Club;
  /** The clubs with a full schedule: all but the reference club, the empty one and the external one. */
  busyClubs: Club[];
  getRandom: RandomGenerator;
};

/** Returns the demo account of `clubRole`, acting for the reference club. */
export function getDemoStaff({ accounts, referenceClub }: DemoData, clubRole: ClubRole): Staff {
  return { userId: accounts[clubRole].id, isAdmin: false, clubRole, clubId: referenceClub.id };
}
