import { randomUUID } from 'node:crypto';
import { type OnConflictBuilder, type Selectable, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Tables } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

export type CustomerOwner = Readonly<{ clubId: string } | { coachId: string }>;

/** `customerPhone` is E.164. */
export type Contact = Readonly<{ customerName: string | null; customerPhone: string | null }>;

export type CustomerRow = Pick<
  Selectable<Tables['customers']>,
  'id' | 'userId' | 'phone' | 'discountPercent'
>;

export function getOwnerId(owner: CustomerOwner): string {
  return 'clubId' in owner ? owner.clubId : owner.coachId;
}

/** The lock keeps a merge from deleting a record before its new order is inserted. */
function selectCustomersForOrder({ db }: Transaction, owner: CustomerOwner) {
  return db
    .selectFrom('customers')
    .select(['id', 'userId', 'phone', 'discountPercent'])
    .where('ownerId', '=', getOwnerId(owner))
    .forKeyShare();
}

export function getCustomerForOrder(
  transaction: Transaction,
  owner: CustomerOwner,
  customerId: string,
): Promise<CustomerRow> {
  return selectCustomersForOrder(transaction, owner)
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('customerId'));
}

/** Adds `customer` to each of `contacts`: the record with its number, which keeps its name, or else a new one. */
export async function attachCustomers<Item extends Contact>(
  transaction: Transaction,
  owner: CustomerOwner,
  contacts: readonly Item[],
): Promise<(Item & { customer: CustomerRow })[]> {
  const { db, now } = transaction;
  const candidates = contacts.map((contact) => ({ contact, id: randomUUID() }));
  // The first name for a number is the one that a new record gets.
  const candidateByKey = new Map(
    candidates
      .toReversed()
      .map((candidate) => [candidate.contact.customerPhone ?? candidate.id, candidate]),
  );
  const customers = await db
    .insertInto('customers')
    .values(
      [...candidateByKey.values()].map(({ id, contact }) => ({
        ...owner,
        id,
        name: contact.customerName,
        phone: contact.customerPhone,
        createdAt: now,
      })),
    )
    // The update changes nothing. It makes the statement lock and return an existing record.
    .onConflict((conflict) =>
      targetPhoneConflict(conflict).doUpdateSet((eb) => ({ phone: eb.ref('excluded.phone') })),
    )
    .returning(['id', 'userId', 'phone', 'discountPercent'])
    .execute();
  const customerByKey = new Map(
    customers.map((customer) => [customer.phone ?? customer.id, customer]),
  );
  return candidates.flatMap(({ contact, id }) => {
    const customer = customerByKey.get(contact.customerPhone ?? id);
    return customer ? { ...contact, customer } : [];
  });
}

export async function findOrCreateCustomer(
  transaction: Transaction,
  owner: CustomerOwner,
  contact: Contact,
): Promise<CustomerRow> {
  const [result] = await attachCustomers(transaction, owner, [contact]);
  if (!result) throw new Error('attachCustomers must return one item per contact');
  return result.customer;
}

function targetPhoneConflict(conflict: OnConflictBuilder<Tables, 'customers'>) {
  return conflict.columns(['phone', 'ownerId']).where('phone', 'is not', null);
}

/**
 * Links the owner's record with the number of the locked user, or creates one. An unlinked record was
 * quoted without its discount, so the caller applies `unquotedDiscountPercent` to the court's price.
 */
export function linkCustomerAccount(
  { db, now }: Transaction,
  owner: CustomerOwner,
  userId: string,
): Promise<{ id: string; unquotedDiscountPercent: number }> {
  const user = db.selectFrom('users').where('id', '=', userId);
  // The subquery sees the record as it was before this statement.
  const unquotedDiscountPercent = sql<number>`case when exists (
    select from customers as linked where linked.id = customers.id and linked.user_id is not null
  ) then 0 else discount_percent end`;
  return db
    .insertInto('customers')
    .values({
      ...owner,
      userId,
      name: user.select('displayName'),
      phone: user.select('phone'),
      createdAt: now,
    })
    .onConflict((conflict) => targetPhoneConflict(conflict).doUpdateSet({ userId }))
    .returning(['id', unquotedDiscountPercent.as('unquotedDiscountPercent')])
    .executeTakeFirstOrThrow();
}
