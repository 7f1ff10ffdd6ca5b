import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { lockActingUser } from '../users/locks.ts';

export type AdminTransaction = Transaction & Readonly<{ adminId: string }>;

export function runAdminTransaction(
  { context, user }: { context: Context; user: SessionUser },
  callback: (transaction: AdminTransaction) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, user.id);
    await callback({ ...transaction, adminId: user.id });
  });
}
