import { createLazyChunk } from '../ui/LoadBoundary';

/** The web app downloads this chunk after its first screen, so that a later one waits only for data. */
export const playerScreenChunk = createLazyChunk(() => import('./playerScreens'));
