import { type } from 'arktype';
import { TOURNAMENT_FORMATS, TOURNAMENT_STATUSES } from '../domain/tournaments/setup.ts';
import { STAGES } from '../domain/tournaments/teams/teamGames.ts';
import { GAME_LENGTHS } from '../domain/tournaments/teams/teamSettings.ts';
import { ClubSummary, CourtSummary } from './clubs.ts';
import { SportSchema, UserSummary } from './primitives.ts';

export const TournamentFormatSchema = type.enumerated(...TOURNAMENT_FORMATS);
export const GameLengthSchema = type.enumerated(...GAME_LENGTHS);
const StageSchema = type.enumerated(...STAGES);

const TournamentHeader = type({
  id: 'string',
  /** Empty if the organiser gave none. The app then shows the format's name. */
  title: 'string',
  format: TournamentFormatSchema,
  status: type.enumerated(...TOURNAMENT_STATUSES),
  sport: SportSchema,
  club: ClubSummary,
  startsAt: 'string',
  endsAt: 'string',
  pointsPerGame: 'number',
  roundCount: 'number',
  /** 0 before the start. All the games of `groups_knockout` are round 1. */
  currentRound: 'number',
  /** Applies to `groups_knockout`, like the other settings of `TeamDraw`. */
  teamSize: 'number',
});
export type TournamentHeader = typeof TournamentHeader.infer;

const EntryTerms = type({
  maxPlayers: 'number',
  entryFeeTetri: 'number',
  minRatingMilli: 'number',
  maxRatingMilli: 'number',
  isVerifiedOnly: 'boolean',
});

export const TournamentSummary = TournamentHeader.merge(EntryTerms).merge({
  entryCount: 'number',
  /** The spots that are taken. Two partners share one. */
  teamCount: 'number',
  firstPlayers: type({
    userId: 'string | null',
    displayName: 'string | null',
    photoId: 'string | null',
  }).array(),
  ownRole: "'organiser' | 'player' | 'waitlisted' | null",
});
export type TournamentSummary = typeof TournamentSummary.infer;

const TournamentGame = type({
  id: 'string',
  roundNumber: 'number',
  courtId: 'string',
  /** Two entry ids. */
  teamA: 'string[]',
  teamB: 'string[]',
  scoreA: 'number | null',
  scoreB: 'number | null',
  isScoredByOrganiser: 'boolean',
});
export type TournamentGame = typeof TournamentGame.infer;

/** Points, the games of one set, or the sets won in the best of three, which alone has `sets`. */
const GameResult = type({
  scoreA: 'number | null',
  scoreB: 'number | null',
  sets: type(['number', 'number']).array().or('null'),
  isWalkover: 'boolean',
});

/** The settings, teams and games of `groups_knockout`. In another format both lists are empty. */
const TeamDraw = type({
  groupCount: 'number',
  qualifiersPerGroup: 'number',
  hasThirdPlaceGame: 'boolean',
  gameLength: GameLengthSchema,
  /** In seed order, which is provisional until the start. */
  teams: type({ id: 'string', seed: 'number', withdrawal: "'group' | 'knockout' | null" }).array(),
  /** In draw order. */
  teamGames: GameResult.merge({
    id: 'string',
    stage: StageSchema,
    /** Where the team comes from, such as `seed:3`, `first:0` of a group, or `winner:12` of a game. */
    sourceA: 'string',
    sourceB: 'string',
    /** Null until the team is known. */
    seedA: 'number | null',
    seedB: 'number | null',
    courtId: 'string | null',
    /** Increases with each entered result. Null for a withdrawn team's walkover. */
    finishOrder: 'number | null',
    isScoredByOrganiser: 'boolean',
  }).array(),
});

const PublicEntry = type({
  id: 'string',
  /** Shared by two partners in `groups_knockout`. */
  teamId: 'string',
  displayName: 'string | null',
  isAbsent: 'boolean',
});

/** Who held an entry until `lastRoundNumber`, before a substitute continued it. */
const PublicSubstitution = type({
  id: 'number',
  entryId: 'string',
  lastRoundNumber: 'number',
  /** In `groups_knockout`, the team's games that were played before the substitution. */
  teamGameIds: 'string[]',
  displayName: 'string | null',
  /** The player has since been put back. */
  hasReturned: 'boolean',
});

