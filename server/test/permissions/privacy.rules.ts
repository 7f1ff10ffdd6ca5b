import { SIGNED_IN } from './callers.ts';

export default {
  'GET /me/deletion-preview': { allowedCallers: SIGNED_IN },
  'DELETE /me': {
    allowedCallers: SIGNED_IN,
    prepareInput: async ({ scenario }) => {
      await scenario.createAdmin();
    },
  },
  'GET /me/export': { allowedCallers: SIGNED_IN },
};
