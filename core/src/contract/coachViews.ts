import { type } from 'arktype';
import { LESSON_KINDS } from '../domain/lessons.ts';
import { BookingDuration } from './availability.ts';
import { ClubSummary } from './clubs.ts';
import { IntervalView, LanguageSchema, SportSchema, UserSummary } from './primitives.ts';

export const LessonKindSchema = type.enumerated(...LESSON_KINDS);

const Bios = type({ en: 'string', ka: 'string', ru: 'string', uk: 'string' });

export const LessonType = type({
  id: 'string',
  sport: SportSchema,
  kind: LessonKindSchema,
  durationMinutes: BookingDuration,
  /** The coach's price, without the court. */
  priceTetri: 'number',
  /** Null if the lesson takes only one student. */
  extraStudentPriceTetri: 'number | null',
});
export type LessonType = typeof LessonType.infer;

export const CoachListItem = UserSummary.merge({
  languages: LanguageSchema.array(),
  /** The beginning of the bio, in the caller's language or else in English. */
  bioExcerpt: 'string',
  clubIds: 'string[]',
  /** The lowest price of a lesson type, without the court. */
  minPriceTetri: 'number',
});
export type CoachListItem = typeof CoachListItem.infer;

export const CoachDetails = UserSummary.merge({
  sports: SportSchema.array(),
  bios: Bios,
  languages: LanguageSchema.array(),
  isAutoAccepting: 'boolean',
  clubs: ClubSummary.array(),
  lessonTypes: LessonType.array(),
});
export type CoachDetails = typeof CoachDetails.infer;

export const LessonSlot = type({
  clubId: 'string',
  startsAt: 'string',
  endsAt: 'string',
  /** The coach's price plus that of the cheapest free court. */
  priceTetri: 'number',
  freeCancellationUntil: 'string',
});
export type LessonSlot = typeof LessonSlot.infer;

const ApplicationStatus = type("'pending' | 'certified' | 'rejected' | 'revoked'");
export type ApplicationStatus = typeof ApplicationStatus.infer;

/** A certified coach applies again to change their sports. */
const CoachApplication = type({
  /** Each submission has a new one. */
  id: 'string',
  status: ApplicationStatus,
  sports: SportSchema.array(),
  reviewNote: 'string',
  certificateFormat: "'pdf' | 'webp'",
});
export type CoachApplication = typeof CoachApplication.infer;

const CoachApplications = type({
  isCertified: 'boolean',
  /** The latest one. */
  application: CoachApplication,
  /** The one that stays in force while `application` is pending or rejected. */
  approvedApplication: CoachApplication.or('null'),
});
export type CoachApplications = typeof CoachApplications.infer;

const CoachClub = type({
  id: 'string',
  name: 'string',
  isAccepted: 'boolean',
  /** Why players neither see nor book the coach at this club. */
  unbookableReason: "'not_accepted' | 'club_hidden' | 'no_court' | 'no_hours' | null",
  utcOffsetMinutes: 'number',
  bookingHorizonDays: 'number',
  weeklyHours: IntervalView.array().array(),
  /** From the current business date on, in date order. */
  overrides: type({ date: 'string', intervals: IntervalView.array() }).array(),
});
export type CoachClub = typeof CoachClub.infer;

export const CoachAccount = CoachApplications.merge({
  id: 'string',
  sports: SportSchema.array(),
  bios: Bios,
  languages: LanguageSchema.array(),
  isAutoAccepting: 'boolean',
  clubs: CoachClub.array(),
  lessonTypes: LessonType.array(),
});
export type CoachAccount = typeof CoachAccount.infer;

export const ClubCoach = type({
  coach: UserSummary,
  sports: SportSchema.array(),
  clubId: 'string',
  clubName: 'string',
  isAccepted: 'boolean',
  upcomingLessonCount: 'number',
});
export type ClubCoach = typeof ClubCoach.infer;

export const ReviewedCoach = UserSummary.merge(CoachApplications).merge({
  phone: 'string | null',
  upcomingLessonCount: 'number',
});
export type ReviewedCoach = typeof ReviewedCoach.infer;

export const VerifiablePlayer = UserSummary.merge({
  ratingMilli: 'number | null',
  isVerified: 'boolean',
  /** Whether the player has booked a lesson with the caller. */
  isStudent: 'boolean',
});
export type VerifiablePlayer = typeof VerifiablePlayer.infer;

export const Verification = type({
  id: 'string',
  coach: UserSummary,
  player: UserSummary,
  sport: SportSchema,
  beforeMilli: 'number | null',
  afterMilli: 'number',
  createdAt: 'string',
  isUndone: 'boolean',
});
export type Verification = typeof Verification.infer;
