import type { RowIssue } from '../../contract/clubImport.ts';
import { sumAmounts } from '../billing/ledger.ts';
import { type TimeSpan, toEpochInterval } from '../dates.ts';
import { computePrice } from '../pricing.ts';
import { allocatePayments } from './allocatePayments.ts';
import type { ImportCourt } from './courtNames.ts';
import { IGNORED_COURT, type PaidState } from './fields.ts';
import { buildRow, type ParsedRow, skipRow } from './parsedRows.ts';
import { type PhoneParser, readContact } from './readContact.ts';
import { type PaymentContext, readAmount, readPayments } from './readPayments.ts';
import { readTimeSpan, type TimeContext } from './readTimeSpan.ts';
import { hasCustomer, type ImportRecord, isSlotRecord } from './records.ts';
import { hasPaidAmount } from './valueMappings.ts';

type BookingContext = PaymentContext &
  TimeContext &
  Readonly<{
    now: Date;
    hasPriceColumn: boolean;
    pastPaidState: PaidState;
    parsePhone: PhoneParser;
  }>;

/** Returns the price of each of `courts`: an equal share of the row's price, or else its list price. */
function readPrices(
  record: ImportRecord,
  { courts, span }: { courts: readonly ImportCourt[]; span: TimeSpan | undefined },
  { resolveDay, hasPriceColumn }: BookingContext,
  issues: RowIssue[],
): number[] {
  if (record.price || !span) {
    const totalTetri = readAmount(record, 'price', issues);
    if (totalTetri > 0 && courts.length > 1) issues.push({ code: 'sharedPrice' });
    return courts.map((_, index) => Math.floor((totalTetri + index) / courts.length));
  }
  const { getPriceRules } = resolveDay(span.startsAt);
  const listPrices = courts.map((court) =>
    computePrice(getPriceRules(court), toEpochInterval(span)),
  );
  if (listPrices.includes(undefined)) issues.push({ code: 'noPrice' });
  // XLSX also gives an empty cell for a formula that failed. An amount paid may be the whole price.
  else if (hasPriceColumn || hasPaidAmount(record)) issues.push({ code: 'listPrice' });
  return listPrices.map((priceTetri) => priceTetri ?? 0);
}

/** Returns a row for each court that `record` books, or one row that says why it books none. */
export function readBookings(record: ImportRecord, context: BookingContext): ParsedRow[] {
  if (!isSlotRecord(record)) return [skipRow(record, { code: 'notBooking' })];
  const { mappings } = context;
  const issues = [...(record.warnings ?? [])];

  const textStatus = mappings.status.readValue(record.status, issues);
  const status = mappings.format.readStatus(record, issues, textStatus);
  if (status === 'cancelled') return [skipRow(record, { code: 'cancelled' })];

  const courtValues = mappings
    .listCourtLabels(record.court)
    .map((label) => mappings.court.readValue(label, issues));
  if (courtValues.every((value) => value === IGNORED_COURT))
    return [skipRow(record, { code: 'ignoredCourt' })];
  const courts = [...new Set(courtValues)].filter((value) => typeof value === 'object');
  if (!record.court && courts.length === 0) issues.push({ code: 'missing', field: 'court' });

  const span = readTimeSpan(record, context, issues);
  const prices = readPrices(record, { courts, span }, context, issues);
  const priceTetri = prices.reduce((totalTetri, amountTetri) => totalTetri + amountTetri, 0);
  const hasEnded = span !== undefined && span.endsAt <= context.now;
  const assumedState =
    hasCustomer(record) && hasEnded && status !== 'noShow' ? context.pastPaidState : 'unpaid';
  const defaultState = status === 'paid' ? status : assumedState;
  const payments = readPayments(record, { priceTetri, defaultState }, context, issues);
  if (!hasCustomer(record) && !status && payments.length === 0)
    return [skipRow(record, { code: 'freeSlot' })];

  const contact = readContact(record, context.parsePhone, issues);
  if (!span || courts.length === 0) return [buildRow(record, issues)];

  const isNoShow = status === 'noShow';
  if (isNoShow && span.startsAt > context.now) issues.push({ code: 'futureNoShow' });
  if (sumAmounts(payments) > priceTetri) issues.push({ code: 'overpaid' });
  if (payments.some(({ method }) => method === 'credit')) issues.push({ code: 'paidByCredit' });
  const row = buildRow(record, issues);
  if (row.result === 'error') return [row];

  const shares = courts.map(({ id }, index) => ({ courtId: id, priceTetri: prices[index] ?? 0 }));
  return allocatePayments(shares, payments).map((share) => ({
    ...row,
    booking: { ...share, ...span, ...contact, isNoShow },
  }));
}
