import { type } from 'arktype';
import { MatchTypeSchema } from './matchViews.ts';
import { SportSchema, UserSummary } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { TournamentFormatSchema } from './tournamentViews.ts';

/** Something that a player can join. It names no player. */
const ClubEvent = type({
  kind: "'match' | 'tournament' | 'class'",
  /** Null for a tournament if the caller has no session, since its id opens the scoreboard's names. */
  id: 'string | null',
  /** Empty if it has none. `matchType` or `format` then names it. */
  title: 'string',
  'matchType?': MatchTypeSchema,
  'format?': TournamentFormatSchema,
  'coach?': UserSummary,
  sport: SportSchema,
  startsAt: 'string',
  endsAt: 'string',
  minRatingMilli: 'number',
  maxRatingMilli: 'number',
  playerCount: 'number',
  maxPlayers: 'number',
  /** Per player. */
  'priceTetri?': 'number',
});
export type ClubEvent = typeof ClubEvent.infer;

const ClubEvents = type({
  events: ClubEvent.array(),
  /** `minPriceTetri` is without the court. */
  coaches: UserSummary.merge({ minPriceTetri: 'number' }).array(),
});
export type ClubEvents = typeof ClubEvents.infer;

export const clubPageRoutes = {
  'GET /club-slugs/:slug': {
    summary: 'The club of a current or earlier short address, in either letter case',
    params: type({ slug: /^[ -~]{1,80}$/ }),
    response: type({ clubId: 'string' }),
  },
  'GET /clubs/:clubId/events': {
    summary: "An active club's next events, up to 30 of each kind, and its bookable coaches",
    response: ClubEvents,
  },
  'GET /clubs/:clubId/listed-products': {
    summary: 'The rentals and goods that an active club shows on its page',
    response: type({ products: type({ name: 'string', priceTetri: 'number' }).array() }),
  },
} as const satisfies RouteTable;
