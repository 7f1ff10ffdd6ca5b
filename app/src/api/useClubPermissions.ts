import { type ClubPermission, hasClubPermission } from '@padel/core/domain/clubRoles.ts';
import { useMe } from './account';

/** Returns a test of the user's permissions at `clubId`. A console omits the controls that fail it. */
export function useClubPermissions(clubId: string): (permission: ClubPermission) => boolean {
  const { isAdmin = false, managedClubs } = useMe().data ?? {};
  const clubRole = managedClubs?.find(({ id }) => id === clubId)?.role ?? null;
  return (permission) => hasClubPermission({ clubRole, isAdmin }, permission);
}
