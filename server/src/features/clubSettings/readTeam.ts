import type { ClubTeam, OwnClubs } from '@padel/core/contract/clubSettingsViews.ts';
import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { countRemainingInvitations } from '../notifications/invitationLimit.ts';
import { selectUserSummary } from '../users/readUsers.ts';

export function listManagedClubs(db: Database, userId: string): Promise<OwnClubs['clubs']> {
  return db
    .selectFrom('clubStaff')
    .innerJoin('clubs', 'clubs.id', 'clubStaff.clubId')
    .select(['clubs.id', 'name', 'kind', 'status', 'role'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
}

export async function getOwnClubs({ db, clock }: Context, user: SessionUser): Promise<OwnClubs> {
  const clubs = await listManagedClubs(db, user.id);
  const invitations = await db
    .selectFrom('clubInvitations')
    .innerJoin('clubs', 'clubs.id', 'clubInvitations.clubId')
    .select(['clubId', 'name as clubName', 'role', selectUserSummary('inviterId').as('inviter')])
    .where('clubInvitations.phone', '=', user.phone)
    .where('clubs.status', '=', 'active')
    .where('isDeclined', '=', false)
    .where('expiresAt', '>', clock.getTime())
    .orderBy('expiresAt')
    .execute();
  return {
    clubs,
    invitations: invitations.filter(({ clubId }) => !clubs.some(({ id }) => id === clubId)),
  };
}

export async function getClubTeam(
  { db, clock }: Context,
  viewer: SessionUser,
  clubId: string,
): Promise<ClubTeam> {
  const { timeZone } = await getClub(db, clubId);
  const members = await db
    .selectFrom('clubStaff')
    .innerJoin('users', 'users.id', 'clubStaff.userId')
    .select(['users.id', 'displayName', 'photoId', 'phone', 'role'])
    .where('clubId', '=', clubId)
    .orderBy('clubStaff.createdAt')
    .orderBy('users.id')
    .execute();
  const invitations = await db
    .selectFrom('clubInvitations')
    .select(['id', 'phone', 'role', 'expiresAt'])
    .where('clubId', '=', clubId)
    .where('expiresAt', '>', clock.getTime())
    .orderBy('expiresAt')
    .orderBy('phone')
    .execute();
  const listMembers = (role: ClubRole) =>
    members
      .filter((member) => member.role === role)
      .map((member) => ({ ...member, phone: viewer.isAdmin ? member.phone : null }));
  return {
    remainingInvitationCount: await countRemainingInvitations(db, viewer.id, clock.getTime()),
    managers: listMembers('manager'),
    receptionists: listMembers('receptionist'),
    invitations: invitations.map((invitation) => ({
      ...invitation,
      expiresAt: formatTimestamp(invitation.expiresAt, timeZone),
    })),
  };
}
