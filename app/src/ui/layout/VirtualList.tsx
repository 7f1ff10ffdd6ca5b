import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CONTENT_MAX_WIDTH } from '../theme';
import { Stack } from './Layout';

type VirtualListProps<Item> = Pick<
  LegendListProps<Item>,
  'onEndReached' | 'onRefresh' | 'refreshing'
> & {
  items: readonly Item[];
  getKey: (item: Item) => string | number;
  /** Must return a component that calls its own hooks: a mounted row renders again only with a new item. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

/** A list in the screen's content column. Its `Screen` has `isScrollable={false}`. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  ...list
}: VirtualListProps<Item>) {
  return (
    <LegendList
      {...list}
      data={items}
      keyExtractor={(item) => String(getKey(item))}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      recycleItems={false}
      {...(Platform.OS !== 'web' && { keyboardShouldPersistTaps: 'handled' })}
      ListHeaderComponent={header && <Stack style={styles.item}>{header}</Stack>}
      ListFooterComponent={footer && <View style={styles.item}>{footer}</View>}
      ListEmptyComponent={emptyState && <View style={styles.item}>{emptyState}</View>}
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
    paddingVertical: 4,
  },
});
