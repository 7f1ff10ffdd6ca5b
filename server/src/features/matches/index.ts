import type { Feature } from '../../feature.ts';
import { cancelUnfilledMatches } from './cancelMatch.ts';
import { markPlayerMatchesChanged } from './markMatchChanged.ts';
import {
  announceSeatShare,
  cancelMatchOfBooking,
  cancelMatchOfFormerCustomer,
  moveMatchOfBooking,
} from './matchBookings.ts';
import { sendMatchReminders } from './reminders.ts';
import { confirmOverdueResults } from './results/confirmResult.ts';
import { matchRoutes } from './routes.ts';

export const matchesFeature: Feature = {
  routes: matchRoutes,
  periodicJobs: [cancelUnfilledMatches, confirmOverdueResults, sendMatchReminders],
  eventHandlers: {
    bookingCancelled: cancelMatchOfBooking,
    bookingCustomerChanged: cancelMatchOfFormerCustomer,
    bookingMoved: moveMatchOfBooking,
    bookingRepriced: announceSeatShare,
    userRenamed: markPlayerMatchesChanged,
  },
};
