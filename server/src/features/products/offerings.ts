import type { Precondition } from '@padel/core/contract/primitives.ts';
import type { CreditPackage, Offerings, Product } from '@padel/core/contract/products.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { mapConstraintErrors } from '../../database/mapConstraintErrors.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { type ClubRequest, editClub, editClubIdempotently } from '../clubSettings/editClub.ts';

// An offering is a product or a credit package. A manager edits both in the same way.

type OfferingTable = keyof Offerings;
type OfferingFields = Omit<Product, 'id'> | Omit<CreditPackage, 'id'>;

const TABLE_RULES = {
  products: {
    limit: LIMITS.productsPerClub,
    rethrowError: mapConstraintErrors(
      { products_unique_name: 'product_name_taken' },
      { field: 'name' },
    ),
  },
  creditPackages: {
    limit: LIMITS.creditPackagesPerClub,
    rethrowError: mapConstraintErrors(
      { credit_packages_unique_amount: 'credit_package_amount_taken' },
      { field: 'amountTetri' },
    ),
  },
};

const selectOfferings = prepareQuery((db, bindParameter: ParameterBinder<{ clubId: string }>) =>
  db
    .selectFrom('clubs')
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('products')
          .select(['products.id', 'products.name', 'priceTetri', 'isListed'])
          .whereRef('clubId', '=', 'clubs.id')
          .orderBy('products.name'),
      ).as('products'),
      jsonArrayFrom(
        eb
          .selectFrom('creditPackages')
          .select(['creditPackages.id', 'amountTetri', 'bonusTetri'])
          .whereRef('clubId', '=', 'clubs.id')
          .orderBy('amountTetri'),
      ).as('creditPackages'),
    ])
    .where('id', '=', bindParameter('clubId')),
);

export async function getOfferings(db: Database, clubId: string): Promise<Offerings> {
  const [offerings] = (await selectOfferings(db, { clubId })).rows;
  if (!offerings) throw createNotFoundError('clubId');
  return offerings;
}

export async function createOffering(
  request: ClubRequest,
  table: OfferingTable,
  fields: OfferingFields,
): Promise<{ id: string }> {
  const { limit, rethrowError } = TABLE_RULES[table];
  const offeringId = await editClubIdempotently(request, async ({ db }, club, id) => {
    if ((await getOfferings(db, club.id))[table].length >= limit)
      throw new ApiError('offering_limit_reached', { limit });
    await db
      .insertInto(table)
      .values({ ...fields, id, clubId: club.id })
      .execute()
      .catch(rethrowError);
  });
  return { id: offeringId };
}

export function updateOffering(
  request: ClubRequest,
  table: OfferingTable,
  id: string,
  { expected, ...change }: Partial<OfferingFields> & Precondition,
): Promise<void> {
  return editClub(request, async ({ db }, club) => {
    const offering = (await getOfferings(db, club.id))[table].find((item) => item.id === id);
    if (!offering) throw createNotFoundError('id');
    assertUnchanged(offering, { ...change, expected });
    await db
      .updateTable(table)
      .set({ ...offering, ...change })
      .where('id', '=', id)
      .execute()
      .catch(TABLE_RULES[table].rethrowError);
  });
}

export function deleteOffering(
  request: ClubRequest,
  table: OfferingTable,
  id: string,
): Promise<void> {
  return editClub(request, async ({ db }, club) => {
    await db.deleteFrom(table).where('id', '=', id).where('clubId', '=', club.id).execute();
  });
}
