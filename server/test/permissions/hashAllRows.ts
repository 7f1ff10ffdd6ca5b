import { sql } from 'kysely';

export async function hashAllRows(db) {
  const { rows } = await sql`
    select md5(string_agg(
      query_to_xml(format('select t::text as %1$I from %1$I t order by 1', relname), true, true, '')::text,
      '' order by relname))
    from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and pg_relation_size(oid) > 0`.execute(
    db,
  );
  return rows[0].md5;
}
