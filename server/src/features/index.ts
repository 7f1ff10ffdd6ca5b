import type { Feature } from '../feature.ts';
import { authFeature } from './auth/index.ts';
import { availabilityFeature } from './availability/index.ts';
import { bookingsFeature } from './bookings/index.ts';
import { clubsFeature } from './clubs/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { paymentsFeature } from './payments/index.ts';
import { photosFeature } from './photos/index.ts';
import { profilesFeature } from './profiles/index.ts';
import { systemFeature } from './system/index.ts';

/** Event handlers and periodic jobs run in this order, from the lowest feature to the highest. */
export const features: readonly Feature[] = [
  notificationsFeature,
  paymentsFeature,
  photosFeature,
  authFeature,
  clubsFeature,
  availabilityFeature,
  bookingsFeature,
  profilesFeature,
  systemFeature,
];
