import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';

export const RESEND_DELAY_SECONDS = 60;
const CODES_PER_NUMBER_PER_DAY = 10;
const CODES_PER_ADDRESS_PER_HOUR = 100;

type CodeRequest = { phone: string; clientAddress: string; isNewNumber: boolean };

/** Throws if one more code would pass a limit. The caller inserts the code in this transaction. */
export async function assertWithinCodeLimits(
  { db, now }: Transaction,
  { phone, clientAddress, isNewNumber }: CodeRequest,
  newNumberCodesPerDay: number,
): Promise<void> {
  // One lock for all code requests makes the counts exact across server processes.
  await sql`select pg_advisory_xact_lock(hashtext('phone_codes'))`.execute(db);
  const usage = await db
    .selectFrom('phoneCodes')
    .select(({ fn }) => [
      fn
        .max<Date | null>('createdAt')
        .filterWhere('phone', '=', phone)
        .filterWhere('status', '<>', 'undelivered')
        .as('lastSentAt'),
      fn.countAll<number>().filterWhere('phone', '=', phone).as('numberCount'),
      fn
        .countAll<number>()
        .filterWhere('clientAddress', '=', clientAddress)
        .filterWhere('createdAt', '>', addMinutes(now, -60))
        .as('addressCount'),
      fn.countAll<number>().filterWhere('isNewNumber', '=', true).as('newNumberCount'),
    ])
    .where('createdAt', '>', addMinutes(now, -MINUTES_PER_DAY))
    .executeTakeFirstOrThrow();

  const elapsedSeconds = (now.getTime() - (usage.lastSentAt?.getTime() ?? 0)) / 1000;
  if (elapsedSeconds < RESEND_DELAY_SECONDS) {
    throw new ApiError('code_resend_too_soon', {
      phone,
      retryAfterSeconds: Math.ceil(RESEND_DELAY_SECONDS - elapsedSeconds),
    });
  }
  if (usage.numberCount >= CODES_PER_NUMBER_PER_DAY)
    throw new ApiError('code_limit_reached', { limitName: 'codesPerNumberPerDay' });
  if (usage.addressCount >= CODES_PER_ADDRESS_PER_HOUR)
    throw new ApiError('code_limit_reached', { limitName: 'codesPerAddressPerHour' });
  if (isNewNumber && usage.newNumberCount >= newNumberCodesPerDay) {
    throw new ApiError('code_limit_reached', { limitName: 'newNumberCodesPerDay' });
  }
}
