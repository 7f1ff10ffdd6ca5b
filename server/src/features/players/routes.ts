import { defineRoute } from '../../http/defineRoute.ts';
import { getCityRanking } from './cityRanking.ts';
import { getCommitments } from './getCommitments.ts';
import { getPlayerProfile } from './getPlayerProfile.ts';
import { listRatingHistory } from './listRatingHistory.ts';

export const playerRoutes = [
  defineRoute('GET /me/commitments', {
    access: 'user',
    handler: ({ context, user }) => getCommitments(context, user.id),
  }),
  defineRoute('GET /players/:userId', {
    access: 'user',
    handler: ({ context, user, params, query }) =>
      getPlayerProfile(context, user.id, params.userId, query.sport),
  }),
  defineRoute('GET /players/:userId/rating-history', {
    access: 'user',
    handler: ({ context, params, query }) => listRatingHistory(context.db, params.userId, query),
  }),
  defineRoute('GET /cities/:cityId/ranking', {
    access: 'user',
    handler: ({ context, user, params, query }) =>
      getCityRanking(context, user.id, params.cityId, query),
  }),
];
