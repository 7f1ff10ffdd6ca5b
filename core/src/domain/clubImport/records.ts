import type { RowIssue } from '../../contract/clubImport.ts';
import { LIMITS } from '../../limits.ts';
import { COLUMN_FIELDS, type ImportField, type RowFormats } from './fields.ts';
import { parseTime } from './parseTime.ts';
import { TOTAL_PATTERN } from './vocabulary.ts';

/** `cellName`, such as `14.06!B5`, is set for a grid. */
export type RowLocation = Readonly<{ rowNumber: number; cellName?: string }>;

/** A row of a list or a booking of a grid: the text of each field, empty where there is none. */
export type ImportRecord = Record<ImportField, string> &
  RowLocation & { warnings?: RowIssue[]; formats?: RowFormats };

export const EMPTY_FIELDS = Object.fromEntries(COLUMN_FIELDS.map((field) => [field, ''])) as Record<
  ImportField,
  string
>;

/** False for a subtitle or a total. A customer's row with a mistyped start is still a slot's. */
export function isSlotRecord({ date, startTime, court, customerName }: ImportRecord): boolean {
  if (parseTime(startTime) !== undefined) return true;
  const isTotal = [date, startTime, court, customerName].some((text) => TOTAL_PATTERN.test(text));
  return customerName !== '' && !isTotal;
}

export function hasCustomer({ customerName, phone }: ImportRecord): boolean {
  return Boolean(customerName || phone);
}

export function describeField(
  code: RowIssue['code'],
  record: ImportRecord,
  field: ImportField,
): RowIssue {
  return { code, field, value: record[field].slice(0, LIMITS.nameLength) };
}

export function describeUnreadableField(record: ImportRecord, field: ImportField): RowIssue {
  return describeField(record[field] ? 'invalid' : 'missing', record, field);
}
