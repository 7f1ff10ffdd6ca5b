import type { ExportOptions } from '@padel/core/contract/clubExport.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import type { Download } from '@padel/core/contract/types.ts';
import { formatExportName } from '@padel/core/domain/periods.ts';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import type { Table } from '../../spreadsheets/table.ts';
import { writeSpreadsheet } from '../../spreadsheets/writeSpreadsheet.ts';
import { getTranslator } from '../../translator.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';

export type ExportContext = Context & Readonly<{ club: Club; t: ReturnType<typeof getTranslator> }>;

export async function exportTable<Query extends ExportOptions & Partial<Period>>(
  request: { context: Context; user: SessionUser; params: { clubId: string }; query: Query },
  name: string,
  buildTable: (context: ExportContext, query: Query) => Table,
): Promise<Download> {
  const { context, user, params, query } = request;
  const club = await getClub(context.db, params.clubId);
  const t = getTranslator(query.language ?? user.language);
  const table = buildTable({ ...context, club, t }, query);
  return writeSpreadsheet(
    { baseName: formatExportName(name, query), table },
    query.format ?? 'csv',
  );
}
