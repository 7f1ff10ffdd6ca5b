import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { isPhoneSuspended } from '../users/suspendedPhones.ts';
import { consumePhoneCode } from './phoneCodes.ts';
import { createSession } from './sessions.ts';

/** `language` is only the initial value of a new account. */
export async function signInByPhone(
  context: Context,
  request: RouteBody<'POST /auth/phone-sessions'>,
  clientAddress: string,
) {
  const phone = normalizePhone(request.phone);
  await consumePhoneCode(context, phone, request.code, clientAddress);
  const userId = await runTransaction(context, async (transaction) => {
    const user = await transaction.db
      .insertInto('users')
      .values({ phone, language: request.language ?? 'en', createdAt: transaction.now })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
      .returning(['id', 'suspendedAt'])
      .executeTakeFirstOrThrow();
    if (user.suspendedAt || (await isPhoneSuspended(transaction, phone)))
      throw new ApiError('account_suspended');
    return user.id;
  });
  return createSession(context, userId);
}
