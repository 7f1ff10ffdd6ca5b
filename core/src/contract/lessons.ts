import { type } from 'arktype';
import { MAX_EXTRA_STUDENTS } from '../domain/lessons.ts';
import { BookingDuration } from './availability.ts';
import { ClubSummary, CourtSummary } from './clubs.ts';
import { LessonKindSchema } from './coachViews.ts';
import { CancellationExpectations, ProviderCancellation } from './orders.ts';
import { Order, OrderState } from './orderViews.ts';
import {
  AmountTetri,
  definePage,
  FreeText,
  GridMinute,
  Id,
  Instant,
  LocalDate,
  Name,
  PageQuery,
  PaymentMethodSchema,
  PhoneText,
  QueryInteger,
  SportSchema,
  UserSummary,
} from './primitives.ts';
import { PaymentRefusals, RefusalView } from './refusals.ts';
import type { ErrorTable, RouteTable } from './route.ts';
import { Occurrence, SeriesScope, SkippedDates, WeekCount } from './series.ts';

const Lesson = OrderState.merge({
  coach: UserSummary,
  /** Null once the coach has removed the lesson type. */
  lessonTypeId: 'string | null',
  kind: LessonKindSchema,
  sport: SportSchema,
  club: ClubSummary,
  /** Null at an external club. */
  court: CourtSummary.or('null'),
  extraStudentCount: 'number',
  /** Shared by the lessons of a weekly series. */
  seriesId: 'string | null',
  /** Includes the extra students. */
  coachPriceTetri: 'number',
  courtPriceTetri: 'number',
  /** Whether the coach holds cash for it. */
  isPaidInCash: 'boolean',
  /** When the card hold or the unanswered request ends. */
  expiresAt: 'string | null',
});
export type Lesson = typeof Lesson.infer;

/** One whom the coach entered has a null id, and the name and phone as typed. */
export const Student = type({
  id: 'string | null',
  displayName: 'string | null',
  phone: 'string | null',
});

const TaughtLesson = Lesson.merge({ student: Student, note: 'string' });
export type TaughtLesson = typeof TaughtLesson.infer;

/** Covers finished lessons and classes, and the fees of late cancellations and no-shows. */
const MonthlyEarnings = type({
  /** The first date of the month. */
  month: 'string',
  lessonCount: 'number',
  enrollmentCount: 'number',
  /** The coach's share, which the next three fields divide. */
  totalTetri: 'number',
  cardTetri: 'number',
  cashTetri: 'number',
  unpaidTetri: 'number',
  /** The clubs' share of the cash that the coach took. */
  cashCourtTetri: 'number',
  /** What the courts of the coach's classes cost them, and how much of it they have yet to pay. */
  classCourtTetri: 'number',
  classCourtDueTetri: 'number',
});
export type MonthlyEarnings = typeof MonthlyEarnings.infer;

const SlotChoice = type({
  lessonTypeId: Id,
  clubId: Id,
  startsAt: Instant,
  'extraStudentCount?': type('number.integer >= 0').atMost(MAX_EXTRA_STUDENTS),
});

export const StudentChoice = type({
  /** One of the coach's records. Without it, `customerName` is required. */
  'customerId?': Id,
  'customerName?': Name,
  'customerPhone?': PhoneText.or('null'),
});

export const CoachCancellation = ProviderCancellation.merge({ 'scope?': SeriesScope });
export type CoachCancellation = typeof CoachCancellation.infer;

const CashPayment = type({
  isPaidInCash: 'boolean',
  /** The amount that the coach saw. If another amount is due, nothing is recorded. */
  'expectedAmountTetri?': AmountTetri,
});
export type CashPayment = typeof CashPayment.infer;

