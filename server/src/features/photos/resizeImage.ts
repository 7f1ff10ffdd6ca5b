import { LIMITS } from '@padel/core/limits.ts';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../../http/ApiError.ts';

sharp.cache(false);

/** The first bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const ACCEPTED_SIGNATURE = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** The decoder's memory per pixel, in bytes, that `LIMITS.photoPixels` allows for. */
const BUDGET_BYTES_PER_PIXEL = 4;

function rejectPhoto(): never {
  throw new ApiError('invalid_photo', { field: 'file' });
}

/** A progressive or interlaced image is held whole while it is decoded. */
function estimateBytesPerPixel({
  format,
  isProgressive,
  chromaSubsampling,
  channels,
  depth,
}: Metadata) {
  if (format === 'jpeg' && isProgressive) return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
  return channels * (depth === 'ushort' ? 2 : 1) * (isProgressive ? 1.5 : 1);
}

function assertWithinLimits(metadata: Metadata): void {
  const { width, height } = metadata;
  const scale = Math.min(1, BUDGET_BYTES_PER_PIXEL / estimateBytesPerPixel(metadata));
  const maxMegapixels = Math.floor((LIMITS.photoPixels * scale) / 1e6);
  if (width * height > maxMegapixels * 1e6)
    throw new ApiError('photo_resolution_exceeded', { field: 'file', maxMegapixels });
  // Resizing buffers hundreds of rows, whatever the image's height.
  if (Math.max(width, height) > LIMITS.photoEdgePixels)
    throw new ApiError('photo_edge_exceeded', { field: 'file', limit: LIMITS.photoEdgePixels });
}

/** Returns `image` as upright WebP within `maxEdgePixels`, without EXIF or other metadata. */
export async function resizeImage(image: Uint8Array, maxEdgePixels: number): Promise<Buffer> {
  // sharp also reads SVG, and parses the whole document to report its size.
  if (!ACCEPTED_SIGNATURE.test(Buffer.from(image.subarray(0, 12)).toString('hex'))) rejectPhoto();
  // Reads only the header, so an oversized image is refused before it is decoded.
  const metadata = await sharp(image, { limitInputPixels: false }).metadata().catch(rejectPhoto);
  if (!['jpeg', 'png', 'webp'].includes(metadata.format)) rejectPhoto();
  assertWithinLimits(metadata);
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 80, effort: 2 })
    .toBuffer()
    .catch(rejectPhoto);
}
