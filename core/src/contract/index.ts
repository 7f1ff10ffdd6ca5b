import { adminErrors } from './admin.ts';
import { authErrors } from './auth.ts';
import { availabilityErrors } from './availability.ts';
import { bookingErrors } from './bookings.ts';
import { callErrors } from './calls.ts';
import { classErrors } from './classes.ts';
import { clubCalendarErrors } from './clubCalendar.ts';
import { clubImportErrors } from './clubImport.ts';
import { clubSettingsErrors } from './clubSettings.ts';
import { coachErrors } from './coaches.ts';
import { creditErrors } from './credit.ts';
import { customerErrors } from './customers.ts';
import { debtErrors } from './debts.ts';
import { invitationErrors } from './invitations.ts';
import { lessonErrors } from './lessons.ts';
import { matchErrors } from './matches.ts';
import { moderationErrors } from './moderation.ts';
import { orderErrors } from './orders.ts';
import { paymentErrors } from './payments.ts';
import { payoutErrors } from './payouts.ts';
import { photoErrors } from './photos.ts';
import { productErrors } from './products.ts';
import { profileErrors } from './profiles.ts';
import { limitErrors } from './refusals.ts';
import { ROUTE_TABLE_GETTERS, type Routes } from './routeTables.ts';
import { shiftErrors } from './shifts.ts';
import { slotAlertErrors } from './slotAlerts.ts';
import { systemErrors } from './system.ts';
import { telegramErrors } from './telegram.ts';
import { tournamentErrors } from './tournaments.ts';
import { tournamentTeamErrors } from './tournamentTeams.ts';

export const routes = Object.assign(
  {},
  ...ROUTE_TABLE_GETTERS.map((getTable) => getTable()),
) as Routes;

export const errorStatuses = {
  ...systemErrors,
  ...authErrors,
  ...photoErrors,
  ...paymentErrors,
  ...availabilityErrors,
  ...customerErrors,
  ...debtErrors,
  ...orderErrors,
  ...creditErrors,
  ...productErrors,
  ...payoutErrors,
  ...bookingErrors,
  ...telegramErrors,
  ...invitationErrors,
  ...matchErrors,
  ...tournamentErrors,
  ...tournamentTeamErrors,
  ...coachErrors,
  ...slotAlertErrors,
  ...clubSettingsErrors,
  ...clubCalendarErrors,
  ...callErrors,
  ...shiftErrors,
  ...clubImportErrors,
  ...adminErrors,
  ...moderationErrors,
  ...lessonErrors,
  ...classErrors,
  ...profileErrors,
  ...limitErrors,
};