export const lessonRoutes = {
  'GET /clubs/:clubId/lesson-quote': {
    summary: 'Why the caller cannot book such a lesson at this club',
    query: type({ lessonTypeId: Id }),
    response: type({ refusals: PaymentRefusals }),
  },
  'POST /lessons': {
    summary: 'Books a lesson and its court: held for a card, then requested or confirmed',
    body: SlotChoice.merge({ paymentMethod: PaymentMethodSchema, expectedPriceTetri: AmountTetri }),
    response: Lesson,
    status: 201,
  },
  'GET /lessons': {
    summary: "The caller's lessons: upcoming ones soonest first, or the others newest first",
    query: PageQuery.merge({ period: "'upcoming' | 'past' = 'upcoming'" }),
    response: definePage(Lesson),
  },
  'GET /lessons/:lessonId': { summary: "One of the caller's lessons", response: Lesson },
  'GET /lessons/:lessonId/calendar-event': {
    summary: 'The lesson as an ICS file',
    downloadType: 'text/calendar; charset=utf-8',
  },
  'POST /lessons/:lessonId/cancellation': {
    summary: 'Cancels a lesson; refunds until the end of the day before, or while not accepted',
    body: CancellationExpectations,
    response: Lesson,
  },

  'GET /me/coach/lessons': {
    summary: "The coach's open requests, confirmed upcoming lessons, or history",
    query: PageQuery.merge({ period: "'requested' | 'upcoming' | 'past' = 'upcoming'" }),
    response: definePage(TaughtLesson),
  },
  'GET /me/coach/schedule-quote': {
    summary:
      "The court's price and any conflict in each week of a lesson or a class that the coach plans",
    query: type({
      kind: "'enteredLesson' | 'class'",
      clubId: Id,
      sport: SportSchema,
      date: LocalDate,
      startMinute: QueryInteger.to(GridMinute),
      durationMinutes: QueryInteger.to(BookingDuration),
      weekCount: QueryInteger.to(WeekCount).default('1'),
    }),
    response: type({
      occurrences: Occurrence.array(),
      refusal: RefusalView,
      /** The club's terms, which apply to the court of a class. */
      freeCancellationHours: 'number',
      chargesLateCancellations: 'boolean',
    }),
  },
  'POST /me/coach/lessons': {
    summary: "Enters a student's cash lesson or weekly series, also outside the published hours",
    body: SlotChoice.merge(StudentChoice).merge({
      'note?': FreeText,
      /** For one lesson, with its extra students. */
      'coachPriceTetri?': AmountTetri,
      'weekCount?': WeekCount,
      'skippedDates?': SkippedDates,
    }),
    response: TaughtLesson,
    status: 201,
  },
  'GET /me/coach/lessons/:lessonId': {
    summary: 'A lesson that the caller teaches',
    response: TaughtLesson,
  },
  'POST /me/coach/lessons/:lessonId/acceptance': {
    summary: 'Accepts a request',
    response: TaughtLesson,
  },
  'POST /me/coach/lessons/:lessonId/cancellation': {
    summary: 'Declines a request, or cancels a lesson and any later weeks in `scope`',
    body: CoachCancellation,
    response: TaughtLesson,
  },
  'PUT /me/coach/lessons/:lessonId/cash-payment': {
    summary: 'Records the amount due as cash that the coach has taken, or reverses that',
    body: CashPayment,
    response: TaughtLesson,
  },
  'PUT /me/coach/lessons/:lessonId/no-show': {
    summary: 'Marks or unmarks a lesson that has started as missed',
    body: type({ isNoShow: 'boolean' }),
    response: TaughtLesson,
  },
  'PUT /me/coach/orders/:orderId/cash-payment': {
    summary: 'Records or reverses the cash for a lesson or an enrollment',
    body: CashPayment,
    response: Order,
  },
  'PUT /me/coach/orders/:orderId/no-show': {
    summary: 'Marks or unmarks a lesson or an enrollment as missed, once it has started',
    body: type({ isNoShow: 'boolean' }),
    response: Order,
  },
  'GET /me/coach/earnings': {
    summary: "The coach's earnings per month, newest first",
    query: PageQuery,
    response: definePage(MonthlyEarnings),
  },
} as const satisfies RouteTable;

export const lessonErrors = {
  own_lesson: 403,
  blocked_by_coach: 403,
  coach_busy: 409,
  no_court_for_lesson: 409,
  lesson_started: 409,
  lesson_finished: 409,
  lesson_request_closed: 409,
  lesson_not_payable: 409,
  lesson_not_offered: 422,
} as const satisfies ErrorTable;
