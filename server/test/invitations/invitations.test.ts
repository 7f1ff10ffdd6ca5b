import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { countOutcomes } from '../support/limits.ts';
import {
  createCoPlayers,
  createMatch,
  listIds,
  listMatchIds,
  listNotificationTypes,
  PRIVATE_MATCH,
} from '../support/matches.ts';
import { blockPlayer } from '../support/recipients.ts';

async function createGroupMatch({ server, scenario }, friendCount, overrides?) {
  const [club, organiser] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const friends = await createCoPlayers({ server, scenario }, club, organiser, friendCount);
  return {
    organiser,
    friends,
    match: await createMatch(club, [organiser], { ...PRIVATE_MATCH, ...overrides }),
  };
}

const listProspectiveIds = (player) =>
  listMatchIds(player, 'GET /me/matches', { period: 'prospective' });

test('invites each co-player once, and ends an invitation by a seat, a refusal or a withdrawal', async ({
  server,
  scenario,
}) => {
  const { organiser, friends, match } = await createGroupMatch({ server, scenario }, 3);
  await match.invitePlayers(organiser, friends);
  expect((await match.invitePlayers(organiser, friends)).body.invitees).toHaveLength(3);
  expect(await friends[0].listNotifications()).toMatchObject([
    { title: `${organiser.displayName} invites you to a match`, path: match.path },
  ]);
  expect(await match.getDetails(friends[0])).toMatchObject({ isInvited: true, invitees: [] });
  expect(await listProspectiveIds(friends[0])).toEqual([match.id]);

  await match.joinMatch(friends[0]);
  await match.endInvitation(friends[1], friends[1]);
  await match.endInvitation(organiser, friends[2]);
  expect(await Promise.all(friends.map(listProspectiveIds))).toEqual([[], [], []]);
  expect(await listNotificationTypes(organiser)).toEqual([
    'matches.seatTaken',
    'matches.invitationDeclined',
  ]);
});

test('refuses an invited player who is outside the level range', async ({ server, scenario }) => {
  const { organiser, friends, match } = await createGroupMatch({ server, scenario }, 3, {
    minRatingMilli: 3500,
  });
  await match.invitePlayers(organiser, friends);
  expect((await match.joinMatch(friends[0])).error.code).toBe('rating_out_of_range');
});

test('refuses a stranger and a blocker alike, and a 13th invitee', async ({ server, scenario }) => {
  const { organiser, friends, match } = await createGroupMatch({ server, scenario }, 15);
  await blockPlayer(friends[14], organiser);
  const getErrorCode = async (players) =>
    (await match.invitePlayers(organiser, players)).error?.code;

  expect(await getErrorCode([friends[0], await scenario.createPlayer()])).toBe(
    'co_player_required',
  );
  expect(await getErrorCode([friends[14]])).toBe('co_player_required');
  expect(await friends[0].listNotifications()).toEqual([]);
  expect(await getErrorCode(friends.slice(0, 12))).toBeUndefined();
  expect(await getErrorCode([friends[12]])).toBe('invitee_limit_reached');
});

test('bounds the messages and the daily count of invitations that are withdrawn and repeated', async ({
  server,
  scenario,
  clock,
}) => {
  const { organiser, friends, match } = await createGroupMatch({ server, scenario }, 3);
  const outcomes = await countOutcomes(101, async () => {
    const response = await match.invitePlayers(organiser, [friends[0]]);
    await match.endInvitation(organiser, friends[0]);
    return response;
  });
  clock.advanceMinutes(10);
  await scenario.runJobs();

  expect(outcomes).toEqual({ accepted: 100, daily_invitation_limit_reached: 1 });
  expect(await listNotificationTypes(friends[0])).toEqual(['matches.invited']);
});

test('readmits a removed player only by invitation', async ({ scenario }) => {
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatch(await scenario.createClub(), [organiser, player]);
  expect(listIds((await match.removePlayer(organiser, player)).body.removedPlayers)).toEqual([
    player.id,
  ]);

  expect(await match.getDetails(player)).toMatchObject({ wasRemoved: true, removedPlayers: [] });
  for (const method of ['takeSeat', 'joinMatch', 'subscribeToSeats'])
    expect((await match[method](player, 1)).error.code).toBe('invitation_required');
  await match.invitePlayers(organiser, [player]);
  await match.endInvitation(organiser, player);
  expect((await match.joinMatch(player)).error.code).toBe('invitation_required');

  await match.invitePlayers(organiser, [player]);
  await match.joinMatch(player);
  await match.removePlayer(player, player);
  expect((await match.joinMatch(player)).body.seats).toHaveLength(2);
});

test('tells the subscribers and the remaining invitees when a seat frees', async ({
  server,
  scenario,
}) => {
  const { organiser, friends, match } = await createGroupMatch({ server, scenario }, 6);
  const [invitee, subscriber, formerSubscriber] = friends.slice(3);
  await match.invitePlayers(organiser, friends.slice(0, 4));
  for (const friend of friends.slice(0, 3)) await match.joinMatch(friend);
  expect((await match.invitePlayers(organiser, [subscriber])).error.code).toBe('match_full');
  for (const player of [subscriber, subscriber, formerSubscriber])
    await match.subscribeToSeats(player);
  await match.sendRequest(formerSubscriber, 'DELETE /matches/:matchId/seat-subscription');
  await match.removePlayer(friends[0], friends[0]);

  expect(
    await Promise.all([invitee, subscriber, formerSubscriber].map(listNotificationTypes)),
  ).toEqual([['matches.invited', 'matches.seatAvailable'], ['matches.seatAvailable'], []]);
  expect((await match.joinMatch(subscriber)).body).toMatchObject({
    status: 'full',
    hasSeatSubscription: false,
  });
  await match.sendRequest(organiser, 'POST /matches/:matchId/cancellation');
  expect(await scenario.db.selectFrom('invitations').selectAll().execute()).toEqual([]);
});
