import type { ImportRow, RowIssue } from '../../contract/clubImport.ts';
import type { DeskPaymentMethod } from '../../enums.ts';
import { LIMITS } from '../../limits.ts';
import { addDays, toEpochInterval, type TimeSpan } from '../dates.ts';
import { computePrice, type PriceLayer } from '../pricing.ts';
import { getBusinessDate, resolvePriceRules, type Schedule } from '../schedule.ts';
import type { DateOrder } from './fields.ts';
import { parseAmount } from './parseAmount.ts';
import { parseDate } from './parseDate.ts';
import { parseTime } from './parseTime.ts';
import type { ImportRecord } from './readRecord.ts';
import { describeUnreadableField, readTimeSpan } from './readTimeSpan.ts';
import {
  CANCELLED_PATTERN,
  NO_SHOW_PATTERN,
  PAID_PATTERN,
  parsePaymentMethod,
  UNPAID_PATTERN,
  YES_PATTERN,
} from './vocabulary.ts';

export type ImportCourt = Readonly<{ id: string; name: string; priceLayers: PriceLayer[] }>;
export type ImportClub = Schedule & Readonly<{ courts: readonly ImportCourt[] }>;
export type PhoneParser = (text: string) => string | undefined;

type Payment = { priceTetri: number; paidTetri: number; deskPaymentMethod: DeskPaymentMethod };

export type ImportedBooking = TimeSpan &
  Payment & {
    courtId: string;
    customerName: string;
    customerPhone: string | null;
    isNoShow: boolean;
    note: string;
  };

/** The `issue` of a `new` row is a warning. A row that could not be read has no `booking`. */
export type ParsedRow = Pick<ImportRow, 'rowNumber' | 'result' | 'issue'> & {
  booking?: ImportedBooking;
};

/** Excel's plain CSV replaces each letter outside its code page, such as a Georgian one, with `?`. */
const UNENCODED_NAME = /^\?{3}\P{L}*$/u;

function readAmount(record: ImportRecord, field: 'price' | 'paid'): number | RowIssue {
  const amountTetri = parseAmount(record[field]);
  if (amountTetri === 'ambiguous') return { code: 'ambiguousAmount', field, value: record[field] };
  return amountTetri ?? describeUnreadableField(record, field);
}

function readPaidAmount(record: ImportRecord, priceTetri: number): number | RowIssue {
  const { paid, status } = record;
  if (PAID_PATTERN.test(paid || status) || YES_PATTERN.test(paid)) return priceTetri;
  return !paid || UNPAID_PATTERN.test(paid) ? 0 : readAmount(record, 'paid');
}

function readPayment(record: ImportRecord, defaultPriceTetri: number): Payment | RowIssue {
  const priceTetri = record.price ? readAmount(record, 'price') : defaultPriceTetri;
  if (typeof priceTetri !== 'number') return priceTetri;
  const paidTetri = readPaidAmount(record, priceTetri);
  if (typeof paidTetri !== 'number') return paidTetri;
  const deskPaymentMethod =
    paidTetri > 0 && record.paymentMethod ? parsePaymentMethod(record.paymentMethod) : 'cash';
  return deskPaymentMethod
    ? { priceTetri, paidTetri, deskPaymentMethod }
    : describeUnreadableField(record, 'paymentMethod');
}

/** `court` is undefined if the court of `record` matches none of the club's. */
export function readBooking(
  record: ImportRecord,
  court: ImportCourt | undefined,
  {
    club,
    dateOrder,
    parsePhone,
  }: { club: ImportClub; dateOrder: DateOrder; parsePhone: PhoneParser },
): ParsedRow {
  const { rowNumber, customerName } = record;
  const rejectRow = (issue: RowIssue): ParsedRow => ({ rowNumber, result: 'error', issue });
  if (CANCELLED_PATTERN.test(record.status))
    return { rowNumber, result: 'skipped', issue: { code: 'cancelled' } };
  // A subtitle or a total has no start, and never both a court and a customer.
  if (parseTime(record.startTime) === undefined && !((court || record.court) && customerName))
    return { rowNumber, result: 'skipped', issue: { code: 'notBooking' } };

  const span = readTimeSpan(record, dateOrder, club.timeZone);
  if ('code' in span) return rejectRow(span);
  if (!court && record.court) return rejectRow({ code: 'unknownCourt', value: record.court });
  if (!court) return rejectRow({ code: 'missing', field: 'court' });
  if (!customerName || UNENCODED_NAME.test(customerName))
    return rejectRow(describeUnreadableField(record, 'customerName'));
  if (customerName.length > LIMITS.nameLength)
    return rejectRow({ code: 'tooLong', field: 'customerName', value: `${LIMITS.nameLength}` });

  const customerPhone = (record.phone && parsePhone(record.phone)) || null;
  const invalidPhone = customerPhone ? '' : record.phone;
  const note = [record.note, invalidPhone].filter(Boolean).join('\n');
  if (note.length > LIMITS.freeTextLength)
    return rejectRow({ code: 'tooLong', field: 'note', value: `${LIMITS.freeTextLength}` });

  const businessDate = getBusinessDate(club, span.startsAt);
  const defaultPriceTetri = record.price
    ? 0
    : computePrice(resolvePriceRules(club, court.priceLayers, businessDate), toEpochInterval(span));
  const payment = readPayment(record, defaultPriceTetri ?? 0);
  if ('code' in payment) return rejectRow(payment);

  const isNoShow = NO_SHOW_PATTERN.test(record.status);
  // A club may write either date for the night between them.
  const isPreviousNight = addDays(businessDate, 1) === parseDate(record.date, dateOrder);
  return {
    rowNumber,
    result: 'new',
    booking: {
      ...span,
      ...payment,
      courtId: court.id,
      customerName,
      customerPhone,
      isNoShow,
      note,
    },
    ...(invalidPhone && { issue: { code: 'invalidPhone', value: invalidPhone } }),
    ...(defaultPriceTetri === undefined && { issue: { code: 'noPrice' } }),
    ...(isPreviousNight && { issue: { code: 'afterMidnight', value: businessDate } }),
  };
}
