import { defineRoute } from '../../http/defineRoute.ts';
import { importBookings, previewImport } from './importBookings.ts';

export const clubImportRoutes = [
  defineRoute('POST /clubs/:clubId/import-previews', {
    access: 'transferData',
    handler: ({ context, params, query, body }) =>
      previewImport(context, { ...params, file: body, options: query }),
  }),
  defineRoute('POST /clubs/:clubId/imports', {
    access: 'transferData',
    handler: ({ context, staff, query, body }) =>
      importBookings(context, { ...staff, file: body, options: query }),
  }),
];
