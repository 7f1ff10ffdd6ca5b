import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../requests.ts';
import { listBookingFacts, pickSlot } from './bookings.ts';
import { isHeld } from './cardPayments.ts';
import { changeOrder, readOrder, storeOrder } from './orders.ts';
import { pickCreditPurchase } from './sales.ts';

const buildPaymentFact = (orderId, amountTetri) => [
  'transfer',
  `${orderId} payment club credit`,
  amountTetri,
];

function pickBuyerOrder(simulation) {
  const purchase = pickCreditPurchase(simulation);
  return (
    purchase &&
    simulation.orders.pickItem(
      ({ customerId, customer, status, creditPayableTetri }) =>
        customerId === purchase.customerId &&
        customer &&
        status !== 'held' &&
        creditPayableTetri > 0,
    )
  );
}

export function setCredit(simulation, order, { customerId, creditTetri }) {
  return changeOrder(simulation, order, 'club', {
    routeKey: 'PUT /clubs/:clubId/customers/:customerId/credit',
    params: { customerId },
    body: { creditTetri, reason: 'Recount' },
    listFacts: () => [],
  });
}

function payFromCredit(simulation, order, amountTetri = order.creditPayableTetri) {
  return changeOrder(simulation, order, 'customer', {
    routeKey: 'POST /orders/:orderId/payments',
    body: { method: 'credit', expectedAmountTetri: amountTetri },
    listFacts: () => [buildPaymentFact(order.id, amountTetri)],
  });
}

export const creditOperations = {
  bookFromCredit: {
    weight: 1.5,
    cases: ['credit return by the club'],
    pickTarget: pickCreditPurchase,
    executeOperation: (simulation, { clubId, customer: actor }) => {
      const slot = pickSlot(simulation, simulation.clubs.getItem(clubId));
      const paidTetri = (HOURLY_RATE_TETRI * slot.durationMinutes) / 60;
      return sendWrite(simulation, {
        actor,
        routeKey: 'POST /bookings',
        body: { ...slot, paymentMethod: 'credit', expectedPriceTetri: paidTetri },
        listFacts: ({ id }) => listBookingFacts(id, actor, slot),
        onSuccess: (booking) =>
          storeOrder(simulation, {
            ...booking,
            kind: 'booking',
            clubId,
            paidTetri,
            customer: actor,
          }),
      });
    },
  },
  payFromCredit: { weight: 1, pickTarget: pickBuyerOrder, executeOperation: payFromCredit },
  payHoldFromCredit: {
    weight: 0.3,
    cases: ['hold paid from credit'],
    pickTarget: (simulation) =>
      simulation.orders.pickItem((order) => order.kind === 'booking' && isHeld(simulation, order)),
    executeOperation: async (simulation, order) => {
      const { customerId, priceTetri } = await readOrder(simulation, order.id);
      await setCredit(simulation, order, { customerId, creditTetri: priceTetri });
      return payFromCredit(simulation, order, priceTetri);
    },
  },
  takeCreditAtDesk: {
    weight: 1.2,
    cases: ['credit payment to the club, in part'],
    pickTarget: pickBuyerOrder,
    executeOperation: (simulation, order) => {
      const amountTetri = simulation.random.pickAmount(order.creditPayableTetri);
      return changeOrder(simulation, order, 'club', {
        routeKey: 'POST /clubs/:clubId/orders/:orderId/desk-payments',
        body: { amountTetri, method: 'credit' },
        listFacts: () => [buildPaymentFact(order.id, amountTetri)],
      });
    },
  },
  correctCredit: {
    weight: 0.3,
    cases: ['credit entry of kind correction'],
    pickTarget: pickCreditPurchase,
    executeOperation: (simulation, purchase) =>
      setCredit(simulation, purchase, {
        customerId: purchase.customerId,
        creditTetri: simulation.random.pickInteger(0, 15_000),
      }),
  },
};
