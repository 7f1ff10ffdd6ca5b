import type { Me } from '@padel/core/contract/profiles.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/schema.ts';
import { RATING_COLUMNS } from '../ratings/ratingStore.ts';

export function getMe(db: Database, userId: string): Promise<Me> {
  return db
    .selectFrom('users')
    .select([
      'id',
      'displayName',
      'phone',
      'photoId',
      'language',
      'cityId',
      'mainSport',
      'isAdmin',
      'mutedCategories',
    ])
    .select((eb) => [
      eb('telegramId', 'is not', null).$castTo<boolean>().as('hasTelegram'),
      jsonArrayFrom(
        eb
          .selectFrom('ratings')
          .select(RATING_COLUMNS)
          .whereRef('userId', '=', 'users.id')
          .orderBy('sport'),
      ).as('ratings'),
      jsonArrayFrom(
        eb
          .selectFrom('clubStaff')
          .innerJoin('clubs', 'clubs.id', 'clubId')
          .select(['clubs.id', 'name', 'address', 'role'])
          .whereRef('userId', '=', 'users.id')
          .orderBy('name'),
      ).as('managedClubs'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
