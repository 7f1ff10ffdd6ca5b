import type { ReactNode } from 'react';
import type { Query } from '../../api/useApiQuery';
import { QueryErrorState } from './QueryErrorState';
import { Skeleton } from './Skeleton';

/** The error state of a query that has no data, or else a skeleton. */
export function QueryPlaceholder({
  query,
  cardCount,
}: {
  query: Query<unknown>;
  cardCount?: number;
}) {
  return query.error ? (
    <QueryErrorState error={query.error} onRetry={query.refetchData} />
  ) : (
    <Skeleton cardCount={cardCount} />
  );
}

export function QueryView<Data>({
  query,
  cardCount,
  children,
}: {
  query: Query<Data>;
  cardCount?: number;
  children: (data: Data) => ReactNode;
}) {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} cardCount={cardCount} />
  ) : (
    children(query.data)
  );
}
