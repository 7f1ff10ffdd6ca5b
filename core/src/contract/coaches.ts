import { type } from 'arktype';
import { LANGUAGES, SPORTS } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import {
  ClubCoach,
  CoachAccount,
  CoachDetails,
  CoachListItem,
  LessonSlot,
  LessonType,
  ReviewedCoach,
  VerifiablePlayer,
  Verification,
} from './coachViews.ts';
import {
  AmountTetri,
  DayIntervals,
  definePage,
  FreeText,
  Id,
  LanguageSchema,
  LocalDate,
  PageQuery,
  Precondition,
  RatingMilli,
  SportSchema,
  TextSearch,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

export const MAX_OVERRIDE_COUNT = 366;
const MAX_HOURS_CHANGE_COUNT = 2000;

const SportList = type.string
  .pipe((text) => [...new Set(text.split(','))].sort())
  .to(SportSchema.array().atMostLength(SPORTS.length));

const HoursChange = Precondition.merge({
  clubId: Id,
  /** A weekday's index, where 0 is Monday, or a date. */
  day: type('0 <= number.integer <= 6').or(LocalDate),
  /** Null gives a date its weekly hours again. */
  intervals: DayIntervals.or('null'),
});
export type HoursChange = typeof HoursChange.infer;

const HoursChanges = HoursChange.array()
  .atMostLength(MAX_HOURS_CHANGE_COUNT)
  .narrow(
    (changes, context) =>
      new Set(changes.map(({ clubId, day }) => `${clubId} ${day}`)).size === changes.length ||
      context.reject({ message: 'must have at most one item per clubId and day' }),
  );

export const coachRoutes = {
  'GET /coaches': {
    summary:
      'The certified coaches who have a lesson type, and hours at a listed club with its courts',
    query: PageQuery.merge({ 'cityId?': Id, 'sport?': SportSchema, 'cursor?': Id }),
    response: definePage(CoachListItem),
  },
  'GET /coaches/free-times': {
    summary: 'The next free time of a few coaches, by comma-separated ids, at one club or at any',
    query: type({
      coachIds: type.string
        .pipe((text) => text.split(','))
        .to(Id.array().atMostLength(LIMITS.coachesPerFreeTimeQuery)),
      sport: SportSchema,
      'clubId?': Id,
    }),
    /** `nextFreeAt` is the first bookable start of the coach's shortest lesson type, within 7 dates. */
    response: type({ items: type({ id: 'string', nextFreeAt: 'string | null' }).array() }),
  },
  'GET /coaches/:coachId': {
    summary: 'A certified coach, by user id',
    response: CoachDetails,
  },
  'GET /coaches/:coachId/availability': {
    summary: 'The starts at which both the coach and a court are free on a business date',
    query: type({ 'date?': LocalDate, lessonTypeId: Id }),
    response: type({
      date: 'string',
      bookableDates: { today: 'string', firstDate: 'string', lastDate: 'string' },
      slots: LessonSlot.array(),
      /** If `slots` is empty, the first of the coach's next 7 working dates that has a slot. */
      nextFreeDate: 'string | null',
    }),
  },
  'GET /coaches/:coachId/certificate': {
    summary: "A coach's certificate, as PDF or WebP, for its owner and administrators",
    /** The default is the latest application. */
    query: type({ 'applicationId?': Id }),
    downloadType: 'application/octet-stream',
    isLargeDownload: true,
  },

  'GET /me/coach': {
    summary: "The caller's coach account, or null if they never applied",
    response: type({ coach: CoachAccount.or('null') }),
  },
  'PUT /me/coach/application': {
    summary: 'Applies for certification in comma-separated `sports`, with a PDF or a photo',
    query: type({ sports: SportList }),
    maxUploadBytes: LIMITS.photoBytes,
  },
  'PATCH /me/coach': {
    summary: "Changes the coach's bios, languages or automatic acceptance",
    body: Precondition.merge({
      'bios?': { 'en?': FreeText, 'ka?': FreeText, 'ru?': FreeText, 'uk?': FreeText },
      'languages?': LanguageSchema.array().atLeastLength(1).atMostLength(LANGUAGES.length),
      'isAutoAccepting?': 'boolean',
    }),
  },
  'PUT /me/coach/lesson-types': {
    summary: 'Adds a lesson type, or sets the prices of the one with this sport, kind and duration',
    body: LessonType.pick('sport', 'kind', 'durationMinutes')
      .merge(Precondition)
      .merge({
        priceTetri: AmountTetri,
        /** If absent, the saved value stays. */
        'extraStudentPriceTetri?': AmountTetri.or('null'),
      }),
    response: LessonType,
  },
  'DELETE /me/coach/lesson-types/:lessonTypeId': {
    summary: 'Removes a lesson type; booked lessons stay',
  },
  'PUT /me/coach/clubs/:clubId': { summary: 'Asks to teach at a club' },
  'DELETE /me/coach/clubs/:clubId': {
    summary: 'Leaves a club, and cancels and refunds the future lessons there',
  },
  'PUT /me/coach/clubs/:clubId/hours': {
    summary: 'Replaces the weekly hours and date overrides at a club; booked lessons stay',
    body: type({
      weeklyHours: DayIntervals.array().exactlyLength(7),
      overrides: type({ date: LocalDate, intervals: DayIntervals })
        .array()
        .atMostLength(MAX_OVERRIDE_COUNT),
    }),
  },
  'PATCH /me/coach/hours': {
    summary: "Changes single weekdays and dates at the coach's clubs; booked lessons stay",
    body: type({ changes: HoursChanges }),
  },
  'POST /me/coach/player-searches': {
    summary: "Searches the players whom a coach can verify; without `text`, the coach's students",
    isSearch: true,
    query: PageQuery,
    body: TextSearch.merge({ sport: SportSchema }),
    response: definePage(VerifiablePlayer),
  },
  'POST /verifications': {
    summary: "Sets a player's rating to the level that a certified coach states",
    body: type({ playerId: Id, sport: SportSchema, ratingMilli: RatingMilli }),
    response: type({ id: 'string' }),
    status: 201,
  },

  'GET /clubs/:clubId/coaches': {
    summary: "A club's coaches, requests first",
    query: PageQuery,
    response: definePage(ClubCoach),
  },
  'PUT /clubs/:clubId/coaches/:coachId': { summary: "Accepts a coach's request" },
  'DELETE /clubs/:clubId/coaches/:coachId': {
    summary: 'Declines or removes a coach, and cancels and refunds their future lessons there',
  },

  'POST /admin/coach-searches': {
    summary: 'Every coach and applicant, pending applications first',
    isSearch: true,
    query: PageQuery,
    body: TextSearch,
    response: definePage(ReviewedCoach),
  },
  'PUT /admin/coaches/:coachId/certification': {
    summary: 'Decides an application, or revokes a certificate and cancels the future lessons',
    body: Precondition.merge({
      status: "'certified' | 'rejected' | 'revoked'",
      'reviewNote?': FreeText,
    }),
  },
  'GET /admin/coach-requests': {
    summary: "Coaches' requests to teach at external clubs",
    query: PageQuery,
    response: definePage(ClubCoach),
  },
  'POST /admin/verification-searches': {
    summary: "Verifications, newest first, by the player's or the coach's name",
    isSearch: true,
    query: PageQuery,
    body: TextSearch,
    response: definePage(Verification),
  },
  'DELETE /admin/verifications/:verificationId': { summary: 'Undoes a verification' },
} as const satisfies RouteTable;

export const coachErrors = {
  invalid_certificate: 400,
  coach_not_certified: 403,
  sport_not_taught: 403,
  self_verification: 403,
  coach_application_decided: 409,
  verification_superseded: 409,
  player_phone_required: 422,
} as const satisfies ErrorTable;
