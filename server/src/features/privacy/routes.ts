import { defineRoute } from '../../http/defineRoute.ts';
import { deleteOwnAccount } from './deleteAccount.ts';
import { exportAccount } from './exportAccount.ts';
import { previewDeletion } from './previewDeletion.ts';

export const privacyRoutes = [
  defineRoute('GET /me/deletion-preview', {
    access: 'user',
    handler: ({ context, user }) => previewDeletion(context, user.id),
  }),
  defineRoute('DELETE /me', {
    access: 'user',
    handler: ({ context, user }) => deleteOwnAccount(context, user.id),
  }),
  defineRoute('GET /me/export', {
    access: 'user',
    handler: ({ context, user }) => exportAccount(context, user.id),
  }),
];
