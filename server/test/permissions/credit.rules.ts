import { buildAmount } from '../support/orders.ts';
import { CLUB_STAFF, SIGNED_IN } from './callers.ts';
import { defineDeskRule } from './deskRule.ts';

const CUSTOMER_PATH = '/clubs/:clubId/customers/:customerId';

const prepareCustomer =
  (body?) =>
  async ({ scenario, club, owner }) => ({
    params: { customerId: await scenario.linkCustomer(club, owner) },
    body,
  });

export default {
  'GET /me/credits': { allowedCallers: SIGNED_IN },
  [`GET ${CUSTOMER_PATH}/credit-entries`]: defineDeskRule(prepareCustomer()),
  [`POST ${CUSTOMER_PATH}/credit-purchases`]: defineDeskRule(prepareCustomer(buildAmount(1000))),
  [`PUT ${CUSTOMER_PATH}/credit`]: defineDeskRule(
    prepareCustomer({ creditTetri: 1000, reason: 'Gift' }),
    CLUB_STAFF,
  ),
  [`PUT ${CUSTOMER_PATH}/link-confirmation`]: defineDeskRule(prepareCustomer({})),
};
