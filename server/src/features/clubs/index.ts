import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getClubDetails } from './getClubDetails.ts';

export const clubsFeature: Feature = {
  routes: [
    defineRoute('GET /clubs/:clubId', {
      access: 'public',
      handler: ({ context, params }) => getClubDetails(context, params.clubId),
    }),
  ],
};
