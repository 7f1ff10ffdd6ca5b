import { addDays } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import type { DemoData } from './demoData.ts';

/** Gives the demo player an alert for tomorrow, 19:00 to 21:00, at the reference club. */
export async function seedSlotAlerts(
  { db, clock }: Context,
  { accounts, referenceClub, today }: DemoData,
): Promise<void> {
  const search = { date: addDays(today, 1), fromMinute: 1140, toMinute: 1260 };
  await db
    .insertInto('slotAlerts')
    .values({
      ...search,
      userId: accounts.player.id,
      cityId: referenceClub.cityId,
      clubId: referenceClub.id,
      sport: 'padel',
      isIndoorOnly: false,
      durationMinutes: search.toMinute - search.fromMinute,
      expiresAt: resolveInstant(search.date, search.fromMinute, referenceClub.timeZone),
      createdAt: clock.getTime(),
    })
    .execute();
}
