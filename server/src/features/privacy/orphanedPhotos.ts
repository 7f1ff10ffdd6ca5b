import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { PeriodicJob } from '../../periodicJobs.ts';
import { processRows } from '../../processRows.ts';

async function listReferencedPhotoIds(db: Database): Promise<Set<string>> {
  const { rows } = await sql<{ photoId: string }>`
    select photo_id from users where photo_id is not null
    union all select unnest(photo_ids) from clubs`.execute(db);
  return new Set(rows.map(({ photoId }) => photoId));
}

/**
 * Deletes this database's uploads that no row references, and never another file of the directory.
 * It skips the last day's, whose request may not have committed.
 */
async function deleteUnreferencedFiles(context: Context, now: Date): Promise<void> {
  const { db, photoStore } = context;
  const uploads = await db
    .selectFrom('photoUploads')
    .select('photoId as id')
    .where('createdAt', '<=', addMinutes(now, -MINUTES_PER_DAY))
    .execute();
  const referencedIds = await listReferencedPhotoIds(db);
  await processRows(context, uploads, async ({ id: photoId }) => {
    if (!referencedIds.has(photoId)) await photoStore.deletePhoto(photoId);
    await db.deleteFrom('photoUploads').where('photoId', '=', photoId).execute();
  });
}

/** Runs daily at 04:00 in Tbilisi, because it reads every photo reference. */
export const deleteOrphanedPhotos: PeriodicJob = {
  cron: '0 0 * * *',
  handler: deleteUnreferencedFiles,
};
