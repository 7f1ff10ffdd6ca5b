import pg from 'pg';
import { runWithClient } from '../src/database/connection.ts';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

function queryServer(databaseUrl: string, text: string, values?: string[]) {
  return runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(text, values),
  );
}

export async function doesDatabaseExist(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await queryServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

/** The strategy `file_copy` is faster for a large template, but forces two checkpoints. */
export async function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
  strategy: 'wal_log' | 'file_copy' = 'wal_log',
): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(
    databaseUrl,
    `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8' strategy ${strategy}`,
  );
}

export async function renameDatabase(databaseUrl: string, newName: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(
    databaseUrl,
    `alter database ${name} rename to ${pg.escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
