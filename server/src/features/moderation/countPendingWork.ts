import { LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { getOnlyRow, prepareQuery } from '../../database/prepareQuery.ts';
import { listClubs } from '../admin/listClubs.ts';
import { IS_BOOKABLE } from '../coaches/queries.ts';

/** Each count has the conditions of its section's list. */
const selectCounts = prepareQuery(
  () => sql<Record<'coaches' | 'disputes' | 'reports' | 'refunds' | 'status', number>>`select
    (select count(*) from coach_applications where is_latest and status = 'pending')
      + (select count(*) from coach_clubs join clubs on clubs.id = club_id
        join coaches on user_id = coach_id join users on users.id = user_id
        where kind = 'external' and not is_accepted and ${IS_BOOKABLE}) as coaches,
    (select count(*) from matches where status = 'disputed') as disputes,
    (select count(*) from user_reports where closed_at is null) as reports,
    (select count(*) from refunds where completed_at is null and last_failure is not null) as refunds,
    (select count(*) from incidents where closed_at is null) as status`,
);

export async function countPendingWork(context: Context) {
  const counts = getOnlyRow(await selectCounts(context.db, {}));
  const clubs = await listClubs(context, { status: 'pending', limit: LIMITS.pageSize });
  const readyClubs = clubs.items.filter(({ missingSteps }) => missingSteps.length === 0);
  return { ...counts, clubs: readyClubs.length };
}
