import { expect } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';
import { buildSlot } from '../support/slots.ts';

test('stores no overlap when 50 players book one court through two server processes', async ({
  scenario,
  server,
}) => {
  const club = await scenario.createClub();
  const players = await scenario.createPlayers(50);
  const origins = [server.origin, await scenario.startServerProcess()];
  const startTimes = ['18:00', '18:30', '19:00', '19:30', '20:00'];

  const lock = await scenario.acquireRowLock('courts', club.courts[0].id);
  const requests = players.map(({ token }, index) => {
    const body = buildSlot(club, {
      startTime: startTimes[index % 5],
      durationMinutes: [60, 90, 120][index % 3],
    });
    return createApiClient(origins[index % 2], token).sendRequest('POST /bookings', { body });
  });
  await lock.waitForBlockedTransactions(20);
  await lock.releaseLock();
  const responses = await Promise.all(requests);

  const bookings = await scenario.db
    .selectFrom('orders')
    .select(['startsAt', 'endsAt'])
    .orderBy('startsAt')
    .execute();
  expect(bookings.length).toBeGreaterThan(0);
  expect(bookings.filter(({ startsAt }, index) => startsAt < bookings[index - 1]?.endsAt)).toEqual(
    [],
  );
  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(
    Array(50 - bookings.length).fill('slot_taken'),
  );
});

test('confirms exactly 3 of 10 concurrent unpaid bookings by one player', async ({ scenario }) => {
  const club = await scenario.createClub({ courtCount: 10 });
  const player = await scenario.createPlayer();

  const lock = await scenario.acquireRowLock('users', player.id);
  const requests = club.courts.map((_, courtIndex) =>
    player.sendRequest('POST /bookings', { body: buildSlot(club, { courtIndex }) }),
  );
  await lock.waitForBlockedTransactions(10);
  await lock.releaseLock();

  const errorCodes = (await Promise.all(requests)).flatMap(({ error }) => error?.code ?? []);
  expect(errorCodes).toEqual(Array(7).fill('unpaid_limit_reached'));
  expect((await player.callApi('GET /bookings')).items).toHaveLength(3);
});
