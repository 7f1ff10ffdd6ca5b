import type { Feature } from '../../feature.ts';
import { deleteExpiredRankingEntries } from './cityRanking.ts';
import { updatePlayerRecords } from './playerRecords.ts';
import { playerRoutes } from './routes.ts';

export const playersFeature: Feature = {
  routes: playerRoutes,
  eventHandlers: { matchScored: updatePlayerRecords },
  periodicJobs: [deleteExpiredRankingEntries],
};
