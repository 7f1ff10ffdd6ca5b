import { expect } from 'vitest';
import { confirmOverdueResults } from '../../src/features/matches/results/confirmResult.ts';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';
import {
  createCoPlayers,
  createMatch,
  createPlayedMatch,
  insertPlayedMatch,
  listIds,
  listRatings,
  PRIVATE_MATCH,
  RESULT_SUBMISSION_TIME,
  STRAIGHT_SETS,
} from '../support/matches.ts';

/** Starts `operations` so that they wait for the match's lock in that order, then releases it. */
async function raceOnMatch(scenario, match, operations) {
  const lock = await scenario.acquireRowLock('matches', match.id);
  const outcomes = [];
  for (const startOperation of operations) {
    outcomes.push(startOperation());
    await lock.waitForBlockedTransactions(outcomes.length);
  }
  await lock.releaseLock();
  return (await Promise.all(outcomes)).map((response) => response?.error?.code);
}

test('gives the last seat to one of 20 players on two server processes', async ({
  scenario,
  server,
}) => {
  const players = await scenario.createPlayers(23);
  const match = await createMatch(await scenario.createClub(), players.splice(0, 3));
  const origins = [server.origin, await scenario.startServerProcess()];
  const errorCodes = await raceOnMatch(
    scenario,
    match,
    players.map(
      ({ token }, index) =>
        () =>
          match.takeSeat(createApiClient(origins[index % 2], token), 3),
    ),
  );
  expect(errorCodes.filter(Boolean)).toEqual(Array(19).fill('seat_taken'));
  const { status, seats } = await match.getDetails(players[0]);
  expect([status, seats[3].userId]).toEqual(['full', players[errorCodes.indexOf(undefined)].id]);
});

test.for([1, 3])(
  'seats %i of six invitees who accept at once on two server processes',
  async (freeSeatCount, { scenario, server }) => {
    const [club, players] = await Promise.all([
      scenario.createClub(),
      scenario.createPlayers(4 - freeSeatCount),
    ]);
    const invitees = await createCoPlayers({ server, scenario }, club, players[0], 6);
    const match = await createMatch(club, players, {
      ...PRIVATE_MATCH,
      inviteeIds: listIds(invitees),
    });
    const origins = [server.origin, await scenario.startServerProcess()];
    const errorCodes = await raceOnMatch(
      scenario,
      match,
      invitees.map(
        ({ token }, index) =>
          () =>
            match.joinMatch(createApiClient(origins[index % 2], token)),
      ),
    );

    expect(errorCodes.filter(Boolean)).toEqual(Array(6 - freeSeatCount).fill('match_full'));
    const details = await match.getDetails(players[0]);
    const { seated, refused } = Object.groupBy(listIds(invitees), (_, index) =>
      errorCodes[index] ? 'refused' : 'seated',
    );
    expect(new Set(details.seats.map(({ userId }) => userId))).toEqual(
      new Set([...listIds(players), ...seated]),
    );
    expect(new Set(listIds(details.invitees))).toEqual(new Set(refused));
  },
);

test.for([false, true])(
  'applies a result once when confirmations race the automatic one (automatic first: %s)',
  async (isReversed, { scenario, server, clock }) => {
    const { players, match } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
    clock.advanceMinutes(48 * 60);
    const operations = [
      () => match.confirmResult(players[2]),
      () => match.confirmResult(players[3]),
      () => confirmOverdueResults(server.context, clock.getTime()),
    ];
    const errorCodes = await raceOnMatch(
      scenario,
      match,
      isReversed ? operations.toReversed() : operations,
    );
    expect(errorCodes.filter(Boolean)).toEqual([]);
    expect(await listRatings(players)).toEqual([3180, 3180, 2820, 2820]);
    expect(await players[0].listNotifications()).toHaveLength(1);
  },
);

test.for([
  ['confirmResult', 'disputeResult', 'result_confirmed', 3180],
  ['disputeResult', 'confirmResult', 'result_disputed', 3000],
])(
  'accepts %s and refuses a concurrent %s',
  async ([first, second, errorCode, ratingMilli], { scenario, server }) => {
    const { players, match } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
    const errorCodes = await raceOnMatch(scenario, match, [
      () => match[first](players[2]),
      () => match[second](players[3]),
    ]);
    expect(errorCodes).toEqual([undefined, errorCode]);
    expect((await listRatings(players))[0]).toBe(ratingMilli);
  },
);

test('refuses the confirmation of a score that was corrected meanwhile', async ({
  scenario,
  server,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
  const errorCodes = await raceOnMatch(scenario, match, [
    () => match.submitResult(players[0], [[6, 0]]),
    () => match.confirmResult(players[2], STRAIGHT_SETS),
  ]);
  expect(errorCodes).toEqual([undefined, 'result_changed']);
  expect((await match.getDetails(players[2])).result).toMatchObject({
    status: 'pending',
    sets: [[6, 0]],
  });
});

test('chains the rating history when two matches of the same players are confirmed at once', async ({
  scenario,
  server,
}) => {
  const sets = STRAIGHT_SETS;
  const { club, players, match } = await createPlayedMatch(server, scenario, { sets });
  const reversedMatch = await insertPlayedMatch(server, club, players.toReversed(), {
    sets,
    daysAgo: 2,
  });

  const firstUserId = players.map(({ id }) => id).toSorted()[0];
  const lock = await scenario.acquireRowLock('ratings', firstUserId, 'user_id');
  const requests = [match.confirmResult(players[2]), reversedMatch.confirmResult(players[0])];
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();

  expect((await Promise.all(requests)).map(({ status }) => status)).toEqual([200, 200]);
  for (const player of players) {
    const { items } = await player.callApi('GET /players/:userId/rating-history', {
      params: { userId: player.id },
    });
    expect(items.map(({ beforeMilli }) => beforeMilli)).toEqual([items[1].afterMilli, 3000, null]);
    // Each team wins one match: the first from 3.0 against 3.0, the second from 2.82 against 3.18.
    expect(
      items.slice(0, 2).map(({ beforeMilli, afterMilli }) => Math.abs(afterMilli - beforeMilli)),
    ).toEqual([229, 180]);
    expect((await player.callApi('GET /me')).ratings).toMatchObject([
      { ratingMilli: items[0].afterMilli, reliability: 20 },
    ]);
  }
});

test('refuses to free a seat once a result exists, even if the request came before the start', async ({
  scenario,
  clock,
}) => {
  const players = await scenario.createPlayers(4);
  const match = await createMatch(await scenario.createClub(), players);
  const lock = await scenario.acquireRowLock('users', players[3].id);
  const leaveRequest = match.removePlayer(players[3], players[3]);
  await lock.waitForBlockedTransactions(1);
  clock.setTime(RESULT_SUBMISSION_TIME);
  await match.submitResult(players[0]);
  await lock.releaseLock();

  expect((await leaveRequest).error?.code).toBe('match_started');
  expect((await match.getDetails(players[0])).seats).toHaveLength(4);
});
