import { randomUUID } from 'node:crypto';
import { createTournament } from './tournaments.ts';

export const listLiveGames = ({ teamGames }) =>
  teamGames.filter(({ courtId, scoreA }) => courtId && scoreA === null);

/**
 * Creates a straight knockout of one set for 4 pairs, with `teams` of users and then `guestTeamCount`
 * pairs of guests entered, and returns a client for it.
 */
export async function createTeamTournament(
  scenario,
  { teams = [], guestTeamCount = 0, ...options } = {},
) {
  const tournament = await createTournament(scenario, {
    format: 'groups_knockout',
    gameLength: 'one_set',
    ...options,
  });
  const { callApi, sendRequest, getDetails } = tournament;

  /** Returns the id of the user's team. */
  async function enterPlayer(user, teamId?) {
    const { entries, waitlist } = await callApi('POST /entries', { user, body: { teamId } });
    return [...entries, ...waitlist].find(({ userId }) => userId === user.id).teamId;
  }
  const sendResult = (game, result, user?) =>
    sendRequest('PUT /games/:gameId/score', {
      user,
      params: { gameId: game.id },
      body: { operationId: randomUUID(), ...result },
    });

  const teamIds = [];
  for (const [player, partner] of teams) {
    teamIds.push(await enterPlayer(player));
    if (partner) await enterPlayer(partner, teamIds.at(-1));
  }
  for (let number = 1; number <= guestTeamCount; number += 1)
    await callApi('POST /guests', {
      body: { guestName: `Guest ${number}`, partnerName: `Partner ${number}` },
    });
  return {
    ...tournament,
    teamIds,
    enterPlayer,
    sendResult,
    /** Returns the games that are on the courts. */
    startPlay: async () =>
      listLiveGames(await callApi('PUT /rounds/:roundNumber', { params: { roundNumber: 1 } })),
    /** Lets the better seed win 6-3 in each game on a court, for as long as one matches `predicate`. */
    playGames: async (predicate = (_game) => true) => {
      let details = await getDetails();
      for (;;) {
        const game = listLiveGames(details).find(predicate);
        if (!game) return details;
        const [scoreA, scoreB] = game.seedA < game.seedB ? [6, 3] : [3, 6];
        details = (await sendResult(game, { scoreA, scoreB })).body;
      }
    },
  };
}
