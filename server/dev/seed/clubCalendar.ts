import { addDays } from '@padel/core/domain/dates.ts';
import { listGridMinutes } from '@padel/core/domain/openingHours.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { DeskPaymentMethod } from '@padel/core/enums.ts';
import type { Context } from '../../src/context.ts';
import { isAnyOf, toJsonb } from '../../src/database/expressions.ts';
import { createBlock } from '../../src/features/clubCalendar/createBlock.ts';
import { createStaffBooking } from '../../src/features/clubCalendar/createStaffBooking.ts';
import type { Staff } from '../../src/features/clubCalendar/staffLocks.ts';
import { getStaffQuote } from '../../src/features/clubCalendar/staffQuotes.ts';
import type { DemoData } from './demoData.ts';

const SERIES_WEEK_COUNT = 5;
const DURATION_MINUTES = 90;
const NO_SHOW_PROBABILITY = 0.04;

/** Returns the free slot of today at the reference club that starts nearest to `preferredMinute`. */
async function findFreeSlot(
  context: Context,
  { referenceClub, today }: DemoData,
  preferredMinute: number,
) {
  const startMinutes = listGridMinutes({ start: 480, end: 1380 }).sort(
    (first, second) => Math.abs(first - preferredMinute) - Math.abs(second - preferredMinute),
  );
  for (const startMinute of startMinutes) {
    for (const { id: courtId } of referenceClub.courts.toReversed()) {
      const slot = {
        courtId,
        date: today,
        startMinute,
        durationMinutes: DURATION_MINUTES,
        weekCount: 1,
      };
      const [occurrence] = (await getStaffQuote(context, referenceClub.id, slot)).occurrences;
      if (occurrence?.conflict === null)
        return {
          ...slot,
          startsAt: new Date(occurrence.startsAt),
          endsAt: new Date(occurrence.endsAt),
        };
    }
  }
  throw new Error(`referenceClub has no ${DURATION_MINUTES} free minutes on ${today}`);
}

/** The last week of the series is today. */
async function seedSeries(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const { timeZone } = demo.referenceClub;
  const date = addDays(demo.today, -7 * (SERIES_WEEK_COUNT - 1));
  const series = {
    ...(await findFreeSlot(context, demo, 1140)),
    date,
    weekCount: SERIES_WEEK_COUNT,
  };
  const { occurrences } = await getStaffQuote(context, staff.clubId, series);
  const clock = { getTime: () => resolveInstant(addDays(date, -2), 735, timeZone) };
  await createStaffBooking({ ...context, clock }, staff, {
    ...series,
    startsAt: resolveInstant(date, series.startMinute, timeZone),
    skippedDates: occurrences.filter(({ conflict }) => conflict).map((week) => week.date),
    customerName: 'Vakho R.',
    customerPhone: '+995555000901',
    note: 'Rents two rackets',
  });
}

async function seedBlock(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const { courtId, startsAt, endsAt } = await findFreeSlot(context, demo, 840);
  await createBlock(context, staff, {
    courtIds: [courtId],
    startsAt,
    endsAt,
    reason: 'Net repair',
  });
}

function pickPaymentMethod(random: number): DeskPaymentMethod {
  if (random < 0.5) return 'terminal';
  return random < 0.85 ? 'cash' : 'transfer';
}

/** Marks each staff booking that has ended as paid in full or as a no-show. */
async function seedDeskPayments(
  { db, clock }: Context,
  { getRandom }: DemoData,
  staff: Staff,
): Promise<void> {
  const bookings = await db
    .selectFrom('bookings')
    .select(['id as bookingId', 'priceTetri as amountTetri', 'endsAt as createdAt'])
    .where((eb) => eb.and({ clubId: staff.clubId, source: 'staff', status: 'confirmed' }))
    .where('endsAt', '<=', clock.getTime())
    .orderBy('startsAt')
    .execute();
  const { missed = [], paid = [] } = Object.groupBy(bookings, () =>
    getRandom() < NO_SHOW_PROBABILITY ? 'missed' : 'paid',
  );
  const payments = paid.map((booking) => ({ ...booking, method: pickPaymentMethod(getRandom()) }));
  const changes = payments.map(({ bookingId, createdAt, ...params }) => ({
    bookingId,
    createdAt,
    actorId: staff.userId,
    action: 'paid' as const,
    params: toJsonb(params),
  }));
  const updateBookings = (rows: typeof bookings) =>
    db.updateTable('bookings').where(
      isAnyOf(
        'id',
        rows.map(({ bookingId }) => bookingId),
      ),
    );

  await db.insertInto('deskPayments').values(payments).execute();
  await db.insertInto('bookingChanges').values(changes).execute();
  await updateBookings(paid)
    .set((eb) => ({ deskPaidTetri: eb.ref('priceTetri') }))
    .execute();
  await updateBookings(missed).set({ isNoShow: true }).execute();
}

export async function seedClubCalendar(context: Context, demo: DemoData): Promise<void> {
  const staff = { userId: demo.accounts.manager.id, isAdmin: false, clubId: demo.referenceClub.id };
  await seedSeries(context, demo, staff);
  await seedBlock(context, demo, staff);
  await seedDeskPayments(context, demo, staff);
}
