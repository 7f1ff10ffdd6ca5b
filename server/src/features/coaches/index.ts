import type { Feature } from '../../feature.ts';

export const coachesFeature: Feature = {};
