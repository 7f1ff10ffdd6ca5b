import type { Feature } from '../../feature.ts';
import { lessonOrderHandler } from './orderHandler.ts';
import { sendLessonReminders } from './reminders.ts';
import { lessonRoutes } from './routes.ts';

export const lessonsFeature: Feature = {
  routes: lessonRoutes,
  periodicJobs: [sendLessonReminders],
  orderHandlers: { lesson: lessonOrderHandler },
};
