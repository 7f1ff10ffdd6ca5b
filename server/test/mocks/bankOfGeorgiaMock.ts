import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { buildReceipt, createOrder, finishRefund, startRefund } from './bankOrders.ts';
import { startMockServer } from './mockServer.ts';

const CLIENT_ID = '10001';
const CLIENT_SECRET = 'bank-client-secret';
const CAPTURED_STATUSES = new Set(['completed', 'refunded_partially', 'refunded']);
const BAD_REQUEST_RESPONSE = { status: 400, body: { message: 'Bad request' } };
const UNAUTHORIZED_RESPONSE = { status: 401, body: { error: 'unauthorized_client' } };

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The methods take the server's `paymentId`. Unlike the bank, the mock calls back over plain HTTP. */
export async function startBankOfGeorgiaMock() {
  /** `refundOutcome` is `completed`, `rejected`, or `pending` until `finalizeRefund` is called. */
  const settings = { refundOutcome: 'completed', tokenExpiry: 3600, onRefund: undefined };
  const accessTokens = new Set();
  const orderById = new Map();
  const orderByPaymentId = new Map();
  const responseByIdempotencyKey = new Map();
  const getOrder = (paymentId) => orderByPaymentId.get(paymentId);

  function issueToken({ headers, form }) {
    if (headers.authorization !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`)
      return UNAUTHORIZED_RESPONSE;
    if (form?.grant_type !== 'client_credentials') return BAD_REQUEST_RESPONSE;
    const accessToken = `bank-access-token-${randomUUID()}`;
    accessTokens.add(`Bearer ${accessToken}`);
    return { body: { access_token: accessToken, expires_in: settings.tokenExpiry } };
  }

  /** Adds the token check, the order lookup and the replay of a repeated `Idempotency-Key`. */
  const defineApiRoute = (handler) => (request, orderId) => {
    if (!accessTokens.has(request.headers.authorization)) return UNAUTHORIZED_RESPONSE;
    if (orderId && !orderById.has(orderId)) return BAD_REQUEST_RESPONSE;
    const idempotencyKey = request.headers['idempotency-key'];
    const response =
      responseByIdempotencyKey.get(idempotencyKey) ?? handler(request, orderById.get(orderId));
    if (idempotencyKey) responseByIdempotencyKey.set(idempotencyKey, response);
    return response;
  };

  const server = await startMockServer({
    'POST /auth/realms/bog/protocol/openid-connect/token': issueToken,
    'POST /payments/v1/ecommerce/orders': defineApiRoute(({ json }) => {
      const { callback_url, purchase_units, ttl: ttlMinutes = 15 } = json;
      if (!callback_url || !purchase_units?.basket?.length || ttlMinutes < 2 || ttlMinutes > 1440)
        return BAD_REQUEST_RESPONSE;
      const order = createOrder(json);
      orderById.set(order.id, order);
      orderByPaymentId.set(order.paymentId, order);
      const redirect = { href: `${server.origin}/?order_id=${order.id}` };
      return { body: { id: order.id, _links: { redirect } } };
    }),
    'GET /payments/v1/receipt/(.+)': defineApiRoute((_, order) => ({ body: buildReceipt(order) })),
    'POST /payments/v1/payment/refund/(.+)': defineApiRoute(({ json }, order) => {
      const refund = startRefund(order, json.amount);
      if (!refund) {
        order.refusedRefundCount += 1;
        return BAD_REQUEST_RESPONSE;
      }
      if (settings.refundOutcome !== 'pending') finishRefund(order, settings.refundOutcome);
      settings.onRefund?.(refund, order);
      return { body: { key: 'request_received', message: 'Received', action_id: refund.id } };
    }),
  });

  function buildCallback(paymentId) {
    const body = Buffer.from(
      JSON.stringify({
        event: 'order_payment',
        zoned_request_time: new Date().toISOString(),
        body: buildReceipt(getOrder(paymentId)),
      }),
    );
    const signature = sign('sha256', body, privateKey).toString('base64');
    return {
      body,
      headers: { 'content-type': 'application/json', 'callback-signature': signature },
    };
  }

  /** Sends `callbackCount` identical callbacks at once, and resolves to their HTTP statuses. */
  function sendCallbacks(paymentId, { callbackCount = 1, callbackUrl } = {}) {
    const url = callbackUrl ?? getOrder(paymentId).request.callback_url;
    const callback = { method: 'POST', ...buildCallback(paymentId) };
    return Promise.all(
      Array.from({ length: callbackCount }, async () => (await fetch(url, callback)).status),
    );
  }

  return {
    ...server,
    environment: {
      BOG_CLIENT_ID: CLIENT_ID,
      BOG_CLIENT_SECRET: CLIENT_SECRET,
      BOG_AUTH_URL: server.origin,
      BOG_API_URL: server.origin,
      BOG_PUBLIC_KEY: publicKey.export({ type: 'spki', format: 'pem' }),
    },
    settings,
    getOrder,
    listOrders: () => [...orderById.values()],
    revokeAccessTokens: () => accessTokens.clear(),
    buildCallback,
    sendCallbacks,
    /** Ends the checkout as `completed` or `rejected`. With `callbackCount: 0` the callback is lost. */
    finalizeOrder: (paymentId, { status = 'completed', ...callbackOptions } = {}) => {
      const order = getOrder(paymentId);
      order.status = status;
      if (CAPTURED_STATUSES.has(status)) order.capturedTetri = order.requestedTetri;
      return sendCallbacks(paymentId, callbackOptions);
    },
    finalizeRefund: (paymentId, status = 'completed') => finishRefund(getOrder(paymentId), status),
  };
}
