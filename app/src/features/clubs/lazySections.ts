import { createLazyChunk } from '../../ui/feedback/LoadBoundary';

const chunk = createLazyChunk(() => import('../clubPage/publicSections'));

export const ClubEvents = chunk.getComponent('ClubEvents');
export const ClubFacilities = chunk.getComponent('ClubFacilities');
