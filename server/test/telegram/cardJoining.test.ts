import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { deliverUpdate } from '../../dev/fakeTelegram.ts';
import { createMatch, listNotificationTypes, MATCH_START } from '../support/matches.ts';
import { blockPlayer } from '../support/recipients.ts';
import { createScenario } from '../support/scenario.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { buildSender, FRIEND_ID, test } from '../support/telegramCards.ts';
import { startTestServer } from '../support/testServer.ts';

const listSeatedIds = async (match, viewer) =>
  (await match.getDetails(viewer)).seats.map(({ userId }) => userId);

test('seats a linked player with one press, answers in their language and edits the card', async ({
  server,
  organiser,
  createFriend,
  match,
  postCard,
}) => {
  const friend = await createFriend({ language: 'uk' });
  const card = await postCard();

  expect(await card.pressJoin()).toMatchObject({
    method: 'answerCallbackQuery',
    text: 'Ви у грі! Blue Ridge Padel, 5 березня, 18:00',
    show_alert: false,
  });
  await server.drainJobs();
  expect(await listSeatedIds(match, organiser)).toEqual([organiser.id, friend.id]);
  expect(card.getText()).toContain('🟢 Nino  🟢 Dato\n⚪ Free seat  ⚪ Free seat\n\n2 seats left');
});

test('applies a repeated callback once, also after its player has left', async ({
  organiser,
  createFriend,
  match,
  postCard,
}) => {
  const friend = await createFriend();
  const card = await postCard();
  const pressJoin = (id) => card.pressJoin(FRIEND_ID, { id });

  for (const { text } of await Promise.all(['1', '1', '2'].map(pressJoin)))
    expect(text).toContain("You're in!");
  expect(await listSeatedIds(match, organiser)).toEqual([organiser.id, friend.id]);
  expect(await listNotificationTypes(organiser)).toEqual(['matches.seatTaken']);

  await match.removePlayer(friend, friend);
  expect((await pressJoin('1')).text).toBe('');
  expect(await listSeatedIds(match, organiser)).toEqual([organiser.id]);
});

test('gives the last seat to one of three concurrent presses', async ({
  scenario,
  organiser,
  createFriend,
  match,
  postCard,
}) => {
  const telegramIds = [2001, 2002, 2003];
  for (const telegramId of telegramIds) await createFriend({ telegramId });
  for (const seatIndex of [1, 2]) await match.seatGuest(organiser, seatIndex, 'Guest');
  const card = await postCard();

  const lock = await scenario.acquireRowLock('orders', match.booking.id);
  const presses = telegramIds.map((telegramId) => card.pressJoin(telegramId));
  await lock.waitForBlockedTransactions(presses.length);
  await lock.releaseLock();

  const refusals = (await Promise.all(presses)).filter((answer) => answer.show_alert);
  expect(refusals.map(({ text }) => text)).toEqual(
    Array(2).fill('All seats are taken.\nTo be told if a seat frees up, open the app.'),
  );
  expect(await listSeatedIds(match, organiser)).toHaveLength(4);
});

test.for([
  ['no account', { telegramId: null }],
  ['no phone number', { phone: null }],
  ['no rating', { mainSport: 'tennis' }],
])(
  'sends a player with %s to the Mini App',
  async ([, options], { organiser, createFriend, match, postCard }) => {
    await createFriend(options);
    await match.editMatch(organiser, { matchType: 'competitive' });

    expect((await (await postCard()).pressJoin()).url).toBe(
      `https://t.me/padel_demo_bot?start=match_${match.id}`,
    );
    expect(await listSeatedIds(match, organiser)).toEqual([organiser.id]);
  },
);

test('sends a player to the Mini App for a seat of a private match that has started', async ({
  clock,
  organiser,
  createFriend,
  match,
  postCard,
}) => {
  await createFriend();
  const card = await postCard();
  clock.setTime(MATCH_START);
  expect((await card.pressJoin()).url).toBe(`https://t.me/padel_demo_bot?start=match_${match.id}`);
  expect(await listSeatedIds(match, organiser)).toEqual([organiser.id]);
});

