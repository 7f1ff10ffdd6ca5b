import type { Feature } from '../../feature.ts';

export const playersFeature: Feature = {};
