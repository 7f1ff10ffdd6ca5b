import { UserSummary } from '@padel/core/contract/primitives.ts';
import { extractPhoneDigits } from '@padel/core/domain/phones.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { containsText } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';

/** `phone` is E.164. */
export async function findUserIdByPhone(db: Database, phone: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirst();
  return user?.id;
}

export async function hasPlayerBlock(
  db: Database,
  playerBlock: { blockerId: string; blockedId: string },
): Promise<boolean> {
  const row = await db
    .selectFrom('userBlocks')
    .select('blockedId')
    .where((eb) => eb.and(playerBlock))
    .executeTakeFirst();
  return row !== undefined;
}

/** Matches part of the name or, if `text` has no letter, part of the E.164 number. */
export function matchesNameOrPhone(
  nameColumn: string,
  phoneColumn: string,
  text: string,
): RawBuilder<SqlBool> {
  const digits = extractPhoneDigits(text);
  const matchesName = containsText(nameColumn, text);
  if (!digits) return matchesName;
  return sql`(${matchesName} or ${containsText(phoneColumn, digits)})`;
}

export const USER_SUMMARY = sql`json_build_object('id', id, 'displayName', display_name, 'photoId', photo_id)`;

export function selectUserSummary(idColumn: string): RawBuilder<UserSummary> {
  return sql`(select ${USER_SUMMARY} from users where id = ${sql.ref(idColumn)})`;
}

/** Sorts by name, and omits deleted accounts. */
export function selectUserSummaries(ids: RawBuilder<string[]>): RawBuilder<UserSummary[]> {
  return sql`(
    select coalesce(json_agg(${USER_SUMMARY} order by display_name, id), '[]')
    from users where id = any(${ids}) and deleted_at is null)`;
}
