import { sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

function selectCities(db: Database) {
  return db
    .selectFrom('cities')
    .select(['id', 'names', 'latitude', 'longitude', 'timeZone', 'isActive'])
    .orderBy('sortIndex');
}

export function listActiveCities(db: Database) {
  return selectCities(db).where('isActive', '=', true).execute();
}

const selectCity = prepareQuery((db, bindParameter: ParameterBinder<{ cityId: string | null }>) =>
  selectCities(db)
    .where(sql<boolean>`coalesce(id = ${bindParameter('cityId')}, is_active)`)
    .limit(sql.lit(1)),
);

/** Returns the city `cityId`, or the first active city if `cityId` is absent. */
export async function getCity(db: Database, cityId: string | null = null) {
  const [city] = (await selectCity(db, { cityId })).rows;
  if (!city) throw createNotFoundError('cityId');
  return city;
}

/** The admin console uses the time zone of the first active city. */
export async function getAdminTimeZone(db: Database): Promise<string> {
  return (await getCity(db)).timeZone;
}
