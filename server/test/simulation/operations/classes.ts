import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../requests.ts';
import { getBusinessTime, isFuture, pickStart } from '../time.ts';
import { storeCheckout } from './cardPayments.ts';
import { changeOrder, isVisibleTo, pickScope, storeOrder } from './orders.ts';

const SPOT_PRICE_TETRI = 4000;

const isOpenClass = (simulation, { kind, status, startsAt }) =>
  kind === 'class' && status === 'confirmed' && isFuture(simulation, startsAt);

/** Picks one of the two newest classes, so that classes fill. */
function pickOpenClass(simulation) {
  const classes = simulation.orders.listItems((order) => isOpenClass(simulation, order));
  const newestClasses = classes
    .toSorted((first, second) => second.creationIndex - first.creationIndex)
    .slice(0, 2);
  return newestClasses.length > 0 ? simulation.random.pickItem(newestClasses) : undefined;
}

/** Without a `paymentMethod`, the coach adds the student. */
const defineEnrollment = (weight, paymentMethod?) => ({
  weight,
  cases: paymentMethod
    ? ['enrollment placed in the app', 'class filled']
    : ['enrollment entered for a customer', 'enrollment in a later week'],
  pickTarget: pickOpenClass,
  executeOperation: (simulation, { id: classId, clubId, coach }) => {
    const customer = simulation.players.pickItem();
    const actor = paymentMethod ? customer : coach;
    return sendWrite(simulation, {
      actor,
      routeKey: `POST ${paymentMethod ? '' : '/me/coach'}/classes/:classId/enrollments`,
      params: { classId },
      body: paymentMethod
        ? { paymentMethod, expectedPriceTetri: SPOT_PRICE_TETRI }
        : {
            customerName: customer.displayName,
            customerPhone: customer.phone,
            scope: pickScope(simulation),
          },
      listFacts: ({ id }) => [
        ['enrollment', id, actor.id],
        ['payeePrice', `${id} coach`, SPOT_PRICE_TETRI],
      ],
      onSuccess: (enrollment) => {
        const order = { ...enrollment, kind: 'enrollment', clubId, coach, customer };
        storeOrder(simulation, { ...order, mayNeedLink: !paymentMethod });
        storeCheckout(simulation, order);
      },
    });
  },
});

const defineCancellation = (party, routeKey, factName) => ({
  weight: 0.2,
  cases: [`enrollment cancelled with its class by the ${party}`],
  pickTarget: (simulation) => {
    const enrollment = simulation.orders.pickItem(
      ({ classId, status, startsAt }) =>
        classId && status !== 'cancelled' && isFuture(simulation, startsAt),
    );
    const order = enrollment && simulation.orders.getItem(enrollment.classId);
    return order && isVisibleTo(party === 'club' ? party : 'customer', order) && order;
  },
  executeOperation: (simulation, order) =>
    changeOrder(simulation, order, party, {
      routeKey,
      body: party === 'coach' ? { scope: pickScope(simulation) } : undefined,
      // A class that has missed its minimum is left to the job, and a first week that has started stays.
      listFacts: ({ cancellationReason } = {}) => [
        [factName, order.id],
        ...(['below_minimum', null].includes(cancellationReason)
          ? []
          : [['orderCancelled', order.id]]),
      ],
    }),
});

const defineScheduling = (weekCount, weight, cases) => ({
  weight,
  cases,
  pickTarget: ({ coaches }) => coaches.pickItem(),
  executeOperation: (simulation, coach) => {
    const { clubs, externalClubs, random } = simulation;
    const isAtExternalClub = random.pickBoolean(0.15);
    const clubId = (isAtExternalClub ? externalClubs : clubs).pickItem().id;
    const maxStudents = random.pickInteger(2, 3);
    return sendWrite(simulation, {
      actor: coach,
      routeKey: 'POST /classes',
      body: {
        clubId,
        sport: 'padel',
        title: 'Drills',
        startsAt: pickStart(simulation, 2, 36),
        durationMinutes: 60,
        minStudents: maxStudents,
        maxStudents,
        weekCount,
        priceTetri: SPOT_PRICE_TETRI,
      },
      listFacts: ({ id }) => [
        ['class', id, coach.id],
        ['weekCount', id, weekCount],
        ['payeePrice', `${id} club`, isAtExternalClub ? null : HOURLY_RATE_TETRI],
      ],
      onSuccess: (details) => {
        const parties = { clubId, isAtExternalClub, coach, customer: coach };
        storeOrder(simulation, {
          ...details,
          ...parties,
          kind: 'class',
          seriesId: weekCount > 1 ? details.id : null,
          creationIndex: simulation.getNextIndex(),
        });
      },
    });
  },
});

export const classOperations = {
  scheduleClass: defineScheduling(1, 0.6, ['class entered for a customer']),
  scheduleClassSeries: defineScheduling(3, 0.4, ['class in a series']),
  enrollByCash: defineEnrollment(1, 'cash'),
  enrollByCard: defineEnrollment(2, 'card'),
  addStudent: defineEnrollment(0.4),
  resizeClass: {
    weight: 0.3,
    pickTarget: pickOpenClass,
    executeOperation: (simulation, order) => {
      const maxStudents = simulation.random.pickInteger(2, 3);
      return changeOrder(simulation, order, 'coach', {
        routeKey: 'PATCH /classes/:classId',
        body: { maxStudents },
        listFacts: () => [['classCapacity', order.id, maxStudents]],
      });
    },
  },
  moveClass: {
    weight: 0.6,
    cases: ['class moved with a student', 'later class moved'],
    pickTarget: (simulation) =>
      simulation.orders.pickItem((order) => isOpenClass(simulation, order)),
    executeOperation: (simulation, order) => {
      const startsAt = pickStart(simulation, 2, 36);
      return changeOrder(simulation, order, 'coach', {
        routeKey: 'POST /classes/:classId/moves',
        body: { ...getBusinessTime(startsAt), scope: pickScope(simulation) },
        listFacts: () => [['orderStart', order.id, startsAt.getTime()]],
      });
    },
  },
  cancelClass: defineCancellation(
    'coach',
    'POST /classes/:classId/cancellation',
    'cancelledByCustomer',
  ),
  revokeClass: defineCancellation(
    'club',
    'POST /clubs/:clubId/reservations/:ownerId/revocation',
    'cancelledByProvider',
  ),
};
