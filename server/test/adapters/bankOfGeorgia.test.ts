import { randomUUID } from 'node:crypto';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { createFakePaymentProvider } from '../../dev/fakePaymentProvider.ts';
import { expectProviderError, SHORT_TIMEOUT, test } from '../support/providerFixtures.ts';
import { buildSlot, START_TIME } from '../support/slots.ts';
import { bindTimeoutSignals } from '../support/timeoutSignals.ts';

async function createPayment(provider, overrides?) {
  const request = {
    paymentId: randomUUID(),
    amountTetri: 10_505,
    language: 'uk',
    expiresAt: addMinutes(new Date(START_TIME), 10),
    callbackUrl: 'https://padel.example/callback',
    returnUrl: 'https://padel.example/return',
    ...overrides,
  };
  return { ...request, ...(await provider.createPayment(request)) };
}

async function createPaidPayment(provider, bank) {
  const payment = await createPayment(provider);
  await bank.finalizeOrder(payment.paymentId, { callbackCount: 0 });
  return payment;
}

/** Requests a refund, by default of the whole payment, and returns the request with its result. */
async function requestRefund(provider, payment, refundTetri = payment.amountTetri) {
  const request = { ...payment, refundTetri, idempotencyKey: randomUUID() };
  return { ...request, ...(await provider.requestRefund(request)) };
}

const countTokenRequests = (bank) =>
  bank.requests.filter(({ path }) => path.endsWith('/token')).length;

test('creates one order in lari that expires before the hold', async ({
  mocks: { bank },
  createAdapters,
  clock,
}) => {
  const provider = createAdapters().paymentProvider;
  const { paymentId, providerPaymentId, checkoutUrl } = await createPayment(provider);
  expect(await createPayment(provider, { paymentId })).toMatchObject({ providerPaymentId });

  expect(checkoutUrl).toBe(`${bank.origin}/?order_id=${providerPaymentId}`);
  expect(bank.requests.at(-1).headers['accept-language']).toBe('en');
  expect(bank.listOrders().map(({ request }) => request)).toMatchObject([
    {
      external_order_id: paymentId,
      ttl: 9,
      payment_method: ['card'],
      redirect_urls: {
        success: 'https://padel.example/return',
        fail: 'https://padel.example/return',
      },
      purchase_units: { currency: 'GEL', total_amount: 105.05, basket: [{ unit_price: 105.05 }] },
    },
  ]);

  clock.advanceMinutes(8);
  await expectProviderError(createPayment(provider), 'Bank of Georgia needs a ttl of 2 minutes');
});

test.for([
  ['seconds', 300],
  ['epoch milliseconds', Date.parse(START_TIME) + 300_000],
])(
  'shares an access token until its expiry in %s',
  async ([, tokenExpiry], { mocks: { bank }, createAdapters, clock }) => {
    bank.settings.tokenExpiry = tokenExpiry;
    const provider = createAdapters().paymentProvider;
    await Promise.all([createPayment(provider), createPayment(provider)]);
    clock.advanceMinutes(4);
    await createPayment(provider);
    expect(countTokenRequests(bank)).toBe(1);

    clock.advanceMinutes(1);
    await createPayment(provider);
    expect(countTokenRequests(bank)).toBe(2);
  },
);

test('replaces a revoked access token once', async ({ mocks: { bank }, createAdapters }) => {
  const provider = createAdapters().paymentProvider;
  const payment = await createPayment(provider);
  bank.revokeAccessTokens();
  expect(await provider.getPaymentStatus(payment)).toBe('pending');

  bank.setFaultSelector(({ path }) => (path.includes('/receipt/') ? { status: 401 } : undefined));
  await expectProviderError(
    provider.getPaymentStatus(payment),
    'Bank of Georgia sent an unexpected response, status 401',
  );
  expect(countTokenRequests(bank)).toBe(3);
});

test('reports wrong credentials and a timeout', async ({ mocks: { bank }, createAdapters }) => {
  await expectProviderError(
    createPayment(createAdapters({ BOG_CLIENT_SECRET: 'wrong' }).paymentProvider),
    'Bank of Georgia issued no access token (401)',
  );
  bank.injectFault('timeout');
  await expectProviderError(
    createPayment(createAdapters(SHORT_TIMEOUT).paymentProvider),
    'Bank of Georgia timed out after 50 ms',
  );
});