const REFUSAL_CAUSES = {
  'This account is suspended.': ({ scenario, friend }) =>
    scenario.db
      .updateTable('users')
      .set({ suspendedAt: new Date(0) })
      .where('id', '=', friend.id)
      .execute(),
  'This is for levels 4.00–7.00. Yours is 3.00.': ({ match, organiser }) =>
    match.editMatch(organiser, { minRatingMilli: 4000 }),
  "This club doesn't accept your bookings.": ({ scenario, club, friend }) =>
    scenario.banPlayer(club, friend),
  "You can't join this organiser's games.": ({ organiser, friend }) =>
    blockPlayer(organiser, friend),
  'The organiser removed you.': async ({ match, organiser, friend }) => {
    await match.joinMatch(friend);
    await match.removePlayer(organiser, friend);
  },
  'You already have a match at this time.': ({ club, friend }) => createMatch(club, [friend]),
  'You already have a court then: Hilltop, 5 March, 18:00–19:00\nTo join anyway, open the app.':
    async ({ scenario, friend }) =>
      friend.bookCourt(buildSlot(await scenario.createClub({ name: 'Hilltop' }))),
  'This match has already started.': async ({ clock, match, organiser }) => {
    await match.editMatch(organiser, { visibility: 'open' });
    clock.setTime(MATCH_START);
  },
  'This match was cancelled.': ({ match, organiser }) =>
    match.sendRequest(organiser, 'POST /matches/:matchId/cancellation'),
};

test.for(Object.keys(REFUSAL_CAUSES))(
  'refuses Join with the alert %j',
  async (text, { scenario, clock, club, organiser, createFriend, match, postCard }) => {
    const friend = await createFriend();
    const card = await postCard();
    await REFUSAL_CAUSES[text]({ scenario, clock, club, organiser, friend, match });

    expect(await card.pressJoin()).toMatchObject({
      text: expect.stringContaining(text),
      show_alert: true,
    });
    expect(await listSeatedIds(match, organiser)).toEqual([organiser.id]);
  },
);

test("shortens an alert to the Bot API's 200 characters", async ({
  scenario,
  createFriend,
  postCard,
}) => {
  const friend = await createFriend({ language: 'ru' });
  await friend.bookCourt(buildSlot(await scenario.createClub({ name: '🎾'.repeat(80) })));
  const { text } = await (await postCard()).pressJoin();
  expect([text.length, text.isWellFormed()]).toEqual([200, true]);
});

test('keeps a card on its match whatever data a press sends', async ({
  club,
  organiser,
  createFriend,
  postCard,
  runJobsAfter,
}) => {
  await createFriend();
  const otherMatch = await createMatch(club, [organiser], {
    startsAt: buildTbilisiTime(FRIDAY, '10:00'),
  });
  const card = await postCard();

  for (const data of [
    undefined,
    'card_en_1',
    `card_en_${randomUUID()}`,
    `card_ru_${otherMatch.id}`,
  ])
    expect((await card.pressJoin(FRIEND_ID, { data })).method).toBe('answerCallbackQuery');
  await runJobsAfter(60);
  expect(card.getText()).toContain('Friday, 5 March, 18:00–19:00');
});

test("counts a press towards the account's write limit", async ({ onTestFinished }) => {
  const server = await startTestServer({ environment: { WRITES_PER_ACCOUNT_PER_MINUTE: '1' } });
  onTestFinished(server.stopServer);
  const friend = await createScenario(server).createPlayer({ telegramId: FRIEND_ID });
  await friend.callApi('PATCH /me', { body: { displayName: 'Dato' } });

  const press = {
    id: '1',
    from: buildSender(FRIEND_ID),
    chat_instance: '1',
    data: `card_en_${randomUUID()}`,
  };
  expect((await deliverUpdate(server, { callback_query: press })).text).toContain(
    'Too many changes',
  );
});
