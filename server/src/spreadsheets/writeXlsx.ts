// Compresses each batch of rows as it arrives. write-excel-file builds a whole sheet in memory, which
// for a busy club's year exceeds the server's memory limit and blocks it for seconds.
import { escapeMarkup } from '@padel/core/i18n/escapeMarkup.ts';
import { Zip, ZipDeflate } from 'fflate';
import type { Table } from './table.ts';
import { renderSheet, renderStyles, SHEET_NAMESPACE } from './xlsxSheet.ts';

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** `path` is relative to the directory of the part that refers to it. */
type PartReference = Readonly<{ path: string; type: string }>;
type XmlChunks = AsyncIterable<string> | readonly string[];

function renderRelationships(parts: readonly PartReference[]): string {
  const elements = parts.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function renderContentTypes(parts: readonly PartReference[]): string {
  const elements = [{ path: 'workbook.xml', type: 'sheet.main' }, ...parts].map(
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>${elements.join('')}</Types>`;
}

function renderWorkbook(tables: readonly Table[]): string {
  const elements = tables.map(
    ({ name }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews><sheets>${elements.join('')}</sheets></workbook>`;
}

async function zipDocuments(chunksByPath: Record<string, XmlChunks>): Promise<Buffer> {
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    // `chunk` is a view of a buffer with the size of its input.
    outputChunks.push(Buffer.from(chunk));
  });
  for (const [path, chunks] of Object.entries(chunksByPath)) {
    const file = new ZipDeflate(path);
    archive.add(file);
    file.push(Buffer.from('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>'));
    for await (const chunk of chunks) file.push(Buffer.from(chunk));
    file.push(new Uint8Array(), true);
  }
  archive.end();
  return Buffer.concat(outputChunks);
}

/** Returns a workbook with one sheet per table. */
export function writeXlsx(tables: readonly Table[]): Promise<Buffer> {
  const parts = [
    ...tables.map((table, index) => ({
      path: `worksheets/sheet${index + 1}.xml`,
      type: 'worksheet',
      chunks: renderSheet(table),
    })),
    { path: 'styles.xml', type: 'styles', chunks: [renderStyles()] },
  ];
  return zipDocuments({
    '[Content_Types].xml': [renderContentTypes(parts)],
    '_rels/.rels': [renderRelationships([{ path: 'xl/workbook.xml', type: 'officeDocument' }])],
    'xl/workbook.xml': [renderWorkbook(tables)],
    'xl/_rels/workbook.xml.rels': [renderRelationships(parts)],
    ...Object.fromEntries(parts.map(({ path, chunks }) => [`xl/${path}`, chunks])),
  });
}
