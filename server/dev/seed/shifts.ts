import { addDays } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { DeskPaymentMethod } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { isUnpaid } from '../../src/features/ledger/readLedger.ts';
import { setNoShow } from '../../src/features/orders/cancelOrder.ts';
import { lockOrders } from '../../src/features/orders/orderRows.ts';
import { takePayment } from '../../src/features/orders/payeeActions.ts';
import { closeShift } from '../../src/features/shifts/closeShift.ts';
import { getCurrentShift } from '../../src/features/shifts/readShifts.ts';
import type { Staff } from '../../src/http/defineRoute.ts';
import { backdateContext } from './backdateContext.ts';
import { DEBTOR_PHONE } from './customers.ts';
import { type DemoData, getDemoStaff } from './demoData.ts';

const NO_SHOW_PROBABILITY = 0.04;
const DEBT_PROBABILITY = 0.005;
const REMAINING_CASH_TETRI = 20_000;

const CLOSINGS = [
  { dayOffset: -2, minute: 1080, role: 'receptionist', differenceTetri: 0, note: '' },
  { dayOffset: -2, minute: 1435, role: 'manager', differenceTetri: 0, note: '' },
  { dayOffset: -1, minute: 1080, role: 'manager', differenceTetri: 0, note: '' },
  {
    dayOffset: -1,
    minute: 1435,
    role: 'receptionist',
    differenceTetri: -500,
    note: '5 ₾ short, probably wrong change. A net needs repair.',
  },
] as const;

function pickPaymentMethod(random: number): DeskPaymentMethod {
  if (random < 0.5) return 'terminal';
  return random < 0.85 ? 'cash' : 'transfer';
}

/** Records each booking that has ended after `endsAfter` as paid in full, except a few no-shows and debts at the reference club. */
async function seedDeskPayments(
  context: Context,
  { getRandom }: DemoData,
  staff: Staff,
  endsAfter: Date,
): Promise<void> {
  const actorId = staff.userId;
  await runTransaction(context, async (transaction) => {
    const orders = await lockOrders(
      transaction,
      sql`kind = 'booking' and ${isUnpaid(transaction.now)} and ends_at > ${endsAfter}
        and customer_id not in (select id from customers where phone = ${DEBTOR_PHONE})`,
    );
    orders.sort((first, second) => first.endsAt.getTime() - second.endsAt.getTime());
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

/** Collects what is due for past bookings. A shift is a range of ids, so payments and closings alternate. */
export async function seedShifts(context: Context, demo: DemoData): Promise<void> {
  const { id: clubId, timeZone } = demo.referenceClub;
  let openedAt = new Date(0);
  for (const { dayOffset, minute, role, differenceTetri, note } of CLOSINGS) {
    const closedAt = resolveInstant(addDays(demo.today, dayOffset), minute, timeZone);
    const pastContext = backdateContext(context, closedAt);
    await seedDeskPayments(pastContext, demo, getDemoStaff(demo, role), openedAt);
    const shift = await getCurrentShift(pastContext, clubId, { lineType: 'transfers', limit: 1 });
    const openingCashTetri = REMAINING_CASH_TETRI - shift.openingCashTetri;
    await closeShift(pastContext, getDemoStaff(demo, role), {
      openingCashTetri,
      countedCashTetri: openingCashTetri + shift.expectedCashTetri + differenceTetri,
      remainingCashTetri: REMAINING_CASH_TETRI,
      note,
    });
    openedAt = closedAt;
  }
  await seedDeskPayments(context, demo, getDemoStaff(demo, 'receptionist'), openedAt);
}
