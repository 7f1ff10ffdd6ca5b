import type { RowIssue } from '../../contract/clubImport.ts';
import { hasAmount, sumAmounts } from '../billing/ledger.ts';
import { type ImportField, type ImportMethod, METHOD_COLUMNS, type PaidState } from './fields.ts';
import { parseAmount } from './parseAmount.ts';
import { describeField, describeUnreadableField, type ImportRecord } from './records.ts';
import { hasPaidAmount, type ValueMappings } from './valueMappings.ts';

export type RowPayment = { method: ImportMethod; amountTetri: number };
export type PaymentContext = Readonly<{ mappings: ValueMappings; defaultMethod?: ImportMethod }>;

/** Returns 0 for an empty cell, and also after adding an error to `issues`. */
export function readAmount(record: ImportRecord, field: ImportField, issues: RowIssue[]): number {
  const amountTetri = record[field] ? parseAmount(record[field]) : 0;
  if (typeof amountTetri === 'number') return amountTetri;
  issues.push(
    amountTetri
      ? describeField('ambiguousAmount', record, field)
      : describeUnreadableField(record, field),
  );
  return 0;
}

function readMethod(
  { paymentMethod }: ImportRecord,
  { mappings, defaultMethod }: PaymentContext,
  issues: RowIssue[],
): ImportMethod {
  if (!paymentMethod && !defaultMethod) issues.push({ code: 'noMethod' });
  return mappings.paymentMethod.readValue(paymentMethod, issues) ?? defaultMethod ?? 'cash';
}

/** Reads the columns of each method, or else Paid. `defaultState` applies if Paid is empty. */
export function readPayments(
  record: ImportRecord,
  { priceTetri, defaultState }: { priceTetri: number; defaultState: PaidState },
  context: PaymentContext,
  issues: RowIssue[],
): RowPayment[] {
  const isAmount = hasPaidAmount(record);
  const state =
    context.mappings.paid.readValue(isAmount ? '' : record.paid, issues) ?? defaultState;
  let paidTetri = state === 'unpaid' ? 0 : priceTetri;
  if (isAmount) paidTetri = readAmount(record, 'paid', issues);

  const columnPayments = METHOD_COLUMNS.map(({ field, method }) => ({
    method,
    amountTetri: readAmount(record, field, issues),
  })).filter(hasAmount);
  if (columnPayments.length > 0) {
    if (paidTetri > 0 && paidTetri !== sumAmounts(columnPayments))
      issues.push({ code: 'paymentMismatch' });
    return columnPayments;
  }
  if (state === 'unpaid' && !record.paid && record.paymentMethod)
    issues.push({ code: 'unpaidMethod' });
  if (paidTetri === 0) return [];
  if (record.paid === '1' && paidTetri !== priceTetri) {
    issues.push({ code: 'paidFlag' });
    paidTetri = priceTetri;
  }
  const isMethod = state !== 'paid' && state !== 'unpaid';
  const defaultMethod = isMethod ? state : context.defaultMethod;
  const method = readMethod(record, { mappings: context.mappings, defaultMethod }, issues);
  return [{ method, amountTetri: paidTetri }].filter(hasAmount);
}
