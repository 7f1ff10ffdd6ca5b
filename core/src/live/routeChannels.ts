import type { Channel } from '../contract/live.ts';
import type { RouteKey } from '../contract/types.ts';

/** Receives a request's path params and query. */
type ChannelRule = (values: Partial<Record<string, string>>) => Channel[];

const followSettings: ChannelRule = ({ clubId }) => [`club-settings:${clubId}`];

const followDate: ChannelRule = ({ clubId, date = 'today' }) => [
  `club-settings:${clubId}`,
  `club-day:${clubId}:${date}`,
];

const followAllDates: ChannelRule = ({ clubId }) => followDate({ clubId, date: 'all' });

/** A route with no entry of its own takes that of its path's first segment. */
const CHANNEL_RULES: Partial<Record<RouteKey | `/${string}`, ChannelRule>> = {
  '/admin': () => ['admin:all'],
  '/classes': ({ classId }) => [`class:${classId}`],
  '/clubs': ({ clubId }) => [`club:${clubId}`],
  '/coaches': ({ coachId }) => [`coach:${coachId}`],
  '/matches': ({ matchId }) => [`match:${matchId}`],
  '/tournaments': ({ tournamentId }) => [`tournament:${tournamentId}`],

  'GET /classes': ({ clubId, coachId, cityId = 'all' }) => [
    clubId ? `club-events:${clubId}` : `class-list:${coachId ?? cityId}`,
  ],
  // The court search polls, because every booking would repeat every open one.
  'GET /clubs': () => [],
  'GET /clubs/:clubId': followSettings,
  'GET /clubs/:clubId/availability': followDate,
  'GET /clubs/:clubId/events': ({ clubId }) => [`club-settings:${clubId}`, `club-events:${clubId}`],
  'GET /clubs/:clubId/lesson-quote': followSettings,
  'GET /clubs/:clubId/listed-products': followSettings,
  'GET /clubs/:clubId/tournament-quote': followAllDates,
  'GET /coaches': ({ cityId = 'all' }) => [`coach-list:${cityId}`],
  // `clubIds` is not in the request, so the screen adds it.
  'GET /coaches/:coachId/availability': ({ coachId, clubIds, date }) => [
    `coach:${coachId}`,
    ...(clubIds?.split(',') ?? []).flatMap((clubId) => followDate({ clubId, date })),
  ],
  'GET /coaches/free-times': ({ coachIds = '' }) =>
    coachIds.split(',').map((id): Channel => `coach:${id}`),
  'GET /matches': ({ cityId = 'all' }) => [`match-list:${cityId}`],
  'GET /matches/:matchId/preview': ({ matchId }) => [`match-preview:${matchId}`],
  'GET /me/coach/schedule-quote': followAllDates,
  'GET /tournaments': ({ cityId = 'all', period }) => [
    `tournament-list:${period === 'mine' ? 'all' : cityId}`,
  ],
};

/** Returns the channels that report a change of a query's response, besides the account's own. */
export function listRouteChannels(
  routeKey: RouteKey,
  { params, query }: { params?: object; query?: object },
): Channel[] {
  const rule = CHANNEL_RULES[routeKey] ?? CHANNEL_RULES[`/${routeKey.split('/')[1]}`];
  return rule?.({ ...params, ...query }) ?? [];
}
