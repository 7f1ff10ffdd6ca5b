// The sections that the app loads with its first lazy component, or with the first refused request.
import activity from './activity.ts';
import admin from './admin.ts';
import bookingMoves from './bookingMoves.ts';
import classes from './classes.ts';
import clubCalendar from './clubCalendar.ts';
import clubExport from './clubExport.ts';
import clubImport from './clubImport.ts';
import clubPage from './clubPage.ts';
import clubReports from './clubReports.ts';
import clubSettings from './clubSettings.ts';
import coaches from './coaches.ts';
import courtBlocks from './courtBlocks.ts';
import customers from './customers.ts';
import invitations from './invitations.ts';
import legal from './legal.ts';
import lessons from './lessons.ts';
import matches from './matches.ts';
import moderation from './moderation.ts';
import payouts from './payouts.ts';
import players from './players.ts';
import privacy from './privacy.ts';
import products from './products.ts';
import ratings from './ratings.ts';
import series from './series.ts';
import shares from './shares.ts';
import shifts from './shifts.ts';
import status from './status.ts';
import telegram from './telegram.ts';
import tournamentChanges from './tournamentChanges.ts';
import tournaments from './tournaments.ts';
import tournamentTeams from './tournamentTeams.ts';

export default [
  ratings,
  customers,
  products,
  payouts,
  bookingMoves,
  telegram,
  legal,
  invitations,
  matches,
  shares,
  players,
  tournaments,
  tournamentChanges,
  tournamentTeams,
  coaches,
  lessons,
  classes,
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
