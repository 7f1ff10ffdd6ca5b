import { type } from 'arktype';
import { LIMITS } from '../limits.ts';
import { DeskPayment } from './orders.ts';
import { Order } from './orderViews.ts';
import { AmountTetri, Id, Name, PositiveTetri, Precondition } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const Product = type({
  id: 'string',
  name: 'string',
  priceTetri: 'number',
  /** Whether the club's public page shows it. */
  isListed: 'boolean',
});
export type Product = typeof Product.infer;

/** The customer pays `amountTetri`, and gets that much credit plus `bonusTetri`. */
const CreditPackage = type({ id: 'string', amountTetri: 'number', bonusTetri: 'number' });
export type CreditPackage = typeof CreditPackage.infer;

const Offerings = type({ products: Product.array(), creditPackages: CreditPackage.array() });
export type Offerings = typeof Offerings.infer;

const ProductFields = type({ name: Name, priceTetri: PositiveTetri, isListed: 'boolean' });
const CreditPackageFields = type({ amountTetri: PositiveTetri, bonusTetri: AmountTetri });
const Quantity = type('number.integer >= 0').atMost(LIMITS.productQuantity);

export const productRoutes = {
  'GET /clubs/:clubId/offerings': {
    summary: 'What the desk sells: products by name, and credit packages by amount',
    response: Offerings,
  },
  'POST /clubs/:clubId/products': {
    summary: 'Adds a product',
    body: ProductFields.merge({ isListed: 'boolean = true' }),
    response: type({ id: 'string' }),
    status: 201,
  },
  'PATCH /clubs/:clubId/products/:productId': {
    summary: 'Edits a product. Orders keep the name and price at which they got it',
    body: ProductFields.partial().merge(Precondition),
  },
  'DELETE /clubs/:clubId/products/:productId': {
    summary: 'Deletes a product. Orders keep their charges for it',
  },
  'POST /clubs/:clubId/credit-packages': {
    summary: 'Adds a credit package',
    body: CreditPackageFields,
    response: type({ id: 'string' }),
    status: 201,
  },
  'PATCH /clubs/:clubId/credit-packages/:creditPackageId': {
    summary: 'Edits a credit package. Credit that is already sold does not change',
    body: CreditPackageFields.partial().merge(Precondition),
  },
  'DELETE /clubs/:clubId/credit-packages/:creditPackageId': { summary: 'Deletes a credit package' },
  'PUT /clubs/:clubId/orders/:orderId/products/:productId': {
    summary: 'Sets the quantity of a product on a confirmed court booking',
    /** `expected` takes `quantity`, and the `priceTetri` of one unit. */
    body: Precondition.merge({ quantity: Quantity }),
    response: Order,
  },
  'POST /clubs/:clubId/sales': {
    summary: 'Sells products without a booking, paid in full at once',
    body: DeskPayment.pick('method').merge({
      items: type({ productId: Id, quantity: Quantity.atLeast(1) })
        .array()
        .atLeastLength(1)
        .atMostLength(LIMITS.productsPerClub),
      expectedAmountTetri: PositiveTetri,
      /** Needed only to pay from credit. */
      'customerId?': Id,
    }),
    response: Order,
    status: 201,
  },
} as const satisfies RouteTable;

export const productErrors = {
  product_name_taken: 409,
  credit_package_amount_taken: 409,
  offering_limit_reached: 409,
  products_not_editable: 409,
} as const satisfies ErrorTable;
