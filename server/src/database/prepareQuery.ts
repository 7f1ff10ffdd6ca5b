import { type CompiledQuery, type QueryResult, type RawBuilder, sql } from 'kysely';
import type { Database } from './schema.ts';

/** Returns an expression for the value that each execution passes as `name`. */
export type ParameterBinder<Params> = <Name extends keyof Params>(
  name: Name,
) => RawBuilder<Params[Name]>;

/** A query builder, or raw SQL. */
type Query<Row> = { compile: (db: Database) => CompiledQuery<Row> };

class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

/** Gives all uses of a placeholder one parameter number, so that its value is sent and parsed once. */
function mergePlaceholders<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  const parameters: unknown[] = [];
  const text = query.sql.replace(/\$(\d+)/g, (_, parameterNumber: string) => {
    const parameter = query.parameters[Number(parameterNumber) - 1];
    const index = parameters.findIndex(
      (other) =>
        other instanceof Placeholder &&
        parameter instanceof Placeholder &&
        other.name === parameter.name,
    );
    return `$${index < 0 ? parameters.push(parameter) : index + 1}`;
  });
  return { ...query, sql: text, parameters };
}

/**
 * Builds and compiles a query once instead of on every call, which costs about as much CPU as its
 * round trip. It is meant for frequent statements, and for large ones behind a screen.
 */
export function prepareQuery<Params, Row>(
  buildQuery: (db: Database, bindParameter: ParameterBinder<Params>) => Query<Row>,
): (db: Database, params: Params) => Promise<QueryResult<Row>> {
  let query: CompiledQuery<Row> | undefined;
  return (db, params) => {
    query ??= mergePlaceholders(
      buildQuery(db, (name) => sql.val(new Placeholder(name)).$castTo()).compile(db),
    );
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? params[parameter.name as keyof Params] : parameter,
    );
    return db.executeQuery({ ...query, parameters });
  };
}

/** Like `prepareQuery`, with a statement for each distinct `variant`, which must have few possible values. */
export function prepareQueryVariants<Params, Variant, Row>(
  buildQuery: (
    db: Database,
    bindParameter: ParameterBinder<Params>,
    variant: Variant,
  ) => Query<Row>,
): (db: Database, params: Params, variant: Variant) => Promise<QueryResult<Row>> {
  const queryByKey = new Map<string, ReturnType<typeof prepareQuery<Params, Row>>>();
  return (db, params, variant) => {
    const key = JSON.stringify(variant);
    const runQuery =
      queryByKey.get(key) ??
      prepareQuery<Params, Row>((...operands) => buildQuery(...operands, variant));
    queryByKey.set(key, runQuery);
    return runQuery(db, params);
  };
}

/** For a statement that always returns one row, such as an aggregate. */
export function getOnlyRow<Row>({ rows: [row] }: QueryResult<Row>): Row {
  if (!row) throw new Error('the statement must return one row, received none');
  return row;
}
