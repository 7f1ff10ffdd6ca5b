import type { Feature } from '../../feature.ts';
import { deletePhotoJob } from './photoStore.ts';
import { photoRoutes } from './routes.ts';

export const photosFeature: Feature = {
  routes: photoRoutes,
  jobs: [deletePhotoJob],
};
