import { defineRoute } from '../../http/defineRoute.ts';
import { resolveClubSlug } from '../clubs/slugs.ts';
import { getClubEvents } from './getClubEvents.ts';
import { getListedProducts } from './getListedProducts.ts';

export const clubPageRoutes = [
  defineRoute('GET /club-slugs/:slug', {
    access: 'public',
    handler: ({ context, params }) => resolveClubSlug(context.db, params.slug),
  }),
  defineRoute('GET /clubs/:clubId/events', {
    access: 'personalized',
    handler: ({ context, user, params }) => getClubEvents(context, params.clubId, user?.id ?? null),
  }),
  defineRoute('GET /clubs/:clubId/listed-products', {
    access: 'public',
    handler: ({ context, params }) => getListedProducts(context.db, params.clubId),
  }),
];
