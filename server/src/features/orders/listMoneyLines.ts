import type { MoneyLine } from '@padel/core/contract/debts.ts';
import type { RouteResponse } from '@padel/core/contract/types.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { fetchPage, type PageRequest } from '../../database/pagination.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

type MoneyLines = RouteResponse<'GET /clubs/:clubId/customers/:customerId/money-lines'>;

type LineRow = Omit<MoneyLine, 'occurredAt' | 'orderStartsAt'> &
  Pick<MoneyLines, 'chargedTetri' | 'paidTetri'> & { occurredAt: Date; orderStartsAt: Date };

/** The lines of the outer query's order. A transfer's entries are one line, as are one day's charges for a product. */
const ORDER_LINES = sql`
  select max(id)::text as id, max(id) as line_index, max(occurred_at) as occurred_at,
    sum(amount_tetri) as amount_tetri, null::json as transfer,
    json_build_object('productName', product_name, 'quantity', sum(quantity), 'kind',
      case when charges.kind = 'reversal' and status <> 'cancelled' then 'no_show' else charges.kind end) as charge
  from charges where order_id = orders.id
  group by charges.kind, product_name, business_date, case when product_name is null then id end
  having sum(amount_tetri) <> 0
  union all
  select transfer_id::text, min(id), min(occurred_at), sum(amount_tetri),
    json_build_object('kind', min(ledger_entries.kind), 'method', min(method), 'receivedBy', min(received_by),
      'shareHolderName', (select display_name from shares join users on users.id = user_id where shares.id = share_id)), null
  from ledger_entries where order_id = orders.id group by transfer_id, share_id`;

/** Credit counts when it is spent. With its purchase, both sums would have it twice. */
export async function listMoneyLines(
  { db }: Context,
  { clubId, customerId }: { clubId: string; customerId: string },
  page: PageRequest,
): Promise<MoneyLines> {
  const { timeZone } = await db
    .selectFrom('customers')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select('timeZone')
    .where((eb) => eb.and({ clubId, 'customers.id': customerId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('customerId'));
  const { items, nextCursor } = await fetchPage(page, async ({ offset, limit }) => {
    const query = sql<LineRow>`
      select lines.*, orders.id as order_id, starts_at as order_starts_at,
        sum(amount_tetri) filter (where charge is not null) over () as charged_tetri,
        sum(amount_tetri) filter (where transfer is not null) over () as paid_tetri
      from orders, lateral (${ORDER_LINES}) as lines
      where customer_id = ${customerId} and submitted_at is not null and orders.kind <> 'credit_purchase'
      order by occurred_at desc, transfer is null, line_index desc offset ${offset} limit ${limit}`;
    return (await query.execute(db)).rows;
  });
  return {
    chargedTetri: items[0]?.chargedTetri ?? 0,
    paidTetri: items[0]?.paidTetri ?? 0,
    nextCursor,
    items: items.map((line) => ({
      ...line,
      occurredAt: formatTimestamp(line.occurredAt, timeZone),
      orderStartsAt: formatTimestamp(line.orderStartsAt, timeZone),
    })),
  };
}
