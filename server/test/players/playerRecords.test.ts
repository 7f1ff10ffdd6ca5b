import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { runWithClient } from '../../src/database/connection.ts';
import { test } from '../support/fixtures.ts';
import {
  createMatch,
  createPlayedMatch,
  insertPlayedMatch,
  listIds,
  PRIVATE_MATCH,
  RESULT_SUBMISSION_TIME,
  STRAIGHT_SETS,
} from '../support/matches.ts';

const MIGRATION_URL = new URL(
  '../../src/database/migrations/0206_player_records.sql',
  import.meta.url,
);
const DRAWN_SETS = [
  [6, 3],
  [3, 6],
];

const getProfile = (viewer, { id: userId } = viewer, query?) =>
  viewer.callApi('GET /players/:userId', { params: { userId }, query });

/** Ana wins twice with Beka, wins, draws and loses with Dato, and loses singles to Beka. */
async function createHistory(server, scenario) {
  const [club, [ana, beka, dato, eka]] = [
    await scenario.createClub(),
    await scenario.createPlayers(4),
  ];
  const matches = [
    { players: [beka, undefined, ana], seatCount: 2 },
    { players: [beka, eka, dato, ana] },
    { players: [ana, dato, beka, eka], sets: DRAWN_SETS },
    { players: [ana, dato, beka, eka] },
    { players: [beka, ana, dato, eka], matchType: 'friendly' },
    { players: [ana, beka, dato, eka] },
  ];
  for (const [index, { players, ...options }] of matches.entries())
    await insertPlayedMatch(server, club, players, {
      daysAgo: index + 1,
      sets: STRAIGHT_SETS,
      isConfirmed: true,
      ...options,
    });
  return { club, ana, beka, dato, eka };
}

test('counts doubles and singles, and names partners and opponents', async ({
  server,
  scenario,
}) => {
  const { ana, beka, dato, eka } = await createHistory(server, scenario);
  const profile = await getProfile(beka, ana);
  expect(profile).toMatchObject({
    record: { matchCount: 6, winCount: 3, lossCount: 2 },
    bestPartners: [
      { id: beka.id, matchCount: 2, winCount: 2 },
      { id: dato.id, matchCount: 3, winCount: 1 },
    ],
    callerRecords: {
      asPartner: { matchCount: 2, winCount: 2, lossCount: 0 },
      asOpponent: { matchCount: 4, winCount: 2, lossCount: 1 },
    },
  });
  expect(profile.recentMatches.slice(0, 2)).toMatchObject([
    { partner: null, opponents: [{ userId: beka.id }] },
    { partner: { userId: dato.id }, opponents: [{ userId: beka.id }, { userId: eka.id }] },
  ]);
  expect((await getProfile(beka, ana, { sport: 'tennis' })).record.matchCount).toBe(0);

  await beka.callApi('DELETE /me');
  expect(await getProfile(ana)).toMatchObject({
    record: profile.record,
    bestPartners: [{ id: dato.id }],
    callerRecords: null,
  });
});

test('shows nothing of a private match until its score is confirmed, and counts it once', async ({
  server,
  scenario,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario, {
    ...PRIVATE_MATCH,
    sets: STRAIGHT_SETS,
  });
  const viewer = await scenario.createPlayer();
  expect(await getProfile(viewer, players[0])).toMatchObject({
    recentMatches: [],
    bestPartners: [],
    record: { matchCount: 0 },
  });

  await Promise.all([match.confirmResult(players[2]), match.confirmResult(players[3])]);
  const { recentMatches, record } = await getProfile(viewer, players[0]);
  expect([listIds(recentMatches), record.matchCount]).toEqual([[match.id], 1]);
});

test('derives the same records from stored results as from their confirmations', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, ana, beka, dato } = await createHistory(server, scenario);
  const match = await createMatch(club, [ana, beka, dato]);
  await match.seatGuest(ana, 3, 'Gia');
  clock.setTime(RESULT_SUBMISSION_TIME);
  await match.submitResult(
    ana,
    [
      [3, 6],
      [5, 0],
    ],
    true,
  );
  await match.confirmResult(dato);
  const listRecords = async () =>
    new Set(await scenario.db.selectFrom('playerRecords').selectAll().execute());
  const expectedRecords = await listRecords();

  const migration = await readFile(MIGRATION_URL, 'utf8');
  await runWithClient(server.context.config.databaseUrl, (client) =>
    client.query(`drop table player_records; ${migration}`),
  );
  expect(await listRecords()).toEqual(expectedRecords);
  expect((await getProfile(ana)).record).toEqual({ matchCount: 7, winCount: 3, lossCount: 3 });
});
