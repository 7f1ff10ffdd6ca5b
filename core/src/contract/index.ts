import { activityRoutes } from './activity.ts';
import { adminErrors, adminRoutes } from './admin.ts';
import { agendaRoutes } from './agenda.ts';
import { authErrors, authRoutes } from './auth.ts';
import { availabilityErrors, availabilityRoutes } from './availability.ts';
import { bookingErrors, bookingRoutes } from './bookings.ts';
import { callErrors, callRoutes } from './calls.ts';
import { classErrors, classRoutes } from './classes.ts';
import { clubCalendarErrors, clubCalendarRoutes } from './clubCalendar.ts';
import { clubExportRoutes } from './clubExport.ts';
import { clubImportErrors, clubImportRoutes } from './clubImport.ts';
import { clubPageRoutes } from './clubPage.ts';
import { clubReportRoutes } from './clubReports.ts';
import { clubRoutes } from './clubs.ts';
import { clubSettingsErrors, clubSettingsRoutes } from './clubSettings.ts';
import { coachErrors, coachRoutes } from './coaches.ts';
import { creditErrors, creditRoutes } from './credit.ts';
import { customerErrors, customerRoutes } from './customers.ts';
import { debtErrors, debtRoutes } from './debts.ts';
import { invitationErrors, invitationRoutes } from './invitations.ts';
import { lessonErrors, lessonRoutes } from './lessons.ts';
import { matchErrors, matchRoutes } from './matches.ts';
import { moderationErrors, moderationRoutes } from './moderation.ts';
import { notificationRoutes } from './notifications.ts';
import { orderErrors, orderRoutes } from './orders.ts';
import { paymentErrors } from './payments.ts';
import { payoutErrors, payoutRoutes } from './payouts.ts';
import { photoErrors, photoRoutes } from './photos.ts';
import { playerRoutes } from './players.ts';
import { privacyRoutes } from './privacy.ts';
import { productErrors, productRoutes } from './products.ts';
import { profileErrors, profileRoutes } from './profiles.ts';
import { limitErrors } from './refusals.ts';
import { shiftErrors, shiftRoutes } from './shifts.ts';
import { slotAlertErrors, slotAlertRoutes } from './slotAlerts.ts';
import { statusRoutes } from './status.ts';
import { systemErrors, systemRoutes } from './system.ts';
import { telegramErrors, telegramRoutes } from './telegram.ts';
import { tournamentErrors, tournamentRoutes } from './tournaments.ts';
import { tournamentTeamErrors, tournamentTeamRoutes } from './tournamentTeams.ts';

export const routes = {
  ...systemRoutes,
  ...authRoutes,
  ...photoRoutes,
  ...notificationRoutes,
  ...clubRoutes,
  ...availabilityRoutes,
  ...customerRoutes,
  ...debtRoutes,
  ...orderRoutes,
  ...creditRoutes,
  ...productRoutes,
  ...payoutRoutes,
  ...bookingRoutes,
  ...telegramRoutes,
  ...invitationRoutes,
  ...matchRoutes,
  ...tournamentRoutes,
  ...tournamentTeamRoutes,
  ...coachRoutes,
  ...slotAlertRoutes,
  ...playerRoutes,
  ...agendaRoutes,
  ...clubSettingsRoutes,
  ...clubCalendarRoutes,
  ...activityRoutes,
  ...callRoutes,
  ...shiftRoutes,
  ...clubImportRoutes,
  ...clubExportRoutes,
  ...clubReportRoutes,
  ...clubPageRoutes,
  ...privacyRoutes,
  ...adminRoutes,
  ...moderationRoutes,
  ...lessonRoutes,
  ...classRoutes,
  ...profileRoutes,
  ...statusRoutes,
};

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
