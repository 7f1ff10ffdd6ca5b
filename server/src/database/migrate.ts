import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { StartupError } from '../StartupError.ts';
import { runWithClient } from './connection.ts';

const MIGRATION_DIRECTORY = join(import.meta.dirname, 'migrations');

/** Overrides the settings of the role and the database. `transaction_timeout` needs PostgreSQL 17. */
const DISABLE_TIMEOUTS_SQL = `set statement_timeout = 0;
  select set_config(name, '0', false) from pg_settings
  where name in ('lock_timeout', 'transaction_timeout')`;

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[basename(fileName, '.sql')] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/**
 * Applies the pending migrations, by default all, in one transaction and under the migrator's
 * advisory lock. A migration reads `now` from the setting `migration.now`.
 */
export function migrateDatabase(
  databaseUrl: string,
  now = new Date(),
  lastMigrationName?: string,
): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query(DISABLE_TIMEOUTS_SQL);
    await client.query("select set_config('migration.now', $1, false)", [now.toISOString()]);
    const connection = Object.assign(client, { release: () => {} });
    const pool = {
      connect: () => Promise.resolve(connection),
      end: () => Promise.resolve(),
      options: {},
    };
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({ db, provider: { getMigrations } });
    const { error, results } = await (lastMigrationName
      ? migrator.migrateTo(lastMigrationName)
      : migrator.migrateToLatest());
    if (!error) return;
    const migrationName = results?.find(({ status }) => status === 'Error')?.migrationName;
    throw new StartupError(
      `Migration ${migrationName ?? 'of the database'} failed, and nothing was changed: ${(error as Error).message}`,
    );
  });
}
