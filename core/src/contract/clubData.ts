import { type } from 'arktype';
import { DATE_ORDERS, IMPORT_FIELDS } from '../domain/bookingImport/fields.ts';
import { LIMITS } from '../limits.ts';
import { Id, LanguageSchema, LocalDate, QueryInteger } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const CSV_TYPE = 'text/csv; charset=utf-8';

const ImportField = type.enumerated(...IMPORT_FIELDS);
const QueryList = type('string').pipe((text) => text.split(','));

/** Each option overrides what the import would detect. */
const ImportOptions = type({
  'sheetIndex?': QueryInteger.to('0 <= number < 1000'),
  /** The field of each column, separated by commas. An empty entry ignores its column. */
  'fields?': QueryList.to(ImportField.or("''").array().atMostLength(LIMITS.importColumns)),
  /** The court for each of the preview's `unknownCourts`, separated by commas. */
  'courtIds?': QueryList.to(Id.or("''").array().atMostLength(LIMITS.courtsPerClub)),
  'dateOrder?': type.enumerated(...DATE_ORDERS),
});
export type ImportOptions = typeof ImportOptions.infer;

const RowIssue = type({
  code: type.enumerated(
    'missing',
    'invalid',
    'offGrid',
    'invalidDuration',
    'ambiguousAmount',
    'tooLong',
    'unknownCourt',
    'overlappingRow',
    'slotTaken',
    'alreadyBooked',
    'repeatedRow',
    'cancelled',
    'notBooking',
    'inheritedDate',
    'afterMidnight',
    'invalidPhone',
    'listPrice',
    'noPrice',
  ),
  'field?': ImportField,
  /** The cell's text, the exceeded limit, or the number of the other row. */
  'value?': 'string',
});
export type RowIssue = typeof RowIssue.infer;

const ImportRow = type({
  rowNumber: 'number',
  result: "'new' | 'skipped' | 'error'",
  /** The reason for `skipped` or `error`, or a warning about a `new` row. */
  'issue?': RowIssue,
  'booking?': {
    courtId: 'string',
    startsAt: 'string',
    endsAt: 'string',
    customerName: 'string',
    customerPhone: 'string | null',
    priceTetri: 'number',
    paidTetri: 'number',
  },
});
export type ImportRow = typeof ImportRow.infer;

const ImportLayout = type({
  sheetNames: 'string[]',
  sheetIndex: 'number',
  rowCount: 'number',
  columns: type({ title: 'string', sample: 'string', field: ImportField.or('null') }).array(),
  /** Required fields that `fields` must give a column. */
  missingFields: ImportField.array(),
  /** A date with two readings, between which `dateOrder` must choose. */
  ambiguousDate: type({ text: 'string', dayFirst: 'string', monthFirst: 'string' }).or('null'),
  /** The file's court names that match none of the club's. */
  unknownCourts: 'string[]',
});
export type ImportLayout = typeof ImportLayout.infer;

const ImportPreview = ImportLayout.merge({
  courts: type({ id: 'string', name: 'string' }).array(),
  /** Empty until `missingFields` and `ambiguousDate` are resolved. */
  rows: ImportRow.array(),
});
export type ImportPreview = typeof ImportPreview.infer;

/** Business dates, both included. */
const Period = type({ firstDate: LocalDate, lastDate: LocalDate });
export type Period = typeof Period.infer;

const ClubReport = type({
  occupancy: type({
    weekdayIndex: 'number',
    hour: 'number',
    availableMinutes: 'number',
    bookedMinutes: 'number',
  }).array(),
  /** Every date of the period, with the tetri received minus the tetri returned. */
  revenue: type({
    date: 'string',
    amountsTetri: { card: 'number', cash: 'number', terminal: 'number', transfer: 'number' },
  }).array(),
});
export type ClubReport = typeof ClubReport.infer;
export type DailyRevenue = ClubReport['revenue'][number];
export type RevenueMethod = keyof DailyRevenue['amountsTetri'];

export const clubDataRoutes = {
  'POST /clubs/:clubId/import-previews': {
    summary: "Reads a CSV or XLSX file of bookings and returns each row's result; stores nothing",
    query: ImportOptions,
    maxUploadBytes: LIMITS.importBytes,
    response: ImportPreview,
  },
  'POST /clubs/:clubId/imports': {
    summary: "Creates all of a file's new bookings, or none if any row has an error",
    query: ImportOptions,
    maxUploadBytes: LIMITS.importBytes,
    response: type({ createdCount: 'number', skippedCount: 'number' }),
  },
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
  'GET /clubs/:clubId/report': {
    summary: 'Occupancy by weekday and hour, and revenue by date and method, for up to 366 days',
    query: Period,
    response: ClubReport,
  },
} as const satisfies RouteTable;

export const clubDataErrors = {
  import_not_utf8: 422,
  import_malformed_csv: 422,
  import_malformed_xlsx: 422,
  import_empty: 422,
  import_too_many_rows: 413,
  import_too_complex: 413,
  import_missing_columns: 422,
  import_ambiguous_date: 422,
  import_has_errors: 422,
} as const satisfies ErrorTable;