test('aborts a checkout 12 s after its start, although the token took 8 s of them', async ({
  mocks: { bank },
  createAdapters,
  clock,
}) => {
  const advanceSeconds = bindTimeoutSignals(clock);
  const orderRequest = Promise.withResolvers();
  bank.setFaultSelector(({ path }) => {
    if (path.endsWith('/token')) return advanceSeconds(8);
    orderRequest.resolve();
    return 'timeout';
  });
  const checkout = createPayment(createAdapters({ PROVIDER_TIMEOUT_MS: '60000' }).paymentProvider);
  await orderRequest.promise;

  advanceSeconds(4);
  await expectProviderError(checkout, 'Bank of Georgia timed out after 12000 ms');
});

test.for([
  ['processing', 'pending'],
  ['completed', 'paid'],
  ['refunded_partially', 'paid'],
  ['rejected', 'failed'],
  ['refunded', 'failed'],
])(
  'reads the order status %s as %s',
  async ([status, expectedStatus], { mocks: { bank }, createAdapters }) => {
    const provider = createAdapters().paymentProvider;
    const payment = await createPayment(provider);
    await bank.finalizeOrder(payment.paymentId, { status, callbackCount: 0 });
    expect(await provider.getPaymentStatus(payment)).toBe(expectedStatus);
  },
);

test.for([
  { capturedTetri: 10_504 },
  { currency: 'USD' },
  { request: { external_order_id: 'other' } },
])(
  'does not accept a completed order with %j',
  async (change, { mocks: { bank }, createAdapters }) => {
    const provider = createAdapters().paymentProvider;
    const payment = await createPaidPayment(provider, bank);
    Object.assign(bank.getOrder(payment.paymentId), change);
    await expect(provider.getPaymentStatus(payment)).rejects.toThrow('receipt differs');
  },
);

test('accepts only a callback whose bytes the bank signed', async ({
  mocks: { bank },
  createAdapters,
}) => {
  const provider = createAdapters().paymentProvider;
  const { paymentId, providerPaymentId } = await createPaidPayment(provider, bank);
  const { body, headers } = bank.buildCallback(paymentId);

  expect(provider.verifyCallback({ body, headers })).toEqual({ providerPaymentId, paymentId });
  for (const callback of [
    { body: Buffer.from(`${body.toString()} `), headers },
    { body, headers: {} },
    { body, headers: { 'callback-signature': 'not base64' } },
  ]) {
    expect(provider.verifyCallback(callback)).toBeUndefined();
  }
  for (const BOG_ENVIRONMENT of ['production', 'sandbox']) {
    const { paymentProvider } = createAdapters({ BOG_PUBLIC_KEY: '', BOG_ENVIRONMENT });
    expect(paymentProvider.verifyCallback({ body, headers })).toBeUndefined();
  }
});

test.for(['completed', 'rejected'])(
  'reads a refund as pending, then %s',
  async (outcome, { mocks: { bank }, createAdapters }) => {
    bank.settings.refundOutcome = 'pending';
    const provider = createAdapters().paymentProvider;
    const payment = await createPaidPayment(provider, bank);
    const refund = await requestRefund(provider, payment);
    expect([refund.status, await provider.getRefundStatus(refund)]).toEqual(['pending', 'pending']);

    bank.finalizeRefund(payment.paymentId, outcome);
    expect(await provider.getRefundStatus(refund)).toBe(outcome);
  },
);

test('resolves a refused refund request from the receipt', async ({
  mocks: { bank },
  createAdapters,
}) => {
  bank.settings.refundOutcome = 'pending';
  const provider = createAdapters().paymentProvider;
  const payment = await createPaidPayment(provider, bank);
  const requestFullRefund = () =>
    provider.requestRefund({ ...payment, refundTetri: 10_505, idempotencyKey: randomUUID() });

  bank.injectFault({ status: 503 }, '/refund/');
  await expect(requestFullRefund()).rejects.toThrow('status 503');
  bank.injectFault({ status: 400 }, '/refund/');
  expect(await requestFullRefund()).toEqual({ status: 'rejected' });
  await requestFullRefund();
  expect(await requestFullRefund()).toEqual({ status: 'pending' });
  bank.finalizeRefund(payment.paymentId);
  expect(await requestFullRefund()).toEqual({ status: 'completed' });
  expect(bank.getOrder(payment.paymentId).refunds).toMatchObject([{ amountTetri: 10_505 }]);
});

