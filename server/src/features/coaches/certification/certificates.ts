import type { Download } from '@padel/core/contract/types.ts';
import { sql } from 'kysely';
import type { Database } from '../../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import type { SessionUser } from '../../../http/defineRoute.ts';
import { resizeImage } from '../../photos/resizeImage.ts';

const PDF_SIGNATURE = Buffer.from('%PDF-');
const MAX_EDGE_PIXELS = 2400;
/** pg needs several times a value's size to parse it, so a file is read as rows of this size. */
const CHUNK_BYTES = 512 * 1024;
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
  { coachId, applicationId }: { coachId: string; applicationId?: string },
): Promise<Download> {
  if (user.id !== coachId && !user.isAdmin) throw new ApiError('forbidden');
  const offsets = sql<{ start: number }>`(
    select generate_series(1, length(certificate), ${CHUNK_BYTES}::integer) as start)`;
  const chunks = await db
    .selectFrom('coachApplications')
    .crossJoinLateral(offsets.as('offsets'))
    .select([
      'certificateFormat',
      sql<Buffer>`substr(certificate, start, ${CHUNK_BYTES})`.as('bytes'),
    ])
    .where('coachId', '=', coachId)
    .where((eb) => eb.and(applicationId ? { id: applicationId } : { isLatest: true }))
    .orderBy('start')
    .execute();
  if (!chunks[0]) throw createNotFoundError('coachId');
  const { certificateFormat } = chunks[0];
  return {
    content: Buffer.concat(chunks.map(({ bytes }) => bytes)),
    contentType: CONTENT_TYPES[certificateFormat],
    fileName: `certificate.${certificateFormat}`,
  };
}
