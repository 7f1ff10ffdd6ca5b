import type { RevenueMethod } from '@padel/core/contract/clubReports.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import type { SourceParts } from '@padel/core/domain/billing/sources.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { ClubOrderKind } from '@padel/core/domain/orders.ts';
import { sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { selectReservedBounds } from '../availability/reservedTime.ts';
import { IS_REVENUE } from '../ledger/revenue.ts';
import { isOccupying } from '../reservations/readReservations.ts';

type ReportParams = Period & TimeSpan & { clubId: string; now: Date };

type CourtRow = [courtId: string, reservedBounds: number[], blockedBounds: number[]];

export type RevenueRow = [
  dateIndex: number,
  method: RevenueMethod,
  orderKind: ClubOrderKind,
  amountTetri: number,
  productTetri: number,
  feeTetri: number,
];

/** Each sum reads only the period's range of one index. The rows are JSON text, which parses fastest. */
const selectSums = prepareQuery((db, bindParameter: ParameterBinder<ReportParams>) => {
  const clubId = bindParameter('clubId');
  const firstDate = sql`${bindParameter('firstDate')}::date`;
  const isInPeriod = sql`club_id = ${clubId} and business_date between ${firstDate} and ${bindParameter('lastDate')}`;
  const isInSpan = isOccupying(
    bindParameter('startsAt'),
    bindParameter('endsAt'),
    bindParameter('now'),
  );
  const query = sql<SourceParts & { courtRows: string | null; revenueRows: string | null }>`select
      (select string_agg('["' || id || '",' || ${selectReservedBounds(isInSpan)} || ','
          || ${selectReservedBounds(sql`${isInSpan} and kind = 'block'`)} || ']', ',')
        from courts where club_id = ${clubId}) as court_rows,
      array_to_string(array(
        select format('[%s,"%s","%s",%s,%s,%s]', business_date - ${firstDate}, method, order_kind,
          sum(amount_tetri), sum(product_tetri), sum(fee_tetri))
        from ledger_entries where ${isInPeriod} and ${IS_REVENUE}
        group by business_date, method, order_kind), ',') as revenue_rows,
      coalesce(sum(product_tetri), 0) as product_tetri, coalesce(sum(fee_tetri), 0) as fee_tetri
    from charges where ${isInPeriod} and (product_tetri <> 0 or fee_tetri <> 0)`;
  return { compile: () => query.compile(db) };
});

export async function readReportSums(db: Database, params: ReportParams) {
  const [sums] = (await selectSums(db, params)).rows;
  if (!sums) throw new Error('selectSums must return one row');
  return {
    courtRows: JSON.parse(`[${sums.courtRows ?? ''}]`) as CourtRow[],
    revenueRows: JSON.parse(`[${sums.revenueRows ?? ''}]`) as RevenueRow[],
    chargesTetri: { products: sums.productTetri, fees: sums.feeTetri },
  };
}