test('reads the second of two equal partial refunds as pending, then rejected', async ({
  mocks: { bank },
  createAdapters,
}) => {
  const provider = createAdapters().paymentProvider;
  const payment = await createPaidPayment(provider, bank);
  const firstRefund = await requestRefund(provider, payment, 2626);
  bank.settings.refundOutcome = 'pending';
  const secondRefund = await requestRefund(provider, payment, 2626);
  const getRefundStatuses = () =>
    Promise.all([firstRefund, secondRefund].map((refund) => provider.getRefundStatus(refund)));
  expect(await getRefundStatuses()).toEqual(['completed', 'pending']);

  bank.finalizeRefund(payment.paymentId, 'rejected');
  expect(await getRefundStatuses()).toEqual(['completed', 'rejected']);
  bank.injectFault({ status: 400 }, '/refund/');
  expect(await requestRefund(provider, payment, 2626)).toMatchObject({ status: 'rejected' });
  expect(await provider.getPaymentStatus(payment)).toBe('paid');
  expect(bank.getOrder(payment.paymentId).refundedTetri).toBe(2626);
});

test('refunds in parts up to the captured amount, once per idempotencyKey', async ({
  mocks: { bank },
  createAdapters,
}) => {
  const fakeProvider = createFakePaymentProvider();
  const bankProvider = createAdapters().paymentProvider;
  const payment = await createPaidPayment(bankProvider, bank);
  for (const provider of [bankProvider, fakeProvider]) {
    const firstRefund = await requestRefund(provider, payment, 5000);
    await provider.requestRefund(firstRefund);
    expect(await requestRefund(provider, payment, 5506)).toMatchObject({ status: 'rejected' });
    const lastRefund = await requestRefund(provider, payment, 5505);
    expect(await provider.getRefundStatus(lastRefund)).toBe('completed');
    expect(await provider.requestRefund(lastRefund)).toMatchObject({ status: lastRefund.status });
    expect(await requestRefund(provider, payment, 1)).toMatchObject({ status: 'rejected' });
  }

  const expectedRefunds = [{ amountTetri: 5000 }, { amountTetri: 5505 }];
  expect(bank.getOrder(payment.paymentId).refunds).toMatchObject(expectedRefunds);
  expect(fakeProvider.listRefunds()).toMatchObject(expectedRefunds);
});

test('completes a full refund after a restart from its stored id or idempotencyKey', async ({
  mocks: { bank },
  createAdapters,
}) => {
  bank.settings.refundOutcome = 'pending';
  const provider = createAdapters().paymentProvider;
  const payment = await createPaidPayment(provider, bank);
  const acceptedRefund = await requestRefund(provider, payment);
  const refusedRefund = await requestRefund(provider, payment);
  bank.finalizeRefund(payment.paymentId);

  const restartedProvider = createAdapters().paymentProvider;
  expect(await restartedProvider.requestRefund(acceptedRefund)).toMatchObject({
    providerRefundId: acceptedRefund.providerRefundId,
  });
  expect(await restartedProvider.getRefundStatus(acceptedRefund)).toBe('completed');
  expect(await restartedProvider.requestRefund(refusedRefund)).toEqual({ status: 'completed' });
  expect(bank.getOrder(payment.paymentId).refunds).toHaveLength(1);
});

test('confirms and refunds once although the callback and a response are lost', async ({
  mocks: { bank },
  scenario,
  clock,
}) => {
  const player = await scenario.createPlayer();
  const { id, payment } = await player.bookCourt(buildSlot(await scenario.createClub()), 'card');
  await bank.finalizeOrder(payment.id, { callbackCount: 0 });
  await scenario.runJobs();
  expect(await player.getBooking(id)).toMatchObject({ status: 'confirmed' });

  bank.injectFault('resetAfterProcessing', '/refund/');
  await player.cancelBooking(id);
  for (const status of ['refund_pending', 'refund_pending', 'refunded']) {
    await scenario.runJobs();
    expect(await player.getBooking(id)).toMatchObject({ payment: { status } });
    clock.advanceMinutes(1);
  }
  expect(bank.getOrder(payment.id).refunds).toMatchObject([{ amountTetri: 7000 }]);
});

test('confirms a cash booking while a card checkout waits for the bank', async ({
  mocks: { bank },
  scenario,
}) => {
  const club = await scenario.createClub();
  const player = await scenario.createPlayer();
  const bankFault = Promise.withResolvers();
  bank.setFaultSelector(() => bankFault.promise);
  const cardRequest = player.sendRequest('POST /bookings', {
    body: buildSlot(club, { paymentMethod: 'card' }),
  });
  await expect.poll(() => bank.requests).toHaveLength(1);

  expect(await player.bookCourt(buildSlot(club, { startTime: '20:00' }))).toMatchObject({
    status: 'confirmed',
  });
  bankFault.resolve({ status: 503 });
  expect((await cardRequest).error.code).toBe('card_payment_unavailable');
  expect(await player.bookCourt(buildSlot(club))).toMatchObject({ status: 'confirmed' });
});
