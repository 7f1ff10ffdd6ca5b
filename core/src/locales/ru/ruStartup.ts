import 'dayjs/locale/ru.js';
import agenda from './agenda.ts';
import auth from './auth.ts';
import availability from './availability.ts';
import bookings from './bookings.ts';
import common from './common.ts';
import credit from './credit.ts';
import discounts from './discounts.ts';
import effects from './effects.ts';
import limits from './limits.ts';
import notifications from './notifications.ts';
import orders from './orders.ts';
import payments from './payments.ts';
import profiles from './profiles.ts';
import slotAlerts from './slotAlerts.ts';
import startupLabels from './startupLabels.ts';

export default [
  common,
  effects,
  auth,
  profiles,
  notifications,
  availability,
  discounts,
  payments,
  orders,
  credit,
  bookings,
  agenda,
  limits,
  slotAlerts,
  startupLabels,
] as const;
