import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import {
  createCoPlayers,
  createMatch,
  createMatchOnBooking,
  createPlayedMatch,
  listIds,
  MATCH_START,
  PRIVATE_MATCH,
  RESULT_SUBMISSION_TIME,
  STRAIGHT_SETS,
} from '../support/matches.ts';
import { createSharedBooking, SHARE_TETRI } from '../support/shares.ts';
import { createTeamTournament } from '../support/teamTournaments.ts';

const getPendingActions = async (user) => (await user.callApi('GET /me/agenda')).pendingActions;
const countActions = (users, listName) =>
  Promise.all(users.map(async (user) => (await getPendingActions(user))[listName].length));

test('lists an invitation while its match has a free seat and its sender is not blocked', async ({
  server,
  scenario,
}) => {
  const [club, organiser] = [await scenario.createClub(), await scenario.createPlayer()];
  const friends = await createCoPlayers({ server, scenario }, club, organiser, 3);
  const match = await createMatch(club, [organiser], {
    ...PRIVATE_MATCH,
    seatCount: 2,
    inviteeIds: listIds(friends),
  });
  expect(await friends[0].callApi('GET /me/agenda')).toMatchObject({
    items: [],
    pendingActions: {
      invitations: [
        { kind: 'match', id: match.id, startsAt: MATCH_START, inviter: { id: organiser.id } },
      ],
    },
  });

  await match.joinMatch(friends[0]);
  expect(await countActions(friends, 'invitations')).toEqual([0, 0, 0]);
  await match.removePlayer(friends[0], friends[0]);
  await friends[2].callApi('PUT /me/blocks/:userId', { params: { userId: organiser.id } });
  expect(await countActions(friends, 'invitations')).toEqual([0, 1, 0]);
});

test('lists an invitation after the game while the match is unfilled, or if it was sent for a guest', async ({
  server,
  scenario,
  clock,
}) => {
  const [club, organiser] = [await scenario.createClub(), await scenario.createPlayer()];
  const friends = await createCoPlayers({ server, scenario }, club, organiser, 2);
  const match = await createMatchOnBooking(club, [organiser], {
    ...PRIVATE_MATCH,
    seatCount: 2,
    inviteeIds: [friends[0].id],
  });
  clock.setTime(match.booking.endsAt);
  expect(await countActions(friends, 'invitations')).toEqual([1, 0]);

  await match.seatGuest(organiser, 2, 'Gia');
  await match.invitePlayers(organiser, [friends[1]]);
  expect(await countActions(friends, 'invitations')).toEqual([0, 1]);
  clock.advanceMinutes(24 * 60);
  expect(await countActions(friends, 'invitations')).toEqual([0, 0]);
});

test("lists a partner's invitation with the team that accepts it", async ({ server, scenario }) => {
  const [user, partner] = (await createPlayedMatch(server, scenario)).players;
  const { id, callApi, enterPlayer } = await createTeamTournament(scenario, { teams: [[user]] });
  await callApi('PUT /invitations/:userId', { user, params: { userId: partner.id } });
  const { invitations } = await getPendingActions(partner);
  expect(invitations).toMatchObject([{ kind: 'tournament', id, inviter: { id: user.id } }]);

  await enterPlayer(partner, invitations[0].teamId);
  expect(await partner.callApi('GET /me/agenda')).toMatchObject({
    items: [{ id, format: 'groups_knockout', role: 'player' }],
    pendingActions: { invitations: [] },
  });
});

test('asks every player for the score, and then only the opponents to confirm it', async ({
  scenario,
  clock,
}) => {
  const players = await scenario.createPlayers(4);
  const match = await createMatch(await scenario.createClub(), players);
  clock.setTime(MATCH_START);
  expect(await countActions(players, 'scores')).toEqual([0, 0, 0, 0]);
  clock.setTime(RESULT_SUBMISSION_TIME);
  expect(await countActions(players, 'scores')).toEqual([1, 1, 1, 1]);

  await match.submitResult(players[0]);
  expect(await countActions(players, 'scores')).toEqual([0, 0, 1, 1]);
  expect((await getPendingActions(players[2])).scores).toMatchObject([
    {
      matchId: match.id,
      result: {
        sets: STRAIGHT_SETS,
        teamA: listIds(players.slice(0, 2)),
        reporter: { id: players[0].id },
      },
    },
  ]);
  await match.confirmResult(players[2]);
  expect(await countActions(players, 'scores')).toEqual([0, 0, 0, 0]);
});

test('stops asking for an old score, but asks to confirm a late report until it is disputed', async ({
  server,
  scenario,
}) => {
  const { players, match } = await createPlayedMatch(server, scenario, { daysAgo: 60 });
  expect(await countActions(players, 'scores')).toEqual([0, 0, 0, 0]);
  await match.submitResult(players[3]);
  expect(await countActions(players, 'scores')).toEqual([1, 1, 0, 0]);
  await match.disputeResult(players[0]);
  expect(await countActions(players, 'scores')).toEqual([0, 0, 0, 0]);
});

test.for([
  { matchType: 'friendly', daysAgo: 2, expected: 1 },
  { matchType: 'friendly', daysAgo: 3, expected: 0 },
  { matchType: 'competitive', daysAgo: 7, expected: 1 },
])(
  'asks for $expected score $daysAgo days after a $matchType match',
  async ({ expected, ...options }, { server, scenario }) => {
    const { players } = await createPlayedMatch(server, scenario, options);
    expect((await getPendingActions(players[0])).scores).toHaveLength(expected);
  },
);

test('lists a staff booking as a link request, and as an item once it is claimed', async ({
  scenario,
}) => {
  const { desk, player } = await createFrontDesk(scenario);
  const { id, customerId } = await desk.createBooking({ customerPhone: player.phone });
  expect(await player.callApi('GET /me/agenda')).toMatchObject({
    items: [],
    pendingActions: { linkRequests: [{ customerId }] },
  });
  await player.answerLinkRequest(customerId);
  expect(await player.callApi('GET /me/agenda')).toMatchObject({
    items: [{ id, dueTetri: 7000 }],
    pendingActions: { linkRequests: [] },
  });
});

test("lists a player's share until it is paid, and never the booker's", async ({ scenario }) => {
  const {
    id: orderId,
    club,
    booker,
    friends,
    payShare,
  } = await createSharedBooking(scenario, { friendCount: 2 });
  await payShare(friends[0]);
  expect(await countActions([booker, friends[0]], 'shares')).toEqual([0, 0]);
  expect((await getPendingActions(friends[1])).shares).toMatchObject([
    { orderId, clubName: club.name, startsAt: MATCH_START, amountTetri: SHARE_TETRI },
  ]);
});
