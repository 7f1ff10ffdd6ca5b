import type { RouteResponse } from '@padel/core/contract/types.ts';
import { deriveMatchState } from '@padel/core/domain/matches.ts';
import type { Context } from '../../context.ts';
import { countOrganisedMatches, listSeats } from '../matches/seats/schedules.ts';
import { listCompetitiveSports } from '../ratings/listCompetitiveSports.ts';
import { listUpcomingEntries } from '../tournaments/entries/schedules.ts';

export async function getCommitments(
  { db, clock }: Context,
  userId: string,
): Promise<RouteResponse<'GET /me/commitments'>> {
  const now = clock.getTime();
  const seats = await listSeats(db, [userId], now);
  return {
    seats: seats.filter((seat) => deriveMatchState(seat, now).status !== 'cancelled'),
    organisedMatches: await countOrganisedMatches(db, userId, now),
    entries: await listUpcomingEntries(db, [userId], now),
    competitiveSports: await listCompetitiveSports(db, userId, now),
  };
}
