import { defineRoute } from '../../../http/defineRoute.ts';
import { findCoachAccount } from './findCoachAccount.ts';
import { deleteLessonType, saveLessonType, updateCoach } from './updateCoach.ts';

export const accountRoutes = [
  defineRoute('GET /me/coach', {
    access: 'user',
    handler: async ({ context, user }) => ({ coach: await findCoachAccount(context, user.id) }),
  }),
  defineRoute('PATCH /me/coach', {
    access: 'user',
    handler: ({ context, user, body }) => updateCoach(context, user.id, body),
  }),
  defineRoute('PUT /me/coach/lesson-types', {
    access: 'user',
    handler: ({ context, user, body }) => saveLessonType(context, user.id, body),
  }),
  defineRoute('DELETE /me/coach/lesson-types/:lessonTypeId', {
    access: 'user',
    handler: ({ context, user, params }) => deleteLessonType(context, user.id, params.lessonTypeId),
  }),
];
