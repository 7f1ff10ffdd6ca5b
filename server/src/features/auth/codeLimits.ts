import { addMinutes } from '@padel/core/domain/dates.ts';
import { CODE_LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { countMatchingRows } from '../../database/expressions.ts';
import { ApiError } from '../../http/ApiError.ts';
import { isCreatedInLastDay } from '../users/dailyLimits.ts';
import { hasPhoneHash } from '../users/phoneHashes.ts';
import { USES_DAILY_LIMITS, usesDailyTotal } from './codeTotals.ts';

type CodeRequest = {
  phone: string;
  clientAddress: string;
  isNewNumber: boolean;
  isGeorgian: boolean;
};

async function assertResendDelayElapsed({ db, now }: Transaction, phone: string): Promise<void> {
  const latestCode = await db
    .selectFrom('phoneCodes')
    .select(['createdAt', 'status'])
    .where(hasPhoneHash(phone))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latestCode) return;
  const elapsedSeconds = (now.getTime() - latestCode.createdAt.getTime()) / 1000;
  const retryAfterSeconds = Math.ceil(CODE_LIMITS.resendDelaySeconds - elapsedSeconds);
  const isSent = latestCode.status !== 'undelivered';
  if (retryAfterSeconds > 0)
    throw new ApiError('code_resend_too_soon', { phone, retryAfterSeconds, isSent });
}

/** Throws if one more code would pass a limit. The caller inserts the code in this transaction. */
export async function assertWithinCodeLimits(
  transaction: Transaction,
  { phone, clientAddress, isNewNumber, isGeorgian }: CodeRequest,
  newNumberCodesPerDay: number,
): Promise<void> {
  const { db, now } = transaction;
  // One lock for all code requests makes the counts exact across server processes.
  await sql`select pg_advisory_xact_lock(hashtext('phone_codes'))`.execute(db);
  await assertResendDelayElapsed(transaction, phone);

  const isForNumber = sql`${hasPhoneHash(phone)} and ${USES_DAILY_LIMITS}`;
  const isFromAddress = sql`client_address = ${clientAddress}`;
  const usedCounts = await db
    .selectFrom('phoneCodes')
    .select([
      countMatchingRows(isForNumber).as('codesPerNumberPerDay'),
      countMatchingRows(isForNumber, isFromAddress).as('codesPerNumberPerAddressPerDay'),
      countMatchingRows(isFromAddress, sql`created_at > ${addMinutes(now, -60)}`).as(
        'codesPerAddressPerHour',
      ),
      countMatchingRows(usesDailyTotal(isGeorgian)).as('newNumberCodesPerDay'),
      countMatchingRows(usesDailyTotal(isGeorgian), isFromAddress).as(
        'newNumberCodesPerAddressPerDay',
      ),
    ])
    .where(isCreatedInLastDay(now))
    .executeTakeFirstOrThrow();

  const dailyTotalLimit = isNewNumber ? newNumberCodesPerDay : Infinity;
  const limits = {
    ...CODE_LIMITS,
    newNumberCodesPerDay: dailyTotalLimit,
    newNumberCodesPerAddressPerDay: Math.ceil(
      (dailyTotalLimit * CODE_LIMITS.addressPercentOfTotal) / 100,
    ),
  };
  const limitNames = Object.keys(usedCounts) as (keyof typeof usedCounts)[];
  const limitName = limitNames.find((name) => usedCounts[name] >= limits[name]);
  if (limitName) throw new ApiError('code_limit_reached', { limitName });
}
