import { addMinutes } from '@padel/core/domain/dates.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Reminders are sent this long before the start. */
const REMINDER_LEAD_MINUTES = 120;

/** Matches the rows that start within the lead time after `now`, unless they were created within it. */
export function isInReminderWindow(
  tableName: 'orders' | 'matches' | 'tournaments',
  now: Date,
): RawBuilder<SqlBool> {
  const table = sql.table(tableName);
  return sql`${table}.starts_at > ${now} and ${table}.starts_at <= ${addMinutes(now, REMINDER_LEAD_MINUTES)}
    and ${table}.created_at < ${table}.starts_at - make_interval(mins => ${REMINDER_LEAD_MINUTES})`;
}
