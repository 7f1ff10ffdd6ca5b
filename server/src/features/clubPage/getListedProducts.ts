import type { Database } from '../../database/schema.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';

export async function getListedProducts(db: Database, clubId: string) {
  // An external club's console cannot edit the products that it had as a managed one.
  if ((await getActiveClub(db, clubId)).kind === 'external') return { products: [] };
  const products = await db
    .selectFrom('products')
    .select(['name', 'priceTetri'])
    .where((eb) => eb.and({ clubId, isListed: true }))
    .orderBy('name')
    .execute();
  return { products };
}
