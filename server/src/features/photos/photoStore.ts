import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoSize } from '@padel/core/contract/photos.ts';
import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { Context, Job } from '../../context.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { resizeImage } from './resizeImage.ts';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { large: 1600, small: 400 };

function getPhotoPath({ config }: Context, photoId: string, size: PhotoSize): string {
  return join(config.photoDirectory, `${photoId}-${size}.webp`);
}

/** Stores `upload` in both sizes, without its metadata, and returns the new photo's id. */
export async function storePhoto(context: Context, upload: Uint8Array): Promise<string> {
  const large = await resizeImage(upload, MAX_EDGE_PIXELS.large);
  const small = await resizeImage(large, MAX_EDGE_PIXELS.small);
  const photoId = randomUUID();
  await mkdir(context.config.photoDirectory, { recursive: true });
  await writeFile(getPhotoPath(context, photoId, 'large'), large, { flush: true });
  await writeFile(getPhotoPath(context, photoId, 'small'), small, { flush: true });
  return photoId;
}

export function readPhoto(context: Context, photoId: string, size: PhotoSize): Promise<Buffer> {
  return readFile(getPhotoPath(context, photoId, size)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? createNotFoundError('photoId') : error;
  });
}

/** Enqueued by the transaction that removes the last reference to a photo. */
export const deletePhotoJob: Job<{ photoId: string }> = {
  name: 'deletePhoto',
  retryLimit: 3,
  handler: async (context, { photoId }) => {
    await rm(getPhotoPath(context, photoId, 'large'), { force: true });
    await rm(getPhotoPath(context, photoId, 'small'), { force: true });
  },
};

export function buildPhotoUrl(photoId: string | null | undefined): string | undefined {
  if (!photoId) return undefined;
  return buildRouteUrl('GET /photos/:photoId/:size', { params: { photoId, size: 'large' } });
}
