import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { StartupError } from '../StartupError.ts';
import { isQueryTimeout } from './errors.ts';
import type { Database } from './schema.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const MAX_NAMED_STATEMENTS = 1000;
const MAX_NAMED_STATEMENT_PARAMETERS = 32;

const typeParsers = new pg.TypeOverrides();
// The default parsers return a date as the host's midnight, and bigint and numeric as strings.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
// Three times as fast as the default, which also reads years that no column holds.
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) => new Date(text));

const statementNameByText = new Map<string, string>();

function getStatementName(text: string, parameterCount: number): string | undefined {
  const isEligible = parameterCount > 0 && parameterCount <= MAX_NAMED_STATEMENT_PARAMETERS;
  if (
    isEligible &&
    !statementNameByText.has(text) &&
    statementNameByText.size < MAX_NAMED_STATEMENTS
  ) {
    statementNameByText.set(text, `statement_${statementNameByText.size}`);
  }
  return statementNameByText.get(text);
}

/**
 * Names parameterized statements, so that PostgreSQL parses each once per connection. A named
 * `select *` fails after a migration adds a column, so queries list their columns.
 */
class PreparingClient extends pg.Client {
  // oxlint-disable-next-line typescript/no-explicit-any -- Must be assignable to every overload.
  override query(...parameters: any[]): any {
    const [text, values] = parameters;
    const name = values && getStatementName(text, values.length);
    return super.query({ text, values, name }).catch((error: Error) => {
      // pg leaves a timed-out connection open, with its statement and transaction still pending.
      if (isQueryTimeout(error)) void this.end();
      throw error;
    });
  }
}

type ClientConfig = Pick<Config, 'databaseUrl' | 'databaseTimeoutMs'>;

/** Bounds every wait on both ends of a connection, which can fail without closing. */
export function buildClientOptions({ databaseUrl, databaseTimeoutMs }: ClientConfig) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: Math.min(CONNECTION_TIMEOUT_MS, databaseTimeoutMs),
    query_timeout: databaseTimeoutMs,
    statement_timeout: databaseTimeoutMs,
    // Releases the locks of a transaction whose client is unreachable.
    idle_in_transaction_session_timeout: databaseTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: databaseTimeoutMs,
  } satisfies pg.ClientConfig;
}

type PoolConfig = ClientConfig & Pick<Config, 'databasePoolSize'>;

export function createPool(config: PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...buildClientOptions(config),
    Client: PreparingClient,
    max: config.databasePoolSize,
    idleTimeoutMillis: 300_000,
    // The default `random_page_cost` assumes a spinning disk.
    options: '-c jit=off -c random_page_cost=1.1 -c timezone=UTC',
    types: typeParsers,
  });
  pool.on('error', (error) =>
    logger.warn({ reason: error.message }, 'idle database connection failed'),
  );
  // A connection that fails while checked out emits `error` as well as rejecting its query.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createQueryBuilder(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

export function connectDatabase(config: PoolConfig, logger: Logger): Database {
  return createQueryBuilder(createPool(config, logger));
}

/** Runs `callback` on a dedicated connection with no statement timeout. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { username, host, pathname } = new URL(databaseUrl);
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${username}@${host}${pathname}: ${error.message || error.code}.\n` +
        'Start PostgreSQL 15 or later and set the role as README.md describes, or set DATABASE_URL.',
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
