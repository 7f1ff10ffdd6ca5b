import { glob, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { PeriodicJob } from '../../periodicJobs.ts';

const PHOTO_FILE_PATTERN = /^(?<photoId>[\da-f-]{36})-\w+\.webp$/;

async function listReferencedPhotoIds(db: Database): Promise<Set<string>> {
  const { rows } = await sql<{ photoId: string }>`
    select photo_id from users where photo_id is not null
    union all select unnest(photo_ids) from clubs`.execute(db);
  return new Set(rows.map(({ photoId }) => photoId));
}

/**
 * Deletes the photo files that no row references. It skips the last day's, whose upload may not have
 * committed, and those older than the first account, so that a start on an empty database deletes none.
 */
async function deleteUnreferencedFiles({ db, config }: Context, now: Date): Promise<void> {
  const firstAccount = await db
    .selectFrom('users')
    .select('createdAt')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!firstAccount) return;
  const referencedIds = await listReferencedPhotoIds(db);
  for await (const fileName of glob('*.webp', { cwd: config.photoDirectory })) {
    const photoId = PHOTO_FILE_PATTERN.exec(fileName)?.groups?.photoId;
    if (!photoId || referencedIds.has(photoId)) continue;
    const path = join(config.photoDirectory, fileName);
    const { mtime } = await stat(path);
    if (mtime >= firstAccount.createdAt && mtime <= addMinutes(now, -MINUTES_PER_DAY))
      await rm(path, { force: true });
  }
}

/** Runs daily at 04:00 in Tbilisi, because it lists the whole photo directory. */
export const deleteOrphanedPhotos: PeriodicJob = {
  cron: '0 0 * * *',
  handler: deleteUnreferencedFiles,
};
