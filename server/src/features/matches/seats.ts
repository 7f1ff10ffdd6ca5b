import type { Match } from '@padel/core/contract/matches.ts';
import { allowsGuests, findPlayerSeat } from '@padel/core/domain/matches.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { changeMatch } from './changeMatch.ts';
import { assertOrganiser, assertUpcoming, type LockedMatch } from './matchState.ts';
import type { Viewer } from './readMatches.ts';
import { releaseSeat, insertSeat, seatPlayer } from './writeSeats.ts';

type SeatReference = Readonly<{ matchId: string; seatIndex: number }>;

function findOccupant({ seats }: LockedMatch, seatIndex: number) {
  return seats.find((seat) => seat.seatIndex === seatIndex);
}

export function takeSeat(
  context: Context,
  user: Viewer,
  { matchId, seatIndex }: SeatReference,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    const occupant = findOccupant(match, seatIndex);
    if (occupant?.userId === user.id) return;
    assertUpcoming(match, transaction.now);
    if (occupant) throw new ApiError('seat_taken');
    if (!findPlayerSeat(match.seats, user.id))
      return seatPlayer(transaction, match, user.id, seatIndex);
    await transaction.db
      .updateTable('matchSeats')
      .set({ seatIndex })
      .where('matchId', '=', matchId)
      .where('userId', '=', user.id)
      .execute();
    transaction.publishUpdate(`match:${matchId}`);
  });
}

export function removePlayer(
  context: Context,
  user: Viewer,
  { matchId, userId }: { matchId: string; userId: string },
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    if (userId !== user.id) assertOrganiser(match, user.id);
    const seat = findPlayerSeat(match.seats, userId);
    if (!seat) return;
    assertUpcoming(match, transaction.now);
    await releaseSeat(transaction, match, seat, user.id);
  });
}

export function seatGuest(
  context: Context,
  user: Viewer,
  { matchId, seatIndex }: SeatReference,
  guestName: string,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    const occupant = findOccupant(match, seatIndex);
    if (occupant?.guestName === guestName) return;
    assertUpcoming(match, transaction.now);
    if (!allowsGuests(match)) throw new ApiError('match_guests_not_allowed');
    if (occupant) throw new ApiError('seat_taken');
    await insertSeat(transaction, match, { seatIndex, userId: null, guestName }, user.id);
  });
}

export function removeGuest(
  context: Context,
  user: Viewer,
  { matchId, seatIndex }: SeatReference,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    const occupant = findOccupant(match, seatIndex);
    if (occupant?.userId !== null) return;
    assertUpcoming(match, transaction.now);
    await releaseSeat(transaction, match, occupant, user.id);
  });
}
