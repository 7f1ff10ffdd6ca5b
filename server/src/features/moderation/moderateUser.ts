import type { Precondition } from '@padel/core/contract/primitives.ts';
import {
  getProfileValues,
  listFilledFields,
  type ProfileField,
} from '@padel/core/domain/moderation.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { logUserAction } from '../adminLog/logAdminAction.ts';
import type { AdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { cancelCoachLessons } from '../coaches/cancelCoachLessons.ts';
import { lockCoachListing } from '../coaches/locks.ts';
import { renameLinkedCustomers } from '../customers/accountLinks.ts';
import { withdrawFromMatches } from '../matches/withdrawFromMatches.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { IS_NOT_FULLY_PAID } from '../orders/bookerStanding.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { isInForce, lockOrders } from '../orders/orderRows.ts';
import { deleteAccount } from '../privacy/deleteAccount.ts';
import { eraseCoachBio, erasePhoto } from '../privacy/erasers.ts';
import { getAccount } from '../privacy/ownRows.ts';
import { withdrawFromTournaments } from '../tournaments/withdrawFromTournaments.ts';
import { lockUser } from '../users/locks.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { findUserIdByPhone } from '../users/readUsers.ts';
import { deleteSuspendedPhone } from '../users/suspendedPhones.ts';
import { getUserDetails } from './readUsers.ts';

async function lockUserDetails(transaction: Transaction, userId: string) {
  await lockUser(transaction, userId);
  return getUserDetails(transaction.db, userId);
}

async function eraseName(transaction: Transaction, { id }: { id: string }) {
  await renameLinkedCustomers(transaction, id, null);
  await transaction.db
    .updateTable('users')
    .set({ displayName: null })
    .where('id', '=', id)
    .execute();
  await transaction.emitEvent('userRenamed', { userId: id });
}

const ERASER_BY_FIELD = { name: eraseName, photo: erasePhoto, bio: eraseCoachBio };

export async function removeProfileField(
  transaction: AdminTransaction,
  { userId, field }: { userId: string; field: ProfileField },
  precondition: Precondition,
): Promise<void> {
  const user = await lockUserDetails(transaction, userId);
  if (!listFilledFields(user).includes(field)) return;
  assertUnchanged(getProfileValues(user), precondition);
  await ERASER_BY_FIELD[field](transaction, user);
  await logUserAction(transaction, `${field}Removed`, userId);
  await notifyUsers(transaction, [userId], {
    type: `account.${field}Removed`,
    params: {},
    path: field === 'bio' ? '/coach' : '/profile',
    actorId: transaction.adminId,
  });
}

/** Cancels, with no fee, the future bookings and lessons that the user placed and has not fully paid. */
async function cancelUnpaidOrders(transaction: AdminTransaction, userId: string): Promise<void> {
  const { now, adminId } = transaction;
  const orders = await lockOrders(
    transaction,
    sql`booker_id = ${userId} and kind <> 'tournament' and starts_at > ${now}
      and ${isInForce(now)} and ${IS_NOT_FULLY_PAID}`,
  );
  for (const order of orders)
    await cancelOrder(transaction, order, { reason: 'account_suspended', actorId: adminId });
}

/** Ends what other players depend on, and frees unpaid court time. Paid bookings and lessons stay. */
export async function suspendUser(transaction: AdminTransaction, userId: string): Promise<void> {
  const { db, now, adminId } = transaction;
  const { isSuspended, isAdmin } = await lockUserDetails(transaction, userId);
  if (isSuspended) return;
  if (isAdmin) throw new ApiError('administrator_not_suspendable');
  await db.updateTable('users').set({ suspendedAt: now }).where('id', '=', userId).execute();
  if ((await getAccount(db, userId)).isCoach) {
    await lockCoachListing(transaction, userId);
    await cancelCoachLessons(transaction, { coachId: userId }, adminId);
  }
  await withdrawFromTournaments(transaction, userId, {
    reason: 'account_suspended',
    actorId: adminId,
  });
  await cancelUnpaidOrders(transaction, userId);
  await withdrawFromMatches(transaction, userId, { isVoluntary: false });
  await logUserAction(transaction, 'userSuspended', userId);
  transaction.publishUpdate(`user:${userId}`);
}

export async function removeSuspension(
  transaction: AdminTransaction,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  if (!(await lockUserDetails(transaction, userId)).isSuspended) return;
  await db.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
  // The sessions stayed until now, so that their requests got `account_suspended`.
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await logUserAction(transaction, 'suspensionLifted', userId);
}

/** Lets the number sign in again, whether its suspended account still exists or was deleted. */
export async function removePhoneSuspension(
  transaction: AdminTransaction,
  phoneText: string,
): Promise<void> {
  const phone = normalizePhone(phoneText);
  const userId = await findUserIdByPhone(transaction.db, phone);
  if (userId) await removeSuspension(transaction, userId);
  const deletedUserId = await deleteSuspendedPhone(transaction, phone);
  if (deletedUserId) await logUserAction(transaction, 'suspensionLifted', deletedUserId);
}

export async function deleteUserOnRequest(
  transaction: AdminTransaction,
  userId: string,
): Promise<void> {
  if ((await lockUser(transaction, userId)).deletedAt) return;
  await deleteAccount(transaction, userId, transaction.adminId);
  await logUserAction(transaction, 'userDeleted', userId);
}
