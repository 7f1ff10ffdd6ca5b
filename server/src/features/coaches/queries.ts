import type { CoachApplication, CoachClub, LessonType } from '@padel/core/contract/coachViews.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { MAX_LESSON_MINUTES } from '@padel/core/domain/lessons.ts';
import type { Language, Sport } from '@padel/core/enums.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
// Query fragments that several of this feature's use cases share.
import type { Operand } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { hasTrait, isInForce } from '../orders/orderRows.ts';

export function selectCoaches(db: Database) {
  return db.selectFrom('coaches').innerJoin('users', 'users.id', 'coaches.userId');
}

/** Whether players can see and book a row of `selectCoaches`. */
export const IS_BOOKABLE = sql<boolean>`(coaches.is_certified
  and users.suspended_at is null and users.deleted_at is null)`;

export const COACH_LANGUAGES = sql<
  Language[]
>`coalesce(nullif(coaches.languages, '{}'), array[users.language::text])`;

export const COACH_LESSON_TYPES = sql<LessonType[]>`(
  select coalesce(json_agg(lesson_types order by sport, kind desc, duration_minutes), '[]')
  from lesson_types where coach_id = coaches.user_id)`;

/** Like `selectCoaches`, joined with each one's latest application. */
export function selectApplicants(db: Database) {
  // Inside the subquery, the same names refer to the approved application.
  const application = sql<CoachApplication>`json_build_object(
    'id', coach_applications.id, 'status', status, 'sports', coach_applications.sports,
    'reviewNote', review_note, 'certificateFormat', certificate_format)`;
  const approvedApplication = sql<CoachApplication | null>`(
    select ${application} from coach_applications where coach_id = coaches.user_id and not is_latest)`;
  return selectCoaches(db)
    .innerJoin('coachApplications', 'coachId', 'coaches.userId')
    .select(['users.id', 'isCertified'])
    .select([application.as('application'), approvedApplication.as('approvedApplication')])
    .where('isLatest', '=', sql.lit(true));
}

/** Needs `coachClubs` and `clubs`. `sport` replaces the sports of the coach's lesson types. */
export function selectUnbookableReason(
  now: Operand<Date>,
  sport?: Sport,
): RawBuilder<CoachClub['unbookableReason']> {
  const taughtSports = sql`coalesce(
    (select array_agg(sport::text) from lesson_types where coach_id = coach_clubs.coach_id),
    (select sports from coaches where user_id = coach_clubs.coach_id))`;
  const courts = sql`select from courts where club_id = clubs.id and not is_archived
    and sport::text = ${sport ?? sql`any(${taughtSports})`}`;
  const upcomingOverrides = sql`select from jsonb_each(coach_clubs.hours_by_date)
    where key::date + make_interval(mins => (value -> -1 ->> 'end')::integer)
      > ${now}::timestamptz at time zone clubs.time_zone`;
  return sql`case
    when clubs.status <> 'active' then 'club_hidden'
    when not coach_clubs.is_accepted then 'not_accepted'
    when not exists (${courts}) then 'no_court'
    when not coach_clubs.weekly_hours @> '[[{}]]' and not exists (${upcomingOverrides}) then 'no_hours'
  end`;
}

/** Counts the future lessons and classes whose orders match `condition`. */
export function countUpcomingLessons(
  condition: Expression<SqlBool>,
  now: Operand<Date>,
): RawBuilder<number> {
  return sql`(
    select count(*) from orders
    where ${condition} and ${hasTrait('occupiesCoach')}
      and starts_at > ${now} and orders.status in ('requested', 'confirmed'))`;
}

type SpanOperand = Record<keyof TimeSpan, Operand<Date>>;

/** Matches the orders of the coach's lessons and classes, of any status, that overlap the span. */
export function isTaughtDuring(
  coachId: Operand<string>,
  { startsAt, endsAt }: SpanOperand,
): RawBuilder<SqlBool> {
  return sql`orders.coach_id = ${coachId}
    and starts_at > ${startsAt}::timestamptz - make_interval(mins => ${sql.lit(MAX_LESSON_MINUTES)})
    and starts_at < ${endsAt} and ends_at > ${startsAt} and ${hasTrait('occupiesCoach')}`;
}

/** Selects the lessons and classes of a row of `coaches` that overlap `span`, in epoch minutes. */
export function selectBusyIntervals(span: SpanOperand, now: Operand<Date>): RawBuilder<Interval[]> {
  return sql`to_json(array(
    select json_build_object(
      'start', date_part('epoch', starts_at) / 60, 'end', date_part('epoch', ends_at) / 60)
    from orders where ${isTaughtDuring(sql.ref('coaches.userId'), span)} and ${isInForce(now)}))`;
}
