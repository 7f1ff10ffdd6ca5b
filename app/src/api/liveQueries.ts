// Which channel a query follows, and how often a live message may refetch it.
import type { Channel } from '@padel/core/contract/live.ts';
import type { RouteKey } from '@padel/core/contract/types.ts';
import { mutate } from 'swr';
import type { AnyRouteInput } from './client';

const MIN_REFETCH_INTERVAL_MS = 1000;

/** By the first segment of a route's path. */
const CHANNEL_KINDS = {
  admin: 'admin',
  classes: 'class',
  clubs: 'club',
  coaches: 'coach',
  matches: 'match',
  tournaments: 'tournament',
} as const;

/** Returns `match:<id>` for a route under `/matches/:matchId`, `match:all` for `/matches`, and so on. */
export function findRouteChannel(
  routeKey: RouteKey,
  input: AnyRouteInput | null,
): Channel | undefined {
  const [, collection = '', segment = ''] = routeKey.split('/');
  if (!input || !(collection in CHANNEL_KINDS)) return undefined;
  const kind = CHANNEL_KINDS[collection as keyof typeof CHANNEL_KINDS];
  if (segment.startsWith(':')) return `${kind}:${input.params?.[segment.slice(1)]}`;
  // Every booking would repeat every open court search.
  return kind === 'club' ? undefined : `${kind}:all`;
}

/** Has an entry for each query that was refetched within the interval. */
const isOutdatedByKey = new Map<string, boolean>();

/** Returns whether `key` may refetch now. If not, it refetches when its interval ends. */
function claimRefetch(key: unknown): boolean {
  const keyJson = JSON.stringify(key);
  const isThrottled = isOutdatedByKey.has(keyJson);
  isOutdatedByKey.set(keyJson, isThrottled);
  if (isThrottled) return false;
  setTimeout(() => {
    const isOutdated = isOutdatedByKey.get(keyJson);
    isOutdatedByKey.delete(keyJson);
    if (isOutdated) refetchThrottled(key as unknown[]);
  }, MIN_REFETCH_INTERVAL_MS);
  return true;
}

/** Refetches the query with the SWR key `key`, or else every mounted one, at most once a second each. */
export function refetchThrottled(key?: unknown[]): void {
  if (!key) void mutate(claimRefetch);
  else if (claimRefetch(key)) void mutate(key);
}
