import type { AdminLogEntry } from '@padel/core/contract/moderation.ts';
import type { Language } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import {
  formatCreationTimes,
  selectPage,
  type Page,
  type PageRequest,
} from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { selectUserSummary } from '../users/readUsers.ts';

export async function listAdminActions(
  db: Database,
  language: Language,
  page: PageRequest,
): Promise<Page<AdminLogEntry>> {
  const targetName = sql<string | null>`case target_kind
    when 'user' then (select display_name from users where id = target_id)
    when 'club' then (select name from clubs where id = target_id)
    when 'city' then (select names ->> ${language} from cities where id = target_id)
    when 'match' then (
      select name from matches join clubs on clubs.id = club_id where matches.id = target_id)
    when 'payment' then (
      select display_name from payments join users on users.id = payer_id where payments.id = target_id
      union all select subject from incidents where id = target_id)
  end`;
  const person = sql<AdminLogEntry['person']>`(
    select to_json(person) from (
      select id, display_name, photo_id, phone from users
      where id = case when target_kind = 'user' then target_id else person_id end) as person)`;
  const actions = db
    .selectFrom('adminActions')
    .select(['id', 'action', 'targetKind', 'targetId', 'createdAt'])
    .select([
      selectUserSummary('adminId').as('admin'),
      targetName.as('targetName'),
      person.as('person'),
    ])
    .orderBy('id', 'desc');
  return formatCreationTimes(await selectPage(actions, page), await getAdminTimeZone(db));
}
