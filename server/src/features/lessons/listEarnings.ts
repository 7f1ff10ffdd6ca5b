import type { MonthlyEarnings } from '@padel/core/contract/lessons.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import {
  fetchPage,
  type Page,
  type PageRequest,
  type RowRange,
} from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';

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
    from ledger_entries where coach_id = orders.coach_id and order_id = orders.id
  ) as entry_sums)`;

/** A lesson belongs to the month of its start in the club's time zone, which is within a day of UTC. */
const IS_IN_MONTH = sql`(starts_at between month + '1 day' and month + '1 month -1 day'
  or month = date_trunc('month', starts_at at time zone (select time_zone from clubs where id = club_id)))`;

type CoachParams = { coachId: string; now: Date };

/** The `from` and `where` for the coach's orders that have ended or have a fee, in the outer query's `month`. */
function buildOrderSource(bindParameter: ParameterBinder<CoachParams>) {
  const now = bindParameter('now');
  return sql`from orders, lateral ${LESSON_AMOUNTS} as amounts
    where coach_id = ${bindParameter('coachId')}
      and starts_at between month + '-1 day' and month + '32 days' and ${IS_IN_MONTH}
      and (${IS_CANCELLED_OR_MISSED} or orders.status = 'confirmed' and ends_at <= ${now})
      and (not ${IS_CANCELLED_OR_MISSED} or order_tetri > 0)`;
}

/** Tests the months one at a time, newest first, and each only until its first counted order. */
const selectMonths = prepareQuery((db, bindParameter: ParameterBinder<CoachParams & RowRange>) => {
  const fromOrders = sql`from orders where coach_id = ${bindParameter('coachId')}`;
  return sql<Pick<MonthlyEarnings, 'month'>>`
    select month::date
    from generate_series(
      (select date_trunc('month', max(starts_at) + '1 day') ${fromOrders}),
      (select date_trunc('month', min(starts_at) + '-1 day') ${fromOrders}),
      '-1 month') with ordinality as months(month, month_number),
    lateral (
      select ${buildOrderSource(bindParameter)} and (cash_court_tetri > 0
        or case orders.kind when 'class' then order_tetri > 0 else ${IS_COUNTED} end)
      limit 1
    ) as first_order
    order by month_number limit ${bindParameter('limit')}
    offset ${bindParameter('offset')}`;
});

const selectTotals = prepareQuery(
  (db, bindParameter: ParameterBinder<CoachParams & { months: string[] }>) => {
    return sql<MonthlyEarnings>`
    select month::date, totals.*
    from unnest(${bindParameter('months')}::timestamptz[]) as month, lateral (
      select count(*) filter (where orders.kind = 'lesson' and ${IS_COUNTED}) as lesson_count,
        count(*) filter (where orders.kind = 'enrollment' and ${IS_COUNTED}) as enrollment_count,
        coalesce(sum(earned_tetri), 0) as total_tetri, coalesce(sum(card_tetri), 0) as card_tetri,
        coalesce(sum(paid_tetri - card_tetri), 0) as cash_tetri,
        coalesce(sum(earned_tetri - paid_tetri), 0) as unpaid_tetri,
        coalesce(sum(cash_court_tetri), 0) as cash_court_tetri,
        coalesce(sum(order_tetri) filter (where orders.kind = 'class'), 0) as class_court_tetri,
        coalesce(sum(due_tetri) filter (where orders.kind = 'class' and due_tetri > 0), 0)
          as class_court_due_tetri
      ${buildOrderSource(bindParameter)}
    ) as totals
    order by 1 desc`;
  },
);

export async function listEarnings(
  { db, clock }: Context,
  coachId: string,
  page: PageRequest,
): Promise<Page<MonthlyEarnings>> {
  const params = { coachId, now: clock.getTime() };
  const { items, nextCursor } = await fetchPage(
    page,
    async (range) => (await selectMonths(db, { ...params, ...range })).rows,
  );
  const months = items.map(({ month }) => month);
  return { items: (await selectTotals(db, { ...params, months })).rows, nextCursor };
}
