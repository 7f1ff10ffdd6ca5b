import type { Sport } from '../enums.ts';
import { addMinutes, MINUTES_PER_DAY } from './dates.ts';
import type { Refusal } from './refusals.ts';

export const MATCH_TYPES = ['competitive', 'friendly'] as const;
export type MatchType = (typeof MATCH_TYPES)[number];

/** A private match is in no list. Its id, which cannot be guessed, is its link. */
export const MATCH_VISIBILITIES = ['open', 'private'] as const;
export type MatchVisibility = (typeof MATCH_VISIBILITIES)[number];

export const MATCH_STATUSES = [
  'open',
  'full',
  'played',
  'scored',
  'disputed',
  'cancelled',
] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const MATCH_CANCELLATION_REASONS = [
  'organiser',
  'organiser_unavailable',
  'booking_cancelled',
  'not_filled',
  'result_voided',
] as const;
export type MatchCancellationReason = (typeof MATCH_CANCELLATION_REASONS)[number];

export const SEAT_COUNTS = [4, 2] as const;
export type SeatCount = (typeof SEAT_COUNTS)[number];

export const TEAM_INDEXES = [0, 1] as const;
export type TeamIndex = (typeof TEAM_INDEXES)[number];

export const DEFAULT_MATCH_DURATION_MINUTES = 90;
export const MATCH_HORIZON_DAYS = 90;
const RESULT_SUBMISSION_DELAY_MINUTES = 30;

/** A result that nobody confirms or disputes is confirmed this long after its last correction. */
export const AUTO_CONFIRMATION_MINUTES = 2 * MINUTES_PER_DAY;

/** A match with a booking can be filled until this long after its end. */
export const LATE_SEATING_MINUTES = MINUTES_PER_DAY;

export function getDefaultSeatCount(sport: Sport): SeatCount {
  return sport === 'tennis' ? 2 : 4;
}

export function listSeatIndexes(seatCount: SeatCount): number[] {
  return seatCount === 2 ? [0, 2] : [0, 1, 2, 3];
}

/** Rounds down. The booker pays the remainder. */
export function computeSeatShare(priceTetri: number, seatCount: SeatCount): number {
  return Math.floor(priceTetri / seatCount);
}

/** Seats 0 and 1 are team A, which has index 0. */
export function getTeamIndex(seatIndex: number): TeamIndex {
  return seatIndex < 2 ? 0 : 1;
}

type Seat = Readonly<{ seatIndex: number; userId: string | null }>;

export function findPlayerSeat<MatchSeat extends Seat>(
  seats: readonly MatchSeat[],
  userId: string | undefined,
): MatchSeat | undefined {
  return seats.find((seat) => seat.userId === userId);
}

export function findTeamIndex(
  seats: readonly Seat[],
  userId: string | undefined,
): TeamIndex | undefined {
  const seat = findPlayerSeat(seats, userId);
  return seat && getTeamIndex(seat.seatIndex);
}

type MatchState = { status: MatchStatus; cancellationReason: MatchCancellationReason | null };

export type TimedMatch = MatchState & {
  startsAt: Date | string;
  endsAt: Date | string;
  bookingId: string | null;
  result?: object | null;
};

export function hasMatchStarted({ startsAt, result }: TimedMatch, now: Date): boolean {
  // A transaction that waited for the match's lock can have a `now` from before the result.
  return Boolean(result) || new Date(startsAt) <= now;
}

/**
 * Applies the clock. A full match becomes `played` at its start. An open one becomes `cancelled` at
 * its start, or `LATE_SEATING_MINUTES` after its end if it has a booking.
 */
export function deriveMatchState(match: TimedMatch, now: Date): MatchState {
  const { status, cancellationReason, bookingId, endsAt } = match;
  if (!hasMatchStarted(match, now)) return { status, cancellationReason };
  const canBeFilled = bookingId && now < addMinutes(new Date(endsAt), LATE_SEATING_MINUTES);
  if (status === 'open' && !canBeFilled)
    return { status: 'cancelled', cancellationReason: 'not_filled' };
  return { status: status === 'full' ? 'played' : status, cancellationReason };
}

export function isMatchUpcoming(match: TimedMatch, now: Date): boolean {
  return match.status !== 'cancelled' && !hasMatchStarted(match, now);
}

export type ResultAction = 'report' | 'correct' | 'answer' | 'dispute';

type ScorableMatch = Readonly<{
  status: MatchStatus;
  seats: readonly Seat[];
  result?: { reportedBy: string } | null;
}>;

/** Returns what `userId` can do about the score. An opponent's `answer` confirms or disputes it. */
export function getResultAction(
  { status, seats, result }: ScorableMatch,
  userId: string | undefined,
): ResultAction | undefined {
  if (status !== 'played' || !userId || !findPlayerSeat(seats, userId)) return undefined;
  return result ? getSubmittedResultAction(seats, result.reportedBy, userId) : 'report';
}

/** `userId` has a seat. The submitter's partner can dispute the score, but not confirm it. */
export function getSubmittedResultAction(
  seats: readonly Seat[],
  submitterId: string,
  userId: string,
): ResultAction {
  if (submitterId === userId) return 'correct';
  return findTeamIndex(seats, submitterId) === findTeamIndex(seats, userId) ? 'dispute' : 'answer';
}

/** Decides whether a match with the derived `status` takes its first score. */
export function findResultSubmissionRefusal(
  { status, startsAt }: Readonly<{ status: MatchStatus; startsAt: Date | string }>,
  now: Date,
): Refusal | null {
  return status === 'played' &&
    addMinutes(new Date(startsAt), RESULT_SUBMISSION_DELAY_MINUTES) <= now
    ? null
    : { code: 'match_not_played', details: { delayMinutes: RESULT_SUBMISSION_DELAY_MINUTES } };
}

/** An administrator decides a match that they played or organised only if there is no other. */
export function canDecideDispute(
  { seats, organiserId }: Readonly<{ seats: readonly Seat[]; organiserId: string }>,
  adminId: string | undefined,
  adminCount: number,
): boolean {
  return adminCount === 1 || (adminId !== organiserId && !findPlayerSeat(seats, adminId));
}
