import { SEAT_INDEXES } from '@padel/core/domain/matches.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { recordOverlaps } from '../commitments/recordOverlaps.ts';
import { assertCanJoin } from '../ratings/assertCanJoin.ts';
import { cancelUnfilledMatchesOfUser } from './cancelMatch.ts';
import { listParticipantIds, type LockedMatch, updateMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import { assertCanTakeSeat } from './schedules.ts';

type Seat = LockedMatch['seats'][number];

const NO_LEVEL_LIMITS = {
  minRatingMilli: MIN_RATING_MILLI,
  maxRatingMilli: MAX_RATING_MILLI,
  isVerifiedOnly: false,
};

/** Fills a free seat of the locked `match`, and notifies the other participants. */
export async function insertSeat(
  transaction: Transaction,
  match: LockedMatch,
  seat: Seat,
  actorId: string,
): Promise<void> {
  const { id: matchId, startsAt, endsAt, status: matchStatus } = match;
  await transaction.db
    .insertInto('matchSeats')
    .values({ ...seat, matchId, startsAt, endsAt, matchStatus })
    .execute();
  const isFull = match.seats.length + 1 === SEAT_INDEXES.length;
  await updateMatch(transaction, matchId, { status: isFull ? 'full' : 'open' });
  const seatType = seat.userId ? 'matches.seatTaken' : 'matches.guestSeated';
  await notifyParticipants(transaction, match, {
    type: isFull ? 'matches.full' : seatType,
    actorId,
  });
}

/** Seats the acting user. The organiser needs a rating, but the level limits apply only to others. */
export async function seatPlayer(
  transaction: Transaction,
  match: LockedMatch,
  userId: string,
  seatIndex: number,
): Promise<void> {
  const isOrganiser = userId === match.organiserId;
  await assertCanJoin(transaction.db, userId, { ...match, ...(isOrganiser && NO_LEVEL_LIMITS) });
  await cancelUnfilledMatchesOfUser(transaction, userId);
  await assertCanTakeSeat(transaction, match, userId);
  await recordOverlaps(transaction, userId, { ...match, kind: 'match' });
  await insertSeat(transaction, match, { seatIndex, userId, guestName: null }, userId);
}

/** Frees `seats` of the locked `match`, and returns the participants who are not among them. */
export async function deleteSeats(
  transaction: Transaction,
  match: LockedMatch,
  seats: readonly Seat[],
): Promise<string[]> {
  if (seats.length > 0) {
    const seatIndexes = seats.map(({ seatIndex }) => seatIndex);
    await transaction.db
      .deleteFrom('matchSeats')
      .where('matchId', '=', match.id)
      .where(isAnyOf('seatIndex', seatIndexes))
      .execute();
    await updateMatch(transaction, match.id, { status: 'open' });
  }
  return listParticipantIds(match).filter((id) => !seats.some(({ userId }) => userId === id));
}

/** Frees one seat of the locked `match`, and notifies its occupant and the other participants. */
export async function releaseSeat(
  transaction: Transaction,
  match: LockedMatch,
  seat: Seat,
  actorId: string,
): Promise<void> {
  const recipientIds = await deleteSeats(transaction, match, [seat]);
  await notifyParticipants(transaction, match, {
    type: 'matches.seatFreed',
    actorId,
    recipientIds,
  });
  await notifyParticipants(transaction, match, {
    type: 'matches.removed',
    actorId,
    recipientIds: [seat.userId],
  });
}
