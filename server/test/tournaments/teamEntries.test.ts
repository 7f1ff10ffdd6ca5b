import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { TOMORROW } from '../support/slots.ts';
import { createTeamTournament } from '../support/teamTournaments.ts';
import {
  buildTournament,
  createTournament,
  listNotificationTitles,
} from '../support/tournaments.ts';

const START = ['PUT /rounds/:roundNumber', { params: { roundNumber: 1 } }];

/** Returns the user ids or guests' names, by team. */
const listTeams = (entries) =>
  [...Map.groupBy(entries, ({ teamId }) => teamId).values()].map((members) =>
    members.map(({ userId, displayName }) => userId ?? displayName),
  );

async function createCoPlayers(scenario, playerCount) {
  const players = await scenario.createPlayers(playerCount);
  await createTournament(scenario, { players, date: TOMORROW });
  return players;
}

async function leaveTournament(tournament, user, actor = user) {
  const { entries } = await tournament.getDetails();
  const entryId = entries.find(({ userId }) => userId === user.id).id;
  return tournament.callApi('DELETE /entries/:entryId', { user: actor, params: { entryId } });
}

test('refuses a capacity, groups or a third-place game that the format does not have', async ({
  scenario,
}) => {
  const club = await scenario.createClub();
  const player = await scenario.createPlayer();
  for (const [settings, field] of [
    [{ maxPlayers: 9 }, 'maxPlayers'],
    [{ maxPlayers: 6 }, 'maxPlayers'],
    [{ maxPlayers: 33, teamSize: 1 }, 'maxPlayers'],
    [{ maxPlayers: 10, format: 'americano' }, 'maxPlayers'],
    [{ maxPlayers: 10, groupCount: 2 }, 'groupCount'],
    [{ maxPlayers: 18, groupCount: 1 }, 'groupCount'],
    [{ groupCount: 1, qualifiersPerGroup: 1 }, 'qualifiersPerGroup'],
    [{ maxPlayers: 12, groupCount: 2, qualifiersPerGroup: 0 }, 'qualifiersPerGroup'],
    [{ groupCount: 1, hasThirdPlaceGame: true }, 'hasThirdPlaceGame'],
  ]) {
    const body = buildTournament(club, { format: 'groups_knockout', ...settings });
    const { error } = await player.sendRequest('POST /tournaments', { body });
    expect(error).toMatchObject({ code: 'validation_failed', issues: [{ field }] });
  }
});

test('keeps the seat for an invited partner, whom others cannot see', async ({ scenario }) => {
  const [player, partner, otherPlayer] = await createCoPlayers(scenario, 3);
  const tournament = await createTeamTournament(scenario, { teams: [[player], [otherPlayer]] });
  const [teamId] = tournament.teamIds;
  const params = { userId: partner.id };
  for (const user of [player, player])
    await tournament.callApi('PUT /invitations/:userId', { user, params });

  expect(await listNotificationTitles(partner)).toEqual([
    expect.stringContaining('invites you to play a tournament'),
  ]);
  expect((await tournament.getDetails(partner)).invitations).toMatchObject([
    { teamId, invitee: { id: partner.id } },
  ]);
  expect((await tournament.getDetails(otherPlayer)).invitations).toEqual([
    { teamId, invitee: null },
  ]);
  expect(
    await tournament.getErrorCode('POST /entries', { user: otherPlayer, body: { teamId } }),
  ).toBe('team_seat_unavailable');
  expect(
    await tournament.getErrorCode('PUT /invitations/:userId', { user: otherPlayer, params }),
  ).toBe('partner_unavailable');

  await tournament.enterPlayer(partner, teamId);
  const { entries, invitations } = await tournament.getDetails();
  expect(listTeams(entries)).toEqual([[player.id, partner.id], [otherPlayer.id]]);
  expect(invitations).toEqual([]);
  expect(await listNotificationTitles(player)).toEqual(['You have a partner for the tournament']);
});

