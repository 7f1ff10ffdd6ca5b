import type { ImportRow, RowIssue } from '../../contract/clubImport.ts';
import type { DeskPaymentMethod } from '../../enums.ts';
import type { CourtSpan } from '../dates.ts';
import { ERROR_CODES, type SKIP_CODES } from './issueCodes.ts';
import type { RowLocation } from './records.ts';

export type ImportedContact = { customerName: string; customerPhone: string | null; note: string };
export type ImportedPayment = { method: DeskPaymentMethod; amountTetri: number };

export type ImportedBooking = CourtSpan &
  ImportedContact & { priceTetri: number; payments: ImportedPayment[]; isNoShow: boolean };
export type ImportedCustomer = ImportedContact & { creditTetri: number };

type RowContent = { booking?: ImportedBooking; customer?: ImportedCustomer };

/** A row that could not be read has no content. */
export type ParsedRow = RowLocation & Pick<ImportRow, 'result' | 'issues'> & RowContent;

const errorCodes = new Set<RowIssue['code']>(ERROR_CODES);

/** Returns a `new` row with `content`, or an `error` row if one of `issues` is an error. */
export function buildRow(
  { rowNumber, cellName }: RowLocation,
  issues: RowIssue[],
  content?: RowContent,
): ParsedRow {
  const errors = issues.filter(({ code }) => errorCodes.has(code));
  return errors.length > 0
    ? { rowNumber, cellName, result: 'error', issues: [...new Set([...errors, ...issues])] }
    : { rowNumber, cellName, result: 'new', issues, ...content };
}

export function skipRow(
  { rowNumber, cellName, booking, customer }: RowLocation & RowContent,
  reason: RowIssue & { code: (typeof SKIP_CODES)[number] },
): ParsedRow {
  return { rowNumber, cellName, result: 'skipped', issues: [reason], booking, customer };
}

export function rejectRow(
  row: ParsedRow,
  error: RowIssue & { code: (typeof ERROR_CODES)[number] },
): ParsedRow {
  return { ...row, result: 'error', issues: [error, ...row.issues] };
}

export function listNewRows<Key extends keyof RowContent>(rows: readonly ParsedRow[], key: Key) {
  return rows.filter(
    (row): row is ParsedRow & Required<Pick<RowContent, Key>> =>
      row.result === 'new' && row[key] !== undefined,
  );
}
