import { CLUB_ROLES } from '@padel/core/domain/clubRoles.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { createRandomGenerator } from '@padel/core/domain/random.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { insertStaffMember } from '../fixtures.ts';
import { seedAccounts } from './accounts.ts';
import { seedActivity } from './activity.ts';
import { backdateContext } from './backdateContext.ts';
import { seedLinkRequest, seedOccupancy, seedPlayerBookings } from './bookings.ts';
import { seedClubCalendar } from './clubCalendar.ts';
import { seedClubs } from './clubs.ts';
import { seedClubSettings } from './clubSettings.ts';
import { seedCoaches } from './coaches.ts';
import { seedCustomers } from './customers.ts';
import type { DemoData } from './demoData.ts';
import { seedMatches } from './matches.ts';
import { seedModeration } from './moderation.ts';
import { seedPrices } from './prices.ts';
import { seedSales } from './sales.ts';
import { seedShifts } from './shifts.ts';
import { seedSlotAlerts } from './slotAlerts.ts';
import { seedTournaments } from './tournaments.ts';

const ACCOUNT_AGE_DAYS = 120;

export async function seedDemoData(context: Context): Promise<DemoData> {
  const now = context.clock.getTime();
  const pastContext = backdateContext(
    context,
    addMinutes(now, -ACCOUNT_AGE_DAYS * MINUTES_PER_DAY),
  );
  const accounts = await seedAccounts(pastContext);
  const clubs = await seedClubs(pastContext);
  for (const role of CLUB_ROLES)
    await insertStaffMember(pastContext, clubs.referenceClub.id, accounts.accounts[role].id, role);
  const demo = {
    ...accounts,
    ...clubs,
    today: getLocalDate(now, clubs.referenceClub.timeZone),
    getRandom: createRandomGenerator(1),
  };

  await seedPlayerBookings(context, demo);
  await seedCustomers(context, demo);
  await seedCoaches(context, demo);
  await seedMatches(context, demo);
  await seedTournaments(context, demo);
  await seedClubSettings(context, demo);
  await seedSlotAlerts(context, demo);
  await seedModeration(context, demo);
  await seedLinkRequest(context, demo);
  await seedPrices(context, demo);
  // Fills the time that the seeds above left free.
  await seedOccupancy(context, demo);
  await seedSales(context, demo);
  await seedClubCalendar(context, demo);
  await seedShifts(context, demo);
  await seedActivity(context, demo);
  return demo;
}
