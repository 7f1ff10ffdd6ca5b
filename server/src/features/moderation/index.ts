import type { Feature } from '../../feature.ts';

export const moderationFeature: Feature = {};
