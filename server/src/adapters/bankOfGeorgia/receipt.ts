import { type } from 'arktype';
import type { PaymentStatus, ProviderPayment, ProviderRefund, RefundStatus } from '../../ports.ts';
import { ProviderError } from '../providerHttp.ts';
import { PROVIDER_NAME } from './apiClient.ts';

export const CURRENCY = 'GEL';
export const TETRI_PER_LARI = 100;

/** The bank's record of an order. Its amounts are in lari. */
export const Receipt = type({
  external_order_id: 'string',
  order_status: { key: 'string' },
  purchase_units: {
    currency_code: 'string',
    'transfer_amount?': 'string | number | null',
  },
  'actions?': type({ action_id: 'string', status: 'string' }).array().or('null'),
});
type Receipt = typeof Receipt.infer;

function toTetri(amountLari: string | number | null | undefined): number {
  return Math.round(Number(amountLari) * TETRI_PER_LARI);
}

export function readPaymentStatus(receipt: Receipt, payment: ProviderPayment): PaymentStatus {
  const orderStatus = receipt.order_status.key;
  if (orderStatus === 'rejected' || orderStatus === 'refunded') return 'failed';
  if (orderStatus !== 'completed' && orderStatus !== 'refunded_partially') return 'pending';
  const isMatch =
    receipt.external_order_id === payment.paymentId &&
    receipt.purchase_units.currency_code === CURRENCY &&
    toTetri(receipt.purchase_units.transfer_amount) === payment.amountTetri;
  if (isMatch) return 'paid';
  throw new ProviderError(
    PROVIDER_NAME,
    `receipt differs from payment ${payment.paymentId} in id, currency or amount`,
  );
}

/** Reads only the refund's own action: the order's status and amounts cover all of its refunds. */
export function readRefundStatus(receipt: Receipt, providerRefundId: string): RefundStatus {
  const status = receipt.actions?.find(({ action_id }) => action_id === providerRefundId)?.status;
  return status === 'completed' || status === 'rejected' ? status : 'pending';
}

/** Returns the status of a refund that has no action, because the bank refused its request. */
export function readRefusedRefundStatus(
  receipt: Receipt,
  { amountTetri, refundTetri }: ProviderRefund,
): RefundStatus {
  const orderStatus = receipt.order_status.key;
  if (orderStatus === 'refund_requested') return 'pending';
  // A refund of the whole payment is its only one, so it is the one made on the bank's own site.
  return orderStatus === 'refunded' && refundTetri === amountTetri ? 'completed' : 'rejected';
}
