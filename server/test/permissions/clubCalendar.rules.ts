import { buildCourtBlock, buildStaffBooking } from '../support/frontDesk.ts';
import { buildSlot, FRIDAY, TODAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';
import { defineDeskRule } from './deskRule.ts';

const bookingRule = defineDeskRule(async ({ owner, club }) => ({
  params: { bookingId: (await owner.bookCourt(buildSlot(club))).id },
}));
const courtBlockRule = defineDeskRule(async ({ desk }) => ({
  params: { blockId: (await desk.createCourtBlock()).id },
}));

export default {
  'GET /clubs/:clubId/calendar': defineDeskRule(),
  'GET /clubs/:clubId/booking-quote': defineDeskRule(({ club }) => ({
    query: { courtId: club.courts[0].id, date: FRIDAY, startMinute: 1080, durationMinutes: 60 },
  })),
  'POST /clubs/:clubId/bookings': defineDeskRule(async ({ scenario, club, owner }) => ({
    body: buildStaffBooking(club, { customerId: await scenario.linkCustomer(club, owner) }),
  })),
  'GET /clubs/:clubId/bookings/:bookingId': bookingRule,
  'PATCH /clubs/:clubId/bookings/:bookingId': defineDeskRule(
    async ({ scenario, club, owner, desk }) => ({
      params: { bookingId: (await desk.createBooking()).id },
      body: { durationMinutes: 90, customerId: await scenario.linkCustomer(club, owner) },
    }),
  ),
  'POST /clubs/:clubId/bookings/:bookingId/series-payments': defineDeskRule(async ({ desk }) => ({
    params: { bookingId: (await desk.createBooking({ weekCount: 2 })).id },
    body: { amountTetri: 100, method: 'cash' },
  })),
  'PUT /clubs/:clubId/bookings/:bookingId/no-show': defineDeskRule(async ({ desk }) => ({
    params: { bookingId: (await desk.createBooking({ date: TODAY, startTime: '09:00' })).id },
    body: { isNoShow: true },
  })),
  'POST /clubs/:clubId/bookings/:bookingId/cancellation': bookingRule,
  'POST /clubs/:clubId/reservations/:ownerId/revocation': defineDeskRule(
    async ({ scenario, club, owner }) => ({
      params: { ownerId: (await createTournament(scenario, { club, organiser: owner })).id },
    }),
  ),
  'GET /clubs/:clubId/court-block-preview': defineDeskRule(({ club }) => ({
    query: {
      courtIds: club.courts[0].id,
      startDate: FRIDAY,
      startMinute: 600,
      endDate: FRIDAY,
      endMinute: 720,
    },
  })),
  'POST /clubs/:clubId/court-blocks': defineDeskRule(({ club }) => ({
    body: buildCourtBlock(club),
  })),
  'GET /clubs/:clubId/court-blocks/:blockId': courtBlockRule,
  'DELETE /clubs/:clubId/court-blocks/:blockId': courtBlockRule,
};
