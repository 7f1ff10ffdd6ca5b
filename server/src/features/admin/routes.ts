import { defineRoute } from '../../http/defineRoute.ts';
import { runAdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { grantAdmin, listAdministrators, revokeAdmin } from './administrators.ts';
import { listCities, updateCity } from './cities.ts';
import { listClubs } from './listClubs.ts';
import { addExternalClub, assignManager, updateListing } from './manageClubs.ts';

export const adminRoutes = [
  defineRoute('GET /admin/clubs', {
    access: 'admin',
    handler: ({ context, query }) => listClubs(context, query),
  }),
  defineRoute('POST /admin/clubs', {
    access: 'admin',
    handler: async ({ context, user, body, idempotency }) => ({
      id: await addExternalClub(context, user.id, body, idempotency),
    }),
  }),
  defineRoute('PATCH /admin/clubs/:clubId', {
    access: 'admin',
    handler: (request) =>
      runAdminTransaction(request, (transaction) =>
        updateListing(transaction, request.params.clubId, request.body),
      ),
  }),
  defineRoute('POST /admin/clubs/:clubId/managers', {
    access: 'admin',
    handler: (request) =>
      runAdminTransaction(request, (transaction) =>
        assignManager(transaction, request.params.clubId, request.body.phone),
      ),
  }),
  defineRoute('GET /admin/cities', {
    access: 'admin',
    handler: ({ context, query }) => listCities(context.db, query),
  }),
  defineRoute('PATCH /admin/cities/:cityId', {
    access: 'admin',
    handler: (request) =>
      runAdminTransaction(request, (transaction) =>
        updateCity(transaction, request.params.cityId, request.body),
      ),
  }),
  defineRoute('GET /admin/administrators', {
    access: 'admin',
    handler: ({ context, query }) => listAdministrators(context.db, query),
  }),
  defineRoute('POST /admin/administrators', {
    access: 'admin',
    handler: (request) =>
      runAdminTransaction(request, (transaction) => grantAdmin(transaction, request.body.phone)),
  }),
  defineRoute('DELETE /admin/administrators/:userId', {
    access: 'admin',
    handler: (request) =>
      runAdminTransaction(request, (transaction) =>
        revokeAdmin(transaction, request.params.userId),
      ),
  }),
];
