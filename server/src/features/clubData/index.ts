import type { Feature } from '../../feature.ts';

export const clubDataFeature: Feature = {};
