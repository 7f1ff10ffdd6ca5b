import type { Feature } from '../../feature.ts';
import { bookingOrderHandler } from './orderHandler.ts';
import { sendBookingReminders } from './reminders.ts';
import { bookingRoutes } from './routes.ts';

export const bookingsFeature: Feature = {
  routes: bookingRoutes,
  periodicJobs: [sendBookingReminders],
  orderHandlers: { booking: bookingOrderHandler },
};
