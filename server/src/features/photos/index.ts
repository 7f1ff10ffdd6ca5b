import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { deletePhotoJob, readPhoto } from './photoStore.ts';

export const photosFeature: Feature = {
  routes: [
    // An image element sends no token. The random id is given only to those who may see the photo.
    defineRoute('GET /photos/:photoId/:size', {
      access: 'public',
      handler: async ({ context, params }) => ({
        content: await readPhoto(context, params.photoId, params.size),
      }),
    }),
  ],
  jobs: [deletePhotoJob],
};
