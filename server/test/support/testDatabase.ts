import { randomUUID } from 'node:crypto';
import { PgBoss } from 'pg-boss';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databases.ts';
import { DEFAULT_DATABASE_URL } from '../../dev/environment.ts';
import { runWithClient } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

/** Creates a temporary database, by default from this run's template, and returns its URL. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const databaseName = `padel_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    databaseName,
  );
  await createDatabase(databaseUrl, templateName);
  // A commit then does not wait for the disk, which matters only if PostgreSQL itself crashes.
  await runWithClient(databaseUrl, (client) =>
    client.query(`alter database ${databaseName} set synchronous_commit = off`),
  );
  return databaseUrl;
}

/** The global setup of Vitest and Playwright: migrates one template and returns its teardown. */
export default async function createTemplateDatabase() {
  const databaseUrl = await createTestDatabase();
  await migrateDatabase(databaseUrl);
  const boss = await new PgBoss(databaseUrl).start();
  await boss.stop();
  process.env.TEST_TEMPLATE_DATABASE = getDatabaseName(databaseUrl);
  return () => dropDatabase(databaseUrl);
}
