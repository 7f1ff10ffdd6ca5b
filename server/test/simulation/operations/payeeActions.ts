// What a club's staff and a coach do with an order's money.
import { isFuture } from '../time.ts';
import { changeOrder, isVisibleTo, pickOrder, pickPayableOrder } from './orders.ts';

export const DESK_METHODS = ['cash', 'terminal', 'transfer'];

const CLUB_ORDER_PATH = '/clubs/:clubId/orders/:orderId';
const COACH_ORDER_PATH = '/me/coach/orders/:orderId';

const isReversibleBy = (party) => (transfer) =>
  transfer.receivedBy === party && transfer.isReversible;

const isReturnedBy =
  (party) =>
  ({ receivedBy, method }) =>
    receivedBy === party && method !== 'credit';

const defineReturn = (party, routeKey, methods) => ({
  weight: 0.5 * methods.length,
  cases: methods.map((method) => `${method} return by the ${party}`),
  pickTarget: ({ orders }) =>
    orders.pickItem(({ pendingReturns }) => pendingReturns.some(isReturnedBy(party))),
  executeOperation: (simulation, order) => {
    const { random } = simulation;
    const { method, amountTetri: maxTetri } = random.pickItem(
      order.pendingReturns.filter(isReturnedBy(party)),
    );
    const amountTetri = random.pickAmount(maxTetri);
    return changeOrder(simulation, order, party, {
      routeKey,
      body: party === 'club' ? { amountTetri, method } : { amountTetri },
      listFacts: () => [['transfer', `${order.id} return ${party} ${method}`, -amountTetri]],
    });
  },
});

const defineReversal = (kind) => {
  const isCandidate = (transfer) => transfer.kind === kind && isReversibleBy('club')(transfer);
  return {
    weight: 0.4,
    cases: [`${kind} reversed by the club`],
    pickTarget: ({ orders }) => orders.pickItem(({ transfers }) => transfers.some(isCandidate)),
    executeOperation: (simulation, order) => {
      const transferId = simulation.random.pickItem(order.transfers.filter(isCandidate)).id;
      return changeOrder(simulation, order, 'club', {
        routeKey: `PUT ${CLUB_ORDER_PATH}/transfers/:transferId/reversal`,
        params: { transferId },
        body: { reason: 'Entered twice' },
        listFacts: () => [['deskReversal', transferId, 1]],
      });
    },
  };
};

const defineWaiver = (party, path) => ({
  weight: 0.5,
  cases: [`cancellation_fee for the ${party}`, `waiver for the ${party}`],
  pickTarget: ({ orders }) =>
    orders.pickItem((order) => order.feeTetri > 0 && isVisibleTo(party, order)),
  executeOperation: (simulation, order) => {
    const key = `${order.id} ${party}`;
    return changeOrder(simulation, order, party, {
      routeKey: `PUT ${path}/fee-waiver`,
      // Only a cancelled order's waiver is final: a no-show can be marked again.
      listFacts: () => [
        ['waiver', key],
        ...(order.status === 'cancelled' ? [['fee', key, 0]] : []),
      ],
    });
  },
});

const defineNoShow = (kind, party, routeKey, cases) => ({
  weight: 0.8,
  cases,
  pickTarget: (simulation) =>
    pickOrder(
      simulation,
      (order) =>
        order.kind === kind &&
        order.status !== 'cancelled' &&
        !isFuture(simulation, order.startsAt),
    ),
  executeOperation: (simulation, order) =>
    changeOrder(simulation, order, party, {
      routeKey,
      body: { isNoShow: !order.isNoShow },
      listFacts: () => [['noShow', order.id, !order.isNoShow]],
    }),
});

const setCoachCash = (isPaidInCash) => (simulation, order) =>
  changeOrder(simulation, order, 'coach', {
    routeKey: 'PUT /me/coach/lessons/:lessonId/cash-payment',
    body: { isPaidInCash },
    listFacts: () => [['coachCash', order.id, isPaidInCash]],
  });

export const payeeOperations = {
  takeDeskPayment: {
    weight: 5,
    cases: [
      ...DESK_METHODS.map((method) => `${method} payment to the club, in full`),
      ...DESK_METHODS.map((method) => `${method} payment to the club, in part`),
      ...['booking', 'lesson', 'tournament'].map((kind) => `desk payment for a ${kind}`),
    ],
    pickTarget: (simulation) => pickPayableOrder(simulation, 'club'),
    executeOperation: (simulation, order) => {
      const amountTetri = simulation.random.pickAmount(order.dueTetri);
      const method = simulation.random.pickItem(DESK_METHODS);
      return changeOrder(simulation, order, 'club', {
        routeKey: `POST ${CLUB_ORDER_PATH}/desk-payments`,
        body: { amountTetri, method },
        listFacts: () => [['transfer', `${order.id} payment club ${method}`, amountTetri]],
      });
    },
  },
  takeCoachCash: {
    weight: 1.2,
    cases: ['cash payment to the coach, in full'],
    pickTarget: (simulation) =>
      pickOrder(
        simulation,
        ({ kind, status, dueTetri }) => kind === 'lesson' && status === 'confirmed' && dueTetri > 0,
      ),
    executeOperation: setCoachCash(true),
  },
  undoCoachCash: {
    weight: 0.3,
    cases: ['payment reversed by the coach'],
    pickTarget: ({ orders }) =>
      orders.pickItem(({ transfers }) => transfers.some(isReversibleBy('coach'))),
    executeOperation: setCoachCash(false),
  },
  returnAtDesk: defineReturn('club', `POST ${CLUB_ORDER_PATH}/desk-returns`, DESK_METHODS),
  returnCoachCash: defineReturn('coach', `POST ${COACH_ORDER_PATH}/cash-returns`, ['cash']),
  reverseDeskPayment: defineReversal('payment'),
  reverseDeskReturn: defineReversal('return'),
  waiveClubFee: defineWaiver('club', CLUB_ORDER_PATH),
  waiveCoachFee: defineWaiver('coach', COACH_ORDER_PATH),
  toggleBookingNoShow: defineNoShow(
    'booking',
    'club',
    'PUT /clubs/:clubId/bookings/:bookingId/no-show',
    [
      'booking missed',
      'booking missed, with chargesLateCancellations',
      'no_show_fee for the club',
      'no_show_fee for the club, taken off',
    ],
  ),
  toggleLessonNoShow: defineNoShow('lesson', 'coach', 'PUT /me/coach/lessons/:lessonId/no-show', [
    'no_show_fee for the coach',
  ]),
};
