import type { Feature } from '../../feature.ts';

export const matchesFeature: Feature = {};
