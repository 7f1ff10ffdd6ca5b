import 'dayjs/locale/ru.js';
import auth from './auth.ts';
import bookings from './bookings.ts';
import common from './common.ts';
import courts from './courts.ts';
import notifications from './notifications.ts';
import payments from './payments.ts';
import profiles from './profiles.ts';
import questionnaire from './questionnaire.ts';

export default [
  common,
  auth,
  questionnaire,
  profiles,
  notifications,
  courts,
  payments,
  bookings,
] as const;