test('ends an invitation when it is declined or its inviter leaves', async ({ scenario }) => {
  const [user, partner] = await createCoPlayers(scenario, 2);
  const tournament = await createTeamTournament(scenario, { teams: [[user]] });
  const params = { userId: partner.id };
  await tournament.callApi('PUT /invitations/:userId', { user, params });
  await tournament.callApi('DELETE /invitations/:userId', { user: partner, params });
  expect(await listNotificationTitles(user)).toEqual([
    "The player you invited won't be your partner",
  ]);

  await tournament.callApi('PUT /invitations/:userId', { user, params });
  await leaveTournament(tournament, user);
  expect(await scenario.db.selectFrom('invitations').selectAll().execute()).toEqual([]);
});

test('gives an open seat to exactly one of 5 simultaneous players', async ({ scenario }) => {
  const [player, ...candidates] = await scenario.createPlayers(6);
  const tournament = await createTeamTournament(scenario, { teams: [[player]] });
  const body = { teamId: tournament.teamIds[0] };

  const lock = await scenario.acquireRowLock('tournaments', tournament.id);
  const requests = candidates.map((user) =>
    tournament.getErrorCode('POST /entries', { user, body }),
  );
  await lock.waitForBlockedTransactions(candidates.length);
  await lock.releaseLock();

  expect((await Promise.all(requests)).filter(Boolean)).toEqual(
    Array(4).fill('team_seat_unavailable'),
  );
  expect((await tournament.getDetails()).entries).toHaveLength(2);
});

test('applies the level limits, blocks and overlaps to the partner', async ({ scenario }) => {
  const [player, blockedPlayer, busyPlayer] = await scenario.createPlayers(3);
  const strongPlayer = await scenario.createPlayer({ ratingMilli: 4900 });
  const tournament = await createTeamTournament(scenario, {
    teams: [[player]],
    maxRatingMilli: 4000,
  });
  const [teamId] = tournament.teamIds;
  await player.callApi('PUT /me/blocks/:userId', { params: { userId: blockedPlayer.id } });
  await createTournament(scenario, { players: [busyPlayer] });

  const errorCodes = [];
  for (const user of [strongPlayer, blockedPlayer, busyPlayer])
    errorCodes.push(await tournament.getErrorCode('POST /entries', { user, body: { teamId } }));
  expect(errorCodes).toEqual([
    'rating_out_of_range',
    'team_seat_unavailable',
    'tournament_overlap',
  ]);

  await tournament.callApi('PATCH', { body: { isVerifiedOnly: true } });
  const input = { user: player, body: { teamId, guestName: 'Dato' } };
  expect(await tournament.getErrorCode('POST /guests', input)).toBe('guest_partner_not_allowed');
});

test("keeps a team's spot for the partner who stays, and frees it when a player leaves with their guest", async ({
  scenario,
}) => {
  const [player, partner, ...waitingPair] = await scenario.createPlayers(4);
  const tournament = await createTeamTournament(scenario, {
    teams: [[player, partner]],
    guestTeamCount: 3,
  });
  await tournament.enterPlayer(waitingPair[1], await tournament.enterPlayer(waitingPair[0]));

  expect((await leaveTournament(tournament, player)).waitlist).toHaveLength(2);
  expect(await listNotificationTitles(partner)).toEqual(['Your partner is no longer in your team']);

  const body = { teamId: tournament.teamIds[0], guestName: 'Dato' };
  await tournament.callApi('POST /guests', { user: partner, body });
  const { entries, waitlist } = await leaveTournament(tournament, partner);
  expect(listTeams(entries).slice(2)).toEqual([
    ['Guest 3', 'Partner 3'],
    waitingPair.map(({ id }) => id),
  ]);
  expect(waitlist).toEqual([]);
  for (const user of waitingPair)
    expect(await listNotificationTitles(user)).toContain('You have a spot in the tournament');
});

test('discards the held departure of a partner once another player has taken the seat', async ({
  scenario,
  server,
  clock,
}) => {
  const [player, partner, nextPartner] = await scenario.createPlayers(3);
  const tournament = await createTeamTournament(scenario, { teams: [[player, partner]] });
  await leaveTournament(tournament, partner);
  await tournament.enterPlayer(nextPartner, tournament.teamIds[0]);
  clock.advanceMinutes(10);
  await server.runPeriodicJobs();
  expect(await listNotificationTitles(player)).toEqual(
    Array(2).fill('You have a partner for the tournament'),
  );
});

