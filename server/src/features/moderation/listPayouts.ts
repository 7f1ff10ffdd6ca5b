import type { Payout } from '@padel/core/contract/moderation.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { assertValidPeriod } from '../clubs/period.ts';
import { getAdminTimeZone } from '../users/cities.ts';

/**
 * A payment counts on the date of its capture and a refund on the date of its creation, so the
 * figures of a past period never change. A lesson is split between its coach and its club.
 */
export async function listPayouts(
  db: Database,
  query: RouteQuery<'GET /admin/payouts'>,
): Promise<Page<Payout>> {
  assertValidPeriod(query);
  const timeZone = await getAdminTimeZone(db);
  const startsAt = resolveInstant(query.firstDate, 0, timeZone);
  const endsAt = resolveInstant(query.lastDate, MINUTES_PER_DAY, timeZone);
  return fetchPage(query, async ({ offset, limit }) => {
    const { rows } = await sql<Payout>`
      with transfers as (
        select subject_id, amount_tetri, false as is_refund
        from payments where paid_at >= ${startsAt} and paid_at < ${endsAt}
        union all
        select subject_id, amount_tetri, true
        from refunds join payments on payments.id = payment_id
        where refunds.created_at >= ${startsAt} and refunds.created_at < ${endsAt}
      ), shares as (
        select club_id as id, 'club' as kind, amount_tetri, is_refund
        from transfers join bookings on bookings.id = subject_id
        union all
        select share.*, is_refund
        from transfers join lessons on lessons.id = subject_id, lateral (values
          (club_id, 'club', court_price_tetri), (coach_id, 'coach', coach_price_tetri)) as share
      ), totals as (
        select id, kind,
          coalesce(sum(amount_tetri) filter (where not is_refund), 0) as paid_tetri,
          coalesce(sum(amount_tetri) filter (where is_refund), 0) as refunded_tetri
        from shares where amount_tetri > 0 group by id, kind
      )
      select totals.*, paid_tetri - refunded_tetri as owed_tetri,
        coalesce(clubs.name, users.display_name) as display_name
      from totals left join clubs using (id) left join users using (id)
      order by owed_tetri desc, id limit ${limit} offset ${offset}`.execute(db);
    return rows;
  });
}
