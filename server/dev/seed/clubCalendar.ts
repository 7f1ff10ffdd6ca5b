import {
  addMinutes,
  createTimeSpan,
  doSpansOverlap,
  MINUTES_PER_DAY,
} from '@padel/core/domain/dates.ts';
import { listGridMinutes } from '@padel/core/domain/openingHours.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { DeskPaymentMethod } from '@padel/core/enums.ts';
import type { Context } from '../../src/context.ts';
import { isAnyOf, toJsonb } from '../../src/database/expressions.ts';
import { createBlock } from '../../src/features/clubCalendar/createBlock.ts';
import { createStaffBooking } from '../../src/features/clubCalendar/createStaffBooking.ts';
import type { CourtSpan } from '../../src/features/clubCalendar/staffQuotes.ts';
import { listReservations } from '../../src/features/reservations/readReservations.ts';
import type { Staff } from '../../src/http/defineRoute.ts';
import type { DemoData } from './demoData.ts';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const SERIES_WEEK_COUNT = 4;
const DURATION_MINUTES = 60;
const NO_SHOW_PROBABILITY = 0.04;

/** Returns today's spans on every court, nearest to `preferredMinute` first, and a test for free time. */
async function readSchedule(
  { db, clock }: Context,
  { referenceClub, today }: DemoData,
  preferredMinute: number,
) {
  const courtIds = referenceClub.courts.map(({ id }) => id).toReversed();
  const resolveMinute = (minute: number) => resolveInstant(today, minute, referenceClub.timeZone);
  const period = {
    startsAt: resolveMinute(-SERIES_WEEK_COUNT * MINUTES_PER_WEEK),
    endsAt: resolveMinute(MINUTES_PER_DAY),
  };
  const reservations = await listReservations(db, courtIds, period, clock.getTime());
  const isFree = (span: CourtSpan) =>
    !reservations.some((row) => row.courtId === span.courtId && doSpansOverlap(row, span));
  const spans = listGridMinutes({ start: 480, end: 1380 })
    .sort((first, second) => Math.abs(first - preferredMinute) - Math.abs(second - preferredMinute))
    .flatMap((minute) =>
      courtIds.map((courtId) => ({
        courtId,
        ...createTimeSpan(resolveMinute(minute), DURATION_MINUTES),
      })),
    );
  return { spans, isFree };
}

/** The last week of the series is today. */
async function seedSeries(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const { spans, isFree } = await readSchedule(context, demo, 1140);
  const listWeeks = ({ courtId, startsAt }: CourtSpan) =>
    Array.from({ length: SERIES_WEEK_COUNT }, (_, weeksAgo) => ({
      courtId,
      ...createTimeSpan(addMinutes(startsAt, -weeksAgo * MINUTES_PER_WEEK), DURATION_MINUTES),
    }));
  const firstWeek = spans
    .map(listWeeks)
    .find((weeks) => weeks.every(isFree))
    ?.at(-1);
  if (!firstWeek) return;
  const clock = { getTime: () => addMinutes(firstWeek.startsAt, -2 * MINUTES_PER_DAY) };
  await createStaffBooking({ ...context, clock }, staff, {
    ...firstWeek,
    durationMinutes: DURATION_MINUTES,
    weekCount: SERIES_WEEK_COUNT,
    customerName: 'Vakho R.',
    customerPhone: '+995555000901',
    note: 'Rents two rackets',
  });
}

async function seedBlock(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const { spans, isFree } = await readSchedule(context, demo, 840);
  const span = spans.find(isFree);
  if (span)
    await createBlock(context, staff, { ...span, courtIds: [span.courtId], reason: 'Net repair' });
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
  const staff = {
    userId: demo.accounts.manager.id,
    isAdmin: false,
    clubRole: 'manager' as const,
    clubId: demo.referenceClub.id,
  };
  await seedSeries(context, demo, staff);
  await seedBlock(context, demo, staff);
  await seedDeskPayments(context, demo, staff);
}
