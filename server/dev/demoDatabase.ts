import pg from 'pg';
import { runWithClient } from '../src/database/connection.ts';
import { DEMO_MARKER, hasDemoMarker } from '../src/database/demoMarker.ts';
import { StartupError } from '../src/StartupError.ts';
import { createDatabase, doesDatabaseExist, dropDatabase, getDatabaseName } from './databases.ts';

/** Whether any table has rows, apart from those that migrations and the job queue fill. */
function hasData(databaseUrl: string): Promise<boolean> {
  return runWithClient(databaseUrl, async (client) => {
    const { rows: tables } = await client.query<{ name: string }>(
      `select relid::regclass::text as name from pg_stat_user_tables
       where schemaname <> 'pgboss' and relname not in ('cities', 'phone_hash_key')
         and relname not like 'kysely%'`,
    );
    for (const { name } of tables) {
      if ((await client.query(`select from ${name} limit 1`)).rowCount) return true;
    }
    return false;
  });
}

/** Creates and marks the demo database if it is missing. `shouldReset` first drops an existing one. */
export async function prepareDemoDatabase(
  databaseUrl: string,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const doesExist = await doesDatabaseExist(databaseUrl);
  if (doesExist && !(await hasDemoMarker(databaseUrl)) && (await hasData(databaseUrl))) {
    throw new StartupError(
      `Database "${databaseName}" holds data and is not a demo database. Set DATABASE_URL to another database.`,
    );
  }
  if (shouldReset) await dropDatabase(databaseUrl);
  if (shouldReset || !doesExist) await createDatabase(databaseUrl);
  await runWithClient(databaseUrl, (client) =>
    client.query(
      `comment on database ${pg.escapeIdentifier(databaseName)} is ${pg.escapeLiteral(DEMO_MARKER)}`,
    ),
  );
}
