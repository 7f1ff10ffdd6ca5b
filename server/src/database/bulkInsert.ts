import { type AnyColumn, type Insertable, type RawBuilder, sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from './prepareQuery.ts';
import type { Database, Tables } from './schema.ts';

/** The rows for one table. They are one JSON parameter, so that any number of them shares a statement. */
export type BulkInsert = Readonly<{
  table: keyof Tables;
  columnList: RawBuilder<unknown>;
  records: readonly object[];
}>;

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns a builder for inserts of `columns`, with null for an absent value. Call it once per table. */
export function defineBulkInsert<Table extends keyof Tables>(
  table: Table,
  columns: readonly (AnyColumn<Tables, Table> & keyof Insertable<Tables[Table]>)[],
): (rows: readonly Insertable<Tables[Table]>[]) => BulkInsert {
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  const fields = columns.map((column) => ({ column, key: toSnakeCase(column) }));
  return (rows) => ({
    table,
    columnList,
    records: rows.map((row) =>
      Object.fromEntries(fields.map(({ column, key }) => [key, row[column]])),
    ),
  });
}

function prepareStatement(inserts: readonly BulkInsert[]) {
  const targets = inserts.map(({ table, columnList }) => ({ table, columnList }));
  return prepareQuery((db, bindParameter: ParameterBinder<string[]>) => {
    const steps = targets.map(
      ({ table, columnList }, index) => sql`${sql.id(`step${index}`)} as (
        insert into ${sql.table(table)} (${columnList}) select ${columnList}
        from json_populate_recordset(null::${sql.table(table)}, ${bindParameter(index)}))`,
    );
    return { compile: () => sql`with ${sql.join(steps)} select`.compile(db) };
  });
}

const statementByTables = new Map<string, ReturnType<typeof prepareStatement>>();

/** Runs `inserts` as one statement, which saves round trips. Foreign keys are checked at its end. */
export async function executeInserts(db: Database, inserts: readonly BulkInsert[]): Promise<void> {
  const nonEmptyInserts = inserts.filter(({ records }) => records.length > 0);
  if (nonEmptyInserts.length === 0) return;
  const tables = nonEmptyInserts.map(({ table }) => table).join();
  const runStatement = statementByTables.get(tables) ?? prepareStatement(nonEmptyInserts);
  statementByTables.set(tables, runStatement);
  await runStatement(
    db,
    nonEmptyInserts.map(({ records }) => JSON.stringify(records)),
  );
}
