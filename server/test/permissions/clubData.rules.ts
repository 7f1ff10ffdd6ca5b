import { FRIDAY, TODAY } from '../support/slots.ts';
import { CLUB_STAFF, EVERYONE } from './callers.ts';

const file = Buffer.from(`Date,Start,End,Court,Customer\n${FRIDAY},18:00,19:00,Court 1,Nino`);
const query = { firstDate: TODAY, lastDate: FRIDAY };

const createRule = (input = {}) => ({
  allowedCallers: CLUB_STAFF,
  prepareInput: ({ club }) => ({ params: { clubId: club.id }, ...input }),
});

export default {
  'POST /clubs/:clubId/import-previews': createRule({ file }),
  'POST /clubs/:clubId/imports': createRule({ file }),
  'GET /clubs/:clubId/import-template': createRule(),
  'GET /clubs/:clubId/booking-export': createRule({ query }),
  'GET /clubs/:clubId/customer-export': createRule(),
  'GET /clubs/:clubId/payment-export': createRule({ query }),
  'GET /clubs/:clubId/report': createRule({ query }),
  'GET /clubs/:clubId/events': { ...createRule(), allowedCallers: EVERYONE },
  'GET /clubs/:clubId/listed-products': { ...createRule(), allowedCallers: EVERYONE },
  'GET /club-slugs/:slug': {
    allowedCallers: EVERYONE,
    prepareInput: ({ club }) => ({ params: { slug: club.slug } }),
  },
};
