import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { ListQuery, Page } from '../../api/useApiList';
import { QueryPlaceholder } from '../feedback/QueryView';
import { usePullToRefresh } from './usePullToRefresh';
import { VirtualList } from './VirtualList';

type PagedListProps<Item> = {
  query: ListQuery<Page<Item>>;
  /** Must return a component that calls its own hooks: a mounted row renders again only with a new item. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A virtualized list that loads more pages as it scrolls. Its `Screen` has `isScrollable={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  header,
  emptyState,
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh();
  return (
    <VirtualList
      {...(Platform.OS !== 'web' && refreshProps)}
      items={query.data?.items ?? []}
      getKey={({ id }) => id}
      renderItem={renderItem}
      onEndReached={query.loadMore}
      header={header}
      emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
    />
  );
}
