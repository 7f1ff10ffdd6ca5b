import { type } from 'arktype';
import { LanguageSchema, Period } from './primitives.ts';
import { CSV_TYPE, type RouteTable } from './route.ts';

export const clubExportRoutes = {
  'GET /clubs/:clubId/import-template': {
    summary: 'A CSV file with the columns of an import and an example row',
    query: type({ 'language?': LanguageSchema }),
    downloadType: CSV_TYPE,
  },
  'GET /clubs/:clubId/booking-export': {
    summary: 'The bookings of a period of up to 366 days, as a CSV file that the import reads',
    query: Period.merge({ 'language?': LanguageSchema }),
    downloadType: CSV_TYPE,
    isLargeDownload: true,
  },
} as const satisfies RouteTable;
