import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../requests.ts';
import { isFuture, pickStart } from '../time.ts';
import { storeCheckout } from './cardPayments.ts';
import { changeOrder, isVisibleTo, storeOrder } from './orders.ts';

const SPOT_PRICE_TETRI = 4000;

/** Picks one of the two newest classes, so that classes fill. */
function pickOpenClass(simulation) {
  const classes = simulation.orders.listItems(
    ({ kind, status, startsAt }) =>
      kind === 'class' && status === 'confirmed' && isFuture(simulation, startsAt),
  );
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
    : ['enrollment entered for a customer'],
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
        : { customerName: customer.displayName, customerPhone: customer.phone },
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
  weight: 0.15,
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
      // A class that has missed its minimum is left to the job.
      listFacts: ({ cancellationReason } = {}) => [
        [factName, order.id],
        ...(cancellationReason === 'below_minimum' ? [] : [['orderCancelled', order.id]]),
      ],
    }),
});

export const classOperations = {
  scheduleClass: {
    weight: 0.8,
    cases: ['class entered for a customer'],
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
          priceTetri: SPOT_PRICE_TETRI,
        },
        listFacts: ({ id }) => [
          ['class', id, coach.id],
          ['payeePrice', `${id} club`, isAtExternalClub ? null : HOURLY_RATE_TETRI],
        ],
        onSuccess: (details) => {
          const parties = { clubId, isAtExternalClub, coach, customer: coach };
          storeOrder(simulation, {
            ...details,
            ...parties,
            kind: 'class',
            creationIndex: simulation.getNextIndex(),
          });
        },
      });
    },
  },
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
