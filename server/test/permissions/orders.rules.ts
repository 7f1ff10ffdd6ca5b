import { bookLesson, cancelLesson, createCoach } from '../support/coaches.ts';
import { createMatchOnBooking } from '../support/matches.ts';
import { buildSlot } from '../support/slots.ts';
import { CLUB_STAFF, FRONT_DESK, OWNER, SIGNED_IN } from './callers.ts';
import { defineDeskRule } from './deskRule.ts';

const CASH = { amountTetri: 1000, method: 'cash' };

const prepareOrder =
  (body?, paymentMethod?) =>
  async ({ owner, club }) => ({
    params: { orderId: (await owner.bookCourt(buildSlot(club), paymentMethod)).id },
    body,
  });

/** `owner` is the coach, and holds the cash for a cancelled lesson. */
const prepareTaughtOrder =
  (body?) =>
  async ({ server, scenario, club, owner, manager }) => {
    const coach = await createCoach(server, scenario, { user: owner, clubs: [club] });
    const lesson = await bookLesson(manager, coach.buildLesson());
    await coach.setCashPayment(lesson);
    await cancelLesson(manager, lesson);
    return { params: { orderId: lesson.id }, body };
  };

export default {
  'GET /orders/:orderId': {
    allowedCallers: [...OWNER, ...FRONT_DESK],
    prepareInput: prepareOrder(),
  },
  'POST /orders/:orderId/payments': {
    allowedCallers: OWNER,
    prepareInput: prepareOrder({ method: 'card', expectedAmountTetri: 7000 }),
  },
  'PUT /orders/:orderId/shares/:occupantId': {
    allowedCallers: OWNER,
    prepareInput: async ({ owner, manager, club }) => {
      const { booking } = await createMatchOnBooking(club, [owner, manager]);
      return {
        params: { orderId: booking.id, occupantId: manager.id },
        body: { isPaidDirectly: true },
      };
    },
  },
  'POST /orders/:orderId/confirmation': {
    allowedCallers: OWNER,
    prepareInput: prepareOrder(undefined, 'card'),
  },
  'GET /clubs/:clubId/orders': defineDeskRule(),
  'POST /clubs/:clubId/orders/:orderId/desk-payments': defineDeskRule(prepareOrder(CASH)),
  'POST /clubs/:clubId/orders/:orderId/desk-returns': defineDeskRule(async ({ desk }) => {
    const { id: orderId } = await desk.createBooking();
    await desk.recordPayment(orderId, CASH);
    await desk.cancelBooking(orderId);
    return { params: { orderId }, body: CASH };
  }),
  'PUT /clubs/:clubId/orders/:orderId/transfers/:transferId/reversal': defineDeskRule(
    async ({ desk }) => {
      const { id: orderId, transfers } = await desk.recordPayment(
        (await desk.createBooking()).id,
        CASH,
      );
      return {
        params: { orderId, transferId: transfers[0].id },
        body: { reason: 'Wrong booking' },
      };
    },
  ),
  'PUT /clubs/:clubId/orders/:orderId/fee-waiver': defineDeskRule(prepareOrder(), CLUB_STAFF),
  'GET /me/coach/orders': { allowedCallers: SIGNED_IN },
  'POST /me/coach/orders/:orderId/cash-returns': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtOrder({ amountTetri: 1000 }),
  },
  'PUT /me/coach/orders/:orderId/write-off': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtOrder(),
  },
  'DELETE /me/coach/orders/:orderId/write-off': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtOrder(),
  },
  'PUT /me/coach/orders/:orderId/fee-waiver': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtOrder(),
  },
};
