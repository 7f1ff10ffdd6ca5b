import { addDays } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildFile, importFile } from '../support/imports.ts';
import { createScenario } from '../support/scenario.ts';
import { FRIDAY } from '../support/slots.ts';
import { startTestServer } from '../support/testServer.ts';

const ROW_COUNT = 1500;

function buildBookings(firstIndex, rowCount) {
  const rows = Array.from({ length: rowCount }, (_, offset) => {
    const index = firstIndex + offset;
    const hour = 10 + (index % 10);
    return `${addDays(FRIDAY, Math.floor(index / 10))},${hour}:00,${hour + 1}:00,Court 1,Customer ${index}`;
  });
  return buildFile('Date,Start,End,Court,Customer', ...rows);
}

/** Counts the rows and index entries that all scans have read. `db` must have one connection. */
async function countReadRows(db) {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql`select (select sum(seq_tup_read) from pg_stat_user_tables)
    + (select sum(idx_tup_read) from pg_stat_user_indexes) as row_count`.execute(db);
  return rows[0].rowCount;
}

const PREPARATIONS = {
  'only deleted rows': async (db, { club }) => {
    await sql`insert into customers (club_id, name, created_at) values (${club.id}, 'Nino', now())`.execute(
      db,
    );
    await sql`delete from customers; analyze`.execute(db);
  },
  'a few rows, and plans are cached': async (db, { desk }) => {
    await importFile(desk, buildBookings(0, 3));
    await sql`analyze`.execute(db);
    for (let hour = 10; hour < 18; hour += 1)
      await desk.createBooking({
        date: addDays(FRIDAY, 1),
        startTime: `${hour}:00`,
        durationMinutes: 60,
      });
  },
};

test.for(Object.keys(PREPARATIONS))(
  'reads no table once per imported row when the statistics describe %s',
  async (name) => {
    const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '1' } });
    onTestFinished(server.stopServer);
    const { db } = server.context;
    const frontDesk = await createFrontDesk(createScenario(server));
    await PREPARATIONS[name](db, frontDesk);
    const initialCount = await countReadRows(db);

    const { createdCount } = await importFile(frontDesk.desk, buildBookings(20, ROW_COUNT));

    expect(createdCount).toBe(ROW_COUNT);
    // One scan per row reads ROW_COUNT ** 2 / 2 rows.
    expect((await countReadRows(db)) - initialCount).toBeLessThan(ROW_COUNT ** 2 / 4);
  },
);
