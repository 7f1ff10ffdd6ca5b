import type { RowIssue } from '../../contract/clubImport.ts';
import { LIMITS } from '../../limits.ts';
import type { ImportedContact } from './parsedRows.ts';
import { describeField, describeUnreadableField, type ImportRecord } from './records.ts';

/** Returns `text` in E.164, or `undefined` if it is not a valid number. */
export type PhoneParser = (text: string) => string | undefined;

/** Excel's plain CSV replaces each letter outside its code page, such as a Georgian one, with `?`. */
const UNENCODED_NAME = /^\?{3}\P{L}*$/u;
/** In a grid, an arrow or a ditto mark may continue the booking above it. */
const SYMBOLS_ONLY = /^[^\p{L}\d]*$/u;
/** A number cell loses its plus sign. A leading 8 may be a trunk prefix instead of a country code. */
const UNSIGNED_PHONE = /^[1-79]\d{10,14}$/;
const PHONE_SEPARATOR = /[,;/]|(?<=\d{9})\s/;

function readPhone(text: string, parsePhone: PhoneParser): string | undefined {
  const digits = text.replace(/[ ()-]/g, '');
  return parsePhone(text) ?? (UNSIGNED_PHONE.test(digits) ? parsePhone(`+${digits}`) : undefined);
}

export function readContact(
  record: ImportRecord,
  parsePhone: PhoneParser,
  issues: RowIssue[],
): ImportedContact {
  const { customerName, cellName, phone } = record;
  if (!customerName || (cellName ? SYMBOLS_ONLY : UNENCODED_NAME).test(customerName))
    issues.push(describeUnreadableField(record, 'customerName'));
  if (customerName.length > LIMITS.nameLength)
    issues.push({ code: 'tooLong', field: 'customerName', value: `${LIMITS.nameLength}` });

  const [firstPhone] = phone.split(PHONE_SEPARATOR);
  const customerPhone = (firstPhone && readPhone(firstPhone, parsePhone)) || null;
  if (phone && !customerPhone) issues.push(describeField('invalidPhone', record, 'phone'));
  // The note keeps a cell that has a second number or a remark.
  const isOnlyPhone = customerPhone && firstPhone === phone && !/\p{L}/u.test(phone);
  const note = [record.note, isOnlyPhone ? '' : phone].filter(Boolean).join('\n');
  if (note.length > LIMITS.freeTextLength)
    issues.push({ code: 'tooLong', field: 'note', value: `${LIMITS.freeTextLength}` });
  return { customerName, customerPhone, note };
}
