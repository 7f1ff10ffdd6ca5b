import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildBotApiFault } from '../mocks/telegramBotMock.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { test } from '../support/jobQueues.ts';
import { subscribeToChannel } from '../support/liveClient.ts';
import { SHORT_TIMEOUT } from '../support/providerFixtures.ts';
import {
  bookEveryCourt,
  createBookedPlayer,
  listDeliveryStatuses,
  registerDevice,
} from '../support/recipients.ts';

const NOTIFIED = { needsCall: false, isSending: false };
const SENDING = { needsCall: false, isSending: true };
const NEEDS_CALL = { needsCall: true, isSending: false };

const listChatIds = (bot) => bot.requests.map(({ json }) => json.chat_id);

/** Returns a club with one booking, whose player by default has both a push token and Telegram. */
async function createBookedClub(scenario, playerOptions?) {
  const { club, desk, manager } = await createFrontDesk(scenario);
  const player = await createBookedPlayer(scenario, club, { telegramId: '1001', ...playerOptions });
  const getContactState = async (courtBlock) =>
    (await desk.getCourtBlock(courtBlock.id)).cancellations[0];
  return { club, desk, manager, player, getContactState };
}

test.for([
  ['push_accepted', {}, NOTIFIED],
  ['bot_sent', { hasPushToken: false }, NOTIFIED],
  ['muted', { mutedCategories: ['bookings'] }, NEEDS_CALL],
  ['no_channel', { hasPushToken: false, telegramId: null }, NEEDS_CALL],
])('records %s', async ([status, playerOptions, expected], { server, scenario, mocks }) => {
  const { desk, player, getContactState } = await createBookedClub(scenario, playerOptions);
  const courtBlock = await desk.createCourtBlock();
  await server.drainJobs();
  expect(await listDeliveryStatuses(scenario, player)).toEqual([status]);
  expect(await getContactState(courtBlock)).toMatchObject(expected);
  expect(mocks.push.requests.length + mocks.bot.requests.length).toBe(expected.needsCall ? 0 : 1);
});

test.for([
  ['refuses', { status: 401, body: { errors: [{ code: 'UNAUTHORIZED' }] } }],
  ['fails', { status: 503 }],
  ['hangs', 'timeout'],
])(
  'retries once and then sends by the bot when push %s',
  async ([, fault], { server, scenario, mocks: { push, bot }, configureAdapter, logLines }) => {
    const { desk, player } = await createBookedClub(scenario);
    if (fault === 'timeout') configureAdapter('pushNotifier', SHORT_TIMEOUT);
    push.setFaultSelector(() => fault);
    await desk.createCourtBlock();
    await server.drainJobs();
    expect(logLines.filter(({ msg }) => msg === 'push request failed')).toHaveLength(2);
    expect(listChatIds(bot)).toEqual(['1001']);
    expect(await listDeliveryStatuses(scenario, player)).toEqual(['bot_sent']);
  },
);

test('sends nothing by the bot when the retry of a push succeeds', async ({
  server,
  scenario,
  mocks: { push, bot },
}) => {
  const { desk, player } = await createBookedClub(scenario);
  push.injectFault({ status: 503 });
  await desk.createCourtBlock();
  await server.drainJobs();
  expect(push.messages).toMatchObject([{ to: player.pushToken }]);
  expect(bot.requests).toEqual([]);
});

test.for([
  ['refuses', buildBotApiFault(403, 'Forbidden: bot was blocked by the user'), 0],
  ['fails', buildBotApiFault(502, 'Bad Gateway'), 2],
  ['hangs', 'timeout', 2],
])(
  'lists the customer for a call when the bot %s',
  async ([, fault, failureCount], { server, scenario, mocks, configureAdapter, logLines }) => {
    const { desk, player, getContactState } = await createBookedClub(scenario, {
      hasPushToken: false,
    });
    if (fault === 'timeout') configureAdapter('telegramNotifier', SHORT_TIMEOUT);
    mocks.bot.setFaultSelector(() => fault);
    const courtBlock = await desk.createCourtBlock();
    await server.drainJobs();
    expect(logLines.filter(({ msg }) => msg === 'bot message failed')).toHaveLength(failureCount);
    expect(await listDeliveryStatuses(scenario, player)).toEqual(['failed']);
    expect(await getContactState(courtBlock)).toMatchObject(NEEDS_CALL);
  },
);

