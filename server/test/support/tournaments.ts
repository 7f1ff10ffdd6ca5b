import { randomUUID } from 'node:crypto';
import { buildTbilisiTime, FRIDAY } from './slots.ts';

/** Returns a `POST /tournaments` body: an Americano for 8 on all of the club's courts, on Friday at 18:00. */
export function buildTournament(club, { date = FRIDAY, startTime = '18:00', ...overrides } = {}) {
  return {
    clubId: club.id,
    courtIds: club.courts.map(({ id }) => id),
    format: 'americano',
    startsAt: buildTbilisiTime(date, startTime),
    durationMinutes: 120,
    maxPlayers: 8,
    pointsPerGame: 21,
    roundCount: 7,
    ...overrides,
  };
}

/**
 * Creates a tournament with `players` and then `guestCount` guests entered, and returns a client
 * for it. A `route` is the method and the path after the tournament's, such as `POST /entries`.
 */
export async function createTournament(scenario, options = {}) {
  const {
    club = await scenario.createClub(),
    organiser = await scenario.createPlayer(),
    players = [],
    guestCount = 0,
    ...settings
  } = options;
  const { id } = await organiser.callApi('POST /tournaments', {
    body: buildTournament(club, settings),
  });
  const bindClientMethod =
    (methodName) =>
    (route, { user = organiser, params, ...input } = {}) => {
      const [method, path = ''] = route.split(' ');
      return user[methodName](`${method} /tournaments/:tournamentId${path}`, {
        ...input,
        params: { ...params, tournamentId: id },
      });
    };
  const callApi = bindClientMethod('callApi');
  const sendRequest = bindClientMethod('sendRequest');
  const getDetails = (user?) => callApi('GET', { user });
  const sendScore = (game, [scoreA, scoreB], { user, operationId = randomUUID() } = {}) =>
    sendRequest('PUT /games/:gameId/score', {
      user,
      params: { gameId: game.id },
      body: { scoreA, scoreB, operationId },
    });

  for (const user of players) await callApi('POST /entries', { user });
  for (let guestNumber = 1; guestNumber <= guestCount; guestNumber += 1)
    await callApi('POST /guests', { body: { guestName: `Guest ${guestNumber}` } });
  return {
    id,
    path: `/tournaments/${id}`,
    club,
    organiser,
    callApi,
    sendRequest,
    getDetails,
    sendScore,
    getErrorCode: async (route, input?) => (await sendRequest(route, input)).error?.code,
    /** Returns the params of a dry run's effects, by type. */
    previewEffects: async (route, input?) => {
      const { error } = await sendRequest(route, {
        ...input,
        headers: { 'confirmed-effects': 'dry-run' },
      });
      return Object.fromEntries(error.effects.map(({ type, params }) => [type, params]));
    },
    /** Returns the round's games. */
    startRound: async (roundNumber) => {
      const { games } = await callApi('PUT /rounds/:roundNumber', { params: { roundNumber } });
      return games.filter((game) => game.roundNumber === roundNumber);
    },
    /** Gives 15-6 to every game without a score. */
    scoreRemainingGames: async () => {
      const { games } = await getDetails();
      for (const game of games.filter(({ scoreA }) => scoreA === null))
        await sendScore(game, [15, 6]);
    },
  };
}

export async function listNotificationTitles(user) {
  return (await user.listNotifications()).map(({ title }) => title);
}
