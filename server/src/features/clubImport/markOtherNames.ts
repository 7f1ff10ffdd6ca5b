import type { ParsedRow } from '@padel/core/domain/clubImport/parsedRows.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Database } from '../../database/schema.ts';

/**
 * Warns about each new row whose number gives it to a customer with a name that differs in every
 * script: the club's record, or else the one that the number's first row creates.
 */
export async function markOtherNames(
  db: Database,
  rows: readonly ParsedRow[],
  clubId: string,
): Promise<ParsedRow[]> {
  const contacts = rows.flatMap(({ result, booking, customer }, rowIndex) => {
    const { customerName: name, customerPhone: phone } = booking ?? customer ?? {};
    return result === 'new' && phone ? { rowIndex, name, phone } : [];
  });
  const firstNameByPhone = new Map(contacts.toReversed().map(({ phone, name }) => [phone, name]));
  const otherNameByRowIndex = new Map<number, string>();
  for (const chunk of splitIntoChunks(contacts)) {
    const result = await sql<{ rowIndex: number; otherName: string }>`
      select row_index, other_name
      from unnest(
        ${chunk.map(({ rowIndex }) => rowIndex)}::integer[],
        ${chunk.map(({ name }) => name)}::text[],
        ${chunk.map(({ phone }) => phone)}::text[],
        ${chunk.map(({ phone }) => firstNameByPhone.get(phone))}::text[]
      ) as file_row (row_index, name, phone, first_row_name)
      left join customers on customers.owner_id = ${clubId} and customers.phone = file_row.phone,
      coalesce(customers.name, first_row_name) as other_name
      where other_name <> file_row.name
        and build_search_key(other_name) <> build_search_key(file_row.name)`.execute(db);
    for (const { rowIndex, otherName } of result.rows) otherNameByRowIndex.set(rowIndex, otherName);
  }
  return rows.map((row, rowIndex) => {
    const value = otherNameByRowIndex.get(rowIndex);
    return value ? { ...row, issues: [...row.issues, { code: 'otherName', value }] } : row;
  });
}
