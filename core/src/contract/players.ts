import { type } from 'arktype';
import { MatchTypeSchema, RatingChangeView, ScoreView } from './matchViews.ts';
import { definePage, PageQuery, Participant, SportSchema, UserSummary } from './primitives.ts';
import { Rating } from './profiles.ts';
import type { RouteTable } from './route.ts';

const RecentMatch = type({
  id: 'string',
  startsAt: 'string',
  matchType: MatchTypeSchema,
  /** The games of the player's team come first. */
  score: ScoreView,
  ratingChange: RatingChangeView.or('null'),
  /** Null in singles. */
  partner: Participant.or('null'),
  opponents: Participant.array(),
});
export type RecentMatch = typeof RecentMatch.infer;

/** Counts confirmed results, friendly ones included. The rest of `matchCount` are draws. */
const MatchRecord = type({ matchCount: 'number', winCount: 'number', lossCount: 'number' });
export type MatchRecord = typeof MatchRecord.infer;

const PlayerProfile = UserSummary.merge({
  cityId: 'string | null',
  sport: SportSchema,
  rating: Rating.or('null'),
  cityRank: 'number | null',
  /** How many more competitive matches a city rank needs. */
  missingMatchCount: 'number',
  /** The latest values of the rating, oldest first. */
  ratingSeries: type({ ratingMilli: 'number', date: 'string' }).array(),
  /** The last 10 matches with a confirmed result, newest first. */
  recentMatches: RecentMatch.array(),
  record: MatchRecord,
  /** The three with whom the player has won most often, and among equals in the fewest matches. */
  bestPartners: UserSummary.merge(MatchRecord).array(),
  /** The caller's results with and against the player. Null on their own profile. */
  callerRecords: type({ asPartner: MatchRecord, asOpponent: MatchRecord }).or('null'),
});
export type PlayerProfile = typeof PlayerProfile.infer;

const RatingHistoryEntry = type({
  id: 'number',
  reason: "'questionnaire' | 'match' | 'verification' | 'verification_undone'",
  matchId: 'string | null',
  /** The coach of a verification. */
  coach: UserSummary.or('null'),
  beforeMilli: 'number | null',
  afterMilli: 'number',
  createdAt: 'string',
});
export type RatingHistoryEntry = typeof RatingHistoryEntry.infer;

const RankingEntry = UserSummary.merge({ rank: 'number', ratingMilli: 'number' });
export type RankingEntry = typeof RankingEntry.infer;

export const playerRoutes = {
  'GET /me/commitments': {
    summary: "What the caller's limits on matches, tournament entries and the questionnaire count",
    response: type({
      /** In the matches from two days ago on that are not cancelled. */
      seats: type({
        matchId: 'string',
        startsAt: 'string',
        endsAt: 'string',
        matchType: MatchTypeSchema,
      }).array(),
      organisedMatches: { upcomingCount: 'number', dailyCount: 'number' },
      /** In the tournaments that have not ended, waitlists included. */
      entries: type({ tournamentId: 'string', startsAt: 'string', endsAt: 'string' }).array(),
      competitiveSports: SportSchema.array(),
    }),
  },
  'GET /players/:userId': {
    summary: "A player's public profile in one sport, by default their main sport",
    query: type({ 'sport?': SportSchema }),
    response: PlayerProfile,
  },
  'GET /players/:userId/rating-history': {
    summary: "Every change of a player's rating, newest first, by default in their main sport",
    query: PageQuery.merge({ 'sport?': SportSchema }),
    response: definePage(RatingHistoryEntry),
  },
  'GET /cities/:cityId/ranking': {
    summary: "A city's ranking; players with the same rating to two decimals share a rank",
    query: PageQuery.merge({
      sport: SportSchema.default('padel'),
      /** Where the page starts without a `cursor`: at rank 1, or a few rows above the caller. */
      origin: "'top' | 'caller' = 'top'",
    }),
    response: definePage(RankingEntry).merge({ ownEntry: RankingEntry.or('null') }),
  },
} as const satisfies RouteTable;
