import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { describeSpan, parseSheets } from '../../../core/test/clubImport/support.ts';
import { listStyleFormats } from '../../src/features/clubImport/parser/cellFormats.ts';
import { readXlsx } from '../../src/features/clubImport/parser/readXlsx.ts';

const STRIKETHROUGH = { textDecoration: { strikethrough: true } };
const RED_FILL = { backgroundColor: '#F4CCCC' };

const readRows = async (rows) => readXlsx(await writeXlsxFile(rows).toBuffer());
const listResults = ({ rows }) =>
  rows.map(({ result, issues }) => (result === 'new' ? result : issues[0].code));

test('asks what each format of a list means, except the color of a whole column', async () => {
  const buildRow = (time, nameStyle) => [
    { value: '2027-03-05', backgroundColor: '#DDEBF7' },
    time,
    'Court 1',
    { value: 'Nino', ...nameStyle },
  ];
  const sheets = await readRows([
    ['Date', 'Time', 'Court', { value: 'Customer', backgroundColor: '#FFFF00' }],
    buildRow('10:00-11:00', { textColor: '#333333', backgroundColor: '#FFFFFF' }),
    buildRow('11:00-12:00', STRIKETHROUGH),
    buildRow('12:00-13:00', RED_FILL),
    buildRow('13:00-14:00', { textColor: '#00B050' }),
    buildRow('14:00-15:00', { textColor: '#00B050', ...STRIKETHROUGH }),
  ]);
  const preview = parseSheets(sheets);
  expect(preview.layout.unknownValues.format).toEqual(['strikethrough', 'fill.red', 'font.green']);
  expect(listResults(preview)).toEqual(['new', ...Array(4).fill('unknownFormat')]);

  const answered = parseSheets(sheets, { formatStatuses: ['cancelled', 'confirmed', 'paid'] });
  expect(listResults(answered)).toEqual(['new', 'cancelled', 'new', 'new', 'cancelled']);
  expect(answered.rows.flatMap(({ booking }) => booking?.payments.length ?? [])).toEqual([0, 0, 1]);
});

test("ends a grid's booking where the format changes, but not inside a merged range", async () => {
  const sheets = await readRows([
    ['5 March 2027', 'Court 1', 'Court 2'],
    ['18:00', { value: 'Nino', ...STRIKETHROUGH }, { value: 'Luka', rowSpan: 2, ...RED_FILL }],
    ['19:00', 'Nino', null],
    ['20:00', null, { value: 'free', backgroundColor: '#00FF00' }],
  ]);
  const { rows } = parseSheets(sheets, { formatStatuses: ['cancelled', 'confirmed'] });
  expect(rows.map(describeSpan)).toEqual([
    { code: 'cancelled' },
    '2027-03-05T19:00 60',
    '2027-03-05T18:00 120',
  ]);
});

test("continues a grid's booking across a color that means nothing", async () => {
  const shadedCell = { value: 'Nino', backgroundColor: '#D9D9D9' };
  const sheets = await readRows([
    ['5 March 2027', 'Court 1', 'Court 2'],
    ['18:00', 'Nino', null],
    ['18:30', shadedCell, null],
    ['19:00', 'Nino', null],
    ['19:30', { ...shadedCell, ...STRIKETHROUGH }, null],
  ]);
  const { layout, rows } = parseSheets(sheets, { formatStatuses: ['cancelled', 'confirmed'] });
  expect(layout.unknownValues.format).toEqual(['strikethrough', 'fill.grey']);
  expect(rows.map(describeSpan)).toEqual(['2027-03-05T18:00 90', { code: 'cancelled' }]);
});

test('gives a struck-through customer no credit until the manager says so', async () => {
  const sheets = await readRows([
    ['Name', 'Phone', 'Credit'],
    ['Nino', '555123456', { value: 600, ...STRIKETHROUGH }],
  ]);
  expect(
    ['', 'cancelled', 'confirmed'].flatMap((status) =>
      listResults(parseSheets(sheets, { formatStatuses: [status] })),
    ),
  ).toEqual(['unknownFormat', 'cancelled', 'new']);
});

test.for([
  ['theme="0"', []],
  ['theme="0" tint="-0.15"', ['fill.grey']],
  ['theme="4" tint="0.8"', ['fill.green']],
  ['indexed="10"', ['fill.red']],
  ['indexed="64"', []],
  ['rgb="FFFFC7CE"', ['fill.red']],
  ['rgb="FFFF9900"', ['fill.orange']],
  ['rgb="FFFFF2CC"', ['fill.yellow']],
  ['rgb="FF4472C4"', ['fill.blue']],
  ['rgb="FFD9D2E9"', ['fill.purple']],
] as const)('reads the fill color %s as %j', ([color, expected]) => {
  const parts = {
    'xl/theme/theme1.xml': strToU8(`<a:clrScheme name="Office">
      <a:dk1><a:sysClr val="windowText" lastClr="000000"/></a:dk1><a:lt1><a:sysClr val="window" lastClr="FFFFFF"/></a:lt1>
      <a:dk2><a:srgbClr val="44546A"/></a:dk2><a:lt2><a:srgbClr val="E7E6E6"/></a:lt2>
      <a:accent1><a:srgbClr val="70AD47"/></a:accent1></a:clrScheme>`),
    'xl/styles.xml': strToU8(`<styleSheet>
      <fonts><font/><font><strike val="false"/><color theme="1"/></font></fonts>
      <fills count="1"><fill><patternFill patternType="solid"><fgColor ${color}/></patternFill></fill></fills>
      <cellXfs count="1"><xf fontId="1" fillId="0"/></cellXfs></styleSheet>`),
  };
  expect(listStyleFormats(parts)).toEqual([expected]);
});
