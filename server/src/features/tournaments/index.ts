import type { Feature } from '../../feature.ts';

export const tournamentsFeature: Feature = {};
