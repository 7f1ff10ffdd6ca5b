import { SIGNED_IN } from './callers.ts';

export default {
  'GET /me/deletion-preview': { allowed: SIGNED_IN },
  'DELETE /me': {
    allowed: SIGNED_IN,
    prepareInput: async ({ scenario }) => {
      await scenario.createAdmin();
    },
  },
  'GET /me/export': { allowed: SIGNED_IN },
};
