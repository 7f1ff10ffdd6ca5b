import { addDays } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { createStaffBooking } from '../../src/features/clubCalendar/createStaffBooking.ts';
import { backdateContext } from './backdateContext.ts';
import { type DemoData, getDemoStaff } from './demoData.ts';

/** Nobody records a payment for this customer's past bookings. */
export const DEBTOR_PHONE = '+995555000911';

/** Fictional people, in three scripts. One has not been seen for 30 days. */
const CUSTOMERS = [
  { customerName: 'Хатия Мчедлишвили', customerPhone: DEBTOR_PHONE, dayOffsets: [-9, -2, 1] },
  { customerName: 'ცოტნე გელაშვილი', customerPhone: '+995555000912', dayOffsets: [-15, -8, -1] },
  { customerName: 'Олександра Шевченко', customerPhone: '+995555000913', dayOffsets: [-34] },
  { customerName: 'Jaba Tsiklauri', customerPhone: '+995555000914', dayOffsets: [-11, -4] },
];

/** Books the reference club's first hour on its last court, before `seedOccupancy` can take it. */
export async function seedCustomers(context: Context, demo: DemoData): Promise<void> {
  const { referenceClub: club, today } = demo;
  const staff = getDemoStaff(demo, 'receptionist');
  const courtId = club.courts.at(-1)?.id;
  if (!courtId) throw new Error('referenceClub must have a court');
  const resolveStart = (dayOffset: number) =>
    resolveInstant(addDays(today, dayOffset), 480, club.timeZone);
  for (const { dayOffsets, ...contact } of CUSTOMERS) {
    for (const dayOffset of dayOffsets) {
      const pastContext = backdateContext(context, resolveStart(dayOffset - 3));
      const slot = {
        courtId,
        startsAt: resolveStart(dayOffset),
        durationMinutes: 60,
        weekCount: 1,
      };
      await createStaffBooking(pastContext, staff, { ...contact, ...slot });
    }
  }
}
