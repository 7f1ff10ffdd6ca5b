import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { createAdmissionQueue } from '../../src/database/admissionQueue.ts';

const LOCK_WAIT_TIMEOUT_MS = 15_000;

/**
 * Takes a lock on its own connection. Requests that need the lock then wait together, which
 * proves that they overlap. A server has 10 connections, so at most 10 of its requests can wait.
 */
async function acquireLock(databaseUrl, statement, values?) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query(statement, values);

  async function countBlockedTransactions() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  return {
    waitForBlockedTransactions: async (expectedCount) => {
      const deadline = performance.now() + LOCK_WAIT_TIMEOUT_MS;
      while ((await countBlockedTransactions()) < expectedCount) {
        if (performance.now() > deadline) {
          await client.end();
          throw new Error(`Fewer than ${expectedCount} transactions blocked on "${statement}"`);
        }
        await setTimeout(10);
      }
    },
    releaseLock: () => client.end(),
  };
}

export const acquireRowLock = (databaseUrl, tableName, id, idColumn = 'id') =>
  acquireLock(databaseUrl, `select from ${tableName} where ${idColumn} = $1 for no key update`, [
    id,
  ]);

/** Blocks writes to the table, but not reads. */
export const acquireTableLock = (databaseUrl, tableName) =>
  acquireLock(databaseUrl, `lock table ${tableName} in share mode`);

/** Lets a server's requests race for the database's locks, as if each had reached another process. */
export function bypassAdmission({ admissionQueue }) {
  admissionQueue.runInTurn = (_kind, _id, task) => task({ hasWaited: false });
}

export function restoreAdmission({ admissionQueue, config }) {
  Object.assign(admissionQueue, createAdmissionQueue(config));
}
