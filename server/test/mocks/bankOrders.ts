// The state of one order at the mock bank.
import { randomUUID } from 'node:crypto';

const toTetri = (amountLari) => Math.round(amountLari * 100);
const formatLari = (amountTetri) => String(amountTetri / 100);

export function createOrder(request) {
  return {
    id: randomUUID(),
    paymentId: request.external_order_id,
    request,
    status: 'created',
    currency: request.purchase_units.currency,
    requestedTetri: toTetri(request.purchase_units.total_amount),
    capturedTetri: 0,
    refundedTetri: 0,
    refunds: [],
    refusedRefundCount: 0,
  };
}

/** Returns the new refund, or `undefined` if the order's state or captured amount forbids it. */
export function startRefund(order, amountLari) {
  const amountTetri = toTetri(amountLari);
  const isRefundable = ['completed', 'refunded_partially'].includes(order.status);
  const isValidAmount = amountTetri > 0 && amountTetri <= order.capturedTetri - order.refundedTetri;
  if (!isRefundable || !isValidAmount) return undefined;
  const refund = { id: randomUUID(), amountTetri, status: 'pending' };
  order.refunds.push(refund);
  order.status = 'refund_requested';
  return refund;
}

/** Ends the order's pending refund as `completed` or `rejected`. */
export function finishRefund(order, status) {
  const refund = order.refunds.find((candidate) => candidate.status === 'pending');
  refund.status = status;
  if (status === 'completed') order.refundedTetri += refund.amountTetri;
  if (order.refundedTetri === order.capturedTetri) order.status = 'refunded';
  else order.status = order.refundedTetri > 0 ? 'refunded_partially' : 'completed';
}

export function buildReceipt(order) {
  const actions = order.refunds
    .filter(({ status }) => status !== 'pending')
    .map(({ id, status, amountTetri }) => ({
      action_id: id,
      action: amountTetri === order.capturedTetri ? 'refund' : 'partial_refund',
      status,
      amount: formatLari(amountTetri),
      code: status === 'completed' ? '100' : '163',
    }));
  return {
    order_id: order.id,
    external_order_id: order.request.external_order_id,
    order_status: { key: order.status, value: order.status },
    purchase_units: {
      request_amount: formatLari(order.requestedTetri),
      transfer_amount: formatLari(order.capturedTetri),
      refund_amount: formatLari(order.refundedTetri),
      currency_code: order.currency,
    },
    actions: actions.length > 0 ? actions : null,
  };
}
