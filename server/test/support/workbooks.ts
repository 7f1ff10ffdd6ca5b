import readXlsxFile from 'read-excel-file/node';

/** Returns the rows of `sheetName`, by default the first sheet, as objects by header. `file` is a path or a buffer. */
export async function readRecords(file, sheetName?) {
  const sheets = await readXlsxFile(file);
  const [headers, ...rows] = sheets.find(({ sheet }) => !sheetName || sheet === sheetName).data;
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
}

export const sumColumn = (records, header) =>
  records.reduce((sum, record) => sum + record[header], 0);
