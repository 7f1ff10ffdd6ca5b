import { defineRoute } from '../../http/defineRoute.ts';
import { createCourtBlock } from './courtBlocks/createCourtBlock.ts';
import { getCourtBlock, previewCourtBlock } from './courtBlocks/readCourtBlocks.ts';
import { removeCourtBlock } from './courtBlocks/removeCourtBlock.ts';
import { createStaffBooking } from './createStaffBooking.ts';
import { getCalendarDay } from './getCalendarDay.ts';
import { paySeries } from './paySeries.ts';
import { getClubBooking } from './readClubBookings.ts';
import { setBookingNoShow } from './setNoShow.ts';
import { cancelClubBooking, revokeReservation } from './staffCancellations.ts';
import { getStaffQuote } from './staffQuotes.ts';
import { updateClubBooking } from './updateClubBooking.ts';

export const clubCalendarRoutes = [
  defineRoute('GET /clubs/:clubId/calendar', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => getCalendarDay(context, params.clubId, query.date),
  }),
  defineRoute('GET /clubs/:clubId/booking-quote', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => getStaffQuote(context, params.clubId, query),
  }),
  defineRoute('POST /clubs/:clubId/bookings', {
    access: 'useCalendar',
    handler: ({ context, staff, body, idempotency }) =>
      createStaffBooking(context, staff, body, idempotency),
  }),
  defineRoute('GET /clubs/:clubId/bookings/:bookingId', {
    access: 'useCalendar',
    handler: ({ context, params }) => getClubBooking(context, params.clubId, params.bookingId),
  }),
  defineRoute('PATCH /clubs/:clubId/bookings/:bookingId', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body, idempotency }) =>
      updateClubBooking(context, staff, params.bookingId, body, idempotency),
  }),
  defineRoute('POST /clubs/:clubId/bookings/:bookingId/series-payments', {
    access: 'takePayments',
    handler: ({ context, staff, params, body, idempotency }) =>
      paySeries(context, staff, params.bookingId, body, idempotency),
  }),
  defineRoute('PUT /clubs/:clubId/bookings/:bookingId/no-show', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body }) =>
      setBookingNoShow(context, staff, params.bookingId, body.isNoShow),
  }),
  defineRoute('POST /clubs/:clubId/bookings/:bookingId/cancellation', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body }) =>
      cancelClubBooking(context, staff, params.bookingId, body),
  }),
  defineRoute('POST /clubs/:clubId/reservations/:ownerId/revocation', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body, idempotency }) =>
      revokeReservation(context, staff, { ...body, ownerId: params.ownerId }, idempotency),
  }),
  defineRoute('GET /clubs/:clubId/court-block-preview', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => previewCourtBlock(context, params.clubId, query),
  }),
  defineRoute('POST /clubs/:clubId/court-blocks', {
    access: 'useCalendar',
    handler: ({ context, staff, body, idempotency }) =>
      createCourtBlock(context, staff, body, idempotency),
  }),
  defineRoute('GET /clubs/:clubId/court-blocks/:blockId', {
    access: 'useCalendar',
    handler: ({ context, params }) => getCourtBlock(context, params.clubId, params.blockId),
  }),
  defineRoute('DELETE /clubs/:clubId/court-blocks/:blockId', {
    access: 'useCalendar',
    handler: ({ context, staff, params, query }) =>
      removeCourtBlock(context, staff, params.blockId, query.courtId),
  }),
];
