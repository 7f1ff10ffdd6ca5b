import { test as baseTest, expect } from 'vitest';
import { finalizePayment } from '../../dev/fakePaymentProvider.ts';
import { startProxiedServer } from '../support/databaseProxy.ts';
import { subscribeToChannel } from '../support/liveClient.ts';
import { acquireRowLock } from '../support/rowLock.ts';
import { createScenario } from '../support/scenario.ts';
import { buildSlot } from '../support/slots.ts';

const RECOVERY = { timeout: 30_000 };

const test = baseTest.extend({
  server: async ({}, use) => {
    // The requests during the outage outnumber the pool, so they use every one of its connections.
    const environment = { DATABASE_TIMEOUT_MS: '3000', DATABASE_POOL_SIZE: '3' };
    const server = await startProxiedServer({ environment });
    await use(server);
    await server.stopServer();
  },
});

test.for(['refusal', 'reset', 'packetLoss'])(
  'answers 503 during a database outage by %s, then resumes requests, jobs and live updates',
  async (outage, { server }) => {
    const scenario = createScenario(server);
    const club = await scenario.createClub();
    const player = await scenario.createPlayer();
    const { messageTypes } = await subscribeToChannel(server.origin, `club:${club.id}`);
    const requestBooking = () =>
      player.sendRequest('POST /bookings', {
        body: buildSlot(club),
        headers: { 'idempotency-key': 'interrupted' },
      });

    // The outage interrupts a transaction that holds the locks of the player and the court.
    const lock = await acquireRowLock(server.databaseUrl, 'courts', club.courts[0].id);
    const interruptedRequest = requestBooking();
    await lock.waitForBlockedTransactions(1);
    server.proxy.startOutage(outage);
    await lock.releaseLock();

    const responses = await Promise.all([
      interruptedRequest,
      ...['GET /health', 'GET /clubs', 'GET /me', 'PATCH /me'].map((routeKey) =>
        player.sendRequest(routeKey),
      ),
    ]);
    responses.push(await requestBooking());
    for (const { error } of responses)
      expect(error).toMatchObject({ status: 503, code: 'service_unavailable' });

    await server.proxy.endOutage();
    await expect.poll(() => messageTypes, RECOVERY).toEqual(['subscribed', 'changed']);
    expect((await player.callApi('GET /bookings')).items).toEqual([]);
    expect((await requestBooking()).body).toMatchObject({ status: 'confirmed' });
    await expect.poll(() => messageTypes).toEqual(['subscribed', 'changed', 'changed']);

    const paidBooking = await player.bookCourt(buildSlot(club, { courtIndex: 1 }), 'card');
    const payments = server.dependencies.paymentProvider;
    await finalizePayment(server.app, payments, paidBooking.payment.id, 'paid');
    await player.cancelBooking(paidBooking.id);
    await expect.poll(() => payments.listRefunds(), RECOVERY).toHaveLength(1);
  },
);
