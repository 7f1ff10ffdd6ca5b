import type { AdminAction } from '@padel/core/i18n/catalog.ts';
import type { Insertable } from 'kysely';
import type { QueryContext } from '../../context.ts';
import type { Tables } from '../../database/schema.ts';
import type { AdminTransaction } from './runAdminTransaction.ts';

/** Records an administrator's action in its transaction. The log holds ids and no personal data. */
export async function logAdminAction(
  { db, now }: QueryContext,
  entry: Omit<Insertable<Tables['adminActions']>, 'id' | 'createdAt'> & { adminId: string | null },
): Promise<void> {
  await db
    .insertInto('adminActions')
    .values({ ...entry, createdAt: now })
    .execute();
}

export function logUserAction(transaction: AdminTransaction, action: AdminAction, userId: string) {
  const { adminId } = transaction;
  return logAdminAction(transaction, { adminId, action, targetKind: 'user', targetId: userId });
}
