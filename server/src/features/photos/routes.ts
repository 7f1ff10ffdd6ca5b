import { defineRoute } from '../../http/defineRoute.ts';
import { readPhoto } from './photoStore.ts';

export const photoRoutes = [
  // An image element sends no token. The random id is given only to those who may see the photo.
  defineRoute('GET /photos/:photoId/:size', {
    access: 'public',
    handler: async ({ context, params }) => ({
      content: await readPhoto(context, params.photoId, params.size),
    }),
  }),
];
