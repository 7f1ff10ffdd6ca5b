import type { RowIssue } from '../../contract/clubImport.ts';
import type { FormatMapping } from './formatMapping.ts';
import {
  buildRow,
  type ImportedContact,
  type ParsedRow,
  rejectRow,
  skipRow,
} from './parsedRows.ts';
import { type PhoneParser, readContact } from './readContact.ts';
import { readAmount } from './readPayments.ts';
import type { ImportRecord } from './records.ts';
import { TOTAL_PATTERN } from './vocabulary.ts';

export function buildNameKey({ customerName }: ImportedContact): string {
  return `name:${customerName.toLowerCase()}`;
}

/** Identifies a customer within a file and between imports: by the number, or else by the name. */
export function buildCustomerKey(contact: ImportedContact): string {
  return contact.customerPhone ?? buildNameKey(contact);
}

function readCustomer(
  record: ImportRecord,
  formatMapping: FormatMapping,
  parsePhone: PhoneParser,
): ParsedRow {
  const { customerName, phone } = record;
  const issues: RowIssue[] = [];
  const creditTetri = readAmount(record, 'credit', issues);
  const hasCredit = creditTetri > 0 || issues.length > 0;
  // The customer list omits a record with neither a number nor credit.
  if (!phone && (!hasCredit || !customerName || TOTAL_PATTERN.test(customerName)))
    return skipRow(record, { code: 'notCustomer' });
  if (formatMapping.readStatus(record, issues) === 'cancelled')
    return skipRow(record, { code: 'cancelled' });
  const customer = { ...readContact(record, parsePhone, issues), creditTetri };
  return buildRow(record, issues, { customer });
}

/** A customer's second row with credit is an error: it may repeat the balance or add to it. */
export function readCustomers(
  records: readonly ImportRecord[],
  formatMapping: FormatMapping,
  parsePhone: PhoneParser,
): ParsedRow[] {
  const rowNumberByKey = new Map<string, string>();
  return records.map((record) => {
    const row = readCustomer(record, formatMapping, parsePhone);
    if (!row.customer) return row;
    const key = buildCustomerKey(row.customer);
    const value = rowNumberByKey.get(key);
    if (!value) {
      rowNumberByKey.set(key, String(row.rowNumber));
      return row;
    }
    return row.customer.creditTetri > 0
      ? rejectRow(row, { code: 'repeatedCustomer', value })
      : skipRow(row, { code: 'repeatedRow', value });
  });
}
