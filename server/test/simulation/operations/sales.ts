import { CREDIT_PACKAGE, PRODUCT_PRICE_TETRI } from '../population.ts';
import { sendWrite } from '../requests.ts';
import { isConfirmedBooking } from './bookings.ts';
import { changeOrder, pickManager, pickOrder, storeOrder } from './orders.ts';
import { DESK_METHODS } from './payeeActions.ts';

/** Spending aims at the latest purchases, so that requests collide on a balance that still exists. */
const RECENT_PURCHASE_COUNT = 4;

export function pickCreditPurchase({ orders, random }) {
  const purchases = orders.listItems(
    ({ kind, status }) => kind === 'credit_purchase' && status !== 'cancelled',
  );
  return random.pickItem(purchases.slice(-RECENT_PURCHASE_COUNT));
}

/** Sells to the customer of an earlier order. */
function sendSale(simulation, { clubId, customerId, customer }, routeKey, body) {
  const actor = pickManager(simulation, clubId);
  return sendWrite(simulation, {
    actor,
    routeKey,
    params: { clubId, customerId },
    body,
    listFacts: ({ id }) => [
      ['sale', id, actor.id],
      [
        'transfer',
        `${id} payment club ${body.method}`,
        body.amountTetri ?? body.expectedAmountTetri,
      ],
    ],
    onSuccess: (sale) => storeOrder(simulation, { ...sale, customer }),
  });
}

const defineSaleCancellation = (kind, cases?) => ({
  weight: 0.3,
  cases,
  pickTarget: ({ orders }) =>
    orders.pickItem((order) => order.kind === kind && order.status !== 'cancelled'),
  executeOperation: (simulation, order) =>
    changeOrder(simulation, order, 'club', {
      routeKey: 'POST /clubs/:clubId/sales/:orderId/cancellation',
      listFacts: () => [['orderCancelled', order.id]],
    }),
});

export const saleOperations = {
  sellCredit: {
    weight: 1.5,
    cases: ['credit entry of kind purchase', 'credit entry of kind bonus'],
    pickTarget: ({ orders }) =>
      orders.pickItem(
        ({ customerId, customer, dueTetri }) => customerId && customer && dueTetri > 0,
      ),
    executeOperation: (simulation, order) => {
      const { random } = simulation;
      return sendSale(
        simulation,
        order,
        'POST /clubs/:clubId/customers/:customerId/credit-purchases',
        {
          ...(random.pickBoolean() ? CREDIT_PACKAGE : { amountTetri: random.pickAmount(20_000) }),
          method: random.pickItem(DESK_METHODS),
        },
      );
    },
  },
  sellProducts: {
    weight: 0.8,
    pickTarget: pickCreditPurchase,
    executeOperation: (simulation, purchase) => {
      const { clubs, random } = simulation;
      const { clubId, customerId } = purchase;
      const quantity = random.pickInteger(1, 6);
      return sendSale(simulation, purchase, 'POST /clubs/:clubId/sales', {
        items: [{ productId: clubs.getItem(clubId).productId, quantity }],
        expectedAmountTetri: PRODUCT_PRICE_TETRI * quantity,
        ...(random.pickBoolean(0.7) ? { customerId, method: 'credit' } : { method: 'cash' }),
      });
    },
  },
  cancelSale: defineSaleCancellation('sale'),
  cancelCreditPurchase: defineSaleCancellation('credit_purchase', [
    'credit entry of kind cancelled_purchase',
  ]),
  setProductQuantity: {
    weight: 1.2,
    cases: ['product for the club', 'product for the club, taken off'],
    pickTarget: (simulation) => pickOrder(simulation, isConfirmedBooking),
    executeOperation: (simulation, order) => {
      const quantity = simulation.random.pickInteger(0, 3);
      return changeOrder(simulation, order, 'club', {
        routeKey: 'PUT /clubs/:clubId/orders/:orderId/products/:productId',
        params: { productId: simulation.clubs.getItem(order.clubId).productId },
        body: { quantity },
        listFacts: () => [['productQuantity', order.id, quantity]],
      });
    },
  },
};
