import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { deliverUpdate } from '../../dev/fakeTelegram.ts';
import { createMatch, listNotificationTypes, MATCH_START } from '../support/matches.ts';
import { blockPlayer } from '../support/recipients.ts';
import { createScenario } from '../support/scenario.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { buildSender, FRIEND_ID, test } from '../support/telegramCards.ts';
import { startTestServer } from '../support/testServer.ts';

const buildChatUrl = (matchId) => `https://t.me/padel_demo_bot?start=match_${matchId}`;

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

  const urls = (await Promise.all(presses)).flatMap(({ url }) => url ?? []);
  expect(urls).toEqual(Array(2).fill(buildChatUrl(match.id)));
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

    expect((await (await postCard()).pressJoin()).url).toBe(buildChatUrl(match.id));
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
  expect((await card.pressJoin()).url).toBe(buildChatUrl(match.id));
  expect(await listSeatedIds(match, organiser)).toEqual([organiser.id]);
});

const REFUSAL_CAUSES = {
  'is suspended': ({ scenario, friend }) =>
    scenario.db
      .updateTable('users')
      .set({ suspendedAt: new Date(0) })
      .where('id', '=', friend.id)
      .execute(),
  'is outside the level range': ({ match, organiser }) =>
    match.editMatch(organiser, { minRatingMilli: 4000 }),
  'is banned at the club': ({ scenario, club, friend }) => scenario.banPlayer(club, friend),
  'is blocked by the organiser': ({ organiser, friend }) => blockPlayer(organiser, friend),
  'was removed': async ({ match, organiser, friend }) => {
    await match.joinMatch(friend);
    await match.removePlayer(organiser, friend);
  },
  'has an overlapping match': ({ club, friend }) => createMatch(club, [friend]),
  'has an overlapping booking': async ({ scenario, friend }) =>
    friend.bookCourt(buildSlot(await scenario.createClub({ name: 'Hilltop' }))),
  'joins an open match after its start': async ({ clock, match, organiser }) => {
    await match.editMatch(organiser, { visibility: 'open' });
    clock.setTime(MATCH_START);
  },
  'joins a cancelled match': ({ match, organiser }) =>
    match.sendRequest(organiser, 'POST /matches/:matchId/cancellation'),
};

test.for(Object.keys(REFUSAL_CAUSES))(
  'sends a player who %s to the Mini App',
  async (cause, { scenario, clock, club, organiser, createFriend, match, postCard }) => {
    const friend = await createFriend();
    const card = await postCard();
    await REFUSAL_CAUSES[cause]({ scenario, clock, club, organiser, friend, match });

    expect((await card.pressJoin()).url).toBe(buildChatUrl(match.id));
    expect(await listSeatedIds(match, organiser)).toEqual([organiser.id]);
  },
);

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
  const scenario = createScenario(server);
  const friend = await scenario.createPlayer({ telegramId: FRIEND_ID });
  await friend.callApi('PATCH /me', { body: { displayName: 'Dato' } });

  const matchId = (await createMatch(await scenario.createClub(), [await scenario.createPlayer()]))
    .id;
  const press = {
    id: '1',
    from: buildSender(FRIEND_ID),
    chat_instance: '1',
    data: `card_en_${matchId}`,
  };
  expect((await deliverUpdate(server, { callback_query: press })).url).toBe(buildChatUrl(matchId));
});
