import type { Feature } from '../../feature.ts';

export const clubCalendarFeature: Feature = {};
