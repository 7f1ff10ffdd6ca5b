import { type } from 'arktype';
import { LIMITS } from '../limits.ts';
import { ClassStudent } from './classes.ts';
import { BookingEntry, clubBookingRoutes } from './clubCalendarBookings.ts';
import { ClubKind, CourtSummary } from './clubs.ts';
import { MatchSeat } from './matchViews.ts';
import { ProviderCancellation } from './orders.ts';
import { OrderCustomer, OrderStatus, PendingReturn } from './orderViews.ts';
import { FreeText, GridMinute, Id, Instant, LocalDate, QueryInteger } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const CommaSeparatedList = type.string.pipe((text) => text.split(','));
const CourtIds = Id.array().atLeastLength(1).atMostLength(LIMITS.courtsPerClub);

const CourtTime = type({
  id: 'string',
  courtId: 'string',
  startsAt: 'string',
  endsAt: 'string',
});

/** The customer is a lesson's student, a class's coach or the organiser. The amounts due and overpaid are the whole order's. */
const LessonOrTournamentEntry = CourtTime.merge(OrderCustomer).merge({
  kind: "'lesson' | 'class' | 'tournament'",
  status: OrderStatus,
  isNoShow: 'boolean',
  dueTetri: 'number',
  overpaidTetri: 'number',
  deskPaidTetri: 'number',
  isWrittenOff: 'boolean',
  /** A lesson's coach, or the title of a class or a tournament. */
  title: 'string | null',
  courtPriceTetri: 'number',
  /** How a student has paid the whole lesson, if they have. */
  'lessonPayment?': "'card' | 'cash' | null",
  'playerCount?': 'number',
  'maxPlayers?': 'number',
  'students?': ClassStudent.array(),
});
export type LessonOrTournamentEntry = typeof LessonOrTournamentEntry.infer;

const CourtBlockEntry = CourtTime.merge({ kind: "'block'", reason: 'string' });

const CalendarBookingEntry = BookingEntry.merge({
  /** Present if the booking has a match. A guest has no `userId`. */
  'players?': MatchSeat.pick('userId', 'displayName', 'photoId').array(),
  /** Present if `overpaidTetri` is positive. */
  'pendingReturns?': PendingReturn.array(),
});

/** One span on one court. The entries of a tournament or a court block share its `id`. */
const CalendarEntry = CalendarBookingEntry.or(LessonOrTournamentEntry).or(CourtBlockEntry);
export type CalendarEntry = typeof CalendarEntry.infer;

const CalendarDay = type({
  clubId: 'string',
  clubKind: ClubKind,
  date: 'string',
  /** The current business date. */
  currentDate: 'string',
  /** Consecutive half hours. */
  rows: type({ startsAt: 'string', isOpen: 'boolean' }).array(),
  /** An archived court is listed only on a day on which it was in service or has an entry. */
  courts: CourtSummary.merge({ isArchived: 'boolean' }).array(),
  entries: CalendarEntry.array(),
  /** What the entries' customers have left unpaid, on any date. */
  unpaidTetriByCustomerId: { '[string]': 'number' },
  summary: { bookedPercent: 'number', dueTetri: 'number' },
});
export type CalendarDay = typeof CalendarDay.infer;

const Cancellation = type({
  entry: BookingEntry.or(LessonOrTournamentEntry),
  courtName: 'string',
  /** No message reached the customer or, in a preview, none can. True for every unlinked record. */
  needsCall: 'boolean',
  /** The message's outcome is not known yet. A customer is notified if this and `needsCall` are false. */
  isSending: 'boolean',
  /** What has yet to go back once the order is cancelled. */
  returns: PendingReturn.array(),
});

/** What a court block does to a booking, a lesson or a tournament. */
const Displacement = Cancellation.merge({
  /** A `reduced` tournament goes on with its other courts. */
  outcome: "'moved' | 'reduced' | 'cancelled'",
  /** Where a moved booking or lesson goes. */
  targetCourt: CourtSummary.or('null'),
});
export type Displacement = typeof Displacement.infer;

const CourtBlockImpact = type({
  startsAt: 'string',
  endsAt: 'string',
  displacements: Displacement.array(),
  /** Those of `displacements` that are cancelled or, in a preview, would be without `moves`. */
  cancellations: Cancellation.array(),
});

const TournamentImpact = type({
  id: 'string',
  title: 'string',
  startsAt: 'string',
  /** True if it cannot go on with its other courts. */
  isCancelled: 'boolean',
  lostCourtNames: 'string[]',
  /** What a tournament that goes on is no longer charged. */
  reductionTetri: 'number',
});
export type TournamentImpact = typeof TournamentImpact.infer;

const CourtBlockPreview = CourtBlockImpact.merge({
  tournaments: TournamentImpact.array(),
  /** The games in progress, which stay. */
  startedEntries: CalendarEntry.array(),
});

const CourtBlock = CourtBlockImpact.merge({
  id: 'string',
  reason: 'string',
  /** The courts on which the court block has neither ended nor been removed. */
  courts: CourtSummary.array(),
  creator: { displayName: 'string | null' },
  createdAt: 'string',
});
export type CourtBlock = typeof CourtBlock.infer;

export const clubCalendarRoutes = {
  ...clubBookingRoutes,
  'GET /clubs/:clubId/calendar': {
    summary: 'Everything that occupies the courts on a business date, by default the current one',
    query: type({ 'date?': LocalDate }),
    response: CalendarDay,
  },
  'POST /clubs/:clubId/reservations/:ownerId/revocation': {
    summary: "Cancels the lesson, class or tournament ownerId, which uses the club's courts",
    body: ProviderCancellation,
  },
  'GET /clubs/:clubId/court-block-preview': {
    summary: 'The instants of a block, the moves that it offers, and what it would cancel',
    query: type({
      courtIds: CommaSeparatedList.to(CourtIds),
      startDate: LocalDate,
      startMinute: QueryInteger.to(GridMinute),
      endDate: LocalDate,
      endMinute: QueryInteger.to(GridMinute),
      /** These get no offer of a move, which leaves the free courts to the others. */
      'unmovedOrderIds?': CommaSeparatedList.to(Id.array()),
    }),
    response: CourtBlockPreview,
  },
  'POST /clubs/:clubId/court-blocks': {
    summary: 'Blocks courts. What has not started there is moved, or cancelled and refunded',
    body: type({
      courtIds: CourtIds,
      startsAt: Instant,
      endsAt: Instant,
      reason: FreeText,
      /** The bookings and lessons that go to another court at the same time. */
      'moves?': type({ orderId: Id, courtId: Id }).array().atMostLength(LIMITS.movesPerCourtBlock),
    }),
    response: CourtBlock,
    status: 201,
  },
  'GET /clubs/:clubId/court-blocks/:blockId': {
    summary: 'A block and what it moved and cancelled, also after its removal',
    response: CourtBlock,
  },
  'DELETE /clubs/:clubId/court-blocks/:blockId': {
    summary: 'Removes a court block from the current half hour on, on one court or on all',
    query: type({ 'courtId?': Id }),
  },
} as const satisfies RouteTable;

export const clubCalendarErrors = {
  external_club_has_no_calendar: 409,
  booking_court_archived: 409,
  booking_sport_mismatch: 422,
  booking_price_required: 422,
  series_conflict: 409,
  series_ended: 409,
  series_too_long: 409,
  block_move_unavailable: 409,
  block_span_invalid: 422,
} as const satisfies ErrorTable;
