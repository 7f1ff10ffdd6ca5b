import type { QueryContext } from '../../context.ts';
import { selectPage, type PageRequest } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { logAdminAction } from '../adminLog/logAdminAction.ts';
import type { AdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { deleteAccessKey } from '../auth/accessKeys.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { assertOtherAdminExists } from '../users/administrators.ts';
import { lockOrCreateUser } from '../users/locks.ts';
import { lockUserByPhone } from './accounts.ts';

export function listAdministrators(db: Database, page: PageRequest) {
  return selectPage(
    db
      .selectFrom('users')
      .select(['id', 'displayName', 'photoId', 'phone'])
      .where((eb) => eb.ref('isAdmin'))
      .where('deletedAt', 'is', null)
      .orderBy('createdAt')
      .orderBy('id'),
    page,
  );
}

/** Returns false, and logs nothing, if `isAdmin` already has that value. */
async function setAdminRole(
  transaction: QueryContext & { adminId: string | null },
  userId: string,
  isAdmin: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction.db
    .updateTable('users')
    .set({ isAdmin })
    .where((eb) => eb.and({ id: userId, isAdmin: !isAdmin }))
    .executeTakeFirst();
  if (!numUpdatedRows) return false;
  if (isAdmin) await deleteAccessKey(transaction.db, userId);
  await logAdminAction(transaction, {
    adminId: transaction.adminId,
    action: isAdmin ? 'adminGranted' : 'adminRevoked',
    targetKind: 'user',
    targetId: userId,
  });
  return true;
}

export async function grantAdmin(transaction: AdminTransaction, phoneText: string): Promise<void> {
  const userId = await lockUserByPhone(transaction, phoneText);
  if (!(await setAdminRole(transaction, userId, true))) return;
  await notifyUsers(transaction, [userId], {
    type: 'account.adminGranted',
    params: {},
    path: '/admin',
    actorId: transaction.adminId,
  });
}

export async function revokeAdmin(transaction: AdminTransaction, userId: string): Promise<void> {
  await assertOtherAdminExists(transaction, userId);
  await setAdminRole(transaction, userId, false);
  transaction.publishUpdate(`user:${userId}`);
}

/** The server command's grant. It creates the account if the E.164 `phone` has none. */
export function grantAdminByCommand(database: Database, phone: string, now: Date) {
  return database.transaction().execute(async (db) => {
    const { id } = await lockOrCreateUser(db, phone, now);
    await setAdminRole({ db, now, adminId: null }, id, true);
  });
}
