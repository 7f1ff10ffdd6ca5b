import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** pg would send an array as a PostgreSQL array, so a `jsonb` value is serialized here. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** Unlike `in`, this accepts an empty list and compiles to one statement for any length. */
export function isAnyOf(
  column: string,
  values: readonly (string | number)[] | RawBuilder<readonly string[]>,
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Ignores case, and treats every character of `text` literally. Null counts as empty. */
export function containsText(
  column: string | Expression<string>,
  text: string,
): RawBuilder<SqlBool> {
  const value = typeof column === 'string' ? sql.ref(column) : column;
  return sql`strpos(lower(coalesce(${value}, '')), lower(${text})) > 0`;
}
