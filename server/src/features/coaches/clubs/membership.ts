import type { Context, Transaction } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { logAdminAction } from '../../adminLog/logAdminAction.ts';
import { getActiveClub, getClub } from '../../clubs/clubSnapshots.ts';
import { findClubRole, listManagerIds } from '../../clubs/staff.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { listAdminIds } from '../../users/administrators.ts';
import { lockActingUser } from '../../users/locks.ts';
import { cancelCoachLessons } from '../cancelCoachLessons.ts';
import { lockActingCoach, lockCoachListing } from '../locks.ts';

export type Membership = { coachId: string; clubId: string };

export function requestMembership(
  context: Context,
  { coachId, clubId }: Membership,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { isCertified } = await lockActingCoach(transaction, coachId);
    if (!isCertified) throw new ApiError('coach_not_certified');
    const club = await getActiveClub(db, clubId);
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('coachClubs')
      .values({ coachId, clubId, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows) return;

    transaction.publishUpdate(`club:${clubId}`);
    const isExternal = club.kind === 'external';
    if (isExternal) transaction.publishUpdate('admin:all');
    await notifyUsers(
      transaction,
      await (isExternal ? listAdminIds(db) : listManagerIds(db, clubId)),
      {
        type: 'clubs.coachRequested',
        club,
        subject: clubId,
        path: `${isExternal ? '/admin' : `/clubs/${clubId}/console`}?section=coaches`,
        actorId: coachId,
      },
    );
  });
}

/** Notifies the coach, and logs the decision if an administrator made it on the club's behalf. */
async function announceDecision(
  transaction: Transaction,
  { coachId, clubId }: Membership,
  action: 'coachAcceptedAtClub' | 'coachRemovedFromClub',
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  transaction.publishUpdate(`club:${clubId}`);
  await notifyUsers(transaction, [coachId], {
    type: `account.${action}`,
    club: await getClub(db, clubId),
    path: '/coach?section=availability',
    actorId,
  });
  if (actorId !== coachId && (await findClubRole(db, clubId, actorId)) !== 'manager')
    await logAdminAction(transaction, {
      adminId: actorId,
      action,
      targetKind: 'club',
      targetId: clubId,
      personId: coachId,
    });
}

export function acceptMembership(
  context: Context,
  membership: Membership,
  actorId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockActingUser(transaction, actorId);
    await lockCoachListing(transaction, membership.coachId);
    const { isAccepted } = await db
      .selectFrom('coachClubs')
      .select('isAccepted')
      .where((eb) => eb.and(membership))
      .executeTakeFirstOrThrow(() => createNotFoundError('coachId'));
    if (isAccepted) return;
    await db
      .updateTable('coachClubs')
      .set({ isAccepted: true })
      .where((eb) => eb.and(membership))
      .execute();
    await announceDecision(transaction, membership, 'coachAcceptedAtClub', actorId);
  });
}

/** `actorId` is the coach who leaves, or the manager or administrator who removes them. */
export function endMembership(
  context: Context,
  membership: Membership,
  actorId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, actorId);
    await lockCoachListing(transaction, membership.coachId);
    const { numDeletedRows } = await transaction.db
      .deleteFrom('coachClubs')
      .where((eb) => eb.and(membership))
      .executeTakeFirst();
    if (!numDeletedRows) return;
    await cancelCoachLessons(transaction, membership, actorId);
    await announceDecision(transaction, membership, 'coachRemovedFromClub', actorId);
  });
}
