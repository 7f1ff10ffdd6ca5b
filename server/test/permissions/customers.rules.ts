import { createDeskClient } from '../support/frontDesk.ts';
import { TODAY } from '../support/slots.ts';
import { CLUB_STAFF, SIGNED_IN, VERIFIED } from './callers.ts';
import { defineDeskRule } from './deskRule.ts';

const prepareCustomer = async ({ scenario, club, owner }) => ({
  params: { customerId: await scenario.linkCustomer(club, owner) },
});

const createUnpaidOrder = (desk) => desk.createBooking({ date: TODAY, startTime: '08:00' });

export default {
  'POST /clubs/:clubId/customer-suggestions': defineDeskRule(() => ({ body: { text: 'Nino' } })),
  'POST /me/coach/customer-suggestions': {
    allowedCallers: SIGNED_IN,
    prepareInput: () => ({ body: { text: 'Nino' } }),
  },
  'GET /clubs/:clubId/customers/:customerId/money-lines': defineDeskRule(prepareCustomer),
  'POST /clubs/:clubId/customers/:customerId/debt-payments': defineDeskRule(async ({ desk }) => ({
    params: { customerId: (await createUnpaidOrder(desk)).customerId },
    body: { method: 'cash', expectedAmountTetri: 5000 },
  })),
  'POST /clubs/:clubId/write-offs': defineDeskRule(
    async ({ desk }) => ({ body: { customerId: (await createUnpaidOrder(desk)).customerId } }),
    CLUB_STAFF,
  ),
  'DELETE /clubs/:clubId/orders/:orderId/write-off': defineDeskRule(async ({ desk }) => {
    const { id: orderId, customerId } = await createUnpaidOrder(desk);
    await desk.writeOffDebts({ customerId });
    return { params: { orderId } };
  }, CLUB_STAFF),
  'POST /clubs/:clubId/customer-searches': defineDeskRule(() => ({ body: { text: 'Nino' } })),
  'GET /clubs/:clubId/customer-totals': defineDeskRule(),
  'POST /clubs/:clubId/customers': defineDeskRule(({ owner }) => ({
    body: { name: 'Nino', phone: owner.phone },
  })),
  'GET /clubs/:clubId/customers/:customerId': defineDeskRule(prepareCustomer),
  'PATCH /clubs/:clubId/customers/:customerId': defineDeskRule(async (resources) => ({
    ...(await prepareCustomer(resources)),
    body: { note: 'Left-handed' },
  })),
  'POST /clubs/:clubId/customers/:customerId/merges': defineDeskRule(
    async (resources) => ({
      ...(await prepareCustomer(resources)),
      body: { duplicateId: (await resources.desk.createBooking()).customerId },
    }),
    CLUB_STAFF,
  ),
  'GET /me/link-requests': { allowedCallers: SIGNED_IN },
  'PUT /me/link-requests/:customerId': {
    // An answer about a record with another number succeeds, and changes nothing.
    allowedCallers: VERIFIED,
    prepareInput: async ({ club, manager, owner }) => {
      const { customerId } = await createDeskClient(club, manager).createBooking({
        customerPhone: owner.phone,
      });
      return { params: { customerId }, body: { isMine: true } };
    },
  },
};
