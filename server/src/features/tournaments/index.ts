import type { Feature } from '../../feature.ts';
import { cancelByClub, closeAbandonedTournaments } from './closeTournament.ts';
import { findAdoptingTournamentId } from './courtBookings.ts';
import { sendTournamentReminders } from './reminders.ts';
import { organiserRoutes, playerRoutes, readRoutes } from './routes.ts';

export const tournamentsFeature: Feature = {
  routes: [...readRoutes, ...playerRoutes, ...organiserRoutes],
  periodicJobs: [sendTournamentReminders, closeAbandonedTournaments],
  eventHandlers: {
    reservationRevoked: async (transaction, { kind, ownerId, actorId }) => {
      if (kind === 'tournament') await cancelByClub(transaction, ownerId, actorId);
    },
    bookingCancelled: async (transaction, { bookingId, actorId }) => {
      const tournamentId = await findAdoptingTournamentId(transaction, bookingId);
      if (tournamentId) await cancelByClub(transaction, tournamentId, actorId);
    },
  },
};
