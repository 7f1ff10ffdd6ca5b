import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ListQuery, Page } from '../../api/useApiList';
import { Button, type ButtonProps } from '../Button';
import { QueryPlaceholder } from '../feedback/QueryView';
import { CONTENT_MAX_WIDTH } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';
import { VirtualList } from './VirtualList';

const FLOATING_ACTION_CLEARANCE = 68;

type PagedListProps<Item> = {
  query: ListQuery<Page<Item>>;
  /** Must return a component that calls its own hooks: a mounted row renders again only with a new item. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** The screen's main action, over the list's bottom corner. The last item scrolls clear of it. */
  floatingAction?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
  emptyState: ReactElement;
};

/** A virtualized list that loads more pages as it scrolls. Its `Screen` has `isScrollable={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  header,
  footer,
  floatingAction,
  emptyState,
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh();
  return (
    <>
      <VirtualList
        {...(Platform.OS !== 'web' && refreshProps)}
        items={query.data?.items ?? []}
        getKey={({ id }) => id}
        renderItem={renderItem}
        onEndReached={query.loadMore}
        header={header}
        footer={
          <View style={{ paddingBottom: floatingAction ? FLOATING_ACTION_CLEARANCE : 4 }}>
            {footer}
          </View>
        }
        emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
      />
      {floatingAction && (
        <View style={styles.floatingRow}>
          <Button {...floatingAction} variant="floating" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floatingRow: {
    position: 'absolute',
    bottom: 12,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    alignItems: 'flex-end',
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
});
