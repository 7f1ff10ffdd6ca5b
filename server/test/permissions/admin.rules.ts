import { ADMIN } from './callers.ts';

export default {
  'GET /admin/clubs': { allowed: ADMIN },
  'POST /admin/clubs': {
    allowed: ADMIN,
    prepareInput: ({ club: { name, address, cityId } }) => ({ body: { name, address, cityId } }),
  },
  'PATCH /admin/clubs/:clubId': {
    allowed: ADMIN,
    prepareInput: ({ club }) => ({ params: { clubId: club.id }, body: { status: 'hidden' } }),
  },
  'POST /admin/clubs/:clubId/managers': {
    allowed: ADMIN,
    prepareInput: ({ club, owner: { phone } }) => ({
      params: { clubId: club.id },
      body: { phone },
    }),
  },
  'GET /admin/cities': { allowed: ADMIN },
  'PATCH /admin/cities/:cityId': {
    allowed: ADMIN,
    prepareInput: ({ club: { cityId } }) => ({ params: { cityId }, body: { isActive: true } }),
  },
  'GET /admin/administrators': { allowed: ADMIN },
  'POST /admin/administrators': {
    allowed: ADMIN,
    prepareInput: ({ owner: { phone } }) => ({ body: { phone } }),
  },
  'DELETE /admin/administrators/:userId': {
    allowed: ADMIN,
    prepareInput: async ({ scenario }) => ({
      params: { userId: (await scenario.createAdmin()).id },
    }),
  },
};
