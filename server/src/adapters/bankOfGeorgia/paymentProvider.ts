import { type KeyObject, verify } from 'node:crypto';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { type } from 'arktype';
import type { PaymentProvider, ProviderPayment } from '../../ports.ts';
import { ProviderError } from '../providerHttp.ts';
import { runWithDeadline } from '../runWithDeadline.ts';
import { type BankApiOptions, createBankApiClient, PROVIDER_NAME } from './apiClient.ts';
import {
  CURRENCY,
  readPaymentStatus,
  readRefundStatus,
  readRefusedRefundStatus,
  Receipt,
  TETRI_PER_LARI,
} from './receipt.ts';

const MIN_ORDER_TTL_MINUTES = 2;
/** Covers all requests of one checkout, so that the app gets an answer long before it would resend. */
const CHECKOUT_TIMEOUT_MS = 12_000;
/** These refuse the refund itself. After any other error status, its outcome is unknown. */
const REFUND_REFUSAL_STATUSES = new Set([400, 422]);

const OrderResponse = type({ id: 'string', _links: { redirect: { href: 'string.url.http' } } });
const RefundResponse = type({ action_id: 'string' });
const parseCallback = type('string.json.parse').to({
  body: { order_id: 'string', 'external_order_id?': 'string | null' },
});

export function createBankOfGeorgiaProvider(
  options: BankApiOptions & { publicKey: KeyObject },
): PaymentProvider {
  const callApi = createBankApiClient(options);

  async function getReceipt({ providerPaymentId }: ProviderPayment) {
    return (await callApi(`/receipt/${encodeURIComponent(providerPaymentId)}`)).parseBody(Receipt);
  }

  return {
    async createPayment({ paymentId, amountTetri, language, expiresAt, callbackUrl, returnUrl }) {
      // The largest whole number of minutes that ends before `expiresAt`.
      const ttlMinutes =
        Math.ceil(getDurationMinutes({ startsAt: options.clock.getTime(), endsAt: expiresAt })) - 1;
      if (ttlMinutes < MIN_ORDER_TTL_MINUTES)
        throw new ProviderError(PROVIDER_NAME, `needs a ttl of ${MIN_ORDER_TTL_MINUTES} minutes`);
      const amountLari = amountTetri / TETRI_PER_LARI;
      const request = {
        headers: {
          'idempotency-key': paymentId,
          // The payment page has only these two languages.
          'accept-language': language === 'ka' ? 'ka' : 'en',
        },
        body: {
          external_order_id: paymentId,
          callback_url: callbackUrl,
          redirect_urls: { success: returnUrl, fail: returnUrl },
          capture: 'automatic',
          payment_method: ['card'],
          ttl: ttlMinutes,
          purchase_units: {
            currency: CURRENCY,
            total_amount: amountLari,
            basket: [{ product_id: paymentId, quantity: 1, unit_price: amountLari }],
          },
        },
      };
      const response = await runWithDeadline(PROVIDER_NAME, CHECKOUT_TIMEOUT_MS, (signal) =>
        callApi('/ecommerce/orders', { ...request, signal }),
      );
      const order = response.parseBody(OrderResponse);
      return { providerPaymentId: order.id, checkoutUrl: order._links.redirect.href };
    },

    getPaymentStatus: async (payment) => readPaymentStatus(await getReceipt(payment), payment),

    verifyCallback({ body, headers }) {
      const signature = Buffer.from(String(headers['callback-signature'] ?? ''), 'base64');
      if (!verify('sha256', body, options.publicKey, signature)) return undefined;
      const callback = parseCallback(body.toString());
      if (callback instanceof type.errors) return undefined;
      const { order_id: providerPaymentId, external_order_id: paymentId } = callback.body;
      return { providerPaymentId, paymentId };
    },

    async requestRefund(refund) {
      const orderId = encodeURIComponent(refund.providerPaymentId);
      const response = await callApi(`/payment/refund/${orderId}`, {
        headers: { 'idempotency-key': refund.idempotencyKey },
        body: { amount: refund.refundTetri / TETRI_PER_LARI },
      });
      if (REFUND_REFUSAL_STATUSES.has(response.status))
        return { status: readRefusedRefundStatus(await getReceipt(refund), refund) };
      return { status: 'pending', providerRefundId: response.parseBody(RefundResponse).action_id };
    },

    getRefundStatus: async (refund) =>
      readRefundStatus(await getReceipt(refund), refund.providerRefundId),
  };
}
