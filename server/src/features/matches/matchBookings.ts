import type { Match } from '@padel/core/contract/matchViews.ts';
import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { getDurationMinutes, type TimeSpan } from '@padel/core/domain/dates.ts';
import { computeSeatShare, deriveMatchState, isMatchUpcoming } from '@padel/core/domain/matches.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { DomainEvents } from '../../events.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { getBookingRow, lockBooking } from '../bookings/bookingRows.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { getOrderRow } from '../orders/orderRows.ts';
import { announceShareReturns } from '../orders/shares/shareReturns.ts';
import { lockActingUser } from '../users/locks.ts';
import { cancelMatch } from './cancelMatch.ts';
import { assertOrganiser, assertUpcoming, type LockedMatch, lockMatch } from './matchState.ts';
import { moveMatch } from './moveMatch.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import { getMatch } from './readMatches.ts';
import { grantFreeLeave } from './seats/writeSeats.ts';

export type Venue = TimeSpan & Readonly<{ clubId: string; sport: Sport; bookingId: string | null }>;

/** Locks a confirmed, future booking of `userId`, and returns where and when it is. */
export async function lockBookedVenue(
  transaction: Transaction,
  userId: string,
  bookingId: string,
): Promise<Venue> {
  const booking = await lockBooking(transaction, bookingId);
  const { clubId, courtId, startsAt, endsAt } = booking;
  if (booking.userId !== userId) throw createNotFoundError('bookingId');
  if (booking.status !== 'confirmed' || booking.tournamentId)
    throw new ApiError('booking_unusable_for_match');
  if (startsAt <= transaction.now) throw new ApiError('booking_started');
  const { sport } = getCourt(await getClub(transaction.db, clubId), courtId);
  return { bookingId, clubId, sport, startsAt, endsAt };
}

export async function attachBooking(
  context: Context,
  user: SessionUser,
  matchId: string,
  bookingId: string,
): Promise<Match> {
  // Not `changeMatch`, since the booking's lock precedes the match's.
  await runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, user.id);
    const venue = await lockBookedVenue(transaction, user.id, bookingId);
    const match = await lockMatch(transaction, matchId);
    assertOrganiser(match, user.id);
    if (match.bookingId === bookingId) return;
    assertUpcoming(match, transaction.now);
    if (match.bookingId) throw new ApiError('match_has_court');
    if (venue.sport !== match.sport)
      throw new ApiError('match_sport_unavailable', { field: 'bookingId' });
    const isSameSlot =
      venue.clubId === match.clubId && venue.startsAt.getTime() === match.startsAt.getTime();
    await moveMatch(transaction, match, venue, {
      type: isSameSlot ? 'matches.courtBooked' : 'matches.moved',
      actorId: user.id,
    });
  });
  return getMatch(context, user, matchId);
}

/** Locks the match that follows `bookingId`: one that is neither cancelled nor has a result. */
async function lockDependentMatch(
  transaction: Transaction,
  bookingId: string,
): Promise<LockedMatch | undefined> {
  const row = await transaction.db
    .selectFrom('matches')
    .select('id')
    .where('bookingId', '=', bookingId)
    .where('status', '<>', sql.lit('cancelled'))
    .executeTakeFirst();
  if (!row) return undefined;
  const match = await lockMatch(transaction, row.id);
  const { status } = deriveMatchState(match, transaction.now);
  return status === 'cancelled' || match.result ? undefined : match;
}

/** Returns the account that the booking's notifications reach. An organiser whose record has been unlinked gets none. */
async function findBookerId({ db }: Transaction, bookingId: string): Promise<string | null> {
  return (await getOrderRow(db, bookingId)).userId;
}

/** A match that has started stays, so that it can be scored. */
export async function cancelMatchOfBooking(
  transaction: Transaction,
  { bookingId, reason, actorId, shareReturns }: DomainEvents['bookingCancelled'],
): Promise<void> {
  const match = await lockDependentMatch(transaction, bookingId);
  if (!match || !isMatchUpcoming(match, transaction.now)) {
    if (shareReturns.length > 0)
      await announceShareReturns(
        transaction,
        await getOrderRow(transaction.db, bookingId),
        shareReturns,
      );
    return;
  }
  const isSuspension = reason === 'account_suspended';
  const matchReason = isSuspension ? 'organiser_unavailable' : 'booking_cancelled';
  await cancelMatch(transaction, match, matchReason, actorId, {
    earlierReturns: shareReturns,
    informedUserId: isSuspension ? null : await findBookerId(transaction, bookingId),
  });
}

/** For its former customer, a booking that staff give to someone else is cancelled. */
export async function cancelMatchOfFormerCustomer(
  transaction: Transaction,
  { bookingId, formerUserId, actorId }: DomainEvents['bookingCustomerChanged'],
): Promise<void> {
  const match = await lockDependentMatch(transaction, bookingId);
  if (!match || !isMatchUpcoming(match, transaction.now)) return;
  if ((await getBookingRow(transaction.db, bookingId)).userId !== match.organiserId)
    await cancelMatch(transaction, match, 'booking_cancelled', actorId, {
      informedUserId: formerUserId,
    });
}

async function getSeatShare({ db }: Transaction, bookingId: string, { seatCount }: LockedMatch) {
  return computeSeatShare(computeBalance(await getLedger(db, bookingId)).priceTetri, seatCount);
}

/** Before the start, the notification of a new time has already named the share. */
export async function announceSeatShare(
  transaction: Transaction,
  { bookingId, hasNewTime, actorId }: DomainEvents['bookingRepriced'],
): Promise<void> {
  const { db, now } = transaction;
  const match = await lockDependentMatch(transaction, bookingId);
  if (!match || (hasNewTime && isMatchUpcoming(match, now))) return;
  if ((await getOrderRow(db, bookingId)).endsAt <= now) return;
  await notifyParticipants(transaction, match, {
    type: 'matches.shareChanged',
    actorId,
    subject: `sharePrice:${match.id}`,
    informedUserId: await findBookerId(transaction, bookingId),
    params: { amountTetri: await getSeatShare(transaction, bookingId, match) },
  });
}

export async function moveMatchOfBooking(
  transaction: Transaction,
  { bookingId, courtId, startsAt, endsAt, actorId }: DomainEvents['bookingMoved'],
): Promise<void> {
  const match = await lockDependentMatch(transaction, bookingId);
  if (!match) return;
  const club = await getClub(transaction.db, match.clubId);
  const type =
    startsAt.getTime() === match.startsAt.getTime() ? 'matches.courtChanged' : 'matches.moved';
  const allowsFreeLeave = actorId === match.organiserId || type === 'matches.moved';
  const hasNewDuration = getDurationMinutes(match) !== getDurationMinutes({ startsAt, endsAt });
  const shareTetri = await getSeatShare(transaction, bookingId, match);
  const params = {
    ...(allowsFreeLeave
      ? { movedShareTetri: shareTetri }
      : hasNewDuration && { newShareTetri: shareTetri }),
    courtName: getCourt(club, courtId).name,
    endsAt: formatTimestamp(endsAt, club.timeZone),
  };
  await moveMatch(
    transaction,
    match,
    { startsAt, endsAt },
    { type, actorId, params, informedUserId: await findBookerId(transaction, bookingId) },
  );
  if (allowsFreeLeave) await grantFreeLeave(transaction, match.id);
}
