import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** Excludes abbreviations and the `Etc`, `posix` and per-country aliases. */
const AREA_PATTERN = '^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/';

let cachedNames: string[] | undefined;

function isSupportedByIntl(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Both PostgreSQL and `Intl` convert a club's times, so both must support its zone. */
export async function listTimeZoneNames(db: Database): Promise<string[]> {
  if (!cachedNames) {
    const { rows } = await sql<{ name: string }>`
      select name from pg_timezone_names where name ~ ${AREA_PATTERN} order by name`.execute(db);
    cachedNames = rows.map(({ name }) => name).filter(isSupportedByIntl);
  }
  return cachedNames;
}
