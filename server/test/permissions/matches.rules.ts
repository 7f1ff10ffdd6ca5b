import {
  buildMatch,
  createCoPlayers,
  createMatch,
  insertPlayedMatch,
  STRAIGHT_SETS,
} from '../support/matches.ts';
import { buildSlot } from '../support/slots.ts';
import { ADMIN, EVERYONE, OWNER, SIGNED_IN, VERIFIED } from './callers.ts';

async function prepareOwnMatch({ club, owner }) {
  const match = await createMatch(club, [owner], { matchType: 'friendly' });
  return { params: { matchId: match.id, seatIndex: 1, userId: owner.id } };
}

async function createMatchAndCoPlayer(resources) {
  const { club, owner } = resources;
  const [coPlayer] = await createCoPlayers(resources, club, owner, 1);
  return { coPlayer, match: await createMatch(club, [owner]) };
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
  'GET /me/co-players': { allowedCallers: SIGNED_IN },
  'GET /me/lineups': {
    allowedCallers: SIGNED_IN,
    prepareInput: () => ({ query: { sport: 'padel' } }),
  },
  'POST /matches': {
    allowedCallers: VERIFIED,
    prepareInput: ({ club }) => ({ body: buildMatch(club) }),
  },
  'GET /matches/:matchId': { allowedCallers: SIGNED_IN, prepareInput: prepareOwnMatch },
  'GET /matches/:matchId/preview': { allowedCallers: EVERYONE, prepareInput: prepareOwnMatch },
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
  'PUT /matches/:matchId/seats/:seatIndex/occupant': {
    allowedCallers: OWNER,
    prepareInput: async (resources) => ({
      ...(await prepareOwnMatch(resources)),
      body: { occupantId: resources.owner.id },
    }),
  },
  'POST /matches/:matchId/players': { allowedCallers: VERIFIED, prepareInput: prepareOwnMatch },
  'POST /matches/:matchId/invitations': {
    allowedCallers: OWNER,
    prepareInput: async (resources) => {
      const { match, coPlayer } = await createMatchAndCoPlayer(resources);
      return { params: { matchId: match.id }, body: { inviteeIds: [coPlayer.id] } };
    },
  },
  'DELETE /matches/:matchId/invitations/:userId': {
    allowedCallers: OWNER,
    prepareInput: async (resources) => {
      const { match, coPlayer } = await createMatchAndCoPlayer(resources);
      await match.invitePlayers(resources.owner, [coPlayer]);
      return { params: { matchId: match.id, userId: coPlayer.id } };
    },
  },
  'PUT /matches/:matchId/seat-subscription': {
    allowedCallers: VERIFIED,
    prepareInput: prepareOwnMatch,
  },
  'DELETE /matches/:matchId/seat-subscription': {
    allowedCallers: SIGNED_IN,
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
