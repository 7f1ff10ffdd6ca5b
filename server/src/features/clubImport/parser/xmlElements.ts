// Reads single elements of a workbook's XML parts. Namespace prefixes are ignored.
import type { CellPosition } from '@padel/core/domain/clubImport/fields.ts';

export type Attributes = Partial<Record<string, string>>;

/** Decodes `part` from its first `tagName`, which can skip the megabytes of a sheet's cells. Only ASCII stays intact. */
export function decodePart(part: Uint8Array | undefined, tagName: string): string {
  const xml = part ? Buffer.from(part.buffer, part.byteOffset, part.byteLength) : Buffer.alloc(0);
  const matchOffset = xml.indexOf(tagName);
  return matchOffset < 0 ? '' : xml.toString('latin1', xml.lastIndexOf('<', matchOffset));
}

/** Yields the attributes of each element whose name matches `tagPattern`. */
export function* iterateElements(
  xml: string,
  tagPattern: string,
): Generator<Attributes, undefined> {
  for (const [tag] of xml.matchAll(new RegExp(`<(?:\\w+:)?(?:${tagPattern})[\\s/>][^<]*`, 'g'))) {
    const attributes: Attributes = {};
    for (const [, name = '', , value] of tag.matchAll(/(\w+)=(["'])(.*?)\2/g))
      attributes[name] = value;
    yield attributes;
  }
}

export function findElement(xml: string, tagName: string): Attributes | undefined {
  return iterateElements(xml, tagName).next().value;
}

/** Returns the content of the first element named `tagName`. */
export function readContent(xml: string, tagName: string): string {
  const name = `(?:\\w+:)?${tagName}`;
  return new RegExp(`<${name}[\\s>](.*?)</${name}>`, 's').exec(xml)?.[1] ?? '';
}

/** Returns the XML of each `childName` in the first element named `parentName`. */
export function listChildren(xml: string, parentName: string, childName: string): string[] {
  return ` ${readContent(xml, parentName)}`
    .split(new RegExp(`(?=<(?:\\w+:)?${childName}[\\s/>])`))
    .slice(1);
}

/** Parses a name such as `AB12`. */
export function parseCellName(name: string): CellPosition {
  const letters = name.match(/[A-Z]/g) ?? [];
  const columnNumber = letters.reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { rowNumber: Number(name.slice(letters.length)), columnIndex: columnNumber - 1 };
}
