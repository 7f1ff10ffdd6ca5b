import { type } from 'arktype';
import { GRID_STEP_MINUTES } from '../domain/openingHours.ts';
import { MAX_STAFF_BOOKING_MINUTES } from '../domain/staffBookings.ts';
import { LIMITS } from '../limits.ts';
import { CourtSummary } from './clubs.ts';
import { DeskPayment, ProviderCancellation } from './orders.ts';
// Bookings as a club's staff see and change them.
import { OrderCustomer, OrderState } from './orderViews.ts';
import {
  AmountTetri,
  FreeText,
  GridMinute,
  Id,
  Instant,
  LocalDate,
  Name,
  PhoneText,
  Precondition,
  QueryInteger,
} from './primitives.ts';
import type { RouteTable } from './route.ts';
import { Occurrence, SeriesScope, SkippedDates, WeekCount } from './series.ts';

const StaffDuration = type.number
  .atLeast(GRID_STEP_MINUTES)
  .atMost(MAX_STAFF_BOOKING_MINUTES)
  .divisibleBy(GRID_STEP_MINUTES);

export const BookingEntry = OrderState.omit(
  'cancellationReason',
  'paymentMethod',
  'freeCancellationUntil',
)
  .merge(OrderCustomer)
  .merge({
    kind: "'booking'",
    courtId: 'string',
    /** What the desk has taken and not returned. */
    deskPaidTetri: 'number',
    isWrittenOff: 'boolean',
    note: 'string',
    seriesId: 'string | null',
    tournamentId: 'string | null',
  });
export type BookingEntry = typeof BookingEntry.infer;

const BookingHistoryEntry = type({
  /** A desk payment or return, or the key of a text under `calendar.history`, which interpolates `params`. */
  action: type.enumerated(
    'bookedInApp',
    'bookedByStaff',
    'imported',
    'moved',
    'durationChanged',
    'priceChanged',
    'detailsEdited',
    'paid',
    'paymentReturned',
    'noShowMarked',
    'noShowCleared',
    'cancelledByClub',
    'cancelledByCustomer',
    'notPaidInTime',
  ),
  params: { '[string]': 'string | number' },
  /** The staff member, or null for an action of the customer or the system. */
  actor: type({ displayName: 'string | null' }).or('null'),
  createdAt: 'string',
});
export type BookingHistoryEntry = typeof BookingHistoryEntry.infer;

const BookingSeries = type({
  /** The weeks of the scope `following`. */
  weeks: type({
    id: 'string',
    customerId: 'string',
    date: 'string',
    startsAt: 'string',
    endsAt: 'string',
    dueTetri: 'number',
  }).array(),
  /** The business date on which an extension would continue the series. */
  extensionDate: 'string',
});
export type BookingSeries = typeof BookingSeries.infer;

const ClubBookingDetails = OrderState.merge(BookingEntry).merge({
  /** The business date whose calendar shows the booking. */
  date: 'string',
  court: CourtSummary,
  durationMinutes: 'number',
  /** The customer's other past bookings at this club. Null if nothing identifies the customer. */
  attendance: type({ bookingCount: 'number', noShowCount: 'number' }).or('null'),
  history: BookingHistoryEntry.array(),
  series: BookingSeries.or('null'),
});
export type ClubBookingDetails = typeof ClubBookingDetails.infer;

const BookingFields = type({
  courtId: Id,
  startsAt: Instant,
  durationMinutes: StaffDuration,
  /** An existing record. Without it, `customerPhone` finds or creates one, which `customerName` names. */
  'customerId?': Id,
  'customerName?': Name,
  'customerPhone?': PhoneText.or('null'),
  'note?': FreeText,
  /** Overrides the list price. Required for time that is closed or has no list price. */
  'priceTetri?': AmountTetri,
});

export const clubBookingRoutes = {
  'GET /clubs/:clubId/booking-quote': {
    summary: 'The instants, prices and conflicts of a staff booking, a weekly series or a move',
    query: type({
      courtId: Id,
      date: LocalDate,
      startMinute: QueryInteger.to(GridMinute),
      durationMinutes: QueryInteger.to(StaffDuration),
      weekCount: QueryInteger.to(WeekCount).default('1'),
      /** Quotes the weeks in `scope` of this booking, instead of `weekCount` new ones. */
      'movedBookingId?': Id,
      'scope?': SeriesScope,
      'extensionPriceTetri?': QueryInteger.to(AmountTetri),
      /** The record whose discount applies to a new booking. */
      'customerId?': Id,
    }),
    response: type({ startsAt: 'string', endsAt: 'string', occurrences: Occurrence.array() }),
  },
  'POST /clubs/:clubId/bookings': {
    summary: 'Books for a walk-in or phone customer, once or weekly, and returns the first booking',
    body: BookingFields.merge({
      weekCount: WeekCount.default(1),
      'skippedDates?': SkippedDates,
      /** The series that the new weeks extend. */
      'seriesId?': Id,
    }),
    response: ClubBookingDetails,
    status: 201,
  },
  'GET /clubs/:clubId/bookings/:bookingId': {
    summary: 'A booking with its customer and history',
    response: ClubBookingDetails,
  },
  'PATCH /clubs/:clubId/bookings/:bookingId': {
    summary: 'Moves, extends, shortens or edits a confirmed booking or weeks of its series',
    body: BookingFields.partial()
      .merge(Precondition)
      .merge({
        /** Null gives the booking to the typed customer, and leaves its present record as it is. */
        'customerId?': Id.or('null'),
        /** The price of the added time, whereas `priceTetri` is the new total. */
        'extensionPriceTetri?': AmountTetri,
        'scope?': SeriesScope,
        /** A skipped week stays as it is. */
        'skippedDates?': SkippedDates,
      }),
    response: ClubBookingDetails,
  },
  'POST /clubs/:clubId/bookings/:bookingId/series-payments': {
    summary: "Records money taken at the desk for the customer's following weeks, earliest first",
    /** `expectedDueTetri` is what those weeks have due in all. */
    body: DeskPayment.merge({
      'expectedDueTetri?': type('number.integer >= 0').atMost(LIMITS.balanceTetri),
    }),
    response: ClubBookingDetails,
    status: 201,
  },
  'PUT /clubs/:clubId/bookings/:bookingId/no-show': {
    summary: 'Marks or unmarks a booking that has started as a no-show',
    body: type({ isNoShow: 'boolean' }),
    response: ClubBookingDetails,
  },
  'POST /clubs/:clubId/bookings/:bookingId/cancellation': {
    summary: 'Cancels a booking, or it and the following ones of its series',
    body: ProviderCancellation.merge({ scope: SeriesScope.default('single') }),
    response: ClubBookingDetails,
  },
} as const satisfies RouteTable;
