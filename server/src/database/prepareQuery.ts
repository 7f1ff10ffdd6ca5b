import {
  type Compilable,
  type CompiledQuery,
  type InsertObject,
  type Insertable,
  type QueryResult,
  type RawBuilder,
  sql,
} from 'kysely';
import type { Database, Tables } from './schema.ts';

/** Returns an expression for the value that each execution passes as `name`. */
export type Bind<Params> = <Name extends keyof Params>(name: Name) => RawBuilder<Params[Name]>;

class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

/**
 * Builds and compiles a query once instead of on every call, which costs about as much CPU as its
 * round trip. It is meant for the statements that almost every request or booking runs.
 */
export function prepareQuery<Params, Row>(
  buildQuery: (db: Database, bind: Bind<Params>) => Compilable<Row>,
): (db: Database, params: Params) => Promise<QueryResult<Row>> {
  let query: CompiledQuery<Row> | undefined;
  return (db, params) => {
    query ??= buildQuery(db, (name) => sql.val(new Placeholder(name)).$castTo()).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? params[parameter.name as keyof Params] : parameter,
    );
    return db.executeQuery({ ...query, parameters });
  };
}

/** A prepared insert of one row. Every call must pass the same columns. */
export function prepareInsert<Name extends keyof Tables>(tableName: Name) {
  type Row = Insertable<Tables[Name]>;
  let insertRow: ((db: Database, row: Row) => Promise<unknown>) | undefined;
  return (db: Database, row: Row) => {
    insertRow ??= prepareQuery((_, bind: Bind<Row>) => {
      const values = Object.keys(row).map((column) => [column, bind(column as keyof Row)]);
      return db
        .insertInto(tableName)
        .values(Object.fromEntries(values) as InsertObject<Tables, Name>);
    });
    return insertRow(db, row);
  };
}
