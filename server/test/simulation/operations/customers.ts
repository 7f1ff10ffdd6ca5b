import { createPhone } from '../population.ts';
import { sendRequestWithRetries, sendWrite } from '../requests.ts';
import { NO_TARGET } from '../runSummary.ts';
import { changeOrder, isVisibleTo } from './orders.ts';

const CUSTOMER_PATH = '/clubs/:clubId/customers/:customerId';

/** Staff reach a record through an order that they have read. A coach's is left out, so that it gets no discount. */
function pickOrderWithRecord({ coaches, orders }, predicate = (_order) => true) {
  return orders.pickItem(
    (order) =>
      order.customerId &&
      isVisibleTo('club', order) &&
      !coaches.getItem(order.customer.id) &&
      predicate(order),
  );
}

const defineLinkAnswer = (isMine, weight, cases) => ({
  weight,
  cases,
  pickTarget: ({ orders }) =>
    orders.pickItem(({ mayNeedLink, status }) => mayNeedLink && status === 'confirmed'),
  executeOperation: async (simulation, { id, customer: actor }) => {
    const { body } = await sendRequestWithRetries(simulation, {
      actor,
      routeKey: 'GET /me/link-requests',
    });
    simulation.orders.updateItem({ id, mayNeedLink: false });
    const customerId = body.items?.[0]?.customerId;
    if (!customerId) return NO_TARGET;
    return sendWrite(simulation, {
      actor,
      routeKey: 'PUT /me/link-requests/:customerId',
      params: { customerId },
      body: { isMine },
      listFacts: () => [['linkAnswered', customerId]],
    });
  },
});

const defineEdit = ({ field, factName, pickValue, cases }) => ({
  weight: 0.3,
  cases,
  pickTarget: pickOrderWithRecord,
  executeOperation: (simulation, order) => {
    const { customerId } = order;
    const value = pickValue(simulation);
    return changeOrder(simulation, order, 'club', {
      routeKey: `PATCH ${CUSTOMER_PATH}`,
      params: { customerId },
      body: { [field]: value },
      listFacts: () => [[factName, customerId, value]],
    });
  },
});

export const customerOperations = {
  linkCustomer: defineLinkAnswer(true, 0.8, ['customer linked without an order in the app']),
  rejectLink: defineLinkAnswer(false, 0.4, ['wrong number reported']),
  renumberCustomer: defineEdit({
    field: 'phone',
    factName: 'customerPhone',
    pickValue: (simulation) =>
      simulation.random.pickBoolean()
        ? simulation.players.pickItem().phone
        : createPhone(simulation),
    cases: ['customer unlinked by a new number'],
  }),
  setBan: defineEdit({
    field: 'isBanned',
    factName: 'customerBanned',
    pickValue: ({ random }) => random.pickBoolean(),
    cases: ['customer banned'],
  }),
  setTrust: defineEdit({
    field: 'isTrusted',
    factName: 'customerTrusted',
    pickValue: ({ random }) => random.pickBoolean(0.7),
    cases: ['customer trusted'],
  }),
  mergeCustomers: {
    weight: 0.6,
    pickTarget: (simulation) => {
      const order = pickOrderWithRecord(simulation);
      const otherOrder = pickOrderWithRecord(
        simulation,
        ({ clubId, customerId }) => clubId === order?.clubId && customerId !== order.customerId,
      );
      return otherOrder && { order, duplicateId: otherOrder.customerId };
    },
    executeOperation: (simulation, { order, duplicateId }) =>
      changeOrder(simulation, order, 'club', {
        routeKey: `POST ${CUSTOMER_PATH}/merges`,
        params: { customerId: order.customerId },
        body: { duplicateId },
        listFacts: () => [
          ['customer', duplicateId, null],
          ['mergeTarget', order.customerId],
        ],
      }),
  },
};
