import { defineRoute } from '../../http/defineRoute.ts';
import { getDayGrid } from './getDayGrid.ts';
import { getQuote } from './getQuote.ts';
import { searchClubs } from './searchClubs.ts';

export const availabilityRoutes = [
  defineRoute('GET /clubs', {
    access: 'public',
    handler: ({ context, query }) => searchClubs(context, query),
  }),
  defineRoute('GET /clubs/:clubId/availability', {
    access: 'public',
    handler: ({ context, params, query }) => getDayGrid(context, params.clubId, query),
  }),
  defineRoute('GET /courts/:courtId/quote', {
    access: 'optionalUser',
    handler: ({ context, user, params, query }) =>
      getQuote(context, { ...params, ...query, userId: user?.id }),
  }),
];
