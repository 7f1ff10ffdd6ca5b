import type { Charge } from './ledger.ts';

/** `priceTetri` is the price of one unit. */
export type ProductLine = Readonly<{
  id: string;
  name: string;
  priceTetri: number;
  quantity: number;
}>;

export function buildProductCharge({ id, name, priceTetri, quantity }: ProductLine): Charge {
  return {
    kind: 'product',
    payee: 'club',
    amountTetri: priceTetri * quantity,
    productId: id,
    productName: name,
    quantity,
  };
}

/** Returns an order's products. A line keeps its first name and price until its quantity is 0. */
export function listProductLines(charges: readonly Charge[]): ProductLine[] {
  const lineById = new Map<string, ProductLine>();
  for (const { productId: id, productName: name, quantity, amountTetri } of charges) {
    if (!id || !name || !quantity) continue;
    const line = lineById.get(id) ?? { id, name, priceTetri: amountTetri / quantity, quantity: 0 };
    if (line.quantity + quantity === 0) lineById.delete(id);
    else lineById.set(id, { ...line, quantity: line.quantity + quantity });
  }
  return [...lineById.values()];
}
