import type { Channel } from '@padel/core/contract/live.ts';
import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { RouteInput, RouteKey, RouteResponse } from '@padel/core/contract/types.ts';
import { listRouteChannels } from '@padel/core/live/routeChannels.ts';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useReducer } from 'react';
import useSWR, { mutate as mutateAll } from 'swr';
import { sessionAtom, useUserId } from '../state/session';
import { store } from '../state/store';
import { type AnyRouteInput, callApi } from './client';
import { refetchThrottled } from './liveQueries';
import { subscribeToChannel } from './liveSocket';
import { waitForPendingWrites } from './pendingWrites';
import type { RequestError } from './RequestError';
import { cacheResponse, getCachedResponse } from './responseCache';

export type Query<Data> = Readonly<{
  /** Stays set while a refetch fails for a transient reason. */
  data: Data | undefined;
  error: RequestError | undefined;
  refetchData: () => Promise<unknown>;
}>;

export type QueryOptions = Readonly<{
  /** Replaces those of `listRouteChannels`. Every query also follows the account's channel. */
  channels?: readonly Channel[];
  /** For data that many components read: it does not refetch each time one mounts or regains focus. */
  isShared?: boolean;
  /** For data that changes with time alone, which no channel reports. */
  refreshIntervalMs?: number;
}>;

export type QueryRouteKey = Extract<RouteKey, `GET ${string}`>;

/** Refetches every mounted query, and makes the others refetch when they next mount. */
export function refreshQueries(): Promise<unknown> {
  return mutateAll(() => true);
}

/** Stores a write's response as the data of `url`, which then shows even if the refetch fails. */
export async function setQueryData(
  url: string,
  userId: string | undefined,
  response: unknown,
): Promise<void> {
  if (store.get(sessionAtom)?.user.id === userId) cacheResponse(url, response);
  await mutateAll([url, userId], response);
}

/**
 * Requests an uncached response before its query mounts. The query still fetches for itself, and reports
 * any failure. Its response is the newer one, so this never replaces it.
 */
export async function prefetchQuery<Key extends QueryRouteKey>(
  routeKey: Key,
  input: RouteInput<Key>,
): Promise<void> {
  const url = buildRouteUrl(routeKey, input as AnyRouteInput);
  if (getCachedResponse(url)) return;
  const userId = store.get(sessionAtom)?.user.id;
  const response = await callApi(routeKey, input).catch(() => undefined);
  if (response && !getCachedResponse(url)) await setQueryData(url, userId, response);
}

/** Caches the result of `fetchData` under `cacheKey` for the current account. Null disables it. */
export function useCachedQuery<Data>(
  cacheKey: string | null,
  fetchData: () => Promise<Data>,
  { channels = [], isShared, refreshIntervalMs }: QueryOptions = {},
): Query<Data> {
  const userId = useUserId();
  const navigation = useContext(NavigationContext);
  const [, forceRender] = useReducer(() => ({}), {});
  const { data, error, mutate } = useSWR<
    unknown,
    RequestError,
    [string, string | undefined] | null
  >(
    cacheKey === null ? null : [cacheKey, userId],
    async ([key]) => {
      const isRefetch = getCachedResponse(key) !== undefined;
      const response = await fetchData().finally(() => isRefetch && waitForPendingWrites());
      if (store.get(sessionAtom)?.user.id === userId) cacheResponse(key, response);
      return response;
    },
    {
      fallbackData: getCachedResponse(cacheKey ?? ''),
      // SWR drops a response once a refetch has started. `fallbackData` shows it in the meantime.
      onDiscarded: forceRender,
      dedupingInterval: isShared ? 300_000 : 500,
      refreshInterval: refreshIntervalMs,
      // SWR doubles this interval after each failure.
      errorRetryInterval: 1000,
      shouldRetryOnError: ({ isTransient }) => isTransient,
      // `useConnectionMonitor` handles both, on every platform.
      revalidateOnFocus: false,
      revalidateOnReconnect: false,
    },
  );

  const handleChange = useEffectEvent(() => {
    if (isShared || (navigation?.isFocused() ?? true)) refetchThrottled([cacheKey, userId]);
  });
  const channelsJson = JSON.stringify(channels);
  useEffect(() => {
    const subscriptions = (JSON.parse(channelsJson) as Channel[]).map((channel) =>
      subscribeToChannel(channel, () => handleChange()),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [channelsJson]);

  // A screen stays mounted under the next one, so it refetches when the user returns to it.
  useEffect(() => {
    if (isShared || !navigation) return undefined;
    let wasHidden = !navigation.isFocused();
    const removeListeners = [
      navigation.addListener('blur', () => (wasHidden = true)),
      navigation.addListener('focus', () => wasHidden && void mutate()),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [navigation, isShared, mutate]);

  return {
    data: error && !error.isTransient ? undefined : (data as Data | undefined),
    error,
    refetchData: () => mutate(),
  };
}

/** Reads a route through the cache. A null `input` disables the query. */
export function useApiQuery<Key extends QueryRouteKey>(
  routeKey: Key,
  input: RouteInput<Key> | null,
  options?: QueryOptions,
): Query<RouteResponse<Key>> {
  return useCachedQuery(
    input ? buildRouteUrl(routeKey, input as AnyRouteInput) : null,
    () => callApi(routeKey, input as RouteInput<Key>),
    { channels: input ? listRouteChannels(routeKey, input as AnyRouteInput) : [], ...options },
  );
}
