import { randomUUID } from 'node:crypto';
import { addDays } from '@padel/core/domain/dates.ts';
import { createRandomGenerator } from '@padel/core/domain/random.ts';
import { roundRating } from '@padel/core/domain/ratingScale.ts';
import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { writeRating } from '../../src/features/ratings/ratingStore.ts';
import { test } from '../support/fixtures.ts';
import { createPlayedMatch, insertPlayedMatch, STRAIGHT_SETS } from '../support/matches.ts';
import { buildTbilisiTime, START_TIME, TODAY } from '../support/slots.ts';

const CONFIRMED = { sets: STRAIGHT_SETS, isConfirmed: true };

const getProfile = (viewer, { id: userId } = viewer, query?) =>
  viewer.callApi('GET /players/:userId', { params: { userId }, query });
const getRanking = (viewer, query?) =>
  viewer.callApi('GET /cities/:cityId/ranking', { params: { cityId: viewer.cityId }, query });

function verifyPlayer(server, player, ratingMilli, coach = player) {
  return runTransaction(server.context, (transaction) =>
    writeRating(
      transaction,
      { userId: player.id, sport: 'padel', ratingMilli, isVerified: true },
      { reason: 'verification', actorId: coach.id },
    ),
  );
}

test("shows the last 10 matches from the player's side, and no contact details", async ({
  server,
  scenario,
}) => {
  const { club, players } = await createPlayedMatch(server, scenario, { sets: STRAIGHT_SETS });
  const matchIds = [];
  for (let daysAgo = 12; daysAgo >= 2; daysAgo -= 1)
    matchIds.unshift(
      (await insertPlayedMatch(server, club, players, { ...CONFIRMED, daysAgo })).id,
    );

  const profile = await getProfile(await scenario.createPlayer(), players[2]);
  expect(profile.recentMatches.map(({ id }) => id)).toEqual(matchIds.slice(0, 10));
  expect(profile.recentMatches[0]).toMatchObject({
    startsAt: '2027-02-27T18:00:00+04:00',
    score: {
      sets: [
        [3, 6],
        [4, 6],
      ],
    },
    ratingChange: { afterMilli: profile.rating.ratingMilli },
  });
  expect(profile.ratingSeries.slice(0, 2)).toMatchObject([
    { ratingMilli: 3000 },
    { ratingMilli: 2820, date: '2027-02-17' },
  ]);
  expect(JSON.stringify(profile)).not.toContain(players[2].phone);
  expect(await getProfile(players[0], players[2], { sport: 'tennis' })).toMatchObject({
    rating: null,
    cityRank: null,
    recentMatches: [],
  });
});

test('answers not_found for an unknown or deleted player and an unknown city', async ({
  scenario,
}) => {
  const viewer = await scenario.createPlayer();
  const deletedPlayer = await scenario.createPlayer({ deletedAt: START_TIME });
  await expect(getProfile(viewer, { id: randomUUID() })).rejects.toThrow('not_found');
  await expect(getProfile(viewer, deletedPlayer)).rejects.toThrow('not_found');
  await expect(getRanking({ ...viewer, cityId: randomUUID() })).rejects.toThrow('not_found');
});

test('names the coach of a verification in the rating history', async ({ server, scenario }) => {
  const [player, coach] = await scenario.createPlayers(2);
  await verifyPlayer(server, player, 4250, coach);
  const { items } = await coach.callApi('GET /players/:userId/rating-history', {
    params: { userId: player.id },
  });
  expect(items).toMatchObject([
    {
      reason: 'verification',
      beforeMilli: 3000,
      afterMilli: 4250,
      coach: { displayName: coach.displayName },
    },
    { reason: 'questionnaire', beforeMilli: null, coach: null },
  ]);
});

test('ranks a player while 5 competitive matches fall in the last 180 days', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, players } = await createPlayedMatch(server, scenario, {
    ...CONFIRMED,
    matchType: 'friendly',
  });
  for (const daysAgo of [181, 179, 30, 20, 10])
    await insertPlayedMatch(server, club, players, { ...CONFIRMED, daysAgo });
  expect(await getProfile(players[2])).toMatchObject({ cityRank: null, missingMatchCount: 1 });

  await insertPlayedMatch(server, club, players, { ...CONFIRMED, daysAgo: 5 });
  expect(await getProfile(players[2])).toMatchObject({ cityRank: 3, missingMatchCount: 0 });
  expect((await getRanking(players[2])).items.map(({ rank }) => rank)).toEqual([1, 1, 3, 3]);

  clock.setTime(buildTbilisiTime(addDays(TODAY, 1), '18:00'));
  expect(await getProfile(players[2])).toMatchObject({ cityRank: null, missingMatchCount: 1 });
  expect(await getRanking(players[2])).toEqual({ items: [], nextCursor: null, ownEntry: null });
});

test('agrees with a direct count after rating, city, suspension and expiry changes', async ({
  server,
  scenario,
}) => {
  const { db } = scenario;
  const getRandom = createRandomGenerator(4);
  const players = await scenario.createPlayers(24);
  const [expiredPlayer, suspendedPlayer, deletedPlayer, relocatedPlayer, ...rankedPlayers] =
    players;
  await db
    .insertInto('rankingEntries')
    .values(
      players.map(({ id }) => ({
        userId: id,
        sport: 'padel',
        rankedUntil: id === expiredPlayer.id ? START_TIME : '2028-01-01',
      })),
    )
    .execute();
  const ratingById = new Map(players.map(({ id }) => [id, 2950 + Math.floor(getRandom() * 100)]));
  await Promise.all(
    players.map((player) => verifyPlayer(server, player, ratingById.get(player.id))),
  );
  const updateUser = ({ id }, change) =>
    db.updateTable('users').set(change).where('id', '=', id).execute();
  await updateUser(suspendedPlayer, { suspendedAt: START_TIME });
  await updateUser(deletedPlayer, { deletedAt: START_TIME });
  await updateUser(relocatedPlayer, {
    cityId: db.selectFrom('cities').select('id').where('sortIndex', '=', 1),
  });

  const entries = rankedPlayers.map(({ id }) => ({
    id,
    ratingMilli: roundRating(ratingById.get(id)),
  }));
  const expected = entries
    .map((entry) => ({
      ...entry,
      rank: 1 + entries.filter(({ ratingMilli }) => ratingMilli > entry.ratingMilli).length,
    }))
    .toSorted((first, second) => first.rank - second.rank || (first.id < second.id ? -1 : 1));
  const viewer = rankedPlayers.find(({ id }) => id === expected[12].id);

  async function assertRanking() {
    for (const offset of [0, 7, 14]) {
      expect(await getRanking(viewer, { limit: 7, cursor: String(offset) })).toMatchObject({
        items: expected.slice(offset, offset + 7),
        nextCursor: offset === 14 ? null : String(offset + 7),
        ownEntry: expected[12],
      });
    }
    expect((await getRanking(viewer, { origin: 'caller' })).items).toMatchObject(expected.slice(9));
    expect((await getProfile(viewer)).cityRank).toBe(expected[12].rank);
    expect((await getProfile(viewer, relocatedPlayer)).cityRank).toBe(1);
  }
  await assertRanking();
  await scenario.runJobs();
  await assertRanking();
});
