import type { Statement, StatementLine } from '@padel/core/contract/payouts.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import type { Download, RouteQuery } from '@padel/core/contract/types.ts';
import { formatPayeeName, formatStatementName } from '@padel/core/i18n/payouts.ts';
import { splitIntoChunks } from '../../chunks.ts';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import {
  type Cell,
  createColumnBuilders,
  createTable,
  type Table,
  toAmountCell,
  toDateCell,
} from '../../spreadsheets/table.ts';
import { writeSpreadsheet } from '../../spreadsheets/writeSpreadsheet.ts';
import { getTranslator } from '../../translator.ts';
import { listStatementLines, sumStatement } from './statements.ts';

type ExportRequest = Readonly<{
  context: Context;
  user: SessionUser;
  query: RouteQuery<'GET /me/coach/statement-export'>;
}>;

type Translator = ReturnType<typeof getTranslator>;

function buildSummaryTable(
  { payee, ...totals }: Omit<Statement, 'items' | 'nextCursor'>,
  { firstDate, lastDate }: Period,
  t: Translator,
): Table {
  const { defineColumn } = createColumnBuilders<Cell[]>();
  const columns = [
    defineColumn(formatPayeeName(t, payee), ([label]) => label, 40),
    defineColumn('₾', ([, value]) => value, 16),
  ];
  const rows = [
    [t('common.from'), toDateCell(firstDate)],
    [t('common.until'), toDateCell(lastDate)],
    [t('statement.opening'), toAmountCell(totals.openingTetri)],
    [t('statement.paid'), toAmountCell(totals.paidTetri)],
    [t('statement.refunded'), toAmountCell(-totals.refundedTetri)],
    [t('payouts.title'), toAmountCell(-totals.paidOutTetri)],
    [t('statement.closing'), toAmountCell(totals.closingTetri)],
  ];
  return createTable(t('statement.title'), columns, [rows]);
}

function buildLineTable(lines: readonly StatementLine[], t: Translator): Table {
  const { defineColumn, defineAmountColumn } = createColumnBuilders<StatementLine>();
  const describeSubject = ({ order, reason }: StatementLine) =>
    order ? t(`statement.orderKinds.${order.kind}`) : reason;
  const columns = [
    defineColumn(t('common.date'), (line) => toDateCell(line.businessDate)),
    defineColumn(
      t('statement.columns.time'),
      (line) => toDateCell(line.occurredAt, 'dateTime'),
      18,
    ),
    defineColumn(t('statement.columns.kind'), (line) => t(`statement.kinds.${line.kind}`), 24),
    defineColumn(t('statement.columns.order'), describeSubject, 20),
    defineColumn(
      t('statement.columns.orderStart'),
      ({ order }) => order && toDateCell(order.startsAt, 'dateTime'),
      18,
    ),
    defineColumn(t('payouts.bankReference'), (line) => line.bankReference, 26),
    defineAmountColumn(`${t('payouts.amount')}, ₾`, (line) => line.amountTetri),
  ];
  return createTable(t('statement.lines'), columns, splitIntoChunks(lines));
}

export async function exportStatement(
  { context, user, query }: ExportRequest,
  payeeId: string,
): Promise<Download> {
  const t = getTranslator(query.language ?? user.language);
  // One snapshot makes the lines sum to the totals.
  const { totals, lines } = await context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => ({
      totals: await sumStatement(db, payeeId, query),
      lines: await listStatementLines(db, payeeId, query),
    }));
  const spreadsheet = {
    baseName: formatStatementName(payeeId, query),
    summary: buildSummaryTable(totals, query, t),
    table: buildLineTable(lines.toReversed(), t),
  };
  return writeSpreadsheet(spreadsheet, query.format ?? 'xlsx');
}
