import type { Period } from '@padel/core/contract/primitives.ts';
import type { LedgerMethod } from '@padel/core/domain/billing/ledger.ts';
import { REVENUE_SOURCES } from '@padel/core/domain/billing/sources.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import {
  createColumnBuilders,
  createTable,
  type Table,
  toDateCell,
} from '../../spreadsheets/table.ts';
import { listPeriodDates } from '../clubs/period.ts';
import {
  IS_DESK_OR_APP_ENTRY,
  IS_REVENUE,
  type RevenueSum,
  toSourceAmounts,
} from '../ledger/revenue.ts';
import type { ExportContext } from './exportTable.ts';

/** `RevenueSum` is the club's revenue from the transfer. `totalTetri` adds credit and a coach's part at the desk. */
type TransferRow = RevenueSum & {
  kind: 'payment' | 'return' | 'reversal' | 'settlement';
  method: LedgerMethod;
  totalTetri: number;
  businessDate: string;
  occurredAt: Date;
  startsAt: Date | null;
} & Record<'customerName' | 'customerPhone' | 'payerName' | 'actorName' | 'reason', string | null>;

async function listTransfers({ db, club }: ExportContext, date: string): Promise<TransferRow[]> {
  const sumRevenue = (column: string) =>
    sql`coalesce(sum(${sql.ref(column)}) filter (where ${IS_REVENUE}), 0) as ${sql.ref(column)}`;
  const { rows } = await sql<TransferRow>`
    with transfers as (
      select min(id) as first_id, order_id, order_kind, method, business_date, occurred_at, payer_id,
        actor_id, reason, case when reversed_transfer_id is null then kind else 'reversal' end as kind,
        sum(amount_tetri) as total_tetri,
        ${sql.join(['amount_tetri', 'product_tetri', 'fee_tetri'].map(sumRevenue))},
        bool_or(received_by = 'club') as is_received_by_club
      from ledger_entries
      where club_id = ${club.id} and business_date = ${date} and ${IS_DESK_OR_APP_ENTRY}
        and 'club' in (payee, received_by)
      group by transfer_id, order_id, order_kind, method, business_date, occurred_at, payer_id,
        actor_id, reason, reversed_transfer_id, ledger_entries.kind)
    select transfers.*, starts_at, customers.name as customer_name, customers.phone as customer_phone,
      (select display_name from users where id = payer_id) as payer_name,
      (select display_name from users where id = actor_id and is_received_by_club) as actor_name
    from transfers left join orders on orders.id = order_id
      left join customers on customers.id = customer_id
    order by occurred_at, first_id`.execute(db);
  return rows;
}

/** Has every movement of the club's money and of the desk's, so it sums to the report's revenue. */
export function buildPaymentTable(context: ExportContext, period: Period): Table {
  const { club, t } = context;
  const { defineColumn, defineAmountColumn } = createColumnBuilders<TransferRow>();
  const toInstantCell = (instant: Date | null) =>
    instant && toDateCell(formatTimestamp(instant, club.timeZone), 'dateTime');
  async function* readBatches() {
    for (const date of listPeriodDates(period)) yield await listTransfers(context, date);
  }
  const columns = [
    defineColumn(t('common.date'), (row) => toDateCell(row.businessDate)),
    defineColumn(t('statement.columns.time'), (row) => toInstantCell(row.occurredAt), 18),
    defineColumn(t('statement.columns.kind'), (row) => t(`clubExport.entryKinds.${row.kind}`), 20),
    defineColumn(t('bookingImport.fields.customerName'), (row) => row.customerName, 28),
    defineColumn(t('bookingImport.fields.phone'), (row) => row.customerPhone, 16),
    defineColumn(t('statement.columns.order'), (row) => t(`clubReport.kinds.${row.orderKind}`), 24),
    defineColumn(t('statement.columns.orderStart'), (row) => toInstantCell(row.startsAt), 18),
    defineColumn(
      t('bookingImport.fields.paymentMethod'),
      (row) => t(`clubReport.methods.${row.method}`),
      22,
    ),
    defineAmountColumn(t('payouts.amount'), (row) => row.totalTetri),
    defineAmountColumn(t('clubReport.revenue'), (row) => row.amountTetri),
    ...REVENUE_SOURCES.map((source) =>
      defineAmountColumn(t(`clubReport.sources.${source}`), (row) => toSourceAmounts(row)[source]),
    ),
    defineColumn(t('clubExport.columns.payer'), (row) => row.payerName, 22),
    defineColumn(t('clubExport.columns.actor'), (row) => row.actorName, 22),
    defineColumn(t('bookingImport.fields.note'), (row) => row.reason, 32),
  ];
  return createTable(t('clubExport.tables.payment'), columns, readBatches());
}
