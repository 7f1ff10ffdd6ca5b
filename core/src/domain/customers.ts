/** A customer is `absent` once their last visit is older than this. */
export const ABSENCE_DAYS = 30;

export const CUSTOMER_FILTERS = ['all', 'owing', 'owed', 'withCredit', 'absent', 'banned'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

export const MIN_SUGGESTION_LENGTH = 2;

/** The name of the record of a sale that names no customer. A deleted customer's name is null. */
export const WALK_IN_NAME = '';

type Contact = Readonly<{ isLinked: boolean; phone: string | null }>;

/** Returns the record whose number and account a merge keeps: the linked one, or else `customer` if it has a number. */
export function selectMergedContact<Item extends Contact>(customer: Item, duplicate: Item): Item {
  return duplicate.isLinked || !customer.phone ? duplicate : customer;
}
