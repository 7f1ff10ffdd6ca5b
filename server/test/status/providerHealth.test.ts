import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildBotApiFault } from '../mocks/telegramBotMock.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { emitUnknownPayment } from '../support/incidents.ts';
import { SHORT_TIMEOUT } from '../support/providerFixtures.ts';
import { buildSlot } from '../support/slots.ts';
import { buildAnnouncements, test } from '../support/statusFixtures.ts';

const SECRET_TEXT = 'Nino +995555123456 secret';
const PUSH_TOKEN = { token: 'ExponentPushToken[status]', platform: 'ios' };

/** Each request is for another number, since a number gets one a minute. */
const bindCodeRequest = (firstPhone) => async (scenario) => {
  let phoneDigits = Number(firstPhone);
  return () =>
    scenario.anonymous.sendRequest('POST /auth/phone-codes', {
      body: { phone: `+${phoneDigits++}` },
    });
};

/** Returns a function that causes one message to `player`. */
async function prepareMessage(scenario, player) {
  const club = await scenario.createClub();
  const desk = createDeskClient(club, await scenario.createManager(club));
  return async () => desk.cancelBooking((await player.bookCourt(buildSlot(club))).id);
}

/** `prepareCall` returns a function that makes the server call the provider. */
const PROVIDERS = {
  bank: {
    portName: 'paymentProvider',
    mockName: 'bank',
    title: 'The bank is failing',
    refusal: { status: 401, body: { error: SECRET_TEXT } },
    prepareCall: async (scenario) => {
      const body = buildSlot(await scenario.createClub(), { paymentMethod: 'card' });
      return async () => (await scenario.createPlayer()).sendRequest('POST /bookings', { body });
    },
  },
  smsCodes: {
    portName: 'smsCodeSender',
    mockName: 'sms',
    title: 'Codes by SMS are failing',
    refusal: { body: { Success: false, ErrorCode: 20, Message: SECRET_TEXT } },
    prepareCall: bindCodeRequest('+995555123456'),
  },
  telegramCodes: {
    portName: 'telegramCodeSender',
    mockName: 'gateway',
    title: 'Codes by Telegram are failing',
    refusal: { body: { ok: false, error: SECRET_TEXT } },
    prepareCall: bindCodeRequest('+380501234567'),
  },
  push: {
    portName: 'pushNotifier',
    mockName: 'push',
    title: 'Push notifications are failing',
    refusal: { status: 401, body: { errors: [{ code: 'UNAUTHORIZED', message: SECRET_TEXT }] } },
    // The recipient is the administrator, so the announcement's own push fails too.
    prepareCall: async (scenario, admin) => {
      await admin.callApi('PUT /me/push-token', { body: PUSH_TOKEN });
      return prepareMessage(scenario, admin);
    },
  },
  telegramBot: {
    portName: 'telegramNotifier',
    mockName: 'bot',
    title: 'The Telegram bot is failing',
    refusal: buildBotApiFault(401, SECRET_TEXT),
    prepareCall: async (scenario) =>
      prepareMessage(scenario, await scenario.createPlayer({ telegramId: '1001' })),
  },
};

test.for(
  Object.keys(PROVIDERS).flatMap((name) =>
    ['refuses', 'fails', 'hangs'].map((mode) => [name, mode]),
  ),
)('announces once that %s %s', async ([name, mode], { startDeployment, createAdapters, mocks }) => {
  const { portName, mockName, title, refusal, prepareCall } = PROVIDERS[name];
  const { scenario, admin, runMonitor, getComponent, listAnnouncements } = await startDeployment(
    mode === 'hangs' ? { [portName]: createAdapters(SHORT_TIMEOUT)[portName] } : {},
  );
  const callProvider = await prepareCall(scenario, admin);
  const faults = { refuses: refusal, fails: { status: 503, body: SECRET_TEXT }, hangs: 'timeout' };
  mocks[mockName].setFaultSelector(() => faults[mode]);

  for (let callCount = 0; callCount < 5; callCount += 1) {
    await callProvider();
    await runMonitor();
  }

  const { notifications, mails } = await listAnnouncements();
  expect(mails).toEqual([title]);
  expect(notifications.filter((text) => text === title)).toHaveLength(1);
  const component = await getComponent(name);
  expect(component).toMatchObject({ state: 'failing', lastSuccessAt: null });
  expect(component.lastFailureReason).toMatch(/refused|no access token|response|timed out/);
  expect(component.lastFailureReason).not.toMatch(/Nino|995|secret/);
});

