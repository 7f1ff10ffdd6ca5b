import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { StartupError } from '../StartupError.ts';
import { runWithClient } from './connection.ts';

const MIGRATION_DIRECTORY = join(import.meta.dirname, 'migrations');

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
 * Applies the pending migrations in one transaction, under the migrator's advisory lock and with no
 * statement timeout. A migration reads `now` from the setting `migration.now`.
 */
export function migrateDatabase(databaseUrl: string, now = new Date()): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query("select set_config('migration.now', $1, false)", [now.toISOString()]);
    const connection = Object.assign(client, { release: () => {} });
    const pool = {
      connect: () => Promise.resolve(connection),
      end: () => Promise.resolve(),
      options: {},
    };
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const { error, results } = await new Migrator({
      db,
      provider: { getMigrations },
    }).migrateToLatest();
    if (!error) return;
    const migrationName = results?.find(({ status }) => status === 'Error')?.migrationName;
    throw new StartupError(
      `Migration ${migrationName ?? 'of the database'} failed, and nothing was changed: ${(error as Error).message}`,
    );
  });
}
