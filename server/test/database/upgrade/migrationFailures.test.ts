import { expect } from 'vitest';
import { getDatabaseName } from '../../../dev/databases.ts';
import { runWithClient } from '../../../src/database/connection.ts';
import { migrateDatabase } from '../../../src/database/migrate.ts';
import { executeSql, releasedFixture } from './releasedDatabase.ts';
import { test } from './upgradeFixtures.ts';

const { ids } = releasedFixture;

/** Returns the rows of every table as XML. */
function readAllTables(databaseUrl) {
  return executeSql(
    databaseUrl,
    `select tablename, query_to_xml(format('table %I', tablename), true, false, '')
     from pg_tables where schemaname = 'public' order by tablename`,
  );
}

test.for([
  {
    subject: 'revenue',
    statement: `insert into revenue_entries values ('${ids.club}', 'cash', 100, '2027-03-02T01:00+04')`,
    reason: `ledger_entries must equal revenue_entries, but differ by -100 tetri for club ${ids.club}, date 2027-03-01, method cash`,
  },
  {
    subject: 'amount due',
    statement: `update bookings set desk_paid_tetri = 100 where id = '${ids.pastUnpaid}'`,
    reason: `charges minus ledger_entries must equal the earlier amount due, but differ by 100 tetri for order ${ids.pastUnpaid}`,
  },
])(
  'aborts and changes nothing if the stored $subject disagrees with the payments',
  async ({ statement, reason }, { databaseUrl }) => {
    await executeSql(databaseUrl, statement);
    const tables = await readAllTables(databaseUrl);
    await expect(migrateDatabase(databaseUrl)).rejects.toThrow(
      `Migration 0131_ledger_data failed, and nothing was changed: ${reason}`,
    );
    expect(await readAllTables(databaseUrl)).toEqual(tables);
  },
);

/** Runs `runMigration` while a table that it needs stays locked until it has waited for `waitMs`. */
function runWithBlockedMigration(databaseUrl, waitMs, runMigration) {
  return runWithClient(databaseUrl, async (client) => {
    await client.query('begin; lock table bookings');
    async function releaseLock() {
      const countWaiters = async () => {
        const { rowCount } = await client.query(
          `select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))
             and waitstart < clock_timestamp() - interval '${waitMs} ms'`,
        );
        return rowCount;
      };
      await expect.poll(countWaiters, { timeout: 30_000 }).toBeGreaterThan(0);
      await client.query('commit');
    }
    return (await Promise.all([runMigration(), releaseLock()]))[0];
  });
}

test('migrates for longer than DATABASE_TIMEOUT_MS', async ({ databaseUrl, runUpgrade }) => {
  const timeoutMs = 4000;
  const { getOrder } = await runWithBlockedMigration(databaseUrl, timeoutMs, () =>
    runUpgrade({ DATABASE_TIMEOUT_MS: String(timeoutMs) }),
  );
  expect(await getOrder('pastUnpaid')).toMatchObject({ dueTetri: 7000 });
});

test.for(['database', 'role current_user in database'])(
  'ignores the timeouts set by "alter %s"',
  async (target, { databaseUrl }) => {
    const timeoutMs = 1000;
    const statements = ['statement_timeout', 'lock_timeout'].map(
      (name) => `alter ${target} ${getDatabaseName(databaseUrl)} set ${name} = ${timeoutMs}`,
    );
    await runWithBlockedMigration(databaseUrl, timeoutMs, async () => {
      await executeSql(databaseUrl, statements.join(';'));
      await migrateDatabase(databaseUrl);
    });
    expect(
      await executeSql(databaseUrl, `select due_tetri from orders where id = '${ids.pastUnpaid}'`),
    ).toEqual([{ due_tetri: 7000 }]);
  },
);
