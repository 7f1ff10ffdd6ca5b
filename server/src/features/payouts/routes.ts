import { defineRoute } from '../../http/defineRoute.ts';
import { runAdminTransaction } from '../adminLog/runAdminTransaction.ts';
import { getCoachBalanceDetails, getCoachBalancePage } from './coachBalances.ts';
import { exportStatement } from './exportStatement.ts';
import { closeRefund, listFailingRefunds, retryRefund } from './failingRefunds.ts';
import { listCardTotals } from './listCardTotals.ts';
import { listPayees } from './payees.ts';
import { recordPayout, reversePayout } from './payouts.ts';
import { recordSettlement, reverseSettlement } from './settlements.ts';
import { getStatement } from './statements.ts';

export const payoutRoutes = [
  defineRoute('GET /admin/payees', {
    access: 'admin',
    handler: ({ context, query }) => listPayees(context.db, query),
  }),
  defineRoute('POST /admin/payees/:payeeId/payouts', {
    access: 'admin',
    handler: ({ context, user, params, body, idempotency }) =>
      recordPayout(context, user.id, { ...params, ...body }, idempotency),
  }),
  defineRoute('PUT /admin/payees/:payeeId/payouts/:transferId/reversal', {
    access: 'admin',
    handler: ({ context, user, params, body }) =>
      reversePayout(context, user.id, { ...params, ...body }),
  }),
  defineRoute('GET /admin/payouts', {
    access: 'admin',
    handler: ({ context, query }) => listCardTotals(context.db, query),
  }),

  defineRoute('GET /admin/payees/:payeeId/statement', {
    access: 'admin',
    handler: ({ context, params, query }) => getStatement(context.db, params.payeeId, query),
  }),
  defineRoute('GET /clubs/:clubId/statement', {
    access: 'viewReports',
    handler: ({ context, params, query }) => getStatement(context.db, params.clubId, query),
  }),
  defineRoute('GET /me/coach/statement', {
    access: 'user',
    handler: ({ context, user, query }) => getStatement(context.db, user.id, query),
  }),
  defineRoute('GET /admin/payees/:payeeId/statement-export', {
    access: 'admin',
    handler: (request) => exportStatement(request, request.params.payeeId),
  }),
  defineRoute('GET /clubs/:clubId/statement-export', {
    access: 'viewReports',
    handler: (request) => exportStatement(request, request.params.clubId),
  }),
  defineRoute('GET /me/coach/statement-export', {
    access: 'user',
    handler: (request) => exportStatement(request, request.user.id),
  }),

  defineRoute('GET /clubs/:clubId/coach-balances', {
    access: 'takePayments',
    handler: ({ context, params, query }) => getCoachBalancePage(context.db, params, query),
  }),
  defineRoute('GET /me/coach/club-balances', {
    access: 'user',
    handler: ({ context, user, query }) =>
      getCoachBalancePage(context.db, { coachId: user.id }, query),
  }),
  defineRoute('GET /clubs/:clubId/coach-balances/:coachId', {
    access: 'takePayments',
    handler: ({ context, params, query }) => getCoachBalanceDetails(context.db, params, query),
  }),
  defineRoute('GET /me/coach/club-balances/:clubId', {
    access: 'user',
    handler: ({ context, user, params, query }) =>
      getCoachBalanceDetails(context.db, { ...params, coachId: user.id }, query),
  }),
  defineRoute('POST /clubs/:clubId/coach-balances/:coachId/settlements', {
    access: 'takePayments',
    handler: ({ context, staff, params, body, idempotency }) =>
      recordSettlement(context, staff, { ...params, ...body }, idempotency),
  }),
  defineRoute('PUT /clubs/:clubId/coach-balances/:coachId/settlements/:transferId/reversal', {
    access: 'takePayments',
    handler: ({ context, staff, params, body }) =>
      reverseSettlement(context, staff, { ...params, ...body }),
  }),

  defineRoute('GET /admin/failing-refunds', {
    access: 'admin',
    handler: ({ context, query }) => listFailingRefunds(context.db, query),
  }),
  defineRoute('POST /admin/failing-refunds/:paymentId/attempts', {
    access: 'admin',
    handler: ({ context, user, params }) => retryRefund(context, user.id, params.paymentId),
  }),
  defineRoute('PUT /admin/refunds/:refundId/closure', {
    access: 'admin',
    handler: ({ params, ...request }) =>
      runAdminTransaction(request, (transaction) => closeRefund(transaction, params.refundId)),
  }),
];
