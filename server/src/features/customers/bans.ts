import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Operand, selectValue } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import { hashPhone, hasPhoneHash } from '../users/phoneHashes.ts';

export function isPhoneBanned(
  clubId: Operand<string | null>,
  phone: Expression<string | null>,
): RawBuilder<boolean> {
  return sql`exists (
    select from club_bans where club_bans.club_id = ${clubId} and ${hasPhoneHash(phone)})`;
}

/** A ban does not apply to the club's own staff. */
export function isUserBanned(
  clubId: Operand<string | null>,
  userId: Operand<string | null>,
): RawBuilder<boolean> {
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
  const customerId = db
    .selectFrom('customers')
    .select('id')
    .where((eb) => eb.and({ phone, ownerId: clubId }));
  const statement = isBanned
    ? db
        .insertInto('clubBans')
        .values({ clubId, customerId, phoneHash: hashPhone(phone), createdAt: now })
        .onConflict((conflict) =>
          conflict.columns(['clubId', 'phoneHash']).doUpdateSet({ accountDeletedAt: null }),
        )
    : db.deleteFrom('clubBans').where('clubId', '=', clubId).where(hasPhoneHash(phone));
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
