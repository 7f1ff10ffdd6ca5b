import type { Session } from '@padel/core/contract/auth.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { getViolatedConstraint } from '../../database/errors.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { consumePhoneCode } from '../auth/phoneCodes.ts';
import { reissueSession } from '../auth/sessions.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { isPhoneSuspended } from '../users/suspendedPhones.ts';
import { lockTelegramOnlyAccount, moveTelegramId } from './accountLinks.ts';
import { ContactData, parseSignedData } from './signedData.ts';

/** Gives `phone` to the account `userId`. Returns false if another account has that number. */
async function assignPhone(context: Context, userId: string, phone: string): Promise<boolean> {
  try {
    await runTransaction(context, async (transaction) => {
      await lockTelegramOnlyAccount(transaction, userId);
      await transaction.db.updateTable('users').set({ phone }).where('id', '=', userId).execute();
      if (await isPhoneSuspended(transaction, phone)) throw new ApiError('phone_account_suspended');
    });
    return true;
  } catch (error) {
    if (getViolatedConstraint(error) === 'users_phone_key') return false;
    throw error;
  }
}

/** A contact never opens an existing account: Telegram may hold a number that was since recycled. */
export async function verifyPhoneByContact(
  context: Context,
  user: SessionUser,
  contactData: string,
) {
  const contact = parseSignedData(context, ContactData, contactData)?.contact;
  const { telegramId } = await context.db
    .selectFrom('users')
    .select('telegramId')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  if (!contact || String(contact.user_id) !== telegramId)
    throw new ApiError('invalid_telegram_contact', { field: 'contactData' });

  const phone = normalizePhone(contact.phone_number.replace(/^\+?/, '+'), 'contactData');
  const isVerified = user.phone === phone || (await assignPhone(context, user.id, phone));
  return { phone, isCodeRequired: !isVerified };
}

/** Returns the caller's session, which belongs to the account of `request.phone` from now on. */
export async function verifyPhoneByCode(
  context: Context,
  user: SessionUser,
  request: RouteBody<'PUT /me/phone'>,
  clientAddress: string,
): Promise<Session> {
  const phone = normalizePhone(request.phone);
  if (user.phone === null) {
    await consumePhoneCode(context, phone, request.code, clientAddress);
    if (!(await assignPhone(context, user.id, phone)))
      await runTransaction(context, (transaction) => moveTelegramId(transaction, user, phone));
  } else if (user.phone !== phone) {
    throw new ApiError('phone_already_verified');
  }
  return reissueSession(context, user.sessionId);
}
