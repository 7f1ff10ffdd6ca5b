import type { Generated } from 'kysely';

export type ProductTables = {
  products: {
    id: string;
    clubId: string;
    name: string;
    priceTetri: number;
    isListed: Generated<boolean>;
  };
  creditPackages: { id: string; clubId: string; amountTetri: number; bonusTetri: number };
};
