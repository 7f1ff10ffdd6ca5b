import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';

type IdOperand = string | Expression<string | null>;

/** A ban holds no number, so that it can outlast the account and the record. */
function hashPhone(phone: string | Expression<string | null>): RawBuilder<Buffer> {
  return sql`sha256((select key from phone_hash_key) || convert_to(${phone}, 'utf8'))`;
}

/** Matches the rows of `clubBans` for `phone`. */
export function matchesBannedPhone(phone: string | Expression<string | null>): RawBuilder<SqlBool> {
  return sql`phone_hash = ${hashPhone(phone)}`;
}

export function isPhoneBanned(
  clubId: IdOperand,
  phone: Expression<string | null>,
): RawBuilder<boolean> {
  return sql`exists (
    select from club_bans where club_bans.club_id = ${clubId} and ${matchesBannedPhone(phone)})`;
}

/** A ban does not bind the club's own staff. */
export function isUserBanned(clubId: IdOperand, userId: IdOperand): RawBuilder<boolean> {
  const phone = sql<string>`(select phone from users where id = ${userId})`;
  return sql`(${isPhoneBanned(clubId, phone)}
    and not exists (select from club_staff where club_id = ${clubId} and user_id = ${userId}))`;
}

export function isBannedFromClub(db: Database, clubId: string, userId: string): Promise<boolean> {
  return selectValue(db, isUserBanned(clubId, userId));
}

export async function setBan(
  { db, now }: Transaction,
  clubId: string,
  phone: string,
  isBanned: boolean,
): Promise<void> {
  const statement = isBanned
    ? db
        .insertInto('clubBans')
        .values({ clubId, phoneHash: hashPhone(phone), createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('clubBans').where('clubId', '=', clubId).where(matchesBannedPhone(phone));
  await statement.execute();
}

/** Refuses an order that staff or a coach enter at `clubId` for a banned number. */
export async function assertCustomerNotBanned(
  db: Database,
  clubId: string,
  { phone }: { phone: string | null },
): Promise<void> {
  if (phone && (await selectValue(db, isPhoneBanned(clubId, sql.val(phone)))))
    throw new ApiError('customer_banned');
}
