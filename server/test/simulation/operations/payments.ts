import { SUCCESS } from '../report.ts';
import { isFuture } from '../time.ts';

/** The bank's callback is lost, sent once, or repeated. */
const CALLBACK_COUNTS = [0, 1, 1, 1, 2, 3];

/** Makes `payment` payable if the client received its checkout URL. */
export function storeCheckout({ checkouts }, payment, expiresAt, onPaid) {
  if (payment?.checkoutUrl) checkouts.storeItem({ id: payment.id, expiresAt, onPaid });
}

async function settleCheckout({ checkouts, cluster, mocks, random, report }, checkout, status) {
  checkouts.deleteItem(checkout);
  const callbackCount = random.pickItem(CALLBACK_COUNTS);
  if (callbackCount !== 1)
    report.countEvent(`bank callback ${callbackCount ? 'repeated' : 'lost'}`);
  const callbackUrl = `${random.pickItem(cluster.listOrigins())}/api/v1/payment-callbacks`;
  const httpStatuses = await mocks.bank
    .settleOrder(checkout.id, { status, callbackCount, callbackUrl })
    .catch(() => report.countEvent('bank callback lost'));
  if (httpStatuses?.some((httpStatus) => httpStatus !== 200 && httpStatus !== 503))
    report.addFailure(`a payment callback answered ${Math.max(...httpStatuses)}`);
  if (status === 'completed') checkout.onPaid();
  return SUCCESS;
}

export const paymentOperations = {
  payOnTime: {
    weight: 7,
    pickTarget: (simulation) =>
      simulation.checkouts.pickItem(({ expiresAt }) => isFuture(simulation, expiresAt)),
    execute: (simulation, checkout) => settleCheckout(simulation, checkout, 'completed'),
  },
  payLate: {
    weight: 2.5,
    pickTarget: (simulation) =>
      simulation.checkouts.pickItem(({ expiresAt }) => !isFuture(simulation, expiresAt)),
    execute: (simulation, checkout) => settleCheckout(simulation, checkout, 'completed'),
  },
  failPayment: {
    weight: 0.7,
    pickTarget: ({ checkouts }) => checkouts.pickItem(),
    execute: (simulation, checkout) => settleCheckout(simulation, checkout, 'rejected'),
  },
};
