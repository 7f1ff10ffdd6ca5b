import type { Feature } from '../../feature.ts';

export const telegramFeature: Feature = {};
