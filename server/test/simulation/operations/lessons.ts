import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../requests.ts';
import { pickStart } from '../time.ts';
import { storeCheckout } from './cardPayments.ts';
import { changeOrder, storeOrder } from './orders.ts';

function pickLessonDraft(simulation) {
  const { clubs, coaches, externalClubs, players, random } = simulation;
  const coach = coaches.pickItem();
  const { id: lessonTypeId, priceTetri: coachPriceTetri } = random.pickItem(coach.lessonTypes);
  const isAtExternalClub = random.pickBoolean(0.15);
  const clubId = (isAtExternalClub ? externalClubs : clubs).pickItem().id;
  // At any hour, some lessons are soon missed and some are before their cancellation deadline.
  const startsAt = pickStart(simulation, 0, random.pickItem([8, 36]));
  return {
    parties: { clubId, isAtExternalClub, coach, customer: players.pickItem() },
    slot: { lessonTypeId, clubId, startsAt },
    coachPriceTetri,
    courtPriceTetri: isAtExternalClub ? 0 : HOURLY_RATE_TETRI,
  };
}

const listLessonFacts = (id, creator, { courtPriceTetri, coachPriceTetri }) => [
  ['lesson', id, creator.id],
  ['payeePrice', `${id} club`, courtPriceTetri || null],
  ['payeePrice', `${id} coach`, coachPriceTetri],
];

const defineBooking = (paymentMethod, weight) => ({
  weight,
  cases: ['lesson placed in the app', 'lesson at an external club'],
  pickTarget: pickLessonDraft,
  executeOperation: (simulation, { parties, slot, ...prices }) =>
    sendWrite(simulation, {
      actor: parties.customer,
      routeKey: 'POST /lessons',
      body: {
        ...slot,
        paymentMethod,
        expectedPriceTetri: prices.courtPriceTetri + prices.coachPriceTetri,
      },
      listFacts: ({ id }) => listLessonFacts(id, parties.customer, prices),
      onSuccess: (lesson) => {
        const order = { ...lesson, ...parties, kind: 'lesson', holdExpiresAt: lesson.expiresAt };
        storeOrder(simulation, order);
        storeCheckout(simulation, order);
      },
    }),
});

const defineEntry = (weekCount, weight, cases) => ({
  weight,
  cases,
  pickTarget: pickLessonDraft,
  executeOperation: (simulation, { parties, slot, ...prices }) => {
    const { coach, customer } = parties;
    const coachPriceTetri = simulation.random.pickAmount(prices.coachPriceTetri);
    return sendWrite(simulation, {
      actor: coach,
      routeKey: 'POST /me/coach/lessons',
      body: {
        ...slot,
        weekCount,
        coachPriceTetri,
        customerName: customer.displayName,
        customerPhone: customer.phone,
      },
      listFacts: ({ id }) => [
        ...listLessonFacts(id, coach, { ...prices, coachPriceTetri }),
        ['weekCount', id, weekCount],
      ],
      onSuccess: (lesson) =>
        storeOrder(simulation, { ...lesson, ...parties, kind: 'lesson', mayNeedLink: true }),
    });
  },
});

export const lessonOperations = {
  bookLessonByCash: defineBooking('cash', 3),
  bookLessonByCard: defineBooking('card', 4),
  enterLesson: defineEntry(1, 1.2, ['lesson entered for a customer']),
  enterLessonSeries: defineEntry(3, 0.4, ['lesson in a series']),
  acceptLesson: {
    weight: 2.5,
    pickTarget: ({ orders }) => orders.pickItem(({ status }) => status === 'requested'),
    executeOperation: (simulation, order) =>
      changeOrder(simulation, order, 'coach', {
        routeKey: 'POST /me/coach/lessons/:lessonId/acceptance',
        listFacts: () => [['lessonAccepted', order.id]],
      }),
  },
};
