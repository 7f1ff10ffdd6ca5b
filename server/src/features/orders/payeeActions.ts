import { randomUUID } from 'node:crypto';
import type { DeskAmount, DeskPayment } from '@padel/core/contract/orders.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import { planFeeReductions } from '@padel/core/domain/billing/fees.ts';
import { computeBalance, type Payee, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import {
  computeCustomerDue,
  isCustomerMoney,
  planReturns,
  takeAmount,
} from '@padel/core/domain/billing/payments.ts';
import { sumReturnsByRoute } from '@padel/core/i18n/cancellations.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { SessionUser, Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { getLedger } from '../ledger/readLedger.ts';
import {
  assertWithinAmountDue,
  recordPayment,
  recordReturn,
  refundOverpayment,
  reverseTransfer,
  type TransferCorrection,
} from '../ledger/transfers.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { lockActingUser } from '../users/locks.ts';
import { cancelOrderIfExpired } from './cancelOrder.ts';
import { getOrder } from './getOrder.ts';
import { announceCreditChange, notifyCustomer } from './notifyCustomer.ts';
import { logReduction } from './orderEvents.ts';
import { getOrderRow, isPayableTo, lockOrder, publishOrderUpdate } from './orderRows.ts';
import { takeShare } from './shares/sharePayments.ts';
import { announceShareReturns, notifyAboutShare, refundShares } from './shares/shareReturns.ts';

// What the club's staff and the coach do with an order's money. The same rules apply to both.

/** A staff member who acts for the club, or the coach. */
export type PayeeActor = Readonly<{ payee: Payee; actorId: string }>;

export async function takePayment(
  transaction: Transaction,
  order: OrderRow,
  { payee, actorId }: PayeeActor,
  { amountTetri, method }: DeskPayment,
): Promise<void> {
  if (order.status === 'held') throw new ApiError('order_awaits_card_payment');
  assertWithinAmountDue(amountTetri, order.dueTetri);
  const payment = {
    paymentId: randomUUID(),
    payerId: null,
    creditCustomerId: order.customerId,
    receivedBy: payee,
    amountTetri,
    method,
  };
  await recordPayment(transaction, order, payment, actorId);
  if (method === 'credit')
    await announceCreditChange(transaction, order, 'bookings.creditSpent', actorId);
}

/** Takes the shares of `occupantIds` from the amount, and the rest as the customer's payment. */
export async function takeSharedPayment(
  transaction: Transaction,
  order: OrderRow,
  actor: PayeeActor,
  { occupantIds = [], method, amountTetri }: DeskPayment & { occupantIds?: readonly string[] },
): Promise<void> {
  let sharesTetri = 0;
  for (const occupantId of new Set(occupantIds)) {
    if (method === 'credit')
      throw createValidationError('occupantIds', 'must be empty if method is credit');
    sharesTetri += await takeShare(transaction, order.id, { occupantId, method }, actor.actorId);
  }
  if (amountTetri < sharesTetri)
    throw new ApiError('amount_due_changed', { dueTetri: sharesTetri });
  if (amountTetri === sharesTetri) return;
  const currentOrder = sharesTetri > 0 ? await getOrderRow(transaction.db, order.id) : order;
  await takePayment(transaction, currentOrder, actor, {
    method,
    amountTetri: amountTetri - sharesTetri,
  });
}

/** Without `shareId`, it takes the returns of every payer. */
export async function returnOverpayment(
  transaction: Transaction,
  order: OrderRow,
  { payee, actorId }: PayeeActor,
  { amountTetri, method, shareId }: DeskAmount & { shareId?: string },
): Promise<void> {
  const ownReturns = planReturns(await getLedger(transaction.db, order.id)).filter(
    (plannedReturn) =>
      plannedReturn.receivedBy === payee &&
      plannedReturn.method === method &&
      (!shareId || plannedReturn.shareId === shareId),
  );
  const maxTetri = sumAmounts(ownReturns);
  if (amountTetri > maxTetri)
    throw new ApiError('return_exceeds_overpayment', { field: 'amountTetri', maxTetri });
  for (const plannedReturn of takeAmount(ownReturns, amountTetri))
    await recordReturn(transaction, order, plannedReturn, actorId);
}

/** Reverses a mistaken transfer. A fee that only kept what was paid falls with the payment. */
export async function correctTransfer(
  transaction: Transaction,
  order: OrderRow,
  { payee, actorId }: PayeeActor,
  correction: TransferCorrection,
): Promise<void> {
  await reverseTransfer(transaction, order, { ...correction, receivedBy: payee }, actorId);
  const ledger = await getLedger(transaction.db, order.id);
  const entry = ledger.entries.find(({ transferId }) => transferId === correction.transferId);
  const holder = ledger.shares.find(({ id }) => id === entry?.shareId);
  const message = { type: 'bookings.paymentCorrected', actorId } as const;
  await notifyCustomer(transaction, order, { ...message, subject: `payments:${order.id}` });
  if (holder) await notifyAboutShare(transaction, order, holder, message);
  if (order.chargesLateCancellations) return;
  const feeKind = order.status === 'cancelled' ? 'cancellation_fee' : 'no_show_fee';
  await addCharges(transaction, order, planFeeReductions(ledger, feeKind), actorId);
}

export async function waiveFee(
  transaction: Transaction,
  order: OrderRow,
  { payee, actorId }: PayeeActor,
): Promise<void> {
  const { feeTetri } = computeBalance(await getLedger(transaction.db, order.id), payee);
  if (feeTetri === 0) return;
  await addCharges(
    transaction,
    order,
    [{ kind: 'waiver', payee, amountTetri: -feeTetri }],
    actorId,
  );
  logReduction(transaction, order, actorId, { action: 'feeWaived', reductionTetri: feeTetri });
  const ledger = await getLedger(transaction.db, order.id);
  for (const params of sumReturnsByRoute(planReturns(ledger).filter(isCustomerMoney)))
    transaction.recordEffect({ type: 'moneyReturned', params });
  const { refundTetri, creditReturnTetri } = await refundOverpayment(transaction, order, actorId);
  if (order.status !== 'cancelled')
    await announceShareReturns(transaction, order, await refundShares(transaction, order, actorId));
  const balanceTetri = computeCustomerDue(ledger) + refundTetri + creditReturnTetri;
  await notifyCustomer(transaction, order, {
    type: refundTetri > 0 ? 'bookings.feeWaivedWithRefund' : 'bookings.feeWaived',
    actorId,
    params: { feeTetri, refundTetri, creditReturnTetri, balanceTetri },
  });
}

type OrderRequest = Readonly<{
  context: Context;
  user: SessionUser;
  params: { orderId: string };
  idempotency?: IdempotentRequest;
}>;
type OrderChange<Input> = (
  transaction: Transaction,
  order: OrderRow,
  actor: PayeeActor,
  input: Input,
) => Promise<void>;

/** Runs `applyChange` under the order's lock: for the club of `staff` if given, or else for the calling coach. */
export async function changeOrder<Input>(
  { context, user, params: { orderId }, idempotency }: OrderRequest,
  staff: Staff | null,
  applyChange: OrderChange<Input>,
  input: Input,
): Promise<Order> {
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    await (staff ? beginStaffWrite(transaction, staff) : lockActingUser(transaction, user.id));
    const payee = staff ? 'club' : 'coach';
    const isVisible = isPayableTo(payee, staff?.clubId ?? user.id);
    await cancelOrderIfExpired(transaction, await lockOrder(transaction, orderId, isVisible));
    const order = await getOrderRow(transaction.db, orderId);
    await applyChange(transaction, order, { payee, actorId: user.id }, input);
    publishOrderUpdate(transaction, order);
  });
  return getOrder(context, user, orderId);
}
