import type { Transaction } from '../../context.ts';
import { createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import { lockActingUser } from '../users/locks.ts';

/** Locks the acting user, and makes a concurrent deletion of `userId` wait for this transaction. */
export async function lockPlayers(
  transaction: Transaction,
  actorId: string,
  userId: string,
): Promise<void> {
  if (userId === actorId) throw createValidationError('userId', "must differ from the caller's id");
  await lockActingUser(transaction, actorId);
  await transaction.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('userId'));
}
