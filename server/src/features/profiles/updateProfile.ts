import type { Me } from '@padel/core/contract/profiles.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { renameLinkedCustomers } from '../customers/accountLinks.ts';
import { deletePhotoJob } from '../photos/photoStore.ts';
import { getCity } from '../users/cities.ts';
import { lockActingUser } from '../users/locks.ts';
import { getMe } from './getMe.ts';

export function updateProfile(
  context: Context,
  userId: string,
  { expected, categoryMuting, ...change }: RouteBody<'PATCH /me'>,
): Promise<Me> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockActingUser(transaction, userId);
    const me = await getMe(db, userId);
    assertUnchanged(me, { ...change, expected });
    if (change.cityId && !(await getCity(db, change.cityId)).isActive)
      throw createNotFoundError('cityId');
    if (change.displayName) await renameLinkedCustomers(transaction, userId, change.displayName);
    const mutedCategories = (change.mutedCategories ?? me.mutedCategories)
      .filter((category) => category !== categoryMuting?.category)
      .concat(categoryMuting?.isMuted ? categoryMuting.category : []);
    await db
      .updateTable('users')
      .set({ ...change, mutedCategories })
      .where('id', '=', userId)
      .execute();
    if (change.displayName) await transaction.emitEvent('userRenamed', { userId });
    transaction.publishUpdate(`user:${userId}`);
    return getMe(db, userId);
  });
}

export function setProfilePhoto(
  context: Context,
  userId: string,
  photoId: string | null,
): Promise<Me> {
  return runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, userId);
    const previousProfile = await getMe(transaction.db, userId);
    await transaction.db.updateTable('users').set({ photoId }).where('id', '=', userId).execute();
    if (previousProfile.photoId)
      transaction.enqueueJob(deletePhotoJob, { photoId: previousProfile.photoId });
    return { ...previousProfile, photoId };
  });
}
