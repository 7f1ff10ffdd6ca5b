import { isFuture } from '../time.ts';
import { changeOrder, isVisibleTo, pickOrder } from './orders.ts';

const STAFF_BOOKING_ROUTE = 'POST /clubs/:clubId/bookings/:bookingId/cancellation';
const REVOCATION_ROUTE = 'POST /clubs/:clubId/reservations/:ownerId/revocation';
const ROUTE_KEYS = {
  booking: { customer: 'POST /bookings/:bookingId/cancellation', club: STAFF_BOOKING_ROUTE },
  lesson: {
    customer: 'POST /lessons/:lessonId/cancellation',
    coach: 'POST /me/coach/lessons/:lessonId/cancellation',
    club: REVOCATION_ROUTE,
  },
  enrollment: {
    customer: 'POST /enrollments/:enrollmentId/cancellation',
    coach: 'POST /me/coach/enrollments/:enrollmentId/cancellation',
  },
};

const listCancellationFacts = ({ id }, isCustomerChoice) => [
  ['orderCancelled', id],
  [isCustomerChoice ? 'cancelledByCustomer' : 'cancelledByProvider', id],
];

/** Lists each timing and, for a court booking, each value of the club's setting. */
function listCases(kind, canceller) {
  const cases = ['early', 'late'].map(
    (timing) => `${kind} cancelled ${timing} by the ${canceller}`,
  );
  if (kind !== 'booking') return cases;
  return cases.flatMap((name) => [name, `${name}, with chargesLateCancellations`]);
}

const defineCancellation = (kind, party, weight, { isCustomerRequest = false } = {}) => ({
  weight,
  cases: listCases(kind, isCustomerRequest ? `${party} on request` : party),
  pickTarget: (simulation) => {
    const isEarly = simulation.random.pickBoolean();
    return pickOrder(
      simulation,
      (order) =>
        order.kind === kind &&
        order.status !== 'cancelled' &&
        isVisibleTo(party, order) &&
        isFuture(simulation, party === 'customer' ? order.startsAt : order.endsAt) &&
        isFuture(simulation, order.freeCancellationUntil) === isEarly,
    );
  },
  executeOperation: (simulation, order) =>
    changeOrder(simulation, order, party, {
      routeKey: ROUTE_KEYS[kind][party],
      body: isCustomerRequest ? { isCustomerRequest } : undefined,
      listFacts: () => listCancellationFacts(order, party === 'customer' || isCustomerRequest),
    }),
});

const defineSeriesCancellation = (kind, party) => ({
  weight: 0.2,
  cases: [`${kind} series cancelled`],
  pickTarget: ({ orders }) =>
    orders.pickItem(
      (order) => order.kind === kind && order.seriesId && order.status === 'confirmed',
    ),
  executeOperation: (simulation, order) => {
    const isCustomerRequest = simulation.random.pickBoolean();
    return changeOrder(simulation, order, party, {
      routeKey: ROUTE_KEYS[kind][party],
      body: { scope: 'following', isCustomerRequest },
      // A first week that has started stays.
      listFacts: ({ status }) => [
        ...listCancellationFacts(order, isCustomerRequest).filter(
          ([name]) => name !== 'orderCancelled' || status === 'cancelled',
        ),
        ['seriesCancelled', order.id],
      ],
    });
  },
});

export const cancellationOperations = {
  cancelBooking: defineCancellation('booking', 'customer', 2),
  cancelBookingAsClub: defineCancellation('booking', 'club', 0.8),
  cancelBookingOnRequest: defineCancellation('booking', 'club', 0.8, { isCustomerRequest: true }),
  cancelLesson: defineCancellation('lesson', 'customer', 0.7),
  cancelLessonAsCoach: defineCancellation('lesson', 'coach', 0.4),
  cancelLessonOnRequest: defineCancellation('lesson', 'coach', 0.4, { isCustomerRequest: true }),
  revokeLesson: defineCancellation('lesson', 'club', 0.3),
  revokeLessonOnRequest: defineCancellation('lesson', 'club', 0.3, { isCustomerRequest: true }),
  cancelEnrollment: {
    ...defineCancellation('enrollment', 'customer', 0.5),
    cases: ['enrollment ended by the player'],
  },
  removeStudent: {
    ...defineCancellation('enrollment', 'coach', 0.3),
    cases: ['enrollment ended by the coach'],
  },
  declineLesson: {
    ...defineCancellation('lesson', 'coach', 0.4),
    cases: ['lesson declined'],
    pickTarget: ({ orders }) => orders.pickItem(({ status }) => status === 'requested'),
  },
  cancelSeries: defineSeriesCancellation('booking', 'club'),
  cancelLessonSeries: defineSeriesCancellation('lesson', 'coach'),
  revokeTournament: {
    weight: 0.1,
    cases: ['tournament cancelled early by the club'],
    pickTarget: (simulation) =>
      pickOrder(simulation, ({ kind, status }) => kind === 'tournament' && status === 'confirmed'),
    executeOperation: (simulation, order) =>
      changeOrder(simulation, order, 'club', {
        routeKey: REVOCATION_ROUTE,
        listFacts: () => [['orderCancelled', order.id]],
      }),
  },
};
