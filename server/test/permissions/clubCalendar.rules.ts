import { buildBlock, buildStaffBooking, createDeskClient } from '../support/frontDesk.ts';
import { buildSlot, FRIDAY, TODAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';
import { CLUB_STAFF } from './callers.ts';

function defineStaffRule(prepareInput?) {
  return {
    allowed: CLUB_STAFF,
    prepareInput: async (resources) => {
      const { club, manager } = resources;
      const input = await prepareInput?.({ ...resources, desk: createDeskClient(club, manager) });
      return { ...input, params: { clubId: club.id, ...input?.params } };
    },
  };
}

const defineBookingRule = (body?) =>
  defineStaffRule(async ({ owner, club }) => ({
    params: { bookingId: (await owner.bookCourt(buildSlot(club))).id },
    body,
  }));
const defineEventRule = (body?) =>
  defineStaffRule(async ({ scenario, club, owner }) => ({
    params: { ownerId: (await createTournament(scenario, { club, organiser: owner })).id },
    body,
  }));
const blockRule = defineStaffRule(async ({ desk }) => ({
  params: { blockId: (await desk.createBlock()).id },
}));
const banRule = defineStaffRule(({ owner }) => ({ params: { userId: owner.id } }));

export default {
  'GET /clubs/:clubId/calendar': defineStaffRule(),
  'GET /clubs/:clubId/booking-quote': defineStaffRule(({ club }) => ({
    query: { courtId: club.courts[0].id, date: FRIDAY, startMinute: 1080, durationMinutes: 60 },
  })),
  'POST /clubs/:clubId/bookings': defineStaffRule(({ club }) => ({
    body: buildStaffBooking(club),
  })),
  'GET /clubs/:clubId/bookings': defineStaffRule(() => ({ query: { customer: 'Nino' } })),
  'GET /clubs/:clubId/bookings/:bookingId': defineBookingRule(),
  'PATCH /clubs/:clubId/bookings/:bookingId': defineBookingRule({ durationMinutes: 90 }),
  'POST /clubs/:clubId/bookings/:bookingId/desk-payments': defineBookingRule({
    amountTetri: 1000,
    method: 'cash',
  }),
  'PUT /clubs/:clubId/bookings/:bookingId/no-show': defineStaffRule(async ({ desk }) => ({
    params: { bookingId: (await desk.createBooking({ date: TODAY, startTime: '09:00' })).id },
    body: { isNoShow: true },
  })),
  'POST /clubs/:clubId/bookings/:bookingId/cancellation': defineBookingRule(),
  'POST /clubs/:clubId/reservations/:ownerId/revocation': defineEventRule(),
  'POST /clubs/:clubId/reservations/:ownerId/desk-payments': defineEventRule({
    amountTetri: 1000,
    method: 'cash',
  }),
  'GET /clubs/:clubId/reservations/:ownerId/desk-payments': defineEventRule(),
  'GET /clubs/:clubId/overpaid-events': defineStaffRule(),
  'GET /clubs/:clubId/court-block-preview': defineStaffRule(({ club }) => ({
    query: {
      courtIds: club.courts[0].id,
      startDate: FRIDAY,
      startMinute: 600,
      endDate: FRIDAY,
      endMinute: 720,
    },
  })),
  'POST /clubs/:clubId/court-blocks': defineStaffRule(({ club }) => ({ body: buildBlock(club) })),
  'GET /clubs/:clubId/court-blocks/:blockId': blockRule,
  'DELETE /clubs/:clubId/court-blocks/:blockId': blockRule,
  'GET /clubs/:clubId/bans': defineStaffRule(),
  'PUT /clubs/:clubId/bans/:userId': banRule,
  'DELETE /clubs/:clubId/bans/:userId': banRule,
};
