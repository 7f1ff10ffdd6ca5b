import type { SelectQueryBuilder } from 'kysely';

export type PageRequest = Readonly<{ cursor?: string; limit: number }>;
export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Executes `query`, which must have a total order. A cursor is a row offset. */
export async function selectPage<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  { cursor, limit }: PageRequest,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows: Row[] = await query
    .limit(limit + 1)
    .offset(offset)
    .execute();
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}
