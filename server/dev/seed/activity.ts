import { addDays, addMinutes, createTimeSpan, doSpansOverlap } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { createStaffBooking } from '../../src/features/clubCalendar/createStaffBooking.ts';
import { cancelClubBooking } from '../../src/features/clubCalendar/staffCancellations.ts';
import { updateClubBooking } from '../../src/features/clubCalendar/updateClubBooking.ts';
import { listReservations } from '../../src/features/reservations/readReservations.ts';
import { backdateContext } from './backdateContext.ts';
import { getRegularContact } from './bookings.ts';
import { type DemoData, getDemoStaff } from './demoData.ts';

const HOUR_COUNT = 12;

/** Returns tomorrow's free hours on the last two courts, which the demo coach's lessons take last. */
async function listFreeSlots({ db, clock }: Context, { referenceClub: club, today }: DemoData) {
  const courtIds = club.courts.slice(-2).map(({ id }) => id);
  const firstStart = resolveInstant(addDays(today, 1), 540, club.timeZone);
  const daySpan = createTimeSpan(firstStart, HOUR_COUNT * 60);
  const reservations = await listReservations(db, courtIds, daySpan, clock.getTime());
  return Array.from({ length: HOUR_COUNT }, (_, index) => addMinutes(firstStart, index * 60))
    .flatMap((startsAt) =>
      courtIds.map((courtId) => ({ courtId, ...createTimeSpan(startsAt, 60) })),
    )
    .filter(
      (slot) =>
        !reservations.some((row) => row.courtId === slot.courtId && doSpansOverlap(row, slot)),
    );
}

/** In the last two hours, the receptionist has booked, moved and cancelled. One of tomorrow's hours stays booked. */
export async function seedActivity(context: Context, demo: DemoData): Promise<void> {
  const staff = getDemoStaff(demo, 'receptionist');
  const [firstSlot, secondSlot] = await listFreeSlots(context, demo);
  if (!firstSlot || !secondSlot) return;
  const now = context.clock.getTime();
  const backdateByMinutes = (minutesAgo: number) =>
    backdateContext(context, addMinutes(now, -minutesAgo));
  const bookFirstSlot = (minutesAgo: number, customerIndex: number) =>
    createStaffBooking(backdateByMinutes(minutesAgo), staff, {
      ...firstSlot,
      customerName: getRegularContact(customerIndex).customerName ?? undefined,
      customerPhone: getRegularContact(customerIndex).customerPhone,
      durationMinutes: 60,
      weekCount: 1,
    });

  const { id: cancelledId } = await bookFirstSlot(115, 3);
  await cancelClubBooking(backdateByMinutes(70), staff, cancelledId, {
    scope: 'single',
    isCustomerRequest: true,
  });
  const { id: movedId } = await bookFirstSlot(45, 5);
  await updateClubBooking(backdateByMinutes(10), staff, movedId, secondSlot);
}
