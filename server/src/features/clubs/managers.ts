import type { Database } from '../../database/schema.ts';

export async function listManagerIds(db: Database, clubId: string): Promise<string[]> {
  const managers = await db
    .selectFrom('clubManagers')
    .select('userId')
    .where('clubId', '=', clubId)
    .execute();
  return managers.map(({ userId }) => userId);
}

export async function isClubManager(
  db: Database,
  clubId: string,
  userId: string,
): Promise<boolean> {
  return (await listManagerIds(db, clubId)).includes(userId);
}
