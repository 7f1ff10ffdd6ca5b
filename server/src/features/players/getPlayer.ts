import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

/** Returns the public fields of an account that is not deleted, and the time zone of its city. */
export function getPlayer(db: Database, userId: string) {
  return db
    .selectFrom('users')
    .leftJoin('cities', 'cities.id', 'cityId')
    .select(['users.id', 'displayName', 'photoId', 'cityId', 'mainSport'])
    .select(sql<string>`coalesce(time_zone, 'UTC')`.as('timeZone'))
    .where('users.id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('userId'));
}
