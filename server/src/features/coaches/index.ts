import type { Feature } from '../../feature.ts';
import { accountRoutes } from './account/routes.ts';
import { certificationRoutes } from './certification/routes.ts';
import { membershipRoutes } from './clubs/routes.ts';
import { directoryRoutes } from './directory/routes.ts';
import { publishCoachListing } from './locks.ts';
import { verificationRoutes } from './verification/routes.ts';

export const coachesFeature: Feature = {
  routes: [
    ...directoryRoutes,
    ...accountRoutes,
    ...certificationRoutes,
    ...membershipRoutes,
    ...verificationRoutes,
  ],
  eventHandlers: {
    userRenamed: (transaction, { userId }) => publishCoachListing(transaction, userId),
  },
};
