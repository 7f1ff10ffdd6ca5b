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

/** A formatter holds native memory until a full garbage collection, so only an alias is tested with one. */
function filterSupportedNames(names: readonly string[]): string[] {
  const canonicalNames = new Set(Intl.supportedValuesOf('timeZone'));
  return names.filter((name) => canonicalNames.has(name) || isSupportedByIntl(name));
}

/** Both PostgreSQL and `Intl` convert a club's times, so both must support its zone. */
export async function listTimeZoneNames(db: Database): Promise<string[]> {
  if (cachedNames) return cachedNames;
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names where name ~ ${AREA_PATTERN} order by name`.execute(db);
  // A concurrent call may have set it during the query.
  return (cachedNames ??= filterSupportedNames(rows.map(({ name }) => name)));
}
