import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { deleteOwnAccount, mailDeletionNoticeJob } from './deleteAccount.ts';
import { exportAccount } from './exportAccount.ts';
import { deleteOrphanedPhotos } from './orphanedPhotos.ts';
import { previewDeletion } from './previewDeletion.ts';
import { deleteExpiredRows } from './retention.ts';

export const privacyFeature: Feature = {
  routes: [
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
  ],
  jobs: [mailDeletionNoticeJob],
  periodicJobs: [deleteExpiredRows, deleteOrphanedPhotos],
};
