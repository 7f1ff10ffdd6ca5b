import type { Match } from '@padel/core/contract/matchViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { listSeatsWithNewPartner, listTeamAIds, swapSeats } from '@padel/core/domain/matchTeams.ts';
import type { Context, Transaction } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { changeMatch } from '../changeMatch.ts';
import {
  assertOrganiser,
  assertUpcoming,
  findOccupant,
  type LockedMatch,
  type LockedSeat,
  type SeatReference,
} from '../matchState.ts';
import { notifyParticipants } from '../notifyParticipants.ts';
import type { Viewer } from '../readMatches.ts';
import { writeSeatIndexes } from './writeSeats.ts';

/** Exchanges `seat` with the one at `seatIndex`, and notifies those who moved or have a new partner. */
export async function moveOccupant(
  transaction: Transaction,
  match: LockedMatch,
  seat: LockedSeat,
  { seatIndex, actorId }: { seatIndex: number; actorId: string },
): Promise<void> {
  const seats = swapSeats(match.seats, seat.seatIndex, seatIndex);
  await writeSeatIndexes(transaction, match, seats);
  const affectedSeats = [
    seat,
    findOccupant(match, seatIndex),
    ...listSeatsWithNewPartner(match.seats, seats),
  ];
  await notifyParticipants(transaction, match, {
    type: 'matches.teamsChanged',
    actorId,
    recipientIds: affectedSeats.flatMap((affectedSeat) => affectedSeat?.userId ?? []),
    // No text shows it. It lets coalescing tell one arrangement from another.
    params: { teamA: listTeamAIds(seats).join() },
  });
}

export function assignSeat(
  context: Context,
  user: Viewer,
  { matchId, seatIndex }: SeatReference,
  request: RouteBody<'PUT /matches/:matchId/seats/:seatIndex/occupant'>,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    const seat = match.seats.find(({ occupantId }) => occupantId === request.occupantId);
    if (!seat) throw new ApiError('match_players_changed');
    if (seat.seatIndex === seatIndex) return;
    assertUpcoming(match, transaction.now);
    assertUnchanged({ occupantId: findOccupant(match, seatIndex)?.occupantId }, request);
    await moveOccupant(transaction, match, seat, { seatIndex, actorId: user.id });
  });
}
