import type { Database } from '../../database/schema.ts';

/** `phone` is E.164. */
export async function findUserIdByPhone(db: Database, phone: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirst();
  return user?.id;
}

export async function hasUserBlock(
  db: Database,
  block: { blockerId: string; blockedId: string },
): Promise<boolean> {
  const row = await db
    .selectFrom('userBlocks')
    .select('blockedId')
    .where((eb) => eb.and(block))
    .executeTakeFirst();
  return row !== undefined;
}
