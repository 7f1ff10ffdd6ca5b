import type { Order } from '@padel/core/contract/orderViews.ts';
import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useOrder } from '../../api/useOrder';

/** Returns the order of the courts that `tournament` itself booked, if the user is its organiser. */
export function useTournamentOrder(tournament: Tournament | undefined): Order | undefined {
  return useOrder(tournament?.courtOrderIds.find((orderId) => orderId === tournament.id)).data;
}
