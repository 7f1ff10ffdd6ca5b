import { defineRoute } from '../../http/defineRoute.ts';
import { sendPhoneCode } from './phoneCodes.ts';
import { deleteSession } from './sessions.ts';
import { signInByPhone } from './signInByPhone.ts';

export const authRoutes = [
  defineRoute('POST /auth/phone-codes', {
    access: 'public',
    handler: ({ context, body, clientAddress }) => sendPhoneCode(context, body, clientAddress),
  }),
  defineRoute('POST /auth/phone-sessions', {
    access: 'public',
    handler: ({ context, body }) => signInByPhone(context, body),
  }),
  defineRoute('DELETE /auth/session', {
    access: 'user',
    handler: ({ context, user }) => deleteSession(context.db, user.sessionId),
  }),
  defineRoute('DELETE /auth/sessions/:sessionId', {
    // The id is random, and only the token's holder has seen it.
    access: 'public',
    handler: ({ context, params }) => deleteSession(context.db, params.sessionId),
  }),
];
