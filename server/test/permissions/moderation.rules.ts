import { buildUserInput, createComplaint } from '../support/moderation.ts';
import { ADMIN, SIGNED_IN, VERIFIED } from './callers.ts';

const prepareUserInput = async ({ scenario }) => buildUserInput(await scenario.createPlayer());
const ADMIN_USER_RULE = { allowed: ADMIN, prepareInput: ({ owner }) => buildUserInput(owner) };

export default {
  'GET /me/blocks': { allowed: SIGNED_IN },
  'PUT /me/blocks/:userId': { allowed: SIGNED_IN, prepareInput: prepareUserInput },
  'DELETE /me/blocks/:userId': { allowed: SIGNED_IN, prepareInput: prepareUserInput },
  'POST /players/:userId/reports': {
    allowed: VERIFIED,
    prepareInput: async (resources) => ({
      ...(await prepareUserInput(resources)),
      body: { reason: 'spam' },
    }),
  },
  'GET /admin/reports': { allowed: ADMIN },
  'PUT /admin/reports/:reportId/closure': {
    allowed: ADMIN,
    prepareInput: async ({ owner, manager }) => ({
      params: { reportId: (await createComplaint(owner, manager)).body.id },
    }),
  },
  'POST /admin/user-searches': { allowed: ADMIN },
  'GET /admin/users/:userId': ADMIN_USER_RULE,
  'DELETE /admin/users/:userId/profile/:field': {
    allowed: ADMIN,
    prepareInput: ({ owner }) => buildUserInput(owner, { field: 'name' }),
  },
  'PUT /admin/users/:userId/suspension': ADMIN_USER_RULE,
  'DELETE /admin/users/:userId/suspension': ADMIN_USER_RULE,
  'GET /admin/users/:userId/deletion-preview': ADMIN_USER_RULE,
  'DELETE /admin/users/:userId': ADMIN_USER_RULE,
  'GET /admin/deletions': { allowed: ADMIN },
  'GET /admin/pending-counts': { allowed: ADMIN },
  'GET /admin/actions': { allowed: ADMIN },
};
