import { readAllPages, sendWrite } from '../requests.ts';
import { NO_TARGET } from '../runSummary.ts';
import { sendStaffWrite } from './frontDesk.ts';
import { pickManager } from './orders.ts';
import { DESK_METHODS } from './payeeActions.ts';

export function readPayoutBalances(simulation) {
  const actor = simulation.admins.pickItem();
  return readAllPages(simulation, { actor, routeKey: 'GET /admin/payees' });
}

export function readCoachBalances(simulation, clubId) {
  return readAllPages(simulation, {
    actor: pickManager(simulation, clubId),
    routeKey: 'GET /clubs/:clubId/coach-balances',
    params: { clubId },
  });
}

const defineRefundAction = ({ isCandidate, routeKey, factName, cases }) => ({
  weight: 0.6,
  cases,
  pickTarget: ({ admins }) => admins.pickItem(),
  executeOperation: async (simulation, actor) => {
    const refunds = await readAllPages(simulation, {
      actor,
      routeKey: 'GET /admin/failing-refunds',
    });
    const refund = simulation.random.pickItem(refunds.filter(isCandidate));
    if (!refund) return NO_TARGET;
    const { id: paymentId, refundId } = refund;
    return sendWrite(simulation, {
      actor,
      routeKey,
      params: { paymentId, refundId },
      listFacts: () => (factName ? [[factName, refundId, actor.id]] : []),
    });
  },
});

export const payoutOperations = {
  recordPayout: {
    weight: 0.5,
    cases: ['payout to a club', 'payout to a coach'],
    pickTarget: ({ admins }) => admins.pickItem(),
    executeOperation: async (simulation, actor) => {
      const { random } = simulation;
      const payees = await readPayoutBalances(simulation);
      const payee = random.pickItem(payees.filter(({ balanceTetri }) => balanceTetri > 0));
      if (!payee) return NO_TARGET;
      const amountTetri = random.pickAmount(payee.balanceTetri);
      return sendWrite(simulation, {
        actor,
        routeKey: 'POST /admin/payees/:payeeId/payouts',
        params: { payeeId: payee.id },
        body: { amountTetri, bankReference: `Transfer ${simulation.getNextIndex()}` },
        listFacts: () => [['transfer', `${payee.id} payout operator transfer`, -amountTetri]],
      });
    },
  },
  settleWithCoach: {
    weight: 0.6,
    cases: ['settlement paid by a club', 'settlement paid by a coach'],
    pickTarget: ({ clubs }) => clubs.pickItem(),
    executeOperation: async (simulation, { id: clubId }) => {
      const { random } = simulation;
      const balances = await readCoachBalances(simulation, clubId);
      const balance = random.pickItem(balances.filter(({ balanceTetri }) => balanceTetri !== 0));
      if (!balance) return NO_TARGET;
      const { coach, balanceTetri } = balance;
      const amountTetri = random.pickAmount(Math.abs(balanceTetri));
      const method = random.pickItem(DESK_METHODS);
      const key = `${clubId} ${coach.id} settlement club ${method}`;
      return sendStaffWrite(simulation, clubId, {
        routeKey: 'POST /clubs/:clubId/coach-balances/:coachId/settlements',
        params: { coachId: coach.id },
        body: { expectedBalanceTetri: balanceTetri, amountTetri, method },
        listFacts: () => [['transfer', key, -Math.sign(balanceTetri) * amountTetri]],
      });
    },
  },
  closeRefund: defineRefundAction({
    // Closing a refund whose next attempt has begun must be refused.
    isCandidate: ({ lastFailure }) => lastFailure === 'rejected',
    routeKey: 'PUT /admin/refunds/:refundId/closure',
    factName: 'refundClosed',
    cases: ['refund closed by an administrator'],
  }),
  retryRefund: defineRefundAction({
    isCandidate: () => true,
    routeKey: 'POST /admin/failing-refunds/:paymentId/attempts',
  }),
};
