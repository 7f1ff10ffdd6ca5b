import { randomUUID } from 'node:crypto';
import type { DeskAmount } from '@padel/core/contract/orders.ts';
import {
  computeBalance,
  type Ledger,
  negateAmounts,
  type Payee,
  type PaymentSource,
  returnsAutomatically,
  sumAmounts,
} from '@padel/core/domain/billing/ledger.ts';
import {
  allocatePayment,
  allocateReplacement,
  computeCreditPayable,
  isCustomerMoney,
  type PlannedReturn,
  planReturns,
  takeAmount,
} from '@padel/core/domain/billing/payments.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import type { AutomaticReturns } from '../../orderHandlers.ts';
import { startRefund } from '../payments/refunds.ts';
import { lockPayingCustomers } from './creditMovements.ts';
import { getLedger, type StoredEntry } from './readLedger.ts';
import { addEntries, type LedgerOrder, type NewEntry, reduceWriteOff } from './writeLedger.ts';

// The movements of a locked order's money.

/** Refuses a payment in person of more than `dueTetri`. */
export function assertWithinAmountDue(amountTetri: number, dueTetri: number): void {
  const maxTetri = Math.max(0, dueTetri);
  if (amountTetri > maxTetri)
    throw new ApiError('desk_payment_exceeds_due', { field: 'amountTetri', maxTetri });
}

/** Records a payment, and returns the return that would undo it. */
export async function recordPayment(
  transaction: Transaction,
  order: LedgerOrder,
  payment: PaymentSource & Pick<NewEntry, 'amountTetri' | 'creditCustomerId'>,
  actorId: string,
): Promise<PlannedReturn> {
  const ledger = await getLedger(transaction.db, order.id);
  const maxTetri = computeCreditPayable(ledger);
  if (payment.method === 'credit' && isCustomerMoney(payment) && payment.amountTetri > maxTetri)
    throw new ApiError('credit_exceeds_club_charges', { field: 'amountTetri', maxTetri });
  const parts = allocatePayment(ledger, payment.amountTetri);
  const transfer = { ...payment, kind: 'payment', transferId: payment.paymentId } as const;
  await addEntries(
    transaction,
    order,
    parts.map((part) => ({ ...transfer, ...part })),
    actorId,
  );
  return { ...payment, parts };
}

/** Records the first `amountTetri` of a return's parts. A return to a card also starts its refund. */
export async function recordReturn(
  transaction: Transaction,
  order: LedgerOrder,
  { parts, ...plannedReturn }: PlannedReturn,
  actorId: string | null,
): Promise<void> {
  const refundId =
    plannedReturn.method === 'card' ? await startRefund(transaction, plannedReturn) : null;
  const transfer = {
    ...plannedReturn,
    kind: 'return',
    transferId: randomUUID(),
    refundId,
  } as const;
  const returnedParts = negateAmounts(takeAmount(parts, plannedReturn.amountTetri));
  await addEntries(
    transaction,
    order,
    returnedParts.map((part) => ({ ...transfer, ...part })),
    actorId,
  );
}

/** Records those of `returns` that go to a card or to credit. */
export async function recordAutomaticReturns(
  transaction: Transaction,
  order: LedgerOrder,
  returns: readonly PlannedReturn[],
  actorId: string | null,
): Promise<AutomaticReturns> {
  const refundTetri = sumAmounts(returns.filter(({ method }) => method === 'card'));
  const creditReturnTetri = sumAmounts(returns.filter(({ method }) => method === 'credit'));
  if (creditReturnTetri > 0) await lockPayingCustomers(transaction, order.id);
  for (const plannedReturn of returns.filter(({ method }) => returnsAutomatically(method)))
    await recordReturn(transaction, order, plannedReturn, actorId);
  return { refundTetri, creditReturnTetri };
}

/** Returns the part of the customer's overpayment that came by card or from credit. */
export async function refundOverpayment(
  transaction: Transaction,
  order: LedgerOrder,
  actorId: string | null,
): Promise<AutomaticReturns> {
  const returns = planReturns(await getLedger(transaction.db, order.id)).filter(isCustomerMoney);
  return recordAutomaticReturns(transaction, order, returns, actorId);
}

