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

type CustomerState = {
  isImported: boolean;
  /** The name of the record that has the customer's number, if it is another name in every script. */
  otherName: string | null;
};

/**
 * A customer who was imported without credit can still be given some. One who was given credit under
 * a name alone is not given it again when the file gains their number.
 */
async function readCustomerStates(
  db: Database,
  clubId: string,
  customers: readonly ImportedCustomer[],
) {
  const result = await sql<CustomerState>`
    select
      exists (
        select from imported_customers where club_id = ${clubId}
          and key_hash = ${hashPhone(sql.ref('customer_key'))} and has_credit >= file_row.has_credit
      ) or exists (
        select from imported_customers where club_id = ${clubId}
          and key_hash = ${hashPhone(sql.ref('name_key'))} and has_credit
      ) or exists (
        select from credit_entries where customer_id = customers.id and kind = 'import'
      ) as is_imported,
      case when build_search_key(customers.name) <> build_search_key(file_row.name)
        then customers.name end as other_name
    from unnest(
      ${customers.map(buildCustomerKey)}::text[],
      ${customers.map(buildNameKey)}::text[],
      ${customers.map(({ customerName }) => customerName)}::text[],
      ${customers.map(({ customerPhone }) => customerPhone)}::text[],
      ${customers.map(({ creditTetri }) => creditTetri > 0)}::boolean[]
    ) with ordinality as file_row (customer_key, name_key, name, phone, has_credit, row_index)
    left join customers on customers.owner_id = ${clubId} and customers.phone = file_row.phone
    order by row_index`.execute(db);
  return result.rows;
}

function applyCustomerState(row: ParsedRow, state: CustomerState | undefined): ParsedRow {
  if (state?.isImported) return skipRow(row, { code: 'alreadyImported' });
  if (!state?.otherName) return row;
  return { ...row, issues: [...row.issues, { code: 'otherName', value: state.otherName }] };
}

/** Compares the new customers of `rows` with the club's records and earlier imports. */
export async function checkCustomerRows(
  db: Database,
  rows: readonly ParsedRow[],
  clubId: string,
): Promise<ParsedRow[]> {
  const stateByRow = new Map<ParsedRow, CustomerState | undefined>();
  for (const chunk of splitIntoChunks(listNewRows(rows, 'customer'))) {
    const customers = chunk.map(({ customer }) => customer);
    const states = await readCustomerStates(db, clubId, customers);
    for (const [index, row] of chunk.entries()) stateByRow.set(row, states[index]);
  }
  return rows.map((row) => applyCustomerState(row, stateByRow.get(row)));
}
