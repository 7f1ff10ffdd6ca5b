import { useState } from 'react';
import { refreshQueries } from '../../api/useApiQuery';

/** Returns the props of a `RefreshControl` that refetches the mounted queries. */
export function usePullToRefresh() {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refreshQueries().finally(() => setIsRefreshing(false));
    },
  };
}
