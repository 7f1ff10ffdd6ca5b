import { type } from 'arktype';
import { DATE_ORDERS, IMPORT_FIELDS } from '../domain/clubImport/fields.ts';
import { LIMITS } from '../limits.ts';
import { Id, QueryInteger } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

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

export const clubImportRoutes = {
  'POST /clubs/:clubId/import-previews': {
    summary: "Reads a CSV or XLSX file of bookings and returns each row's result; stores nothing",
    refusesDryRun: true,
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
} as const satisfies RouteTable;

export const clubImportErrors = {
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
