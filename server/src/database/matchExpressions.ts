import { LATE_SEATING_MINUTES } from '@padel/core/domain/matches.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Operand } from './expressions.ts';

/** A condition on `matches`: the row is still `open`, but `deriveMatchState` reads it as cancelled. */
export function isPastSeatingDeadline(now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`(matches.status = 'open' and matches.starts_at <= ${now}
    and (matches.booking_id is null
      or matches.ends_at <= ${now}::timestamptz - make_interval(mins => ${sql.lit(LATE_SEATING_MINUTES)})))`;
}

export function isMatchCancelled(now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`(matches.status = 'cancelled' or ${isPastSeatingDeadline(now)})`;
}

/**
 * A condition on `matches`: someone without the match's link may find it. Every list and search that
 * is not the viewer's own must apply it. Only a profile shows every scored match.
 */
export function isMatchListed(now: Operand<Date>): RawBuilder<boolean> {
  return sql`(matches.visibility = 'open' and case matches.status
    when 'open' then matches.starts_at > ${now}
      and exists (select from match_seats where match_id = matches.id)
    else matches.status = 'scored' end)`;
}
