import { sql } from 'kysely';
import type { Transaction } from '../context.ts';

/** Statistics of this many rows make the planner look a key up in its index. */
const SUFFICIENT_ROW_COUNT = 500;

/**
 * Follows each chunk of a bulk insert. Autovacuum cannot see uncommitted rows, and while a table's
 * statistics describe it as almost empty, each foreign key check and trigger scans all of it.
 * `analyze` also invalidates the plans that were cached under those statistics.
 */
export async function analyzeGrownTables({ db }: Transaction): Promise<void> {
  const { rows } = await sql<{ relname: string }>`
    select pg_class.relname from pg_stat_xact_user_tables join pg_class on pg_class.oid = relid
    where schemaname = current_schema and greatest(reltuples, 0) < least(n_tup_ins, ${SUFFICIENT_ROW_COUNT})`.execute(
    db,
  );
  if (rows.length === 0) return;
  const tables = rows.map(({ relname }) => sql.id(relname));
  await sql`analyze (skip_locked) ${sql.join(tables)}`.execute(db);
}
