import {
  addMinutes,
  type CourtSpan,
  createTimeSpan,
  doSpansOverlap,
  MINUTES_PER_DAY,
} from '@padel/core/domain/dates.ts';
import { listGridMinutes } from '@padel/core/domain/openingHours.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { DeskPaymentMethod } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { createCourtBlock } from '../../src/features/clubCalendar/createCourtBlock.ts';
import { createStaffBooking } from '../../src/features/clubCalendar/createStaffBooking.ts';
import { isUnpaid } from '../../src/features/ledger/readLedger.ts';
import { setNoShow } from '../../src/features/orders/cancelOrder.ts';
import { lockOrders } from '../../src/features/orders/orderRows.ts';
import { takePayment } from '../../src/features/orders/payeeActions.ts';
import { listReservations } from '../../src/features/reservations/readReservations.ts';
import type { Staff } from '../../src/http/defineRoute.ts';
import { DEBTOR_PHONE } from './customers.ts';
import type { DemoData } from './demoData.ts';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const SERIES_WEEK_COUNT = 4;
const DURATION_MINUTES = 60;
const NO_SHOW_PROBABILITY = 0.04;
const DEBT_PROBABILITY = 0.005;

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

async function seedCourtBlock(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const { spans, isFree } = await readSchedule(context, demo, 840);
  const span = spans.find(isFree);
  if (span)
    await createCourtBlock(context, staff, {
      ...span,
      courtIds: [span.courtId],
      reason: 'Net repair',
    });
}

function pickPaymentMethod(random: number): DeskPaymentMethod {
  if (random < 0.5) return 'terminal';
  return random < 0.85 ? 'cash' : 'transfer';
}

/** Records each booking that has ended as paid in full, except a few no-shows and debts at the reference club. */
async function seedDeskPayments(
  context: Context,
  { getRandom }: DemoData,
  staff: Staff,
): Promise<void> {
  const actorId = staff.userId;
  await runTransaction(context, async (transaction) => {
    const orders = await lockOrders(
      transaction,
      sql`kind = 'booking' and ${isUnpaid(transaction.now)}
        and customer_id not in (select id from customers where phone = ${DEBTOR_PHONE})`,
    );
    for (const order of orders) {
      const pastTransaction = { ...transaction, now: order.endsAt };
      const isTypical = order.clubId !== staff.clubId || order.bookerId !== null;
      if (!isTypical && getRandom() < NO_SHOW_PROBABILITY)
        await setNoShow(pastTransaction, order, true, actorId);
      else if (isTypical || getRandom() > DEBT_PROBABILITY) {
        const payment = { amountTetri: order.dueTetri, method: pickPaymentMethod(getRandom()) };
        await takePayment(pastTransaction, order, { payee: 'club', actorId }, payment);
      }
    }
  });
}

export async function seedClubCalendar(context: Context, demo: DemoData): Promise<void> {
  const staff = {
    userId: demo.accounts.manager.id,
    isAdmin: false,
    clubRole: 'manager' as const,
    clubId: demo.referenceClub.id,
  };
  await seedSeries(context, demo, staff);
  await seedCourtBlock(context, demo, staff);
  await seedDeskPayments(context, demo, staff);
}
