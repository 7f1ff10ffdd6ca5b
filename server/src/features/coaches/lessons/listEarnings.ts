import type { MonthlyEarnings } from '@padel/core/contract/lessons.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../../context.ts';
import { type Page, type PageRequest, selectPage } from '../../../database/pagination.ts';
import { selectPayment } from '../../payments/paymentView.ts';

function sumWhere(column: string, condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)`;
}

/** A lesson belongs to the month of its start in the club's time zone. */
export function listEarnings(
  { db, clock }: Context,
  coachId: string,
  page: PageRequest,
): Promise<Page<MonthlyEarnings>> {
  const isEarned = sql<SqlBool>`case lessons.status
    when 'confirmed' then ends_at <= ${clock.getTime()}
    when 'cancelled' then ${selectPayment('lessons.id')} ->> 'status' = 'paid' end`;
  const months = db
    .selectFrom('lessons')
    .innerJoin('clubs', 'clubs.id', 'lessons.clubId')
    .select(({ fn }) => [
      sql<string>`date_trunc('month', starts_at at time zone time_zone)::date`.as('month'),
      fn.countAll<number>().as('lessonCount'),
      fn.sum<number>('coachPriceTetri').as('totalTetri'),
      sumWhere('coachPriceTetri', sql`payment_method = 'card'`).as('cardTetri'),
      sumWhere('coachPriceTetri', sql`is_paid_in_cash`).as('cashTetri'),
      sumWhere('coachPriceTetri', sql`payment_method = 'cash' and not is_paid_in_cash`).as(
        'unpaidTetri',
      ),
      sql<number>`coalesce(sum(court_price_tetri - desk_paid_tetri) filter (where is_paid_in_cash), 0)`.as(
        'cashCourtTetri',
      ),
    ])
    .where('coachId', '=', coachId)
    .where(isEarned)
    .groupBy('month')
    .orderBy('month', 'desc');
  return selectPage(months, page);
}
