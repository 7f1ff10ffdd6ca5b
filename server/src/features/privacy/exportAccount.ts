import type { Download } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { buildPhotoUrl } from '../photos/photoStore.ts';
import {
  selectAccountData,
  selectOrderData,
  selectCoachData,
  selectPlayerData,
} from './exportQueries.ts';
import { getAccount } from './ownRows.ts';

async function getProfile({ db, config }: Context, userId: string) {
  const { photoId, ...profile } = await db
    .selectFrom('users')
    .leftJoin('cities', 'cities.id', 'cityId')
    .select(['users.id', 'displayName', 'phone', 'telegramId', 'photoId', 'language'])
    .select(['names as cityNames', 'mainSport', 'mutedCategories', 'isAdmin', 'createdAt'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...profile, photoUrl: photoId && config.publicUrl + buildPhotoUrl(photoId) };
}

export async function exportAccount(context: Context, userId: string): Promise<Download> {
  const { db, clock } = context;
  const account = await getAccount(db, userId);
  const queries = {
    ...selectOrderData(db, account),
    ...selectPlayerData(db, account),
    ...selectCoachData(db, account),
    ...selectAccountData(db, account),
  };
  const sections: Record<string, unknown> = {
    exportedAt: clock.getTime(),
    profile: await getProfile(context, userId),
  };
  for (const [name, query] of Object.entries(queries)) sections[name] = await query.execute();
  return { content: JSON.stringify(sections, null, 2), fileName: 'my-data.json' };
}
