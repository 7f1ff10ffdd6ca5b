import { activityRoutes } from './activity.ts';
import { adminRoutes } from './admin.ts';
import { agendaRoutes } from './agenda.ts';
import { authRoutes } from './auth.ts';
import { availabilityRoutes } from './availability.ts';
import { bookingRoutes } from './bookings.ts';
import { callRoutes } from './calls.ts';
import { classRoutes } from './classes.ts';
import { clubCalendarRoutes } from './clubCalendar.ts';
import { clubExportRoutes } from './clubExport.ts';
import { clubImportRoutes } from './clubImport.ts';
import { clubPageRoutes } from './clubPage.ts';
import { clubReportRoutes } from './clubReports.ts';
import { clubRoutes } from './clubs.ts';
import { clubSettingsRoutes } from './clubSettings.ts';
import { coachRoutes } from './coaches.ts';
import { creditRoutes } from './credit.ts';
import { customerRoutes } from './customers.ts';
import { debtRoutes } from './debts.ts';
import { invitationRoutes } from './invitations.ts';
import { lessonRoutes } from './lessons.ts';
import { matchRoutes } from './matches.ts';
import { moderationRoutes } from './moderation.ts';
import { notificationRoutes } from './notifications.ts';
import { orderRoutes } from './orders.ts';
import { payoutRoutes } from './payouts.ts';
import { photoRoutes } from './photos.ts';
import { playerRoutes } from './players.ts';
import { privacyRoutes } from './privacy.ts';
import { productRoutes } from './products.ts';
import { profileRoutes } from './profiles.ts';
import { shiftRoutes } from './shifts.ts';
import { slotAlertRoutes } from './slotAlerts.ts';
import { statusRoutes } from './status.ts';
import { systemRoutes } from './system.ts';
import { telegramRoutes } from './telegram.ts';
import { tournamentRoutes } from './tournaments.ts';
import { tournamentTeamRoutes } from './tournamentTeams.ts';

/** Metro evaluates a module on its first use, so in the app each getter builds its table's schemas. */
export const ROUTE_TABLE_GETTERS = [
  () => systemRoutes,
  () => authRoutes,
  () => photoRoutes,
  () => notificationRoutes,
  () => clubRoutes,
  () => availabilityRoutes,
  () => customerRoutes,
  () => debtRoutes,
  () => orderRoutes,
  () => creditRoutes,
  () => productRoutes,
  () => payoutRoutes,
  () => bookingRoutes,
  () => telegramRoutes,
  () => invitationRoutes,
  () => matchRoutes,
  () => tournamentRoutes,
  () => tournamentTeamRoutes,
  () => coachRoutes,
  () => slotAlertRoutes,
  () => playerRoutes,
  () => agendaRoutes,
  () => clubSettingsRoutes,
  () => clubCalendarRoutes,
  () => activityRoutes,
  () => callRoutes,
  () => shiftRoutes,
  () => clubImportRoutes,
  () => clubExportRoutes,
  () => clubReportRoutes,
  () => clubPageRoutes,
  () => privacyRoutes,
  () => adminRoutes,
  () => moderationRoutes,
  () => lessonRoutes,
  () => classRoutes,
  () => profileRoutes,
  () => statusRoutes,
] as const;

type UnionToIntersection<Union> = (
  Union extends unknown ? (member: Union) => void : never
) extends (intersection: infer Intersection) => void
  ? Intersection
  : never;

export type Routes = UnionToIntersection<ReturnType<(typeof ROUTE_TABLE_GETTERS)[number]>>;
