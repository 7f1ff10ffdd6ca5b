import type { MonthlyEarnings } from '@padel/core/contract/lessons.ts';
import { sql } from 'kysely';
import type { Context } from '../../../context.ts';
import { fetchPage, type Page, type PageRequest } from '../../../database/pagination.ts';
import { selectPayment } from '../../payments/paymentView.ts';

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
        (select date_trunc('month', max(starts_at) + '1 day') from lessons where coach_id = ${coachId}),
        (select date_trunc('month', min(starts_at) + '-1 day') from lessons where coach_id = ${coachId}),
        '-1 month') with ordinality as months(month, month_number),
      lateral (
        select count(*) as lesson_count, sum(coach_price_tetri) as total_tetri,
          coalesce(sum(coach_price_tetri) filter (where payment_method = 'card'), 0) as card_tetri,
          coalesce(sum(coach_price_tetri) filter (where is_paid_in_cash), 0) as cash_tetri,
          coalesce(sum(coach_price_tetri)
            filter (where payment_method = 'cash' and not is_paid_in_cash), 0) as unpaid_tetri,
          coalesce(sum(court_price_tetri - desk_paid_tetri)
            filter (where is_paid_in_cash), 0) as cash_court_tetri
        from lessons join clubs on clubs.id = club_id
        where coach_id = ${coachId} and starts_at between month + '-1 day' and month + '32 days'
          and month = date_trunc('month', starts_at at time zone time_zone)
          and case lessons.status
            when 'confirmed' then ends_at <= ${clock.getTime()}
            when 'cancelled' then ${selectPayment('lessons.id')} ->> 'status' = 'paid' end
      ) as totals
      where lesson_count > 0
      order by month_number limit ${limit} offset ${offset}`.execute(db);
    return rows;
  });
}
