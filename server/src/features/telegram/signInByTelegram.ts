import { Name } from '@padel/core/contract/primitives.ts';
import { resolveLanguage } from '@padel/core/enums.ts';
import { type } from 'arktype';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { createSession } from '../auth/sessions.ts';
import { InitData, parseSignedData } from './signedData.ts';

/** Telegram's name and language are only the initial values of a new account. */
export function signInByTelegram(context: Context, initData: string) {
  const profile = parseSignedData(context, InitData, initData)?.user;
  if (!profile) throw new ApiError('invalid_init_data', { field: 'initData' });
  const name = Name([profile.first_name, profile.last_name].join(' '));

  return runTransaction(context, async ({ db, now }) => {
    const user = await db
      .insertInto('users')
      .values({
        telegramId: String(profile.id),
        displayName: name instanceof type.errors ? null : name,
        language: resolveLanguage([profile.language_code]),
        createdAt: now,
      })
      // The update changes nothing, but locks the row against a concurrent unlink.
      .onConflict((conflict) =>
        conflict.column('telegramId').doUpdateSet({ telegramId: String(profile.id) }),
      )
      .returning(['id', 'language', 'suspendedAt'])
      .executeTakeFirstOrThrow();
    if (user.suspendedAt) throw new ApiError('account_suspended');
    const session = await createSession({ ...context, db }, user.id, 'telegram');
    return { ...session, language: user.language };
  });
}
