import { defineRoute } from '../../../http/defineRoute.ts';
import { getCoachAvailability } from './getCoachAvailability.ts';
import { getCoachDetails } from './getCoachDetails.ts';
import { listCoaches } from './listCoaches.ts';
import { listFreeTimes } from './listFreeTimes.ts';

export const directoryRoutes = [
  defineRoute('GET /coaches', {
    access: 'user',
    handler: ({ context, user, query }) => listCoaches(context, query, user.language),
  }),
  defineRoute('GET /coaches/free-times', {
    access: 'user',
    handler: ({ context, query }) => listFreeTimes(context, query),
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
