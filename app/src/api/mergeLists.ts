import type { ListQuery, Page } from './useApiList';

type TimedItem = { startsAt: string };

/** Ends at the last item of a page that has a successor, since an unloaded item may come next. */
function mergePages<Item extends TimedItem>(
  pages: readonly Page<Item>[],
  direction: 1 | -1,
): Page<Item> {
  const items = pages
    .flatMap((page) => page.items)
    .sort(
      (first, second) => direction * (Date.parse(first.startsAt) - Date.parse(second.startsAt)),
    );
  const partialPages = pages.filter(({ nextCursor }) => nextCursor);
  const lastIndex = Math.min(
    ...partialPages.map((page) => items.findIndex((item) => item === page.items.at(-1))),
  );
  return { items: items.slice(0, lastIndex + 1), nextCursor: partialPages[0]?.nextCursor ?? null };
}

/** Presents lists of one period as one, in their order of start. */
export function mergeLists<Item extends TimedItem>(
  queries: readonly ListQuery<Page<Item>>[],
  period: 'upcoming' | 'past',
): ListQuery<Page<Item>> {
  const pages = queries.flatMap(({ data }) => data ?? []);
  return {
    data:
      pages.length === queries.length
        ? mergePages(pages, period === 'upcoming' ? 1 : -1)
        : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetchData: () => Promise.all(queries.map((query) => query.refetchData())),
    loadMore: () => queries.forEach((query) => query.loadMore()),
  };
}
