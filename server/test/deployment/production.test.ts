import { join } from 'node:path';
import { addDays } from '@padel/core/domain/dates.ts';
// Runs server/src/main.ts as its own process, on the system clock, against the mock providers.
import getPort from 'get-port';
import { pino } from 'pino';
import { expect } from 'vitest';
import { prepareDemoDatabase } from '../../dev/demoDatabase.ts';
import { insertClub } from '../../dev/fixtures.ts';
import { systemClock } from '../../src/adapters/systemClock.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/productionFixtures.ts';
import { enqueueJob } from '../support/productionProcess.ts';
import { buildSlot } from '../support/slots.ts';

const PHONE = '+995555123456';
const PUSH_TOKEN = 'ExponentPushToken[production]';
const DEV_ROUTES = [
  'GET /dev',
  'GET /dev/state',
  'POST /dev/sessions',
  `GET /dev/codes/${PHONE}`,
  'PUT /dev/clock',
  'GET /dev/checkout/:paymentId',
  'POST /dev/payments/:paymentId',
];

test('signs in by SMS, takes a card payment, refunds it and sends a push', async ({
  mocks: { sms, gateway, bank, push, bot },
  environment,
  forkServer,
  onTestFinished,
}) => {
  const origin = environment.PUBLIC_URL;
  const server = forkServer();
  await server.waitForStart();
  const db = connectDatabase(
    { databaseUrl: environment.DATABASE_URL, databasePoolSize: 1, databaseTimeoutMs: 15_000 },
    pino({ level: 'silent' }),
  );
  onTestFinished(() => db.destroy());
  const club = await insertClub({ db, clock: systemClock });
  const slot = buildSlot(club, { date: addDays(new Date().toISOString().slice(0, 10), 5) });

  const anonymousClient = createApiClient(origin);
  const requestCode = (phone = PHONE) =>
    anonymousClient.sendRequest('POST /auth/phone-codes', { body: { phone } });
  const otherPhone = '+995555654321';
  gateway.injectFault('resetAfterProcessing');
  sms.injectFault('resetAfterProcessing');
  expect((await requestCode(otherPhone)).error.code).toBe('sign_in_unavailable');
  const undeliveredCode = sms.getLatestCode(otherPhone);
  const requestId = (await requestCode()).headers.get('x-request-id');
  const code = sms.getLatestCode(PHONE);
  const { token } = await anonymousClient.callApi('POST /auth/phone-sessions', {
    body: { phone: PHONE, code },
  });
  const player = createApiClient(origin, token);
  await player.callApi('PUT /me/push-token', { body: { token: PUSH_TOKEN, platform: 'android' } });

  const { id, payment } = await player.bookCourt(slot, 'card');
  expect(await bank.finalizeOrder(payment.id, { callbackCount: 3 })).toEqual([200, 200, 200]);
  expect(await player.getBooking(id)).toMatchObject({
    status: 'confirmed',
    payment: { status: 'paid' },
  });
  await player.cancelBooking(id);
  await expect.poll(() => bank.getOrder(payment.id).refunds).toMatchObject([{ amountTetri: 7000 }]);

  // Nobody is notified of their own action, so the push is about a payment that arrives too late.
  const cancelledHold = await player.bookCourt(slot, 'card');
  await player.cancelBooking(cancelledHold.id);
  await bank.finalizeOrder(cancelledHold.payment.id);
  await expect
    .poll(() => push.messages)
    .toMatchObject([{ to: PUSH_TOKEN, data: { path: `/bookings/${cancelledHold.id}` } }]);

  // Does what the server's schedule does once a minute.
  await enqueueJob(environment.DATABASE_URL, 'processDueRefunds');
  // A periodic job's worker polls every 10 seconds.
  await expect
    .poll(() => player.getBooking(id), { timeout: 20_000 })
    .toMatchObject({ status: 'cancelled', payment: { status: 'refunded' } });

  await expect.poll(() => bot.requests[0]?.json.url).toContain(origin);
  for (const route of DEV_ROUTES) {
    const [method, path] = route.replace(':paymentId', payment.id).split(' ');
    expect((await fetch(origin + path, { method })).status, route).toBe(404);
  }
  expect(await server.stopProcess()).toBe(0);
  expect(server.modulePaths).toContain('server/src/adapters/smsOffice.ts');
  expect(server.modulePaths.filter((path) => !/^(?:core|server)\/src\//.test(path))).toEqual([]);

  const output = server.getOutput();
  const logRecords = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(logRecords).toContainEqual(
    expect.objectContaining({ reqId: requestId, route: '/api/v1/auth/phone-codes', status: 200 }),
  );
  const secrets = Object.keys(environment)
    .filter((name) => /_(?:API_KEY|SECRET|TOKEN)$/.test(name))
    .map((name) => environment[name]);
  for (const text of [...secrets, token, PUSH_TOKEN, PHONE.slice(1)])
    expect(output).not.toContain(text);
  expect(output).not.toMatch(new RegExp(`(?<!"pid":)\\b(?:${code}|${undeliveredCode})\\b`));
});

test('serves metrics only on METRICS_PORT', async ({ environment, forkServer }) => {
  const metricsPort = await getPort({ host: '127.0.0.1' });
  await forkServer({ METRICS_PORT: String(metricsPort) }).waitForStart();
  const fetchMetrics = async (origin) => (await fetch(`${origin}/metrics`)).text();

  expect(await fetchMetrics(environment.PUBLIC_URL)).not.toContain('padel_queue_up');
  expect(await fetchMetrics(`http://127.0.0.1:${metricsPort}`)).toContain('padel_queue_up 1\n');
});

test('exits with one sentence if the port, the URL, the build or the database is wrong', async ({
  mocks,
  environment,
  forkServer,
}) => {
  async function expectRefusal(overrides, expectedMessage) {
    const server = forkServer(overrides);
    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput().trim().split('\n')).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  }
  await expectRefusal({ PORT: new URL(mocks.sms.origin).port }, 'is in use');
  await expectRefusal({ PUBLIC_URL: 'http://padel.example' }, 'PUBLIC_URL must use https');
  await expectRefusal(
    { WEB_DIRECTORY: join(environment.WEB_DIRECTORY, 'missing') },
    'Run "npm run build"',
  );
  await prepareDemoDatabase(environment.DATABASE_URL, { shouldReset: false });
  await expectRefusal({}, 'names a demo database');
});
