import type { ShiftLine, ShiftQuery } from '@padel/core/contract/shifts.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import { fetchPage, type Page, type RowRange } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { IS_SHIFT_ENTRY } from '../ledger/shiftMembership.ts';
import {
  selectOrderReference,
  type StoredOrderReference,
  toOrderReference,
} from '../orders/orderReferences.ts';
import { selectUserSummary } from '../users/readUsers.ts';
import { buildEntryRange, buildEventRange, type ShiftRange } from './shiftRanges.ts';

type LineRow = Omit<ShiftLine, 'occurredAt' | 'order'> & {
  occurredAt: Date;
  order: StoredOrderReference | null;
};

type LineParams = ShiftRange & RowRange;

const SHARED_COLUMNS = sql`id, ${selectOrderReference('orderId')} as order,
  (select display_name from users where id = actor_id) as actor_name`;

const buildPageClause = (bindParameter: ParameterBinder<LineParams>) =>
  sql`order by id desc limit ${bindParameter('limit')} offset ${bindParameter('offset')}`;

const selectTransfers = prepareQuery((db, bindParameter: ParameterBinder<LineParams>) => {
  return sql<LineRow>`
    select ${SHARED_COLUMNS}, method, net_tetri as amount_tetri, occurred_at,
      case when reversed_transfer_id is null then kind else 'reversal' end as kind,
      case when order_id is null then ${selectUserSummary('coachId')} end as coach,
      coalesce(reason, case order_kind when 'sale' then (
        select string_agg(concat(product_name, ' × ' || nullif(quantity, 1)), ', ' order by id)
        from charges where order_id = ledger_entries.order_id and kind = 'product') end) as detail
    from (
      select id, net_tetri from (select id, transfer_id ${buildEntryRange(bindParameter)}) as entries, lateral (
        select max(id) as last_id, sum(amount_tetri) as net_tetri from ledger_entries
        where transfer_id = entries.transfer_id and ${IS_SHIFT_ENTRY}) as transfer
      where id = last_id and net_tetri <> 0 ${buildPageClause(bindParameter)}) as transfers
    join ledger_entries using (id) order by id desc`;
});

const selectReductions = prepareQuery((db, bindParameter: ParameterBinder<LineParams>) => {
  return sql<LineRow>`
    select ${SHARED_COLUMNS}, action as kind, -reduction_tetri as amount_tetri,
      created_at as occurred_at, null as method, null as coach, null as detail
    ${buildEventRange(bindParameter)} ${buildPageClause(bindParameter)}`;
});

export async function listShiftLines(
  db: Database,
  club: Club,
  shift: ShiftRange,
  { lineType, ...page }: ShiftQuery,
): Promise<Page<ShiftLine>> {
  const selectLines = lineType === 'transfers' ? selectTransfers : selectReductions;
  const { items, nextCursor } = await fetchPage(
    page,
    async (range) => (await selectLines(db, { ...shift, ...range })).rows,
  );
  return {
    items: items.map((row) => ({
      ...row,
      occurredAt: formatTimestamp(row.occurredAt, club.timeZone),
      order: row.order && toOrderReference(club, row.order),
    })),
    nextCursor,
  };
}
