import type { MonthlyEarnings } from '@padel/core/contract/lessons.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { fetchPage, type Page, type PageRequest } from '../../database/pagination.ts';

const IS_CANCELLED_OR_MISSED = sql`(orders.status = 'cancelled' or is_no_show)`;
const IS_COUNTED = sql`(earned_tetri > 0 or not ${IS_CANCELLED_OR_MISSED})`;

/** The coach's charge for the query's row of `orders`, and how much of it is paid by each means. */
const LESSON_AMOUNTS = sql`(
  select order_tetri, earned_tetri, cash_court_tetri,
    least(earned_tetri, card_tetri) as card_tetri, least(earned_tetri, paid_tetri) as paid_tetri
  from (
    select sum(amount_tetri) as order_tetri,
      coalesce(sum(amount_tetri) filter (where payee = 'coach'), 0) as earned_tetri
    from charges where order_id = orders.id
  ) as charge_sums, (
    select coalesce(sum(amount_tetri) filter (where payee = 'coach'), 0) as paid_tetri,
      coalesce(sum(amount_tetri) filter (where payee = 'coach' and method = 'card'), 0) as card_tetri,
      coalesce(sum(amount_tetri)
        filter (where payee = 'club' and received_by = 'coach'), 0) as cash_court_tetri
    from ledger_entries where order_id = orders.id
  ) as entry_sums)`;

/**
 * A lesson belongs to the month of its start in the club's time zone, which is within a day of UTC.
 * Months are summed one at a time, newest first, so a page reads only its own lessons.
 */
export function listEarnings(
  { db, clock }: Context,
  coachId: string,
  page: PageRequest,
): Promise<Page<MonthlyEarnings>> {
  return fetchPage(page, async ({ offset, limit }) => {
    const { rows } = await sql<MonthlyEarnings>`
      select month::date, totals.*
      from generate_series(
        (select date_trunc('month', max(starts_at) + '1 day') from orders where coach_id = ${coachId}),
        (select date_trunc('month', min(starts_at) + '-1 day') from orders where coach_id = ${coachId}),
        '-1 month') with ordinality as months(month, month_number),
      lateral (
        select count(*) filter (where orders.kind = 'lesson' and ${IS_COUNTED}) as lesson_count,
          count(*) filter (where orders.kind = 'enrollment' and ${IS_COUNTED}) as enrollment_count,
          sum(earned_tetri) as total_tetri,
          sum(card_tetri) as card_tetri, sum(paid_tetri - card_tetri) as cash_tetri,
          sum(earned_tetri - paid_tetri) as unpaid_tetri, sum(cash_court_tetri) as cash_court_tetri,
          coalesce(sum(order_tetri) filter (where orders.kind = 'class'), 0) as class_court_tetri,
          coalesce(sum(due_tetri) filter (where orders.kind = 'class' and due_tetri > 0), 0)
            as class_court_due_tetri
        from orders join clubs on clubs.id = club_id, lateral ${LESSON_AMOUNTS} as amounts
        where coach_id = ${coachId} and starts_at between month + '-1 day' and month + '32 days'
          and month = date_trunc('month', starts_at at time zone time_zone)
          and case
            when ${IS_CANCELLED_OR_MISSED} then order_tetri > 0
            when orders.status = 'confirmed' then ends_at <= ${clock.getTime()} end
      ) as totals
      where lesson_count + enrollment_count > 0 or cash_court_tetri > 0 or class_court_tetri > 0
      order by month_number limit ${limit} offset ${offset}`.execute(db);
    return rows;
  });
}
