import { defineRoute } from '../../http/defineRoute.ts';
import { importFile, previewImport } from './importFile.ts';

export const clubImportRoutes = [
  defineRoute('POST /clubs/:clubId/import-previews', {
    access: 'transferData',
    handler: ({ context, params, query, body }) =>
      previewImport(context, { ...params, file: body, options: query }),
  }),
  defineRoute('POST /clubs/:clubId/imports', {
    access: 'transferData',
    handler: ({ context, staff, query, body }) =>
      importFile(context, { ...staff, file: body, options: query }),
  }),
];