test('shows a message as sending for at most 5 minutes, and publishes its outcome', async ({
  server,
  scenario,
  clock,
  mocks: { push },
}) => {
  const { club, desk, manager, getContactState } = await createBookedClub(scenario);
  const { releaseRequests } = push.holdRequests();
  const courtBlock = await desk.createCourtBlock();
  expect(courtBlock.cancellations).toMatchObject([SENDING]);
  clock.advanceMinutes(4);
  expect(await getContactState(courtBlock)).toMatchObject(SENDING);
  clock.advanceMinutes(1);
  expect(await getContactState(courtBlock)).toMatchObject(NEEDS_CALL);

  const { messageTypes } = await subscribeToChannel(
    server.origin,
    `club:${club.id}`,
    manager.token,
  );
  releaseRequests();
  await server.drainJobs();
  await expect.poll(() => messageTypes.length).toBeGreaterThan(1);
  expect(await getContactState(courtBlock)).toMatchObject(NOTIFIED);
});

test.for([
  ['bot_sent', { telegramId: '1001', failingTokens: ['phone', 'tablet'] }, NOTIFIED],
  ['failed', { telegramId: null, failingTokens: ['phone', 'tablet'] }, NEEDS_CALL],
  ['push_accepted', { telegramId: '1001', failingTokens: ['tablet'] }, NOTIFIED],
])(
  'records %s after the receipts for %j',
  async ([status, { telegramId, failingTokens }, expected], { server, scenario, clock, mocks }) => {
    const { desk, player, getContactState } = await createBookedClub(scenario, {
      telegramId,
      hasPushToken: false,
    });
    for (const token of ['phone', 'tablet'])
      await registerDevice(await scenario.signIn(player), token);
    for (const token of failingTokens)
      mocks.push.receiptErrorByToken.set(token, 'DeviceNotRegistered');
    const courtBlock = await desk.createCourtBlock();
    await server.drainJobs();
    expect(await listDeliveryStatuses(scenario, player)).toEqual(['push_accepted']);

    clock.advanceMinutes(15);
    await scenario.runJobs();
    expect(await listDeliveryStatuses(scenario, player)).toEqual([status]);
    expect(listChatIds(mocks.bot)).toEqual(status === 'bot_sent' ? ['1001'] : []);
    expect(await getContactState(courtBlock)).toMatchObject(expected);
  },
);

test('delays only the bot message that was rate-limited, by its retry_after', async ({
  server,
  scenario,
  boss,
  mocks: { bot },
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 10 });
  await bookEveryCourt(scenario, club, (index) => ({
    hasPushToken: false,
    telegramId: `10${index}`,
  }));
  bot.injectFault(buildBotApiFault(429, 'Too Many Requests', { retry_after: 600 }));
  const courtBlock = await desk.createCourtBlock();
  const countSendingMessages = async () =>
    (await desk.getCourtBlock(courtBlock.id)).cancellations.filter(({ isSending }) => isSending)
      .length;
  await server.drainJobs();
  expect([bot.requests.length, await countSendingMessages()]).toEqual([10, 1]);
  const [job] = await boss.findJobs('sendBotMessage', { queued: true });
  expect(job.startAfter - job.createdOn).toBe(600_000);

  // pg-boss reads PostgreSQL's clock.
  await sql`update pgboss.job set start_after = now() where id = ${job.id}`.execute(scenario.db);
  await server.drainJobs();
  expect([bot.requests.length, await countSendingMessages()]).toEqual([11, 0]);
  expect(listChatIds(bot).at(-1)).toBe(listChatIds(bot)[0]);
});

test("delivers the rest of a batch that has an unregistered, a refused and another project's token", async ({
  server,
  scenario,
  mocks: { push, bot },
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 4 });
  const [unregisteredPlayer, refusedPlayer, otherProjectPlayer, player] = await bookEveryCourt(
    scenario,
    club,
    (index) => ({ telegramId: `10${index}` }),
  );
  push.projectByToken.set(otherProjectPlayer.pushToken, '@other/app');
  push.ticketErrorByToken
    .set(unregisteredPlayer.pushToken, 'DeviceNotRegistered')
    .set(refusedPlayer.pushToken, 'MessageRateExceeded')
    .set(otherProjectPlayer.pushToken, 'InvalidCredentials');
  await desk.createCourtBlock();
  await server.drainJobs();
  expect(push.messages).toMatchObject([{ to: player.pushToken }]);
  expect(new Set(listChatIds(bot))).toEqual(new Set(['100', '101', '102']));
});
