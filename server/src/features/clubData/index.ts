import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { buildImportTemplate, exportBookings } from './exportBookings.ts';
import { getClubReport } from './getClubReport.ts';
import { importBookings, previewImport } from './importBookings.ts';

export const clubDataFeature: Feature = {
  routes: [
    defineRoute('POST /clubs/:clubId/import-previews', {
      access: 'clubManager',
      handler: ({ context, params, query, body }) =>
        previewImport(context, { ...params, file: body, options: query }),
    }),
    defineRoute('POST /clubs/:clubId/imports', {
      access: 'clubManager',
      handler: ({ context, user, params, query, body }) =>
        importBookings(context, {
          ...params,
          userId: user.id,
          isAdmin: user.isAdmin,
          file: body,
          options: query,
        }),
    }),
    defineRoute('GET /clubs/:clubId/import-template', {
      access: 'clubManager',
      handler: ({ context, user, params, query }) =>
        buildImportTemplate(context, params.clubId, query.language ?? user.language),
    }),
    defineRoute('GET /clubs/:clubId/booking-export', {
      access: 'clubManager',
      handler: ({ context, user, params, query }) =>
        exportBookings(context.db, params.clubId, query, query.language ?? user.language),
    }),
    defineRoute('GET /clubs/:clubId/report', {
      access: 'clubManager',
      handler: ({ context, params, query }) => getClubReport(context, params.clubId, query),
    }),
  ],
};
