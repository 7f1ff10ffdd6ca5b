import type { Feature } from '../../feature.ts';

export const clubSettingsFeature: Feature = {};
