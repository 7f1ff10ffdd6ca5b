import { createTeamTournament } from '../support/teamTournaments.ts';
import { OWNER } from './callers.ts';

/** `owner` organises and has entered, like one other player. `buildInput` returns the body. */
function createRule(buildInput?) {
  async function prepareInput({ scenario, club, owner }) {
    const player = await scenario.createPlayer();
    const teams = [[owner], [player]];
    const tournament = await createTeamTournament(scenario, {
      club,
      organiser: owner,
      teams,
      guestTeamCount: 3,
    });
    const entryId = (await tournament.getDetails()).entries[1].id;
    const params = {
      tournamentId: tournament.id,
      teamId: tournament.teamIds[0],
      userId: player.id,
      entryId,
    };
    return { params, body: await buildInput?.(tournament, params) };
  }
  return { allowedCallers: OWNER, prepareInput };
}

async function startPlay(tournament, params) {
  await tournament.callApi('PUT /teams/:teamId/entries/:entryId', { params });
  await tournament.startPlay();
}

export default {
  'PUT /tournaments/:tournamentId/invitations/:userId': createRule(),
  'DELETE /tournaments/:tournamentId/invitations/:userId': createRule(
    async (tournament, params) => {
      await tournament.callApi('PUT /invitations/:userId', { params });
    },
  ),
  'DELETE /tournaments/:tournamentId/removed-players/:userId': createRule(
    async (tournament, params) => {
      await tournament.callApi('DELETE /entries/:entryId', { params });
    },
  ),
  'PUT /tournaments/:tournamentId/teams/:teamId/entries/:entryId': createRule(),
  'DELETE /tournaments/:tournamentId/teams/:teamId': createRule(),
  'PUT /tournaments/:tournamentId/seeds': createRule(async (tournament) => ({
    teamIds: (await tournament.getDetails()).teams.map(({ id }) => id),
  })),
  'PUT /tournaments/:tournamentId/teams/:teamId/withdrawal': createRule(startPlay),
  'DELETE /tournaments/:tournamentId/teams/:teamId/withdrawal': createRule(
    async (tournament, params) => {
      await startPlay(tournament, params);
      await tournament.callApi('PUT /teams/:teamId/withdrawal', { params });
    },
  ),
};
