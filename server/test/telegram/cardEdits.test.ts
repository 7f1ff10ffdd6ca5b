import { LIMITS } from '@padel/core/limits.ts';
import { expect } from 'vitest';
import { buildBotApiFault } from '../mocks/telegramBotMock.ts';
import { MATCH_START } from '../support/matches.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { test } from '../support/telegramCards.ts';

async function fillMatch({ match, organiser, createFriend }) {
  const friend = await createFriend();
  await match.seatGuest(organiser, 1, 'Ana');
  await match.joinMatch(friend);
  await match.seatGuest(organiser, 3, 'Luka');
  return friend;
}

test('follows a match through filling, its start and its score', async ({
  clock,
  organiser,
  createFriend,
  match,
  postCard,
  runJobsAfter,
}) => {
  const card = await postCard();
  const russianCard = await postCard({ language: 'ru' });
  const friend = await fillMatch({ match, organiser, createFriend });
  await runJobsAfter(1);
  expect(card.getText()).toContain('🟢 Nino  🟢 Ana\n🟢 Dato  🟢 Luka\n\nFull');
  expect(card.listButtonLabels()).toEqual(['Open the app']);

  clock.setTime(MATCH_START);
  await runJobsAfter(-1);
  await runJobsAfter(1);
  expect(card.getText()).toContain('Started · Awaiting result\nUpdated 5 March, 18:00');

  await runJobsAfter(90);
  await match.submitResult(organiser);
  await runJobsAfter(1);
  expect(card.getText()).toContain(
    'Ana · Win 6–3 6–4\n🟢 Dato  🟢 Luka · Loss 3–6 4–6\n\nAwaiting confirmation',
  );
  await match.confirmResult(friend);
  await runJobsAfter(1);
  expect(card.getText()).toContain('Result confirmed');
  expect(russianCard.getText()).toContain('Ana · Победа 6–3 6–4');
});

test('shows a move, a new price and then the cancellation', async ({
  server,
  scenario,
  clock,
  club,
  organiser,
  match,
  postCard,
}) => {
  const manager = await scenario.createManager(club);
  const card = await postCard();
  async function updateBooking(body) {
    await manager.callApi('PATCH /clubs/:clubId/bookings/:bookingId', {
      params: { clubId: club.id, bookingId: match.booking.id },
      body,
    });
    await server.drainJobs();
    clock.advanceMinutes(1);
  }

  await updateBooking({ startsAt: buildTbilisiTime(FRIDAY, '20:00') });
  expect(card.getText()).toContain('20:00–21:00');
  await updateBooking({ priceTetri: 10_000 });
  expect(card.getText()).toContain('25 ₾ each');

  await match.sendRequest(organiser, 'POST /matches/:matchId/cancellation');
  await server.drainJobs();
  expect(card.getText()).toMatch(
    /^❌ Cancelled · Friday, 5 March, 20:00–21:00\nBlue Ridge Padel · Padel\nUpdated/,
  );
  expect(card.listButtonLabels()).toEqual(['Open the app']);
});

test('removes Join from an unfilled match at its start, and shows its later cancellation', async ({
  clock,
  postCard,
  runJobsAfter,
}) => {
  const card = await postCard();
  clock.setTime(MATCH_START);
  await runJobsAfter(0);
  expect(card.getText()).toContain('Started · Not filled');
  expect(card.listButtonLabels()).toEqual(['Open the app']);
  await runJobsAfter(25 * 60);
  expect(card.getText()).toContain('Cancelled');
});

const NAME_CHANGES = {
  renamed: ({ friend }) => friend.callApi('PATCH /me', { body: { displayName: 'David M.' } }),
  deleted: ({ friend }) => friend.callApi('DELETE /me'),
  moderated: ({ friend, admin }) =>
    admin.callApi('DELETE /admin/users/:userId/profile/:field', {
      params: { userId: friend.id, field: 'name' },
    }),
};

test.for([
  ['renamed', 'David'],
  ['deleted', 'Anonymous player'],
  ['moderated', 'Anonymous player'],
])(
  "replaces the name of a %s account on a past match's card",
  async (
    [change, expectedName],
    { server, scenario, clock, organiser, createFriend, match, postCard, runJobsAfter },
  ) => {
    const friend = await fillMatch({ match, organiser, createFriend });
    const card = await postCard();
    clock.setTime(MATCH_START);
    for (const minuteCount of [60, 60]) await runJobsAfter(minuteCount);

    await NAME_CHANGES[change]({ friend, admin: await scenario.createAdmin() });
    await server.drainJobs();
    expect(card.getText()).toContain(`🟢 ${expectedName}  🟢 Luka`);
  },
);