function isRecordedInPerson({ kind, method, payerId }: StoredEntry): boolean {
  if (kind === 'payment') return method !== 'card' && payerId === null;
  return kind === 'return' && !returnsAutomatically(method);
}

/** A transfer in person is reversed once, and a payment only while none of it has been returned. */
export function isReversible(entries: readonly StoredEntry[], transferId: string): boolean {
  const transferEntries = entries.filter((entry) => entry.transferId === transferId);
  const paymentEntries = entries.filter(({ paymentId }) => paymentId === transferId);
  return (
    transferEntries.every(isRecordedInPerson) &&
    entries.every(({ reversedTransferId }) => reversedTransferId !== transferId) &&
    sumAmounts(paymentEntries) >= sumAmounts(transferEntries)
  );
}

/** Joins the entries of each transfer, which has one per payee. */
export function listTransfers(entries: readonly StoredEntry[]) {
  const entriesByTransferId = Map.groupBy(entries, ({ transferId }) => transferId);
  return [...entriesByTransferId].flatMap(([id, transferEntries]) =>
    transferEntries.slice(0, 1).map((entry) => ({
      ...entry,
      id,
      amountTetri: sumAmounts(transferEntries),
      isReversible: isReversible(entries, id),
    })),
  );
}

export type TransferCorrection = Readonly<{
  transferId: string;
  reason?: string;
  /** The payment that was really made. */
  replacement?: DeskAmount;
}>;

function planReplacement(
  ledger: Ledger,
  paymentEntries: readonly StoredEntry[],
  { amountTetri, method }: DeskAmount,
): NewEntry[] {
  const [payment] = paymentEntries;
  if (payment?.kind !== 'payment')
    throw createValidationError('replacement', 'must be absent unless transferId is a payment');
  const { kind, payerId, shareId, receivedBy, isImported } = payment;
  const dueTetri = shareId ? 0 : Math.max(0, computeBalance(ledger).dueTetri);
  assertWithinAmountDue(amountTetri, sumAmounts(paymentEntries) + dueTetri);
  const paymentId = randomUUID();
  const transfer = { kind, payerId, shareId, receivedBy, method, paymentId, transferId: paymentId };
  return allocateReplacement(ledger, paymentEntries, amountTetri).map((part) => ({
    ...transfer,
    ...part,
    isImported,
  }));
}

/** Reverses a transfer that `receivedBy` recorded. One that is already reversed is left unchanged. */
export async function reverseTransfer(
  transaction: Transaction,
  order: LedgerOrder,
  { transferId, receivedBy, reason, replacement }: TransferCorrection & { receivedBy: Payee },
  actorId: string,
): Promise<void> {
  const ledger = await getLedger(transaction.db, order.id);
  const { entries } = ledger;
  const transferEntries = entries.filter(
    (entry) => entry.transferId === transferId && entry.receivedBy === receivedBy,
  );
  if (transferEntries.length === 0) throw createNotFoundError('transferId');
  if (entries.some(({ reversedTransferId }) => reversedTransferId === transferId)) {
    // A success would say that `replacement` is recorded. A retry is recognized by its key instead.
    if (replacement) throw new ApiError('transfer_already_reversed');
    return;
  }
  if (!isReversible(entries, transferId)) throw new ApiError('transfer_not_reversible');
  const reversal = {
    kind: 'reversal',
    transferId: randomUUID(),
    reversedTransferId: transferId,
    reason,
    occurredAt: transaction.now,
  } as const;
  const newEntries = [
    ...negateAmounts(transferEntries).map((entry) => ({ ...entry, ...reversal })),
    ...(replacement ? planReplacement(ledger, transferEntries, replacement) : []),
  ];
  await addEntries(transaction, order, newEntries, actorId);
  await reduceWriteOff(transaction, order, actorId);
}
