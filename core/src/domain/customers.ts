type Contact = Readonly<{ isLinked: boolean; phone: string | null }>;

/** Returns the record whose number and account a merge keeps: the linked one, or else `customer` if it has a number. */
export function selectMergedContact<Item extends Contact>(customer: Item, duplicate: Item): Item {
  return duplicate.isLinked || !customer.phone ? duplicate : customer;
}
