import { SIGNED_IN } from './callers.ts';

const preparePlayer = ({ owner }) => ({ params: { userId: owner.id } });

export default {
  'GET /me/agenda': { allowedCallers: SIGNED_IN },
  'GET /me/commitments': { allowedCallers: SIGNED_IN },
  'GET /players/:userId': { allowedCallers: SIGNED_IN, prepareInput: preparePlayer },
  'GET /players/:userId/rating-history': { allowedCallers: SIGNED_IN, prepareInput: preparePlayer },
  'GET /cities/:cityId/ranking': {
    allowedCallers: SIGNED_IN,
    prepareInput: ({ club }) => ({ params: { cityId: club.cityId } }),
  },
};
