import { DESK_PAYMENT_METHODS } from '../../enums.ts';

/** A booking per row; courts as columns and times as rows; a customer per row. */
export const TABLE_KINDS = ['list', 'grid', 'customers'] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

/** Credit was paid for earlier, so its amount lowers the price instead of becoming a payment. */
export const IMPORT_METHODS = [...DESK_PAYMENT_METHODS, 'credit'] as const;
export type ImportMethod = (typeof IMPORT_METHODS)[number];

/** The columns that hold the amount paid by one method. */
export const METHOD_COLUMNS = [
  { field: 'paidCash', method: 'cash' },
  { field: 'paidTerminal', method: 'terminal' },
  { field: 'paidTransfer', method: 'transfer' },
  { field: 'paidCard', method: 'terminal' },
  { field: 'paidCredit', method: 'credit' },
] as const;

export const PAID_FIELDS = ['paid', ...METHOD_COLUMNS.map(({ field }) => field)] as const;
export const AMOUNT_FIELDS: readonly (ImportField | null)[] = ['price', 'credit', ...PAID_FIELDS];

const TEMPLATE_FIELDS = [
  'date',
  'startTime',
  'endTime',
  'court',
  'customerName',
  'phone',
  'price',
  'paid',
  'paymentMethod',
  'status',
  'note',
] as const;
export const BOOKING_FIELDS = [
  ...TEMPLATE_FIELDS,
  'duration',
  'lastName',
  ...METHOD_COLUMNS.map(({ field }) => field),
] as const;
export const CUSTOMER_FIELDS = ['customerName', 'lastName', 'phone', 'credit', 'note'] as const;
export const COLUMN_FIELDS = [...BOOKING_FIELDS, 'credit'] as const;
export type ImportField = (typeof COLUMN_FIELDS)[number];

export const IMPORT_STATUSES = ['confirmed', 'paid', 'noShow', 'cancelled'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

/** The meanings of a word in the Paid column. A method means paid in full by that method. */
export const PAID_STATES = ['paid', 'unpaid', ...IMPORT_METHODS] as const;
export type PaidState = (typeof PAID_STATES)[number];

/** Replaces a court's id in `courtIds`, for a name whose rows are not imported. */
export const IGNORED_COURT = 'ignored';

/** The fields whose unknown values the manager maps, each with the option that holds the answers. */
export const MAPPED_FIELDS = [
  { field: 'court', option: 'courtIds' },
  { field: 'status', option: 'statuses' },
  { field: 'paid', option: 'paidStates' },
  { field: 'paymentMethod', option: 'paymentMethods' },
  { field: 'format', option: 'formatStatuses' },
] as const;
export type MappedField = (typeof MAPPED_FIELDS)[number]['field'];

const COLOR_NAMES = ['red', 'orange', 'yellow', 'green', 'blue', 'purple', 'grey'] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

/** A part of a cell's formatting that may stand for a status. */
export type CellFormat = 'strikethrough' | `${'fill' | 'font'}.${ColorName}`;
export const CELL_FORMATS: readonly CellFormat[] = [
  'strikethrough',
  ...COLOR_NAMES.flatMap((name) => [`fill.${name}`, `font.${name}`] as const),
];

/** By column index. A cell without formats has no entry. */
export type RowFormats = readonly (readonly CellFormat[] | undefined)[];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A row that is not blank. `rowNumber` counts from 1 and includes blank rows, as a spreadsheet does. */
export type SheetRow = Readonly<{ rowNumber: number; cells: readonly string[] }>;
export type CellPosition = Readonly<{ rowNumber: number; columnIndex: number }>;
export type CellRange = Readonly<{ first: CellPosition; last: CellPosition }>;

export type Sheet = Readonly<{
  name: string;
  rows: readonly SheetRow[];
  isHidden?: boolean;
  /** In `rows`, only the first cell of each range has its text. */
  mergedRanges?: readonly CellRange[];
  /** Every cell of a merged range has the formats of its first. */
  formatsByRowNumber?: ReadonlyMap<number, RowFormats>;
}>;
