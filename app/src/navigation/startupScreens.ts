// The screens in the startup bundle, each exported under its name in `screenPaths/screens.ts`.
export { SignInScreen as SignIn } from '../features/auth/SignInScreen';
export { CourtsScreen as Courts } from '../features/availability/CourtsScreen';
export { BookingScreen as Booking } from '../features/bookings/BookingScreen';
export { ConfirmBookingScreen as ConfirmBooking } from '../features/bookings/ConfirmBookingScreen';
export { ClubScreen as Club } from '../features/clubs/ClubScreen';
export { ClubSlugScreen as ClubSlug } from '../features/clubs/ClubSlugScreen';
