import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PgBoss } from 'pg-boss';
import { createDatabase, replaceDatabaseName } from '../../../dev/databases.ts';
import { readDevConfig } from '../../../dev/environment.ts';
import { runWithClient } from '../../../src/database/connection.ts';
import { migrateDatabase } from '../../../src/database/migrate.ts';

const LAST_RELEASED_MIGRATION = '0120_search';
const QUEUE_NAMES = [
  'deletePhoto',
  'deliverNotification',
  'mailDeletionNotice',
  'matchSlotAlerts',
  'processRefund',
];

async function readFixture(name) {
  const readText = (extension) =>
    readFile(new URL(`${name}.${extension}`, import.meta.url), 'utf8');
  return { ...JSON.parse(await readText('json')), dump: await readText('sql') };
}

export const releasedFixture = await readFixture('released');
export const gamesFixture = await readFixture('releasedGames');

export function executeSql(databaseUrl, text) {
  return runWithClient(databaseUrl, async (client) => (await client.query(text)).rows);
}

/** Creates a database, by default an empty one, and returns its URL. */
export async function createTemporaryDatabase(templateName?) {
  const databaseUrl = replaceDatabaseName(
    readDevConfig(process.env).databaseUrl,
    `padel_test_upgrade_${randomUUID().slice(0, 8)}`,
  );
  await createDatabase(databaseUrl, templateName);
  return databaseUrl;
}

/** Gives the empty database at `databaseUrl` the released version's schema, and a fixture's rows and jobs. */
export async function loadReleasedDatabase(databaseUrl, { now, dump }) {
  await migrateDatabase(databaseUrl, new Date(now), LAST_RELEASED_MIGRATION);
  const boss = await new PgBoss(databaseUrl).start();
  for (const name of QUEUE_NAMES) await boss.createQueue(name);
  await boss.stop();

  // The dump already contains the rows that triggers derive.
  const tables = await executeSql(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const buildTriggerSql = (action) =>
    tables.map(({ tablename }) => `alter table ${tablename} ${action} trigger user;`).join('');
  await executeSql(databaseUrl, `${buildTriggerSql('disable')} delete from cities`);
  await executeSql(databaseUrl, dump);
  await executeSql(databaseUrl, buildTriggerSql('enable'));
}
