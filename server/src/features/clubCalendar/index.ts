import type { Feature } from '../../feature.ts';
import { defineRoute, type SessionUser } from '../../http/defineRoute.ts';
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
import type { Staff } from './staffLocks.ts';
import { getStaffQuote } from './staffQuotes.ts';
import { updateClubBooking } from './updateClubBooking.ts';

function toStaff({ id, isAdmin }: SessionUser, { clubId }: { clubId: string }): Staff {
  return { userId: id, isAdmin, clubId };
}

export const clubCalendarFeature: Feature = {
  routes: [
    defineRoute('GET /clubs/:clubId/calendar', {
      access: 'clubManager',
      handler: ({ context, params, query }) => getCalendarDay(context, params.clubId, query.date),
    }),
    defineRoute('GET /clubs/:clubId/booking-quote', {
      access: 'clubManager',
      handler: ({ context, params, query }) => getStaffQuote(context, params.clubId, query),
    }),
    defineRoute('POST /clubs/:clubId/bookings', {
      access: 'clubManager',
      handler: ({ context, user, params, body, idempotency }) =>
        createStaffBooking(context, toStaff(user, params), body, idempotency),
    }),
    defineRoute('GET /clubs/:clubId/bookings', {
      access: 'clubManager',
      handler: ({ context, params, query }) => searchClubBookings(context, params.clubId, query),
    }),
    defineRoute('GET /clubs/:clubId/bookings/:bookingId', {
      access: 'clubManager',
      handler: ({ context, params }) => getClubBooking(context, params.clubId, params.bookingId),
    }),
    defineRoute('PATCH /clubs/:clubId/bookings/:bookingId', {
      access: 'clubManager',
      handler: ({ context, user, params, body }) =>
        updateClubBooking(context, toStaff(user, params), params.bookingId, body),
    }),
    defineRoute('POST /clubs/:clubId/bookings/:bookingId/desk-payments', {
      access: 'clubManager',
      handler: ({ context, user, params, body, idempotency }) =>
        recordDeskPayment(context, toStaff(user, params), { ...params, ...body }, idempotency),
    }),
    defineRoute('PUT /clubs/:clubId/bookings/:bookingId/no-show', {
      access: 'clubManager',
      handler: ({ context, user, params, body }) =>
        setNoShow(context, toStaff(user, params), params.bookingId, body.isNoShow),
    }),
    defineRoute('POST /clubs/:clubId/bookings/:bookingId/cancellation', {
      access: 'clubManager',
      handler: ({ context, user, params, body }) =>
        cancelClubBooking(context, toStaff(user, params), params.bookingId, body),
    }),
    defineRoute('POST /clubs/:clubId/reservations/:ownerId/revocation', {
      access: 'clubManager',
      handler: ({ context, user, params, idempotency }) =>
        revokeReservation(context, toStaff(user, params), params.ownerId, idempotency),
    }),
    defineRoute('POST /clubs/:clubId/reservations/:ownerId/desk-payments', {
      access: 'clubManager',
      handler: ({ context, user, params, body, idempotency }) =>
        recordEventPayment(context, toStaff(user, params), { ...params, ...body }, idempotency),
    }),
    defineRoute('GET /clubs/:clubId/reservations/:ownerId/desk-payments', {
      access: 'clubManager',
      handler: ({ context, params, query }) => listEventPayments(context.db, params, query),
    }),
    defineRoute('GET /clubs/:clubId/overpaid-events', {
      access: 'clubManager',
      handler: ({ context, params, query }) => listOverpaidEvents(context, params.clubId, query),
    }),
    defineRoute('GET /clubs/:clubId/court-block-preview', {
      access: 'clubManager',
      handler: ({ context, params, query }) => previewBlock(context, params.clubId, query),
    }),
    defineRoute('POST /clubs/:clubId/court-blocks', {
      access: 'clubManager',
      handler: ({ context, user, params, body, idempotency }) =>
        createBlock(context, toStaff(user, params), body, idempotency),
    }),
    defineRoute('GET /clubs/:clubId/court-blocks/:blockId', {
      access: 'clubManager',
      handler: ({ context, params }) => getBlock(context, params.clubId, params.blockId),
    }),
    defineRoute('DELETE /clubs/:clubId/court-blocks/:blockId', {
      access: 'clubManager',
      handler: ({ context, user, params, query }) =>
        liftBlock(context, toStaff(user, params), params.blockId, query.courtId),
    }),
    defineRoute('GET /clubs/:clubId/bans', {
      access: 'clubManager',
      handler: ({ context, params, query }) => listBannedPlayers(context, params.clubId, query),
    }),
    defineRoute('PUT /clubs/:clubId/bans/:userId', {
      access: 'clubManager',
      handler: ({ context, user, params }) =>
        banPlayer(context, toStaff(user, params), params.userId),
    }),
    defineRoute('DELETE /clubs/:clubId/bans/:userId', {
      access: 'clubManager',
      handler: ({ context, user, params }) =>
        unbanPlayer(context, toStaff(user, params), params.userId),
    }),
  ],
};
