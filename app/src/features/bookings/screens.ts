import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { BookingScreen } from './BookingScreen';
import { ConfirmBookingScreen } from './ConfirmBookingScreen';

export type BookingParams = {
  ConfirmBooking: { courtId: string; startsAt: string; duration?: string };
  Booking: { bookingId: string };
  MyBookings: { period?: string } | undefined;
};

export const bookingScreens: ScreenTable<BookingParams> = {
  ConfirmBooking: { path: 'book/:courtId', access: 'user', component: ConfirmBookingScreen },
  Booking: { path: 'bookings/:bookingId', access: 'user', component: BookingScreen },
  MyBookings: {
    path: 'bookings',
    access: 'user',
    component: playerScreenChunk.getComponent('MyBookingsScreen'),
  },
};
