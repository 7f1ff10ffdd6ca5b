import { type } from 'arktype';
import {
  CELL_FORMATS,
  COLUMN_FIELDS,
  DATE_ORDERS,
  IGNORED_COURT,
  IMPORT_METHODS,
  IMPORT_STATUSES,
  PAID_STATES,
  TABLE_KINDS,
} from '../domain/clubImport/fields.ts';
import { ERROR_CODES, SKIP_CODES, WARNING_CODES } from '../domain/clubImport/issueCodes.ts';
import { LIMITS } from '../limits.ts';
import { Id, LocalDate, QueryInteger } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const ImportField = type.enumerated(...COLUMN_FIELDS);
const TableKind = type.enumerated(...TABLE_KINDS);
const QueryList = type('string').pipe((text) => text.split(','));
const MAX_ANSWERS = LIMITS.importMappedValues;
const StatusAnswers = QueryList.to(
  type
    .enumerated('', ...IMPORT_STATUSES)
    .array()
    .atMostLength(MAX_ANSWERS),
);

/** Each option overrides what the import would detect, or answers a question of the preview. */
const ImportOptions = type({
  /** With `fields`, it defaults to `list`. */
  'tableKind?': TableKind,
  /** Without it, a grid is read from every visible sheet that has one. */
  'sheetIndex?': QueryInteger.to('0 <= number < 1000'),
  /** The field of each column, separated by commas. An empty entry ignores its column. */
  'fields?': QueryList.to(ImportField.or("''").array().atMostLength(LIMITS.importColumns)),
  // The meaning of each of the preview's `unknownValues`, separated by commas. An empty entry is unanswered.
  'courtIds?': QueryList.to(
    Id.or(type.enumerated('', IGNORED_COURT)).array().atMostLength(MAX_ANSWERS),
  ),
  'statuses?': StatusAnswers,
  'formatStatuses?': StatusAnswers,
  'paidStates?': QueryList.to(
    type
      .enumerated('', ...PAID_STATES)
      .array()
      .atMostLength(MAX_ANSWERS),
  ),
  'paymentMethods?': QueryList.to(
    type
      .enumerated('', ...IMPORT_METHODS)
      .array()
      .atMostLength(MAX_ANSWERS),
  ),
  /** The method of a payment that names none. Without it, that is cash, with a warning. */
  'defaultMethod?': type.enumerated(...IMPORT_METHODS),
  /** Applies to the ended bookings, except no-shows, of a file with `lacksPayments`. Defaults to `unpaid`. */
  'pastPaidState?': type.enumerated(...PAID_STATES),
  'dateOrder?': type.enumerated(...DATE_ORDERS),
  /** The date of a grid that has none. A date with no year lies in the twelve months from it. */
  'firstDate?': LocalDate,
});
export type ImportOptions = typeof ImportOptions.infer;

const RowIssue = type({
  code: type.enumerated(...ERROR_CODES, ...SKIP_CODES, ...WARNING_CODES),
  'field?': ImportField,
  /** The cell's text, the exceeded limit, or the number of the other row. */
  'value?': 'string',
});
export type RowIssue = typeof RowIssue.infer;

const Contact = type({ customerName: 'string', customerPhone: 'string | null' });

/** A row of the file that books several courts has one for each. */
const ImportRow = type({
  rowNumber: 'number',
  /** The first cell of a grid's booking, such as `14.06!B5`. */
  'cellName?': 'string',
  result: "'new' | 'skipped' | 'error'",
  /** The reason for `skipped`, or else the errors and then the warnings. */
  issues: RowIssue.array(),
  /** The first of `issues`. */
  'issue?': RowIssue,
  'booking?': Contact.merge({
    courtId: 'string',
    startsAt: 'string',
    endsAt: 'string',
    priceTetri: 'number',
    paidTetri: 'number',
  }),
  'customer?': Contact.merge({ creditTetri: 'number' }),
});
export type ImportRow = typeof ImportRow.infer;

const ImportLayout = type({
  tableKind: TableKind,
  sheetNames: 'string[]',
  sheetIndex: 'number',
  omittedSheetNames: 'string[]',
  rowCount: 'number',
  /** Empty for a grid. */
  columns: type({ title: 'string', sample: 'string', field: ImportField.or('null') }).array(),
  /** Required fields that `fields` must give a column. */
  missingFields: ImportField.array(),
  /** A date with two readings, between which `dateOrder` must choose. */
  ambiguousDate: type({ text: 'string', dayFirst: 'string', monthFirst: 'string' }).or('null'),
  /** What the dates with no year may cover. Unless it is empty, `firstDate` must choose. */
  possiblePeriods: type({ firstDate: 'string', lastDate: 'string' }).array(),
  /** The grid has no date, so `firstDate` must give it one. */
  isDateMissing: 'boolean',
  /** The file has ended bookings, and says of no booking whether it was paid. */
  lacksPayments: 'boolean',
  /** The texts that the import does not recognize, by field. */
  unknownValues: {
    court: 'string[]',
    status: 'string[]',
    paid: 'string[]',
    paymentMethod: 'string[]',
    /** The colors and strikethrough that some rows have. `formatStatuses` answers them. */
    format: type.enumerated(...CELL_FORMATS).array(),
  },
});
export type ImportLayout = typeof ImportLayout.infer;

const ImportPreview = ImportLayout.merge({
  courts: type({ id: 'string', name: 'string' }).array(),
  /** Equals `unknownValues.court`. */
  unknownCourts: 'string[]',
  /** Empty until `missingFields` and the questions about dates are resolved. */
  rows: ImportRow.array(),
});
export type ImportPreview = typeof ImportPreview.infer;

export const clubImportRoutes = {
  'POST /clubs/:clubId/import-previews': {
    summary:
      "Reads a CSV or XLSX file of bookings or customers and returns each row's result; stores nothing",
    skipsDryRun: true,
    query: ImportOptions,
    maxUploadBytes: LIMITS.importBytes,
    response: ImportPreview,
  },
  'POST /clubs/:clubId/imports': {
    summary: "Creates all of a file's new bookings or customers, or none if any row has an error",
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
  import_too_many_columns: 413,
  import_too_complex: 413,
  import_missing_columns: 422,
  import_ambiguous_date: 422,
  import_missing_date: 422,
  import_has_errors: 422,
} as const satisfies ErrorTable;
