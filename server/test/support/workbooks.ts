import readXlsxFile from 'read-excel-file/node';

/** Returns the rows of the first sheet as objects by header. `file` is a path or a buffer. */
export async function readRecords(file) {
  const [headers, ...rows] = (await readXlsxFile(file))[0].data;
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
}

export const sumColumn = (records, header) =>
  records.reduce((sum, record) => sum + record[header], 0);