test('opens one incident, and fails no job, when receipts cannot be read', async ({
  startDeployment,
  mocks,
  clock,
}) => {
  const { server, scenario, admin, runMonitor, getStatus } = await startDeployment({
    needsOwnServer: true,
  });
  const sendPush = await PROVIDERS.push.prepareCall(scenario, admin);
  await sendPush();
  await server.drainJobs();
  mocks.push.setFaultSelector(() => PROVIDERS.push.refusal);
  clock.advanceMinutes(15);
  await server.schedulePeriodicJobs();

  for (let runCount = 0; runCount < 3; runCount += 1) {
    await server.context.jobQueue.insertJobs(scenario.db, 'checkPushReceipts', [{ payload: {} }]);
    await server.drainJobs();
  }
  await runMonitor();

  const { queues, incidents } = await getStatus();
  expect(queues.filter(({ failedCount }) => failedCount > 0)).toEqual([]);
  expect(incidents).toMatchObject([{ kind: 'push' }]);
});

test.for(['ticketErrorByToken', 'receiptErrorByToken'])(
  "announces one platform's wrong credentials in %s, but not one account's failing devices",
  async (errorMapName, { startDeployment, mocks, clock }) => {
    const { server, scenario, runMonitor, getComponent, listAnnouncements } =
      await startDeployment();
    async function sendPushToNewAccount(platform, tokens, errorCode?) {
      const player = await scenario.createPlayer();
      for (const token of tokens) {
        mocks.push[errorMapName].set(token, errorCode);
        const device = await scenario.signIn(player);
        await device.callApi('PUT /me/push-token', { body: { token, platform } });
      }
      const sendPush = await prepareMessage(scenario, player);
      await sendPush();
      await sendPush();
      await server.drainJobs();
      clock.advanceMinutes(15);
      await scenario.runJobs();
      await runMonitor();
    }
    const { title } = PROVIDERS.push;

    await sendPushToNewAccount('android', ['a1', 'a2', 'a3'], 'InvalidCredentials');
    await sendPushToNewAccount('android', ['b'], 'InvalidCredentials');
    await sendPushToNewAccount('ios', ['c']);
    expect(await listAnnouncements()).toEqual(buildAnnouncements());

    await sendPushToNewAccount('android', ['d'], 'InvalidCredentials');
    expect(await listAnnouncements()).toEqual(buildAnnouncements(title));
    expect(await getComponent('push')).toMatchObject({
      state: 'failing',
      lastFailureReason: 'Pushes to android failed (InvalidCredentials)',
    });

    await sendPushToNewAccount('android', ['e']);
    expect(await listAnnouncements()).toEqual(buildAnnouncements(title, `Resolved: ${title}`));
  },
);

test('announces a refund that a working bank keeps rejecting, until it is made', async ({
  startDeployment,
  mocks: { bank },
}) => {
  const { scenario, runMonitor, listAnnouncements } = await startDeployment();
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const { id, payment } = await player.bookCourt(buildSlot(club), 'card');
  await bank.finalizeOrder(payment.id);
  /** An attempt takes two runs: one submits the refund, and the next reads its outcome. */
  async function runAttempts(attemptCount) {
    for (let index = 0; index < 2 * attemptCount; index += 1) {
      await scenario.runJobs();
      await runMonitor(10);
    }
  }
  const title = 'A card refund is failing';

  bank.settings.refundOutcome = 'rejected';
  await player.cancelBooking(id);
  await runAttempts(4);
  expect(await listAnnouncements()).toEqual(buildAnnouncements(title));

  bank.settings.refundOutcome = 'completed';
  await runAttempts(2);
  expect(await listAnnouncements()).toEqual(buildAnnouncements(title, `Resolved: ${title}`));
  expect(bank.getOrder(payment.id).refundedTetri).toBe(payment.amountTetri);
});

