import type { Feature } from '../../feature.ts';
import { cancelBookingByClub } from './cancelBooking.ts';
import {
  confirmPaidBooking,
  expireHolds,
  releaseFailedHold,
  replaceBookingHolds,
} from './cardHolds.ts';
import { sendBookingReminders } from './reminders.ts';
import { bookingRoutes } from './routes.ts';

export const bookingsFeature: Feature = {
  routes: bookingRoutes,
  periodicJobs: [expireHolds, sendBookingReminders],
  eventHandlers: {
    holdsSuperseded: replaceBookingHolds,
    paymentSucceeded: async (transaction, { purpose, subjectId }) => {
      if (purpose === 'booking') await confirmPaidBooking(transaction, subjectId);
    },
    paymentFailed: async (transaction, { purpose, subjectId }) => {
      if (purpose === 'booking') await releaseFailedHold(transaction, subjectId);
    },
    reservationRevoked: async (transaction, { kind, ownerId, actorId }) => {
      if (kind === 'booking') await cancelBookingByClub(transaction, ownerId, actorId);
    },
  },
};
