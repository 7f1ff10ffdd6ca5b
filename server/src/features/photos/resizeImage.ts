import { LIMITS } from '@padel/core/limits.ts';
import sharp from 'sharp';
import { ApiError } from '../../http/ApiError.ts';

sharp.cache(false);

const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);

function rejectPhoto(): never {
  throw new ApiError('invalid_photo', { field: 'file' });
}

/** Returns `image` as upright WebP within `maxEdgePixels`, without EXIF or other metadata. */
export async function resizeImage(image: Uint8Array, maxEdgePixels: number): Promise<Buffer> {
  // Reads only the header, so an oversized image is refused before it is decoded.
  const { format, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(rejectPhoto);
  if (!ACCEPTED_FORMATS.has(format)) rejectPhoto();
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError('photo_resolution_exceeded', {
      field: 'file',
      maxMegapixels: LIMITS.photoPixels / 1e6,
    });
  }
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 80, effort: 2 })
    .toBuffer()
    .catch(rejectPhoto);
}
