// An invitation is addressed to a phone number. Nothing that the club can read depends on whether
// that number has an account, until its owner accepts.
import type { RouteBody } from '@padel/core/contract/types.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { findClubRole, listManagerIds } from '../clubs/staff.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { lockActingUser } from '../users/locks.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { findUserIdByPhone } from '../users/readUsers.ts';
import { lockClub } from './editClub.ts';
import { assignRole } from './staffMembers.ts';

const INVITATION_LIFETIME_MINUTES = 14 * MINUTES_PER_DAY;
const MAX_OPEN_INVITATIONS = 20;

export async function deleteExpiredInvitations(
  { db }: Pick<Context, 'db'>,
  now: Date,
): Promise<void> {
  await db.deleteFrom('clubInvitations').where('expiresAt', '<=', now).execute();
}

/** If the number already has an open invitation from `club`, only its role and inviter change. */
export async function inviteStaffMember(
  transaction: Transaction,
  club: Club,
  { phone: phoneText, role }: RouteBody<'POST /clubs/:clubId/invitations'>,
  inviterId: string,
): Promise<void> {
  const { db, now } = transaction;
  const phone = normalizePhone(phoneText);
  await deleteExpiredInvitations(transaction, now);
  const invitations = await db
    .selectFrom('clubInvitations')
    .select('phone')
    .where('clubId', '=', club.id)
    .execute();
  if (invitations.some((invitation) => invitation.phone === phone)) {
    await db
      .updateTable('clubInvitations')
      .set({ role, inviterId })
      .where((eb) => eb.and({ clubId: club.id, phone }))
      .execute();
    return;
  }
  if (invitations.length >= MAX_OPEN_INVITATIONS)
    throw new ApiError('club_invitation_limit_reached', { limit: MAX_OPEN_INVITATIONS });

  const expiresAt = addMinutes(now, INVITATION_LIFETIME_MINUTES);
  await db
    .insertInto('clubInvitations')
    .values({ clubId: club.id, phone, role, inviterId, expiresAt })
    .execute();
  const inviteeId = await findUserIdByPhone(db, phone);
  const isNotified = inviteeId && !(await findClubRole(db, club.id, inviteeId));
  await notifyUsers(transaction, [isNotified ? inviteeId : null], {
    type: 'clubs.invited',
    club,
    subject: club.id,
    path: '/club-invitations',
    actorId: inviterId,
  });
}

export async function deleteInvitation(
  { db }: Transaction,
  club: Club,
  invitationId: string,
): Promise<void> {
  await db
    .deleteFrom('clubInvitations')
    .where((eb) => eb.and({ clubId: club.id, id: invitationId }))
    .execute();
}

export function answerInvitation(
  context: Context,
  user: SessionUser,
  clubId: string,
  { isAccepted }: { isAccepted: boolean },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockActingUser(transaction, user.id);
    const club = await lockClub(transaction, clubId);
    if (await findClubRole(db, clubId, user.id)) return;
    const { role } = await db
      .updateTable('clubInvitations')
      .set({ isDeclined: !isAccepted })
      .where('clubId', '=', clubId)
      .where('phone', '=', user.phone)
      .where('expiresAt', '>', now)
      .returning('role')
      .executeTakeFirstOrThrow(() => createNotFoundError('clubId'));
    if (!isAccepted) return;

    await assignRole(transaction, club, user.id, role);
    await notifyUsers(transaction, await listManagerIds(db, clubId), {
      type: 'clubs.invitationAccepted',
      club,
      path: `/clubs/${clubId}/console?section=team`,
      actorId: user.id,
    });
  });
}
