import { addDays } from '@padel/core/domain/dates.ts';
import { insertMatch } from '../../dev/matchFixtures.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from './slots.ts';

export const MATCH_START = buildTbilisiTime(FRIDAY, '18:00');
/** The first instant at which the score of a match at `MATCH_START` can be submitted. */
export const RESULT_SUBMISSION_TIME = buildTbilisiTime(FRIDAY, '18:30');
export const STRAIGHT_SETS = [
  [6, 3],
  [6, 4],
];

export const PRIVATE_MATCH = { matchType: 'friendly', visibility: 'private' };

export const listIds = (items) => items.map(({ id }) => id);

export async function listMatchIds(player, routeKey, query?) {
  return listIds((await player.callApi(routeKey, { query })).items);
}

/** Returns a `POST /matches` body for a competitive padel match of any level. */
export function buildMatch(club, overrides?) {
  return {
    clubId: club.id,
    sport: 'padel',
    startsAt: MATCH_START,
    matchType: 'competitive',
    minRatingMilli: 1000,
    maxRatingMilli: 7000,
    isVerifiedOnly: false,
    ...overrides,
  };
}

/** Returns the routes of one match. Each write takes its caller first, and resolves to the response. */
function bindMatchRoutes(matchId) {
  const sendRequest = (caller, routeKey, body?, params?) =>
    caller.sendRequest(routeKey, { params: { matchId, ...params }, body });
  return {
    id: matchId,
    path: `/matches/${matchId}`,
    sendRequest,
    getDetails: (caller) => caller.callApi('GET /matches/:matchId', { params: { matchId } }),
    takeSeat: (caller, seatIndex) =>
      sendRequest(caller, 'PUT /matches/:matchId/seats/:seatIndex', undefined, { seatIndex }),
    joinMatch: (caller) => sendRequest(caller, 'POST /matches/:matchId/players'),
    editMatch: (caller, body) => sendRequest(caller, 'PATCH /matches/:matchId', body),
    invitePlayers: (caller, players) =>
      sendRequest(caller, 'POST /matches/:matchId/invitations', { inviteeIds: listIds(players) }),
    endInvitation: (caller, { id: userId }) =>
      sendRequest(caller, 'DELETE /matches/:matchId/invitations/:userId', undefined, { userId }),
    subscribeToSeats: (caller) => sendRequest(caller, 'PUT /matches/:matchId/seat-subscription'),
    removePlayer: (caller, { id: userId }) =>
      sendRequest(caller, 'DELETE /matches/:matchId/players/:userId', undefined, { userId }),
    seatGuest: (caller, seatIndex, guestName) =>
      sendRequest(
        caller,
        'PUT /matches/:matchId/seats/:seatIndex/guest',
        { guestName },
        { seatIndex },
      ),
    submitResult: (caller, sets = STRAIGHT_SETS, isLastSetUnfinished?) =>
      sendRequest(caller, 'PUT /matches/:matchId/result', { sets, isLastSetUnfinished }),
    confirmResult: (caller, sets?) =>
      sendRequest(caller, 'POST /matches/:matchId/result/confirmation', sets && { sets }),
    disputeResult: (caller, reason = 'We won the second set') =>
      sendRequest(caller, 'POST /matches/:matchId/result/dispute', { reason }),
    resolveDispute: (caller, resolution, sets?) =>
      sendRequest(caller, 'PUT /admin/disputes/:matchId/resolution', { resolution, sets }),
  };
}

/** Creates a match through the API, with `players` on the seats from 0 on. */
export async function createMatch(club, [organiser, ...otherPlayers], overrides?) {
  const { id } = await organiser.callApi('POST /matches', { body: buildMatch(club, overrides) });
  for (const [index, player] of otherPlayers.entries()) {
    await player.callApi('PUT /matches/:matchId/seats/:seatIndex', {
      params: { matchId: id, seatIndex: index + 1 },
    });
  }
  return bindMatchRoutes(id);
}

/** Creates a match on a new booking of `players[0]`, which lasts 60 minutes from `MATCH_START`. */
export async function createMatchOnBooking(club, players, overrides?) {
  const booking = await players[0].bookCourt(buildSlot(club));
  return {
    ...(await createMatch(club, players, { bookingId: booking.id, ...overrides })),
    booking,
  };
}

/** Inserts a match that `players` played at 18:00, `daysAgo` days before the test's first day. */
export async function insertPlayedMatch(server, club, players, { daysAgo = 1, ...options } = {}) {
  const startsAt = new Date(buildTbilisiTime(addDays(TODAY, -daysAgo), '18:00'));
  return bindMatchRoutes(
    await insertMatch(server.context, { clubId: club.id, startsAt, players, ...options }),
  );
}

/** Creates a club, and four players rated 3.0 who played there yesterday. */
export async function createPlayedMatch(server, scenario, options?) {
  const [club, players] = await Promise.all([scenario.createClub(), scenario.createPlayers(4)]);
  return { club, players, match: await insertPlayedMatch(server, club, players, options) };
}

/** Creates players who have each shared a match with `player`. */
export async function createCoPlayers({ server, scenario }, club, player, coPlayerCount, options?) {
  const coPlayers = await scenario.createPlayers(coPlayerCount, options);
  for (let index = 0; index < coPlayerCount; index += 3)
    await insertPlayedMatch(server, club, [player, ...coPlayers.slice(index, index + 3)], {
      daysAgo: 10 + index,
      matchType: 'friendly',
    });
  return coPlayers;
}

export function listRatings(players) {
  return Promise.all(
    players.map(async (player) => (await player.callApi('GET /me')).ratings[0].ratingMilli),
  );
}

/** Returns the types in a player's inbox, oldest first. */
export async function listNotificationTypes(player) {
  return (await player.listNotifications()).map(({ type }) => type).toReversed();
}
