import { defineRoute } from '../../http/defineRoute.ts';
import { getOrder } from '../orders/getOrder.ts';
import { changeOrder } from '../orders/payeeActions.ts';
import { createOffering, deleteOffering, getOfferings, updateOffering } from './offerings.ts';
import { sellProducts, setProductQuantity } from './sellProducts.ts';

export const productRoutes = [
  defineRoute('GET /clubs/:clubId/offerings', {
    access: 'takePayments',
    handler: ({ context, params }) => getOfferings(context.db, params.clubId),
  }),
  defineRoute('POST /clubs/:clubId/products', {
    access: 'editSettings',
    handler: (request) => createOffering(request, 'products', request.body),
  }),
  defineRoute('PATCH /clubs/:clubId/products/:productId', {
    access: 'editSettings',
    handler: (request) =>
      updateOffering(request, 'products', request.params.productId, request.body),
  }),
  defineRoute('DELETE /clubs/:clubId/products/:productId', {
    access: 'editSettings',
    handler: (request) => deleteOffering(request, 'products', request.params.productId),
  }),
  defineRoute('POST /clubs/:clubId/credit-packages', {
    access: 'editSettings',
    handler: (request) => createOffering(request, 'creditPackages', request.body),
  }),
  defineRoute('PATCH /clubs/:clubId/credit-packages/:creditPackageId', {
    access: 'editSettings',
    handler: (request) =>
      updateOffering(request, 'creditPackages', request.params.creditPackageId, request.body),
  }),
  defineRoute('DELETE /clubs/:clubId/credit-packages/:creditPackageId', {
    access: 'editSettings',
    handler: (request) => deleteOffering(request, 'creditPackages', request.params.creditPackageId),
  }),

  defineRoute('PUT /clubs/:clubId/orders/:orderId/products/:productId', {
    access: 'takePayments',
    handler: (request) =>
      changeOrder(request, request.staff, setProductQuantity, {
        ...request.params,
        ...request.body,
      }),
  }),
  defineRoute('POST /clubs/:clubId/sales', {
    access: 'takePayments',
    handler: async ({ context, user, staff, body, idempotency }) =>
      getOrder(context, user, await sellProducts(context, staff, body, idempotency)),
  }),
];
