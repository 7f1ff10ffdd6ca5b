import type { Product } from '@padel/core/contract/products.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { computeBalance, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { buildProductCharge, listProductLines } from '@padel/core/domain/billing/products.ts';
import { WALK_IN_NAME } from '@padel/core/domain/customers.ts';
import { canEditProducts } from '@padel/core/domain/orders.ts';
import { LIMITS } from '@padel/core/limits.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { findOrCreateCustomer, getCustomerForOrder } from '../customers/findOrCreateCustomer.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { buildProductsSubject, notifyCustomer } from '../orders/notifyCustomer.ts';
import { logReduction } from '../orders/orderEvents.ts';
import type { PayeeActor } from '../orders/payeeActions.ts';
import { createPaidSale } from '../orders/sales.ts';
import { getOfferings } from './offerings.ts';

type QuantityChange = RouteBody<'PUT /clubs/:clubId/orders/:orderId/products/:productId'> & {
  productId: string;
};

function getProduct(products: readonly Product[], productId: string): Product {
  const product = products.find(({ id }) => id === productId);
  if (!product) throw createNotFoundError('productId');
  return product;
}

/** A product that is already on the order keeps its name and price, even if it has been deleted. */
export async function setProductQuantity(
  transaction: Transaction,
  order: OrderRow,
  { actorId }: PayeeActor,
  change: QuantityChange,
): Promise<void> {
  const { db } = transaction;
  if (!canEditProducts(order)) throw new ApiError('products_not_editable');
  const { charges, entries } = await getLedger(db, order.id);
  const line = listProductLines(charges).find(({ id }) => id === change.productId) ?? {
    ...getProduct((await getOfferings(db, order.clubId)).products, change.productId),
    quantity: 0,
  };
  assertUnchanged(line, change);
  if (change.quantity === line.quantity) return;

  const charge = buildProductCharge({ ...line, quantity: change.quantity - line.quantity });
  const { totalTetri, productTetri } = computeBalance({ charges: [...charges, charge], entries });
  if (charge.amountTetri > 0 && totalTetri > LIMITS.amountTetri)
    throw createValidationError('quantity', `must keep totalTetri at most ${LIMITS.amountTetri}`);
  await addCharges(transaction, order, [charge], actorId);
  const reductionTetri = -charge.amountTetri;
  logReduction(transaction, order, actorId, { action: 'productRemoved', reductionTetri });
  await notifyCustomer(transaction, order, {
    type: 'bookings.productsChanged',
    actorId,
    subject: buildProductsSubject(order.id),
    params: { productTetri },
  });
}

/** Returns the id of the sale's order. */
export function sellProducts(
  context: Context,
  staff: Staff,
  { items, method, customerId, expectedAmountTetri }: RouteBody<'POST /clubs/:clubId/sales'>,
  idempotency?: IdempotentRequest,
): Promise<string> {
  return runIdempotentWrite(context, idempotency, async (transaction, id) => {
    const club = await beginStaffWrite(transaction, staff);
    const { products } = await getOfferings(transaction.db, club.id);
    const charges = items.map(({ productId, quantity }) =>
      buildProductCharge({ ...getProduct(products, productId), quantity }),
    );
    const dueTetri = sumAmounts(charges);
    if (dueTetri !== expectedAmountTetri) throw new ApiError('amount_due_changed', { dueTetri });

    const owner = { clubId: club.id };
    const walkInContact = { customerName: WALK_IN_NAME, customerPhone: null };
    const customer = await (customerId
      ? getCustomerForOrder(transaction, owner, customerId)
      : findOrCreateCustomer(transaction, owner, walkInContact));
    const draft = { id, kind: 'sale', customer, charges, method } as const;
    await createPaidSale(transaction, club, draft, staff.userId);
  });
}
