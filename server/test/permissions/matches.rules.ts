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
  allowed: OWNER,
  prepareInput: async (resources) => ({
    params: { matchId: (await insertMatchWithResult(resources)).id },
    body: { sets: STRAIGHT_SETS, reason: 'Wrong score' },
  }),
};

export default {
  'GET /matches': { allowed: SIGNED_IN },
  'GET /me/matches': { allowed: SIGNED_IN },
  'POST /matches': { allowed: VERIFIED, prepareInput: ({ club }) => ({ body: buildMatch(club) }) },
  'GET /matches/:matchId': { allowed: SIGNED_IN, prepareInput: prepareOwnMatch },
  'PATCH /matches/:matchId': { allowed: OWNER, prepareInput: prepareOwnMatch },
  'POST /matches/:matchId/cancellation': { allowed: OWNER, prepareInput: prepareOwnMatch },
  'PUT /matches/:matchId/booking': {
    allowed: OWNER,
    prepareInput: async (resources) => ({
      ...(await prepareOwnMatch(resources)),
      body: { bookingId: (await resources.owner.bookCourt(buildSlot(resources.club))).id },
    }),
  },
  'PUT /matches/:matchId/seats/:seatIndex': { allowed: VERIFIED, prepareInput: prepareOwnMatch },
  'DELETE /matches/:matchId/players/:userId': { allowed: OWNER, prepareInput: prepareOwnMatch },
  'PUT /matches/:matchId/seats/:seatIndex/guest': {
    allowed: OWNER,
    prepareInput: async (resources) => ({
      ...(await prepareOwnMatch(resources)),
      body: { guestName: 'Dato' },
    }),
  },
  'DELETE /matches/:matchId/seats/:seatIndex/guest': {
    allowed: OWNER,
    prepareInput: prepareOwnMatch,
  },
  'PUT /matches/:matchId/result': resultRule,
  'POST /matches/:matchId/result/confirmation': resultRule,
  'POST /matches/:matchId/result/dispute': resultRule,
  'GET /admin/disputes': { allowed: ADMIN },
  'PUT /admin/disputes/:matchId/resolution': {
    allowed: ADMIN,
    prepareInput: async (resources) => {
      const match = await insertMatchWithResult(resources);
      await match.disputeResult(resources.owner);
      return { params: { matchId: match.id }, body: { resolution: 'upheld' } };
    },
  },
};
