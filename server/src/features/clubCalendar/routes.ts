import { defineRoute } from '../../http/defineRoute.ts';
import { banPlayer, listBannedPlayers, unbanPlayer } from './bans.ts';
import { createBlock } from './createBlock.ts';
import { createStaffBooking } from './createStaffBooking.ts';
import { getCalendarDay } from './getCalendarDay.ts';
import { liftBlock } from './liftBlock.ts';
import { getBlock, previewBlock } from './readBlocks.ts';
import { getClubBooking, searchClubBookings } from './readClubBookings.ts';
import { listEventPayments, listOverpaidEvents } from './readEventPayments.ts';
import { recordDeskPayment } from './recordDeskPayment.ts';
import { recordEventPayment } from './recordEventPayment.ts';
import { setNoShow } from './setNoShow.ts';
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
  defineRoute('GET /clubs/:clubId/bookings', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => searchClubBookings(context, params.clubId, query),
  }),
  defineRoute('GET /clubs/:clubId/bookings/:bookingId', {
    access: 'useCalendar',
    handler: ({ context, params }) => getClubBooking(context, params.clubId, params.bookingId),
  }),
  defineRoute('PATCH /clubs/:clubId/bookings/:bookingId', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body }) =>
      updateClubBooking(context, staff, params.bookingId, body),
  }),
  defineRoute('POST /clubs/:clubId/bookings/:bookingId/desk-payments', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body, idempotency }) =>
      recordDeskPayment(context, staff, { ...params, ...body }, idempotency),
  }),
  defineRoute('PUT /clubs/:clubId/bookings/:bookingId/no-show', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body }) =>
      setNoShow(context, staff, params.bookingId, body.isNoShow),
  }),
  defineRoute('POST /clubs/:clubId/bookings/:bookingId/cancellation', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body }) =>
      cancelClubBooking(context, staff, params.bookingId, body),
  }),
  defineRoute('POST /clubs/:clubId/reservations/:ownerId/revocation', {
    access: 'useCalendar',
    handler: ({ context, staff, params, idempotency }) =>
      revokeReservation(context, staff, params.ownerId, idempotency),
  }),
  defineRoute('POST /clubs/:clubId/reservations/:ownerId/desk-payments', {
    access: 'useCalendar',
    handler: ({ context, staff, params, body, idempotency }) =>
      recordEventPayment(context, staff, { ...params, ...body }, idempotency),
  }),
  defineRoute('GET /clubs/:clubId/reservations/:ownerId/desk-payments', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => listEventPayments(context.db, params, query),
  }),
  defineRoute('GET /clubs/:clubId/overpaid-events', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => listOverpaidEvents(context, params.clubId, query),
  }),
  defineRoute('GET /clubs/:clubId/court-block-preview', {
    access: 'useCalendar',
    handler: ({ context, params, query }) => previewBlock(context, params.clubId, query),
  }),
  defineRoute('POST /clubs/:clubId/court-blocks', {
    access: 'useCalendar',
    handler: ({ context, staff, body, idempotency }) =>
      createBlock(context, staff, body, idempotency),
  }),
  defineRoute('GET /clubs/:clubId/court-blocks/:blockId', {
    access: 'useCalendar',
    handler: ({ context, params }) => getBlock(context, params.clubId, params.blockId),
  }),
  defineRoute('DELETE /clubs/:clubId/court-blocks/:blockId', {
    access: 'useCalendar',
    handler: ({ context, staff, params, query }) =>
      liftBlock(context, staff, params.blockId, query.courtId),
  }),
  defineRoute('GET /clubs/:clubId/bans', {
    access: 'manageCustomers',
    handler: ({ context, params, query }) => listBannedPlayers(context, params.clubId, query),
  }),
  defineRoute('PUT /clubs/:clubId/bans/:userId', {
    access: 'manageCustomers',
    handler: ({ context, staff, params }) => banPlayer(context, staff, params.userId),
  }),
  defineRoute('DELETE /clubs/:clubId/bans/:userId', {
    access: 'manageCustomers',
    handler: ({ context, staff, params }) => unbanPlayer(context, staff, params.userId),
  }),
];
