import { defineRoute } from '../../http/defineRoute.ts';
import { getClubDetails } from './getClubDetails.ts';

export const clubRoutes = [
  defineRoute('GET /clubs/:clubId', {
    access: 'public',
    handler: ({ context, params }) => getClubDetails(context, params.clubId),
  }),
];
