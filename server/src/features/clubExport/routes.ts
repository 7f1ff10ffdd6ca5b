import { defineRoute } from '../../http/defineRoute.ts';
import { buildImportTemplate, exportBookings } from './exportBookings.ts';

export const clubExportRoutes = [
  defineRoute('GET /clubs/:clubId/import-template', {
    access: 'transferData',
    handler: ({ context, user, params, query }) =>
      buildImportTemplate(context, params.clubId, query.language ?? user.language),
  }),
  defineRoute('GET /clubs/:clubId/booking-export', {
    access: 'transferData',
    handler: ({ context, user, params, query }) =>
      exportBookings(context.db, params.clubId, query, query.language ?? user.language),
  }),
];
