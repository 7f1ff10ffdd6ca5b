import { sql } from 'kysely';

const FIRST_NAMES = 'ალექსანდრე ეკატერინე გიორგი კონსტანტინე თინათინ ვახტანგ ელისაბედ'.split(' ');
const LAST_NAMES = (
  'მამულაშვილი მაისურაძე გელაშვილი გოგიბერიძე ხუციშვილი ბერიკაშვილი ' +
  'მჭედლიშვილი ჯავახიშვილი ნადირაშვილი ხარაბაძე ლომინაძე'
).split(' ');

const NAME_COLUMNS = [
  ['users', 'display_name'],
  ['customers', 'name'],
  ['match_seats', 'guest_name'],
  ['tournament_entries', 'guest_name'],
];

/** The lists' lengths are coprime, so the first 77 names differ. */
export function getLongName(index) {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}

/** Replaces each abbreviated name, such as "Nino K.", with a long Georgian one, in the database and in `demo`. */
export async function assignLongNames(db, demo) {
  const longNames = {};
  for (const [table, columnName] of NAME_COLUMNS) {
    const column = sql.ref(columnName);
    const { rows } = await sql`select distinct ${column} as name from ${sql.table(table)}
      where ${column} like '%.' order by 1`.execute(db);
    for (const { name } of rows) longNames[name] ??= getLongName(Object.keys(longNames).length);
    await sql`update ${sql.table(table)} set ${column} = ${JSON.stringify(longNames)}::jsonb ->> ${column}
      where ${column} like '%.'`.execute(db);
  }
  for (const user of [...Object.values(demo.accounts), ...demo.players])
    user.displayName = longNames[user.displayName] ?? user.displayName;
}
