import { createLazyChunk } from '../../ui/feedback/LoadBoundary';

/** The confirmation screen downloads this, so that a new booking opens with its main button. */
export const matchChunk = createLazyChunk(() => import('../matches/BookingMatch'));
