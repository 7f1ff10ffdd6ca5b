import type { ImportedCustomer } from '@padel/core/domain/clubImport/parsedRows.ts';
import { buildCustomerKey } from '@padel/core/domain/clubImport/readCustomers.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { attachCustomers } from '../customers/findOrCreateCustomer.ts';
import { importOpeningCredit } from '../ledger/creditMovements.ts';
import { hashPhone } from '../users/phoneHashes.ts';

/** Inserts one chunk of customers, whose club the caller has locked. An existing record keeps its name and note. */
export async function insertImportedCustomers(
  transaction: Transaction,
  club: Club,
  importedCustomers: readonly ImportedCustomer[],
  actorId: string,
): Promise<void> {
  const { db, now } = transaction;
  const rows = await attachCustomers(transaction, { clubId: club.id }, importedCustomers);
  const balances = rows.map(({ customer, creditTetri }) => ({
    customerId: customer.id,
    amountTetri: creditTetri,
  }));
  await importOpeningCredit(transaction, club, balances, actorId);
  await sql`
    update customers set note = concat_ws(chr(10), nullif(note, ''), imported_note)
    from unnest(${rows.map(({ customer }) => customer.id)}::uuid[], ${rows.map(({ note }) => note)}::text[])
      as file_row (customer_id, imported_note)
    where id = customer_id and strpos(note, imported_note) = 0`.execute(db);
  await sql`
    insert into imported_customers (club_id, key_hash, has_credit, imported_at)
    select ${club.id}, ${hashPhone(sql.ref('customer_key'))}, credit_tetri > 0, ${now}
    from unnest(${rows.map(buildCustomerKey)}::text[], ${rows.map(({ creditTetri }) => creditTetri)}::integer[])
      as file_row (customer_key, credit_tetri)`.execute(db);
}
