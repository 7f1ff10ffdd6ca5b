import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from './schema.ts';

/** A value, or the SQL for one, such as a column or a parameter of `prepareQuery`. */
export type Operand<Value> = Value | Expression<Value>;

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

/** Returns the `like` pattern for `text` at any position. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Ignores case, and treats every character of `text` literally. An empty `text` also matches null. */
export function containsText(column: string, text: string): RawBuilder<SqlBool> {
  return text ? sql`${sql.ref(column)} ilike ${buildContainsPattern(text)}` : sql`true`;
}

export async function selectValue<Value>(db: Database, expression: RawBuilder<Value>) {
  return (await db.selectNoFrom(expression.as('value')).executeTakeFirstOrThrow()).value;
}

/** An aggregate: the number of rows that match all of `conditions`. */
export function countMatchingRows(...conditions: Expression<unknown>[]): RawBuilder<number> {
  return sql`count(*) filter (where ${sql.join(conditions, sql` and `)})`;
}
