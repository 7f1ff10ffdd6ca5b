import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { createRandomGenerator } from '@padel/core/domain/random.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { insertManager } from '../fixtures.ts';
import { seedAccounts } from './accounts.ts';
import { seedOccupancy, seedPlayerBookings } from './bookings.ts';
import { seedClubs } from './clubs.ts';
import type { DemoData } from './demoData.ts';

const ACCOUNT_AGE_DAYS = 120;

export async function seedDemoData(context: Context): Promise<DemoData> {
  const now = context.clock.getTime();
  const pastContext = {
    ...context,
    clock: { getTime: () => addMinutes(now, -ACCOUNT_AGE_DAYS * MINUTES_PER_DAY) },
  };
  const people = await seedAccounts(pastContext);
  const clubs = await seedClubs(pastContext);
  await insertManager(pastContext, clubs.referenceClub.id, people.accounts.manager.id);
  const demo = {
    ...people,
    ...clubs,
    today: getLocalDate(now, clubs.referenceClub.timeZone),
    getRandom: createRandomGenerator(1),
  };

  await seedPlayerBookings(context, demo);
  // Runs last: it fills the time that the other seeds left free.
  await seedOccupancy(context, demo);
  return demo;
}
