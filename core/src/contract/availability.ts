import { type } from 'arktype';
import { SLOT_REFUSAL_REASONS } from '../domain/slotRefusals.ts';
import { BOOKING_DURATIONS_MINUTES } from '../enums.ts';
import { ClubSummary, CourtSummary } from './clubs.ts';
import {
  definePage,
  GridMinute,
  Id,
  Instant,
  LocalDate,
  PageQuery,
  QueryBoolean,
  QueryInteger,
  SportSchema,
} from './primitives.ts';
import { PaymentRefusals } from './refusals.ts';
import type { ErrorTable, RouteTable } from './route.ts';

export const BookingDuration = type.enumerated(...BOOKING_DURATIONS_MINUTES);

const DayQuery = type({
  /** A business date. The default is today. */
  'date?': LocalDate,
  durationMinutes: QueryInteger.to(BookingDuration).default('60'),
});

/** `firstDate` is yesterday while yesterday's opening hours last past midnight. */
const BookableDates = type({ today: 'string', firstDate: 'string', lastDate: 'string' });
export type BookableDates = typeof BookableDates.infer;

/** Why no slot is offered, or null if one is. */
const SlotRefusalView = type({
  reason: type.enumerated(...SLOT_REFUSAL_REASONS),
  /** With `beyond_horizon`: the date at whose midnight booking opens. */
  'bookingOpenDate?': 'string',
}).or('null');

/** `priceTetri` includes the caller's discount. */
const Slot = type({ startsAt: 'string', priceTetri: 'number' });

const ClubSearchItem = ClubSummary.merge({
  photoId: 'string | null',
  courtCount: 'number',
  indoorCourtCount: 'number',
  /** Null on a closed date. */
  closingMinute: 'number | null',
  /** Free court time on the whole date, summed over the matching courts. */
  freeHourCount: 'number',
  /**
   * The first few start times in `slotOrder`, each on its cheapest free court. In the order of time
   * and with no window, they are spread over the rest of the date.
   */
  slots: Slot.merge({ courtId: 'string' }).array(),
  slotRefusal: SlotRefusalView,
  discountPercent: 'number',
});
export type ClubSearchItem = typeof ClubSearchItem.infer;

const DayGrid = type({
  date: 'string',
  bookableDates: BookableDates,
  /** The grid's rows: every remaining start of an open and priced slot, free or not. */
  startTimes: 'string[]',
  courts: CourtSummary.merge({ slots: Slot.array(), slotRefusal: SlotRefusalView }).array(),
  discountPercent: 'number',
});
export type DayGrid = typeof DayGrid.infer;

const Quote = type({
  club: ClubSummary,
  court: CourtSummary,
  /** Set if the caller has booked this court at this start. */
  ownBookingId: 'string | null',
  date: 'string',
  startsAt: 'string',
  freeCancellationHours: 'number',
  /** Whether a late cancellation or a no-show of a court booking costs its whole price. */
  chargesLateCancellations: 'boolean',
  /** What the caller can spend of their credit at the club. */
  creditTetri: 'number',
  /** Null if the club's deadline has passed, so that only the grace period applies. */
  freeCancellationUntil: 'string | null',
  discountPercent: 'number',
  options: type({
    durationMinutes: BookingDuration,
    endsAt: 'string',
    /** Null if this duration cannot be booked. */
    priceTetri: 'number | null',
    slotRefusal: SlotRefusalView,
    /** Why the caller cannot book this duration, by payment method. */
    refusals: PaymentRefusals,
    /** The club's nearest free slots, if this duration cannot be booked. */
    alternatives: Slot.merge({ courtId: 'string', courtName: 'string' }).array(),
  }).array(),
});
export type Quote = typeof Quote.infer;

export const availabilityRoutes = {
  'GET /clubs': {
    summary: "Searches a city's clubs and their free slots; external clubs come last",
    query: PageQuery.merge(DayQuery).merge({
      'cityId?': Id,
      'sport?': SportSchema,
      'isIndoor?': QueryBoolean,
      /** A slot starts at or after `fromMinute` and ends by `toMinute`. */
      'fromMinute?': QueryInteger.to(GridMinute),
      'toMinute?': QueryInteger.to(GridMinute),
      slotOrder: "'time' | 'price' = 'time'",
    }),
    response: definePage(ClubSearchItem).merge({
      cityId: 'string',
      date: 'string',
      bookableDates: BookableDates,
    }),
  },
  'GET /clubs/:clubId/availability': {
    summary: 'The free slots of each court on a business date',
    /** The time of `movedBookingId` counts as free, if the caller booked it. */
    query: DayQuery.merge({ 'movedBookingId?': Id }),
    response: DayGrid,
  },
  'GET /courts/:courtId/quote': {
    summary: "The price of each duration at one start; the caller's own hold counts as free",
    query: type({
      startsAt: Instant,
      /** Limits the alternatives of an indoor court to indoor courts. */
      'isIndoorOnly?': QueryBoolean,
    }),
    response: Quote,
  },
} as const satisfies RouteTable;

export const availabilityErrors = {
  slot_taken: 409,
  slot_leaves_gap: 409,
  club_closed: 422,
  slot_started: 422,
  slot_not_offered: 422,
  beyond_booking_horizon: 422,
} as const satisfies ErrorTable;
