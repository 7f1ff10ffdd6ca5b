import { type } from 'arktype';
import { LanguageSchema, Period } from './primitives.ts';
import { CSV_TYPE, type RouteTable } from './route.ts';

/** Without `format`, the file has the route's `downloadType`. */
export const ExportOptions = type({ 'language?': LanguageSchema, 'format?': "'csv' | 'xlsx'" });
export type ExportOptions = typeof ExportOptions.infer;
export type ExportFormat = NonNullable<ExportOptions['format']>;

export const clubExportRoutes = {
  'GET /clubs/:clubId/import-template': {
    summary: 'A CSV or XLSX file with the columns of an import and an example row',
    query: ExportOptions,
    downloadType: CSV_TYPE,
  },
  'GET /clubs/:clubId/booking-export': {
    summary: 'The bookings of up to 366 days, as a CSV or XLSX file that the import reads',
    query: Period.merge(ExportOptions),
    downloadType: CSV_TYPE,
    isLargeDownload: true,
  },
  'GET /clubs/:clubId/customer-export': {
    summary: 'The customer list, as a CSV or XLSX file that the import reads',
    query: ExportOptions,
    downloadType: CSV_TYPE,
    isLargeDownload: true,
  },
  'GET /clubs/:clubId/payment-export': {
    summary: 'The payments, returns and settlements of up to 366 days, as a CSV or XLSX file',
    query: Period.merge(ExportOptions),
    downloadType: CSV_TYPE,
    isLargeDownload: true,
  },
} as const satisfies RouteTable;
