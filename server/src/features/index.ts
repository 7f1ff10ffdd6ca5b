import type { Feature } from '../feature.ts';
import { activityFeature } from './activity/index.ts';
import { adminFeature } from './admin/index.ts';
import { agendaFeature } from './agenda/index.ts';
import { authFeature } from './auth/index.ts';
import { availabilityFeature } from './availability/index.ts';
import { bookingsFeature } from './bookings/index.ts';
import { callsFeature } from './calls/index.ts';
import { classesFeature } from './classes/index.ts';
import { clubCalendarFeature } from './clubCalendar/index.ts';
import { clubExportFeature } from './clubExport/index.ts';
import { clubImportFeature } from './clubImport/index.ts';
import { clubPageFeature } from './clubPage/index.ts';
import { clubReportsFeature } from './clubReports/index.ts';
import { clubsFeature } from './clubs/index.ts';
import { clubSettingsFeature } from './clubSettings/index.ts';
import { coachesFeature } from './coaches/index.ts';
import { creditFeature } from './credit/index.ts';
import { customersFeature } from './customers/index.ts';
import { invitationsFeature } from './invitations/index.ts';
import { lessonsFeature } from './lessons/index.ts';
import { linkPreviewsFeature } from './linkPreviews/index.ts';
import { matchesFeature } from './matches/index.ts';
import { moderationFeature } from './moderation/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { ordersFeature } from './orders/index.ts';
import { paymentsFeature } from './payments/index.ts';
import { payoutsFeature } from './payouts/index.ts';
import { photosFeature } from './photos/index.ts';
import { playersFeature } from './players/index.ts';
import { privacyFeature } from './privacy/index.ts';
import { productsFeature } from './products/index.ts';
import { profilesFeature } from './profiles/index.ts';
import { shiftsFeature } from './shifts/index.ts';
import { slotAlertsFeature } from './slotAlerts/index.ts';
import { statusFeature } from './status/index.ts';
import { systemFeature } from './system/index.ts';
import { telegramFeature } from './telegram/index.ts';
import { tournamentsFeature } from './tournaments/index.ts';

/** Event handlers and periodic jobs run in this order, from the lowest feature to the highest. */
export const features: readonly Feature[] = [
  notificationsFeature,
  paymentsFeature,
  photosFeature,
  authFeature,
  clubsFeature,
  availabilityFeature,
  customersFeature,
  ordersFeature,
  creditFeature,
  payoutsFeature,
  bookingsFeature,
  profilesFeature,
  invitationsFeature,
  matchesFeature,
  tournamentsFeature,
  coachesFeature,
  lessonsFeature,
  classesFeature,
  slotAlertsFeature,
  playersFeature,
  agendaFeature,
  clubSettingsFeature,
  activityFeature,
  callsFeature,
  shiftsFeature,
  clubCalendarFeature,
  clubImportFeature,
  clubExportFeature,
  clubReportsFeature,
  clubPageFeature,
  productsFeature,
  privacyFeature,
  telegramFeature,
  adminFeature,
  statusFeature,
  moderationFeature,
  linkPreviewsFeature,
  systemFeature,
];
