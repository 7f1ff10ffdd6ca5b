import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { RouteInput, RouteResponse, SearchRouteKey } from '@padel/core/contract/types.ts';
import { listRouteChannels } from '@padel/core/live/routeChannels.ts';
import { useRef } from 'react';
import { type AnyRouteInput, callApi } from './client';
import { listCachedResponses } from './responseCache';
import { type Query, type QueryOptions, type QueryRouteKey, useCachedQuery } from './useApiQuery';

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type ListQuery<Data> = Query<Data> & Readonly<{ loadMore: () => void }>;

type ListRouteKey = {
  [Key in QueryRouteKey | SearchRouteKey]: RouteResponse<Key> extends Page<unknown> ? Key : never;
}[QueryRouteKey | SearchRouteKey];

function buildCacheKey(routeKey: ListRouteKey, input: AnyRouteInput): string {
  return `list ${buildRouteUrl(routeKey, input)}${JSON.stringify(input.body) ?? ''}`;
}

/** Searches the cached pages of a route without path params, whatever their query. */
export function findCachedItem<Key extends ListRouteKey>(routeKey: Key, id: string) {
  const pages = listCachedResponses(buildCacheKey(routeKey, {})) as Page<
    (RouteResponse<Key> & Page<{ id: string }>)['items'][number]
  >[];
  return pages.flatMap(({ items }) => items).find((item) => item.id === id);
}

/** Rereads from the first page, so that rows added or removed meanwhile are neither repeated nor skipped. */
async function fetchPages(
  routeKey: ListRouteKey,
  input: AnyRouteInput,
  pageCount: number,
  cursor?: string,
): Promise<Page<unknown>> {
  const page: Page<unknown> = await callApi(routeKey, {
    ...input,
    query: { ...input.query, ...(cursor && { cursor }) },
  } as never);
  if (pageCount <= 1 || !page.nextCursor) return page;
  const { items, nextCursor } = await fetchPages(routeKey, input, pageCount - 1, page.nextCursor);
  return { ...page, items: [...page.items, ...items], nextCursor };
}

/**
 * Reads a paged route. `data` is the first page's response, with the items of every loaded page.
 * `useSWRInfinite` would not do: the filter of SWR's global `mutate` skips its keys.
 */
export function useApiList<Key extends ListRouteKey>(
  routeKey: Key,
  input: RouteInput<Key> | null,
  { shouldLoadAll = false, ...options }: QueryOptions & { shouldLoadAll?: boolean } = {},
): ListQuery<RouteResponse<Key>> {
  const cacheKey = input ? buildCacheKey(routeKey, input as AnyRouteInput) : null;
  const pagingRef = useRef({ cacheKey, pageCount: 1 });
  const getPageCount = () =>
    pagingRef.current.cacheKey === cacheKey ? pagingRef.current.pageCount : 1;
  const query = useCachedQuery(
    cacheKey,
    () => fetchPages(routeKey, input as AnyRouteInput, shouldLoadAll ? Infinity : getPageCount()),
    { channels: input ? listRouteChannels(routeKey, input as AnyRouteInput) : [], ...options },
  );

  function loadMore() {
    if (!query.data?.nextCursor) return;
    // Doubling keeps the total number of requests linear in the number of pages shown.
    pagingRef.current = { cacheKey, pageCount: getPageCount() * 2 };
    void query.refetchData();
  }
  return { ...(query as Query<RouteResponse<Key>>), loadMore };
}
