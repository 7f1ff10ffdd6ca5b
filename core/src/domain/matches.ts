import { addMinutes, MINUTES_PER_DAY } from './dates.ts';
import type { Refusal } from './refusals.ts';

export const MATCH_TYPES = ['competitive', 'friendly'] as const;
export type MatchType = (typeof MATCH_TYPES)[number];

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
  'booking_cancelled',
  'not_filled',
  'result_voided',
] as const;
export type MatchCancellationReason = (typeof MATCH_CANCELLATION_REASONS)[number];

export const SEAT_INDEXES = [0, 1, 2, 3] as const;
export const TEAM_INDEXES = [0, 1] as const;
export type TeamIndex = (typeof TEAM_INDEXES)[number];

export const DEFAULT_MATCH_DURATION_MINUTES = 90;
export const MATCH_HORIZON_DAYS = 90;
const RESULT_SUBMISSION_DELAY_MINUTES = 30;

/** A result that nobody confirms or disputes is confirmed this long after its last correction. */
export const AUTO_CONFIRMATION_MINUTES = 2 * MINUTES_PER_DAY;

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

export function listFreeSeatIndexes(seats: readonly Seat[]): number[] {
  return SEAT_INDEXES.filter((index) => !seats.some(({ seatIndex }) => seatIndex === index));
}

/** Returns the users on the other team than `userId`, who confirm or dispute the result that `userId` submits. */
export function listOpponentIds(seats: readonly Seat[], userId: string): string[] {
  const ownSeat = findPlayerSeat(seats, userId);
  if (!ownSeat) return [];
  return seats
    .filter(({ seatIndex }) => getTeamIndex(seatIndex) !== getTeamIndex(ownSeat.seatIndex))
    .flatMap((seat) => seat.userId ?? []);
}

/** A guest has no rating to change or to verify. */
export function allowsGuests(match: { matchType: MatchType; isVerifiedOnly: boolean }): boolean {
  return match.matchType === 'friendly' && !match.isVerifiedOnly;
}

type MatchState = { status: MatchStatus; cancellationReason: MatchCancellationReason | null };

/** Applies the clock: at its start a full match becomes `played`, and an open one `cancelled`. */
export function deriveMatchState(
  match: MatchState & { startsAt: Date | string; result?: object | null },
  now: Date,
): MatchState {
  const { status, cancellationReason, startsAt, result } = match;
  // A transaction that waited for the match's lock can have a `now` from before the result.
  const hasStarted = Boolean(result) || new Date(startsAt) <= now;
  if (hasStarted && status === 'open')
    return { status: 'cancelled', cancellationReason: 'not_filled' };
  return { status: hasStarted && status === 'full' ? 'played' : status, cancellationReason };
}

/** Whether a match with the derived `status` is still to be played, so that its seats can change. */
export function isUpcomingStatus(status: MatchStatus): boolean {
  return status === 'open' || status === 'full';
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
  return listOpponentIds(seats, submitterId).includes(userId) ? 'answer' : 'dispute';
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
