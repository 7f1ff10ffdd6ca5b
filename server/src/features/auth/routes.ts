import { defineRoute } from '../../http/defineRoute.ts';
import { createDownloadLink } from '../../http/downloadLinks.ts';
import { signInByAccessKey } from './accessKeys.ts';
import { sendPhoneCode } from './phoneCodes.ts';
import { deleteSession, reissueSession } from './sessions.ts';
import { signInByPhone } from './signInByPhone.ts';

export const authRoutes = [
  defineRoute('POST /auth/phone-codes', {
    access: 'public',
    handler: ({ context, body, clientAddress }) => sendPhoneCode(context, body, clientAddress),
  }),
  defineRoute('POST /auth/phone-sessions', {
    access: 'public',
    handler: ({ context, body, clientAddress }) => signInByPhone(context, body, clientAddress),
  }),
  defineRoute('POST /auth/access-key-sessions', {
    access: 'public',
    handler: ({ context, body }) => signInByAccessKey(context, body.accessKey),
  }),
  defineRoute('POST /download-links', {
    // The linked route checks its own access when the link is used.
    access: 'user',
    handler: async ({ context, user, body }) => {
      const { token } = await reissueSession(context, user.sessionId);
      return createDownloadLink(context, token, body.path);
    },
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
