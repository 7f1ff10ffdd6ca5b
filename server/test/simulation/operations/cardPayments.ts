import { SUCCESS } from '../runSummary.ts';
import { isFuture } from '../time.ts';
import { changeOrder, pickPayableOrder, refreshOrder } from './orders.ts';

/** The bank's callback is lost, sent once, or repeated. */
const CALLBACK_COUNTS = [0, 1, 1, 1, 2, 3];

/** Makes the order's `payment` payable if the client received its URL and the bank's page is open. */
export function storeCheckout({ checkouts, mocks }, { id: orderId, payment, holdExpiresAt }) {
  if (payment?.checkoutUrl && mocks.bank.getOrder(payment.id).status === 'created')
    checkouts.storeItem({ id: payment.id, orderId, holdExpiresAt });
}

function hasExpiredHold(simulation, { holdExpiresAt }) {
  return Boolean(holdExpiresAt) && !isFuture(simulation, holdExpiresAt);
}

export function isHeld(simulation, order) {
  return order.status === 'held' && !hasExpiredHold(simulation, order);
}

async function finalizeCheckout(simulation, checkout, status) {
  const { checkouts, cluster, mocks, random, runSummary } = simulation;
  checkouts.deleteItem(checkout);
  const callbackCount = random.pickItem(CALLBACK_COUNTS);
  if (callbackCount !== 1)
    runSummary.countFault(`bank callback ${callbackCount ? 'repeated' : 'lost'}`);
  const callbackUrl = `${random.pickItem(cluster.listOrigins())}/api/v1/payment-callbacks`;
  const httpStatuses = await mocks.bank
    .finalizeOrder(checkout.id, { status, callbackCount, callbackUrl })
    .catch(() => runSummary.countFault('bank callback lost'));
  if (httpStatuses?.some((httpStatus) => httpStatus !== 200 && httpStatus !== 503))
    runSummary.addFailure(`a payment callback answered ${Math.max(...httpStatuses)}`);
  await refreshOrder(simulation, checkout.orderId);
  return SUCCESS;
}

function openCheckout(simulation, order) {
  return changeOrder(simulation, order, 'customer', {
    routeKey: 'POST /orders/:orderId/payments',
    body: { method: 'card', expectedAmountTetri: order.dueTetri },
    listFacts: () => [],
    onSuccess: (updatedOrder) => storeCheckout(simulation, updatedOrder),
  });
}

export const cardPaymentOperations = {
  payOnTime: {
    weight: 9,
    cases: ['card payment at booking'],
    pickTarget: (simulation) =>
      simulation.checkouts.pickItem((checkout) => !hasExpiredHold(simulation, checkout)),
    executeOperation: (simulation, checkout) => finalizeCheckout(simulation, checkout, 'completed'),
  },
  payLate: {
    weight: 2.5,
    cases: ['card payment that was no longer due'],
    pickTarget: (simulation) =>
      simulation.checkouts.pickItem((checkout) => hasExpiredHold(simulation, checkout)),
    executeOperation: (simulation, checkout) => finalizeCheckout(simulation, checkout, 'completed'),
  },
  declineCard: {
    weight: 1.5,
    pickTarget: ({ checkouts }) => checkouts.pickItem(),
    executeOperation: (simulation, checkout) => finalizeCheckout(simulation, checkout, 'rejected'),
  },
  retryCard: {
    weight: 4,
    cases: ['card payment after a decline'],
    pickTarget: (simulation) =>
      simulation.orders.pickItem(
        (order) => order.payment?.status === 'failed' && isHeld(simulation, order),
      ),
    executeOperation: openCheckout,
  },
  switchToPayingAtClub: {
    weight: 0.8,
    cases: ['hold switched to paying at the club'],
    pickTarget: (simulation) => simulation.orders.pickItem((order) => isHeld(simulation, order)),
    executeOperation: (simulation, order) =>
      changeOrder(simulation, order, 'customer', {
        routeKey: 'POST /orders/:orderId/confirmation',
        listFacts: () => [['orderSubmitted', order.id]],
      }),
  },
  payLaterByCard: {
    weight: 1.5,
    cases: ['card payment after booking', 'card payment for a tournament'],
    pickTarget: (simulation) => pickPayableOrder(simulation, 'customer'),
    executeOperation: openCheckout,
  },
};
