import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { runAdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { previewDeletion } from '../privacy/previewDeletion.ts';
import { countPendingWork } from './countPendingWork.ts';
import { listAdminActions } from './listAdminActions.ts';
import {
  deleteOnRequest,
  liftSuspension,
  removeProfileField,
  suspendUser,
} from './moderateUser.ts';
import { getUserDetails, listDeletions, listUsers } from './readUsers.ts';
import { closeReport, listReports } from './reports.ts';

export const adminRoutes: readonly Route[] = [
  defineRoute('GET /admin/reports', {
    access: 'admin',
    handler: ({ context, query }) => listReports(context.db, query),
  }),
  defineRoute('PUT /admin/reports/:reportId/closure', {
    access: 'admin',
    handler: ({ params, ...request }) =>
      runAdminTransaction(request, (transaction) => closeReport(transaction, params.reportId)),
  }),
  defineRoute('POST /admin/user-searches', {
    access: 'admin',
    handler: ({ context, body, query }) => listUsers(context.db, body, query),
  }),
  defineRoute('GET /admin/users/:userId', {
    access: 'admin',
    handler: ({ context, params }) => getUserDetails(context.db, params.userId),
  }),
  defineRoute('DELETE /admin/users/:userId/profile/:field', {
    access: 'admin',
    handler: ({ params, ...request }) =>
      runAdminTransaction(request, (transaction) => removeProfileField(transaction, params)),
  }),
  defineRoute('PUT /admin/users/:userId/suspension', {
    access: 'admin',
    handler: ({ params, ...request }) =>
      runAdminTransaction(request, (transaction) => suspendUser(transaction, params.userId)),
  }),
  defineRoute('DELETE /admin/users/:userId/suspension', {
    access: 'admin',
    handler: ({ params, ...request }) =>
      runAdminTransaction(request, (transaction) => liftSuspension(transaction, params.userId)),
  }),
  defineRoute('GET /admin/users/:userId/deletion-preview', {
    access: 'admin',
    handler: ({ context, params }) => previewDeletion(context, params.userId),
  }),
  defineRoute('DELETE /admin/users/:userId', {
    access: 'admin',
    handler: ({ params, ...request }) =>
      runAdminTransaction(request, (transaction) => deleteOnRequest(transaction, params.userId)),
  }),
  defineRoute('GET /admin/deletions', {
    access: 'admin',
    handler: ({ context, query }) => listDeletions(context.db, query),
  }),
  defineRoute('GET /admin/pending-counts', {
    access: 'admin',
    handler: ({ context, user }) => countPendingWork(context, user),
  }),
  defineRoute('GET /admin/actions', {
    access: 'admin',
    handler: ({ context, user, query }) => listAdminActions(context.db, user.language, query),
  }),
];
