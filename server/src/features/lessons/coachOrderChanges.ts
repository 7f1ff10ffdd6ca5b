// What a coach records about a lesson or an enrollment. Each takes the locked order.
import type { CashPayment } from '@padel/core/contract/lessons.ts';
import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { isReversible } from '../ledger/transfers.ts';
import { setNoShow } from '../orders/cancelOrder.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { correctTransfer, type PayeeActor, takePayment } from '../orders/payeeActions.ts';

/** Records the amount due as cash that the coach has taken, or reverses the cash that they recorded. */
export async function setCoachCash(
  transaction: Transaction,
  order: OrderRow,
  coach: PayeeActor,
  { isPaidInCash, expectedAmountTetri }: CashPayment,
): Promise<void> {
  const { entries } = await getLedger(transaction.db, order.id);
  const ownPayments = entries.filter(
    ({ kind, receivedBy, transferId }) =>
      kind === 'payment' && receivedBy === 'coach' && isReversible(entries, transferId),
  );
  if (!isPaidInCash) {
    for (const { transferId } of ownPayments)
      await correctTransfer(transaction, order, coach, { transferId });
  } else if (order.status === 'confirmed' && order.dueTetri > 0) {
    const { dueTetri } = order;
    if (dueTetri !== (expectedAmountTetri ?? dueTetri))
      throw new ApiError('amount_due_changed', { dueTetri });
    await takePayment(transaction, order, coach, { amountTetri: dueTetri, method: 'cash' });
  } else if (ownPayments.length === 0) throw new ApiError('lesson_not_payable');
}

export async function setStudentNoShow(
  transaction: Transaction,
  order: OrderRow,
  { actorId }: PayeeActor,
  isNoShow: boolean,
): Promise<void> {
  if (order.isNoShow === isNoShow) return;
  await setNoShow(transaction, order, isNoShow, actorId);
  const { feeTetri, dueTetri } = computeBalance(await getLedger(transaction.db, order.id));
  if (feeTetri > 0) transaction.recordEffect({ type: 'paymentKept', params: { feeTetri } });
  if (dueTetri > 0) transaction.recordEffect({ type: 'amountDue', params: { dueTetri } });
  await notifyCustomer(transaction, order, {
    type: isNoShow ? 'lessons.markedNoShow' : 'lessons.noShowRemoved',
    actorId,
    params: { balanceTetri: dueTetri },
  });
}
