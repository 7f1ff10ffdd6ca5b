import { randomInt } from 'node:crypto';
import { signContact, signInitData } from '../../dev/fakeTelegram.ts';
import { createMatch } from '../support/matches.ts';
import { EVERYONE, SIGNED_IN, VERIFIED } from './callers.ts';

const UNUSED_PHONE = '+995555123456';

export default {
  'POST /auth/telegram-sessions': {
    allowedCallers: EVERYONE,
    prepareInput: ({ server }) => ({
      body: { initData: signInitData(server.context, { telegramId: 2002 }) },
    }),
  },
  'PUT /me/telegram-contact': {
    allowedCallers: SIGNED_IN,
    needsCaller: true,
    prepareInput: async ({ server: { context }, caller: { id = null, phone } }) => {
      const telegramId = randomInt(10_000, 2 ** 40);
      await context.db.updateTable('users').set({ telegramId }).where('id', '=', id).execute();
      return {
        body: { contactData: signContact(context, { telegramId, phone: phone ?? UNUSED_PHONE }) },
      };
    },
  },
  'PUT /me/phone': {
    allowedCallers: SIGNED_IN,
    needsCaller: true,
    prepareInput: async ({ server, owner, caller }) => {
      const phone = caller.phone ?? owner.phone;
      await owner.callApi('POST /auth/phone-codes', { body: { phone } });
      return { body: { phone, code: server.dependencies.codeSender.getLatestCode(phone) } };
    },
  },
  'DELETE /me/telegram': { allowedCallers: VERIFIED },
  'POST /matches/:matchId/telegram-cards': {
    allowedCallers: SIGNED_IN,
    prepareInput: async ({ club, owner }) => ({
      params: { matchId: (await createMatch(club, [owner])).id },
    }),
  },
};
