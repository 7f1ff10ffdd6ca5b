import type { AdminClub } from '@padel/core/contract/admin.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { listMissingSetupSteps } from '@padel/core/domain/clubSetup.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { containsText } from '../../database/expressions.ts';
import { type Page, selectPage } from '../../database/pagination.ts';
import { memoize } from '../../memoize.ts';
import { attachClubs, type Club } from '../clubs/clubSnapshots.ts';

const HAS_MANAGER = sql<boolean>`exists (select from club_staff where club_id = clubs.id and role = 'manager')`;

const getMissingSteps = memoize(
  (club: Club, hasManager: boolean, date: string) =>
    listMissingSetupSteps({ ...club, hasManager }, date),
  { buildKey: (club, hasManager, date) => [club.revision, hasManager, date], maxSize: 2000 },
);

export async function listClubs(
  { db, clock }: Context,
  { status, search, ...pageRequest }: RouteQuery<'GET /admin/clubs'>,
): Promise<Page<AdminClub>> {
  const now = clock.getTime();
  let query = db
    .selectFrom('clubs')
    .select(['id as clubId', 'revision', HAS_MANAGER.as('hasManager')])
    .orderBy(sql`status = 'pending'`, 'desc')
    .orderBy(sql`kind = 'managed' and not ${HAS_MANAGER}`, 'desc')
    .orderBy('name')
    .orderBy('id');
  if (status) query = query.where('status', '=', status);
  if (search) query = query.where(containsText('name', search));

  const { items, nextCursor } = await selectPage(query, pageRequest);
  return {
    items: (await attachClubs(db, items)).map(({ club, hasManager }) => ({
      ...club,
      photoId: club.photoIds[0] ?? null,
      missingSteps: getMissingSteps(club, hasManager, getBusinessDate(club, now)),
    })),
    nextCursor,
  };
}
