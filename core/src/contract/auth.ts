import { type } from 'arktype';
import { LanguageSchema, PhoneText } from './primitives.ts';
import { API_PREFIX, type ErrorTable, type RouteTable } from './route.ts';

export const Session = type({ token: 'string', user: { id: 'string' } });
export type Session = typeof Session.infer;

const ApiPath = type.string.matching(new RegExp(`^${API_PREFIX}/[!-~]+$`)).atMostLength(1000);

export const authRoutes = {
  'POST /auth/phone-codes': {
    summary: 'Sends a six-digit sign-in code',
    skipsDryRun: true,
    body: type({ phone: PhoneText, language: LanguageSchema.default('en') }),
    response: type({
      phone: 'string',
      resendAfterSeconds: 'number',
      /** True if the SMS failed, and the code went to Telegram instead. */
      isFallback: 'boolean',
    }),
  },
  'POST /auth/phone-sessions': {
    summary: 'Exchanges a code for a session, and creates the account on first use',
    skipsDryRun: true,
    body: type({ phone: PhoneText, code: /^\d{6}$/, 'language?': LanguageSchema }),
    response: Session,
  },
  'POST /auth/access-key-sessions': {
    summary: "Exchanges a review account's reusable access key for a session",
    body: type({ accessKey: '0 < string <= 200' }),
    response: Session,
  },
  'POST /download-links': {
    summary:
      "Returns a URL that requests a file route's path and query as the caller for 5 minutes, without headers",
    skipsDryRun: true,
    body: type({ path: ApiPath }),
    response: type({ url: 'string' }),
  },
  'DELETE /auth/session': { summary: 'Ends the current session', skipsDryRun: true },
  'DELETE /auth/sessions/:sessionId': {
    summary: 'Ends the session whose token had this jti, for a device that has discarded the token',
    skipsDryRun: true,
  },
} as const satisfies RouteTable;

export const authErrors = {
  invalid_phone: 400,
  invalid_code: 400,
  invalid_access_key: 400,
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
