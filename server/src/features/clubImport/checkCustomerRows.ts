import {
  type ImportedCustomer,
  listNewRows,
  type ParsedRow,
  skipRow,
} from '@padel/core/domain/clubImport/parsedRows.ts';
import { buildCustomerKey, buildNameKey } from '@padel/core/domain/clubImport/readCustomers.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Database } from '../../database/schema.ts';
import { hashPhone } from '../users/phoneHashes.ts';

/**
 * A customer who was imported without credit can still be given some. One who was given credit under
 * a name alone is not given it again when the file gains their number.
 */
async function readCustomerStates(
  db: Database,
  clubId: string,
  customers: readonly ImportedCustomer[],
) {
  const result = await sql<{ isImported: boolean }>`
    select
      exists (
        select from imported_customers where club_id = ${clubId}
          and key_hash = ${hashPhone(sql.ref('customer_key'))} and has_credit >= file_row.has_credit
      ) or exists (
        select from imported_customers where club_id = ${clubId}
          and key_hash = ${hashPhone(sql.ref('name_key'))} and has_credit
      ) or exists (
        select from credit_entries where customer_id = customers.id and kind = 'import'
      ) as is_imported
    from unnest(
      ${customers.map(buildCustomerKey)}::text[],
      ${customers.map(buildNameKey)}::text[],
      ${customers.map(({ customerPhone }) => customerPhone)}::text[],
      ${customers.map(({ creditTetri }) => creditTetri > 0)}::boolean[]
    ) with ordinality as file_row (customer_key, name_key, phone, has_credit, row_index)
    left join customers on customers.owner_id = ${clubId} and customers.phone = file_row.phone
    order by row_index`.execute(db);
  return result.rows;
}

/** Compares the new customers of `rows` with the club's records and earlier imports. */
export async function checkCustomerRows(
  db: Database,
  rows: readonly ParsedRow[],
  clubId: string,
): Promise<ParsedRow[]> {
  const importedRows = new Set<ParsedRow>();
  for (const chunk of splitIntoChunks(listNewRows(rows, 'customer'))) {
    const customers = chunk.map(({ customer }) => customer);
    const states = await readCustomerStates(db, clubId, customers);
    for (const [index, row] of chunk.entries())
      if (states[index]?.isImported) importedRows.add(row);
  }
  return rows.map((row) =>
    importedRows.has(row) ? skipRow(row, { code: 'alreadyImported' }) : row,
  );
}
