import { defineRoute } from '../../../http/defineRoute.ts';
import { getCoachAvailability } from './getCoachAvailability.ts';
import { getCoachDetails } from './getCoachDetails.ts';
import { listCoaches } from './listCoaches.ts';

export const directoryRoutes = [
  defineRoute('GET /coaches', {
    access: 'user',
    handler: ({ context, query }) => listCoaches(context, query),
  }),
  defineRoute('GET /coaches/:coachId', {
    access: 'user',
    handler: ({ context, params }) =>
      getCoachDetails(context.db, params.coachId, context.clock.getTime()),
  }),
  defineRoute('GET /coaches/:coachId/availability', {
    access: 'user',
    handler: ({ context, params, query }) => getCoachAvailability(context, params.coachId, query),
  }),
];
