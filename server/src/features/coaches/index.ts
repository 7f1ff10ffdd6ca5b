import type { Feature } from '../../feature.ts';
import { accountRoutes } from './account/routes.ts';
import { certificationRoutes } from './certification/routes.ts';
import { membershipRoutes } from './clubs/routes.ts';
import { directoryRoutes } from './directory/routes.ts';
import { cancelAndRefundLesson } from './lessons/cancelLesson.ts';
import {
  releaseFailedLessonHold,
  replaceLessonHolds,
  submitPaidLesson,
} from './lessons/cardHolds.ts';
import { expireLessons } from './lessons/expiry.ts';
import { lockLesson } from './lessons/lessonState.ts';
import { sendLessonReminders } from './lessons/reminders.ts';
import { lessonRoutes } from './lessons/routes.ts';
import { verificationRoutes } from './verification/routes.ts';

export const coachesFeature: Feature = {
  routes: [
    ...directoryRoutes,
    ...accountRoutes,
    ...certificationRoutes,
    ...membershipRoutes,
    ...lessonRoutes,
    ...verificationRoutes,
  ],
  periodicJobs: [expireLessons, sendLessonReminders],
  eventHandlers: {
    holdsSuperseded: replaceLessonHolds,
    paymentSucceeded: async (transaction, { purpose, subjectId }) => {
      if (purpose === 'lesson') await submitPaidLesson(transaction, subjectId);
    },
    paymentFailed: async (transaction, { purpose, subjectId }) => {
      if (purpose === 'lesson') await releaseFailedLessonHold(transaction, subjectId);
    },
    reservationRevoked: async (transaction, { kind, ownerId, actorId }) => {
      if (kind !== 'lesson') return;
      await cancelAndRefundLesson(
        transaction,
        await lockLesson(transaction, ownerId),
        'club',
        actorId,
      );
    },
  },
};
