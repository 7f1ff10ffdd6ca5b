import { readBody } from '../requests.ts';
import { sendStaffWrite } from './frontDesk.ts';
import { pickManager, pickPayableOrder } from './orders.ts';
import { payeeOperations } from './payeeActions.ts';

function sendClosing(simulation, clubId, expected?) {
  return sendStaffWrite(simulation, clubId, {
    routeKey: 'POST /clubs/:clubId/shifts',
    body: {
      countedCashTetri: 20_000,
      remainingCashTetri: simulation.random.pickAmount(20_000),
      expected,
    },
    listFacts: ({ id, expectedCashTetri }) => (id ? [['shiftCash', id, expectedCashTetri]] : []),
  });
}

export const shiftOperations = {
  closeShift: {
    weight: 0.3,
    pickTarget: ({ clubs }) => clubs.pickItem(),
    executeOperation: async (simulation, { id: clubId }) => {
      const { shiftNumber, expectedCashTetri } = await readBody(simulation, {
        actor: pickManager(simulation, clubId),
        routeKey: 'GET /clubs/:clubId/shifts/current',
        params: { clubId },
      });
      return sendClosing(simulation, clubId, { shiftNumber, expectedCashTetri });
    },
  },
  closeShiftDuringPayment: {
    weight: 0.8,
    cases: ['later shift closed with cash'],
    pickTarget: (simulation) => pickPayableOrder(simulation, 'club'),
    executeOperation: async (simulation, order) => {
      const [, outcome] = await Promise.all([
        payeeOperations.takeDeskPayment.executeOperation(simulation, order),
        sendClosing(simulation, order.clubId),
      ]);
      return outcome;
    },
  },
};
