import type { Transaction } from '../../context.ts';
import { lockClub } from '../clubSettings/editClub.ts';
import { deleteStaffMember } from '../clubSettings/staffMembers.ts';
import { revokeCoach } from '../coaches/certification/reviewCoach.ts';
import { lockCoachListing } from '../coaches/locks.ts';
import { withdrawFromMatches } from '../matches/withdrawFromMatches.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { lockOrders } from '../orders/orderRows.ts';
import { withdrawFromTournaments } from '../tournaments/withdrawFromTournaments.ts';
import { type Account, isCancellable } from './ownRows.ts';

async function leaveManagedClubs(transaction: Transaction, userId: string): Promise<void> {
  const memberships = await transaction.db
    .selectFrom('clubStaff')
    .select('clubId')
    .where('userId', '=', userId)
    .orderBy('clubId')
    .execute();
  for (const { clubId } of memberships)
    await deleteStaffMember(transaction, await lockClub(transaction, clubId), userId, userId);
}

/** Ends the roles and everything upcoming of the locked `account`. The steps follow the lock order. */
export async function withdrawAccount(
  transaction: Transaction,
  { id, isCoach }: Account,
): Promise<void> {
  await leaveManagedClubs(transaction, id);
  if (isCoach) {
    await lockCoachListing(transaction, id);
    await revokeCoach(transaction, id, id);
  }
  await withdrawFromTournaments(transaction, id);
  for (const order of await lockOrders(transaction, isCancellable(id, transaction.now)))
    await cancelOrder(transaction, order, { reason: 'player', actorId: id });
  await withdrawFromMatches(transaction, id, { isVoluntary: true });
}
