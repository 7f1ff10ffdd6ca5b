import { type } from 'arktype';
import { MAX_SET_COUNT } from '../domain/matchScore.ts';
import { GRID_STEP_MINUTES } from '../domain/openingHours.ts';
import { TOURNAMENT_LIMITS } from '../domain/tournaments/setup.ts';
import { TEAM_LIMITS } from '../domain/tournaments/teams/teamSettings.ts';
import { LIMITS } from '../limits.ts';
import {
  AmountTetri,
  ChatUrl,
  definePage,
  FreeText,
  Id,
  Instant,
  Name,
  PageQuery,
  Precondition,
  QueryInteger,
  RatingMilli,
  ShortText,
  SportSchema,
} from './primitives.ts';
import { RefusalView } from './refusals.ts';
import type { ErrorTable, RouteTable } from './route.ts';
import {
  CourtOffer,
  GameLengthSchema,
  Scoreboard,
  ScoreEdit,
  Tournament,
  TournamentFormatSchema,
  TournamentResult,
  TournamentSummary,
} from './tournamentViews.ts';

const Duration = type('number > 0')
  .atMost(TOURNAMENT_LIMITS.managerDurationMinutes)
  .divisibleBy(GRID_STEP_MINUTES);
const RoundNumber = type('number.integer >= 1').atMost(TOURNAMENT_LIMITS.roundCount);
const Points = type('number.integer >= 0').atMost(TOURNAMENT_LIMITS.points);
const Seeds = type('number.integer >= 1').atMost(TEAM_LIMITS.maxCount).array().exactlyLength(2);
const RoundParams = type({ tournamentId: Id, roundNumber: QueryInteger.to(RoundNumber) });

const TournamentSettings = type({
  courtIds: Id.array().atLeastLength(1).atMostLength(LIMITS.courtsPerClub),
  startsAt: Instant,
  durationMinutes: Duration,
  /** If given, nothing is booked at another total. */
  'expectedPriceTetri?': 'number.safe >= 0',
  format: TournamentFormatSchema,
  /** 8 to 24 in fours, or in `groups_knockout` the players of 4 to 32 teams. */
  maxPlayers: type('number.integer >= 1').atMost(2 * TEAM_LIMITS.maxCount),
  pointsPerGame: Points.atLeast(1),
  /** Ignored by `groups_knockout`, which alone uses the next five. */
  roundCount: RoundNumber,
  'teamSize?': '1 <= number.integer <= 2',
  'groupCount?': type('number.integer >= 0').atMost(TEAM_LIMITS.maxCount),
  'qualifiersPerGroup?': '0 <= number.integer <= 2',
  'hasThirdPlaceGame?': 'boolean',
  'gameLength?': GameLengthSchema,
  'title?': ShortText,
  'description?': FreeText,
  'chatUrl?': ChatUrl.or('null'),
  'entryFeeTetri?': AmountTetri,
  'minRatingMilli?': RatingMilli,
  'maxRatingMilli?': RatingMilli,
  'isVerifiedOnly?': 'boolean',
});

