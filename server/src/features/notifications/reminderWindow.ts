import { addMinutes } from '@padel/core/domain/dates.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Reminders are sent this long before the start. */
const REMINDER_LEAD_MINUTES = 120;

/** Matches the rows that start within the lead time after `now`, unless they were created within it. */
export function isInReminderWindow(now: Date): RawBuilder<SqlBool> {
  return sql`starts_at > ${now} and starts_at <= ${addMinutes(now, REMINDER_LEAD_MINUTES)}
    and created_at < starts_at - make_interval(mins => ${REMINDER_LEAD_MINUTES})`;
}
