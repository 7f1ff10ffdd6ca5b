import { randomUUID } from 'node:crypto';
import type { PhotoSize } from '@padel/core/contract/photos.ts';
import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { Context, Job } from '../../context.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { resizeImage } from './resizeImage.ts';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { large: 1600, small: 400 };

/** Stores `upload` in both sizes, without its metadata, and returns the new photo's id. */
export async function storePhoto(
  { db, clock, photoStore }: Context,
  upload: Uint8Array,
): Promise<string> {
  const largeImage = await resizeImage(upload, MAX_EDGE_PIXELS.large);
  const smallImage = await resizeImage(largeImage, MAX_EDGE_PIXELS.small);
  const photoId = randomUUID();
  // Precedes the write, so that the files of an interrupted request can be found and deleted.
  await db.insertInto('photoUploads').values({ photoId, createdAt: clock.getTime() }).execute();
  await photoStore.writePhoto(photoId, { large: largeImage, small: smallImage });
  return photoId;
}

export async function readPhoto(context: Context, photoId: string, size: PhotoSize) {
  const content = await context.photoStore.readPhoto(photoId, size);
  if (!content) throw createNotFoundError('photoId');
  return content;
}

/** Enqueued by the transaction that removes the last reference to a photo. */
export const deletePhotoJob: Job<{ photoId: string }> = {
  name: 'deletePhoto',
  retryLimit: 3,
  handler: ({ photoStore }, { photoId }) => photoStore.deletePhoto(photoId),
};

export function buildPhotoUrl(photoId: string | null | undefined): string | undefined {
  if (!photoId) return undefined;
  return buildRouteUrl('GET /photos/:photoId/:size', { params: { photoId, size: 'large' } });
}
