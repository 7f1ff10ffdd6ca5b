import { defineRoute } from '../../http/defineRoute.ts';
import { confirmOrderWithoutCard, payByCard } from './cardPayments.ts';
import { collectDebt } from './collectDebt.ts';
import { payFromCredit } from './creditPayments.ts';
import { getOrder } from './getOrder.ts';
import { listMoneyLines } from './listMoneyLines.ts';
import { listOrders } from './listOrders.ts';
import { changeOrder, returnOverpayment, takeSharedPayment, waiveFee } from './payeeActions.ts';
import { cancelSale, correctDeskTransfer } from './sales.ts';
import { setDirectPayment } from './shares/setDirectPayment.ts';
import { reverseWriteOff, writeOffCoachDebt, writeOffDebts } from './writeOffs.ts';

export const orderRoutes = [
  defineRoute('GET /orders/:orderId', {
    access: 'user',
    handler: ({ context, user, params }) => getOrder(context, user, params.orderId),
  }),
  defineRoute('POST /orders/:orderId/payments', {
    access: 'user',
    handler: ({ context, user, params, body, idempotency }) => {
      const payOrder = body.method === 'card' ? payByCard : payFromCredit;
      return payOrder(context, user, { ...params, ...body }, idempotency);
    },
  }),
  defineRoute('PUT /orders/:orderId/shares/:occupantId', {
    access: 'user',
    handler: ({ context, user, params, body }) =>
      setDirectPayment(context, user, params, body.isPaidDirectly),
  }),
  defineRoute('POST /orders/:orderId/confirmation', {
    access: 'user',
    handler: ({ context, user, params }) => confirmOrderWithoutCard(context, user, params.orderId),
  }),

  defineRoute('GET /clubs/:clubId/orders', {
    access: 'takePayments',
    handler: ({ context, params, query }) => listOrders(context, 'club', params.clubId, query),
  }),
  defineRoute('POST /clubs/:clubId/orders/:orderId/desk-payments', {
    access: 'takePayments',
    handler: (request) => changeOrder(request, request.staff, takeSharedPayment, request.body),
  }),
  defineRoute('POST /clubs/:clubId/orders/:orderId/desk-returns', {
    access: 'takePayments',
    handler: (request) => changeOrder(request, request.staff, returnOverpayment, request.body),
  }),
  defineRoute('PUT /clubs/:clubId/orders/:orderId/transfers/:transferId/reversal', {
    access: 'takePayments',
    handler: (request) => {
      const { staff, params, body } = request;
      return changeOrder(request, staff, correctDeskTransfer, { ...params, ...body, staff });
    },
  }),
  defineRoute('PUT /clubs/:clubId/orders/:orderId/fee-waiver', {
    access: 'waiveCharges',
    handler: (request) => changeOrder(request, request.staff, waiveFee, undefined),
  }),
  defineRoute('POST /clubs/:clubId/sales/:orderId/cancellation', {
    access: 'takePayments',
    handler: (request) => changeOrder(request, request.staff, cancelSale, request.staff),
  }),

  defineRoute('GET /clubs/:clubId/customers/:customerId/money-lines', {
    access: 'takePayments',
    handler: ({ context, params, query }) => listMoneyLines(context, params, query),
  }),
  defineRoute('POST /clubs/:clubId/customers/:customerId/debt-payments', {
    access: 'takePayments',
    handler: ({ context, staff, params, body, idempotency }) =>
      collectDebt(context, staff, params.customerId, body, idempotency),
  }),
  defineRoute('POST /clubs/:clubId/write-offs', {
    access: 'waiveCharges',
    handler: ({ context, staff, body, idempotency }) =>
      writeOffDebts(context, staff, body, idempotency),
  }),
  defineRoute('DELETE /clubs/:clubId/orders/:orderId/write-off', {
    access: 'waiveCharges',
    handler: (request) => changeOrder(request, request.staff, reverseWriteOff, undefined),
  }),

  defineRoute('GET /me/coach/orders', {
    access: 'user',
    handler: ({ context, user, query }) => listOrders(context, 'coach', user.id, query),
  }),
  defineRoute('POST /me/coach/orders/:orderId/cash-returns', {
    access: 'user',
    handler: (request) =>
      changeOrder(request, null, returnOverpayment, { ...request.body, method: 'cash' }),
  }),
  defineRoute('PUT /me/coach/orders/:orderId/fee-waiver', {
    access: 'user',
    handler: (request) => changeOrder(request, null, waiveFee, undefined),
  }),
  defineRoute('PUT /me/coach/orders/:orderId/write-off', {
    access: 'user',
    handler: (request) => changeOrder(request, null, writeOffCoachDebt, undefined),
  }),
  defineRoute('DELETE /me/coach/orders/:orderId/write-off', {
    access: 'user',
    handler: (request) => changeOrder(request, null, reverseWriteOff, undefined),
  }),
];
