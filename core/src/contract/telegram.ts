import { type } from 'arktype';
import { authRoutes, Session } from './auth.ts';
import { LanguageSchema } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

/** A query string exactly as Telegram signed it. */
const SignedData = type('0 < string <= 8192');

export const telegramRoutes = {
  'POST /auth/telegram-sessions': {
    summary:
      "Exchanges the Mini App's init data for a session, and creates the account on first use",
    body: type({ initData: SignedData }),
    response: Session.merge({ language: LanguageSchema }),
  },
  'PUT /me/telegram-contact': {
    summary: 'Verifies the number of a Telegram-only account, unless that number has an account',
    skipsDryRun: true,
    body: type({ contactData: SignedData }),
    response: type({ phone: 'string', isCodeRequired: 'boolean' }),
  },
  'PUT /me/phone': {
    summary:
      'Verifies the number of a Telegram-only account by code. If that number has an account, the Telegram id and the session move there',
    skipsDryRun: true,
    body: authRoutes['POST /auth/phone-sessions'].body.pick('phone', 'code'),
    response: Session,
  },
  'DELETE /me/telegram': { summary: 'Unlinks Telegram, and ends the sessions that it started' },
  'POST /matches/:matchId/telegram-cards': {
    summary: "Prepares the match's card for the Mini App's `shareMessage`",
    skipsDryRun: true,
    /** Null if the caller has no Telegram id, or Telegram did not prepare it. */
    response: type({ preparedMessageId: 'string | null' }),
  },
} as const satisfies RouteTable;

export const telegramErrors = {
  invalid_telegram_contact: 400,
  invalid_init_data: 401,
  phone_already_verified: 409,
  phone_account_suspended: 409,
  phone_has_other_telegram: 409,
  telegram_is_only_sign_in: 409,
} as const satisfies ErrorTable;
