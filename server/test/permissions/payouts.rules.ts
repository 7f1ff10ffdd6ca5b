import { createCoach } from '../support/coaches.ts';
import { bookCourtByCard, createDeskClient } from '../support/frontDesk.ts';
import { createFailingRefund } from '../support/moderation.ts';
import { bookLessonPaidToCoach, recordPayout, recordSettlement } from '../support/payouts.ts';
import { buildSlot, TODAY } from '../support/slots.ts';
import { ADMIN, CLUB_STAFF, FRONT_DESK, OWNER, SIGNED_IN } from './callers.ts';

const query = { firstDate: TODAY, lastDate: TODAY };
const prepareClub = ({ club }) => ({ params: { clubId: club.id, payeeId: club.id }, query });

/** `owner` is a coach who owes the club 50 GEL. */
async function prepareCoach({ server, scenario, club, owner, manager }) {
  const coach = await createCoach(server, scenario, { user: owner, clubs: [club] });
  await bookLessonPaidToCoach({ coach, student: manager });
  return { params: { clubId: club.id, coachId: coach.id }, query };
}

export default {
  'GET /admin/payees': { allowedCallers: ADMIN },
  'POST /admin/payees/:payeeId/payouts': {
    allowedCallers: ADMIN,
    prepareInput: async ({ scenario, club, owner }) => {
      await bookCourtByCard(scenario, owner, buildSlot(club));
      return { params: { payeeId: club.id }, body: { amountTetri: 100, bankReference: 'TRF-1' } };
    },
  },
  'PUT /admin/payees/:payeeId/payouts/:transferId/reversal': {
    allowedCallers: ADMIN,
    prepareInput: async ({ scenario, club, owner }) => {
      await bookCourtByCard(scenario, owner, buildSlot(club));
      const { body } = await recordPayout(await scenario.createAdmin(), club, 100);
      return { params: { payeeId: club.id, transferId: body.id }, body: { reason: 'Typo' } };
    },
  },
  'GET /admin/payouts': { allowedCallers: ADMIN, prepareInput: () => ({ query }) },
  'GET /admin/payees/:payeeId/statement': { allowedCallers: ADMIN, prepareInput: prepareClub },
  'GET /admin/payees/:payeeId/statement-export': {
    allowedCallers: ADMIN,
    prepareInput: prepareClub,
  },
  'GET /clubs/:clubId/statement': { allowedCallers: CLUB_STAFF, prepareInput: prepareClub },
  'GET /clubs/:clubId/statement-export': { allowedCallers: CLUB_STAFF, prepareInput: prepareClub },
  'GET /me/coach/statement': { allowedCallers: OWNER, prepareInput: prepareCoach },
  'GET /me/coach/statement-export': { allowedCallers: OWNER, prepareInput: prepareCoach },
  'GET /clubs/:clubId/coach-balances': { allowedCallers: FRONT_DESK, prepareInput: prepareCoach },
  'GET /clubs/:clubId/coach-balances/:coachId': {
    allowedCallers: FRONT_DESK,
    prepareInput: prepareCoach,
  },
  'POST /clubs/:clubId/coach-balances/:coachId/settlements': {
    allowedCallers: FRONT_DESK,
    prepareInput: async (resources) => ({
      params: (await prepareCoach(resources)).params,
      body: { expectedBalanceTetri: -5000, method: 'cash' },
    }),
  },
  'PUT /clubs/:clubId/coach-balances/:coachId/settlements/:transferId/reversal': {
    allowedCallers: FRONT_DESK,
    prepareInput: async (resources) => {
      const { params } = await prepareCoach(resources);
      const desk = createDeskClient(resources.club, resources.manager);
      await recordSettlement(desk, resources.owner, { expectedBalanceTetri: -5000 });
      const { items } = await desk.sendClubRequest('GET /clubs/:clubId/coach-balances/:coachId', {
        params,
      });
      return {
        params: { ...params, transferId: items[0].reversibleTransferId },
        body: { reason: 'Typo' },
      };
    },
  },
  'GET /me/coach/club-balances': { allowedCallers: SIGNED_IN },
  'GET /me/coach/club-balances/:clubId': { allowedCallers: OWNER, prepareInput: prepareCoach },
  'GET /admin/failing-refunds': { allowedCallers: ADMIN },
  'POST /admin/failing-refunds/:paymentId/attempts': {
    allowedCallers: ADMIN,
    prepareInput: async ({ server, scenario, club, owner }) => ({
      params: { paymentId: await createFailingRefund(server, scenario, club, owner) },
    }),
  },
  'PUT /admin/refunds/:refundId/closure': {
    allowedCallers: ADMIN,
    prepareInput: async ({ server, scenario, club, owner }) => ({
      params: await scenario.db
        .selectFrom('refunds')
        .select('id as refundId')
        .where('paymentId', '=', await createFailingRefund(server, scenario, club, owner))
        .executeTakeFirstOrThrow(),
    }),
  },
};
