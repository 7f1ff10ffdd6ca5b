import { type } from 'arktype';
import { LanguageSchema, PhoneText } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

export const Session = type({ token: 'string', user: { id: 'string' } });
export type Session = typeof Session.infer;

export const authRoutes = {
  'POST /auth/phone-codes': {
    summary: 'Sends a six-digit sign-in code',
    body: type({ phone: PhoneText, language: LanguageSchema.default('en') }),
    response: type({ phone: 'string', resendAfterSeconds: 'number' }),
  },
  'POST /auth/phone-sessions': {
    summary: 'Exchanges a code for a session, and creates the account on first use',
    body: type({ phone: PhoneText, code: /^\d{6}$/, 'language?': LanguageSchema }),
    response: Session,
  },
  'DELETE /auth/session': { summary: 'Ends the current session' },
  'DELETE /auth/sessions/:sessionId': {
    summary: 'Ends the session whose token had this jti, for a device that has discarded the token',
  },
} as const satisfies RouteTable;

export const authErrors = {
  invalid_phone: 400,
  invalid_code: 400,
  code_expired: 400,
  account_suspended: 403,
  phone_required: 403,
  phone_unreachable: 422,
  code_attempts_exceeded: 429,
  code_resend_too_soon: 429,
  code_limit_reached: 429,
  write_limit_reached: 429,
  sign_in_unavailable: 503,
} as const satisfies ErrorTable;
