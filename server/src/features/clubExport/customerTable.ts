import { formatReference } from '@padel/core/domain/orders.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import { isAnyOf } from '../../database/expressions.ts';
import {
  createColumnBuilders,
  createTable,
  type Table,
  toDateCell,
} from '../../spreadsheets/table.ts';
import { refreshCustomerFigures } from '../customers/customerFigures.ts';
import { selectCustomerSummaries } from '../customers/readCustomers.ts';
import type { ExportContext } from './exportTable.ts';

function listCustomers({ db, clock }: ExportContext, customerIds: readonly string[]) {
  return selectCustomerSummaries(db, sql.val(clock.getTime()), 'customers')
    .select('note')
    .where(isAnyOf('id', customerIds))
    .orderBy('name')
    .orderBy('id')
    .execute();
}

async function* readBatches(context: ExportContext) {
  const { db, club } = context;
  await refreshCustomerFigures(context, club.id);
  const customers = await db
    .selectFrom('customers')
    .select('id')
    .where('ownerId', '=', club.id)
    .where('isListed', '=', true)
    .orderBy('name')
    .orderBy('id')
    .execute();
  const customerIds = customers.map(({ id }) => id);
  for (const batchIds of splitIntoChunks(customerIds)) yield await listCustomers(context, batchIds);
}

type CustomerRow = Awaited<ReturnType<typeof listCustomers>>[number];

/** Has the records of the customer list, by name. */
export function buildCustomerTable(context: ExportContext): Table {
  const { t } = context;
  const { defineColumn, defineAmountColumn } = createColumnBuilders<CustomerRow>();
  const defineCountColumn = (
    header: string,
    field: 'visitCount' | 'noShowCount' | 'discountPercent',
  ) => defineColumn(header, (row) => ({ type: 'count', value: row[field] }));
  const defineFlagColumn = (header: string, field: 'isTrusted' | 'isBanned') =>
    defineColumn(header, (row) => (row[field] ? t('clubSettings.policy.yes') : null));
  const formatName = ({ id, name }: CustomerRow) =>
    name ?? t('customers.deleted', { reference: formatReference(id) });
  const columns = [
    defineColumn(t('bookingImport.fields.customerName'), formatName, 28),
    defineColumn(t('bookingImport.fields.phone'), (row) => row.phone, 16),
    defineAmountColumn(t('clubReport.methods.credit'), (row) => row.creditTetri),
    defineAmountColumn(t('clubReport.unpaid'), (row) => row.unpaidTetri),
    defineAmountColumn(t('customers.filters.overpaid'), (row) => row.overpaidTetri),
    defineColumn(
      t('customers.lastVisit'),
      (row) => row.lastVisitDate && toDateCell(row.lastVisitDate),
    ),
    defineCountColumn(t('customers.visits'), 'visitCount'),
    defineCountColumn(t('customers.noShows'), 'noShowCount'),
    defineCountColumn(t('clubExport.columns.discount'), 'discountPercent'),
    defineFlagColumn(t('customers.trusted'), 'isTrusted'),
    defineFlagColumn(t('customers.banned'), 'isBanned'),
    defineColumn(t('bookingImport.fields.note'), (row) => row.note, 32),
  ];
  return createTable(t('clubExport.tables.customer'), columns, readBatches(context));
}
