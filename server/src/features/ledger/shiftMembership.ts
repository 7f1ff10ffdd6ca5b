// A shift is a range of ids. A writer of its rows holds the club's shift lock in shared mode from
// before they get their ids, so a closing that holds it exclusively sees every row up to the last id.
import { hasClubPermission } from '@padel/core/domain/clubRoles.ts';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { IS_UNREVERSED } from './readLedger.ts';

const IS_DESK_MONEY = sql`received_by = 'club' and method <> 'credit'`;

/** Matches the rows of `ledger_entries` that a shift lists. It is the predicate of `ledger_entries_desk`. */
export const IS_SHIFT_ENTRY = sql<SqlBool>`(${IS_DESK_MONEY} and not is_imported)`;

/** Matches the desk's rows of `ledger_entries` that precede their club's last closing. */
export const IS_BEFORE_CLOSING = sql<SqlBool>`(${IS_DESK_MONEY} and ledger_entries.id <= (
  select last_entry_id from shifts where club_id = ledger_entries.club_id
  order by shift_number desc limit 1))`;

const buildLockKey = (clubId: string) => sql`hashtextextended(${`shift:${clubId}`}, 0)`;

/** Keeps the club's current shift open until the commit. */
export async function shareLockShift({ db }: Transaction, clubId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${buildLockKey(clubId)})`.execute(db);
}

/** Waits for the writers of the club's current shift, and blocks new ones until the commit. */
export async function lockShift({ db }: Transaction, clubId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${buildLockKey(clubId)})`.execute(db);
}

/** Refuses a receptionist's reversal of a transfer whose shift is closed. A settlement has no `orderId`. */
export async function assertCanReverseTransfer(
  transaction: Transaction,
  staff: Staff,
  { orderId, transferId }: { orderId: string | null; transferId: string },
): Promise<void> {
  if (hasClubPermission(staff, 'reviewShifts')) return;
  await shareLockShift(transaction, staff.clubId);
  const closedEntry = await transaction.db
    .selectFrom('ledgerEntries')
    .select('id')
    .where('orderId', orderId ? '=' : 'is', orderId)
    .where((eb) => eb.and({ transferId, clubId: staff.clubId }))
    .where(IS_BEFORE_CLOSING)
    .where(IS_UNREVERSED)
    .executeTakeFirst();
  if (closedEntry) throw new ApiError('reversal_needs_manager');
}