test('learns of a card without inline feedback from any press, and brings it up to date', async ({
  server,
  organiser,
  match,
  postCard,
  runJobsAfter,
}) => {
  const card = await postCard({ hasFeedback: false });
  await match.seatGuest(organiser, 1, 'Ana');
  await runJobsAfter(1);
  expect(card.countEdits()).toBe(0);

  await card.pressJoin();
  await server.drainJobs();
  expect(card.getText()).toContain('🟢 Nino  🟢 Ana');
});

test('sends no edit for a change that the card does not show', async ({
  organiser,
  match,
  postCard,
  runJobsAfter,
}) => {
  const card = await postCard();
  await match.editMatch(organiser, { description: 'Bring balls' });
  await runJobsAfter(60);
  expect(card.countEdits()).toBe(1);
});

test('sends one edit at a time, and one more for all the changes during it', async ({
  server,
  botApi,
  organiser,
  match,
  postCard,
  runJobsAfter,
}) => {
  const card = await postCard();
  const { heldRequests, releaseRequests } = botApi.holdRequests();
  await match.seatGuest(organiser, 1, 'Ana');
  await expect.poll(() => heldRequests).toHaveLength(1);

  await match.seatGuest(organiser, 2, 'Luka');
  await match.seatGuest(organiser, 3, 'Eka');
  await server.runPeriodicJobs();
  expect(heldRequests).toHaveLength(1);
  releaseRequests();
  await runJobsAfter(0.1);

  expect(card.getText()).toContain('🟢 Nino  🟢 Ana\n🟢 Luka  🟢 Eka');
  expect(heldRequests).toHaveLength(2);
});

test('waits for retry_after of a 429, and then sends only the latest state', async ({
  botApi,
  organiser,
  match,
  postCard,
  runJobsAfter,
}) => {
  const card = await postCard();
  botApi.injectFault(
    buildBotApiFault(429, 'Too Many Requests', { retry_after: 600 }),
    'editMessageText',
  );
  await match.seatGuest(organiser, 1, 'Ana');
  await runJobsAfter(1);
  await match.seatGuest(organiser, 2, 'Luka');
  await runJobsAfter(8);
  expect(card.countEdits()).toBe(2);

  await runJobsAfter(1);
  expect(card.getText()).toContain('🟢 Nino  🟢 Ana\n🟢 Luka');
  expect(card.countEdits()).toBe(3);
});

test('restores the earlier state after an edit whose outcome is unknown', async ({
  server,
  botApi,
  createFriend,
  match,
  postCard,
  runJobsAfter,
}) => {
  const friend = await createFriend();
  const card = await postCard();
  botApi.injectFault('resetAfterProcessing', 'editMessageText');
  await match.joinMatch(friend);
  await server.drainJobs();
  expect(card.getText()).toContain('Dato');

  await match.removePlayer(friend, friend);
  await runJobsAfter(1);
  expect(card.getText()).not.toContain('Dato');
});

test('stops editing a deleted message, and keeps editing the other cards', async ({
  botApi,
  organiser,
  match,
  postCard,
  runJobsAfter,
}) => {
  const [deletedCard, card] = [await postCard(), await postCard()];
  botApi.inlineMessages.delete(deletedCard.id);
  for (const seatIndex of [1, 2]) {
    await match.seatGuest(organiser, seatIndex, 'Guest');
    await runJobsAfter(1);
  }
  expect([deletedCard.countEdits(), card.countEdits()]).toEqual([2, 3]);
});

test('replaces a card over the limit with a link that has no names, also after a failed edit', async ({
  botApi,
  createFriend,
  postCard,
  runJobsAfter,
}) => {
  await createFriend();
  const cards = [];
  while (cards.length < LIMITS.telegramCardsPerMatch) cards.push(await postCard());
  botApi.injectFault({ status: 502, body: 'Bad Gateway' }, 'editMessageText');
  const linkCard = await postCard();
  await runJobsAfter(1);

  await cards[0].pressJoin();
  await runJobsAfter(1);
  expect(cards.filter((card) => !card.getText().includes('Dato'))).toEqual([]);
  expect(linkCard.getText()).toBe('🎾 Match\nPadel\nTo take a seat, open the match in the app.');
  expect(linkCard.listButtonLabels()).toEqual(['Open the app']);
  expect(linkCard.countEdits()).toBe(2);
});
