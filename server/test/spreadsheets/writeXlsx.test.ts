import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createTable } from '../../src/spreadsheets/table.ts';
import { writeXlsx } from '../../src/spreadsheets/writeXlsx.ts';

test.for([
  ['an escape sequence', '_x0041_', '_x005F_x0041_'],
  ['characters that XML forbids', 'a\u0001\uFFFE\uFFFFb', 'a_x0001_b'],
])('encodes %s', async ([, text, expectedXml]) => {
  const table = createTable('Notes', [{ header: 'Note', width: 10, getCell: String }], [[text]]);
  const parts = unzipSync(await writeXlsx([table]));
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toContain(`<t>${expectedXml}</t>`);
});
