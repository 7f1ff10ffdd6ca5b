import { type AnyColumn, type Insertable, sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from './prepareQuery.ts';
import type { Database, Tables } from './schema.ts';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Returns a function that inserts `columns` of its rows, with null for an absent value. The rows
 * are one JSON parameter, so that any number of them shares a prepared statement.
 */
export function prepareBulkInsert<Table extends keyof Tables>(
  table: Table,
  columns: readonly (AnyColumn<Tables, Table> & keyof Insertable<Tables[Table]>)[],
) {
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  const insertJson = prepareQuery((db, bindParameter: ParameterBinder<{ rowsJson: string }>) =>
    db.insertInto(table).columns(columns).expression(sql`
      select ${columnList} from json_populate_recordset(null::${sql.table(table)}, ${bindParameter('rowsJson')})`),
  );
  const fields = columns.map((column) => ({ column, key: toSnakeCase(column) }));
  return async (db: Database, rows: readonly Insertable<Tables[Table]>[]): Promise<void> => {
    if (rows.length === 0) return;
    const records = rows.map((row) =>
      Object.fromEntries(fields.map(({ column, key }) => [key, row[column]])),
    );
    await insertJson(db, { rowsJson: JSON.stringify(records) });
  };
}
