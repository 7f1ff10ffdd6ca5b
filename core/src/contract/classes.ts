import { type } from 'arktype';
import { MAX_CLASS_CAPACITY, MAX_CLASS_WEEKS, MIN_CLASS_CAPACITY } from '../domain/classes.ts';
import { BookingDuration } from './availability.ts';
import { ClubSummary, CourtSummary } from './clubs.ts';
import { CoachCancellation, Student, StudentChoice } from './lessons.ts';
import { CancellationExpectations } from './orders.ts';
import { OrderState } from './orderViews.ts';
import {
  AmountTetri,
  definePage,
  GridMinute,
  Id,
  Instant,
  LocalDate,
  Name,
  PageQuery,
  PaymentMethodSchema,
  Precondition,
  RatingMilli,
  SportSchema,
  UserSummary,
} from './primitives.ts';
import { PaymentRefusals } from './refusals.ts';
import type { ErrorTable, RouteTable } from './route.ts';
import { SeriesScope, SkippedDates, WeekCount } from './series.ts';

const ClassSummary = OrderState.pick(
  'id',
  'status',
  'cancellationReason',
  'startsAt',
  'endsAt',
).merge({
  /** Empty once the coach has deleted their account. */
  title: 'string',
  sport: SportSchema,
  coach: UserSummary,
  club: ClubSummary,
  /** Per student. */
  priceTetri: 'number',
  /** Includes running card holds. */
  studentCount: 'number',
  maxStudents: 'number',
  minRatingMilli: 'number',
  maxRatingMilli: 'number',
  /** The caller's enrollment, confirmed or held. */
  ownEnrollmentId: 'string | null',
});
export type ClassSummary = typeof ClassSummary.infer;

/** One without an account has a null id. */
export const ClassStudent = UserSummary.merge({ id: 'string | null' });
export type ClassStudent = typeof ClassStudent.infer;

const ClassDetails = ClassSummary.merge({
  /** The club's business date. */
  date: 'string',
  /** Null at an external club. */
  court: CourtSummary.or('null'),
  minStudents: 'number',
  /** When the class is cancelled if it is below `minStudents`. Null once it no longer can be. */
  minimumCheckAt: 'string | null',
  ignoresMinimum: 'boolean',
  /** A student's deadline. */
  freeCancellationUntil: 'string',
  /** The confirmed ones, without the names that the coach typed. */
  students: ClassStudent.array(),
  /** The upcoming classes of its weekly series, this one included. */
  weeks: ClassSummary.pick(
    'id',
    'startsAt',
    'studentCount',
    'maxStudents',
    'ownEnrollmentId',
  ).array(),
  hasSeatSubscription: 'boolean',
  /** Why the caller cannot enroll. */
  refusals: PaymentRefusals,
});
export type ClassDetails = typeof ClassDetails.infer;

/** A student's seat in a class. Its order has the same id. */
const Enrollment = OrderState.merge(
  ClassDetails.pick('title', 'sport', 'coach', 'club', 'court'),
).merge({
  classId: 'string',
  /** The weekly series of its class. */
  seriesId: 'string | null',
  holdExpiresAt: 'string | null',
});
export type Enrollment = typeof Enrollment.infer;

const TaughtEnrollment = Enrollment.merge({ student: Student });
export type TaughtEnrollment = typeof TaughtEnrollment.infer;

const Capacity = type('number.integer').atLeast(MIN_CLASS_CAPACITY).atMost(MAX_CLASS_CAPACITY);
const PeriodQuery = PageQuery.merge({ period: "'upcoming' | 'past' = 'upcoming'" });

