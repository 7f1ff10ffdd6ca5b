// read-excel-file reports no hidden sheets, merged cells or formats, so they are read from the XML parts.
import { posix } from 'node:path';
import type { CellRange, Sheet } from '@padel/core/domain/clubImport/fields.ts';
import type { Unzipped } from 'fflate';
import { listStyleFormats, readCellFormats } from './cellFormats.ts';
import { type Attributes, decodePart, iterateElements, parseCellName } from './xmlElements.ts';

function listElements(part: Uint8Array | undefined, tagName: string): Attributes[] {
  return [...iterateElements(decodePart(part, tagName), tagName)];
}

function listMergedRanges(worksheet: Uint8Array | undefined): CellRange[] {
  return listElements(worksheet, 'mergeCell').map(({ ref = '' }) => {
    const [firstName = '', lastName = firstName] = ref.split(':');
    return { first: parseCellName(firstName), last: parseCellName(lastName) };
  });
}

/** Returns the properties of each sheet, in the workbook's order. */
export function readSheetProperties(parts: Unzipped): Omit<Sheet, 'name' | 'rows'>[] {
  const targetById = new Map(
    listElements(parts['xl/_rels/workbook.xml.rels'], 'Relationship').map(({ Id, Target }) => [
      Id,
      Target,
    ]),
  );
  const styleFormats = listStyleFormats(parts);
  return listElements(parts['xl/workbook.xml'], 'sheet').map(({ id, state = 'visible' }) => {
    const worksheet = parts[posix.resolve('/xl', targetById.get(id) ?? '').slice(1)];
    const mergedRanges = listMergedRanges(worksheet);
    const formatsByRowNumber = readCellFormats(worksheet, styleFormats, mergedRanges);
    return { isHidden: state !== 'visible', mergedRanges, formatsByRowNumber };
  });
}
