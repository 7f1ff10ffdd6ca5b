import type { SlotAlert } from '@padel/core/contract/slotAlerts.ts';
import type { Context } from '../../context.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { SEARCH_COLUMNS } from './findMatchingSlot.ts';

export function selectActiveAlerts(db: Database, userId: string, now: Date) {
  return db.selectFrom('slotAlerts').where('userId', '=', userId).where('expiresAt', '>', now);
}

export function listSlotAlerts(
  { db, clock }: Context,
  userId: string,
  page: PageRequest,
): Promise<Page<SlotAlert>> {
  const alerts = selectActiveAlerts(db, userId, clock.getTime())
    .leftJoin('clubs', 'clubs.id', 'slotAlerts.clubId')
    .select(['slotAlerts.id', 'clubs.name as clubName', ...SEARCH_COLUMNS])
    .orderBy('date')
    .orderBy('fromMinute')
    .orderBy('slotAlerts.id');
  return selectPage(alerts, page);
}

export async function deleteSlotAlert(db: Database, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('slotAlerts')
    .where((eb) => eb.and({ id, userId }))
    .execute();
}

export async function deleteExpiredAlerts({ db }: Context, now: Date): Promise<void> {
  await db.deleteFrom('slotAlerts').where('expiresAt', '<=', now).execute();
}
