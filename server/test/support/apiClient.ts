import { buildRouteUrl, splitRouteKey } from '@padel/core/contract/route.ts';

/** Returns an HTTP client for the server at `origin`, signed in if `token` is given. */
export function createApiClient(origin, token?) {
  /** Resolves to `{ status, body, headers, error }`. `error` is the problem document of a failure. */
  async function sendRequest(routeKey, { params, query, body, file, headers } = {}) {
    const response = await fetch(origin + buildRouteUrl(routeKey, { params, query }), {
      method: splitRouteKey(routeKey).method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...(file && { 'content-type': 'application/octet-stream' }),
        ...headers,
      },
      body: file ?? JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      body: content,
      error: response.ok ? undefined : content,
    };
  }

  /** Resolves to the response body, and rejects on an error status. */
  async function callApi(routeKey, input?) {
    const { body, error } = await sendRequest(routeKey, input);
    if (error) throw new Error(`${routeKey} failed: ${JSON.stringify(error)}`);
    return body;
  }

  return {
    sendRequest,
    callApi,
    bookCourt: (slot, paymentMethod = 'cash') =>
      callApi('POST /bookings', { body: { ...slot, paymentMethod } }),
    getBooking: (bookingId) => callApi('GET /bookings/:bookingId', { params: { bookingId } }),
    cancelBooking: (bookingId) =>
      callApi('POST /bookings/:bookingId/cancellation', { params: { bookingId } }),
    getOrder: (orderId) => callApi('GET /orders/:orderId', { params: { orderId } }),
    /** Resolves to the card payment for the amount due. */
    openCheckout: async (orderId, expectedAmountTetri) => {
      const input = { params: { orderId }, body: { method: 'card', expectedAmountTetri } };
      return (await callApi('POST /orders/:orderId/payments', input)).payment;
    },
    answerLinkRequest: (customerId, isMine = true) =>
      callApi('PUT /me/link-requests/:customerId', { params: { customerId }, body: { isMine } }),
    /** Resolves to the effects of a dry run. */
    previewEffects: async (routeKey, input?) =>
      (await sendRequest(routeKey, { ...input, headers: { 'confirmed-effects': 'dry-run' } })).error
        .effects,
    listNotifications: async () => (await callApi('GET /notifications')).items,
  };
}