export const classRoutes = {
  'GET /classes': {
    summary: 'The classes that have not started, soonest first: in the next 7 days, later, or all',
    query: PageQuery.merge({
      period: "'week' | 'later' | 'upcoming' = 'upcoming'",
      'cityId?': Id,
      'sport?': SportSchema,
      'clubId?': Id,
      'coachId?': Id,
    }),
    response: definePage(ClassSummary),
  },
  'POST /classes': {
    summary: 'Schedules a class, or one per week, and orders its court. Returns the first',
    body: type({
      clubId: Id,
      sport: SportSchema,
      title: Name,
      startsAt: Instant,
      durationMinutes: BookingDuration,
      minStudents: type('number.integer >= 1').atMost(MAX_CLASS_CAPACITY),
      maxStudents: Capacity,
      priceTetri: AmountTetri,
      'minRatingMilli?': RatingMilli,
      'maxRatingMilli?': RatingMilli,
      'weekCount?': WeekCount.atMost(MAX_CLASS_WEEKS),
      'skippedDates?': SkippedDates,
      /** The quoted total of all weeks. If it has changed, nothing is scheduled. */
      'expectedCourtPriceTetri?': AmountTetri,
    }),
    response: ClassDetails,
    status: 201,
  },
  'GET /classes/:classId': { summary: 'A class of any status', response: ClassDetails },
  'PATCH /classes/:classId': {
    summary:
      "Changes the caller's class and any later weeks in `scope`. Enrollments keep their price",
    body: Precondition.merge({
      'title?': Name,
      'maxStudents?': Capacity,
      'priceTetri?': AmountTetri,
      'ignoresMinimum?': 'boolean',
      'scope?': SeriesScope,
    }),
    response: ClassDetails,
  },
  'POST /classes/:classId/moves': {
    summary:
      "Moves the caller's class with its students. Later weeks in `scope` move by as many days, unless they conflict",
    body: Precondition.merge({ date: LocalDate, startMinute: GridMinute, 'scope?': SeriesScope }),
    response: ClassDetails,
  },
  'POST /classes/:classId/cancellation': {
    summary:
      "Cancels the caller's class and refunds its students. The court follows the club's deadline",
    body: type({ 'scope?': SeriesScope }),
    response: ClassDetails,
  },
  'PUT /classes/:classId/seat-subscription': { summary: 'Notifies the caller when a seat frees' },
  'DELETE /classes/:classId/seat-subscription': { summary: "Ends the caller's subscription" },
  'POST /classes/:classId/enrollments': {
    summary: 'Enrolls the caller: held for a card, and otherwise confirmed',
    body: type({ paymentMethod: PaymentMethodSchema, expectedPriceTetri: AmountTetri }),
    response: Enrollment,
    status: 201,
  },

  'GET /enrollments': {
    summary: "The caller's enrollments: upcoming ones soonest first, or the others newest first",
    query: PeriodQuery,
    response: definePage(Enrollment),
  },
  'GET /enrollments/:enrollmentId': {
    summary: "One of the caller's enrollments",
    response: Enrollment,
  },
  'GET /enrollments/:enrollmentId/calendar-event': {
    summary: "The enrollment's class as an ICS file",
    downloadType: 'text/calendar; charset=utf-8',
  },
  'POST /enrollments/:enrollmentId/cancellation': {
    summary: 'Cancels an enrollment; refunds until the end of the day before',
    body: CancellationExpectations,
    response: Enrollment,
  },

  'GET /me/coach/classes': {
    summary: "The coach's classes: upcoming ones soonest first, or the others newest first",
    query: PeriodQuery,
    response: definePage(ClassSummary),
  },
  'GET /me/coach/classes/:classId/enrollments': {
    summary: 'The confirmed enrollments of a class, and then the cancelled ones that had a payment',
    query: PageQuery,
    response: definePage(TaughtEnrollment),
  },
  'POST /me/coach/classes/:classId/enrollments': {
    summary: 'Adds a student who pays in cash, at any level. A later week that is full is skipped',
    body: StudentChoice.merge({ 'scope?': SeriesScope }),
    response: TaughtEnrollment,
    status: 201,
  },
  'GET /me/coach/enrollments/:enrollmentId': {
    summary: "An enrollment in one of the caller's classes",
    response: TaughtEnrollment,
  },
  'POST /me/coach/enrollments/:enrollmentId/cancellation': {
    summary: 'Removes a student from a class, and from any later weeks in `scope`',
    body: CoachCancellation,
    response: TaughtEnrollment,
  },
} as const satisfies RouteTable;

export const classErrors = {
  class_full: 409,
  class_cancelled: 409,
  class_started: 409,
  already_enrolled: 409,
  class_has_more_students: 409,
  class_move_deadline_passed: 409,
  class_move_limit_reached: 409,
} as const satisfies ErrorTable;
