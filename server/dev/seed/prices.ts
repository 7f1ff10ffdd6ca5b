import { addDays } from '@padel/core/domain/dates.ts';
import type { Context } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { setPrices } from '../../src/features/clubSettings/prices.ts';
import { linkCustomerAccount } from '../../src/features/customers/findOrCreateCustomer.ts';
import type { DemoData } from './demoData.ts';

const CLUB_NAME = 'Depot Padel';

/** Gives one club a temporary morning price, gap avoidance, and a discount for the demo player. */
export async function seedPrices(context: Context, demo: DemoData): Promise<void> {
  const club = demo.busyClubs.find(({ name }) => name === CLUB_NAME);
  if (!club) throw new Error(`busyClubs must include ${CLUB_NAME}`);
  await runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await setPrices(transaction, club, {
      courtIds: club.courts.map(({ id }) => id),
      weekdayIndexes: [0, 1, 2, 3, 4],
      start: 600,
      end: 780,
      hourlyRateTetri: 3000,
      effectiveDate: addDays(demo.today, 3),
      lastDate: addDays(demo.today, 16),
    });
    await db.updateTable('clubs').set({ avoidsGaps: true }).where('id', '=', club.id).execute();
    const { id: customerId } = await linkCustomerAccount(
      transaction,
      { clubId: club.id },
      demo.accounts.player.id,
    );
    await db
      .updateTable('customers')
      .set({ discountPercent: 10 })
      .where('id', '=', customerId)
      .execute();
  });
}
