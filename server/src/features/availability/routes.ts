import { defineRoute } from '../../http/defineRoute.ts';
import { getDayGrid } from './getDayGrid.ts';
import { getQuote } from './getQuote.ts';
import { searchClubs } from './searchClubs.ts';

export const availabilityRoutes = [
  defineRoute('GET /clubs', {
    access: 'personalized',
    handler: ({ context, user, query }) => searchClubs(context, query, user?.id),
  }),
  defineRoute('GET /clubs/:clubId/availability', {
    access: 'personalized',
    handler: ({ context, user, params, query }) =>
      getDayGrid(context, params.clubId, query, user?.id),
  }),
  defineRoute('GET /courts/:courtId/quote', {
    access: 'optionalUser',
    handler: ({ context, user, params, query }) =>
      getQuote(context, { ...params, ...query, userId: user?.id }),
  }),
];
