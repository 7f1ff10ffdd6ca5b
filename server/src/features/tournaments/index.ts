import type { Feature } from '../../feature.ts';
import { closeAbandonedTournaments, revokeTournamentCourts } from './closeTournament.ts';
import { findLinkedTournamentId } from './courts/courtBookings.ts';
import { publishPlayerTournaments } from './publishPlayerTournaments.ts';
import { sendTournamentReminders } from './reminders.ts';
import { organiserRoutes, playerRoutes, readRoutes } from './routes.ts';
import { teamRoutes } from './teams/routes.ts';

export const tournamentsFeature: Feature = {
  routes: [...readRoutes, ...playerRoutes, ...organiserRoutes, ...teamRoutes],
  periodicJobs: [sendTournamentReminders, closeAbandonedTournaments],
  eventHandlers: {
    bookingCancelled: async (transaction, { bookingId, actorId }) => {
      const tournamentId = await findLinkedTournamentId(transaction, bookingId);
      if (tournamentId) await revokeTournamentCourts(transaction, tournamentId, actorId);
    },
    userRenamed: publishPlayerTournaments,
  },
};
