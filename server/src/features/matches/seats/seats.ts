import type { Match } from '@padel/core/contract/matchViews.ts';
import type { Precondition } from '@padel/core/contract/primitives.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
import { listAvailableSeatIndexes, listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import type { Context, Transaction } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import type { IdempotentRequest } from '../../../http/idempotency.ts';
import { cancelUnfilledMatchesOfUser } from '../cancelMatch.ts';
import { changeMatch, runMatchTransaction } from '../changeMatch.ts';
import {
  assertOrganiser,
  assertSeatingOpen,
  assertUpcoming,
  findOccupant,
  type LockedMatch,
  type SeatReference,
} from '../matchState.ts';
import { getMatch, type Viewer } from '../readMatches.ts';
import { assertAdmitted, seatPlayer } from './admitPlayer.ts';
import { moveOccupant } from './moveOccupant.ts';
import { insertSeat, releaseSeat } from './writeSeats.ts';

/** Like `changeMatch`, for a write that many players may send at once. */
const changeMatchInTurn: typeof changeMatch = async (context, user, matchId, ...write) => {
  await context.admissionQueue.runInTurn('match', matchId, async () => {
    await cancelUnfilledMatchesOfUser(context, user.id);
    await runMatchTransaction(context, user, matchId, ...write);
  });
  return getMatch(context, user, matchId);
};

export function takeSeat(
  context: Context,
  user: Viewer,
  { matchId, seatIndex }: SeatReference,
): Promise<Match> {
  return changeMatchInTurn(context, user, matchId, async (transaction, match) => {
    const occupant = findOccupant(match, seatIndex);
    if (occupant?.userId === user.id) return;
    const ownSeat = findPlayerSeat(match.seats, user.id);
    if (ownSeat) assertUpcoming(match, transaction.now);
    else await assertAdmitted(transaction, match, user.id);
    if (!listAvailableSeatIndexes(match, transaction.now).includes(seatIndex))
      throw new ApiError('seat_taken');
    if (ownSeat) await moveOccupant(transaction, match, ownSeat, { seatIndex, actorId: user.id });
    else await seatPlayer(transaction, match, user.id, seatIndex);
  });
}

/** Chooses the seat under the match's lock, so that players who accept at once do not collide. */
export function joinMatch(
  context: Context,
  user: Viewer,
  matchId: string,
  idempotency?: IdempotentRequest,
): Promise<Match> {
  async function takeFreeSeat(transaction: Transaction, match: LockedMatch) {
    if (findPlayerSeat(match.seats, user.id)) return;
    await assertAdmitted(transaction, match, user.id);
    const [seatIndex] = listFreeSeatIndexes(match);
    if (seatIndex === undefined) throw new ApiError('match_full');
    await seatPlayer(transaction, match, user.id, seatIndex);
  }
  return changeMatchInTurn(context, user, matchId, takeFreeSeat, idempotency);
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
    assertSeatingOpen(match, transaction.now);
    if (match.isVerifiedOnly) throw new ApiError('match_guests_not_allowed');
    if (occupant) throw new ApiError('seat_taken');
    await insertSeat(transaction, match, { seatIndex, userId: null, guestName }, user.id);
  });
}

export function removeGuest(
  context: Context,
  user: Viewer,
  { matchId, seatIndex }: SeatReference,
  precondition: Precondition,
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    const occupant = findOccupant(match, seatIndex);
    if (occupant?.userId !== null) return;
    assertUnchanged({ occupantId: occupant.occupantId }, precondition);
    assertUpcoming(match, transaction.now);
    await releaseSeat(transaction, match, occupant, user.id);
  });
}
