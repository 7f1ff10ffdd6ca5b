// Query fragments that several of this feature's use cases share.
import type { CoachApplication, LessonType } from '@padel/core/contract/coaches.ts';
import { addMinutes, type TimeSpan } from '@padel/core/domain/dates.ts';
import { MAX_LESSON_MINUTES } from '@padel/core/domain/lessons.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/schema.ts';

export function selectCoaches(db: Database) {
  return db.selectFrom('coaches').innerJoin('users', 'users.id', 'coaches.userId');
}

/** Whether players can see and book a row of `selectCoaches`. */
export const IS_BOOKABLE = sql<boolean>`(coaches.is_certified
  and users.suspended_at is null and users.deleted_at is null)`;

export const COACH_LESSON_TYPES = sql<LessonType[]>`(
  select coalesce(json_agg(lesson_types order by sport, kind desc, duration_minutes), '[]')
  from lesson_types where coach_id = coaches.user_id)`;

/** Needs a join of `coachApplications`. It leaves out the certificate's content. */
export const COACH_APPLICATION = sql<CoachApplication>`json_build_object(
  'status', coach_applications.status, 'sports', coach_applications.sports,
  'reviewNote', review_note, 'certificateFormat', certificate_format)`;

/** Counts the future lessons whose orders match `condition`. */
export function countUpcomingLessons(
  condition: Expression<SqlBool>,
  now: Date,
): RawBuilder<number> {
  return sql`(
    select count(*) from orders
    where ${condition} and starts_at > ${now} and orders.status in ('requested', 'confirmed'))`;
}

/** Matches the orders of the coach's lessons, of any status, that overlap the span. */
export function isTaughtDuring(
  coachId: string,
  { startsAt, endsAt }: TimeSpan,
): RawBuilder<SqlBool> {
  return sql`orders.coach_id = ${coachId} and starts_at > ${addMinutes(startsAt, -MAX_LESSON_MINUTES)}
    and starts_at < ${endsAt} and ends_at > ${startsAt}`;
}
