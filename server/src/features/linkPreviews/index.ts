import type { Feature } from '../../feature.ts';

export const linkPreviewsFeature: Feature = {};
