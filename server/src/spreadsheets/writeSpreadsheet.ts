import type { ExportFormat } from '@padel/core/contract/clubExport.ts';
import { CSV_TYPE, XLSX_TYPE } from '@padel/core/contract/route.ts';
import type { Download } from '@padel/core/contract/types.ts';
import type { Table } from './table.ts';
import { writeCsv } from './writeCsv.ts';
import { writeXlsx } from './writeXlsx.ts';

/** `baseName` is the file's name without its extension. Only a workbook has `summary`, as its first sheet. */
export type Spreadsheet = Readonly<{ baseName: string; table: Table; summary?: Table }>;

export async function writeSpreadsheet(
  { baseName, table, summary }: Spreadsheet,
  format: ExportFormat,
): Promise<Download> {
  const fileName = `${baseName}.${format}`;
  if (format === 'csv') return { fileName, contentType: CSV_TYPE, content: await writeCsv(table) };
  const content = await writeXlsx(summary ? [summary, table] : [table]);
  return { fileName, contentType: XLSX_TYPE, content };
}
