import type { Sheet } from '@padel/core/domain/clubImport/fields.ts';
import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../../../http/ApiError.ts';
import { readSheetProperties } from './sheetProperties.ts';
import { toSheetRows } from './toSheetRows.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_XML_BYTES = 24 * 2 ** 20;

export function isXlsx(file: Buffer): boolean {
  return file.subarray(0, 4).equals(ZIP_SIGNATURE);
}

/** Inflates the XML parts up to a limit: read-excel-file would inflate any amount. */
function inflateParts(file: Buffer): Unzipped {
  let xmlBytes = 0;
  return unzipSync(file, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      xmlBytes += Math.max(size, originalSize);
      if (xmlBytes > MAX_XML_BYTES) throw new ApiError('import_too_complex');
      return true;
    },
  });
}

export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  try {
    const parts = inflateParts(file);
    const properties = readSheetProperties(parts);
    const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 }).buffer));
    return sheets.map(({ sheet, data }, index) => ({
      name: sheet,
      // Despite its type, `data` is undefined for a chart sheet.
      rows: toSheetRows(data ?? []),
      ...properties[index],
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('import_malformed_xlsx');
  }
}