test('announces a refund that stays pending at the bank for 3 days', async ({
  startDeployment,
  mocks: { bank },
}) => {
  const { scenario, runMonitor, listAnnouncements } = await startDeployment();
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const { id, payment } = await player.bookCourt(buildSlot(club), 'card');
  await bank.finalizeOrder(payment.id);
  async function runDays(dayCount) {
    for (let index = 0; index < dayCount; index += 1) {
      await scenario.runJobs();
      await runMonitor(24 * 60);
    }
  }

  bank.settings.refundOutcome = 'pending';
  await player.cancelBooking(id);
  await runDays(3);
  expect(await listAnnouncements()).toEqual(buildAnnouncements());
  await runDays(3);
  expect(await listAnnouncements()).toEqual(buildAnnouncements('A card refund is failing'));
});

test('announces one recovery of a provider that fails intermittently', async ({
  startDeployment,
  mocks: { gateway },
}) => {
  const { scenario, runMonitor, getComponent, listAnnouncements } = await startDeployment();
  const { title, refusal, prepareCall } = PROVIDERS.telegramCodes;
  const requestCode = await prepareCall(scenario);
  async function failRequests(requestCount) {
    for (let index = 0; index < requestCount; index += 1) {
      gateway.injectFault(refusal);
      await requestCode();
    }
    await runMonitor();
  }

  await failRequests(2);
  expect(await getComponent('telegramCodes')).toMatchObject({
    state: 'unstable',
    consecutiveFailureCount: 2,
  });
  expect(await listAnnouncements()).toEqual(buildAnnouncements());

  for (const requestCount of [1, 3]) {
    await failRequests(requestCount);
    expect((await requestCode()).error).toBeUndefined();
    await runMonitor(9);
    expect(await listAnnouncements()).toEqual(buildAnnouncements(title));
  }
  await runMonitor();
  await runMonitor();

  expect(await listAnnouncements()).toEqual(buildAnnouncements(title, `Resolved: ${title}`));
  expect(await getComponent('telegramCodes')).toMatchObject({
    state: 'working',
    lastFailureReason: 'Telegram Gateway refused the message',
  });
  expect((await getComponent('smsCodes')).state).toBe('unused');
});

test('notifies of failing mail, and sends each mail once it works again', async ({
  startDeployment,
  mocks: { smtp },
}) => {
  const { server, runMonitor, listAnnouncements } = await startDeployment();
  const titles = ['The bank reported an unknown payment', 'Mail is failing'];
  smtp.settings.isRefusing = true;
  await emitUnknownPayment(server.context);

  for (let runCount = 0; runCount < 5; runCount += 1) await runMonitor();
  expect(await listAnnouncements()).toEqual({ notifications: titles, mails: [] });

  smtp.settings.isRefusing = false;
  await runMonitor();
  await runMonitor(10);
  expect(await listAnnouncements()).toEqual(
    buildAnnouncements(...titles, 'Resolved: Mail is failing'),
  );
});

test('answers a request while its health record is blocked or cannot be written', async ({
  startDeployment,
  clock,
  logLines,
}) => {
  const { server, scenario } = await startDeployment({ needsOwnServer: true });
  const requestCode = await PROVIDERS.smsCodes.prepareCall(scenario);
  const lock = await scenario.acquireTableLock('component_health');
  expect((await requestCode()).error).toBeUndefined();
  await lock.releaseLock();

  await sql`drop table component_health`.execute(scenario.db);
  clock.advanceMinutes(1);
  expect((await requestCode()).error).toBeUndefined();
  await server.context.flushHealth();
  expect(logLines.at(-1)).toMatchObject({ component: 'smsCodes' });
});

test('ignores the past failures of a provider that is no longer configured', async ({
  startDeployment,
}) => {
  const { scenario, runMonitor, getComponent, getStatus } = await startDeployment({
    needsOwnServer: true,
    pushNotifier: undefined,
  });
  const health = { component: 'push', consecutiveFailureCount: 9 };
  await scenario.db.insertInto('componentHealth').values(health).execute();
  await runMonitor();
  expect((await getComponent('push')).state).toBe('disabled');
  expect((await getStatus()).incidents).toEqual([]);
});
