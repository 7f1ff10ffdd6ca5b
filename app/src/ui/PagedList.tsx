import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ListQuery, Page } from '../api/useApiList';
import { Stack } from './Layout';
import { QueryPlaceholder } from './QueryView';
import { CONTENT_MAX_WIDTH } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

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
    <LegendList
      {...(Platform.OS !== 'web' && refreshProps)}
      data={query.data?.items ?? []}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      recycleItems={false}
      onEndReached={query.loadMore}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header && <Stack style={styles.item}>{header}</Stack>}
      ListEmptyComponent={
        <View style={styles.item}>
          {query.data ? emptyState : <QueryPlaceholder query={query} />}
        </View>
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    marginHorizontal: 'auto',
    paddingHorizontal: 16,
    paddingBottom: 12,
  },
});
