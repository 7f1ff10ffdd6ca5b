export const APP_NAME = 'Padel Tennis Booking';
