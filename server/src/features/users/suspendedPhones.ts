import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import type { Transaction } from '../../context.ts';
import { hashPhone, hasPhoneHash, SANCTION_RETENTION_DAYS } from './phoneHashes.ts';

/** Keeps the suspension of an account that is being deleted. */
export async function insertSuspendedPhone(
  { db, now }: Transaction,
  phone: string,
  userId: string,
): Promise<void> {
  const suspension = { userId, accountDeletedAt: now };
  await db
    .insertInto('suspendedPhones')
    .values({ phoneHash: hashPhone(phone), ...suspension })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(suspension))
    .execute();
}

/** Returns the id of the deleted account whose suspension `phone` had, if any. */
export async function deleteSuspendedPhone(
  { db }: Transaction,
  phone: string,
): Promise<string | undefined> {
  const suspension = await db
    .deleteFrom('suspendedPhones')
    .where(hasPhoneHash(phone))
    .returning('userId')
    .executeTakeFirst();
  return suspension?.userId;
}

/** Call it after writing `phone` to an account: that write waits for a concurrent deletion. */
export async function isPhoneSuspended({ db, now }: Transaction, phone: string): Promise<boolean> {
  const suspension = await db
    .selectFrom('suspendedPhones')
    .select('accountDeletedAt')
    .where(hasPhoneHash(phone))
    .where('accountDeletedAt', '>', addMinutes(now, -SANCTION_RETENTION_DAYS * MINUTES_PER_DAY))
    .executeTakeFirst();
  return suspension !== undefined;
}
