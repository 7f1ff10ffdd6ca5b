import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { SelectQueryBuilder } from 'kysely';

export type PageRequest = Readonly<{ cursor?: string; limit: number }>;
export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type RowRange = { offset: number; limit: number };

/** A cursor is a row offset. One extra row is read to learn whether another page follows. */
export async function fetchPage<Row>(
  { cursor, limit }: PageRequest,
  fetchRows: (range: RowRange) => Promise<Row[]>,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows = await fetchRows({ offset, limit: limit + 1 });
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}

/** Executes `query`, which must have a total order. */
export function selectPage<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  request: PageRequest,
): Promise<Page<Row>> {
  return fetchPage<Row>(request, ({ offset, limit }) =>
    query.limit(limit).offset(offset).execute(),
  );
}

export function formatCreationTimes<Row extends { createdAt: Date }>(
  { items, nextCursor }: Page<Row>,
  timeZone: string,
): Page<Omit<Row, 'createdAt'> & { createdAt: string }> {
  return {
    items: items.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt, timeZone) })),
    nextCursor,
  };
}
