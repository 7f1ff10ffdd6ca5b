import { expect } from 'vitest';
import { test } from './upgradeFixtures.ts';

test('gives a released club a short address, and reports its fees and its payout balance', async ({
  runUpgrade,
}) => {
  const { callClubApi, scenario } = await runUpgrade();
  const { id: clubId, slug } = await callClubApi('GET /clubs/:clubId');
  expect(await scenario.anonymous.callApi('GET /club-slugs/:slug', { params: { slug } })).toEqual({
    clubId,
  });

  const query = { firstDate: '2026-12-01', lastDate: '2027-06-01', limit: 100 };
  const { items } = await callClubApi('GET /clubs/:clubId/orders', { query });
  const { chargesTetri, revenue } = await callClubApi('GET /clubs/:clubId/report', { query });
  const sumAmounts = (amounts) => amounts.reduce((sum, amountTetri) => sum + amountTetri, 0);
  const fees = await scenario.db
    .selectFrom('charges')
    .select('amountTetri')
    .where((eb) => eb.and({ kind: 'cancellation_fee', payee: 'club' }))
    .where(
      'orderId',
      'in',
      items.map(({ id }) => id),
    )
    .execute();
  expect(chargesTetri.fees).toBeGreaterThan(0);
  expect(chargesTetri.fees).toBe(sumAmounts(fees.map(({ amountTetri }) => amountTetri)));
  expect(await callClubApi('GET /clubs/:clubId/statement', { query })).toMatchObject({
    openingTetri: 0,
    balanceTetri: sumAmounts(revenue.map(({ amountsTetri }) => amountsTetri.card)),
  });
});
