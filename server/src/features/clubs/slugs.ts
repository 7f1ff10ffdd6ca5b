import { LIMITS } from '@padel/core/limits.ts';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { Club } from './clubSnapshots.ts';

export function resolveClubSlug(db: Database, slug: string): Promise<{ clubId: string }> {
  return db
    .selectFrom('clubSlugs')
    .select('clubId')
    .where('slug', '=', slug.toLowerCase())
    .executeTakeFirstOrThrow(() => createNotFoundError('clubId'));
}

/** Adds `slug` to those of the locked `club`. A trigger gives it the first one when it is listed. */
export async function claimClubSlug({ db }: Transaction, club: Club, slug: string): Promise<void> {
  const field = 'slug';
  if (club.status !== 'active') throw new ApiError('club_page_unlisted', { field });
  const ownSlugs = await db
    .selectFrom('clubSlugs')
    .select('slug')
    .where('clubId', '=', club.id)
    .execute();
  if (ownSlugs.some((row) => row.slug === slug)) return;
  if (ownSlugs.length >= LIMITS.slugsPerClub)
    throw new ApiError('club_slug_limit_reached', { field, limit: LIMITS.slugsPerClub });
  await db
    .insertInto('clubSlugs')
    .values({ slug, clubId: club.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('slug')
    .executeTakeFirstOrThrow(() => new ApiError('club_slug_taken', { field }));
}
