import type { Transaction } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';

const selectUserForUpdate = prepareQuery((db, bindParameter: ParameterBinder<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(['suspendedAt', 'deletedAt'])
    .where('id', '=', bindParameter('userId'))
    .forNoKeyUpdate(),
);

export async function lockUser({ db }: Transaction, userId: string) {
  const [user] = (await selectUserForUpdate(db, { userId })).rows;
  if (!user) throw createNotFoundError('userId');
  return user;
}

/**
 * The first lock of a user's write. It serializes their per-user limits, and refuses a request
 * whose account was suspended or deleted after its session check.
 */
export async function lockActingUser(transaction: Transaction, userId: string): Promise<void> {
  if (transaction.lockedActorIds.has(userId)) return;
  const { suspendedAt, deletedAt } = await lockUser(transaction, userId);
  if (deletedAt) throw new ApiError('unauthenticated', { isAccountDeleted: true });
  if (suspendedAt) throw new ApiError('account_suspended');
}

/** Locks the account of the E.164 `phone`, and creates it if there is none. */
export function lockOrCreateUser(db: Database, phone: string, now: Date) {
  return db
    .insertInto('users')
    .values({ phone, language: 'en', createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning(['id', 'isAdmin'])
    .executeTakeFirstOrThrow();
}
