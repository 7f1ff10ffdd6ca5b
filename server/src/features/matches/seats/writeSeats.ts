// The only writer of a match's occupants. Every function needs the locks of `lockMatchWithOrder`.
import { randomUUID } from 'node:crypto';
import { FREE_LEAVE_MINUTES } from '@padel/core/domain/billing/shares.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import type { ShareReturn } from '../../../events.ts';
import {
  announceFreeSeat,
  removeCandidates,
  retractFreeSeat,
} from '../../invitations/candidates.ts';
import { resumeShare, type SeatLoss, settleVacatedShare } from '../../orders/shares/writeShares.ts';
import { markMatchChanged } from '../markMatchChanged.ts';
import {
  listParticipantIds,
  type LockedMatch,
  type LockedSeat,
  OCCUPANT_ID,
  updateMatch,
} from '../matchState.ts';
import { notifyParticipants, toJoinableMatch } from '../notifyParticipants.ts';

async function deleteSeatRows({ db }: Transaction, matchId: string, seats: readonly LockedSeat[]) {
  if (seats.length === 0) return;
  const seatIndexes = seats.map(({ seatIndex }) => seatIndex);
  await db
    .deleteFrom('matchSeats')
    .where('matchId', '=', matchId)
    .where(isAnyOf('seatIndex', seatIndexes))
    .execute();
}

/** Fills a seat that is free or a guest's, and notifies the other participants. */
export async function insertSeat(
  transaction: Transaction,
  match: LockedMatch,
  seat: Omit<LockedSeat, 'occupantId'>,
  actorId: string,
): Promise<void> {
  const { id: matchId, startsAt, endsAt, status: matchStatus, seatCount } = match;
  const replacedSeats = match.seats.filter(({ seatIndex }) => seatIndex === seat.seatIndex);
  await deleteSeatRows(transaction, matchId, replacedSeats);
  const occupantId = seat.userId ?? randomUUID();
  const guestId = seat.userId ? null : occupantId;
  await transaction.db
    .insertInto('matchSeats')
    .values({ ...seat, guestId, matchId, startsAt, endsAt, matchStatus, seatCount })
    .execute();
  if (match.bookingId) {
    const holder = { matchId, seatCount, occupantId, userId: seat.userId };
    await resumeShare(
      transaction,
      match.bookingId,
      holder,
      replacedSeats.map((guest) => guest.occupantId),
    );
  }
  const isFull = match.seats.length - replacedSeats.length + 1 === seatCount;
  await updateMatch(transaction, matchId, {
    status: isFull ? 'full' : 'open',
    removedUserIds: match.removedUserIds.filter((userId) => userId !== seat.userId),
  });

  const hasBecomeFull = isFull && matchStatus === 'open';
  if (seat.userId) await removeCandidates(transaction, toJoinableMatch(match), seat.userId);
  if (hasBecomeFull)
    await retractFreeSeat(transaction, toJoinableMatch(match), 'matches.seatAvailable');
  const seatType = seat.userId ? 'matches.seatTaken' : 'matches.guestSeated';
  await notifyParticipants(transaction, match, {
    type: hasBecomeFull ? 'matches.full' : seatType,
    actorId,
  });
}

/** Moves each occupant of `match` to their index in `seats`, and returns the match with those seats. */
export async function writeSeatIndexes(
  transaction: Transaction,
  match: LockedMatch,
  seats: readonly LockedSeat[],
): Promise<LockedMatch> {
  if (seats === match.seats) return match;
  const seatIndexes = seats.map(({ seatIndex }) => seatIndex);
  const occupantIds = seats.map(({ occupantId }) => occupantId);
  await transaction.db
    .updateTable('matchSeats')
    .set({
      seatIndex: sql`(${seatIndexes}::smallint[])[array_position(${occupantIds}::uuid[], ${OCCUPANT_ID})]`,
    })
    .where('matchId', '=', match.id)
    .execute();
  markMatchChanged(transaction, match.id);
  return { ...match, seats: [...seats] };
}

/** Lets the current occupants leave with their shares for `FREE_LEAVE_MINUTES`. */
export async function grantFreeLeave({ db, now }: Transaction, matchId: string): Promise<void> {
  await db
    .updateTable('matchSeats')
    .set({ freeLeaveUntil: addMinutes(now, FREE_LEAVE_MINUTES) })
    .where('matchId', '=', matchId)
    .execute();
}

/**
 * Frees `seats`, settles their shares, and tells those who wait for one. Returns the participants who
 * are not among them, and the returns that the caller's notifications must name.
 */
export async function deleteSeats(
  transaction: Transaction,
  match: LockedMatch,
  seats: readonly LockedSeat[],
  { actorId, isVoluntary }: SeatLoss,
) {
  const shareReturns: ShareReturn[] = [];
  for (const { occupantId } of seats) {
    if (match.bookingId)
      shareReturns.push(
        ...(await settleVacatedShare(transaction, match.bookingId, occupantId, {
          actorId,
          isVoluntary,
        })),
      );
  }
  if (seats.length > 0) {
    await deleteSeatRows(transaction, match.id, seats);
    await updateMatch(transaction, match.id, { status: 'open' });
    if (match.status === 'full')
      await announceFreeSeat(transaction, toJoinableMatch(match), {
        type: 'matches.seatAvailable',
        actorId,
      });
  }
  const recipientIds = listParticipantIds(match).filter(
    (id) => !seats.some(({ userId }) => userId === id),
  );
  return { recipientIds, shareReturns };
}

/** Frees one seat and notifies everyone. A player whom someone else removes needs an invitation to return. */
export async function releaseSeat(
  transaction: Transaction,
  match: LockedMatch,
  seat: LockedSeat,
  actorId: string,
  { isVoluntary = seat.userId === actorId } = {},
): Promise<void> {
  const { recipientIds, shareReturns } = await deleteSeats(transaction, match, [seat], {
    actorId,
    isVoluntary,
  });
  await notifyParticipants(transaction, match, {
    type: 'matches.seatFreed',
    actorId,
    recipientIds,
  });
  const { userId } = seat;
  if (userId && userId !== actorId)
    await updateMatch(transaction, match.id, { removedUserIds: [...match.removedUserIds, userId] });
  await notifyParticipants(transaction, match, {
    type: 'matches.removed',
    actorId,
    recipientIds: [userId],
    shareReturns,
  });
}
