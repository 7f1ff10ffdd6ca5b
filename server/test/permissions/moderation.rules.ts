import { buildUserInput, createComplaint } from '../support/moderation.ts';
import { ADMIN, SIGNED_IN, VERIFIED } from './callers.ts';

const prepareUserInput = async ({ scenario }) => buildUserInput(await scenario.createPlayer());
const ADMIN_USER_RULE = {
  allowedCallers: ADMIN,
  prepareInput: ({ owner }) => buildUserInput(owner),
};

export default {
  'GET /me/blocks': { allowedCallers: SIGNED_IN },
  'PUT /me/blocks/:userId': { allowedCallers: SIGNED_IN, prepareInput: prepareUserInput },
  'DELETE /me/blocks/:userId': { allowedCallers: SIGNED_IN, prepareInput: prepareUserInput },
  'POST /players/:userId/reports': {
    allowedCallers: VERIFIED,
    prepareInput: async (resources) => ({
      ...(await prepareUserInput(resources)),
      body: { reason: 'spam' },
    }),
  },
  'GET /admin/reports': { allowedCallers: ADMIN },
  'PUT /admin/reports/:reportId/closure': {
    allowedCallers: ADMIN,
    prepareInput: async ({ owner, manager }) => ({
      params: { reportId: (await createComplaint(owner, manager)).body.id },
    }),
  },
  'POST /admin/user-searches': { allowedCallers: ADMIN },
  'GET /admin/users/:userId': ADMIN_USER_RULE,
  'DELETE /admin/users/:userId/profile/:field': {
    allowedCallers: ADMIN,
    prepareInput: ({ owner }) => buildUserInput(owner, { field: 'name' }),
  },
  'PUT /admin/users/:userId/suspension': ADMIN_USER_RULE,
  'DELETE /admin/users/:userId/suspension': ADMIN_USER_RULE,
  'POST /admin/suspension-removals': {
    allowedCallers: ADMIN,
    prepareInput: ({ owner: { phone } }) => ({ body: { phone } }),
  },
  'GET /admin/users/:userId/deletion-preview': ADMIN_USER_RULE,
  'DELETE /admin/users/:userId': ADMIN_USER_RULE,
  'GET /admin/deletions': { allowedCallers: ADMIN },
  'GET /admin/pending-counts': { allowedCallers: ADMIN },
  'GET /admin/actions': { allowedCallers: ADMIN },
};
