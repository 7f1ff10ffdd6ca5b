import type { Verification } from '@padel/core/contract/coachViews.ts';
import { sql, type SqlBool } from 'kysely';
import { containsText } from '../../../database/expressions.ts';
import {
  formatCreationTimes,
  type Page,
  type PageRequest,
  selectPage,
} from '../../../database/pagination.ts';
import type { Database } from '../../../database/schema.ts';
import { getAdminTimeZone } from '../../users/cities.ts';
import { selectUserSummary } from '../../users/readUsers.ts';

export async function listVerifications(
  db: Database,
  name: string,
  page: PageRequest,
): Promise<Page<Verification>> {
  let verifications = db
    .selectFrom('verifications')
    .select(['id', 'sport', 'beforeMilli', 'afterMilli', 'isUndone', 'createdAt'])
    .select([selectUserSummary('coachId').as('coach'), selectUserSummary('playerId').as('player')])
    .orderBy('sequenceNumber', 'desc');
  if (name) {
    verifications = verifications.where(sql<SqlBool>`exists (
      select from users where id in (coach_id, player_id) and ${containsText('displayName', name)})`);
  }
  return formatCreationTimes(await selectPage(verifications, page), await getAdminTimeZone(db));
}
