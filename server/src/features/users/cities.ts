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

/** Returns the city `cityId`, or the first active city if `cityId` is absent. */
export function getCity(db: Database, cityId: string | null | undefined) {
  const query = cityId
    ? selectCities(db).where('id', '=', cityId)
    : selectCities(db).where('isActive', '=', true);
  return query.executeTakeFirstOrThrow(() => createNotFoundError('cityId'));
}
