import { sql } from 'kysely';

const MAX_DELETED_TABLE_BYTES = 128 * 1024;

const executeSql = async (db, text) => (await sql.raw(text).execute(db)).rows;

const listTables = (db) =>
  executeSql(
    db,
    `select relname as name, pg_relation_size(oid) as size_bytes from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and relname not in ('cities', 'phone_hash_key') and relname not like 'kysely%'`,
  );

/** Must run once before `deleteAllRows`. The append-only triggers still refuse every other transaction. */
export async function prepareForResets(db) {
  const triggers = await executeSql(
    db,
    `select pg_get_triggerdef(oid) as definition from pg_trigger where tgname = 'append_only'`,
  );
  const condition = `current_setting('test.is_reset', true) is distinct from 'true'`;
  for (const { definition } of triggers) {
    await executeSql(
      db,
      definition.replace(
        /^CREATE (.+) EXECUTE/,
        `create or replace $1 when (${condition}) execute`,
      ),
    );
  }
}

/** Prefers `delete`, because `truncate` syncs a file for each index and discards the cached plans. */
export async function deleteAllRows(db) {
  const usedTables = (await listTables(db)).filter(({ sizeBytes }) => sizeBytes > 0);
  const tableNames: string[] = usedTables.map(({ name }) => name);
  // Each deleted row scans the tables that refer to it, so the time grows with the square of the size.
  if (usedTables.some(({ sizeBytes }) => sizeBytes > MAX_DELETED_TABLE_BYTES))
    await executeSql(db, `truncate ${tableNames.join(', ')} cascade`);
  // One statement, so that foreign keys are checked after every table is empty.
  const deletions = [...tableNames, 'pgboss.job'].map(
    (name, index) => `deletion_${index} as (delete from ${name})`,
  );
  await db.transaction().execute(async (transaction) => {
    await executeSql(transaction, 'set local test.is_reset = true');
    await executeSql(
      transaction,
      `with ${deletions.join(', ')} update cities set is_active = (sort_index = 0)`,
    );
  });
}
