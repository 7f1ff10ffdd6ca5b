import { randomUUID } from 'node:crypto';
import type { Product } from '@padel/core/contract/products.ts';
import { buildProductCharge } from '@padel/core/domain/billing/products.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { sellCredit } from '../../src/features/credit/sellCredit.ts';
import {
  findOrCreateCustomer,
  linkCustomerAccount,
} from '../../src/features/customers/findOrCreateCustomer.ts';
import { isUnpaid } from '../../src/features/ledger/readLedger.ts';
import { addCharges } from '../../src/features/ledger/writeLedger.ts';
import { lockOrders } from '../../src/features/orders/orderRows.ts';
import { takePayment } from '../../src/features/orders/payeeActions.ts';
import { sellProducts } from '../../src/features/products/sellProducts.ts';
import type { Staff } from '../../src/http/defineRoute.ts';
import { backdateContext } from './backdateContext.ts';
import { getRegularContact } from './bookings.ts';
import { type DemoData, getDemoStaff } from './demoData.ts';

const SMALL_PACKAGE = { amountTetri: 20_000, bonusTetri: 2000 };
const LARGE_PACKAGE = { amountTetri: 50_000, bonusTetri: 10_000 };

/** `index` is into `PLAYER_NAMES`. */
const CREDIT_BUYERS = [
  { index: 11, dayOffset: -3 },
  { index: 1, dayOffset: -9 },
  { index: 9, dayOffset: -16 },
];
const CREDIT_PAYMENTS_PER_BUYER = 3;
const BOOKINGS_PER_RENTAL = 6;
const SALE_DAY_COUNT = 7;
/** The day before the first shift of `seedShifts`. */
const LAST_SALE_DAY_OFFSET = -3;

function backdateToNoon(
  context: Context,
  { today, referenceClub }: DemoData,
  dayOffset: number,
): Context {
  const noon = resolveInstant(addDays(today, dayOffset), 720, referenceClub.timeZone);
  return backdateContext(context, noon);
}

function seedRentals(
  context: Context,
  demo: DemoData,
  staff: Staff,
  racket: Omit<Product, 'isListed'>,
) {
  const firstStart = backdateToNoon(context, demo, -SALE_DAY_COUNT).clock.getTime();
  return runTransaction(context, async (transaction) => {
    const bookings = await lockOrders(
      transaction,
      sql`club_id = ${staff.clubId} and kind = 'booking' and booker_id is null and starts_at > ${firstStart} and ${isUnpaid(transaction.now)}`,
    );
    const charges = [buildProductCharge({ ...racket, quantity: 2 })];
    for (const booking of bookings.filter((_, index) => index % BOOKINGS_PER_RENTAL === 0))
      await addCharges({ ...transaction, now: booking.startsAt }, booking, charges, staff.userId);
  });
}

/** Three regulars buy a package, and pay for their next games from it. */
async function seedRegularsCredit(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const actor = { payee: 'club', actorId: staff.userId } as const;
  for (const { index, dayOffset } of CREDIT_BUYERS) {
    const pastContext = backdateToNoon(context, demo, dayOffset);
    const { id: customerId } = await runTransaction(pastContext, (transaction) =>
      findOrCreateCustomer(transaction, { clubId: staff.clubId }, getRegularContact(index)),
    );
    await sellCredit(pastContext, staff, { ...LARGE_PACKAGE, customerId, method: 'terminal' });
    await runTransaction(context, async (transaction) => {
      const bookings = await lockOrders(
        transaction,
        sql`customer_id = ${customerId} and starts_at > ${pastContext.clock.getTime()} and ${isUnpaid(transaction.now)}`,
      );
      for (const booking of bookings.slice(0, CREDIT_PAYMENTS_PER_BUYER)) {
        const payment = { amountTetri: booking.dueTetri, method: 'credit' } as const;
        await takePayment({ ...transaction, now: booking.endsAt }, booking, actor, payment);
      }
    });
  }
}

/** Gives the reference club products and credit. It precedes `seedShifts`, which collects what is still due. */
export async function seedSales(context: Context, demo: DemoData): Promise<void> {
  const { db } = context;
  const {
    referenceClub: { id: clubId },
    accounts,
  } = demo;
  const staff = getDemoStaff(demo, 'manager');
  const buildRow = <Fields>(fields: Fields) => ({ ...fields, id: randomUUID(), clubId });
  const racket = buildRow({ name: 'Racket rental', priceTetri: 1000 });
  const balls = buildRow({ name: 'Balls', priceTetri: 1500 });
  const water = buildRow({ name: 'Water', priceTetri: 300 });
  await db.insertInto('products').values([racket, balls, water]).execute();
  await db
    .insertInto('creditPackages')
    .values([SMALL_PACKAGE, LARGE_PACKAGE].map(buildRow))
    .execute();

  await seedRentals(context, demo, staff, racket);
  await seedRegularsCredit(context, demo, staff);
  for (let dayOffset = -SALE_DAY_COUNT; dayOffset <= LAST_SALE_DAY_OFFSET; dayOffset += 1) {
    const { id: productId, priceTetri } = dayOffset % 3 === 0 ? balls : water;
    const quantity = 1 - (dayOffset % 4);
    await sellProducts(backdateToNoon(context, demo, dayOffset), staff, {
      items: [{ productId, quantity }],
      expectedAmountTetri: priceTetri * quantity,
      method: 'cash',
    });
  }
  const { id: customerId } = await runTransaction(context, (transaction) =>
    linkCustomerAccount(transaction, { clubId }, accounts.player.id),
  );
  await sellCredit(backdateToNoon(context, demo, LAST_SALE_DAY_OFFSET), staff, {
    ...SMALL_PACKAGE,
    customerId,
    method: 'cash',
  });
}
