import { ADMIN } from './callers.ts';

export default {
  'GET /admin/clubs': { allowedCallers: ADMIN },
  'POST /admin/clubs': {
    allowedCallers: ADMIN,
    prepareInput: ({ club: { name, address, cityId } }) => ({ body: { name, address, cityId } }),
  },
  'PATCH /admin/clubs/:clubId': {
    allowedCallers: ADMIN,
    prepareInput: ({ club }) => ({ params: { clubId: club.id }, body: { status: 'hidden' } }),
  },
  'POST /admin/clubs/:clubId/managers': {
    allowedCallers: ADMIN,
    prepareInput: ({ club, owner: { phone } }) => ({
      params: { clubId: club.id },
      body: { phone },
    }),
  },
  'GET /admin/cities': { allowedCallers: ADMIN },
  'PATCH /admin/cities/:cityId': {
    allowedCallers: ADMIN,
    prepareInput: ({ club: { cityId } }) => ({ params: { cityId }, body: { isActive: true } }),
  },
  'GET /admin/administrators': { allowedCallers: ADMIN },
  'POST /admin/administrators': {
    allowedCallers: ADMIN,
    prepareInput: ({ owner: { phone } }) => ({ body: { phone } }),
  },
  'DELETE /admin/administrators/:userId': {
    allowedCallers: ADMIN,
    prepareInput: async ({ scenario }) => ({
      params: { userId: (await scenario.createAdmin()).id },
    }),
  },
};
