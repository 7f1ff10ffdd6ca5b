import type { Transaction } from '../../context.ts';
import { createValidationError } from '../../http/ApiError.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { assertCustomerNotBanned } from './bans.ts';
import {
  type CustomerOwner,
  type CustomerRow,
  findOrCreateCustomer,
  getCustomerForOrder,
} from './findOrCreateCustomer.ts';

export type CustomerChoice = Readonly<{
  customerId?: string | null;
  customerName?: string;
  customerPhone?: string | null;
}>;

/** Returns the record of `owner` that was picked, or the one for the typed name and number, for an order at `clubId`. */
export async function resolveCustomer(
  transaction: Transaction,
  clubId: string,
  { customerId, customerName, customerPhone }: CustomerChoice,
  owner: CustomerOwner = { clubId },
): Promise<CustomerRow> {
  if (!customerId && !customerName)
    throw createValidationError('customerName', 'must be present unless customerId is');
  const customer = customerId
    ? await getCustomerForOrder(transaction, owner, customerId)
    : await findOrCreateCustomer(transaction, owner, {
        customerName: customerName ?? null,
        customerPhone: customerPhone ? normalizePhone(customerPhone, 'customerPhone') : null,
      });
  await assertCustomerNotBanned(transaction.db, clubId, customer);
  return customer;
}
