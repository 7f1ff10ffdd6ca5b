import type { CardTotal } from '@padel/core/contract/payouts.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { assertValidPeriod } from '../clubs/period.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { IS_HELD_BY_OPERATOR } from './payees.ts';

/** A payment counts on the date of its capture and a refund on the date of its creation. */
export async function listCardTotals(
  db: Database,
  query: RouteQuery<'GET /admin/payouts'>,
): Promise<Page<CardTotal>> {
  assertValidPeriod(query);
  const timeZone = await getAdminTimeZone(db);
  const startsAt = resolveInstant(query.firstDate, 0, timeZone);
  const endsAt = resolveInstant(query.lastDate, MINUTES_PER_DAY, timeZone);
  // The index is by payee and business date, which is in the club's own time zone.
  const isInIndexRange = sql`payee_id = any(array(select payee_id from payout_balances))
    and business_date between ${query.firstDate}::date - 2 and ${query.lastDate}::date + 2`;
  return fetchPage(query, async ({ offset, limit }) => {
    const { rows } = await sql<CardTotal>`
      with totals as (
        select payee_id as id,
          coalesce(sum(amount_tetri) filter (where kind = 'payment'), 0) as paid_tetri,
          coalesce(-sum(amount_tetri) filter (where kind = 'return'), 0) as refunded_tetri
        from ledger_entries
        where ${IS_HELD_BY_OPERATOR} and kind <> 'payout'
          and occurred_at >= ${startsAt} and occurred_at < ${endsAt} and ${isInIndexRange}
        group by payee_id
      )
      select totals.*, paid_tetri - refunded_tetri as owed_tetri,
        case when clubs.id is null then 'coach' else 'club' end as kind,
        coalesce(clubs.name, users.display_name) as display_name
      from totals left join clubs using (id) left join users using (id)
      order by owed_tetri desc, id limit ${limit} offset ${offset}`.execute(db);
    return rows;
  });
}
