import 'dayjs/locale/uk.js';
import activity from './activity.ts';
import admin from './admin.ts';
import agenda from './agenda.ts';
import auth from './auth.ts';
import availability from './availability.ts';
import bookingMoves from './bookingMoves.ts';
import bookings from './bookings.ts';
import classes from './classes.ts';
import clubCalendar from './clubCalendar.ts';
import clubExport from './clubExport.ts';
import clubImport from './clubImport.ts';
import clubPage from './clubPage.ts';
import clubReports from './clubReports.ts';
import clubSettings from './clubSettings.ts';
import coaches from './coaches.ts';
import common from './common.ts';
import courtBlocks from './courtBlocks.ts';
import credit from './credit.ts';
import customers from './customers.ts';
import discounts from './discounts.ts';
import effects from './effects.ts';
import invitations from './invitations.ts';
import legal from './legal.ts';
import lessons from './lessons.ts';
import limits from './limits.ts';
import matches from './matches.ts';
import moderation from './moderation.ts';
import notifications from './notifications.ts';
import orders from './orders.ts';
import payments from './payments.ts';
import payouts from './payouts.ts';
import players from './players.ts';
import privacy from './privacy.ts';
import products from './products.ts';
import profiles from './profiles.ts';
import ratings from './ratings.ts';
import series from './series.ts';
import shares from './shares.ts';
import shifts from './shifts.ts';
import slotAlerts from './slotAlerts.ts';
import status from './status.ts';
import telegram from './telegram.ts';
import tournamentChanges from './tournamentChanges.ts';
import tournaments from './tournaments.ts';
import tournamentTeams from './tournamentTeams.ts';

export default [
  common,
  effects,
  auth,
  ratings,
  profiles,
  notifications,
  availability,
  discounts,
  payments,
  customers,
  orders,
  credit,
  products,
  payouts,
  bookings,
  bookingMoves,
  telegram,
  legal,
  invitations,
  matches,
  shares,
  players,
  agenda,
  tournaments,
  tournamentChanges,
  tournamentTeams,
  coaches,
  lessons,
  classes,
  limits,
  slotAlerts,
  clubSettings,
  clubCalendar,
  courtBlocks,
  series,
  activity,
  shifts,
  clubImport,
  clubExport,
  clubReports,
  clubPage,
  privacy,
  admin,
  moderation,
  status,
] as const;
