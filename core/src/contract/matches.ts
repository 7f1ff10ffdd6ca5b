import { type } from 'arktype';
import {
  DEFAULT_MATCH_DURATION_MINUTES,
  MATCH_CANCELLATION_REASONS,
  MATCH_STATUSES,
  MATCH_TYPES,
  SEAT_INDEXES,
} from '../domain/matches.ts';
import { MAX_SET_COUNT, MAX_TIE_BREAK_POINTS } from '../domain/matchScore.ts';
import { GRID_STEP_MINUTES } from '../domain/openingHours.ts';
import { ClubSummary } from './clubs.ts';
import {
  ChatUrl,
  definePage,
  FreeText,
  Id,
  Instant,
  LocalDate,
  Name,
  PageQuery,
  QueryInteger,
  RatingMilli,
  RequiredFreeText,
  SportSchema,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

export const MatchTypeSchema = type.enumerated(...MATCH_TYPES);

const ResultStatus = type("'pending' | 'confirmed' | 'disputed' | 'voided'");
export type ResultStatus = typeof ResultStatus.infer;

const DisputeResolution = type("'upheld' | 'corrected' | 'voided'");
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

const MatchSeat = type({
  seatIndex: 'number',
  /** Null for a guest. */
  userId: 'string | null',
  displayName: 'string | null',
  photoId: 'string | null',
  /** The player's rating at the start, which until then is the current one. */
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

const MatchSummary = type({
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
  organiserId: 'string',
  bookingId: 'string | null',
  /** The occupied seats, by `seatIndex`. */
  seats: MatchSeat.array(),
});
export type MatchSummary = typeof MatchSummary.infer;

const Match = MatchSummary.merge({
  cancellationReason: type.enumerated(...MATCH_CANCELLATION_REASONS).or('null'),
  description: 'string',
  /** Visible only to participants. */
  chatUrl: 'string | null',
  court: type({ name: 'string', priceTetri: 'number' }).or('null'),
  result: MatchResult.or('null'),
});
export type Match = typeof Match.infer;

const Games = type('number.integer >= 0').atMost(MAX_TIE_BREAK_POINTS);
const Sets = type([Games, Games]).array().atLeastLength(1).atMostLength(MAX_SET_COUNT);
const OptionalScore = type({ 'sets?': Sets, 'isLastSetUnfinished?': 'boolean' });

const MatchNotes = type({ 'description?': FreeText, 'chatUrl?': ChatUrl.or('null') });

const SeatParams = type({
  matchId: Id,
  seatIndex: QueryInteger.to(type('number >= 0').lessThan(SEAT_INDEXES.length)),
});

export const matchRoutes = {
  'GET /matches': {
    summary: "A city's upcoming matches with a player and a free seat, soonest first",
    query: PageQuery.merge({
      'cityId?': Id,
      'sport?': SportSchema,
      'date?': LocalDate,
      'matchType?': MatchTypeSchema,
      /** Keeps the matches whose level range admits this rating. */
      'ratingMilli?': QueryInteger.to(RatingMilli),
    }),
    response: definePage(MatchSummary),
  },
  'GET /me/matches': {
    summary:
      "The caller's matches: those to be played or scored soonest first, or the others newest first",
    query: PageQuery.merge({ period: "'current' | 'past' = 'current'" }),
    response: definePage(Match),
  },
  'POST /matches': {
    summary:
      'Creates a match on `bookingId`, or else at `clubId`, `sport` and `startsAt`; the caller takes seat 0',
    body: MatchNotes.merge({
      'bookingId?': Id,
      'clubId?': Id,
      'sport?': SportSchema,
      'startsAt?': Instant,
      durationMinutes: type('30 <= number <= 240')
        .divisibleBy(GRID_STEP_MINUTES)
        .default(DEFAULT_MATCH_DURATION_MINUTES),
      matchType: MatchTypeSchema,
      minRatingMilli: RatingMilli,
      maxRatingMilli: RatingMilli,
      isVerifiedOnly: 'boolean = false',
    }),
    response: Match,
    status: 201,
  },
  'GET /matches/:matchId': { summary: 'A match with its seats and result', response: Match },
  'PATCH /matches/:matchId': {
    summary: "Changes a match's description or chat link",
    body: MatchNotes,
    response: Match,
  },
  'POST /matches/:matchId/cancellation': {
    summary: 'Cancels a match before its start; its court stays booked',
    response: Match,
  },
  'PUT /matches/:matchId/booking': {
    summary: "Attaches one of the organiser's bookings; the match takes its club and time",
    body: type({ bookingId: Id }),
    response: Match,
  },
  'PUT /matches/:matchId/seats/:seatIndex': {
    summary: 'Takes a free seat, or moves to it; seats 0 and 1 are team A',
    params: SeatParams,
    response: Match,
  },
  'DELETE /matches/:matchId/players/:userId': {
    summary: "Frees a player's seat: the caller's own, or any if the caller is the organiser",
    response: Match,
  },
  'PUT /matches/:matchId/seats/:seatIndex/guest': {
    summary: 'Seats a guest in a friendly match that is not verified-only',
    params: SeatParams,
    body: type({ guestName: Name }),
    response: Match,
  },
  'DELETE /matches/:matchId/seats/:seatIndex/guest': {
    summary: "Frees a guest's seat",
    params: SeatParams,
    response: Match,
  },
  'PUT /matches/:matchId/result': {
    summary: "Reports the score, or corrects the caller's pending report and restarts its 48 hours",
    body: type({ sets: Sets, isLastSetUnfinished: 'boolean = false' }),
    response: Match,
  },
  'POST /matches/:matchId/result/confirmation': {
    summary: "Confirms the other team's report, unless it differs from the given `sets`",
    body: OptionalScore,
    response: Match,
  },
  'POST /matches/:matchId/result/dispute': {
    summary: "Disputes another player's report, unless it differs from the given `sets`",
    body: OptionalScore.merge({ reason: RequiredFreeText }),
    response: Match,
  },
  'GET /admin/disputes': {
    summary: 'The matches with a disputed result, oldest first',
    query: PageQuery,
    response: definePage(Match).merge({ adminCount: 'number' }),
  },
  'PUT /admin/disputes/:matchId/resolution': {
    summary: 'Upholds or voids a disputed result, or corrects it to `sets`',
    body: OptionalScore.merge({ resolution: DisputeResolution }),
    response: Match,
  },
} as const satisfies RouteTable;

export const matchErrors = {
  opponent_answer_required: 403,
  own_dispute: 403,
  match_started: 409,
  match_cancelled: 409,
  match_not_played: 409,
  match_overlap: 409,
  match_has_court: 409,
  booking_has_match: 409,
  booking_unusable_for_match: 409,
  seat_taken: 409,
  match_guests_not_allowed: 409,
  result_not_reported: 409,
  result_already_reported: 409,
  result_changed: 409,
  result_confirmed: 409,
  result_disputed: 409,
  dispute_not_open: 409,
  match_start_out_of_range: 422,
  match_sport_unavailable: 422,
  finished_set_required: 422,
  set_after_match_won: 422,
  invalid_set: 422,
  invalid_unfinished_set: 422,
} as const satisfies ErrorTable;
