import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { subscribeToSeats, unsubscribeFromSeats } from '../invitations/seatSubscriptions.ts';
import { lockActingUser } from '../users/locks.ts';
import { lockClass } from './classRows.ts';
import { assertCanEnroll } from './createEnrollment.ts';
import { toJoinableClass } from './seats.ts';

export function setSeatSubscription(
  context: Context,
  userId: string,
  classId: string,
  isSubscribed: boolean,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, userId);
    const classRow = await lockClass(transaction, classId);
    if (!isSubscribed) return unsubscribeFromSeats(transaction, classId, userId);
    await assertCanEnroll(transaction, classRow, userId);
    await subscribeToSeats(transaction, toJoinableClass(classRow), userId);
  });
}
