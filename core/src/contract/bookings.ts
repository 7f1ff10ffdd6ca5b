import { type } from 'arktype';
import { BookingDuration } from './availability.ts';
import { ClubSummary, CourtSummary } from './clubs.ts';
import { Payment } from './payments.ts';
import {
  AmountTetri,
  definePage,
  Id,
  Instant,
  PageQuery,
  PaymentMethodSchema,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

export const BookingStatus = type("'held' | 'confirmed' | 'cancelled' | 'completed'");
export type BookingStatus = typeof BookingStatus.infer;

export const CancellationReason = type(
  "'player' | 'club' | 'hold_expired' | 'hold_replaced' | 'payment_failed'",
);
export type CancellationReason = typeof CancellationReason.infer;

const Booking = type({
  id: 'string',
  status: BookingStatus,
  cancellationReason: CancellationReason.or('null'),
  club: ClubSummary,
  court: CourtSummary,
  startsAt: 'string',
  endsAt: 'string',
  durationMinutes: 'number',
  priceTetri: 'number',
  /** What remains to be paid at the club. */
  dueTetri: 'number',
  paymentMethod: PaymentMethodSchema,
  payment: Payment.or('null'),
  holdExpiresAt: 'string | null',
  freeCancellationUntil: 'string',
  /** Set while a tournament uses this booking, which then cannot be cancelled on its own. */
  tournamentId: 'string | null',
});
export type Booking = typeof Booking.infer;

export const bookingRoutes = {
  'POST /bookings': {
    summary: 'Books a court: confirmed at once for cash, held for 10 minutes for a card',
    body: type({
      courtId: Id,
      startsAt: Instant,
      durationMinutes: BookingDuration,
      paymentMethod: PaymentMethodSchema,
      expectedPriceTetri: AmountTetri,
    }),
    response: Booking,
    status: 201,
  },
  'GET /bookings': {
    summary: "The caller's bookings: upcoming ones soonest first, or the others newest first",
    query: PageQuery.merge({ period: "'upcoming' | 'past' = 'upcoming'" }),
    response: definePage(Booking),
  },
  'GET /bookings/:bookingId': { summary: "One of the caller's bookings", response: Booking },
  'GET /bookings/:bookingId/calendar-event': {
    summary: 'The booking as an ICS file',
    downloadType: 'text/calendar; charset=utf-8',
  },
  'POST /bookings/:bookingId/cancellation': {
    summary: 'Cancels a booking, and refunds its card payment until the free cancellation deadline',
    /** With `isRefundExpected`, nothing is cancelled if the payment would be kept. */
    body: type({ 'isRefundExpected?': 'boolean' }),
    response: Booking,
  },
} as const satisfies RouteTable;

export const bookingErrors = {
  banned_from_club: 403,
  unpaid_limit_reached: 409,
  booking_started: 409,
  booking_in_tournament: 409,
  free_cancellation_ended: 409,
} as const satisfies ErrorTable;