/** What anyone with the link may see: names, but no account ids, photos or ratings. */
export const Scoreboard = TournamentHeader.merge(TeamDraw).merge({
  /** The scoreboard's short address is `/tv/<scoreboardCode>`, while `isScoreboardCodeValid`. */
  scoreboardCode: 'string',
  courts: type({ id: 'string', name: 'string' }).array(),
  /** Those of `courts` that the organiser has taken out of play. */
  pausedCourtIds: 'string[]',
  entries: PublicEntry.array(),
  /** Oldest first. */
  substitutions: PublicSubstitution.array(),
  /** Ordered by round, then from the top court down. */
  games: TournamentGame.array(),
  byes: type({ roundNumber: 'number', entryId: 'string' }).array(),
  /** In `groups_knockout`, empty until the finish. Partners then share their rank, with no points. */
  standings: type({
    entryId: 'string',
    rank: 'number',
    points: 'number',
    gamesWon: 'number',
  }).array(),
});
export type Scoreboard = typeof Scoreboard.infer;

const PlayerDetails = type({
  /** Null for a guest. */
  userId: 'string | null',
  photoId: 'string | null',
  /** Null unless the caller is the organiser or this player. */
  hasPaid: 'boolean | null',
});

const TournamentEntry = PublicEntry.merge(PlayerDetails).merge({ ratingMilli: 'number | null' });
export type TournamentEntry = typeof TournamentEntry.infer;

export const Tournament = Scoreboard.merge(EntryTerms).merge({
  description: 'string',
  /** Null unless the caller is the organiser or has a spot. */
  chatUrl: 'string | null',
  organiser: UserSummary,
  durationMinutes: 'number',
  /** The price of the courts that the tournament itself booked. Null except for the organiser. */
  courtPriceTetri: 'number | null',
  /** Its own order and its linked bookings. Empty except for the organiser. */
  courtOrderIds: 'string[]',
  /** What is still due for those orders. */
  courtDueTetri: 'number | null',
  entries: TournamentEntry.array(),
  waitlist: TournamentEntry.array(),
  substitutions: PublicSubstitution.merge(PlayerDetails).array(),
  /** The seats that are kept for an invitee, whom only they, their inviter and the organiser see. */
  invitations: type({ teamId: 'string', invitee: UserSummary.or('null') }).array(),
  /** The guest whom the caller named as their partner, and can remove. */
  ownGuestEntryId: 'string | null',
  /** Those who need the organiser's invitation to enter again. Others see only themselves. */
  removedPlayers: UserSummary.array(),
});
export type Tournament = typeof Tournament.infer;

export const CourtOffer = CourtSummary.merge({
  /** Null if the court can be booked. */
  refusal: "'slot_taken' | 'slot_not_offered' | null",
  /** The caller's bookings of this court that the tournament would use. */
  linkedBookingIds: 'string[]',
  /** What is still due for them. */
  linkedDueTetri: 'number',
  /** For the time that the caller has not booked already. */
  priceTetri: 'number',
  hasOwnBooking: 'boolean',
  /** Whether the tournament would have to book some of this court's time itself. */
  needsBooking: 'boolean',
});
export type CourtOffer = typeof CourtOffer.infer;

/** Null scores cleared a result. */
export const ScoreEdit = GameResult.merge({
  id: 'number',
  gameId: 'string',
  roundNumber: 'number',
  stage: StageSchema.or('null'),
  /** The `expectedSeeds` of the write, if it had any. */
  seeds: 'number[] | null',
  /** Empty if the game has no court. */
  courtName: 'string',
  authorName: 'string | null',
  createdAt: 'string',
});
export type ScoreEdit = typeof ScoreEdit.infer;

export const TournamentResult = TournamentHeader.merge({
  rank: 'number',
  points: 'number',
  gamesWon: 'number',
  /** How many players were ranked, or how many teams. */
  entryCount: 'number',
});
export type TournamentResult = typeof TournamentResult.infer;
