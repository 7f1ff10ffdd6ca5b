import type { RouteBody } from '@padel/core/contract/types.ts';
import { hasAmount } from '@padel/core/domain/billing/ledger.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { assertCustomerNotBanned } from '../customers/bans.ts';
import { getCustomerForOrder } from '../customers/findOrCreateCustomer.ts';
import { addCreditEntries } from '../ledger/writeCredit.ts';
import { announceCreditChange } from '../orders/notifyCustomer.ts';
import { createPaidSale } from '../orders/sales.ts';

type CreditPurchase = RouteBody<'POST /clubs/:clubId/customers/:customerId/credit-purchases'> & {
  customerId: string;
};

async function assertPackageOffered(
  { db }: Transaction,
  clubId: string,
  { amountTetri, bonusTetri }: CreditPurchase,
): Promise<void> {
  await db
    .selectFrom('creditPackages')
    .select('id')
    .where((eb) => eb.and({ clubId, amountTetri, bonusTetri }))
    .executeTakeFirstOrThrow(() => new ApiError('credit_package_changed'));
}

/** Returns the id of the purchase's order. */
export function sellCredit(
  context: Context,
  staff: Staff,
  purchase: CreditPurchase,
  idempotency?: IdempotentRequest,
): Promise<string> {
  const { clubId, userId: actorId } = staff;
  const { customerId, amountTetri, bonusTetri, method } = purchase;
  return runIdempotentWrite(context, idempotency, async (transaction, orderId) => {
    const club = await beginStaffWrite(transaction, staff);
    const customer = await getCustomerForOrder(transaction, { clubId }, customerId);
    await assertCustomerNotBanned(transaction.db, clubId, customer);
    if (bonusTetri > 0) await assertPackageOffered(transaction, clubId, purchase);

    const charges = [{ kind: 'credit', payee: 'club', amountTetri } as const];
    const draft = { id: orderId, kind: 'credit_purchase', customer, charges, method } as const;
    await createPaidSale(transaction, club, draft, actorId);
    const entries = [
      { kind: 'purchase', customerId, orderId, amountTetri },
      { kind: 'bonus', customerId, orderId, amountTetri: bonusTetri },
    ] as const;
    await addCreditEntries(transaction, club, entries.filter(hasAmount), actorId);
    await announceCreditChange(
      transaction,
      { clubId, customerId },
      'bookings.creditAdded',
      actorId,
    );
  });
}
