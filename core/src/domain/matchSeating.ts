// Who may take which seat. The server enforces these rules, and the app shows them beforehand.
import {
  deriveMatchState,
  hasMatchStarted,
  listSeatIndexes,
  type MatchType,
  type MatchVisibility,
  type SeatCount,
  type TimedMatch,
} from './matches.ts';
import { hasLevelRange, type LevelRequirement } from './ratingScale.ts';

type Seating = Readonly<{
  seatCount: SeatCount;
  seats: readonly Readonly<{ seatIndex: number; userId: string | null }>[];
}>;

export function listFreeSeatIndexes({ seatCount, seats }: Seating): number[] {
  return listSeatIndexes(seatCount).filter(
    (index) => !seats.some(({ seatIndex }) => seatIndex === index),
  );
}

export function hasGuest({ seats }: Seating): boolean {
  return seats.some(({ userId }) => userId === null);
}

/** Seats are filled until the match is cancelled or its score is reported. */
export function findClosedSeatingReason(
  match: TimedMatch,
  now: Date,
): 'match_cancelled' | 'match_started' | undefined {
  if (deriveMatchState(match, now).status === 'cancelled') return 'match_cancelled';
  return match.result ? 'match_started' : undefined;
}

/** Returns the seats that a new player can take: the free ones, then after the start the guests'. */
export function listAvailableSeatIndexes(match: TimedMatch & Seating, now: Date): number[] {
  if (findClosedSeatingReason(match, now)) return [];
  const guestSeats = hasMatchStarted(match, now) ? match.seats.filter(({ userId }) => !userId) : [];
  return [...listFreeSeatIndexes(match), ...guestSeats.map(({ seatIndex }) => seatIndex)];
}

type Candidate = Readonly<{ isOrganiser: boolean; isInvited: boolean; wasRemoved: boolean }>;

/** Returns the error code that keeps a player without a seat out of `match`, whatever their level. */
export function findAdmissionProblem(
  match: TimedMatch & { visibility: MatchVisibility },
  { isOrganiser, isInvited, wasRemoved }: Candidate,
  now: Date,
): 'match_cancelled' | 'match_started' | 'invitation_required' | undefined {
  const closedReason = findClosedSeatingReason(match, now);
  if (closedReason || isOrganiser || isInvited) return closedReason;
  if (wasRemoved) return 'invitation_required';
  return hasMatchStarted(match, now) && match.visibility === 'open' ? 'match_started' : undefined;
}

/** Nothing in a private, friendly match without limits depends on a player's level. */
export function requiresRating(
  match: LevelRequirement & { matchType: MatchType; visibility: MatchVisibility },
): boolean {
  const { matchType, visibility, isVerifiedOnly } = match;
  return (
    matchType === 'competitive' || visibility === 'open' || isVerifiedOnly || hasLevelRange(match)
  );
}

export function canChangeSeatCount({ seats, organiserId }: Seating & { organiserId: string }) {
  return seats.every(({ userId }) => userId === organiserId);
}
