import { type } from 'arktype';
import {
  MATCH_CANCELLATION_REASONS,
  MATCH_STATUSES,
  MATCH_TYPES,
  MATCH_VISIBILITIES,
  SEAT_COUNTS,
} from '../domain/matches.ts';
import { ClubSummary } from './clubs.ts';
import { SportSchema, UserSummary } from './primitives.ts';

export const MatchTypeSchema = type.enumerated(...MATCH_TYPES);

export const VisibilitySchema = type.enumerated(...MATCH_VISIBILITIES);
export const SeatCountSchema = type.enumerated(...SEAT_COUNTS);

const ResultStatus = type("'pending' | 'confirmed' | 'disputed' | 'voided'");
export type ResultStatus = typeof ResultStatus.infer;

export const DisputeResolution = type("'upheld' | 'corrected' | 'voided'");
export type DisputeResolution = typeof DisputeResolution.infer;

export const ScoreView = type({
  sets: type(['number', 'number']).array(),
  isLastSetUnfinished: 'boolean',
});

export const RatingChangeView = type({
  beforeMilli: 'number',
  afterMilli: 'number',
  kFactorMilli: 'number',
  expectedScore: 'number',
});

export const MatchSeat = type({
  seatIndex: 'number',
  /** The player's `userId`, or an id that a guest keeps on any seat of this match. */
  occupantId: 'string',
  /** Null for a guest. */
  userId: 'string | null',
  displayName: 'string | null',
  photoId: 'string | null',
  /** The player's rating at the start, which until then is the current one. Null if they have none. */
  ratingMilli: 'number | null',
  /** Set once the result is confirmed, unless the match was friendly or drawn. */
  ratingChange: RatingChangeView.or('null'),
});
export type MatchSeat = typeof MatchSeat.infer;

const MatchResult = ScoreView.merge({
  status: ResultStatus,
  reportedBy: 'string',
  autoConfirmsAt: 'string',
  disputedBy: 'string | null',
  /** Visible only to participants and administrators. */
  disputeReason: 'string | null',
  resolution: DisputeResolution.or('null'),
});
export type MatchResult = typeof MatchResult.infer;

/** What anyone with the match's link sees. */
const MatchTerms = type({
  id: 'string',
  status: type.enumerated(...MATCH_STATUSES),
  club: ClubSummary,
  sport: SportSchema,
  startsAt: 'string',
  endsAt: 'string',
  durationMinutes: 'number',
  matchType: MatchTypeSchema,
  minRatingMilli: 'number',
  maxRatingMilli: 'number',
  isVerifiedOnly: 'boolean',
  visibility: VisibilitySchema,
  seatCount: SeatCountSchema,
  /** One seat's part of the court's price. Null without a booking. */
  shareTetri: 'number | null',
});

export const MatchPreview = MatchTerms.merge({ freeSeatIndexes: 'number[]' });
export type MatchPreview = typeof MatchPreview.infer;

export const MatchSummary = MatchTerms.merge({
  organiserId: 'string',
  bookingId: 'string | null',
  /** The occupied seats, by `seatIndex`. */
  seats: MatchSeat.array(),
});
export type MatchSummary = typeof MatchSummary.infer;

export const Match = MatchSummary.merge({
  cancellationReason: type.enumerated(...MATCH_CANCELLATION_REASONS).or('null'),
  description: 'string',
  /** Visible only to participants. */
  chatUrl: 'string | null',
  court: type({ name: 'string', priceTetri: 'number' }).or('null'),
  result: MatchResult.or('null'),
  organiser: UserSummary,
  /** Those who have yet to answer. Visible only to participants. */
  invitees: UserSummary.array(),
  /** Those who can return only by invitation. Visible only to the organiser. */
  removedPlayers: UserSummary.array(),
  /** This field and the next three describe the caller. */
  isInvited: 'boolean',
  wasRemoved: 'boolean',
  hasSeatSubscription: 'boolean',
  /** Whether the order of `bookingId` has shares that they can read. */
  canSeeShares: 'boolean',
});
export type Match = typeof Match.infer;

/** The other players of one of the caller's past matches. */
export const Lineup = type({
  matchId: 'string',
  startsAt: 'string',
  seatCount: SeatCountSchema,
  players: UserSummary.array(),
});
export type Lineup = typeof Lineup.infer;
