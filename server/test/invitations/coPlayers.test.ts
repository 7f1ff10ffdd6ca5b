import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createMatch, insertPlayedMatch, listIds } from '../support/matches.ts';
import { blockPlayer } from '../support/recipients.ts';
import { createTournament } from '../support/tournaments.ts';

test('lists the players of shared matches and tournaments, without blocked or deleted ones', async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub();
  const [player, regular, entrant, blocker, blockedPlayer, deletedPlayer] =
    await scenario.createPlayers(7);
  await insertPlayedMatch(server, club, [player, regular, blocker, deletedPlayer]);
  await createTournament(scenario, { club, players: [player, regular, entrant, blockedPlayer] });
  await blockPlayer(blocker, player);
  await blockPlayer(player, blockedPlayer);
  await deletedPlayer.callApi('DELETE /me');

  expect((await player.callApi('GET /me/co-players')).items).toMatchObject([
    { id: regular.id, sharedGameCount: 2 },
    { id: entrant.id, sharedGameCount: 1 },
  ]);
});

test('lists each past lineup of a sport once, newest first', async ({ server, scenario }) => {
  const club = await scenario.createClub();
  const [player, ...others] = await scenario.createPlayers(6);
  for (const daysAgo of [7, 14])
    await insertPlayedMatch(server, club, [player, ...others.slice(0, 3)], { daysAgo });
  await insertPlayedMatch(server, club, [player, undefined, others[3]], {
    daysAgo: 9,
    seatCount: 2,
  });
  await createMatch(club, [player, others[4]]);
  await blockPlayer(others[2], player);
  const listLineups = async (sport) =>
    (await player.callApi('GET /me/lineups', { query: { sport } })).items;

  expect(
    (await listLineups('padel')).map(({ seatCount, players }) => [
      seatCount,
      new Set(listIds(players)),
    ]),
  ).toEqual([
    [4, new Set(listIds(others.slice(0, 2)))],
    [2, new Set([others[3].id])],
  ]);
  expect(await listLineups('tennis')).toEqual([]);
});
