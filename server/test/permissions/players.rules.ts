import { SIGNED_IN } from './callers.ts';

const preparePlayer = ({ owner }) => ({ params: { userId: owner.id } });

export default {
  'GET /me/commitments': { allowed: SIGNED_IN },
  'GET /players/:userId': { allowed: SIGNED_IN, prepareInput: preparePlayer },
  'GET /players/:userId/rating-history': { allowed: SIGNED_IN, prepareInput: preparePlayer },
  'GET /cities/:cityId/ranking': {
    allowed: SIGNED_IN,
    prepareInput: ({ club }) => ({ params: { cityId: club.cityId } }),
  },
};
