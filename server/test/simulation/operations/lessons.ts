import { HOURLY_RATE_TETRI } from '../population.ts';
import { sendWrite } from '../sendWrite.ts';
import { pickStart } from '../time.ts';
import { sendStaffWrite } from './frontDesk.ts';
import { storeCheckout } from './payments.ts';

function pickLessonSlot(simulation) {
  const coach = simulation.coaches.pickItem();
  const { id: lessonTypeId, priceTetri } = simulation.random.pickItem(coach.lessonTypes);
  const clubId = simulation.clubs.pickItem().id;
  return {
    coach,
    priceTetri,
    slot: { lessonTypeId, clubId, startsAt: pickStart(simulation, 0, 20) },
  };
}

const defineBooking = (paymentMethod, weight) => ({
  weight,
  pickTarget: pickLessonSlot,
  execute: (simulation, { coach, priceTetri, slot }) => {
    const actor = simulation.players.pickItem();
    return sendWrite(simulation, {
      actor,
      routeKey: 'POST /lessons',
      body: { ...slot, paymentMethod, expectedPriceTetri: priceTetri + HOURLY_RATE_TETRI },
      listFacts: ({ id }) => [['lesson', id, actor.id]],
      onSuccess: (lesson) => {
        const status = coach.isAutoAccepting ? 'confirmed' : 'requested';
        simulation.lessons.storeItem({ ...lesson, studentId: actor.id, coachId: coach.id });
        storeCheckout(simulation, lesson.payment, lesson.expiresAt, () =>
          simulation.lessons.updateItem({ id: lesson.id, status }),
        );
      },
    });
  },
});

const defineChange = ({ weight, statuses, actorField, routeKey, factName }) => ({
  weight,
  pickTarget: ({ lessons }) => lessons.pickItem(({ status }) => statuses.includes(status)),
  execute: (simulation, lesson) =>
    sendWrite(simulation, {
      actor: simulation.accounts.getItem(lesson[actorField]),
      routeKey,
      params: { lessonId: lesson.id },
      listFacts: () => [[factName, lesson.id]],
      onSuccess: simulation.lessons.updateItem,
    }),
});

const COACH_CANCELLATION = {
  actorField: 'coachId',
  routeKey: 'POST /me/coach/lessons/:lessonId/cancellation',
  factName: 'lessonCancelled',
};

export const lessonOperations = {
  bookLessonByCash: defineBooking('cash', 2),
  bookLessonByCard: defineBooking('card', 4),
  enterLesson: {
    weight: 0.5,
    pickTarget: pickLessonSlot,
    execute: (simulation, { coach, slot }) => {
      const { id: studentId, displayName, phone } = simulation.players.pickItem();
      return sendWrite(simulation, {
        actor: coach,
        routeKey: 'POST /me/coach/lessons',
        body: { ...slot, customerName: displayName, customerPhone: phone },
        listFacts: ({ id }) => [['lesson', id, coach.id]],
        onSuccess: (lesson) =>
          simulation.lessons.storeItem({ ...lesson, studentId, coachId: coach.id }),
      });
    },
  },
  acceptLesson: defineChange({
    weight: 1.5,
    statuses: ['requested'],
    actorField: 'coachId',
    routeKey: 'POST /me/coach/lessons/:lessonId/acceptance',
    factName: 'lessonAccepted',
  }),
  declineLesson: defineChange({ weight: 0.5, statuses: ['requested'], ...COACH_CANCELLATION }),
  cancelLessonAsCoach: defineChange({
    weight: 0.3,
    statuses: ['confirmed'],
    ...COACH_CANCELLATION,
  }),
  cancelLesson: defineChange({
    weight: 1,
    statuses: ['held', 'requested', 'confirmed'],
    actorField: 'studentId',
    routeKey: 'POST /lessons/:lessonId/cancellation',
    factName: 'lessonCancelled',
  }),
  revokeLesson: {
    weight: 0.3,
    pickTarget: ({ lessons }) => lessons.pickItem(({ status }) => status === 'confirmed'),
    execute: (simulation, lesson) =>
      sendStaffWrite(simulation, lesson.club.id, {
        routeKey: 'POST /clubs/:clubId/reservations/:ownerId/revocation',
        params: { ownerId: lesson.id },
        listFacts: () => [['lessonCancelled', lesson.id]],
        onSuccess: () => simulation.lessons.deleteItem(lesson),
      }),
  },
};
