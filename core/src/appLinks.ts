/**
 * The shared links that open the phone app if it is installed. The payment return page is not among
 * them, because a payment that began in a browser must end there.
 */
export const APP_LINK_PATH_PREFIXES = [
  '/clubs/',
  '/c/',
  '/book/',
  '/bookings/',
  '/matches/',
  '/tournaments/',
  '/coaches/',
  '/lessons/',
  '/classes/',
  '/enrollments/',
  '/players/',
];
