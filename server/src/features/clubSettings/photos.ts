import type { RouteBody } from '@padel/core/contract/types.ts';
import { LIMITS } from '@padel/core/limits.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { deletePhotoJob, storePhoto } from '../photos/photoStore.ts';
import { type ClubRequest, editClubIdempotently } from './editClub.ts';

async function setPhotoIds({ db }: Transaction, club: Club, photoIds: string[]): Promise<void> {
  await db.updateTable('clubs').set({ photoIds }).where('id', '=', club.id).execute();
}

export async function addPhoto(request: ClubRequest, upload: Uint8Array): Promise<void> {
  const { context } = request;
  const { id: clubId } = await getClub(context.db, request.params.clubId);
  const photoId = await storePhoto(context, upload);
  try {
    await editClubIdempotently(request, async (transaction, club) => {
      if (club.photoIds.length >= LIMITS.photosPerClub)
        throw new ApiError('club_photo_limit_reached', { limit: LIMITS.photosPerClub });
      await setPhotoIds(transaction, club, [...club.photoIds, photoId]);
    });
  } finally {
    // A refused or replayed request leaves no reference to the files that it stored.
    const { photoIds } = await getClub(context.db, clubId);
    if (!photoIds.includes(photoId)) await deletePhotoJob.handler(context, { photoId });
  }
}

export async function movePhoto(
  transaction: Transaction,
  club: Club,
  photoId: string,
  { index, expected }: RouteBody<'PUT /clubs/:clubId/photos/:photoId/index'>,
): Promise<void> {
  if (!club.photoIds.includes(photoId)) throw createNotFoundError('photoId');
  const photoIds = club.photoIds.filter((id) => id !== photoId).toSpliced(index, 0, photoId);
  assertUnchanged({ photoIds: club.photoIds }, { photoIds, expected });
  await setPhotoIds(transaction, club, photoIds);
}

/** Does nothing unless `photoId` is in the gallery of `club`. */
export async function deletePhoto(
  transaction: Transaction,
  club: Club,
  photoId: string,
): Promise<void> {
  if (!club.photoIds.includes(photoId)) return;
  const otherIds = club.photoIds.filter((id) => id !== photoId);
  await setPhotoIds(transaction, club, otherIds);
  transaction.enqueueJob(deletePhotoJob, { photoId });
}
