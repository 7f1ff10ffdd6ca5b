import type { Statement, StatementLine } from '@padel/core/contract/payouts.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import type { Download, RouteQuery } from '@padel/core/contract/types.ts';
import type { Language } from '@padel/core/enums.ts';
import { formatPayeeName, formatStatementFileName } from '@padel/core/i18n/payouts.ts';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import {
  toAmountCell,
  toDateCell,
  toTimeCell,
  type Worksheet,
  writeWorkbook,
} from '../../spreadsheet.ts';
import { getTranslator } from '../../translator.ts';
import { listStatementLines, sumStatement } from './statements.ts';

type ExportRequest = Readonly<{
  context: Context;
  user: SessionUser;
  query: RouteQuery<'GET /me/coach/statement-export'>;
}>;

function buildSummarySheet(
  { payee, ...totals }: Omit<Statement, 'items' | 'nextCursor'>,
  { firstDate, lastDate }: Period,
  language: Language,
): Worksheet {
  const t = getTranslator(language);
  return {
    name: t('statement.title'),
    columns: [
      { header: formatPayeeName(t, payee), width: 40 },
      { header: '₾', width: 16 },
    ],
    rows: [
      [t('common.from'), toDateCell(firstDate)],
      [t('common.until'), toDateCell(lastDate)],
      [t('statement.opening'), toAmountCell(totals.openingTetri)],
      [t('statement.paid'), toAmountCell(totals.paidTetri)],
      [t('statement.refunded'), toAmountCell(-totals.refundedTetri)],
      [t('payouts.title'), toAmountCell(-totals.paidOutTetri)],
      [t('statement.closing'), toAmountCell(totals.closingTetri)],
    ],
  };
}

function buildLineSheet(lines: readonly StatementLine[], language: Language): Worksheet {
  const t = getTranslator(language);
  return {
    name: t('statement.lines'),
    columns: [
      { header: t('common.date'), width: 12 },
      { header: t('statement.columns.time'), width: 18 },
      { header: t('statement.columns.kind'), width: 24 },
      { header: t('statement.columns.order'), width: 20 },
      { header: t('statement.columns.orderStart'), width: 18 },
      { header: t('payouts.bankReference'), width: 26 },
      { header: `${t('payouts.amount')}, ₾`, width: 14 },
    ],
    rows: lines.map(({ order, ...line }) => [
      toDateCell(line.businessDate),
      toTimeCell(line.occurredAt),
      t(`statement.kinds.${line.kind}`),
      order ? t(`statement.orderKinds.${order.kind}`) : line.reason,
      order && toTimeCell(order.startsAt),
      line.bankReference,
      toAmountCell(line.amountTetri),
    ]),
  };
}

export async function exportStatement(
  { context, user, query }: ExportRequest,
  payeeId: string,
): Promise<Download> {
  const language = query.language ?? user.language;
  // One snapshot makes the lines sum to the totals.
  const { summary, lines } = await context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => ({
      summary: await sumStatement(db, payeeId, query),
      lines: await listStatementLines(db, payeeId, query),
    }));
  return {
    content: await writeWorkbook([
      buildSummarySheet(summary, query, language),
      buildLineSheet(lines.toReversed(), language),
    ]),
    fileName: formatStatementFileName(payeeId, query),
  };
}
