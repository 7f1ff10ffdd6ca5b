import { type } from 'arktype';
import { DEFAULT_MATCH_DURATION_MINUTES, SEAT_COUNTS } from '../domain/matches.ts';
import { MAX_SET_COUNT, MAX_TIE_BREAK_POINTS } from '../domain/matchScore.ts';
import { GRID_STEP_MINUTES } from '../domain/openingHours.ts';
import { InviteeIds } from './invitations.ts';
import {
  DisputeResolution,
  Lineup,
  Match,
  MatchPreview,
  MatchSummary,
  MatchTypeSchema,
  SeatCountSchema,
  VisibilitySchema,
} from './matchViews.ts';
import {
  ChatUrl,
  definePage,
  FreeText,
  Id,
  Instant,
  LocalDate,
  Name,
  PageQuery,
  Precondition,
  QueryInteger,
  RatingMilli,
  RequiredFreeText,
  SportSchema,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const Games = type('number.integer >= 0').atMost(MAX_TIE_BREAK_POINTS);
const Sets = type([Games, Games]).array().atLeastLength(1).atMostLength(MAX_SET_COUNT);
/** The `occupantId`s of the team whose games come first in `sets`. By default, seats 0 and 1. */
const Teams = type({ 'teamA?': Id.array().atLeastLength(1).atMostLength(2) });
const OptionalScore = Teams.merge({ 'sets?': Sets, 'isLastSetUnfinished?': 'boolean' });

const MatchOptions = type({
  'description?': FreeText,
  'chatUrl?': ChatUrl.or('null'),
  'visibility?': VisibilitySchema,
  'seatCount?': SeatCountSchema,
});

const SeatParams = type({
  matchId: Id,
  seatIndex: QueryInteger.to(type('number >= 0').lessThan(Math.max(...SEAT_COUNTS))),
});

export const matchRoutes = {
  'GET /matches': {
    summary: "A city's listed matches, which have a player and a free seat, soonest first",
    query: PageQuery.merge({
      'cityId?': Id,
      'sport?': SportSchema,
      'date?': LocalDate,
      'matchType?': MatchTypeSchema,
      'seatCount?': QueryInteger.to(SeatCountSchema),
      /** Keeps the matches whose level range admits this rating. */
      'ratingMilli?': QueryInteger.to(RatingMilli),
    }),
    response: definePage(MatchSummary),
  },
  'GET /me/matches': {
    summary:
      "The caller's matches: those to be played or scored soonest first, or the others newest first",
    query: PageQuery.merge({
      /** `prospective` lists instead those to which the caller is invited, or has subscribed. */
      period: "'current' | 'past' | 'prospective' = 'current'",
    }),
    response: definePage(Match),
  },
  'GET /me/lineups': {
    summary: "The distinct groups of the caller's latest matches, newest first",
    query: type({ sport: SportSchema }),
    response: definePage(Lineup),
  },
  'POST /matches': {
    summary:
      'Creates a match on `bookingId`, or else at `clubId`, `sport` and `startsAt`; the caller takes seat 0',
    body: MatchOptions.merge({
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
      'inviteeIds?': InviteeIds,
    }),
    response: Match,
    status: 201,
  },
  'GET /matches/:matchId': { summary: 'A match with its seats and result', response: Match },
  'GET /matches/:matchId/preview': {
    summary: "What a match's link shows before sign-in. It names nobody",
    response: MatchPreview,
  },
  'PATCH /matches/:matchId': {
    summary: 'Edits a match until its start. New limits bind those who join afterwards',
    body: MatchOptions.merge(Precondition).merge({
      'matchType?': MatchTypeSchema,
      'minRatingMilli?': RatingMilli,
      'maxRatingMilli?': RatingMilli,
      'isVerifiedOnly?': 'boolean',
    }),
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
    summary:
      "Takes or moves to a free seat, or after the start takes a guest's. Seats 0 and 1 are team A; singles has seats 0 and 2",
    params: SeatParams,
    response: Match,
  },
  'PUT /matches/:matchId/seats/:seatIndex/occupant': {
    summary: 'Moves a seated player or guest to this seat, whose occupant takes theirs',
    params: SeatParams,
    body: Precondition.merge({ occupantId: Id }),
    response: Match,
  },
  'POST /matches/:matchId/players': {
    summary: 'Takes whichever seat is free',
    response: Match,
  },
  'POST /matches/:matchId/invitations': {
    summary: "Invites the organiser's co-players, or players whom they removed",
    body: type({ inviteeIds: InviteeIds }),
    response: Match,
  },
  'DELETE /matches/:matchId/invitations/:userId': {
    summary: "Declines the caller's invitation, or withdraws any if the caller is the organiser",
  },
  'PUT /matches/:matchId/seat-subscription': {
    summary: 'Notifies the caller whenever a seat of this full match frees',
  },
  'DELETE /matches/:matchId/seat-subscription': { summary: "Ends the caller's subscription" },
  'DELETE /matches/:matchId/players/:userId': {
    summary: "Frees a player's seat: the caller's own, or any if the caller is the organiser",
    response: Match,
  },
  'PUT /matches/:matchId/seats/:seatIndex/guest': {
    summary: 'Seats a guest in a match that is not verified-only',
    params: SeatParams,
    body: type({ guestName: Name }),
    response: Match,
  },
  'DELETE /matches/:matchId/seats/:seatIndex/guest': {
    summary: "Frees a guest's seat",
    params: SeatParams,
    body: Precondition,
    response: Match,
  },
  'PUT /matches/:matchId/result': {
    summary:
      "Reports the score and the teams, or corrects the caller's pending report and restarts its 48 hours",
    body: Teams.merge({ sets: Sets, isLastSetUnfinished: 'boolean = false' }),
    response: Match,
  },
  'POST /matches/:matchId/result/confirmation': {
    summary: "Confirms the other team's report, unless it differs from the given `sets` or `teamA`",
    body: OptionalScore,
    response: Match,
  },
  'POST /matches/:matchId/result/dispute': {
    summary: "Disputes another player's report, unless it differs from the given `sets` or `teamA`",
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
  match_full: 409,
  match_players_changed: 409,
  seat_count_fixed: 409,
  seated_player_unrated: 409,
  seated_player_at_limit: 409,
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
