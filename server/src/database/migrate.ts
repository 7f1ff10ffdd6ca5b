import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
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

/** Applies the pending migrations in one transaction, under the migrator's advisory lock. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    const connection = Object.assign(client, { release: () => {} });
    const pool = {
      connect: () => Promise.resolve(connection),
      end: () => Promise.resolve(),
      options: {},
    };
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  });
}
