import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildCourtBlock, createFrontDesk } from '../support/frontDesk.ts';
import { createMatch } from '../support/matches.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const listRaceStatuses = async (server, lock, requests) =>
  (await raceWithoutDeadlock(server, lock, requests)).map(({ status }) => status);

test("deletes an account while its owner's request with an Idempotency-Key waits", async ({
  scenario,
  server,
}) => {
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const booking = { body: buildSlot(club), headers: { 'idempotency-key': randomUUID() } };
  const lock = await scenario.acquireRowLock('users', player.id);
  const statuses = await listRaceStatuses(server, lock, [
    () => player.sendRequest('DELETE /me'),
    () => player.sendRequest('POST /bookings', booking),
  ]);
  expect(statuses).toEqual([204, 401]);
});

test.for([
  ['POST /clubs/:clubId/bookings/:bookingId/cancellation', 200],
  ['POST /clubs/:clubId/court-blocks', 201],
])(
  'cancels a tournament while %s cancels its linked booking',
  async ([routeKey, expectedStatus], { scenario, server }) => {
    const { club, player, manager } = await createFrontDesk(scenario);
    const { id: bookingId, court } = await player.bookCourt(buildSlot(club));
    const tournament = await createTournament(scenario, { club, organiser: player });
    const input = {
      params: { clubId: club.id, bookingId },
      body: buildCourtBlock(club, { courtIds: [court.id], endTime: '19:00' }),
    };
    const lock = await scenario.acquireRowLock('tournaments', tournament.id);
    const statuses = await listRaceStatuses(server, lock, [
      () => tournament.sendRequest('POST /cancellation'),
      () => manager.sendRequest(routeKey, input),
    ]);
    expect(statuses).toEqual([200, expectedStatus]);
  },
);

// Waiting would deadlock two players who replace their holds with slots on each other's courts.
test('books a court without waiting for its expired hold at another time', async ({
  scenario,
  clock,
}) => {
  const club = await scenario.createClub();
  const [player, otherPlayer] = await scenario.createPlayers(2);
  const hold = await otherPlayer.bookCourt(buildSlot(club), 'card');
  clock.advanceMinutes(10);
  const lock = await scenario.acquireRowLock('reservations', hold.id, 'owner_id');
  onTestFinished(lock.releaseLock);
  const booking = await player.bookCourt(buildSlot(club, { startTime: '20:00' }));
  expect(booking.status).toBe('confirmed');
});

// The unfilled match's holder, such as the deletion of an account, may need the other match next.
test('holds no lock on a match while its new player waits for their unfilled one', async ({
  scenario,
  clock,
}) => {
  const club = await scenario.createClub();
  const [organiser, player, otherPlayer] = await scenario.createPlayers(3);
  const unfilledMatch = await createMatch(club, [player]);
  const match = await createMatch(club, [organiser], {
    startsAt: buildTbilisiTime(FRIDAY, '18:30'),
  });
  clock.setTime(buildTbilisiTime(FRIDAY, '18:01'));
  const lock = await scenario.acquireRowLock('matches', unfilledMatch.id);
  const pendingResponse = match.takeSeat(player, 1);
  await lock.waitForBlockedTransactions(1);

  const otherResponse = await match.takeSeat(otherPlayer, 2);
  await lock.releaseLock();
  expect([otherResponse.status, (await pendingResponse).status]).toEqual([200, 200]);
});

const MOVED_START = buildTbilisiTime(FRIDAY, '21:00');

/** Books a match of `players` at a new club. Returns the request by which staff move it to `MOVED_START`. */
async function prepareMatchMove(scenario, players, startTime) {
  const { club, manager } = await createFrontDesk(scenario);
  const { id: bookingId } = await players[0].bookCourt(buildSlot(club, { startTime }));
  await createMatch(club, players, { bookingId });
  return () =>
    manager.sendRequest('PATCH /clubs/:clubId/bookings/:bookingId', {
      params: { clubId: club.id, bookingId },
      body: { startsAt: MOVED_START },
    });
}

test('moves two matches that share players to the same time at once', async ({
  scenario,
  server,
}) => {
  const [first, second, third] = await scenario.createPlayers(3);
  const moves = [
    await prepareMatchMove(scenario, [first, second, third], '16:00'),
    await prepareMatchMove(scenario, [third, first], '18:00'),
  ];
  const lock = await scenario.acquireRowLock('match_seats', second.id, 'user_id');
  expect(await listRaceStatuses(server, lock, moves)).toEqual([200, 200]);
});

test('moves a match while one of its players takes a seat at the new time', async ({
  scenario,
  server,
}) => {
  const [organiser, player, otherOrganiser] = await scenario.createPlayers(3);
  const moveBooking = await prepareMatchMove(scenario, [organiser, player], '18:00');
  const otherMatch = await createMatch(await scenario.createClub(), [otherOrganiser], {
    startsAt: MOVED_START,
  });
  const lock = await scenario.acquireRowLock('match_seats', organiser.id, 'user_id');
  const statuses = await listRaceStatuses(server, lock, [
    moveBooking,
    () => otherMatch.takeSeat(player, 1),
  ]);
  expect(statuses).toEqual([200, 409]);
});

test("locks the order before the match when a booking is attached during a player's wait", async ({
  scenario,
  server,
}) => {
  const [club, [organiser, player]] = await Promise.all([
    scenario.createClub(),
    scenario.createPlayers(2),
  ]);
  const { id: bookingId } = await organiser.bookCourt(buildSlot(club));
  const match = await createMatch(club, [organiser]);
  const manager = await scenario.createManager(club);
  const lock = await scenario.acquireRowLock('matches', match.id);
  const statuses = await listRaceStatuses(server, lock, [
    () => match.sendRequest(organiser, 'PUT /matches/:matchId/booking', { bookingId }),
    () => match.joinMatch(player),
    () =>
      manager.sendRequest('PATCH /clubs/:clubId/bookings/:bookingId', {
        params: { clubId: club.id, bookingId },
        body: { durationMinutes: 90 },
      }),
  ]);
  expect(statuses).toEqual([200, 200, 200]);
});
