import type { Period } from '@padel/core/contract/primitives.ts';
import { LEDGER_METHODS, type LedgerMethod } from '@padel/core/domain/billing/ledger.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { formatTimeSpan, getLocalDate } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import {
  createColumnBuilders,
  createTable,
  type Table,
  toDateCell,
} from '../../spreadsheets/table.ts';
import { selectBookings } from '../bookings/bookingRows.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { listPeriodDates, resolvePeriod } from '../clubs/period.ts';
import { selectChargeSum } from '../ledger/readLedger.ts';
import { CUSTOMER_COLUMNS } from '../orders/orderState.ts';
import type { ExportContext } from './exportTable.ts';

type PaidAmounts = Partial<Record<LedgerMethod, number>>;

/** Returns the confirmed and cancelled bookings of `date`, without unpaid card checkouts. */
async function listBookings(db: Database, club: Club, date: string) {
  const { startsAt, endsAt } = resolvePeriod(club, { firstDate: date, lastDate: date });
  const sumCharges = (column: 'productTetri' | 'feeTetri') =>
    sql<number>`(select coalesce(sum(${sql.ref(column)}), 0) from charges where order_id = orders.id)`;
  const rows = await selectBookings(db)
    .select([...CUSTOMER_COLUMNS, selectChargeSum().as('priceTetri')])
    .select([sumCharges('productTetri').as('productTetri'), sumCharges('feeTetri').as('feeTetri')])
    .select(
      sql<PaidAmounts>`(select coalesce(json_object_agg(method, amount_tetri), '{}') from (
        select method, sum(amount_tetri) as amount_tetri from ledger_entries
        where order_id = orders.id group by method) as sums)`.as('paidAmountsTetri'),
    )
    .where('orders.clubId', '=', club.id)
    .where('startsAt', '>=', startsAt)
    .where('startsAt', '<', endsAt)
    .where('submittedAt', 'is not', null)
    .orderBy('startsAt')
    .orderBy(sql`(select sort_index from courts where id = court_id)`)
    .execute();
  return rows.map((row) => ({
    ...row,
    ...formatTimeSpan(row, club.timeZone),
    courtName: getCourt(club, row.courtId).name,
  }));
}

type BookingRow = Awaited<ReturnType<typeof listBookings>>[number];
type TemplateRow = Partial<BookingRow> &
  Pick<BookingRow, 'startsAt' | 'endsAt' | 'priceTetri' | 'paidAmountsTetri'>;

function sumPayments({ paidAmountsTetri }: TemplateRow): number {
  return Object.values(paidAmountsTetri).reduce(
    (sumTetri, amountTetri) => sumTetri + amountTetri,
    0,
  );
}

function listTemplateColumns({ t }: ExportContext) {
  const { defineColumn, defineAmountColumn } = createColumnBuilders<TemplateRow>();
  const describeMethods = ({ paidAmountsTetri }: TemplateRow) =>
    LEDGER_METHODS.filter((method) => paidAmountsTetri[method])
      .map((method) => t(`clubReport.methods.${method}`))
      .join(' + ');
  function describeStatus({ status, isNoShow }: TemplateRow) {
    if (status === 'cancelled') return t('clubExport.statuses.cancelled');
    return status && t(`clubExport.statuses.${isNoShow ? 'noShow' : 'confirmed'}`);
  }
  return [
    defineColumn(t('bookingImport.fields.date'), (row) => toDateCell(row.startsAt)),
    defineColumn(t('bookingImport.fields.startTime'), (row) => toDateCell(row.startsAt, 'time'), 8),
    defineColumn(t('bookingImport.fields.endTime'), (row) => toDateCell(row.endsAt, 'time'), 8),
    defineColumn(t('bookingImport.fields.court'), (row) => row.courtName),
    defineColumn(
      t('bookingImport.fields.customerName'),
      (row) => row.customerName ?? t('common.unnamedPlayer'),
      28,
    ),
    defineColumn(t('bookingImport.fields.phone'), (row) => row.customerPhone, 16),
    // With the products, so that an import of the file finds no overpayment.
    defineAmountColumn(
      t('bookingImport.fields.price'),
      (row) => row.priceTetri + (row.productTetri ?? 0),
    ),
    defineAmountColumn(t('bookingImport.fields.paid'), sumPayments),
    defineColumn(t('bookingImport.fields.paymentMethod'), describeMethods, 22),
    defineColumn(t('bookingImport.fields.status'), describeStatus, 18),
    defineColumn(t('bookingImport.fields.note'), (row) => row.note, 32),
  ];
}

export function buildBookingTable(context: ExportContext, period: Period): Table {
  const { db, club, t } = context;
  const { defineAmountColumn } = createColumnBuilders<BookingRow>();
  async function* readBatches() {
    for (const date of listPeriodDates(period)) yield await listBookings(db, club, date);
  }
  const columns = [
    ...listTemplateColumns(context),
    ...LEDGER_METHODS.map((method) =>
      defineAmountColumn(
        t(`clubReport.methods.${method}`),
        (row) => row.paidAmountsTetri[method] ?? 0,
      ),
    ),
    defineAmountColumn(t('clubExport.columns.includedProducts'), (row) => row.productTetri),
    defineAmountColumn(t('clubReport.sources.fees'), (row) => row.feeTetri),
    defineAmountColumn(
      t('clubExport.columns.notCharged'),
      (row) => row.priceTetri + row.productTetri + row.feeTetri - sumPayments(row) - row.dueTetri,
    ),
    defineAmountColumn(t('clubExport.columns.due'), (row) => row.dueTetri),
  ];
  return createTable(t('clubExport.tables.booking'), columns, readBatches());
}

export function buildImportTemplate(context: ExportContext): Table {
  const { clock, club, t } = context;
  const date = addDays(getLocalDate(clock.getTime(), club.timeZone), 1);
  const example: TemplateRow = {
    startsAt: `${date}T18:00`,
    endsAt: `${date}T19:30`,
    courtName: listOpenCourts(club)[0]?.name,
    customerName: t('bookingImport.exampleName'),
    priceTetri: 10_500,
    paidAmountsTetri: { cash: 5000 },
    note: t('bookingImport.exampleNote'),
  };
  return createTable(t('clubExport.tables.booking'), listTemplateColumns(context), [[example]]);
}