export const tournamentRoutes = {
  'GET /tournaments': {
    summary: "A city's tournaments of the next 7 days or of later dates, or all of the caller's",
    query: PageQuery.merge({
      period: "'week' | 'later' | 'mine' = 'week'",
      'cityId?': Id,
      'sport?': SportSchema,
    }),
    response: definePage(TournamentSummary),
  },
  'GET /clubs/:clubId/tournament-quote': {
    summary: 'Which courts the caller can take for a tournament, and at what price',
    /** The courts of the caller's tournament `tournamentId` count as free. */
    query: type({
      startsAt: Instant,
      durationMinutes: QueryInteger.to(Duration),
      'tournamentId?': Id,
    }),
    response: type({
      courts: CourtOffer.array(),
      /** The club's staff and its trusted customers are outside the limits on date, length and courts. */
      isExempt: 'boolean',
      /** Why the caller cannot have a tournament that books court time, or one that books none. */
      refusals: { withCourts: RefusalView, withoutCourts: RefusalView },
    }),
  },
  'POST /tournaments': {
    summary: 'Creates a tournament and books all its courts, or none',
    body: TournamentSettings.merge({ clubId: Id }),
    response: Tournament,
    status: 201,
  },
  'GET /tournaments/:tournamentId': {
    summary: 'A tournament with its entries, games and standings',
    response: Tournament,
  },
  'GET /tournaments/:tournamentId/scoreboard': {
    summary: 'The public view of the games and standings',
    response: Scoreboard,
  },
  'GET /scoreboard-codes/:code': {
    summary: "The tournament of a scoreboard's short address, in either letter case",
    params: type({ code: /^[ -~]{1,20}$/ }),
    lookupsPerMinute: 120,
    response: type({ tournamentId: 'string' }),
  },
  'PATCH /tournaments/:tournamentId': {
    summary:
      'Changes a tournament; its time, courts, format, size and points are fixed at the start',
    body: TournamentSettings.partial().merge(Precondition).merge({
      /** Cancels the organiser's own bookings that the tournament no longer uses. */
      'cancelsUnusedBookings?': 'boolean',
    }),
    response: Tournament,
  },
  'POST /tournaments/:tournamentId/cancellation': {
    summary: 'Cancels a tournament, and releases its courts unless their time has begun',
    response: Tournament,
  },
  'POST /tournaments/:tournamentId/completion': {
    summary: 'Finishes a tournament; a last round without any score is discarded',
    response: Tournament,
  },
  'POST /tournaments/:tournamentId/entries': {
    summary: 'Gives the caller a spot, or the next position on the waitlist',
    /** With `teamId`, the caller takes that team's open seat. */
    body: type({ 'teamId?': Id }),
    response: Tournament,
    status: 201,
  },
  'POST /tournaments/:tournamentId/guests': {
    summary: 'Enters a player who has no account',
    /** With `teamId` the guest takes that team's open seat, and with `partnerName` two guests are a new team. */
    body: type({ guestName: Name, 'teamId?': Id, 'partnerName?': Name }),
    response: Tournament,
    status: 201,
  },
  'PATCH /tournaments/:tournamentId/entries/:entryId': {
    summary: 'Records the entry fee as paid, or the player as absent from the next rounds',
    /** `expected` can also hold the entry's `userId` and `displayName`, as in a substitution. */
    body: Precondition.merge({ 'hasPaid?': 'boolean', 'isAbsent?': 'boolean' }),
    response: Tournament,
  },
  'DELETE /tournaments/:tournamentId/entries/:entryId': {
    summary: 'Removes an entry, and promotes the first on the waitlist',
    response: Tournament,
  },
  'DELETE /tournaments/:tournamentId/removed-players/:userId': {
    summary: 'Invites back a player whom the organiser removed',
    response: Tournament,
  },
  'POST /tournaments/:tournamentId/entries/:entryId/substitutions': {
    summary: 'Lets a guest, a waitlisted player or a replaced player continue an entry',
    body: Precondition.merge({
      'guestName?': Name,
      'waitlistEntryId?': Id,
      'substitutionId?': type('number.safe % 1').atLeast(1),
    }),
    response: Tournament,
    status: 201,
  },
  'PATCH /tournaments/:tournamentId/courts/:courtId': {
    summary: 'Takes a court of a running tournament out of play, or returns it; it stays booked',
    body: type({ isPaused: 'boolean' }),
    response: Tournament,
  },
  'PUT /tournaments/:tournamentId/rounds/:roundNumber': {
    summary: 'Pairs and publishes a round; round 1 starts the tournament',
    params: RoundParams,
    body: type({
      /** For round 1, before the booked time: gives up the courts that the entries do not need. */
      'releasesUnusedCourts?': 'boolean',
    }),
    response: Tournament,
  },
  'DELETE /tournaments/:tournamentId/rounds/:roundNumber': {
    summary: 'Undoes a round that has no score; round 1 reopens the tournament',
    params: RoundParams,
    response: Tournament,
  },
  'PUT /tournaments/:tournamentId/rounds/:roundNumber/draw': {
    summary:
      'Pairs a round that has no score again, if attendance has changed or a court is paused',
    params: RoundParams,
    response: Tournament,
  },
  'PUT /tournaments/:tournamentId/games/:gameId/score': {
    summary: 'Writes a score; a repeated operationId changes nothing',
    /** Only `groups_knockout` takes the optional fields, and null scores, which clear a result. */
    body: type({
      scoreA: Points.or('null'),
      scoreB: Points.or('null'),
      operationId: /^[ -~]{1,200}$/,
      'sets?': type([Points, Points]).array().atMostLength(MAX_SET_COUNT).or('null'),
      /** The team with the higher score wins to nil. */
      'isWalkover?': 'boolean',
      /** The game's `seedA` and `seedB` as the caller saw them. */
      'expectedSeeds?': Seeds,
      /** The games whose scores the organiser has yet to send. Their players are not called. */
      'playedGames?': type({ gameId: Id, seeds: Seeds })
        .array()
        .atMostLength(LIMITS.playedGamesPerScore),
    }),
    response: Tournament,
  },
  'GET /tournaments/:tournamentId/score-edits': {
    summary: 'Every score that was written, newest first',
    query: PageQuery,
    response: definePage(ScoreEdit),
  },
  'GET /players/:userId/tournament-results': {
    summary: "A player's final ranks, newest first",
    query: PageQuery,
    response: definePage(TournamentResult),
  },
} as const satisfies RouteTable;

export const tournamentErrors = {
  game_not_own: 403,
  game_scored_by_organiser: 403,
  round_closed: 403,
  round_has_scores: 409,
  round_incomplete: 409,
  round_not_next: 409,
  round_too_few_players: 409,
  round_undo_limit_reached: 409,
  substitute_not_eligible: 409,
  tournament_cancelled: 409,
  tournament_capacity_too_low: 409,
  tournament_court_required: 409,
  tournament_ended: 409,
  tournament_has_no_scores: 409,
  tournament_limit_reached: 409,
  tournament_not_started: 409,
  tournament_overlap: 409,
  tournament_players_missing: 409,
  tournament_started: 409,
  tournament_waitlist_full: 409,
  game_drawn: 422,
  game_total_mismatch: 422,
  tournament_needs_more_courts: 422,
  tournament_too_long: 422,
  tournament_too_many_courts: 422,
} as const satisfies ErrorTable;
