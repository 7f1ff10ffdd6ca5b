import { createFrontDesk } from './frontDesk.ts';
import { buildAmount } from './orders.ts';
import { TODAY } from './slots.ts';

/** Creates a front desk whose player has a linked record, and has bought `creditTetri` in cash. */
export async function createCreditCustomer(scenario, creditTetri = 10_000, clubOptions?) {
  const frontDesk = await createFrontDesk(scenario, clubOptions);
  const { club, desk, player } = frontDesk;
  const customerId = await scenario.linkCustomer(club, player);
  const purchase = await desk.sellCredit(customerId, buildAmount(creditTetri));
  const getCredit = async (id = customerId) => (await desk.getCustomer(id)).creditTetri;
  return { ...frontDesk, customerId, purchase, getCredit };
}

/** Resolves to the order or the problem document. */
export async function payFromCredit(player, orderId, expectedAmountTetri, headers?) {
  const input = { params: { orderId }, body: { method: 'credit', expectedAmountTetri }, headers };
  return (await player.sendRequest('POST /orders/:orderId/payments', input)).body;
}

export async function getRevenue(desk, date = TODAY) {
  const query = { firstDate: date, lastDate: date };
  return (await desk.sendClubRequest('GET /clubs/:clubId/report', { query })).revenue[0];
}

export const buildSale = (productId, quantity = 1, overrides?) => ({
  items: [{ productId, quantity }],
  expectedAmountTetri: 1000 * quantity,
  method: 'cash',
  ...overrides,
});
