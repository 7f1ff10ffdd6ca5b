export type ProductTables = {
  products: { id: string; clubId: string; name: string; priceTetri: number };
  creditPackages: { id: string; clubId: string; amountTetri: number; bonusTetri: number };
};
