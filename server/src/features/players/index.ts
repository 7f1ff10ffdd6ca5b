import type { Feature } from '../../feature.ts';
import { deleteExpiredRankingEntries } from './cityRanking.ts';
import { playerRoutes } from './routes.ts';

export const playersFeature: Feature = {
  routes: playerRoutes,
  periodicJobs: [deleteExpiredRankingEntries],
};
