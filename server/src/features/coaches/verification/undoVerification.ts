import { canRetakeQuestionnaire } from '@padel/core/domain/ratingQuestionnaire.ts';
import { computeRatingAfterUndo } from '@padel/core/domain/verification.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { logUserAction } from '../../adminLog/logAdminAction.ts';
import type { AdminTransaction } from '../../adminLog/runAdminTransaction.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { listCompetitiveSports } from '../../ratings/listCompetitiveSports.ts';
import { deleteRating, lockRatings, writeRating } from '../../ratings/ratingStore.ts';
import { lockUser } from '../../users/locks.ts';

/** A player's verifications in one sport are undone from the newest to the oldest. */
export async function undoVerification(
  transaction: AdminTransaction,
  verificationId: string,
): Promise<void> {
  const { db, now, adminId } = transaction;
  const { playerId, sport, ...verification } = await db
    .selectFrom('verifications')
    .select(['playerId', 'sport', 'beforeMilli', 'afterMilli', 'wasVerified'])
    .where('id', '=', verificationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('verificationId'));
  // Keeps the player from taking a seat with a rating that is being deleted.
  await lockUser(transaction, playerId);
  const [rating] = await lockRatings(transaction, [playerId], sport);
  const effectiveVerifications = await db
    .selectFrom('verifications')
    .select('id')
    .where((eb) => eb.and({ playerId, sport, isUndone: false }))
    .orderBy('sequenceNumber', 'desc')
    .execute();
  const index = effectiveVerifications.findIndex(({ id }) => id === verificationId);
  if (!rating || index === -1) return;
  if (index > 0) throw new ApiError('verification_superseded');

  const ratingMilli = computeRatingAfterUndo(rating.ratingMilli, verification);
  const restoredRating = { ...rating, ratingMilli, isVerified: verification.wasVerified };
  const isRemovable =
    verification.beforeMilli === null &&
    canRetakeQuestionnaire(restoredRating, await listCompetitiveSports(db, playerId, now));
  if (isRemovable) await deleteRating(transaction, rating);
  else
    await writeRating(transaction, restoredRating, {
      reason: 'verification_undone',
      actorId: adminId,
    });
  const outcome = isRemovable ? 'ratingRemoved' : 'verificationUndone';
  transaction.recordEffect({ type: outcome, params: { ratingMilli } });
  await db
    .updateTable('verifications')
    .set({ isUndone: true })
    .where('id', '=', verificationId)
    .execute();
  await logUserAction(transaction, 'verificationUndone', playerId);
  await notifyUsers(transaction, [playerId], {
    type: `account.${outcome}`,
    params: { ratingMilli },
    path: '/profile',
    actorId: adminId,
  });
}
