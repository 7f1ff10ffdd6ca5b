import type {
  AccountDeletion,
  AdminUser,
  AdminUserDetails,
} from '@padel/core/contract/moderation.ts';
import { Id, type UserSummary } from '@padel/core/contract/primitives.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import {
  formatCreationTimes,
  type Page,
  type PageRequest,
  selectPage,
} from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { matchesNameOrPhone, selectUserSummary } from '../users/readUsers.ts';

const IS_SUSPENDED = sql<boolean>`(suspended_at is not null)`;

function selectUsers(db: Database) {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId', 'phone', 'isAdmin', IS_SUSPENDED.as('isSuspended')])
    .where('deletedAt', 'is', null);
}

function matchesSearch(search: string): RawBuilder<SqlBool> {
  return Id.allows(search)
    ? sql`id = ${search}`
    : matchesNameOrPhone('displayName', 'phone', search);
}

export function listUsers(
  db: Database,
  { text: search, isSuspended }: RouteBody<'POST /admin/user-searches'>,
  page: PageRequest,
): Promise<Page<AdminUser>> {
  // In creation order, the planner would scan that index for matches instead of using the trigrams.
  let users = search
    ? selectUsers(db).where(matchesSearch(search)).orderBy('displayName').orderBy('id')
    : selectUsers(db).orderBy('createdAt', 'desc').orderBy('id', 'desc');
  if (isSuspended !== undefined) users = users.where(IS_SUSPENDED, '=', sql.lit(isSuspended));
  return selectPage(users, page);
}

export async function getUserDetails(db: Database, userId: string): Promise<AdminUserDetails> {
  const complaintCount = sql<number>`(select count(*) from user_reports where reported_id = users.id)`;
  const user = await selectUsers(db)
    .leftJoin('coaches', 'userId', 'id')
    .select(['bios', 'users.createdAt', complaintCount.as('reportCount')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('userId'));
  return {
    ...user,
    bios: Object.values(user.bios ?? {}).filter(Boolean),
    createdAt: formatTimestamp(user.createdAt, await getAdminTimeZone(db)),
  };
}

export async function listDeletions(
  db: Database,
  page: PageRequest,
): Promise<Page<AccountDeletion>> {
  const admin = sql<UserSummary | null>`case
    when actor_id <> user_id then ${selectUserSummary('actorId')} end`;
  const deletions = db
    .selectFrom('accountDeletions')
    .select(['userId as id', 'createdAt', admin.as('admin')])
    .orderBy('createdAt', 'desc')
    .orderBy('userId');
  return formatCreationTimes(await selectPage(deletions, page), await getAdminTimeZone(db));
}
