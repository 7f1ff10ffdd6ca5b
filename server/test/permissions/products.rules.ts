import { buildSale } from '../support/credit.ts';
import { CLUB_STAFF } from './callers.ts';
import { defineDeskRule } from './deskRule.ts';

function defineOfferingRules(path, idName, createOffering, body) {
  const prepareOffering = async ({ desk }) => ({
    params: { [idName]: (await createOffering(desk)).id },
  });
  return {
    [`POST ${path}`]: defineDeskRule(() => ({ body }), CLUB_STAFF),
    [`PATCH ${path}/:${idName}`]: defineDeskRule(
      async (resources) => ({ ...(await prepareOffering(resources)), body }),
      CLUB_STAFF,
    ),
    [`DELETE ${path}/:${idName}`]: defineDeskRule(prepareOffering, CLUB_STAFF),
  };
}

export default {
  'GET /clubs/:clubId/offerings': defineDeskRule(),
  ...defineOfferingRules('/clubs/:clubId/products', 'productId', (desk) => desk.createProduct(), {
    name: 'Water',
    priceTetri: 300,
  }),
  ...defineOfferingRules(
    '/clubs/:clubId/credit-packages',
    'creditPackageId',
    (desk) => desk.createCreditPackage(),
    { amountTetri: 20_000, bonusTetri: 2000 },
  ),
  'PUT /clubs/:clubId/orders/:orderId/products/:productId': defineDeskRule(async ({ desk }) => ({
    params: {
      orderId: (await desk.createBooking()).id,
      productId: (await desk.createProduct()).id,
    },
    body: { quantity: 2 },
  })),
  'POST /clubs/:clubId/sales': defineDeskRule(async ({ scenario, club, owner, desk }) => ({
    body: buildSale((await desk.createProduct()).id, 1, {
      customerId: await scenario.linkCustomer(club, owner),
    }),
  })),
  'POST /clubs/:clubId/sales/:orderId/cancellation': defineDeskRule(async ({ desk }) => ({
    params: { orderId: (await desk.sellProducts(buildSale((await desk.createProduct()).id))).id },
  })),
};
