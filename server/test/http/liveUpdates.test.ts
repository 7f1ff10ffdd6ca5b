import { once } from 'node:events';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { subscribeToChannel } from '../support/liveClient.ts';
import { createMatch } from '../support/matches.ts';
import { buildSlot } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

test('notifies a subscriber on another server process of a booking', async ({ scenario }) => {
  const club = await scenario.createClub();
  const { messageTypes } = await subscribeToChannel(
    await scenario.startServerProcess(),
    `club:${club.id}`,
  );
  await (await scenario.createPlayer()).bookCourt(buildSlot(club));
  await expect.poll(() => messageTypes).toEqual(['subscribed', 'changed']);
});

test('names the write of a change, unless the message also reports another cause', async ({
  scenario,
  server,
}) => {
  const channel = `club:${(await scenario.createClub()).id}`;
  const { socket } = await subscribeToChannel(server.origin, channel);
  for (const [writeIds, expectedWriteId] of [
    [['first', 'first'], 'first'],
    [['first', 'second', 'first'], undefined],
    [[undefined, 'first'], undefined],
  ]) {
    for (const writeId of writeIds) server.context.publishUpdate(channel, writeId);
    const [{ data }] = await once(socket, 'message');
    expect(JSON.parse(data)).toEqual({ type: 'changed', channel, writeId: expectedWriteId });
  }
});

test('checks access per channel kind', async ({ scenario, server }) => {
  const [player, otherPlayer] = await scenario.createPlayers(2);
  const getAnswer = async (channel, token?) =>
    (await subscribeToChannel(server.origin, channel, token)).messageTypes[0];
  expect(await getAnswer(`user:${player.id}`, player.token)).toBe('subscribed');
  expect(await getAnswer(`user:${player.id}`, otherPlayer.token)).toBe('denied');
  expect(await getAnswer(`match:${player.id}`, otherPlayer.token)).toBe('subscribed');
  expect(await getAnswer(`match:${player.id}`)).toBe('denied');
  expect(await getAnswer(`coach:${player.id}`, otherPlayer.token)).toBe('subscribed');
  expect(await getAnswer(`coach:${player.id}`)).toBe('denied');
  expect(await getAnswer('admin:all', (await scenario.createAdmin()).token)).toBe('subscribed');
  expect(await getAnswer('admin:all', player.token)).toBe('denied');
});

test('answers a ping', async ({ server }) => {
  const { socket, messageTypes } = await subscribeToChannel(server.origin, 'match-list:all');
  socket.send(JSON.stringify({ type: 'ping' }));
  await expect.poll(() => messageTypes).toEqual(['subscribed', 'pong']);
});

test('publishes each write to the screens that show its subject', async ({ scenario, server }) => {
  const { club, coach, student, otherStudent } = await createLessonScenario(server, scenario);
  const admin = await scenario.createAdmin();
  const params = { userId: otherStudent.id };
  for (const [channel, subscriber, sendWrite] of [
    ['match-list:all', admin, () => createMatch(club, [student])],
    ['tournament-list:all', admin, () => createTournament(scenario)],
    [
      `coach:${coach.id}`,
      admin,
      () => student.callApi('POST /lessons', { body: coach.buildLesson() }),
    ],
    [
      'coach-list:all',
      admin,
      () => coach.callApi('PATCH /me/coach', { body: { isAutoAccepting: false } }),
    ],
    [
      `user:${otherStudent.id}`,
      otherStudent,
      () => otherStudent.callApi('PATCH /me', { body: { displayName: 'Keti' } }),
    ],
    ['admin:all', admin, () => admin.callApi('DELETE /admin/users/:userId/suspension', { params })],
  ]) {
    const { messageTypes } = await subscribeToChannel(server.origin, channel, subscriber.token);
    await sendWrite();
    await expect.poll(() => messageTypes, { message: channel }).toContain('changed');
  }
});

test.for([
  [1008, 'not JSON'],
  [1009, 'x'.repeat(4097)],
])(
  'closes the socket with code %i on an invalid or oversized message',
  async ([expectedCode, message], { scenario, server }) => {
    const { socket } = await subscribeToChannel(
      server.origin,
      `club:${(await scenario.createClub()).id}`,
    );
    socket.send(message);
    const [{ code }] = await once(socket, 'close');
    expect(code).toBe(expectedCode);
  },
);

test('tells subscribers to refetch after its database listener reconnects', async ({
  scenario,
  server,
}) => {
  const { messageTypes } = await subscribeToChannel(
    server.origin,
    `club:${(await scenario.createClub()).id}`,
  );
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen live_updates'`.execute(
    scenario.db,
  );
  await expect.poll(() => messageTypes).toEqual(['subscribed', 'changed']);
});

test.for([
  ['sign-out', (player) => player.callApi('DELETE /auth/session')],
  [
    'suspension',
    ({ id }, db) =>
      db
        .updateTable('users')
        .set({ suspendedAt: new Date(0) })
        .where('id', '=', id)
        .execute(),
  ],
])('ends a private subscription after %s', async ([, endSession], { scenario, server }) => {
  const player = await scenario.createPlayer();
  const channel = `user:${player.id}`;
  const { messageTypes } = await subscribeToChannel(server.origin, channel, player.token);
  server.context.publishUpdate(channel);
  await expect.poll(() => messageTypes).toEqual(['subscribed', 'changed']);

  await endSession(player, scenario.db);
  server.context.publishUpdate(channel);
  await expect.poll(() => messageTypes).toEqual(['subscribed', 'changed', 'denied']);
});
