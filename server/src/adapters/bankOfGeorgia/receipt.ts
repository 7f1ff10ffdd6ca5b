import { type } from 'arktype';
import type { PaymentStatus, ProviderPayment, RefundStatus } from '../../ports.ts';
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
    'refund_amount?': 'string | number | null',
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
  if (orderStatus !== 'completed') return 'pending';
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

export function isFullyRefunded(receipt: Receipt, { amountTetri }: ProviderPayment): boolean {
  return (
    receipt.order_status.key.startsWith('refunded') &&
    toTetri(receipt.purchase_units.refund_amount) >= amountTetri
  );
}

export function readRefundStatus(
  receipt: Receipt,
  refund: ProviderPayment & { providerRefundId: string },
): RefundStatus {
  const action = receipt.actions?.find(({ action_id }) => action_id === refund.providerRefundId);
  if (action?.status === 'completed' || isFullyRefunded(receipt, refund)) return 'completed';
  return action?.status === 'rejected' ? 'rejected' : 'pending';
}
