import type { Feature } from '../../feature.ts';

export const slotAlertsFeature: Feature = {};
