import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { consumePhoneCode } from './phoneCodes.ts';
import { createSession } from './sessions.ts';

export async function signInByPhone(
  context: Context,
  request: RouteBody<'POST /auth/phone-sessions'>,
) {
  const phone = normalizePhone(request.phone);
  await consumePhoneCode(context, phone, request.code);
  const user = await context.db
    .insertInto('users')
    .values({ phone, language: request.language ?? 'en', createdAt: context.clock.getTime() })
    .onConflict((conflict) =>
      conflict
        .column('phone')
        .doUpdateSet((eb) => ({ language: request.language ?? eb.ref('users.language') })),
    )
    .returning(['id', 'suspendedAt'])
    .executeTakeFirstOrThrow();
  if (user.suspendedAt) throw new ApiError('account_suspended');
  return createSession(context, user.id);
}
