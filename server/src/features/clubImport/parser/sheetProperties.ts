// read-excel-file reports neither hidden sheets nor merged cells, so they are read from the XML parts.
import { posix } from 'node:path';
import type { CellPosition, CellRange, Sheet } from '@padel/core/domain/clubImport/fields.ts';
import type { Unzipped } from 'fflate';

/** Returns the attributes of each element named `tagName`. Namespace prefixes are ignored. */
function listElements(
  part: Uint8Array | undefined,
  tagName: string,
): Partial<Record<string, string>>[] {
  const xml = part ? Buffer.from(part.buffer, part.byteOffset, part.byteLength) : Buffer.alloc(0);
  // Decoding starts at the first match, which skips the megabytes of a sheet's cells.
  const matchOffset = xml.indexOf(tagName);
  if (matchOffset < 0) return [];
  const text = xml.toString('utf8', xml.lastIndexOf('<', matchOffset));
  const tags = text.match(new RegExp(`<(?:\\w+:)?${tagName}\\s[^<]*`, 'g')) ?? [];
  return tags.map((tag) =>
    Object.fromEntries(
      Array.from(tag.matchAll(/(\w+)=(["'])(.*?)\2/g), ([, name = '', , value]) => [name, value]),
    ),
  );
}

/** Parses a name such as `AB12`. */
function parseCellName(name: string): CellPosition {
  const letters = name.match(/[A-Z]/g) ?? [];
  const columnNumber = letters.reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { rowNumber: Number(name.slice(letters.length)), columnIndex: columnNumber - 1 };
}

function listMergedRanges(worksheet: Uint8Array | undefined): CellRange[] {
  return listElements(worksheet, 'mergeCell').map(({ ref = '' }) => {
    const [firstName = '', lastName = firstName] = ref.split(':');
    return { first: parseCellName(firstName), last: parseCellName(lastName) };
  });
}

/** Returns the properties of each sheet, in the workbook's order. */
export function readSheetProperties(parts: Unzipped): Pick<Sheet, 'isHidden' | 'mergedRanges'>[] {
  const targetById = new Map(
    listElements(parts['xl/_rels/workbook.xml.rels'], 'Relationship').map(({ Id, Target }) => [
      Id,
      Target,
    ]),
  );
  return listElements(parts['xl/workbook.xml'], 'sheet').map(({ id, state = 'visible' }) => {
    const worksheet = parts[posix.resolve('/xl', targetById.get(id) ?? '').slice(1)];
    return { isHidden: state !== 'visible', mergedRanges: listMergedRanges(worksheet) };
  });
}
