import type { OrderHandler } from '../../orderHandlers.ts';
import { getCoach, lockCoach } from '../coaches/locks.ts';
import { isWithinWorkingHours, lockVenue } from '../coaches/venues.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { reclaimCoachTime, releaseCoachTime, reserveCoachTime } from './coachTime.ts';
import {
  extendLessonCourt,
  findFreeCourt,
  listCourtOffers,
  reserveLessonCourt,
} from './lessonCourts.ts';
import { getLessonRow, getSubmittedState } from './lessonState.ts';
import { assignLessonCourt, moveLessonToCourt } from './moveLessonToCourt.ts';
import { announceLesson, announceLessonCancellation } from './notifications.ts';

export const lessonOrderHandler: OrderHandler = {
  // A lesson's coach, club and sport never change, so they are still current after the locks.
  async lockResources(transaction, { id }) {
    const lesson = await getLessonRow(transaction.db, id);
    await lockCoach(transaction, lesson.coachId);
    await lockVenue(transaction, lesson);
  },

  async confirmReservation(transaction, { id }) {
    const { db, now } = transaction;
    const lesson = await getLessonRow(db, id);
    const state = getSubmittedState(await getCoach(db, lesson.coachId), lesson.startsAt, now);
    return (await extendLessonCourt(transaction, lesson, state.holdExpiresAt)) ? state : undefined;
  },

  async restoreReservation(transaction, { id }) {
    const { db, now } = transaction;
    const lesson = await getLessonRow(db, id);
    const coach = await getCoach(db, lesson.coachId);
    const venue = await lockVenue(transaction, lesson);
    if (!coach.isBookable || !venue || !isWithinWorkingHours(venue, lesson)) return undefined;
    if (!(await reclaimCoachTime(transaction, lesson.coachId, lesson))) return undefined;
    const offers = listCourtOffers(venue.club, lesson.sport, lesson);
    const offer = await findFreeCourt(transaction, offers, lesson, lesson.courtPriceTetri);
    if (!offer) return undefined;

    const state = getSubmittedState(coach, lesson.startsAt, now);
    await db.updateTable('lessons').set({ courtId: offer.courtId }).where('id', '=', id).execute();
    await reserveCoachTime(transaction, lesson.coachId, lesson);
    await reserveLessonCourt(transaction, { ...lesson, ...offer, ...state });
    return state;
  },

  releaseReservation: releaseCoachTime,
  moveToCourt: moveLessonToCourt,
  assignCourt: assignLessonCourt,

  async announceSubmission(transaction, order, { isRestored }) {
    if (isRestored)
      await notifyCustomer(transaction, order, { type: 'lessons.latePaymentReceived' });
    await announceLesson(transaction, order);
  },

  announceCancellation: announceLessonCancellation,
};
