import { sendRequestWithRetries } from '../requests.ts';
import { NO_TARGET } from '../runSummary.ts';
import { isFuture } from '../time.ts';
import { changeOrder, isVisibleTo, pickManager } from './orders.ts';
import { DESK_METHODS } from './payeeActions.ts';

const CUSTOMER_PATH = '/clubs/:clubId/customers/:customerId';

const isUnpaid = (simulation, { dueTetri, status, endsAt }) =>
  dueTetri > 0 && (status === 'cancelled' || !isFuture(simulation, endsAt));

function pickUnpaidOrder(simulation) {
  return simulation.orders.pickItem(
    (order) => order.customerId && isVisibleTo('club', order) && isUnpaid(simulation, order),
  );
}

const defineWriteOffReversal = (party, path) => ({
  weight: 0.2,
  cases: [`write_off for the ${party}`],
  pickTarget: ({ orders }) =>
    orders.pickItem(({ charges }) =>
      charges?.some(({ kind, payee }) => kind === 'write_off' && payee === party),
    ),
  executeOperation: (simulation, order) =>
    changeOrder(simulation, order, party, {
      routeKey: `DELETE ${path}/orders/:orderId/write-off`,
      listFacts: () => [],
    }),
});

export const debtOperations = {
  payDebt: {
    weight: 0.4,
    cases: ['debt paid'],
    pickTarget: pickUnpaidOrder,
    executeOperation: async (simulation, order) => {
      const { clubId, customerId } = order;
      const params = { clubId, customerId };
      const actor = pickManager(simulation, clubId);
      const { body } = await sendRequestWithRetries(simulation, {
        actor,
        routeKey: `GET ${CUSTOMER_PATH}`,
        params,
      });
      if (!body?.unpaidTetri) return NO_TARGET;
      const method = simulation.random.pickItem(DESK_METHODS);
      return changeOrder(simulation, order, 'club', {
        routeKey: `POST ${CUSTOMER_PATH}/debt-payments`,
        params,
        body: { method, expectedAmountTetri: body.unpaidTetri },
        listFacts: () => [['transfer', `${clubId} payment club ${method}`, body.unpaidTetri]],
      });
    },
  },
  writeOffDebts: {
    weight: 0.4,
    cases: ['write_off for the club, taken off'],
    pickTarget: pickUnpaidOrder,
    executeOperation: (simulation, order) =>
      changeOrder(simulation, order, 'club', {
        routeKey: 'POST /clubs/:clubId/write-offs',
        body: simulation.random.pickBoolean(0.8)
          ? { customerId: order.customerId }
          : { beforeDate: order.endsAt.slice(0, 10) },
        listFacts: () => [],
      }),
  },
  reverseWriteOff: defineWriteOffReversal('club', '/clubs/:clubId'),
  writeOffCoachDebt: {
    weight: 0.4,
    cases: ['write_off for the coach, taken off'],
    pickTarget: (simulation) =>
      simulation.orders.pickItem(
        (order) => ['lesson', 'enrollment'].includes(order.kind) && isUnpaid(simulation, order),
      ),
    executeOperation: (simulation, order) =>
      changeOrder(simulation, order, 'coach', {
        routeKey: 'PUT /me/coach/orders/:orderId/write-off',
        listFacts: () => [['coachWriteOff', order.id]],
      }),
  },
  reverseCoachWriteOff: defineWriteOffReversal('coach', '/me/coach'),
};
