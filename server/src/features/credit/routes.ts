import { defineRoute } from '../../http/defineRoute.ts';
import { listOwnCredits } from '../ledger/readCredit.ts';
import { getOrder } from '../orders/getOrder.ts';
import { confirmLink, correctCredit } from './editCredit.ts';
import { listCreditEntries } from './listCreditEntries.ts';
import { sellCredit } from './sellCredit.ts';

export const creditRoutes = [
  defineRoute('GET /me/credits', {
    access: 'user',
    handler: async ({ context, user }) => ({
      items: await listOwnCredits(context.db, user.id),
      nextCursor: null,
    }),
  }),
  defineRoute('GET /clubs/:clubId/customers/:customerId/credit-entries', {
    access: 'serveCustomers',
    handler: ({ context, params, query }) => listCreditEntries(context.db, params, query),
  }),
  defineRoute('POST /clubs/:clubId/customers/:customerId/credit-purchases', {
    access: 'takePayments',
    handler: async ({ context, user, staff, params, body, idempotency }) =>
      getOrder(
        context,
        user,
        await sellCredit(context, staff, { ...params, ...body }, idempotency),
      ),
  }),
  defineRoute('PUT /clubs/:clubId/customers/:customerId/credit', {
    access: 'correctCredit',
    handler: ({ context, staff, params, body, idempotency }) =>
      correctCredit(context, staff, { ...params, ...body }, idempotency),
  }),
  defineRoute('PUT /clubs/:clubId/customers/:customerId/link-confirmation', {
    access: 'serveCustomers',
    handler: ({ context, staff, params, body }) =>
      confirmLink(context, staff, params.customerId, body),
  }),
];
