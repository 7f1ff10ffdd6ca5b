import type { RouteQuery } from '@padel/core/contract/types.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { getCity } from '../users/cities.ts';
import { renderNotification } from './renderNotification.ts';

export async function listNotifications(
  db: Database,
  user: SessionUser,
  query: RouteQuery<'GET /notifications'>,
) {
  const { timeZone } = await getCity(db, user.cityId);
  const { items, nextCursor } = await selectPage(
    db
      .selectFrom('notifications')
      .leftJoin('users as actor', 'actor.id', 'notifications.actorId')
      .select([
        'notifications.id',
        'type',
        'params',
        'path',
        'isRead',
        'notifications.createdAt',
        'actor.displayName as actorName',
      ])
      .where('userId', '=', user.id)
      .orderBy('notifications.id', 'desc'),
    query,
  );
  return {
    items: items.map((row) => ({
      ...row,
      ...renderNotification(row, query.language ?? user.language),
      createdAt: formatTimestamp(row.createdAt, timeZone),
    })),
    nextCursor,
  };
}

export function countUnreadNotifications(db: Database, userId: string) {
  return db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where((eb) => eb.not('isRead'))
    .executeTakeFirstOrThrow();
}

export async function markNotificationsRead(
  db: Database,
  userId: string,
  lastReadId: number,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('id', '<=', lastReadId)
    .where((eb) => eb.not('isRead'))
    .execute();
}
