import { buildTournament, createTournament } from '../support/tournaments.ts';
import { EVERYONE, OWNER, SIGNED_IN, VERIFIED } from './callers.ts';

/** `buildInput` receives a tournament that `owner` organises, and returns the rest of the input. */
function prepareTournament(guestCount = 0, buildInput?) {
  return async ({ scenario, club, owner }) => {
    const tournament = await createTournament(scenario, { club, organiser: owner, guestCount });
    const { params, body } = (await buildInput?.(tournament)) ?? {};
    const entryId = (await tournament.getDetails()).entries[0]?.id;
    return { body, params: { ...params, entryId, tournamentId: tournament.id } };
  };
}

const createRule = (allowedCallers, guestCount?, buildInput?) => ({
  allowedCallers,
  prepareInput: prepareTournament(guestCount, buildInput),
});

async function startFirstRound(tournament) {
  await tournament.startRound(1);
  return { params: { roundNumber: 1 } };
}

export default {
  'GET /tournaments': { allowedCallers: SIGNED_IN },
  'GET /clubs/:clubId/tournament-quote': {
    allowedCallers: SIGNED_IN,
    prepareInput: ({ club }) => ({
      params: { clubId: club.id },
      query: { startsAt: buildTournament(club).startsAt, durationMinutes: 120 },
    }),
  },
  'GET /players/:userId/tournament-results': {
    allowedCallers: SIGNED_IN,
    prepareInput: ({ owner }) => ({ params: { userId: owner.id } }),
  },
  'POST /tournaments': {
    allowedCallers: VERIFIED,
    prepareInput: ({ club }) => ({ body: buildTournament(club) }),
  },
  'GET /tournaments/:tournamentId': createRule(SIGNED_IN),
  'GET /tournaments/:tournamentId/scoreboard': createRule(EVERYONE),
  'GET /tournaments/:tournamentId/score-edits': createRule(SIGNED_IN),
  'PATCH /tournaments/:tournamentId': createRule(OWNER),
  'POST /tournaments/:tournamentId/cancellation': createRule(OWNER),
  'POST /tournaments/:tournamentId/entries': createRule(VERIFIED),
  'POST /tournaments/:tournamentId/guests': createRule(OWNER, 0, () => ({
    body: { guestName: 'Dato' },
  })),
  'PATCH /tournaments/:tournamentId/entries/:entryId': createRule(OWNER, 1),
  'DELETE /tournaments/:tournamentId/entries/:entryId': createRule(OWNER, 1),
  'PUT /tournaments/:tournamentId/rounds/:roundNumber': createRule(OWNER, 8, () => ({
    params: { roundNumber: 1 },
  })),
  'DELETE /tournaments/:tournamentId/rounds/:roundNumber': createRule(OWNER, 8, startFirstRound),
  'PUT /tournaments/:tournamentId/rounds/:roundNumber/draw': createRule(OWNER, 8, startFirstRound),
  'PATCH /tournaments/:tournamentId/courts/:courtId': createRule(OWNER, 8, async (tournament) => ({
    params: { courtId: (await tournament.startRound(1))[0].courtId },
    body: { isPaused: true },
  })),
  'GET /scoreboard-codes/:code': createRule(EVERYONE, 0, async (tournament) => ({
    params: { code: (await tournament.getDetails()).scoreboardCode },
  })),
  'PUT /tournaments/:tournamentId/games/:gameId/score': createRule(
    OWNER,
    8,
    async (tournament) => ({
      params: { gameId: (await tournament.startRound(1))[0].id },
      body: { scoreA: 15, scoreB: 6, operationId: 'first' },
    }),
  ),
  'POST /tournaments/:tournamentId/entries/:entryId/substitutions': createRule(
    OWNER,
    8,
    async (tournament) => {
      await tournament.startRound(1);
      return { body: { guestName: 'Dato' } };
    },
  ),
  'POST /tournaments/:tournamentId/completion': createRule(OWNER, 8, async (tournament) => {
    await tournament.sendScore((await tournament.startRound(1))[0], [15, 6]);
  }),
};
