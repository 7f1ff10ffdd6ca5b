import type { Verification } from '@padel/core/contract/coaches.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql, type SqlBool } from 'kysely';
import { containsText } from '../../../database/expressions.ts';
import { type Page, selectPage } from '../../../database/pagination.ts';
import type { Database } from '../../../database/schema.ts';
import type { SessionUser } from '../../../http/defineRoute.ts';
import { getCity } from '../../users/cities.ts';
import { selectUserSummary } from '../queries.ts';

export async function listVerifications(
  db: Database,
  admin: SessionUser,
  { name, ...page }: RouteQuery<'GET /admin/verifications'>,
): Promise<Page<Verification>> {
  const { timeZone } = await getCity(db, admin.cityId);
  let verifications = db
    .selectFrom('verifications')
    .select(['id', 'sport', 'beforeMilli', 'afterMilli', 'isUndone', 'createdAt'])
    .select([selectUserSummary('coachId').as('coach'), selectUserSummary('playerId').as('player')])
    .orderBy('sequenceNumber', 'desc');
  if (name) {
    verifications = verifications.where(sql<SqlBool>`exists (
      select from users where id in (coach_id, player_id) and ${containsText('displayName', name)})`);
  }
  const { items, nextCursor } = await selectPage(verifications, page);
  return {
    items: items.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt, timeZone) })),
    nextCursor,
  };
}
