import { defineRoute } from '../../http/defineRoute.ts';
import { closeShift } from './closeShift.ts';
import { getClosedShift, getCurrentShift, listClosedShifts } from './readShifts.ts';

export const shiftRoutes = [
  defineRoute('GET /clubs/:clubId/shifts/current', {
    access: 'takePayments',
    handler: ({ context, params, query }) => getCurrentShift(context, params.clubId, query),
  }),
  defineRoute('POST /clubs/:clubId/shifts', {
    access: 'takePayments',
    handler: ({ context, staff, body, idempotency }) =>
      closeShift(context, staff, body, idempotency),
  }),
  defineRoute('GET /clubs/:clubId/shifts', {
    access: 'reviewShifts',
    handler: ({ context, params, query }) => listClosedShifts(context.db, params.clubId, query),
  }),
  defineRoute('GET /clubs/:clubId/shifts/:shiftId', {
    access: 'reviewShifts',
    handler: ({ context, params, query }) => getClosedShift(context.db, params, query),
  }),
];
