import { buildMatch, createMatch, insertPlayedMatch, STRAIGHT_SETS } from '../support/matches.ts';
import { buildSlot } from '../support/slots.ts';
import { ADMIN, OWNER, SIGNED_IN, VERIFIED } from './callers.ts';

async function prepareOwnMatch({ club, owner }) {
  const match = await createMatch(club, [owner], { matchType: 'friendly' });
  return { params: { matchId: match.id, seatIndex: 1, userId: owner.id } };
}

/** The owner is an opponent of the submitter. */
async function insertMatchWithResult({ server, scenario, club, owner }) {
  const players = [...(await scenario.createPlayers(3)), owner];
  return insertPlayedMatch(server, club, players, { sets: STRAIGHT_SETS });
}

const resultRule = {
  allowedCallers: OWNER,
  prepareInput: async (resources) => ({
    params: { matchId: (await insertMatchWithResult(resources)).id },
    body: { sets: STRAIGHT_SETS, reason: 'Wrong score' },
  }),
};

export default {
  'GET /matches': { allowedCallers: SIGNED_IN },
  'GET /me/matches': { allowedCallers: SIGNED_IN },
  'POST /matches': {
    allowedCallers: VERIFIED,
    prepareInput: ({ club }) => ({ body: buildMatch(club) }),
  },
  'GET /matches/:matchId': { allowedCallers: SIGNED_IN, prepareInput: prepareOwnMatch },
  'PATCH /matches/:matchId': { allowedCallers: OWNER, prepareInput: prepareOwnMatch },
  'POST /matches/:matchId/cancellation': { allowedCallers: OWNER, prepareInput: prepareOwnMatch },
  'PUT /matches/:matchId/booking': {
    allowedCallers: OWNER,
    prepareInput: async (resources) => ({
      ...(await prepareOwnMatch(resources)),
      body: { bookingId: (await resources.owner.bookCourt(buildSlot(resources.club))).id },
    }),
  },
  'PUT /matches/:matchId/seats/:seatIndex': {
    allowedCallers: VERIFIED,
    prepareInput: prepareOwnMatch,
  },
  'DELETE /matches/:matchId/players/:userId': {
    allowedCallers: OWNER,
    prepareInput: prepareOwnMatch,
  },
  'PUT /matches/:matchId/seats/:seatIndex/guest': {
    allowedCallers: OWNER,
    prepareInput: async (resources) => ({
      ...(await prepareOwnMatch(resources)),
      body: { guestName: 'Dato' },
    }),
  },
  'DELETE /matches/:matchId/seats/:seatIndex/guest': {
    allowedCallers: OWNER,
    prepareInput: prepareOwnMatch,
  },
  'PUT /matches/:matchId/result': resultRule,
  'POST /matches/:matchId/result/confirmation': resultRule,
  'POST /matches/:matchId/result/dispute': resultRule,
  'GET /admin/disputes': { allowedCallers: ADMIN },
  'PUT /admin/disputes/:matchId/resolution': {
    allowedCallers: ADMIN,
    prepareInput: async (resources) => {
      const match = await insertMatchWithResult(resources);
      await match.disputeResult(resources.owner);
      return { params: { matchId: match.id }, body: { resolution: 'upheld' } };
    },
  },
};
