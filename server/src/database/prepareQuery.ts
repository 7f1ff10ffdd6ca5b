import {
  type Compilable,
  type CompiledQuery,
  type QueryResult,
  type RawBuilder,
  sql,
} from 'kysely';
import { nameStatement } from './connection.ts';
import type { Database } from './schema.ts';

/** Returns an expression for the value that each execution passes as `name`. */
export type ParameterBinder<Params> = <Name extends keyof Params>(
  name: Name,
) => RawBuilder<Params[Name]>;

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
  buildQuery: (db: Database, bindParameter: ParameterBinder<Params>) => Compilable<Row>,
): (db: Database, params: Params) => Promise<QueryResult<Row>> {
  let query: CompiledQuery<Row> | undefined;
  return (db, params) => {
    query ??= buildQuery(db, (name) => sql.val(new Placeholder(name)).$castTo()).compile();
    nameStatement(query.sql);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? params[parameter.name as keyof Params] : parameter,
    );
    return db.executeQuery({ ...query, parameters });
  };
}
