import { authErrors, authRoutes } from './auth.ts';
import { availabilityErrors, availabilityRoutes } from './availability.ts';
import { bookingErrors, bookingRoutes } from './bookings.ts';
import { clubRoutes } from './clubs.ts';
import { notificationRoutes } from './notifications.ts';
import { paymentErrors } from './payments.ts';
import { photoErrors, photoRoutes } from './photos.ts';
import { profileErrors, profileRoutes } from './profiles.ts';
import { systemErrors, systemRoutes } from './system.ts';

export const routes = {
  ...systemRoutes,
  ...authRoutes,
  ...photoRoutes,
  ...notificationRoutes,
  ...clubRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...profileRoutes,
};

export const errorStatuses = {
  ...systemErrors,
  ...authErrors,
  ...photoErrors,
  ...paymentErrors,
  ...availabilityErrors,
  ...bookingErrors,
  ...profileErrors,
};
