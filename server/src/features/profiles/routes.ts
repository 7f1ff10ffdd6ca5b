import { defineRoute } from '../../http/defineRoute.ts';
import { storePhoto } from '../photos/photoStore.ts';
import { submitQuestionnaire } from '../ratings/submitQuestionnaire.ts';
import { getMe } from './getMe.ts';
import { setProfilePhoto, updateProfile } from './updateProfile.ts';

export const profileRoutes = [
  defineRoute('GET /me', {
    access: 'user',
    handler: ({ context, user }) => getMe(context.db, user.id),
  }),
  defineRoute('PATCH /me', {
    access: 'user',
    handler: ({ context, user, body }) => updateProfile(context, user.id, body),
  }),
  defineRoute('PUT /me/photo', {
    access: 'user',
    handler: async ({ context, user, body }) =>
      setProfilePhoto(context, user.id, await storePhoto(context, body)),
  }),
  defineRoute('DELETE /me/photo', {
    access: 'user',
    handler: ({ context, user }) => setProfilePhoto(context, user.id, null),
  }),
  defineRoute('PUT /me/questionnaires/:sport', {
    access: 'user',
    handler: async ({ context, user, params, body }) => {
      await submitQuestionnaire(context, user.id, params.sport, body.answers);
      return getMe(context.db, user.id);
    },
  }),
];
