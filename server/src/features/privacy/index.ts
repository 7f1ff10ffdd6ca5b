import type { Feature } from '../../feature.ts';
import { mailDeletionNoticeJob } from './deleteAccount.ts';
import { deleteOrphanedPhotos } from './orphanedPhotos.ts';
import { deleteExpiredRows } from './retention.ts';
import { privacyRoutes } from './routes.ts';

export const privacyFeature: Feature = {
  routes: privacyRoutes,
  jobs: [mailDeletionNoticeJob],
  periodicJobs: [deleteExpiredRows, deleteOrphanedPhotos],
};
