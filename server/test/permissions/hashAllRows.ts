import { sql } from 'kysely';

export async function hashAllRows(db) {
  const { rows } = await sql`
    select md5(query_to_xml(format('select * from %I t order by t::text', tablename), true, false, '')::text)
    from pg_tables where schemaname = 'public' order by tablename`.execute(db);
  return rows.map(({ md5 }) => md5).join();
}
