import type { Download } from '@padel/core/contract/types.ts';
import type { Database } from '../../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import type { SessionUser } from '../../../http/defineRoute.ts';
import { resizeImage } from '../../photos/resizeImage.ts';

const PDF_SIGNATURE = Buffer.from('%PDF-');
const MAX_EDGE_PIXELS = 2400;
const CONTENT_TYPES = { pdf: 'application/pdf', webp: 'image/webp' };

/** Keeps a PDF unchanged, and converts a photo to WebP without its metadata. */
export async function parseCertificate(upload: Uint8Array) {
  if (PDF_SIGNATURE.equals(upload.subarray(0, PDF_SIGNATURE.length)))
    return { certificate: upload, certificateFormat: 'pdf' } as const;
  const certificate = await resizeImage(upload, MAX_EDGE_PIXELS).catch((error: ApiError) => {
    throw error.code === 'invalid_photo'
      ? new ApiError('invalid_certificate', error.details)
      : error;
  });
  return { certificate, certificateFormat: 'webp' } as const;
}

export async function getCertificate(
  db: Database,
  user: SessionUser,
  coachId: string,
): Promise<Download> {
  if (user.id !== coachId && !user.isAdmin) throw new ApiError('forbidden');
  const { certificate, certificateFormat } = await db
    .selectFrom('coachApplications')
    .select(['certificate', 'certificateFormat'])
    .where('coachId', '=', coachId)
    .executeTakeFirstOrThrow(() => createNotFoundError('coachId'));
  return {
    content: certificate,
    contentType: CONTENT_TYPES[certificateFormat],
    fileName: `certificate.${certificateFormat}`,
  };
}
