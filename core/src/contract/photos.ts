import { type } from 'arktype';
import { Id } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const PhotoSize = type("'small' | 'large'");
export type PhotoSize = typeof PhotoSize.infer;

export const photoRoutes = {
  'GET /photos/:photoId/:size': {
    summary: 'A club or profile photo',
    params: type({ photoId: Id, size: PhotoSize }),
    downloadType: 'image/webp',
    isImmutable: true,
  },
} as const satisfies RouteTable;

export const photoErrors = {
  invalid_photo: 400,
  photo_edge_exceeded: 413,
  photo_resolution_exceeded: 413,
} as const satisfies ErrorTable;
