import { type } from 'arktype';
import { BookingDuration } from './availability.ts';
import { ClubSummary, CourtSummary } from './clubs.ts';
import { CancellationExpectations } from './orders.ts';
import { OrderState } from './orderViews.ts';
import { AmountTetri, definePage, Id, Instant, PageQuery, Precondition } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const Booking = OrderState.merge({
  club: ClubSummary,
  clubPhotoId: 'string | null',
  court: CourtSummary,
  durationMinutes: 'number',
  holdExpiresAt: 'string | null',
  /** Set while a tournament uses this booking, which then cannot be cancelled on its own. */
  tournamentId: 'string | null',
  /** How often its booker can still move it. Null unless it was made in the app. */
  remainingMoveCount: 'number | null',
});
export type Booking = typeof Booking.infer;

const NewBooking = type({
  courtId: Id,
  startsAt: Instant,
  durationMinutes: BookingDuration,
  paymentMethod: OrderState.get('paymentMethod'),
  expectedPriceTetri: AmountTetri,
  /** If false, nothing is booked at a club that charges for late cancellations. */
  'isLateFeeExpected?': 'boolean',
});

export const bookingRoutes = {
  'POST /bookings': {
    summary: 'Books a court: confirmed at once for cash or credit, held for 10 minutes for a card',
    body: NewBooking,
    response: Booking,
    status: 201,
  },
  'GET /bookings': {
    summary: "The caller's bookings: upcoming ones soonest first, or the others newest first",
    query: PageQuery.merge({ period: "'upcoming' | 'past' = 'upcoming'" }),
    response: definePage(Booking),
  },
  'GET /bookings/:bookingId': { summary: "One of the caller's bookings", response: Booking },
  'PATCH /bookings/:bookingId': {
    summary:
      'Moves and reprices a booking that the caller made in the app, until its free cancellation ends',
    body: NewBooking.omit('paymentMethod', 'isLateFeeExpected').merge(Precondition),
    response: Booking,
  },
  'GET /bookings/:bookingId/calendar-event': {
    summary: 'The booking as an ICS file',
    downloadType: 'text/calendar; charset=utf-8',
  },
  'POST /bookings/:bookingId/cancellation': {
    summary: 'Cancels a booking: for free until its deadline, and for a fee afterwards',
    body: CancellationExpectations,
    response: Booking,
  },
} as const satisfies RouteTable;

export const bookingErrors = {
  cancellation_terms_changed: 409,
  booking_started: 409,
  booking_in_tournament: 409,
  booking_made_by_club: 409,
  move_deadline_passed: 409,
  move_limit_reached: 409,
} as const satisfies ErrorTable;
