import type { Database } from '../../database/schema.ts';

export function findAccount(db: Database, telegramId: number) {
  return db
    .selectFrom('users')
    .select(['id', 'phone', 'language', 'isAdmin', 'suspendedAt'])
    .where('telegramId', '=', String(telegramId))
    .executeTakeFirst();
}