test('starts with too few teams for its groups once it has fewer groups', async ({ scenario }) => {
  const tournament = await createTeamTournament(scenario, {
    maxPlayers: 12,
    groupCount: 2,
    guestTeamCount: 5,
  });
  expect((await tournament.sendRequest(...START)).error).toMatchObject({
    code: 'tournament_groups_too_small',
    missingCount: 1,
  });
  await tournament.callApi('PATCH', { body: { maxPlayers: 10, groupCount: 1 } });
  expect(await tournament.startPlay()).toHaveLength(2);
});

test('starts once the organiser has completed or removed the incomplete teams', async ({
  scenario,
}) => {
  const players = await scenario.createPlayers(4);
  const tournament = await createTeamTournament(scenario, { players, guestTeamCount: 2 });
  const [first, second, third, fourth] = (await tournament.getDetails()).entries;
  expect((await tournament.sendRequest(...START)).error).toMatchObject({
    code: 'tournament_partners_missing',
    missingCount: 4,
  });

  await tournament.callApi('PUT /teams/:teamId/entries/:entryId', {
    params: { teamId: second.teamId, entryId: first.id },
  });
  await tournament.callApi('POST /guests', { body: { teamId: third.teamId, guestName: 'Dato' } });
  await tournament.callApi('DELETE /teams/:teamId', { params: { teamId: fourth.teamId } });
  expect(listTeams((await tournament.callApi(...START)).entries)).toEqual([
    [first.userId, second.userId],
    [third.userId, 'Dato'],
    ['Guest 1', 'Partner 1'],
    ['Guest 2', 'Partner 2'],
  ]);
});

test('seeds by mean rating, keeps a swap at the start, and refuses an outdated one', async ({
  scenario,
}) => {
  const createPair = (...ratings) =>
    Promise.all(ratings.map((ratingMilli) => scenario.createPlayer({ ratingMilli })));
  const tournament = await createTeamTournament(scenario, {
    teams: [await createPair(4000, 2000), await createPair(3200, 3000)],
    guestTeamCount: 2,
  });
  const listTeamIds = ({ teams }) => teams.map(({ id }) => id);
  const seenIds = listTeamIds(await tournament.getDetails());
  expect(seenIds.slice(0, 2)).toEqual(tournament.teamIds.toReversed());

  const expected = { teamIds: seenIds };
  await tournament.callApi('PUT /seeds', { body: { teamIds: seenIds.toReversed(), expected } });
  expect(
    await tournament.getErrorCode('PUT /seeds', { body: { teamIds: seenIds, expected } }),
  ).toBe('value_changed');
  expect(await tournament.getErrorCode('PUT /seeds', { body: { teamIds: seenIds.slice(1) } })).toBe(
    'validation_failed',
  );
  expect(listTeamIds(await tournament.callApi(...START))).toEqual(seenIds.toReversed());
});

test('splits the pairs when the format changes to one without teams', async ({ scenario }) => {
  const tournament = await createTeamTournament(scenario, { guestTeamCount: 4 });
  const body = { format: 'americano', roundCount: 7 };
  expect(await tournament.previewEffects('PATCH', { body })).toEqual({
    pairsSplit: { teamCount: 4 },
  });
  expect(listTeams((await tournament.callApi('PATCH', { body })).entries)).toHaveLength(8);
  expect(await tournament.startRound(1)).toHaveLength(2);
});

test('lets a removed player enter again only after the organiser invites them back', async ({
  scenario,
}) => {
  const [user, otherPlayer] = await scenario.createPlayers(2);
  const tournament = await createTournament(scenario, { players: [user, otherPlayer] });
  await leaveTournament(tournament, otherPlayer);
  const { removedPlayers } = await leaveTournament(tournament, user, tournament.organiser);
  expect(removedPlayers).toMatchObject([{ id: user.id }]);
  expect(await tournament.getErrorCode('POST /entries', { user })).toBe('invitation_required');
  expect((await tournament.callApi('POST /entries', { user: otherPlayer })).removedPlayers).toEqual(
    [],
  );

  await tournament.callApi('DELETE /removed-players/:userId', { params: { userId: user.id } });
  expect(await listNotificationTitles(user)).toContain(
    'The organiser invites you back to the tournament',
  );
  expect((await tournament.callApi('POST /entries', { user })).entries).toHaveLength(2);
});
